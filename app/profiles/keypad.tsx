import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  keySize: number;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ keySize, isDisabled, onDigit, onDelete }: KeypadProps): ReactElement {
  const { t } = useTranslation('profiles');
  const keyStyle = { width: keySize, height: keySize };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Pressable
        key={digit}
        role="button"
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={keyStyle}
        className="items-center justify-center rounded-full border border-border bg-surface active:bg-primaryTint"
      >
        <Text variant="control" allowFontScaling={false} style={{ fontSize: 28, lineHeight: 36 }}>
          {digit}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className={isDisabled ? 'opacity-40' : ''} style={{ gap: keySize / 5 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} className="flex-row justify-center gap-6">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row justify-center gap-6">
        <View style={keyStyle} />
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label={t('pin.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
          className="items-center justify-center rounded-full active:opacity-60"
        >
          <Icon name="backspace-outline" size={28} />
        </Pressable>
      </View>
    </View>
  );
}
