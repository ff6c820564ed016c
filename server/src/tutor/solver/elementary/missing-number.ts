import { getGradeLevel } from '../../learner';
import { COUNTING_TEXT } from '../../locales/elementary/counting';
import { createDecimal, createEquation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { getVariables } from '../../math/tree';
import { createNumberLineJump } from '../arithmetic/diagrams';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import { countOccurrences } from '../core/inspect-line';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { isLinearIn, isolateTerm } from '../linear/isolate-term';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';
import { splitOperation } from './plain-operation';
import { LAST_ELEMENTARY_LEVEL } from './written-methods';

/** These ask for a blank, and say nothing about how to find a letter. */
const BLANK_WORDS = createInstruction(
  `number, numbers, that, which, goes in, belongs in, blank, blanks, box, boxes, in, supply, missing figure,
  unknown, make, makes, to make, true, number sentence, number sentences, sentence, statement,
  both sides equal, balance, number bond,`,
);
const MISSING_NUMBER_WORDS =
  createInstruction(`missing number, missing numbers, missing factor, missing factor(s), missing factors, missing addend,
   missing value, missing divisor, missing dividend, unknown number, unknown factor, unknown addend,
   what number makes this true, what number makes the equation true, the number that makes the equation true,
   copy and complete, fill in the blank, fill in the blanks, fill in the box, fill in, número que falta, completa, 填空,
   लुप्त संख्या, रिक्त स्थान भरिए`);

/** For a blank in the first and in the second position: the operation that finds it, and its text. */
const INVERSES = {
  '+': [
    ['−', 'findAddend'],
    ['−', 'findAddend'],
  ],
  '−': [
    ['+', 'findMinuend'],
    ['−', 'findSubtrahend'],
  ],
  '×': [
    ['÷', 'findFactor'],
    ['÷', 'findFactor'],
  ],
  '÷': [
    ['×', 'findDividend'],
    ['÷', 'findDivisor'],
  ],
} as const satisfies Record<Operator, unknown>;

/** Solves "7 + □ = 15" with the related fact, as it is done before algebra. */
export const MISSING_NUMBER_METHOD: LineMethod = {
  instructions: [MISSING_NUMBER_WORDS, BLANK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (line.kind !== 'relation' || line.operator !== '=') return null;
    if (
      getGradeLevel(learner.grade) > LAST_ELEMENTARY_LEVEL &&
      !hasInstruction(MISSING_NUMBER_WORDS)
    )
      return null;
    const [side, total] =
      line.left.kind === 'number' ? [line.right, line.left] : [line.left, line.right];
    const operation = splitOperation(side);
    if (operation?.operands.length !== 2 || total.kind !== 'number') return null;
    const blankIndex = operation.operands.findIndex(
      (node) =>
        node.kind === 'variable' && (node.name === '?' || hasInstruction(MISSING_NUMBER_WORDS)),
    );
    const known = operation.operands[1 - blankIndex];
    if (known?.kind !== 'number' || isZero(known.value) || isZero(total.value)) return null;

    const [operator, textKey] = INVERSES[operation.operator][blankIndex === 0 ? 0 : 1];
    const isKnownFirst = textKey === 'findSubtrahend' || textKey === 'findDivisor';
    const operands: Expression[] = isKnownFirst ? [known, total] : [total, known];
    const inverse = createOperation(operator, operands);
    const value = getExactValue(inverse);
    if (!value || isNegative(value) || (operator === '÷' && !isInteger(value))) return null;

    const [name = '?'] = getVariables(line);
    const blank = createVariable(name);
    const result = createDecimal(value);
    const derivation = new Derivation(learner, line);
    derivation.addStep({
      line: createEquation(blank, inverse),
      changedNodes: [inverse],
      text: COUNTING_TEXT[textKey],
      parameters: { known, total },
    });
    derivation.addStep({
      line: createEquation(blank, result),
      changedNodes: [result],
      text: COUNTING_TEXT.computeMissing,
      parameters: { fact: createEquation(inverse, result), result },
      diagram: textKey === 'findAddend' ? createNumberLineJump(known.value, value) : undefined,
    });
    const checkLine = addSubstitutionCheck(derivation, line, name, result);
    return { derivation, topicIds: ['missing-numbers'], checkLine };
  },
};

/** Finds a missing number that no single related fact gives, as in "6 + 7 = □ + 9". */
export const MISSING_NUMBER_EQUATION_METHOD: LineMethod = {
  instructions: [MISSING_NUMBER_WORDS, BLANK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    const asksForBlank = hasInstruction(BLANK_WORDS) && getVariables(line).includes('?');
    const isRequested = asksForBlank || hasInstruction(MISSING_NUMBER_WORDS);
    if (!isRequested || line.kind !== 'relation' || line.operator !== '=') return null;
    const [name, otherName] = getVariables(line);
    if (!name || otherName || countOccurrences(line, name) > 1) return null;
    if (![line.left, line.right].every((side) => isLinearIn(side, name))) return null;
    const derivation = new Derivation(learner, line);
    isolateTerm(derivation, name);
    const solved = derivation.line;
    if (solved.kind !== 'relation' || solved.left.kind !== 'variable') return null;
    return {
      derivation,
      topicIds: ['missing-numbers'],
      checkLine: addSubstitutionCheck(derivation, line, name, solved.right),
    };
  },
};
