import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Language } from '@/lib/languages';

const GREETINGS: Record<Language, string> = {
  en: 'Hello!',
  es: '¡Hola!',
  zh: '你好！',
  hi: 'नमस्ते!',
};

interface GreetingBubbleProps {
  language: Language;
  isSelected: boolean;
}

/** Pip's greeting in `language`. Decorative. */
export function GreetingBubble({ language, isSelected }: GreetingBubbleProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`min-w-[72px] items-center rounded-2xl rounded-br px-3 py-1.5 ${isSelected ? 'bg-primary' : 'bg-primaryTint'}`}
    >
      <Text variant="control" color={isSelected ? 'onPrimary' : 'primaryText'}>
        {GREETINGS[language]}
      </Text>
    </View>
  );
}
