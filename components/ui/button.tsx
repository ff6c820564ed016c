import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useHasLargeText } from '@/hooks/use-window-class';
import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tinted: { className: 'bg-primaryTint', color: 'primaryText' },
  outline: { className: 'border border-border', color: 'foreground' },
  plain: { className: '', color: 'primaryText' },
  translucent: { className: 'bg-onPrimaryShade', color: 'onPrimary' },
  danger: { className: 'bg-errorTint', color: 'error' },
} satisfies Record<string, { className: string; color: ColorToken }>;

/** The darker lower edge of a large filled button. */
const EDGE_CLASS_NAMES: Partial<Record<keyof typeof VARIANTS, string>> = {
  primary: 'border-b-4 border-primaryEdge',
  tinted: 'border-b-4 border-primaryTintEdge',
};

const SIZES = {
  large: { className: 'min-h-[54px] rounded-card px-4', textVariant: 'button', iconSize: 20 },
  small: { className: 'min-h-11 rounded-[22px] px-4', textVariant: 'control', iconSize: 18 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { color, className: variantClassName } = VARIANTS[variant];
  const { textVariant, iconSize, className: sizeClassName } = SIZES[size];
  const edgeClassName = (size === 'large' && EDGE_CLASS_NAMES[variant]) || '';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${sizeClassName} ${variantClassName} ${edgeClassName} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && !hasLargeText && (
        <Icon name={icon} size={iconSize} color={variant === 'outline' ? 'primaryText' : color} />
      )}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  );
}
