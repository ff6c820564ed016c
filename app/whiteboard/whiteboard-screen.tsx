import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { useSessionEvents } from '@/hooks/use-session-events';
import { useSessionQuery } from '@/hooks/use-sessions';

import { FailedLesson } from './failed-lesson';
import { LiveLesson } from './live-lesson';
import { PendingLesson } from './pending-lesson';
import { useSessionLifecycle } from './use-session-lifecycle';

function SessionWhiteboard({ navigation, route }: RootScreenProps<'Whiteboard'>): ReactElement {
  const { sessionId, encouragement } = route.params;
  const query = useSessionQuery(sessionId);
  const session = query.data;
  useSessionEvents(sessionId);
  useSessionLifecycle(sessionId, session?.status);

  const closeScreen = (): void => navigation.goBack();
  if (!session || session.status === 'solving') {
    return (
      <>
        <PendingLesson query={query} onClose={closeScreen} />
        <SafetyOverlay />
      </>
    );
  }

  const editProblem = (text: string): void =>
    navigation.navigate('EditProblem', { text, replacesSessionId: sessionId });
  if (session.status === 'failed') {
    return <FailedLesson session={session} onEdit={editProblem} onClose={closeScreen} />;
  }

  const isGenerated = session.problem.inputKind === 'practice';
  return (
    <LiveLesson
      session={session}
      encouragement={encouragement}
      onEdit={isGenerated ? undefined : () => editProblem(session.problem.text)}
      onClose={closeScreen}
      onFinish={() => navigation.replace('Summary', { sessionId })}
    />
  );
}

export function WhiteboardScreen(props: RootScreenProps<'Whiteboard'>): ReactElement {
  // An edited problem returns to this screen with a new session, which starts from fresh state.
  return <SessionWhiteboard key={props.route.params.sessionId} {...props} />;
}
