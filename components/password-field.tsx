import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@/lib/api/generated-input-rules';

import { FormField, type FormFieldProps } from './ui/form-field';

export function PasswordField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({ isNew = false, ...props }: FormFieldProps<Values, Name> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('auth');

  function validatePassword(password: string): string | true {
    if (password.length > PASSWORD_MAX_LENGTH) {
      return t('passwordTooLong', { maximum: PASSWORD_MAX_LENGTH });
    }
    if (isNew) return password.length >= PASSWORD_MIN_LENGTH || t('passwordTooShort');
    return password !== '' || t('passwordMissing');
  }

  return (
    <FormField<Values, Name>
      rules={{ validate: validatePassword }}
      hint={isNew ? t('passwordHint') : undefined}
      isSecret
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
