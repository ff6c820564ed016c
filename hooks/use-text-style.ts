import type { TextStyle } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/lib/theme';

import { useLanguage } from './use-language';

/** Devanagari vowel signs extend above and below the Latin line box. */
const HINDI_LINE_HEIGHT_RATIO = 1.6;

export function useTextStyle(variant: TextVariant): TextStyle {
  const language = useLanguage();
  const { fontSize, lineHeight, fontWeight, letterSpacing } = TEXT_VARIANTS[variant];

  if (variant === 'code') return { fontSize, lineHeight, fontFamily: FONT_FAMILIES.code };
  // Inter has no Devanagari or Han glyphs, so those languages use the system font.
  if (language === 'hi') {
    return { fontSize, fontWeight, lineHeight: Math.round(fontSize * HINDI_LINE_HEIGHT_RATIO) };
  }
  if (language === 'zh') return { fontSize, fontWeight, lineHeight };
  return { fontSize, lineHeight, letterSpacing, fontFamily: FONT_FAMILIES[fontWeight] };
}
