import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import { useIsNarrowWindow, useIsShortWindow } from '@/hooks/use-window-class';

import { IconButton } from '../ui/icon-button';
import { MathKeyButton } from './math-key-button';
import { TabbedKeyboard } from './tabbed-keyboard';
import { type MathKey, QUICK_KEYS } from './math-keys';
import { deleteBackward, insertKey } from './text-editing';
import { useCursorEditing } from './use-cursor-editing';

/** Seven keys would be under 44 points wide on a small phone, so the last joins the bottom row. */
const NARROW_ROW_KEY_COUNT = 6;

interface MathInputProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Makes the input a single line whose return key submits. */
  onSubmit?: () => void;
  isDisabled?: boolean;
  autoFocus?: boolean;
  /** Shown at the end of the bottom row. */
  children?: ReactNode;
}

/** A text box with a row of math keys and the full tabbed keyboard. */
export function MathInput({
  label,
  placeholder = label,
  value,
  onChangeText,
  onSubmit,
  isDisabled = false,
  autoFocus,
  children,
}: MathInputProps): ReactElement {
  const { t } = useTranslation('mathInput');
  const { colors } = useTheme();
  const { fontFamily } = useTextStyle('body');
  const { inputProps, applyEditor } = useCursorEditing(value, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  // A short window has room for the system keyboard or the tabbed one, but not for both.
  const isShortWindow = useIsShortWindow();
  const rowKeyCount = useIsNarrowWindow() ? NARROW_ROW_KEY_COUNT : QUICK_KEYS.length;
  const isMultiline = onSubmit === undefined;
  const isActive = !isDisabled && (isFocused || value !== '');

  function handleFocus(): void {
    setIsFocused(true);
    if (isShortWindow) setIsKeyboardOpen(false);
  }

  function toggleTabbedKeyboard(): void {
    if (isShortWindow && !isKeyboardOpen) Keyboard.dismiss();
    setIsKeyboardOpen(!isKeyboardOpen);
  }

  function handleKey(key: MathKey): void {
    applyEditor((text, selection) => insertKey(text, selection, key));
  }

  function renderQuickKey(key: (typeof QUICK_KEYS)[number], className: string): ReactElement {
    return (
      <MathKeyButton
        key={key.id}
        mathKey={key}
        accessibilityLabel={t(`keys.${key.id}`)}
        isDisabled={isDisabled}
        onPress={handleKey}
        className={className}
      />
    );
  }

  return (
    <View
      className={`gap-1 rounded-card border p-2.5 ${isActive ? 'border-primaryText' : 'border-border'} ${isDisabled ? 'bg-surface' : 'bg-background'}`}
    >
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        editable={!isDisabled}
        autoFocus={autoFocus}
        multiline={isMultiline}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={isMultiline ? 'default' : 'done'}
        maxFontSizeMultiplier={1.4}
        onSubmitEditing={onSubmit}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        className={`px-0.5 py-1.5 ${isMultiline ? 'max-h-36 min-h-14' : 'min-h-11'}`}
        style={{
          fontFamily,
          fontSize: 19,
          color: isDisabled ? colors.muted : colors.foreground,
          textAlignVertical: isMultiline ? 'top' : 'center',
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      <View className="-mx-0.5 flex-row">
        {QUICK_KEYS.slice(0, rowKeyCount).map((key) => renderQuickKey(key, 'flex-1'))}
      </View>
      {isKeyboardOpen && !isDisabled && <TabbedKeyboard onKey={handleKey} />}
      <View className="flex-row flex-wrap items-center gap-1 pt-1">
        {QUICK_KEYS.slice(rowKeyCount).map((key) => renderQuickKey(key, '-ml-0.5 w-[45px]'))}
        <IconButton
          icon={isKeyboardOpen ? 'chevron-up' : 'calculator-outline'}
          label={t(isKeyboardOpen ? 'hideKeyboard' : 'showKeyboard')}
          variant="tinted"
          isDisabled={isDisabled}
          onPress={toggleTabbedKeyboard}
        />
        {isKeyboardOpen && (
          <IconButton
            icon="backspace-outline"
            label={t('backspace')}
            color="muted"
            isDisabled={isDisabled}
            onPress={() => applyEditor(deleteBackward)}
          />
        )}
        <View className="shrink grow flex-row items-center justify-end gap-2">{children}</View>
      </View>
    </View>
  );
}
