import type { ReactElement } from 'react';

import { AskScreen } from '../ask/ask-screen';
import { EditProblemScreen } from '../ask/edit-problem-screen';
import { PhotoScreen } from '../ask/photo-screen';
import { ProblemSelectScreen } from '../ask/problem-select-screen';
import { PracticeScreen } from '../whiteboard/practice-screen';
import { SessionReviewScreen } from '../whiteboard/session-review-screen';
import { SummaryScreen } from '../whiteboard/summary-screen';
import { WhiteboardScreen } from '../whiteboard/whiteboard-screen';
import { LearnerTabs, RootStack } from './navigators';

export function renderLessonTabs(): ReactElement {
  return <LearnerTabs.Screen name="Ask" component={AskScreen} />;
}

export function renderLessonScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Photo" component={PhotoScreen} />
      <RootStack.Screen name="EditProblem" component={EditProblemScreen} />
      <RootStack.Screen name="Summary" component={SummaryScreen} />
      <RootStack.Screen name="Practice" component={PracticeScreen} />
      {/* These screens pan and swipe, which the iOS swipe-back gesture would intercept. */}
      <RootStack.Group screenOptions={{ gestureEnabled: false }}>
        <RootStack.Screen name="ProblemSelect" component={ProblemSelectScreen} />
        <RootStack.Screen name="Whiteboard" component={WhiteboardScreen} />
        <RootStack.Screen name="SessionReview" component={SessionReviewScreen} />
      </RootStack.Group>
    </>
  );
}
