import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is one option of a single choice and has the radio role. */
  isSelected?: boolean;
  /** An icon or a badge before the label. */
  leading?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** The parent sets the width, so the label may use all of it. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  leading,
  isDisabled = false,
  accessibilityLabel = label,
  isStretched = false,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'foreground';

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-[22px] border py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-background'} ${isDisabled ? 'opacity-50' : ''} ${isStretched ? 'px-1' : 'px-4'}`}
    >
      {leading}
      <Text variant="control" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
