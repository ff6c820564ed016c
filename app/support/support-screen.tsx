import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { composeAsync } from 'expo-mail-composer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Intro } from '@/components/ui/intro';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useSupportContactQuery } from '@/hooks/use-operator-pages';
import { addEmailBreaks } from '@/lib/add-email-breaks';

function ContactActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('support');
  const subject = t('subject', { version: Constants.expoConfig?.version });
  // composeAsync rejects when the device has no mail account.
  const compose = useMutation({ mutationFn: () => composeAsync({ recipients: [email], subject }) });
  const copy = useMutation({ mutationFn: () => setStringAsync(email) });

  return (
    <>
      <Button label={t('compose')} icon="mail" onPress={() => compose.mutate()} />
      {compose.isError && <Banner tone="info" icon="information-circle" message={t('noMailApp')} />}
      <Card className="items-center gap-3">
        <Text variant="button" maxFontSizeMultiplier={1.4} className="max-w-full text-center">
          {addEmailBreaks(email)}
        </Text>
        <Button
          label={t(copy.data ? 'copied' : 'copy')}
          icon={copy.data ? 'checkmark' : 'copy-outline'}
          variant="tinted"
          size="small"
          onPress={() => copy.mutate()}
        />
      </Card>
      <Text variant="caption" color="muted" className="text-center">
        {t('privacyTip')}
      </Text>
    </>
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { data: contact, error, isPending, refetch } = useSupportContactQuery();

  return (
    <Screen header={<Header title={t('title')} onBack={navigation.goBack} />} className="pt-6">
      <Intro
        illustration={<Avatar mood="happy" size={112} />}
        title={t('heading')}
        message={t('note')}
      />
      {isPending && (
        <SkeletonGroup>
          <Skeleton className="h-[54px]" />
          <Skeleton className="h-28" />
        </SkeletonGroup>
      )}
      {contact ? (
        <ContactActions email={contact.email} />
      ) : (
        <ErrorBanner error={error} onRetry={() => refetch()} />
      )}
    </Screen>
  );
}
