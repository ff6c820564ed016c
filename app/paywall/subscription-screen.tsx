import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { LegalLinks } from '@/components/legal-links';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { Intro } from '@/components/ui/intro';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Tag } from '@/components/ui/tag';
import { useLanguage } from '@/hooks/use-language';
import { type Subscription, useSubscriptionQuery } from '@/hooks/use-subscription';
import { formatDate, LONG_DATE_FORMAT } from '@/lib/format-date';

import { ManageSubscriptionButton } from './manage-subscription-button';
import { PaywallHero } from './paywall-hero';
import { PlanPicker } from './plan-picker';

function ActiveSubscription({ current }: Pick<Subscription, 'current'>): ReactElement {
  const { t } = useTranslation('paywall');
  const language = useLanguage();
  const date = current?.expiresAt && formatDate(current.expiresAt, language, LONG_DATE_FORMAT);

  return (
    <View className="grow items-center justify-center gap-3 px-4">
      <Intro
        illustration={<Avatar mood="celebrating" size={148} />}
        title={t('activeTitle')}
        message={t('activeMessage')}
      />
      {date && (
        <Tag
          tone="success"
          icon="checkmark-circle"
          label={t(current.autoRenews ? 'renewsOn' : 'endsOn', { date })}
        />
      )}
      <ManageSubscriptionButton />
    </View>
  );
}

export function SubscriptionScreen({ navigation }: ParentScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('common');
  const { data: subscription, error, refetch } = useSubscriptionQuery();
  const headerProps = { backIcon: 'close', onBack: navigation.goBack } as const;

  if (subscription?.status === 'active') {
    return (
      <Screen
        header={<Header {...headerProps} />}
        footer={<Button label={t('done')} onPress={navigation.goBack} />}
      >
        <ActiveSubscription current={subscription.current} />
      </Screen>
    );
  }

  if (!subscription) {
    return (
      <Screen header={<Header {...headerProps} />}>
        {error ? (
          <ErrorState error={error} onRetry={() => refetch()} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-64" />
            <Skeleton className="h-16" />
            <Skeleton className="h-16" />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  return (
    <Screen header={<Header {...headerProps} isOnHero />} hero={{ content: <PaywallHero /> }}>
      <PlanPicker subscription={subscription} />
      <View>
        <ManageSubscriptionButton />
        <LegalLinks onOpen={(document) => navigation.navigate('Legal', { document })} />
      </View>
    </Screen>
  );
}
