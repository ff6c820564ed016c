import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { ErrorText } from './error-text';
import { Text } from './text';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Masks the value and adds a button that reveals it. */
  isSecret?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  isSecret = false,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  // A lineHeight on a single-line TextInput moves the text off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClassName = isFocused ? 'border-primaryText' : 'border-border';

  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-[14px] border bg-background ${error ? 'border-error' : validBorderClassName}`}
      >
        <TextInput
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primarySoft}
          maxFontSizeMultiplier={2}
          className="min-h-[50px] min-w-0 flex-1 px-4 py-3 outline-none"
          style={{ fontFamily, fontSize, color: colors.foreground }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isSecret && (
          <View className="pr-1">
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'hide' : 'show')}
              color="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      <ErrorText message={error} />
      {hint && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
