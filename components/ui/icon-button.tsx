import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './icon';

const VARIANTS = {
  plain: { className: '', color: 'foreground' },
  tinted: { className: 'bg-primaryTint', color: 'primaryText' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZE_CLASS_NAMES = {
  large: 'h-[54px] w-[54px] rounded-card border-b-4 border-primaryTintEdge',
  small: 'h-11 w-11 rounded-full',
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASS_NAMES;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'small',
  color = VARIANTS[variant].color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center active:opacity-60 ${SIZE_CLASS_NAMES[size]} ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={23} color={color} />
    </Pressable>
  );
}
