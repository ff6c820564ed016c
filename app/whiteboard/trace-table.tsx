import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

interface TraceTableProps {
  columns: string[];
  rows: string[][];
}

/** Laid out column by column, so that each column is as wide as its longest value. */
export function TraceTable({ columns, rows }: TraceTableProps): ReactElement {
  const { t } = useTranslation('whiteboard');

  return (
    <View className="gap-1.5">
      <SectionLabel label={t('code.trace')} />
      <View className="overflow-hidden rounded-xl border border-border">
        <ScrollView horizontal persistentScrollbar contentContainerStyle={{ flexGrow: 1 }}>
          {columns.map((name, columnIndex) => {
            const values = rows.map((row) => row[columnIndex] || '–');
            return (
              <View
                key={columnIndex}
                accessible
                aria-label={`${name}: ${values.join(', ')}`}
                className="grow"
              >
                <Text
                  variant="code"
                  color="muted"
                  numberOfLines={1}
                  className="bg-surface px-3 py-1"
                >
                  {name}
                </Text>
                {values.map((value, rowIndex) => {
                  const isNewValue = rowIndex === rows.length - 1 && value !== values[rowIndex - 1];
                  return (
                    <View key={rowIndex} className="border-t border-border px-3 py-1">
                      <Text
                        variant="code"
                        color={isNewValue ? 'highlight' : 'foreground'}
                        numberOfLines={1}
                      >
                        {value}
                      </Text>
                    </View>
                  );
                })}
              </View>
            );
          })}
        </ScrollView>
      </View>
    </View>
  );
}
