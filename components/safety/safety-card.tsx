import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';

import { useNarration } from '@/hooks/use-narration';
import type { VisibleSafetyCard } from '@/hooks/use-safety-card';
import { useIsNarrowWindow } from '@/hooks/use-window-class';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { CaringScene } from './caring-scene';
import { CrisisLineButtons } from './crisis-line-buttons';

interface SafetyCardProps {
  card: VisibleSafetyCard;
  onDismiss: () => void;
}

export function SafetyCard({ card, onDismiss }: SafetyCardProps): ReactElement {
  const { t } = useTranslation('safety');
  const narration = useNarration({ ignoresMute: true });
  const hasScene = !useIsNarrowWindow();
  const notes = [card.crisisLineNote, card.emergencyNote].filter((note) => note !== null);

  const announceCard = useEffectEvent(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${card.title} ${card.body}`);
    narration.playAudio(card.audioPath);
  });
  useEffect(() => announceCard(), [card.eventId]);

  return (
    <View
      role="alert"
      testID="safety-card"
      className="w-full max-w-[480px] shrink self-center overflow-hidden rounded-sheet border border-border bg-background"
    >
      {/* The text scrolls on a small screen, so that the buttons are always in view. */}
      <ScrollView persistentScrollbar>
        {hasScene && <CaringScene />}
        <View className={`gap-2.5 px-5 ${hasScene ? 'pt-1' : 'pt-5'}`}>
          <Text
            variant="heading"
            maxFontSizeMultiplier={1.5}
            className={hasScene ? 'text-center' : 'pr-9'}
          >
            {card.title}
          </Text>
          <Text className={hasScene ? 'text-center' : ''}>{card.body}</Text>
          {notes.length > 0 && (
            <View className={`gap-1.5 ${hasScene ? 'rounded-card bg-surface px-3.5 py-3' : ''}`}>
              {notes.map((note) => (
                <Text
                  key={note}
                  variant="caption"
                  color="muted"
                  className={hasScene ? 'text-center' : ''}
                >
                  {note}
                </Text>
              ))}
            </View>
          )}
        </View>
      </ScrollView>
      <View className="px-5 pb-5">{card.level === 'danger' && <CrisisLineButtons />}</View>
      <View className="absolute right-3 top-3 rounded-full bg-background">
        <IconButton icon="close" color="muted" label={t('close')} onPress={onDismiss} />
      </View>
    </View>
  );
}
