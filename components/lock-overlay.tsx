import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { useHardwareBack } from '@/hooks/use-hardware-back';

interface LockOverlayProps {
  children: ReactNode;
  isLocked: boolean;
  prompt: ReactNode;
  /** Handles Android's back button while locked. */
  onBack: () => void;
}

/** Covers `children` with `prompt` while locked. They stay mounted, so typed text is kept. */
export function LockOverlay({
  children,
  isLocked,
  prompt,
  onBack,
}: LockOverlayProps): ReactElement {
  useHardwareBack(isLocked, onBack);

  useEffect(() => {
    if (isLocked) return;
    // On locking, a covered field would otherwise keep the keyboard.
    return () => Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1 bg-background">
      <View
        collapsable={false}
        aria-hidden={isLocked}
        className="flex-1"
        style={{ opacity: isLocked ? 0 : 1 }}
      >
        {children}
      </View>
      {isLocked && <View className="absolute inset-0">{prompt}</View>}
    </View>
  );
}
