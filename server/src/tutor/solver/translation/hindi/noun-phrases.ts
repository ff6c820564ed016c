import { NOUN } from './marks';

const ATTRIBUTIVE = / ?‹([^›]+)› ?/;
const NOUN_LIST = `${NOUN}(?:(?:,| and|, and) ${NOUN})*`;
/** "20%" in "250 का 20%". */
const NUMERIC_HEAD = String.raw`\d[\d./]*%?(?: \d+/\d+)?(?= |,|$)(?! [-+×*÷/=])`;
const HEAD = new RegExp(
  String.raw`^(?:(?:⟦(?:first|next)⟧ )?\d+ (?=⟦))?${NOUN_LIST}|^${NUMERIC_HEAD}`,
);
const OPERATOR = /[\d)] ?[-+×*÷]/;
const VALUE_BEFORE_NOUN = new RegExp(`(?<=^|, | and )([^⟦⟧]+?) (${NOUN})(?=,| and |$)`, 'g');

export interface NounPhrase {
  subject: string;
  /** The words after the last noun: "5 cm" in "वर्ग की भुजा 5 cm". */
  predicate: string;
}

/** Writes "7 cm radius" as "radius 7 cm" after "with". */
function formatModifier(preposition: string, phrase: string): string {
  return `${preposition} ${preposition === 'with' ? phrase.replace(VALUE_BEFORE_NOUN, '$2 $1') : phrase}`;
}

/** Turns "X का M का N" into "N of M of X". Returns null when a postposition has no noun. */
export function reorderNounPhrase(text: string): NounPhrase | null {
  const [first = '', ...parts] = text.trim().split(ATTRIBUTIVE);
  let [subject, predicate] = [first, ''];
  let modifiers: string[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [preposition = '', segment = ''] = parts.slice(index, index + 2);
    if (predicate) return null;
    // The noun of "X का अवकलन कीजिए" is part of the verb.
    if (segment === '' && preposition === 'of') continue;
    modifiers.push(formatModifier(preposition, subject));
    if (segment.startsWith('and ')) {
      subject = segment.slice('and '.length);
      continue;
    }
    const head = HEAD.exec(segment)?.[0];
    // In "2 + 6 का 1/2" the fraction applies to 6 alone.
    if (!head || (!head.includes('⟦') && OPERATOR.test(subject))) return null;
    subject = `${head} ${modifiers.join(' and ')}`;
    predicate = segment.slice(head.length).replace(/^,? ?/, '');
    modifiers = [];
  }
  return modifiers.length === 0 ? { subject, predicate } : null;
}
