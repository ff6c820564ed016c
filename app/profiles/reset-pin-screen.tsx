import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { ProfileBadge } from '@/components/profile-badge';
import { SuccessScreen } from '@/components/success-screen';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Intro } from '@/components/ui/intro';
import { Screen } from '@/components/ui/screen';
import { useProfile, useResetPinMutation } from '@/hooks/use-profiles';
import { normalizePin } from '@/lib/input-rules';

import { MissingProfile } from './missing-profile';
import { PinFields, type PinValues } from './pin-fields';

export function ResetPinScreen({ navigation, route }: ParentScreenProps<'ResetPin'>): ReactElement {
  const { t } = useTranslation('profiles');
  const profile = useProfile(route.params.profileId);
  const resetPin = useResetPinMutation(route.params.profileId);
  const form = useForm<PinValues>({ defaultValues: { pin: '', repeatedPin: '' } });
  const submitForm = form.handleSubmit(({ pin }) => resetPin.mutate(normalizePin(pin)));

  if (!profile) return <MissingProfile onBack={navigation.goBack} />;
  const name = profile.firstName;

  if (resetPin.isSuccess) {
    return (
      <SuccessScreen
        title={t('edit.pinSavedTitle')}
        message={t('edit.pinSavedMessage', { name })}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button label={t('edit.savePin')} isLoading={resetPin.isPending} onPress={submitForm} />
      }
    >
      <Intro
        illustration={<ProfileBadge profile={profile} size={72} />}
        title={t('edit.resetPin')}
        message={t('edit.resetPinMessage', { name })}
      />
      <FormProvider {...form}>
        <PinFields />
      </FormProvider>
      <ErrorBanner error={resetPin.error} />
    </Screen>
  );
}
