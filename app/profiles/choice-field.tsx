import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';

interface ChoiceFieldProps<Value> {
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | undefined;
  error?: string;
  onChange: (value: Value) => void;
}

/** A labelled single choice among chips that fill their rows: four numbers or two words a row. */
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
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            accessibilityLabel={option.accessibilityLabel}
            isSelected={option.value === value}
            className={`grow ${Number(option.label) ? 'min-w-[21%]' : 'min-w-[45%]'}`}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
