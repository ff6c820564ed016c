import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';

interface ChoiceFieldProps<Value> {
  label: string;
  options: {
    value: Value;
    label: string;
    accessibilityLabel?: string;
    minWidth?: DimensionValue;
  }[];
  value: Value | undefined;
  error?: string;
  onChange: (value: Value) => void;
}

/** A labelled single choice in a grid of chips. An option takes half a row unless it sets `minWidth`. */
export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
        {options.map(({ minWidth = '49%', ...option }) => (
          <View key={option.value} className="grow p-1" style={{ minWidth }}>
            <Chip
              label={option.label}
              accessibilityLabel={option.accessibilityLabel}
              isSelected={option.value === value}
              isStretched
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
