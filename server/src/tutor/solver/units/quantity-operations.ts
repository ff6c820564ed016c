import { UNIT_TEXT } from '../../locales/units/conversion';
import { createDecimal } from '../../math/builders';
import { createCalculation } from '../arithmetic/steps';
import { createDecimalAnswer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { splitList } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod, parseCapture } from '../core/template';
import { getCurrentNumeral } from '../number-forms/form-steps';
import { addEvaluationSteps } from '../percents/percent-steps';
import { convertUnits, getSmallestUnit, hasAgreedFactor } from './convert-units';
import { convertMeasure } from './mixed-measures';
import { getUnitWord, nameUnit } from './quantity';
import { parseMeasure, readOutline } from './read-measures';
import { getUnit, parseUnit } from './read-unit';
import { isTemperatureScale } from './temperature';
import { formatUnit, hasSameDimension, raiseUnit, type Unit } from './unit';

const OPERATION = /^§ ?(?<sign>[×*÷]) ?§$/;
const MISSING_TERM =
  /^(?<before>[^_=]*)_ ?(?<unit>[a-z ]+?)(?<after> ?[-+] [^_=]+?)? ?= ?(?<total>[^_=]+)$/i;

const readPhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  createInstruction('fill in the blank'),
]);

function createQuantityResult(derivation: Derivation, problem: Problem, unit: Unit): MethodResult {
  const { value } = getCurrentNumeral(derivation);
  const word = getUnitWord({ value, unit }, problem.learner.language);
  const answer = createDecimalAnswer(derivation, problem, word ?? formatUnit(unit));
  return { derivation, topicIds: ['unit-conversion'], answer: { ...answer, markup: null } };
}

/** "12 ft × 5 ft", "6 m ÷ 50 cm" and "120 mi ÷ 3 h". A product needs two lengths. */
export function combineQuantities(problem: Problem): MethodResult | null {
  // A unit of one letter may be a variable.
  if (!/[×*÷]/.test(problem.text) || !/\d [a-z]{2}/i.test(problem.text)) return null;
  const { outline, measures } = readOutline(readPhrases(problem.text).remainder);
  const sign = OPERATION.exec(outline)?.groups?.sign;
  const [top, bottom] = measures.map(getSmallestUnit);
  if (
    !sign ||
    !top ||
    !bottom ||
    [top, bottom].some((unit) => unit.length > 1 || isTemperatureScale(unit))
  )
    return null;
  const isAlike = hasSameDimension(top, bottom);
  const isQuotient = sign === '÷';
  if (!isQuotient && !(isAlike && hasSameDimension(top, getUnit('m')))) return null;
  if (isAlike && !hasAgreedFactor(top, bottom)) return null;

  const derivation = new Derivation(problem.learner);
  const common = getSmallestUnit(measures.flat());
  const amounts = measures.map((measure) =>
    convertMeasure(derivation, measure, isAlike ? common : getSmallestUnit(measure)),
  );
  const expression = createCalculation(isQuotient ? '÷' : '×', amounts);
  addEvaluationSteps(derivation, expression, {
    text: UNIT_TEXT.combineUnits,
    parameters: { expression },
  });
  const quotientUnit = isAlike ? [] : [...top, ...raiseUnit(bottom, -1)];
  return createQuantityResult(
    derivation,
    problem,
    isQuotient ? quotientUnit : raiseUnit(common, 2),
  );
}

/** "450 g + _ g = 1 kg" is solved as the conversion "1 kg - 450 g = _ g". */
export function findMissingMeasure(problem: Problem): MethodResult | null {
  if (!problem.text.includes('_')) return null;
  const {
    before,
    unit,
    after = '',
    total,
  } = MISSING_TERM.exec(readPhrases(problem.text).remainder)?.groups ?? {};
  const [, known, sign] = /^(.+?) ?([-+]) ?$/.exec(before ?? '') ?? [];
  const [, laterSign, laterKnown] = /^ ?([-+]) (.+)$/.exec(after) ?? [];
  const operands = [total, known ?? laterKnown];
  if (Boolean(before) === Boolean(after) || !operands.every((text) => parseMeasure(text ?? '')))
    return null;
  const difference = (sign === '-' ? operands.toReversed() : operands).join(
    laterSign === '-' ? ' + ' : ' - ',
  );
  return convertUnits({ ...problem, text: `${difference} = _ ${unit}` });
}

/** "3/4 of 2 hours in minutes" converts the amount first, so that the part comes out in whole units. */
export const CONVERTED_PART_METHOD = createTemplateMethod(
  [
    String.raw`(?=\S*[./%]|\d+\s\d+/)(?<part>[\d./()\s]+%?) of (?<whole>\d.*?) (?:in|= _) (?<target>\D+)`,
  ],
  ({ part, whole = '', target = '' }, problem) => {
    const [measure, unit] = [parseMeasure(whole), parseUnit(target)];
    if (!measure || !unit || isTemperatureScale(unit)) return null;
    if (!measure.every((quantity) => hasAgreedFactor(quantity.unit, unit))) return null;
    const derivation = new Derivation(problem.learner);
    const amount = createDecimal(convertMeasure(derivation, measure, unit));
    const expression = createOperation('×', [parseCapture(part), amount]);
    addEvaluationSteps(derivation, expression, {
      text: UNIT_TEXT.operateOnAmounts,
      parameters: { expression, target: nameUnit(unit, problem.learner.language) },
    });
    return createQuantityResult(derivation, problem, unit);
  },
);

const CONVERT = '(?:convert|change|express|write)';

/**
 * Converts one amount to several units, or several amounts to one. Mixed measures, such as a time in
 * hours and minutes, are read before this.
 */
export const SEVERAL_CONVERSIONS_METHOD = createTemplateMethod(
  [
    String.raw`${CONVERT} (?<sources>-?\d.*?) (?:to|into|in) (?<targets>\D+)`,
    String.raw`(?<sources>-?\d[^=]*?)\s?=\s?_\s?(?<targets>\D+=\D+)`,
  ],
  (captures, problem) => {
    const sources = splitList(captures.sources ?? '');
    const targets = captures.targets?.split(/,? and (?:to |in )?|, | ?= ?_ ?/) ?? [];
    if (sources.length > 1 === targets.length > 1) return null;
    const derivation = new Derivation(problem.learner);
    const answers = sources.flatMap((source) =>
      targets.map((target) => {
        const text = `${source} to ${target}`;
        const result = requireValue(convertUnits({ ...problem, text }), 'a conversion');
        derivation.addSteps(result.derivation.steps);
        return getAnswer(result);
      }),
    );
    return { derivation, topicIds: ['unit-conversion'], answer: joinAnswers(answers) };
  },
);
