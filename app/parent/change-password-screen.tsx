import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { PasswordField } from '@/components/password-field';
import { SuccessScreen } from '@/components/success-screen';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useChangePasswordMutation } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

const FIELD_BY_ERROR_CODE = { wrong_password: 'currentPassword' } as const;

export function ChangePasswordScreen({
  navigation,
}: ParentScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['parent', 'common']);
  const changePassword = useChangePasswordMutation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { submitForm, formError } = useFormSubmission(form, changePassword, {
    fieldByErrorCode: FIELD_BY_ERROR_CODE,
  });

  if (changePassword.isSuccess) {
    return (
      <SuccessScreen
        title={t('password.savedTitle')}
        message={t('password.savedMessage')}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('account.changePassword')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:save')}
          isLoading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="muted">{t('password.message')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        isNew
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
    </Screen>
  );
}
