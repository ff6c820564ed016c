import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme';

import { tokenizeCode } from './tokenize-code';

const TOKEN_COLORS: Partial<Record<string, ColorToken>> = {
  keyword: 'primaryText',
  boolean: 'primaryText',
  builtin: 'info',
  function: 'info',
  'class-name': 'info',
  string: 'success',
  'triple-quoted-string': 'success',
  char: 'success',
  number: 'highlight',
  comment: 'muted',
};

interface CodeBlockProps {
  source: string;
  language: string;
  /** One-based. */
  currentLine: number | null;
}

export function CodeBlock({ source, language, currentLine }: CodeBlockProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const lines = tokenizeCode(source, language);
  const numberWidth = String(lines.length).length;

  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      <ScrollView horizontal persistentScrollbar contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow py-2">
          {lines.map((tokens, lineIndex) => {
            const isCurrent = lineIndex + 1 === currentLine;
            const code = tokens.map(({ text }) => text).join('');
            return (
              <View
                key={lineIndex}
                accessible
                aria-label={isCurrent ? t('code.currentLine', { code }) : code}
                className={`flex-row gap-3 border-l-[3px] pl-2 pr-3 ${isCurrent ? 'border-primaryText bg-primaryTint' : 'border-transparent'}`}
              >
                <Text variant="code" color="muted">
                  {String(lineIndex + 1).padStart(numberWidth)}
                </Text>
                <Text variant="code">
                  {tokens.map(({ text, type }, tokenIndex) => (
                    <Text key={tokenIndex} variant="code" color={TOKEN_COLORS[type]}>
                      {text}
                    </Text>
                  ))}
                </Text>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
