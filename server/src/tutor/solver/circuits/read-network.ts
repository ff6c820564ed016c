import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import { findQuantities, type Quantity } from '../units/quantity';
import { getUnit } from '../units/read-unit';
import { hasSameDimension } from '../units/unit';

export type Connection = 'series' | 'parallel';
export type Network = Quantity | { connection: Connection; parts: Network[] };

const OHM = getUnit('Ω');
const MAX_RESISTOR_COUNT = 10;

/** Each tag is one character of the pattern that `createGroup` reads. "." is dropped. */
const WORDS = new Lexicon({
  R: '#',
  S: 'series, serie, 串联, श्रेणी[क्रम| क्रम], श्रेणीबद्ध',
  P: 'parallel, paralelo, 并联, (समांतर|समानांतर|पार्श्व)[ क्रम]',
  s: '+',
  p: '||, ∥, //',
  '<': '<',
  '>': '>',
  T: `[equivalent |total |combined |effective |net ]resistance, resistencia (equivalente|total), (等效|总)电阻, (तुल्य|कुल|परिणामी) प्रतिरोध`,
  '.': `${FUNCTION_WORDS}, resistor[s], resistances, connected, wired, placed, joined, combination, combined, circuit, network, then, all, together, them,
    resistencia[s], resistores, conectad(a|as|o|os), conectan, luego, están, combinación, 电阻, 个, 后, 再, 阻值, 分别,
    प्रतिरोध[क|कों], जुड़े, जोड़े, गए, फिर, साथ`,
});

const CONNECTIONS: Record<string, Connection> = {
  S: 'series',
  s: 'series',
  P: 'parallel',
  p: 'parallel',
};
/** "6 and 3 in parallel, in series with 4" and "4 in series with 6 and 3 in parallel". */
const GROUP_FIRST = /^R{2,}(?<inner>[SP])(?:[SP]R|R[SP])$/;
const GROUP_LAST = /^R[SP](?:R{2,}[SP]|[SP]R{2,})$/;

function connectParts(letter: string | undefined, parts: Network[]): Network | null {
  const connection = CONNECTIONS[letter ?? ''];
  if (parts.length === 1) return parts[0] ?? null;
  return connection && parts.length > 1 ? { connection, parts } : null;
}

/** Builds the network of a pattern without brackets, in which each "R" is the next of `parts`. */
function createGroup(pattern: string, parts: Network[]): Network | null {
  const letters = [...pattern.replaceAll('R', '')];
  if (new Set(letters.map((letter) => CONNECTIONS[letter])).size <= 1)
    return connectParts(letters[0], parts);
  const remaining = [...parts];
  const takeGroup = (letter: string | undefined, count: number): Network[] =>
    [connectParts(letter, remaining.splice(0, count)) ?? []].flat();
  // As with × and +, "||" binds more tightly.
  if (/^R(?:[sp]R)+$/.test(pattern))
    return connectParts(
      's',
      pattern.split('s').flatMap((term) => takeGroup('p', term.split('p').length)),
    );
  const [first, second] = letters;
  if (GROUP_FIRST.test(pattern))
    return connectParts(second, [...takeGroup(first, parts.length - 1), ...remaining]);
  return GROUP_LAST.test(pattern)
    ? connectParts(first, [...remaining.splice(0, 1), ...takeGroup(second, parts.length - 1)])
    : null;
}

function createNetwork(pattern: string, parts: Network[]): Network | null {
  const bracket = /<([^<>]*)>/.exec(pattern);
  if (!bracket) return /[<>]/.test(pattern) ? null : createGroup(pattern, parts);
  const [whole, content = ''] = bracket;
  const countParts = (text: string): number => text.split('R').length - 1;
  const start = countParts(pattern.slice(0, bracket.index));
  const group = createGroup(content, parts.slice(start, start + countParts(content)));
  return (
    group &&
    createNetwork(pattern.replace(whole, 'R'), parts.toSpliced(start, countParts(content), group))
  );
}

/** Reads "2, 3 and 6 Ω" and "three 6 Ω resistors", and marks each resistor of the text with "#". */
function extractResistors(text: string): { remainder: string; resistors: Quantity[] } | null {
  const quantities = findQuantities(text);
  const resistors: Quantity[] = [];
  let statedCount = null;
  let remainder = '';
  for (const [index, quantity] of quantities.entries()) {
    remainder += text.slice(quantities[index - 1]?.end ?? 0, quantity.start);
    const isCount =
      quantity.unit.length === 0 &&
      /^(?: \d|(?: identical| equal)? (?:resist|प्रतिरोध)| ?个)/i.test(text.slice(quantity.end));
    const unit = quantities.slice(index).find((later) => later.unit.length > 0)?.unit ?? [];
    if (!hasSameDimension(unit, OHM) || quantity.value.lte(0) || (isCount && index > 0))
      return null;
    if (isCount) statedCount = quantity.value.valueOf();
    else resistors.push({ ...quantity, unit });
    remainder += isCount ? '' : '#';
  }
  remainder += text.slice(quantities.at(-1)?.end);
  const [resistor] = resistors;
  if (!resistor || Math.max(statedCount ?? 0, resistors.length) > MAX_RESISTOR_COUNT) return null;
  if (statedCount === null || statedCount === resistors.length) return { remainder, resistors };
  if (resistors.length > 1 || !Number.isInteger(statedCount)) return null;
  return {
    remainder: remainder
      .replace(/\b(?:each|identical|equal|cada una)\b/gi, '')
      .replace('#', '#'.repeat(statedCount)),
    resistors: Array.from({ length: statedCount }, () => ({ ...resistor })),
  };
}

/** Reads a request for the equivalent resistance of a series, parallel or nested network. */
export function readNetwork(text: string): Network | null {
  if (!/Ω|ohm|欧|ओम/i.test(text) || /[<>#]/.test(text)) return null;
  const extracted = extractResistors(
    text
      .replace(/R_?\d ?= ?/g, '')
      .replace('两个', '2个')
      .replace('三个', '3个'),
  );
  const pattern =
    extracted &&
    WORDS.readTags(extracted.remainder.replaceAll('(', '<').replaceAll(')', '>'))
      ?.join('')
      .replaceAll('.', '');
  if (!extracted || !pattern || extracted.resistors.length < 2) return null;
  // An equivalent resistance among the values is a given, and a part of the network is asked for.
  if (
    !/^(?:T?[^T]*|[^T]*T[SP]?)$/.test(pattern) ||
    /(?:resistance|total|equivalente|电阻) ?(?:is|es|为|是) ?#/.test(extracted.remainder)
  )
    return null;
  return createNetwork(pattern.replace('T', ''), extracted.resistors);
}
