import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';

export interface BaseConversion {
  /** In upper case. */
  digits: string;
  sourceBase: number;
  targetBase: number;
}

const MAX_DIGIT_COUNT = 32;
const PREFIX_BASES: Record<string, number> = { '0b': 2, '0o': 8, '0x': 16 };
/** Hexadecimal comes first, since its names contain those of decimal and its own digits. */
const BASE_NAMES: [base: number, pattern: string][] = [
  [16, String.raw`hexadecimal|\bhex\b|base[ -]16\b|十六进制|16进制|हेक्साडेसिमल|षोडश ?आधारी`],
  [10, String.raw`decimal|denary|base[ -]10\b|十进制|10进制|दशमलव`],
  [8, String.raw`octal|base[ -]8\b|八进制|8进制|ऑक्टल|अष्ट ?आधारी`],
  [2, String.raw`binary|binario|base[ -]2\b|二进制|2进制|बाइनरी|द्वि ?आधारी`],
];
const BASE_NAME = new RegExp(
  `(?:${BASE_NAMES.map(([, pattern]) => `(${pattern})`).join('|')})`,
  'gi',
);
const NUMBER =
  /(?<![\w.-])(?<prefix>0[box])?\(?(?<digits>[01]{4}(?: [01]{4})+|[\dA-Fa-f]*\d[\dA-Fa-f]*|[A-F]+)\)?(?:_\(?(?<subscript>2|8|10|16)\)?)?(?![\w]|\.\d)/g;

/** "§" stands for the name of a base, and "#" for the number. The first pattern that matches decides. */
const TARGET_PATTERNS = [
  /(?:\b(?:to|into|as|al?)(?: an?| its| sistema)? |[为成到])§/i,
  /§(?: में| (?:equivalent|representation|form|value)|(?: number)? for)/i,
  /\b(?:in|en) §/i,
];

const WORDS = new Lexicon({
  neutral: `${FUNCTION_WORDS}, §, #, convert, change, express, from, to, into, as, number, equivalent, representation, form, value, system,
    convierte, convertir, pasa[r], expresa, número, sistema, al, 把, 将, 数, 转换, 转化, 转, 化, 从, 成, 到, संख्या, से, बदल(िए|ें|ो)`,
});

/** Reads a request to write one whole number in base 2, 8, 10 or 16. */
export function readBaseConversion(text: string): BaseConversion | null {
  const bases = [...text.matchAll(BASE_NAME)].map(
    (match) => BASE_NAMES[match.slice(1).findIndex(Boolean)]?.[0] ?? 0,
  );
  const namelessText = text.replace(BASE_NAME, '§');
  const [number, ...otherNumbers] = bases.length > 0 ? namelessText.matchAll(NUMBER) : [];
  if (!number?.groups || otherNumbers.length > 0 || /[§#]/.test(text)) return null;
  const remainder = namelessText.replace(NUMBER, '#');
  const target = TARGET_PATTERNS.map((pattern) => pattern.exec(remainder)).find(Boolean);
  if (!target || !WORDS.readTags(remainder)) return null;

  const [targetBase = 0] = bases.splice(remainder.slice(0, target.index).split('§').length - 1, 1);
  const { prefix = '', subscript, digits: writtenDigits = '' } = number.groups;
  const digits = writtenDigits.replaceAll(' ', '').toUpperCase();
  const statedBases = new Set(
    [...bases, PREFIX_BASES[prefix], subscript && Number(subscript)].filter(Boolean).map(Number),
  );
  const [sourceBase = 10] = statedBases;
  // "1010 in hex" may be binary or decimal.
  const mayBeBinary = statedBases.size === 0 && targetBase !== 2 && /^[01]{4,}$/.test(digits);
  const hasValidDigits = [...digits].every((digit) => parseInt(digit, 16) < sourceBase);
  if (
    statedBases.size > 1 ||
    sourceBase === targetBase ||
    mayBeBinary ||
    !hasValidDigits ||
    digits.length > MAX_DIGIT_COUNT
  )
    return null;
  return { digits, sourceBase, targetBase };
}
