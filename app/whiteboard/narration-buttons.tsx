import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsOnline } from '@/hooks/use-is-online';
import { type Narration, useMuteStore } from '@/hooks/use-narration';

/** Below this width, divided by the font scale, both labels do not fit on one line. */
const LABELLED_REPLAY_MIN_WIDTH = 360;

interface NarrationButtonsProps {
  narration: Narration;
  /** The audio of the visible caption. */
  audioPath: string | null;
  onExplain: () => void;
  isBusy?: boolean;
}

export function NarrationButtons({
  narration,
  audioPath,
  onExplain,
  isBusy,
}: NarrationButtonsProps): ReactElement | null {
  const { t } = useTranslation('whiteboard');
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const replayProps = {
    icon: 'volume-high',
    label: t('replay'),
    isDisabled: !isOnline || isBusy,
    onPress() {
      useMuteStore.setState({ isMuted: false });
      narration.speak(audioPath);
    },
  } as const;

  if (isKeyboardVisible) return null;
  return (
    <View className="flex-row items-center gap-2">
      {audioPath !== null &&
        (width / fontScale >= LABELLED_REPLAY_MIN_WIDTH ? (
          <Button variant="outline" size="small" {...replayProps} />
        ) : (
          <IconButton variant="tinted" {...replayProps} />
        ))}
      <Button
        className="flex-1"
        variant="outline"
        size="small"
        icon="bulb-outline"
        label={t('explainMore')}
        isDisabled={isBusy}
        onPress={onExplain}
      />
    </View>
  );
}
