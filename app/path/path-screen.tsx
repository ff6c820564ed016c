import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { ConnectionBanner } from '@/components/connection-banner';
import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorState } from '@/components/ui/error-state';
import { HeroTitle } from '@/components/ui/hero-title';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePathQuery } from '@/hooks/use-path';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { PathItem } from '@/lib/api/lesson-types';

import { MasteryRing } from './mastery-ring';
import { NoPracticeSheet } from './no-practice-sheet';
import { PathTimeline } from './path-timeline';

function PathSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: 6 }, (_, index) => (
        <View
          key={index}
          className={`items-center gap-3 py-2 ${index % 2 === 0 ? 'flex-row' : 'flex-row-reverse'}`}
        >
          <Skeleton className="h-16 w-16 rounded-full" />
          <Skeleton className="h-12 flex-1" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function PathScreen({ navigation }: TabScreenProps<'Path'>): ReactElement {
  const { t } = useTranslation('path');
  const isOnline = useIsOnline();
  const query = usePathQuery();
  useRefetchOnFocus(query);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [blockedItem, setBlockedItem] = useState<PathItem | null>(null);
  const path = query.data;

  function openPractice(item: PathItem): void {
    if (item.canPractice && isOnline) navigation.navigate('Practice', { topicId: item.topic.id });
    else setBlockedItem(item);
  }

  function openAsk(): void {
    setBlockedItem(null);
    navigation.navigate('Ask');
  }

  const addTopicsAction: ButtonProps = {
    label: t('addTopics'),
    icon: 'add',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('TopicBrowser'),
  };

  if (!path || path.items.length === 0) {
    return (
      <Screen hasTabBar hero={{ content: <HeroTitle title={t('title')} />, doodles: 'trailing' }}>
        {query.isPending && <PathSkeleton />}
        {query.isLoadingError && (
          <ErrorState error={query.error} onRetry={() => void query.refetch()} />
        )}
        {path && (
          <IllustratedMessage
            illustration={<Avatar size={120} />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={addTopicsAction}
          />
        )}
      </Screen>
    );
  }

  const topicCount = path.items.length;
  const masteredCount = path.items.filter((item) => item.state === 'mastered').length;

  const title = (
    <HeroTitle
      title={t('title')}
      subtitle={t('masteredCount', { mastered: masteredCount, count: topicCount })}
      trailing={<MasteryRing progress={masteredCount / topicCount} />}
    />
  );

  return (
    <Screen hasTabBar hero={{ content: title, doodles: 'trailing' }} {...pullToRefresh}>
      <ConnectionBanner query={query} offlineMessage={t('offline')} />
      {masteredCount === topicCount && (
        <Banner
          tone="success"
          icon="trophy"
          title={t('allMasteredTitle')}
          message={t('allMasteredMessage')}
        />
      )}
      <PathTimeline path={path} onSelectItem={openPractice} />
      <Button variant="tinted" {...addTopicsAction} />
      {blockedItem && (
        <NoPracticeSheet item={blockedItem} onAsk={openAsk} onClose={() => setBlockedItem(null)} />
      )}
    </Screen>
  );
}
