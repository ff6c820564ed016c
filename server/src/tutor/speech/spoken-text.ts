import { normalizeCharacters } from '../input/characters';
import { resolveFractionSlashes } from '../input/fractions';
import { normalizeScripts } from '../input/scripts';
import type { Language } from '../learner';
import { SpeechReader } from './speech-reader';
import { tokenizeForSpeech } from './speech-tokens';
import { spellNumbers } from './spoken-numbers';

/** Converts the math symbols, units and formulas in a narration to words of `language`. */
export function convertToSpokenText(text: string, language: Language): string {
  // An em dash is a pause, which character normalization would turn into a minus sign.
  const characters = normalizeCharacters(text.replace(/—+/g, ', '));
  const linearText = resolveFractionSlashes(normalizeScripts(characters))
    .replaceAll('<=', '≤')
    .replaceAll('>=', '≥');
  const spokenText = new SpeechReader(tokenizeForSpeech(linearText), language).readAll();
  return spellNumbers(spokenText, language)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,;:?!])/g, '')
    .replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, '');
}
