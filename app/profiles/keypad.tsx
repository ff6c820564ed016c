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
  keyHeight: number;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ keyHeight, isDisabled, onDigit, onDelete }: KeypadProps): ReactElement {
  const { t } = useTranslation('profiles');
  const keyStyle = { flex: 1, height: keyHeight };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Pressable
        key={digit}
        role="button"
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={keyStyle}
        className="items-center justify-center rounded-board border-b-4 border-border bg-surface active:bg-primaryTint"
      >
        <Text variant="button" allowFontScaling={false} style={{ fontSize: 28, lineHeight: 36 }}>
          {digit}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      className={`w-full max-w-[360px] gap-2.5 self-center px-2 ${isDisabled ? 'opacity-40' : ''}`}
    >
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} className="flex-row gap-2.5">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-2.5">
        <View style={keyStyle} />
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label={t('pin.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
          className="items-center justify-center active:opacity-60"
        >
          <Icon name="backspace-outline" size={28} />
        </Pressable>
      </View>
    </View>
  );
}
