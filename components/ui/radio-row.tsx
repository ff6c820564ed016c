import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './icon';

interface RadioRowProps {
  children: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  className?: string;
}

/** One option of a single choice, as a full-width row. */
export function RadioRow({
  children,
  isSelected,
  isDisabled = false,
  onPress,
  className = '',
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-70 ${className}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primaryText' : 'muted'}
      />
      {children}
    </Pressable>
  );
}
