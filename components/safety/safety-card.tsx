import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';

import { useNarration } from '@/hooks/use-narration';
import type { VisibleSafetyCard } from '@/hooks/use-safety-card';
import { useIsNarrowWindow } from '@/hooks/use-window-class';

import { Avatar } from '../avatar/avatar';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { CrisisLineButtons } from './crisis-line-buttons';

interface SafetyCardProps {
  card: VisibleSafetyCard;
  onDismiss: () => void;
}

export function SafetyCard({ card, onDismiss }: SafetyCardProps): ReactElement {
  const { t } = useTranslation('safety');
  const narration = useNarration({ ignoresMute: true });
  const isNarrow = useIsNarrowWindow();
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
      className="w-full max-w-[480px] shrink gap-3 self-center rounded-3xl border border-border bg-background p-5"
    >
      {/* The text scrolls on a small screen, so that the buttons are always in view. */}
      <ScrollView persistentScrollbar contentContainerClassName="gap-2.5">
        {!isNarrow && <Avatar mood="calm" size={72} />}
        <Text variant="heading" maxFontSizeMultiplier={1.5} className={isNarrow ? 'pr-9' : ''}>
          {card.title}
        </Text>
        <Text>{card.body}</Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="muted">
            {note}
          </Text>
        ))}
      </ScrollView>
      {card.level === 'danger' && <CrisisLineButtons />}
      <View className="absolute right-3 top-3 rounded-full bg-background">
        <IconButton icon="close" color="muted" label={t('close')} onPress={onDismiss} />
      </View>
    </View>
  );
}
