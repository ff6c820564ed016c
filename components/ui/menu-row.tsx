import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useHasLargeText } from '@/hooks/use-window-class';
import type { Tone } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { SectionLabel } from './section-label';
import { Text } from './text';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
  isLoading?: boolean;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  tone = 'primary',
  onPress,
  isLoading = false,
}: MenuRowProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const className = 'min-h-16 flex-row items-center gap-3 px-3.5 py-3';
  const content = (
    <>
      {!hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'foreground'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {isLoading && <ActivityIndicator color={colors.primaryText} />}
      {onPress && !isLoading && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isLoading}
      onPress={onPress}
      className={`active:opacity-60 ${className}`}
    >
      {content}
    </Pressable>
  );
}

interface MenuGroupProps {
  children: ReactNode;
  label?: string;
}

/** A card of rows with a divider between each pair. */
export function MenuGroup({ children, label }: MenuGroupProps): ReactElement {
  return (
    <View className={`gap-2 ${label ? 'pt-2' : ''}`}>
      {label && <SectionLabel label={label} />}
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
        ))}
      </View>
    </View>
  );
}
