import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './text';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-card border border-border bg-surface p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-xl px-2 py-1 active:opacity-70 ${isSelected ? 'bg-primaryTint' : 'bg-transparent'}`}
          >
            <Text
              variant="control"
              color={isSelected ? 'primaryText' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
