import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createLogarithm, createRational, createRelation } from '../../math/builders';
import { getNodes, isStatement } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression, markApproximate } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { ROOT_WORDS } from '../expressions/instructions';
import { expandLogarithm } from './rules';

const BY_LOGARITHMS = createInstruction(
  `use logarithms, use logarithms to, using logarithms, by logarithms, by using logarithms, usando logaritmos,
   利用对数, लघुगणक से`,
);
const SIGNIFICANT_DIGIT_COUNT = 4;
const LOGARITHM_DECIMAL_PLACES = 6;

/** Works out a product, quotient, power or root of positive numbers from its common logarithm. */
export const BY_LOGARITHMS_METHOD: LineMethod = {
  instructions: [BY_LOGARITHMS, ROOT_WORDS, ...OPERATION_INSTRUCTIONS],
  solveLine({ line, learner, hasInstruction, decimalPlaces }) {
    if (!hasInstruction(BY_LOGARITHMS) || isStatement(line) || line.kind === 'number') return null;
    if (
      !getNodes(line).every(({ kind }) =>
        ['number', 'product', 'quotient', 'power', 'root'].includes(kind),
      )
    )
      return null;
    const value = evaluateNumeric(line);
    if (!(value > 0) || !Number.isFinite(value)) return null;
    const base = createRational(10);
    const derivation = new Derivation(learner);
    derivation.addStep({
      line: createLogarithm(base, line),
      relation: 'start',
      text: LOGARITHM_TEXT.takeCommonLogarithm,
    });
    applyRules(derivation, [expandLogarithm]);
    const exact = getCurrentExpression(derivation);
    const exponent = roundExpression(exact, LOGARITHM_DECIMAL_PLACES);
    derivation.addStep({
      claim: createRelation(exact, '≈', exponent),
      text: LOGARITHM_TEXT.approximate,
      parameters: { rounded: exponent },
    });
    const resultDecimalPlaces =
      decimalPlaces ?? SIGNIFICANT_DIGIT_COUNT - 1 - Math.floor(Math.log10(value));
    const rounded = roundExpression(line, resultDecimalPlaces);
    const claim = createRelation(line, '≈', rounded);
    derivation.addStep({
      claim,
      changedNodes: [rounded],
      text: LOGARITHM_TEXT.takeAntilogarithm,
      parameters: { exponent, rounded },
    });
    return {
      derivation,
      topicIds: ['logarithms'],
      answer: markApproximate(createLineAnswer(rounded, learner.language)),
    };
  },
};
