import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { ConnectionBanner } from '@/components/connection-banner';
import { FilterBar } from '@/components/filter-bar';
import { NoMatchState } from '@/components/no-match-state';
import { PeekingAvatar } from '@/components/peeking-avatar';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorState } from '@/components/ui/error-state';
import { HeroTitle } from '@/components/ui/hero-title';
import { Screen } from '@/components/ui/screen';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useFirstSessionPageQuery, useSessionList } from '@/hooks/use-session-list';
import { useHasLargeText, useIsShortWindow } from '@/hooks/use-window-class';
import { EMPTY_FILTER, matchesSession } from '@/lib/list-filter';

import { HistoryList } from './history-list';
import { HistorySkeleton } from './history-skeleton';

const SEARCH_DEBOUNCE_MS = 250;

/** The search and the list of a learner who has sessions. */
function SearchableHistory(): ReactElement {
  const { t } = useTranslation('history');
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const hasSpareHeight = !useHasLargeText() && !isShortWindow;
  const [draftFilter, setDraftFilter] = useState(EMPTY_FILTER);
  const { subject } = draftFilter;
  const search = useDebouncedValue(draftFilter.search.trim(), SEARCH_DEBOUNCE_MS);
  const loadedSessions = useSessionList(EMPTY_FILTER).sessions;
  const list = useSessionList({ search, subject });

  // Until the server has answered a search, the sessions on the device are searched instead.
  const sessions = useMemo(
    () =>
      list.sessions ??
      (loadedSessions ?? []).filter((session) => matchesSession(session, { search, subject })),
    [list.sessions, loadedSessions, search, subject],
  );

  const title = !isKeyboardVisible && (
    <HeroTitle
      title={t('title')}
      subtitle={hasSpareHeight ? t('subtitle') : undefined}
      trailing={hasSpareHeight && <PeekingAvatar />}
    />
  );
  const banner = <ConnectionBanner query={list.firstPageQuery} offlineMessage={t('offline')} />;

  return (
    <Screen hasTabBar hero={{ content: title }} isScrollable={false}>
      {hasSpareHeight && banner}
      <FilterBar searchLabel={t('search')} filter={draftFilter} onChange={setDraftFilter} />
      {sessions.length > 0 ? (
        // The key starts each new result at the top.
        <HistoryList
          key={`${subject}:${search}`}
          sessions={sessions}
          list={list}
          banner={hasSpareHeight ? null : banner}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          {!hasSpareHeight && banner}
          {list.firstPageQuery.isPending ? (
            <HistorySkeleton cardCount={3} />
          ) : (
            <NoMatchState
              title={t(list.sessions ? 'noMatchTitle' : 'noSavedMatchTitle')}
              onClearFilter={() => setDraftFilter(EMPTY_FILTER)}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

export function SessionHistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('history');
  const query = useFirstSessionPageQuery(EMPTY_FILTER);
  useRefetchOnFocus(query);

  if (query.data && query.data.items.length > 0) return <SearchableHistory />;
  return (
    <Screen hasTabBar hero={{ content: <HeroTitle title={t('title')} />, doodles: 'trailing' }}>
      {query.isPending && <HistorySkeleton cardCount={4} hasFilterBar />}
      {query.isLoadingError && (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      )}
      {query.data && (
        <>
          <ConnectionBanner query={query} offlineMessage={t('offline')} />
          <IllustratedMessage
            illustration={<Avatar size={120} />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('askProblem'),
              icon: 'sparkles',
              onPress: () => navigation.navigate('Ask'),
            }}
          />
        </>
      )}
    </Screen>
  );
}
