import type Fraction from 'fraction.js';
import type { Language } from '../../learner';
import { NONE_WORD } from '../../locales/factors/words';
import { CLASSIFICATION_TEXT, NUMBER_SET_NAMES } from '../../locales/number-forms/classification';
import { createEquation, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { getChildren } from '../../math/tree';
import { createYesNoAnswer, type Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { Instruction, MethodResult, Problem } from '../core/method';
import { splitList } from '../core/number-list';
import { readNumeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { readRepeatingDecimal } from './repeating-decimal';

type NumberSet = keyof typeof NUMBER_SET_NAMES;
/** The smallest set that contains a number. */
type NumberKind = Exclude<NumberSet, 'real'>;

const MAX_NUMBER_COUNT = 12;
const RATIONAL_SETS: NumberSet[] = ['natural', 'whole', 'integer', 'rational', 'real'];

/** Spanish and Chinese schools differ on whether 0 is natural, so only English and Hindi name that set. */
const SET_PHRASES: [NumberSet, Instruction][] = [
  ['natural', createInstruction('counting, natural, प्राकृत')],
  ['whole', createInstruction('whole, पूर्ण')],
  ['integer', createInstruction('integer, an integer, integers, entero, enteros, 整数, पूर्णांक')],
  ['rational', createInstruction('rational, racional, racionales, 有理数, परिमेय')],
  [
    'irrational',
    createInstruction('irrational, an irrational, irracional, irracionales, 无理数, अपरिमेय'),
  ],
  ['real', createInstruction('real, reales, 实数, वास्तविक')],
  ['nonReal', createInstruction('not a real, not real, non-real, nonreal')],
];
const QUESTION_WORDS = createInstruction(
  `identify, classify, list, from, state, tell, decide, whether, which, being, either, and/or, simplified, as, a, an, or, are, for, set, number,
   numbers, clasifica, como, o, es, un, son, número, números, cuáles,
   是, 还是, 哪些, 中, 数, या, हैं, संख्या, संख्याएँ, कौन सी, में`,
);
const REQUEST =
  /whether|\bif\b|which|identif|classif|\blist\b|\bis\b|\bor\b|clasifica|\bes\b|cuales|是|या|कौन/i;
const ELLIPSIS = /\.{3,4}$|…$/;
const UNENDING_DECIMAL = /^-?\d*\.(\d{3,})(?:\.{3,4}|…)$/;
/** After more decimals than this, equal last digits may be chance, as in 2.645751311… = √7. */
const MAX_FIXED_DIGIT_COUNT = 3;
const MAX_COMMON_DENOMINATOR = 20n;

/** In 0.142857142… the first digits return, so a long cycle may have begun again. */
const RESTARTING_DIGITS = /\.(\d{2,})\d{3,}\1(?:\.{3,4}|…)$/;

interface ClassifiedNumber {
  kind: NumberKind;
  text: string;
  markup: string;
  /** Set when the number is written as a calculation with a rational value. */
  evaluation?: Relation;
}

function classifyValue(value: Fraction): NumberKind {
  if (!isInteger(value)) return 'rational';
  if (isZero(value)) return 'whole';
  return isNegative(value) ? 'integer' : 'natural';
}

/** Knows π, e and roots of rationals, each with a rational factor or addend. */
function classifyInexact(node: Expression): NumberKind | null {
  if (node.kind === 'constant')
    return node.name === 'pi' || node.name === 'e' ? 'irrational' : null;
  if (node.kind === 'root') {
    const radicand = getExactValue(node.radicand);
    return radicand && (isNegative(radicand) && node.index % 2 === 0 ? 'nonReal' : 'irrational');
  }
  if (!['negation', 'sum', 'product', 'quotient'].includes(node.kind)) return null;
  const children = getChildren(node);
  const [inexact, ...others] = children.filter((child) => !getExactValue(child));
  const hasZero = children.some((child) => getExactValue(child)?.equals(0));
  return inexact && others.length === 0 && !hasZero ? classifyInexact(inexact) : null;
}

/** Tests whether a fraction with a small denominator begins with `decimals`, as 1/7 with 142857. */
function matchesCommonFraction(decimals: string): boolean {
  const scale = 10n ** BigInt(decimals.length);
  for (let denominator = 2n; denominator <= MAX_COMMON_DENOMINATOR; denominator++) {
    const numerator = (BigInt(decimals) * denominator + scale - 1n) / scale;
    if ((numerator * scale) / denominator === BigInt(decimals)) return true;
  }
  return false;
}

function classifyNumber(text: string): ClassifiedNumber {
  const repeating = readRepeatingDecimal(text.replace(/^-/, ''));
  if (repeating && !/^[09]+$/.test(repeating.cycle)) {
    const { whole, fixed, cycle } = repeating;
    assertSupported(
      !ELLIPSIS.test(text) || fixed.length <= MAX_FIXED_DIGIT_COUNT,
      'an evident cycle',
    );
    const start = `${text.startsWith('-') ? '−' : ''}${whole || 0}.${fixed}`;
    return {
      kind: 'rational',
      text: `${start}${cycle.repeat(cycle.length === 1 ? 3 : 2)}…`,
      markup: `${start.replace('−', '-')}\\overline{${cycle}}`,
    };
  }
  // Textbooks write an irrational decimal with an ellipsis after digits that show no cycle.
  const decimals = UNENDING_DECIMAL.exec(text)?.[1];
  if (decimals) {
    assertSupported(
      !repeating && !RESTARTING_DIGITS.test(text) && !matchesCommonFraction(decimals),
      'decimals that cannot start a cycle',
    );
    const digits = text.replace(ELLIPSIS, '');
    return { kind: 'irrational', text: `${digits.replace('-', '−')}…`, markup: `${digits}\\ldots` };
  }
  const node = parseCapture(text);
  const value = getExactValue(node);
  const kind = value ? classifyValue(value) : classifyInexact(node);
  if (!kind) throw new MathError('unsupported', 'The kind of the number is unknown');
  const isEvaluated =
    !value ||
    (readNumeral(node) &&
      (node.kind === 'number' ||
        kind === 'rational' ||
        formatText(node) === formatText(createRational(value))));
  return {
    kind,
    text: formatText(node),
    markup: formatTex(node),
    evaluation: isEvaluated ? undefined : createEquation(node, createRational(value)),
  };
}

function getSets(kind: NumberKind): NumberSet[] {
  if (kind === 'nonReal') return [kind];
  return kind === 'irrational' ? [kind, 'real'] : RATIONAL_SETS.slice(RATIONAL_SETS.indexOf(kind));
}

function createSetAnswer(
  numbers: ClassifiedNumber[],
  sets: NumberSet[],
  language: Language,
): Answer {
  const [onlyNumber] = numbers.length === 1 ? numbers : [];
  if (onlyNumber) {
    const matching = getSets(onlyNumber.kind).filter((set) => sets.includes(set));
    if (sets.length === 1) return createYesNoAnswer(matching.length > 0, language);
    const text = matching.map((set) => NUMBER_SET_NAMES[set][language]).join(', ');
    return { values: matching, text: text || NONE_WORD[language], markup: null };
  }
  const lists = sets.map((set) => ({
    name: NUMBER_SET_NAMES[set][language],
    members: numbers.filter(({ kind }) => getSets(kind).includes(set)).map(({ text }) => text),
  }));
  return {
    values: lists.map(({ members }) => `[${members.join(', ')}]`),
    text: lists
      .map(({ name, members }) => `${name}: ${members.join(', ') || NONE_WORD[language]}`)
      .join('; '),
    markup: null,
  };
}

const NUMBER_SET_METHOD = createPhraseMethod(
  { required: SET_PHRASES.map(([, phrases]) => phrases), optional: [QUESTION_WORDS] },
  (reading, { learner, sourceText }) => {
    if (!REQUEST.test(sourceText) || /what is|simplify|evaluat|solve/i.test(sourceText))
      return null;
    const items = splitList(reading.remainder);
    // "0,25" may be one number with a decimal comma.
    if (items.length > MAX_NUMBER_COUNT || /^[^,]*\d,\d[^,]*$/.test(reading.remainder)) return null;
    if (items.length === 1 && /\blist\b/i.test(sourceText)) return null;
    const numbers = items.map(classifyNumber);
    const derivation = new Derivation(learner);
    for (const { kind, text, markup, evaluation } of numbers) {
      if (evaluation) {
        derivation.addStep({
          claim: evaluation,
          text: CLASSIFICATION_TEXT.evaluateFirst,
          parameters: { number: text, result: evaluation.right },
        });
      }
      derivation.addStep({
        markup: evaluation ? formatTex(evaluation.right) : markup,
        text: CLASSIFICATION_TEXT[kind],
        parameters: { number: evaluation?.right ?? text },
      });
    }
    const sets = SET_PHRASES.filter(([, phrases]) => reading.hasInstruction(phrases)).map(
      ([set]) => set,
    );
    return {
      derivation,
      topicIds: ['converting-numbers'],
      answer: createSetAnswer(numbers, sets, learner.language),
    };
  },
);

const ALL_SETS =
  /(?:all )?(?:the )?(?:sub)?sets? (?:of (?:the )?(?:real )?numbers )?to which (?:the|each)(?: following| given)?(?: real)? numbers? belongs?/i;
const REAL_NUMBERS_AS_SUBJECT = /(?<=(?:following|each|given|these) )real numbers?/i;

/** Says which of the named sets each number belongs to. The sets may be lettered as parts. */
export function classifyNumbers(problem: Problem): MethodResult | null {
  const text = problem.text
    .replace(/[ⓐ-ⓔ] |\([a-e]\) |,? giving reasons/g, '')
    .replace(ALL_SETS, 'natural, whole, integer, rational, irrational, real')
    .replace(REAL_NUMBERS_AS_SUBJECT, 'numbers');
  return NUMBER_SET_METHOD({ ...problem, text });
}
