import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('filter');
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={`flex-row items-center rounded-full border bg-surface pl-4 pr-1 ${isFocused ? 'border-primaryText' : 'border-border'}`}
    >
      <Icon name="search" size={19} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.muted}
        selectionColor={colors.primarySoft}
        maxFontSizeMultiplier={1.6}
        className="min-h-[50px] min-w-0 flex-1 px-2 py-3 outline-none"
        style={{ fontFamily, fontSize, color: colors.foreground }}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          color="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
