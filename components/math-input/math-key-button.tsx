import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../ui/text';
import type { MathKey } from './math-keys';

interface MathKeyButtonProps {
  mathKey: MathKey;
  accessibilityLabel: string;
  isDisabled?: boolean;
  onPress: (key: MathKey) => void;
  className: string;
}

export function MathKeyButton({
  mathKey,
  accessibilityLabel,
  isDisabled,
  onPress,
  className,
}: MathKeyButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress(mathKey)}
      className={`p-0.5 active:opacity-50 ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      <View className="h-11 items-center justify-center rounded-xl border-b-2 border-primaryTintEdge bg-primaryTint">
        <Text
          variant={mathKey.label.length > 3 ? 'captionStrong' : 'button'}
          color="primaryText"
          maxFontSizeMultiplier={1.2}
        >
          {mathKey.label}
        </Text>
      </View>
    </Pressable>
  );
}
