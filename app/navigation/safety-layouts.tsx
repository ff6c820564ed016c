/** Layouts for screens that send no text themselves, but can be open when a late reply arrives. */
import type { ReactElement } from 'react';

import { SafetyOverlay } from '@/components/safety/safety-overlay';

interface LayoutProps {
  children: ReactElement;
}

export function renderStackSafetyLayout({ children }: LayoutProps): ReactElement {
  return (
    <>
      {children}
      <SafetyOverlay />
    </>
  );
}

export function renderTabSafetyLayout({ children }: LayoutProps): ReactElement {
  return (
    <>
      {children}
      <SafetyOverlay hasBottomBar />
    </>
  );
}
