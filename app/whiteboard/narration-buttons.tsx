import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsOnline } from '@/hooks/use-is-online';
import { type Narration, useMuteStore } from '@/hooks/use-narration';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';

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
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const replayProps = {
    icon: 'volume-high',
    label: t('replay'),
    isDisabled: !isOnline || isBusy,
    onPress() {
      useMuteStore.setState({ isMuted: false });
      narration.playAudio(audioPath);
    },
  } as const;

  if (isKeyboardVisible) return null;
  return (
    <View className="flex-row items-center gap-2">
      {audioPath !== null &&
        (isNarrow || hasLargeText ? (
          <IconButton variant="tinted" {...replayProps} />
        ) : (
          <Button variant="outline" size="small" {...replayProps} />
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
