import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '../ui/text';
import { MathKeyButton } from './math-key-button';
import {
  GREEK_KEYS,
  KEY_GROUP_NAMES,
  type KeyGroupName,
  type MathKey,
  OPERATOR_KEYS,
} from './math-keys';

export function TabbedKeyboard({ onKey }: { onKey: (key: MathKey) => void }): ReactElement {
  const { t } = useTranslation('mathInput');
  const [selectedTab, setSelectedTab] = useState<KeyGroupName>('basic');
  const namedKeys =
    selectedTab === 'greek'
      ? GREEK_KEYS.map((key) => ({ key, name: key.label }))
      : OPERATOR_KEYS[selectedTab].map((key) => ({ key, name: t(`keys.${key.id}`) }));

  return (
    <View className="gap-1">
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {KEY_GROUP_NAMES.map((tab) => (
          <Pressable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
            className={`min-h-11 grow items-center justify-center border-b-2 px-1.5 active:opacity-60 ${tab === selectedTab ? 'border-primaryText' : 'border-border'}`}
          >
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={1.5}
              color={tab === selectedTab ? 'primaryText' : 'muted'}
            >
              {t(`tabs.${tab}`)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
      <View className="-mx-0.5 flex-row flex-wrap">
        {namedKeys.map(({ key, name }) => (
          <MathKeyButton
            key={key.id}
            mathKey={key}
            accessibilityLabel={name}
            onPress={onKey}
            className="w-[16.6%]"
          />
        ))}
      </View>
    </View>
  );
}
