import type Fraction from 'fraction.js';
import { PATTERN_TEXT } from '../../locales/elementary/patterns';
import { createEquation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative, isZero } from '../../math/rational';
import { addFactStep } from '../arithmetic/steps';
import { createListAnswer, formatListTex } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { readNumberList } from '../core/number-list';
import { isFractionForm } from '../core/numeral';
import { createTemplateMethod } from '../core/template';

const MIN_TERM_COUNT = 3;
const MAX_NEW_TERM_COUNT = 10;

const SEQUENCE = String.raw`(?:(?:the|each|this|these|of|following|given|number|arithmetic|geometric)\s)*(?:patterns?|sequences?)`;
const TERMS = String.raw`(?<terms>-?\d[-\d\s.,;/]*\d)[,;\s._…]*`;

function findConstantStep(
  values: Fraction[],
  getStep: (previous: Fraction, next: Fraction) => Fraction,
): Fraction | null {
  const [first = null, ...others] = values
    .slice(1)
    .map((value, index) => getStep(values[index] ?? value, value));
  return first && others.every((step) => step.equals(first)) ? first : null;
}

/** Continues a list with a constant difference or a constant ratio. */
export const PATTERN_METHOD = createTemplateMethod(
  [
    String.raw`(?:write(?: down)? |give |list )?(?:the )?next (?:(?<count>\d+) )?(?:numbers?|terms?) (?:in|of) ${SEQUENCE} (?:sequence [a-z] |[a-z] )?${TERMS}`,
    String.raw`(?:(?:skip )?count (?:on |back )?(?:by|in) (?:\d+s?|[a-z]+s)|(?:(?:continue|extend) )?${SEQUENCE}) (?<terms>-?\d[-\d\s.,;/]*\d)(?<blanks>(?:[,;]\s?_)+)`,
    String.raw`(?:what|which) number comes next\?? ${TERMS}`,
    String.raw`(?:escribe los )?(?:(?<count>\d+) )?(?:numeros?|terminos?) (?:que siguen? |siguientes? )(?:en|de) la (?:serie|sucesion) ${TERMS}`,
    String.raw`找规律(?: )?写出后面的?(?<count>\d+)个数 ${TERMS}`,
    String.raw`पैटर्न की अगली (?:(?<count>\d+) )?संख्या(?:एँ)?(?: लिखिए)? ${TERMS}`,
  ],
  (captures, { learner }) => {
    const numerals = readNumberList(captures.terms) ?? [];
    const values = numerals.map(({ value }) => value);
    const count = Number(captures.count ?? captures.blanks?.match(/_/g)?.length ?? 1);
    let last = values.at(-1);
    if (!last || values.length < MIN_TERM_COUNT || count < 1 || count > MAX_NEW_TERM_COUNT)
      return null;
    const difference = findConstantStep(values, (previous, next) => next.sub(previous));
    // Three terms such as 1, 2, 4 also fit growing differences.
    const allowsRatio = values.length > MIN_TERM_COUNT && !values.some(isZero);
    const step =
      difference ??
      (allowsRatio ? findConstantStep(values, (previous, next) => next.div(previous)) : null);
    if (!step) return null;

    const derivation = new Derivation(learner);
    derivation.prefersDecimals = !numerals.some(isFractionForm);
    derivation.addStep({
      markup: formatListTex(numerals.map(({ node }) => node)),
      text: difference ? PATTERN_TEXT.findDifference : PATTERN_TEXT.findRatio,
      parameters: { step: derivation.createNumeral(step) },
    });
    const isDecrease = difference !== null && isNegative(step);
    const additiveOperator = isDecrease ? '−' : '+';
    const operator = difference ? additiveOperator : '×';
    const terms: Expression[] = [];
    while (terms.length < count) {
      const operands = [last, isDecrease ? step.neg() : step].map((value) =>
        derivation.createNumeral(value),
      );
      last = difference ? last.add(step) : last.mul(step);
      const claim = createEquation(
        createOperation(operator, operands),
        derivation.createNumeral(last),
      );
      addFactStep(derivation, claim, { text: PATTERN_TEXT.continuePattern });
      terms.push(claim.right);
    }
    return {
      derivation,
      topicIds: ['counting'],
      answer: createListAnswer(terms, learner.language),
    };
  },
);
