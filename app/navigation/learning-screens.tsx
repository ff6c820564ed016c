import type { ReactElement } from 'react';

export function renderLearningTabs(): ReactElement {
  return <></>;
}

export function renderLearningScreens(): ReactElement {
  return <></>;
}
