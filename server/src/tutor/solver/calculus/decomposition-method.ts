import { PARTIAL_FRACTION_TEXT } from '../../locales/calculus/partial-fractions';
import { createSum } from '../../math/builders';
import { formatText } from '../../math/format-text';
import { getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { createForm } from '../symbolic/create-form';
import { factorForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { decomposeFraction } from './integrals/partial-fractions';
import { readUnivariateFraction, writeNormalFraction } from './integrals/rational-functions';

const PARTIAL_FRACTIONS = createInstruction(
  `partial fraction, partial fractions,
   as a sum or difference of two simpler rational expressions, into partial fractions,
   as partial fractions, in partial fractions, en fracciones parciales, fracciones parciales,
   部分分式, 为部分分式, 成部分分式, आंशिक भिन्नों में`,
);
const DECOMPOSITION_WORDS = createInstruction(
  `decompose, decomposition, decompositions, expansion, rational expression, rational expressions,
   rational function, rational functions, split, resolve, for the nonrepeating linear factors,
   for the repeating linear factors, for the irreducible nonrepeating quadratic factor,
   for the irreducible repeating quadratic factor, with a repeated irreducible quadratic factor,
   with repeated linear factors, with distinct linear factors, descompón, descomponer, 分解,
   वियोजित`,
);

/** Writes a proper rational expression as a sum of partial fractions. */
export const DECOMPOSITION_METHOD: LineMethod = {
  instructions: [PARTIAL_FRACTIONS, DECOMPOSITION_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(PARTIAL_FRACTIONS) || isStatement(line) || line.kind === 'sum') return null;
    const [variable] = getVariables(line);
    const fraction = readUnivariateFraction(line);
    if (!variable || !fraction) return null;
    const decomposition = decomposeFraction(fraction, variable, () =>
      createUnivariatePolynomial([0, 1], variable),
    );
    if (!decomposition?.steps.length) return null;

    const { fractions, steps } = decomposition;
    const denominators = new Map(
      fractions.map(({ denominator }) => [formatText(denominator), denominator]),
    );
    const terms = [...denominators].map(([key, denominator]) => {
      const numerators = fractions
        .filter((part) => formatText(part.denominator) === key)
        .map(({ numerator }) => numerator);
      const numerator = writeForm(factorForm(createForm(createSum(numerators))));
      return writeNormalFraction(numerator, denominator);
    });
    const derivation = new Derivation(learner, line);
    derivation.addSteps(steps);
    derivation.addStep({ line: createSum(terms), text: PARTIAL_FRACTION_TEXT.fillCoefficients });
    return { derivation, topicIds: ['rational-expressions'] };
  },
};
