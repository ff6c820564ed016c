import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import {
  createEquation,
  createFraction,
  createOpposite,
  createRational,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { createDecimalToFractionSteps, createImproperFractionSteps } from '../arithmetic/fractions';
import { copySign, removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import type { MethodResult } from '../core/method';
import { readNumeral, type Numeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { embedSteps } from '../core/rewrite';
import { parseCapture } from '../core/template';
import { BY_CALCULATOR, writeDecimal } from '../number-forms/convert-form';
import { evaluateSide } from './comparison';

const OPPOSITE = createInstruction(
  'opposite, opposites, negative of, additive inverse, opuesto, inverso aditivo, 相反数, योज्य प्रतिलोम',
);
const RECIPROCAL = createInstruction(
  'reciprocal, reciprocals, multiplicative inverse, recíproco, inverso multiplicativo, 倒数, व्युत्क्रम, गुणात्मक प्रतिलोम',
);

function findOpposite(derivation: Derivation, node: Expression): MethodResult {
  const isNodeZero = readNumeral(node)?.value.equals(0) ?? false;
  const result = isNodeZero ? node : createOpposite(node);
  derivation.addStep({
    line: result,
    relation: 'start',
    claim: createEquation(createOperation('+', [node, result]), createRational(0)),
    changedNodes: [result],
    text: isNodeZero ? SIGN_TEXT.signOfZero : WORD_FORM_TEXT.changeSign,
    parameters: { number: node, result },
  });
  return { derivation, topicIds: ['negative-numbers'] };
}

function findReciprocal(derivation: Derivation, numeral: Numeral): MethodResult {
  const { node, value } = numeral;
  if (isZero(value)) throw new MathError('division_by_zero', '0 has no reciprocal');
  const magnitude = removeSign(node);
  const mixedSteps = magnitude.kind === 'mixedNumber' ? createImproperFractionSteps(magnitude) : [];
  const steps =
    numeral.form === 'decimal'
      ? createDecimalToFractionSteps(numeral)
      : embedSteps(mixedSteps, (result) => copySign(node, result));
  for (const step of steps)
    derivation.addStep(
      'result' in step ? { ...step, line: step.result, comparedLine: node } : step,
    );

  const fraction = copySign(node, createFraction(value.n, value.d));
  const result = createRational(value.inverse());
  const claim = createEquation(createOperation('×', [fraction, result]), createRational(1));
  derivation.addStep({
    line: result,
    relation: 'start',
    claim,
    markup: formatTex(claim, [result]),
    text: WORD_FORM_TEXT.flipFraction,
    parameters: { number: fraction, result },
  });
  return { derivation, topicIds: ['dividing-fractions'] };
}

const INVERSE_NAME =
  /opposite|negative|inverse|reciproc|opuesto|inverso|倒数|相反数|प्रतिलोम|व्युत्क्रम/gi;
/** In "Divide using the reciprocal" the inverse is a method, and not the result. */
const NAMED_METHOD =
  /\b(?:us(?:e|ing)|by|with) (?:the |its |an? )?(?:recipro|opposite|\w+ inverse)/i;

export const INVERSE_METHOD = createPhraseMethod(
  {
    required: [OPPOSITE, RECIPROCAL],
    optional: [
      BY_CALCULATOR,
      createInstruction(
        'indicated inverse, number, numbers, for, fraction, fractions, integer, integers, mixed number, real number, state, name, each of, número, 的',
      ),
    ],
  },
  (reading, problem) => {
    // "The opposite of the opposite of 5" repeats a phrase.
    const isNested =
      (problem.text.replace('indicated inverse', '').match(INVERSE_NAME) ?? []).length > 1;
    if (isNested || NAMED_METHOD.test(problem.sourceText)) return null;
    const derivation = new Derivation(problem.learner);
    const operand = parseCapture(reading.remainder);
    const asksForOpposite = reading.hasInstruction(OPPOSITE);
    if (asksForOpposite && operand.kind === 'variable') return findOpposite(derivation, operand);
    const numeral = evaluateSide(derivation, operand);
    if (asksForOpposite) return findOpposite(derivation, numeral.node);
    const result = findReciprocal(derivation, numeral);
    return reading.hasInstruction(BY_CALCULATOR)
      ? { ...result, answer: writeDecimal(derivation, problem) }
      : result;
  },
);
