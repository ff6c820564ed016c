import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isValidEmail } from '@/lib/input-rules';

import { FormField, type FormFieldProps } from './ui/form-field';

export function EmailField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(props: FormFieldProps<Values, Name>): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormField<Values, Name>
      rules={{ validate: (email: string) => isValidEmail(email) || t('emailInvalid') }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
