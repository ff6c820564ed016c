import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CredentialFields } from '@/app/auth/credential-fields';
import type { ParentScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccountQuery, useChangeEmailMutation } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { addEmailBreaks } from '@/lib/add-email-breaks';

const FIELD_BY_ERROR_CODE = { email_taken: 'email', wrong_password: 'password' } as const;

export function ChangeEmailScreen({ navigation }: ParentScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation(['parent', 'common']);
  const { data: account } = useAccountQuery();
  const changeEmail = useChangeEmailMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submitForm, formError } = useFormSubmission(form, changeEmail, {
    fieldByErrorCode: FIELD_BY_ERROR_CODE,
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      header={<Header title={t('account.changeEmail')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('common:save')} isLoading={changeEmail.isPending} onPress={submitForm} />
      }
    >
      {account && (
        <Text color="muted">{t('email.current', { email: addEmailBreaks(account.email) })}</Text>
      )}
      <CredentialFields
        form={form}
        emailLabel={t('email.new')}
        passwordLabel={t('password.current')}
        onSubmit={submitForm}
      />
      <ErrorBanner error={formError} />
    </Screen>
  );
}
