import type { Replacement } from '../replacements';
import { ENGLISH_ORDINALS } from './number-lexicon';

/**
 * The operands that a phrase needs in order to be math:
 * - `infix`: one on each side. `prefix`: one after it only. `postfix`: one before it.
 * - `unit`: a number before it. `symbol`: none.
 * - `prose`: never math; it prevents a shorter phrase inside it from matching.
 */
export type PhraseRole = 'infix' | 'prefix' | 'postfix' | 'unit' | 'symbol' | 'prose';

export interface OperatorRule {
  role: PhraseRole;
  symbol: string;
  /** Phrases in every language, separated by "|". */
  phrases: string;
  /** The rule does not apply to a text that matches this pattern. */
  excludedText?: RegExp;
  /** The rule applies only to a text that matches this pattern. */
  requiredText?: RegExp;
}

const ORDINAL_POWER_RULES = [['second', 2] as const, ...ENGLISH_ORDINALS].flatMap(
  ([ordinal, exponent]): OperatorRule[] => [
    {
      role: 'postfix',
      symbol: `^${exponent}`,
      phrases: `to the ${ordinal} power|raised to the ${ordinal} power|raised to the ${ordinal}`,
    },
    {
      role: 'postfix',
      symbol: `^${exponent}`,
      phrases: `to the ${ordinal}`,
      excludedText: /round|place|digit|decimal|add|term|row|equation/i,
    },
  ],
);

/** In 2减去3的倒数 the noun may apply to the last number or to the whole calculation. */
const CHINESE_UNARY_NOUN = /[加减乘除][^,.]*的(?:倒数|相反数|绝对值|平方根)/;

/** A request for a power or a root of a whole expression, which the Hindi glossary reads. */
const HINDI_COMPOUND_OPERAND =
  /(?:[-+/] ?[\w.]+|\d[a-z]+) का (?:वर्ग|घन)(?:मूल)? (?:ज्ञात|निकाल|बता|लिख|कीजि|कर|क्या|कितन|हो|है)/
    .source;

/** In "the square and the square root of 16" the operand belongs to both nouns. */
const POWER_AND_ROOT = /(?:square|cube|root) and (?:the )?(?:square|cube) root/i;

