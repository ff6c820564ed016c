import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { DiscardGuard } from '@/components/discard-guard';
import { HeroNote } from '@/components/hero-note';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useLanguage } from '@/hooks/use-language';
import { type Profile, useCreateProfileMutation, useProfilesQuery } from '@/hooks/use-profiles';
import { normalizePin } from '@/lib/input-rules';

import { PinFields, type PinValues } from './pin-fields';
import { ProfileFields, type ProfileValues } from './profile-fields';

const KINDS: Profile['kind'][] = ['child', 'self'];

export function AddProfileScreen({ navigation }: ParentScreenProps<'AddProfile'>): ReactElement {
  const { t } = useTranslation('profiles');
  const hasSelfProfile = useProfilesQuery().data?.some((profile) => profile.kind === 'self');
  const createProfile = useCreateProfileMutation();
  const [kind, setKind] = useState<Profile['kind']>('child');
  const form = useForm<ProfileValues & PinValues>({
    defaultValues: { firstName: '', language: useLanguage(), pin: '', repeatedPin: '' },
  });

  const submitForm = form.handleSubmit(({ firstName, grade, language, pin }) =>
    createProfile.mutate(
      { firstName, grade, language, kind, pin: normalizePin(pin) },
      { onSuccess: ({ id }) => navigation.replace('SetupNote', { profileId: id }) },
    ),
  );

  return (
    <Screen
      header={<Header isOnHero title={t('addProfile')} onBack={navigation.goBack} />}
      hero={{ content: <HeroNote message={t('form.intro')} /> }}
      className="gap-4"
      footer={
        <>
          <ErrorBanner error={createProfile.error} />
          <Button label={t('form.save')} isLoading={createProfile.isPending} onPress={submitForm} />
        </>
      }
    >
      {!hasSelfProfile && (
        <SegmentedControl
          options={KINDS.map((value) => ({ value, label: t(`form.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <FormProvider {...form}>
        <ProfileFields kind={kind} />
        <PinFields />
      </FormProvider>
      <DiscardGuard isDirty={Object.keys(form.formState.dirtyFields).length > 0} />
    </Screen>
  );
}
