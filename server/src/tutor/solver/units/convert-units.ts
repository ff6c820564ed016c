import { UNIT_TEXT } from '../../locales/units/conversion';
import { createDecimal, createNegation, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { createDecimalAnswer, type Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { getCurrentNumeral } from '../number-forms/form-steps';
import type { ConversionFactor } from './conversion-factors';
import { addConversionSteps } from './conversion-steps';
import { formatQuantityTex, getUnitWord, nameUnit, type Quantity } from './quantity';
import { readConversion, type ConversionRequest } from './read-conversion';
import { parseUnit } from './read-unit';
import { convertValue, isTemperatureScale } from './temperature';
import { formatUnit, getUnitScale, hasSameDimension, isSameUnit, type Unit } from './unit';

/** Months differ in length, a year is not a whole number of weeks, and "ton" may be metric. */
export function hasAgreedFactor(source: Unit, target: Unit): boolean {
  const symbols = [...source, ...target].map(({ namedUnit }) => namedUnit.symbol);
  const hasSymbol = (...candidates: string[]): boolean =>
    candidates.some((candidate) => symbols.includes(candidate));
  const hasYears = hasSymbol('yr', 'decade', 'century');
  if (hasSymbol('month')) return hasYears || isSameUnit(source, target);
  return !(hasYears && hasSymbol('week')) && !(hasSymbol('ton') && hasSymbol('kg', 'g'));
}

export function getSmallestUnit(quantities: Quantity[]): Unit {
  return quantities
    .map(({ unit }) => unit)
    .reduce((smallest, unit) => (getUnitScale(unit).lt(getUnitScale(smallest)) ? unit : smallest));
}

export function addSumSteps(
  derivation: Derivation,
  terms: ConversionRequest['terms'],
  target: Unit,
): void {
  const converted = terms.map((term) => ({
    node: createDecimal(addConversionSteps(derivation, term, target).value),
    unit: target,
    isSubtracted: term.isSubtracted,
  }));
  derivation.addStep({
    line: createSum(
      converted.map(({ node, isSubtracted }) => (isSubtracted ? createNegation(node) : node)),
    ),
    relation: 'start',
    markup: converted
      .map(
        (term) =>
          `${term.isSubtracted ? '-' : '+'} ${formatQuantityTex(term, derivation.learner.language)}`,
      )
      .join(' ')
      .slice(2),
    text: UNIT_TEXT.combineAmounts,
    parameters: { target: nameUnit(target, derivation.learner.language) },
  });
  derivation.prefersDecimals = true;
  applyRules(derivation, ARITHMETIC_RULES);
}

/** Returns the factor that the problem states when it differs from the exact one, and else null. */
function findStatedFactor(
  [first, second]: [Quantity, Quantity],
  terms: ConversionRequest['terms'],
  target: Unit,
): ConversionFactor | null {
  assertSupported(
    hasSameDimension(first.unit, second.unit) && first.value.gt(0) && second.value.gt(0),
    'a stated equivalence',
  );
  if (convertValue(first.value, first.unit, second.unit).equals(second.value)) return null;
  const [removed, added] = isSameUnit(second.unit, target) ? [first, second] : [second, first];
  const isDirect =
    terms.length === 1 &&
    terms.every(({ unit }) => isSameUnit(unit, removed.unit)) &&
    isSameUnit(added.unit, target);
  assertSupported(
    isDirect && !isTemperatureScale(target),
    'a stated factor between the source and the target',
  );
  return { removed, added, exponent: 1 };
}

function createAnswer(derivation: Derivation, result: Quantity, problem: Problem): Answer {
  const isApproximate = !getExactValue(result.node)?.equals(result.value);
  const exactNode = createDecimal(result.value);
  const symbol = formatUnit(result.unit);
  const word = getUnitWord(result, problem.learner.language);
  if (!isApproximate) {
    const answer = createDecimalAnswer(derivation, problem, word ?? symbol);
    return word ? { ...answer, markup: null } : answer;
  }
  // Rounding starts from the exact value, never from the approximation on the board.
  const { decimalPlaces } = problem;
  const node = decimalPlaces === null ? result.node : roundExpression(exactNode, decimalPlaces);
  return {
    values: [formatAscii(decimalPlaces === null ? exactNode : node)],
    text: `≈ ${formatText(node)} ${word ?? symbol}`,
    markup: word ? null : `\\approx ${formatQuantityTex({ ...result, node })}`,
    isRounded: true,
  };
}

const NEAREST_UNIT =
  /[.,]? (?:and )?(?:round(?:ed|ing)? (?:(?:your|the) answers? )?|correct )?to the nearest (?:whole )?([a-z °]+)$/i;
/** What is left of "to the nearest tenth of a mile" once the rounding request is read. */
const ROUNDED_UNIT = /[.,]? +of an? ([a-z °]+)$/i;

/** Returns the unit that `text` names as its precision, if any, and the text without those words. */
function extractPrecision({ text, decimalPlaces }: Problem): {
  request: string;
  unitName?: string;
} {
  const match = (decimalPlaces === null ? NEAREST_UNIT : ROUNDED_UNIT).exec(text);
  return { request: match ? text.slice(0, match.index) : text, unitName: match?.[1] };
}

function namesUnit(name: string, unit: Unit): boolean {
  return /^degree$/i.test(name)
    ? isTemperatureScale(unit)
    : isSameUnit(parseUnit(name) ?? [], unit);
}

export function convertUnits(statedProblem: Problem): MethodResult | null {
  const precision = extractPrecision(statedProblem);
  const request = readConversion(precision.request);
  if (!request) return null;
  const { terms } = request;
  const target = request.target ?? getSmallestUnit(terms);
  if (precision.unitName && !namesUnit(precision.unitName, target)) return null;
  const problem = precision.unitName
    ? { ...statedProblem, decimalPlaces: statedProblem.decimalPlaces ?? 0 }
    : statedProblem;
  const statedFactor = request.equivalence && findStatedFactor(request.equivalence, terms, target);
  if (!statedFactor && !terms.every(({ unit }) => hasAgreedFactor(unit, target))) return null;

  const derivation = new Derivation(problem.learner);
  const [onlyTerm] = terms.length === 1 ? terms : [];
  if (onlyTerm) {
    const result = addConversionSteps(derivation, onlyTerm, target, statedFactor);
    if (derivation.steps.length === 0) return null;
    const answer = createAnswer(derivation, result, problem);
    return { derivation, topicIds: ['unit-conversion'], answer };
  }
  if (isTemperatureScale(target)) return null;
  addSumSteps(derivation, terms, target);
  const answer = createAnswer(
    derivation,
    { ...getCurrentNumeral(derivation), unit: target },
    problem,
  );
  return { derivation, topicIds: ['unit-conversion'], answer };
}
