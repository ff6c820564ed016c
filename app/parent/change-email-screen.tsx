import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { EmailField } from '@/components/email-field';
import { PasswordField } from '@/components/password-field';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccountQuery, useChangeEmailMutation } from '@/hooks/use-account';
import { useFieldErrors } from '@/hooks/use-field-errors';

const FIELD_BY_ERROR_CODE = { email_taken: 'email', wrong_password: 'password' } as const;

export function ChangeEmailScreen({ navigation }: ParentScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation(['parent', 'common']);
  const { data: account } = useAccountQuery();
  const changeEmail = useChangeEmailMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const { showFieldError, getFormError } = useFieldErrors(setError, FIELD_BY_ERROR_CODE);

  const submitForm = handleSubmit((values) =>
    changeEmail.mutate(values, { onSuccess: () => navigation.goBack(), onError: showFieldError }),
  );

  return (
    <Screen
      header={<Header title={t('account.changeEmail')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('common:save')} isLoading={changeEmail.isPending} onPress={submitForm} />
      }
    >
      {account && <Text color="muted">{t('email.current', { email: account.email })}</Text>}
      <EmailField
        control={control}
        name="email"
        label={t('email.new')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password.current')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={getFormError(changeEmail.error)} />
    </Screen>
  );
}
