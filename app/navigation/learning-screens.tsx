import type { ReactElement } from 'react';

import { HistoryScreen } from '../history/history-screen';
import { PathScreen } from '../path/path-screen';
import { TopicBrowserScreen } from '../path/topic-browser-screen';
import { VideoPlayerScreen } from '../video/video-player-screen';
import { LearnerTabs, RootStack } from './navigators';

export function renderLearningTabs(): ReactElement {
  return (
    <>
      <LearnerTabs.Screen name="Path" component={PathScreen} />
      <LearnerTabs.Screen name="History" component={HistoryScreen} />
    </>
  );
}

export function renderLearningScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="TopicBrowser" component={TopicBrowserScreen} />
      <RootStack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
    </>
  );
}
