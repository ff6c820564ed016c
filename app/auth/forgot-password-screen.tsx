import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/app/navigation/routes';
import { EmailField } from '@/components/email-field';
import { Button } from '@/components/ui/button';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Intro } from '@/components/ui/intro';
import { Screen } from '@/components/ui/screen';
import { useRequestPasswordResetMutation } from '@/hooks/use-auth';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { addEmailBreaks } from '@/lib/add-email-breaks';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const requestReset = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { submitForm, formError } = useFormSubmission(form, requestReset);

  return (
    <Screen header={<Header onBack={navigation.goBack} />} className="px-6">
      {requestReset.isSuccess ? (
        <IllustratedMessage
          illustration={<IconTile isSolid icon="mail-unread" tone="success" size={80} />}
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', {
            email: addEmailBreaks(requestReset.variables.email.trim()),
          })}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      ) : (
        <>
          <Intro
            illustration={<IconTile isSolid icon="key" size={72} />}
            title={t('reset.title')}
            message={t('reset.message')}
          />
          <EmailField
            control={form.control}
            name="email"
            label={t('email')}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          <ErrorBanner error={formError} onRetry={submitForm} />
          <Button label={t('reset.send')} isLoading={requestReset.isPending} onPress={submitForm} />
        </>
      )}
      <Button
        label={t('reset.support')}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Support')}
      />
    </Screen>
  );
}