// prettier-ignore
export const OPERATOR_RULES: readonly OperatorRule[] = [
  { role: 'infix', symbol: '+', phrases: 'plus|más|जमा|जोड़|धन|प्लस' },
  { role: 'infix', symbol: '+', phrases: '加|加上', excludedText: CHINESE_UNARY_NOUN },
  { role: 'infix', symbol: '-', phrases: 'minus|take away|menos|घटा|ऋण|माइनस' },
  { role: 'infix', symbol: '-', phrases: '减|减去', excludedText: CHINESE_UNARY_NOUN },
  { role: 'infix', symbol: '±', phrases: 'plus or minus|más o menos' },
  { role: 'infix', symbol: '×', phrases: 'times|multiplied by|multiplicado por|veces|गुणा|गुना|गुणे' },
  { role: 'infix', symbol: '×', phrases: '乘|乘以|乘上', excludedText: CHINESE_UNARY_NOUN },
  // "divide 12 por 4" is a division.
  { role: 'infix', symbol: '×', phrases: 'por', excludedText: /divid[ei]r?\b|multipli(?:car?|que) .*[a-z] ?[-+]|divisi|repart|sustitu|reempla/i },
  { role: 'infix', symbol: '÷', phrases: 'divided by|dividido por|dividido entre|dividido|भाग|भागा|भागे|भाजित' },
  { role: 'infix', symbol: '÷', phrases: '除以', excludedText: CHINESE_UNARY_NOUN },
  // "entre 0 y 2" is an interval.
  { role: 'infix', symbol: '÷', phrases: 'entre', excludedText: /entre -?[\d.]+ y -?\d/i },
  { role: 'infix', symbol: '/', phrases: 'over|sobre|partido por|बटा|बटे', excludedText: /over ?[[(][^()]*,|proyec/i },
  { role: 'infix', symbol: '^', phrases: 'to the power of|to the power|raised to the power of|raised to the power|raised to|elevado a|elevado a la|elevado a la potencia|elevado a la potencia de|a la potencia|a la potencia de|की घात|घात|की पावर' },
  { role: 'infix', symbol: '^', phrases: 'to the', requiredText: /\be to the|to the [xn]\b/ },
  { role: 'infix', symbol: '<', phrases: 'is less than|is smaller than|es menor que|menor que|小于' },
  { role: 'infix', symbol: '>', phrases: 'is greater than|is bigger than|es mayor que|mayor que|大于' },
  { role: 'infix', symbol: '≤', phrases: 'is less than or equal to|less than or equal to|es menor o igual que|es menor o igual a|menor o igual que|menor o igual a|小于等于|小于或等于|不大于' },
  { role: 'infix', symbol: '≥', phrases: 'is greater than or equal to|greater than or equal to|es mayor o igual que|es mayor o igual a|mayor o igual que|mayor o igual a|大于等于|大于或等于|不小于' },
  { role: 'infix', symbol: '≠', phrases: 'is not equal to|does not equal|no es igual a|es distinto de|不等于' },
  { role: 'infix', symbol: '=', phrases: 'equal|igual|es igual' },
  { role: 'postfix', symbol: '=', phrases: 'equals|is equal to|equal to|equals to|es igual a|igual a|等于|बराबर|बराबर है' },
  { role: 'postfix', symbol: '^2', phrases: 'squared|al cuadrado|elevado al cuadrado|cuadrada|的平方|平方|स्क्वायर' },
  { role: 'postfix', symbol: '^3', phrases: 'cubed|al cubo|elevado al cubo|的立方|立方|क्यूब' },
  // With a side length, वर्ग and घन are the shapes.
  { role: 'postfix', symbol: '^2', phrases: 'का वर्ग', excludedText: new RegExp(`भुजा|क्षेत्रफल|परिमाप|${HINDI_COMPOUND_OPERAND}`) },
  { role: 'postfix', symbol: '^3', phrases: 'का घन', excludedText: new RegExp(`भुजा|आयतन|${HINDI_COMPOUND_OPERAND}`) },
  { role: 'postfix', symbol: '^2', phrases: 'वर्ग', excludedText: /\d वर्ग|भुजा|क्षेत्रफल|परिमाप/ },
  { role: 'postfix', symbol: '^2', phrases: 'elevado a la segunda|elevado a la segunda potencia|a la segunda potencia' },
  { role: 'postfix', symbol: '^3', phrases: 'elevado a la tercera|elevado a la tercera potencia|a la tercera potencia' },
  { role: 'postfix', symbol: '^4', phrases: 'a la cuarta|a la cuarta potencia|elevado a la cuarta|elevado a la cuarta potencia' },
  { role: 'postfix', symbol: '^5', phrases: 'a la quinta|a la quinta potencia|elevado a la quinta|elevado a la quinta potencia' },
  ...ORDINAL_POWER_RULES,
  { role: 'unit', symbol: '%', phrases: 'percent|per cent|por ciento|porciento|प्रतिशत|फ़ीसदी|परसेंट' },
  { role: 'unit', symbol: '!', phrases: 'factorial|的阶乘' },
  { role: 'unit', symbol: '°', phrases: 'degrees|grados|度|डिग्री', requiredText: /\b(?:sine?|cos|cosine|tan|tangent|seno|coseno|tangente)(?![a-z])/i },
  { role: 'prefix', symbol: '-', phrases: 'negative|minus|menos|负|ऋण|माइनस' },
  { role: 'prefix', symbol: '√', phrases: 'square root of|the square root of|square root|raíz cuadrada de|la raíz cuadrada de|根号|根号下|वर्गमूल', excludedText: POWER_AND_ROOT },
  { role: 'prefix', symbol: '∛', phrases: 'cube root of|the cube root of|raíz cúbica de|la raíz cúbica de|三次根号|घनमूल', excludedText: POWER_AND_ROOT },
  { role: 'prefix', symbol: 'sin ', phrases: 'sine of|the sine of|sine|seno de|el seno de' },
  { role: 'prefix', symbol: 'cos ', phrases: 'cosine of|the cosine of|cosine|coseno de|el coseno de' },
  { role: 'prefix', symbol: 'ln ', phrases: 'natural log of|the natural log of|logaritmo natural de' },
  { role: 'symbol', symbol: '(', phrases: 'open parenthesis|open parentheses|open paren|open bracket|left parenthesis|abre paréntesis|abrir paréntesis|abro paréntesis|左括号|कोष्ठक खोलो|कोष्ठक शुरू' },
  { role: 'symbol', symbol: ')', phrases: 'close parenthesis|close parentheses|closed parenthesis|close paren|close bracket|right parenthesis|cierra paréntesis|cerrar paréntesis|cierro paréntesis|右括号|कोष्ठक बंद' },
  { role: 'symbol', symbol: 'x', phrases: 'equis|艾克斯|एक्स' },
  { role: 'symbol', symbol: 'y', phrases: 'i griega|ye|वाई' },
  { role: 'symbol', symbol: 'π', phrases: 'pi', excludedText: /(?:terms|t[eé]rminos) (?:of|de) pi|\.pi\b|pi bond/i },
  { role: 'prose', symbol: '', phrases: '的平方根|的立方根|的平方和|的平方差|的立方和|的立方差|的立方体|平方根|立方根|平方米|平方厘米|平方分米|平方毫米|平方千米|平方公里|平方英|立方米|立方厘米|立方分米|立方毫米|立方英|立方体' },
];

const ROOT_PHRASE = '(?:(?:square|cube) root of|ra[ií]z (?:cuadrada|c[uú]bica) de)';
const POWER_PHRASE =
  '(?:squared|cubed|(?:elevado )?al (?:cuadrado|cubo)|的(?:平方|立方)(?![根和差]))';
const FRACTION = String.raw`\d+/\d+(?![\w^]|\.\d)`;
const UNSPACED_CALCULATION = String.raw`(?:-?[\d.]+[-+*×/]|-)+\d+(?:\.\d+)?(?=[.?]?$)`;
const BRACKET_GROUP = String.raw`\([^()]*\)`;
const EXPONENT = String.raw`(?:\^\d+| squared| cubed)`;
const FURTHER_SQUARES = String.raw`(?:(?<=\^2) ?[-+] ?(?:${BRACKET_GROUP}|\d+)\^2)*(?![\d(^])`;
/** "(-3)^2", "(-3)(-12)" and "(-3)^2 + 4^2". */
const BRACKETED_RADICAND = `${BRACKET_GROUP}(?:${EXPONENT}|${BRACKET_GROUP})+${FURTHER_SQUARES}`;
const NUMERAL = String.raw`-?\d+(?:[./]\d+)?`;
const NUMERAL_LIST = `${NUMERAL}(?:(?:,|,? and) ${NUMERAL})+`;
const WORD = String.raw`[a-z]{3}|\b(?:to|by|in|of|or|if|at|as|is|[cmk]m|ft)\b`;
const MATH_CHARACTER = String.raw`sqrt|(?!${WORD})[\w ^()/⁄√*×·+-]|\.(?=\d)`;
/** A sum or product that ends the text. A sum that starts with a power of a letter has its own method. */
const FINAL_OPERAND = String.raw`(?![a-z]\^.*[-+])(?=.+[-+ ×·])(?:${MATH_CHARACTER})+(?=[.?]?$)`;

/** Powers and roots whose operand is inside or before the phrase. */
export const CIRCUMFIX_REPLACEMENTS: readonly Replacement[] = [
  // The word applies to a whole fraction or signed number, and its symbol would not.
  [new RegExp(`(?<=${ROOT_PHRASE} )(?:${FRACTION}|${UNSPACED_CALCULATION})`, 'gi'), '($&)'],
  [new RegExp(`(?<=${ROOT_PHRASE} )${BRACKETED_RADICAND}`, 'gi'), '($&)'],
  // The bar of a typed "√(-5)^2" covers the exponent, since √(-5) is not real.
  [new RegExp(String.raw`(?<=(?<!\()√)\(-[\d./]+\)\^\d+${FURTHER_SQUARES}`, 'g'), '($&)'],
  // The plural keeps the phrase from applying to the first number only.
  [
    new RegExp(
      `^find the (?:principal |positive )?(?:square|cube) root(?= of ${NUMERAL_LIST}[.?]?$)`,
      'i',
    ),
    '$&s',
  ],
  [
    new RegExp(`(?<=\\b(?:find|extract|determine) the ${ROOT_PHRASE} )${FINAL_OPERAND}`, 'gi'),
    '($&)',
  ],
  [new RegExp(`(?<![\\w.^/]|\\d )${FRACTION}(?= ?${POWER_PHRASE})`, 'gi'), '($&)'],
  [/(?<![\w)] ?)-[\d./]+(?= ?的(?:平方|立方)(?![根和差]))/g, '($&)'],
  [/(?<=\d) por 100(?= de\b)/g, '%'],
  [/(?<=[\w)]) ?的负 ?(\d+|[a-z]) ?次[方幂](?![程根])/g, '^(-$1)'],
  [/(?<=[\w)]) ?的 ?(-?\d+|[a-z]) ?次[方幂](?![程根])/g, '^$1'],
  [/(?<=\braise )(?![\d.]+ to)(\S+(?: [-+] \S+)*)(?= to the \w+ power)/gi, '($1)'],
  [/(?<=[\w)]) (?:raised )?to the (\d+|n)(?:st|nd|rd|th) power\b/gi, '^$1'],
  [
    /(?<![\w.⁄/^负-]|ऋण |माइनस |^[\d.]+ ?[-+] ?)(\d+(?:[.⁄]\d+)?) ?(?:的算术平方根|का वर्गमूल)/g,
    '√$1',
  ],
  [/(?<![\w.⁄/^]|^[\d.]+ ?[-+] ?)(\d+(?:[.⁄]\d+)?) ?(?:的立方根|का घनमूल)/g, '∛$1'],
];
