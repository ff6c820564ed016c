import type { ReactElement } from 'react';

export function renderLessonTabs(): ReactElement {
  return <></>;
}

export function renderLessonScreens(): ReactElement {
  return <></>;
}
