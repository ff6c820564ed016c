import type { Glossary } from '../glossary';
import type { Phrases } from '../phrase-lists';
import { ADJECTIVES } from './adjectives';
import { FUNCTION_WORDS } from './function-words';
import { GRAMMAR_REWORDINGS } from './grammar';
import { inflectAdjectives, inflectNouns, type Entry } from './inflect';
import { MATH_IDIOMS } from './math-idioms';
import { ALGEBRA_PHRASES, COLLEGE_PHRASES, GEOMETRY_PHRASES } from './math-phrases';
import { NOUNS } from './nouns';
import { NUMBER_IDIOMS } from './number-idioms';
import { NUMBER_PHRASES } from './number-phrases';
import { markListedWords } from './one-letter-words';
import { compileRewording, joinAlternatives } from './patterns';
import { PREPARATIONS } from './preparations';
import { INERT_PHRASES } from './remarks';
import { VERB_ENTRIES, VERB_FORMS } from './verbs';

/** Spanish commands that English spells alike. */
const SHARED_VERB =
  /^(?:combine|compare|complete|compute|condense|continue|decide|deduce|derive|describe|determine|divide|formula|precise|reduce|resolve|trace|use)$/;
const COMMAND = joinAlternatives(VERB_FORMS.filter((form) => !SHARED_VERB.test(form)));
const SPANISH_WORD = String.raw`[¿áéíóúñ]|\b(?:el|la|los|las|de|del|en|es|una?|para|por|que|con|al|entre|cada|todo|siguientes?|${COMMAND})\b`;
/** Beside these words, "DE" is a segment. */
const ENGLISH_WORD = String.raw`\b(?:the|and|is|find)\b`;
const EVIDENCE = new RegExp(`^(?=.*?(?:${SPANISH_WORD}))(?!.*${ENGLISH_WORD})`, 'is');

/** Words that normalization writes, or that name a function. */
const NOTATION_WORD = 'arc[a-z]+|cosec|cotan|senh|cosen|root|limit|infinity|theta|alpha|beta';
/** A word with two vowels, which a product of variables such as "abcd" does not have. */
const UNKNOWN_WORD = new RegExp(
  String.raw`(?<![a-zñ\d\\])(?!${NOTATION_WORD})(?=[a-zñ]{4})(?:[b-df-hj-np-tv-z]*[aeiouñ]){2}`,
  'i',
);

/** A Spanish word with two translations gets the English word that is listed first. */
const ENTRIES: Entry[] = [
  ['', INERT_PHRASES],
  ...[FUNCTION_WORDS, NUMBER_PHRASES, ALGEBRA_PHRASES, GEOMETRY_PHRASES, COLLEGE_PHRASES].flatMap(
    (phrases) => Object.entries(phrases),
  ),
  ...inflectNouns(NOUNS),
  ...VERB_ENTRIES,
  ...inflectAdjectives(ADJECTIVES),
];

function mergeEntries(entries: readonly Entry[]): Phrases {
  const phrases: Phrases = {};
  for (const [english, spanish] of entries) {
    phrases[english] = [phrases[english], markListedWords(spanish)].filter(Boolean).join(', ');
  }
  return phrases;
}

export const SPANISH_GLOSSARY: Glossary = {
  evidence: EVIDENCE,
  preparations: PREPARATIONS,
  phrases: mergeEntries(ENTRIES),
  unknownWord: UNKNOWN_WORD,
  reorderings: [...GRAMMAR_REWORDINGS, ...NUMBER_IDIOMS, ...MATH_IDIOMS].map(compileRewording),
};
