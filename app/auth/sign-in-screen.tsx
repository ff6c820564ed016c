import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { LegalLinks } from '@/components/legal-links';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useSignInMutation, useSignUpMutation } from '@/hooks/use-auth';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useIsShortWindow } from '@/hooks/use-window-class';

import { CredentialFields } from './credential-fields';
import { WelcomeHero } from './welcome-hero';

type Mode = 'createAccount' | 'signIn';

const MODES: Mode[] = ['createAccount', 'signIn'];
const FIELD_BY_ERROR_CODE = { email_taken: 'email', invalid_credentials: 'password' } as const;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const [mode, setMode] = useState<Mode>('createAccount');
  const isShortWindow = useIsShortWindow();
  const signUp = useSignUpMutation();
  const signIn = useSignInMutation();
  const mutation = mode === 'signIn' ? signIn : signUp;
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submitForm, formError } = useFormSubmission(form, mutation, {
    fieldByErrorCode: FIELD_BY_ERROR_CODE,
  });

  function changeMode(nextMode: Mode): void {
    mutation.reset();
    form.clearErrors();
    setMode(nextMode);
  }

  return (
    <Screen
      hero={{ content: <WelcomeHero />, doodles: 'trailing', isExpanded: true }}
      className="px-5 pt-5"
    >
      <View className="gap-3">
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(value) }))}
          value={mode}
          onChange={changeMode}
        />
        <CredentialFields
          form={form}
          emailLabel={t('email')}
          passwordLabel={t('password')}
          isNewPassword={mode === 'createAccount'}
          onSubmit={submitForm}
        />
        <ErrorBanner error={formError} onRetry={submitForm} />
        <Button label={t(mode)} isLoading={mutation.isPending} onPress={submitForm} />
        <View className={isShortWindow ? '' : '-my-2 min-h-11'}>
          {mode === 'signIn' && (
            <Button
              label={t('forgotPassword')}
              variant="plain"
              size="small"
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
          )}
        </View>
      </View>
      <View className="-mb-3">
        {!isShortWindow && (
          <View className="flex-row flex-wrap justify-center gap-2 pb-3">
            <Tag tone="success" icon="checkmark" label={t('noAds')} />
            <Tag tone="success" icon="checkmark" label={t('noChat')} />
            <Tag tone="success" icon="checkmark" label={t('parentDashboard')} />
          </View>
        )}
        <Text variant="caption" color="muted" className="-mb-2 text-center">
          {t('agreement')}
        </Text>
        <LegalLinks onOpen={(document) => navigation.navigate('Legal', { document })} />
      </View>
    </Screen>
  );
}
