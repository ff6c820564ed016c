import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/lib/theme';

const TONE_CLASS_NAMES: Record<Tone, string> = {
  neutral: 'border-border bg-surface',
  primary: 'border-primaryText bg-primaryTint',
  success: 'border-success bg-successTint',
  warning: 'border-warning bg-warningTint',
  error: 'border-error bg-errorTint',
  info: 'border-info bg-infoTint',
};

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  tone = 'neutral',
  onPress,
  accessibilityLabel,
  className = '',
}: CardProps): ReactElement {
  const cardClassName = `rounded-card border p-4 ${TONE_CLASS_NAMES[tone]} ${className}`;

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        className={cardClassName}
      >
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`active:opacity-70 ${cardClassName}`}
    >
      {children}
    </Pressable>
  );
}
