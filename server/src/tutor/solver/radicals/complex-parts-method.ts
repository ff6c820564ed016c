import { COMPLEX_TEXT } from '../../locales/radicals/complex-numbers';
import {
  createCall,
  createOpposite,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { containsNode, containsVariable, getTerms, isStatement } from '../../math/tree';
import { createListAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createTerm, splitTerm } from '../core/term';
import { COMPLEX_FORM } from '../expressions/instructions';
import { NAMED_OPERAND } from '../expressions/property-requests';
import { isNonRealRoot, simplifyAlgebraically } from '../expressions/simplify-expression';
import { containsImaginaryUnit, isImaginaryUnit } from './radicand';

const CONJUGATE = createInstruction('conjugate, complex conjugate, conjugado, 共轭复数, संयुग्मी');
const MODULUS = createInstruction('modulus, absolute value, magnitude, módulo, 的模, मापांक');
const RECIPROCAL = createInstruction(
  'multiplicative inverse, reciprocal, inverso multiplicativo, 倒数, गुणात्मक प्रतिलोम',
);

const REAL_PART = createInstruction(
  'real part, real and imaginary parts, parte real, 实部, वास्तविक भाग',
);
const IMAGINARY_PART = createInstruction(
  'imaginary part, real and imaginary parts, parte imaginaria, 虚部, काल्पनिक भाग',
);

/** Splits a number in the form a + bi into a and b. */
export function splitComplexNumber(number: Expression): [real: Expression, imaginary: Expression] {
  const terms = getTerms(number);
  const imaginary = terms
    .filter(containsImaginaryUnit)
    .map(splitTerm)
    .map(({ coefficient, factors }) =>
      createTerm({ coefficient, factors: factors.filter((factor) => !isImaginaryUnit(factor)) }),
    );
  if (imaginary.some(containsImaginaryUnit))
    throw new MathError('unsupported', 'The number is not in the form a + bi');
  return [createSum(terms.filter((term) => !containsImaginaryUnit(term))), createSum(imaginary)];
}

/** Finds the conjugate, the modulus, the reciprocal, or the real and imaginary parts of a complex number. */
export const COMPLEX_PARTS_METHOD: LineMethod = {
  instructions: [
    CONJUGATE,
    MODULUS,
    RECIPROCAL,
    REAL_PART,
    IMAGINARY_PART,
    COMPLEX_FORM,
    createInstruction('identify, state'),
  ],
  solveLine({ line, learner, hasInstruction, sourceText }) {
    const [isConjugate, isModulus] = [hasInstruction(CONJUGATE), hasInstruction(MODULUS)];
    const partFlags = [hasInstruction(REAL_PART), hasInstruction(IMAGINARY_PART)];
    const isReciprocal = hasInstruction(RECIPROCAL);
    if (
      [isConjugate, isModulus, isReciprocal, partFlags.includes(true)].filter(Boolean).length !== 1
    )
      return null;
    if (
      isStatement(line) ||
      containsVariable(line) ||
      NAMED_OPERAND.test(sourceText) ||
      /(?:using|use|by) (?:the |its |a )?(?:complex )?conjugate/i.test(sourceText)
    )
      return null;
    if (!containsNode(line, (node) => isImaginaryUnit(node) || isNonRealRoot(node))) return null;
    const operand = isReciprocal ? createQuotient(createRational(1), line) : line;
    const derivation = new Derivation(learner, isModulus ? createCall('abs', line) : operand);
    simplifyAlgebraically(derivation);
    const result = { derivation, topicIds: ['complex-numbers' as const] };
    if (isModulus || isReciprocal) return result;
    const number = getCurrentExpression(derivation);
    const [real, imaginary] = splitComplexNumber(number);
    if (isConjugate) {
      const terms = getTerms(number).map((term) =>
        containsImaginaryUnit(term) ? createOpposite(term) : term,
      );
      derivation.addStep({
        line: createSum(terms),
        relation: 'start',
        changedNodes: terms.filter(containsImaginaryUnit),
        text: COMPLEX_TEXT.conjugate,
      });
      return result;
    }
    derivation.addStep({
      markup: formatTex(number),
      text: COMPLEX_TEXT.readParts,
      parameters: { real, imaginary },
    });
    const parts = [real, imaginary].filter((_part, index) => partFlags[index]);
    return { ...result, answer: createListAnswer(parts, learner.language) };
  },
};
