import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockOverlay } from '@/components/lock-overlay';
import { ParentPasswordForm } from '@/components/parent-password-form';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { HeroIntro } from '@/components/ui/hero-intro';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { useIsScopeLocked } from '@/hooks/use-is-scope-locked';
import { useOnBackground } from '@/hooks/use-on-background';
import { ViewerScopeContext } from '@/hooks/use-viewer-scope';
import { lockParentAccess } from '@/lib/api/revoke-access';
import { setAccessToken } from '@/lib/auth-store';
import { isBackgroundLockSuspended } from '@/lib/background-lock';

interface PromptProps {
  onLeave: () => void;
  onForgotPassword: () => void;
}

function ParentPrompt({ onLeave, onForgotPassword }: PromptProps): ReactElement {
  const { t } = useTranslation('auth');
  const queryClient = useQueryClient();

  function handleUnlock(parentToken: string): void {
    setAccessToken('parent', parentToken);
    // Queries that ran while the screens were locked have failed.
    void queryClient.invalidateQueries();
  }

  const intro = (
    <HeroIntro
      illustration={<IconTile icon="lock-closed" size={72} />}
      title={t('gate.title')}
      message={t('gate.message')}
    />
  );

  return (
    <Screen
      header={<Header isOnHero backIcon="close" onBack={onLeave} />}
      hero={{ content: intro, doodles: 'centered' }}
      className="px-5 pt-6"
    >
      <ParentPasswordForm onUnlock={handleUnlock} />
      <Button label={t('forgotPassword')} variant="plain" size="small" onPress={onForgotPassword} />
    </Screen>
  );
}

/** Shows `children` only with a parent token, which it revokes on unmount and on backgrounding. */
export function ParentGate({
  children,
  ...promptProps
}: PropsWithChildren<PromptProps>): ReactElement {
  const isLocked = useIsScopeLocked('parent');
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useOnBackground(() => {
    if (!isBackgroundLockSuspended()) lockParentAccess();
  });
  useEffect(() => lockParentAccess, []);

  return (
    <ViewerScopeContext value="parent">
      <LockOverlay
        isLocked={isLocked}
        prompt={<ParentPrompt {...promptProps} />}
        onBack={promptProps.onLeave}
      >
        {hasBeenUnlocked && children}
      </LockOverlay>
    </ViewerScopeContext>
  );
}
