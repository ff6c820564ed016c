import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useSafetyCard } from '@/hooks/use-safety-card';

import { SafetyCard } from './safety-card';

interface SafetyOverlayProps {
  /** Set when a tab bar or the lesson's buttons lie between the overlay and the screen's edge. */
  hasBottomBar?: boolean;
}

/**
 * Covers its parent view with the safety card while there is one. It is not a Modal, so that
 * whatever lies outside the parent, such as the lesson's Next button, stays usable.
 */
export function SafetyOverlay({ hasBottomBar = false }: SafetyOverlayProps): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { card, closeCard } = useSafetyCard();
  const isVisible = card !== null && isFocused;

  const handleLeave = useEffectEvent(() => closeCard('session_end'));
  useEffect(
    () => (isVisible ? navigation.addListener('beforeRemove', () => handleLeave()) : undefined),
    [isVisible, navigation],
  );
  useHardwareBack(isVisible, () => closeCard('dismissed'));

  if (!isVisible) return null;
  return (
    <View
      className="absolute inset-0 justify-end bg-scrim px-4"
      style={{
        paddingTop: insets.top + 12,
        paddingBottom: (hasBottomBar ? 0 : insets.bottom) + 16,
      }}
    >
      <SafetyCard card={card} onDismiss={() => closeCard('dismissed')} />
    </View>
  );
}
