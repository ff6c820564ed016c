import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSessionQuery } from '@/hooks/use-sessions';

import { PendingLesson } from './pending-lesson';
import { ReadOnlyLesson } from './read-only-lesson';

interface SessionReviewScreenProps {
  route: { params: { sessionId: string } };
}

/** The read-only whiteboard of a solved session, in both the learner's and the parent's stack. */
export function SessionReviewScreen({ route }: SessionReviewScreenProps): ReactElement {
  const navigation = useNavigation();
  const query = useSessionQuery(route.params.sessionId);
  const closeScreen = (): void => navigation.goBack();

  if (query.data?.status !== 'done') return <PendingLesson query={query} onClose={closeScreen} />;
  return <ReadOnlyLesson session={query.data} onClose={closeScreen} />;
}
