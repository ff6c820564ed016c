import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { DiscardGuard } from '@/components/discard-guard';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import {
  type Profile,
  useDeleteProfileMutation,
  useProfile,
  useUpdateProfileMutation,
} from '@/hooks/use-profiles';

import { MissingProfile } from './missing-profile';
import { ProfileFields, type ProfileValues } from './profile-fields';

interface ProfileEditorProps extends Pick<ParentScreenProps<'EditProfile'>, 'navigation'> {
  profile: Profile;
}

function ProfileEditor({ navigation, profile }: ProfileEditorProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const { id: profileId, firstName, grade, language } = profile;
  const updateProfile = useUpdateProfileMutation(profileId);
  const deleteProfile = useDeleteProfileMutation(profileId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm<ProfileValues>({ defaultValues: { firstName, grade, language } });

  const returnToDashboard = { onSuccess: () => navigation.popTo('Dashboard') };
  const submitForm = form.handleSubmit((values) => updateProfile.mutate(values, returnToDashboard));

  return (
    <Screen
      header={<Header title={t('edit.title')} onBack={navigation.goBack} />}
      className="gap-4"
      footer={
        <>
          <ErrorBanner error={updateProfile.error} />
          <Button
            label={t('common:save')}
            isLoading={updateProfile.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <ProfileFields kind={profile.kind} />
      </FormProvider>
      <MenuGroup>
        {profile.status === 'pending_confirmation' && (
          <MenuRow
            icon="mail-unread"
            tone="warning"
            title={t('edit.confirmation')}
            subtitle={t('awaitingConfirmation')}
            onPress={() => navigation.navigate('SetupNote', { profileId })}
          />
        )}
        <MenuRow
          icon="keypad"
          title={t('edit.resetPin')}
          subtitle={t('edit.resetPinHint')}
          onPress={() => navigation.navigate('ResetPin', { profileId })}
        />
        <MenuRow
          icon="trash"
          tone="error"
          title={t('edit.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </MenuGroup>
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title={t('edit.deleteTitle', { name: firstName })}
        message={t('edit.deleteMessage')}
        confirmLabel={t('edit.deleteConfirm')}
        isDestructive
        isLoading={deleteProfile.isPending}
        error={deleteProfile.error}
        onConfirm={() => deleteProfile.mutate(undefined, returnToDashboard)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function EditProfileScreen({
  navigation,
  route,
}: ParentScreenProps<'EditProfile'>): ReactElement {
  const profile = useProfile(route.params.profileId);

  if (!profile) return <MissingProfile onBack={navigation.goBack} />;
  return <ProfileEditor navigation={navigation} profile={profile} />;
}
