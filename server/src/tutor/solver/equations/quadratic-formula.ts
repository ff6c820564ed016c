import type Fraction from 'fraction.js';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import {
  createDifference,
  createEquation,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isNegative, isZero } from '../../math/rational';
import type { Derivation, StepContent } from '../core/derivation';
import { createRootLine } from '../core/statements';
import { createTerm } from '../core/term';
import { isWrittenAlike } from '../symbolic/simplify';
import {
  getDiscriminant,
  getQuadraticRoots,
  getSquareRootTerm,
  type Quadratic,
} from './quadratic-roots';
import type { EquationContext } from './strategy';

export function addCoefficientStep(derivation: Derivation, quadratic: Quadratic): void {
  derivation.addStep({
    markup: (['a', 'b', 'c'] as const)
      .map((name) => `${name} = ${formatTex(createRational(quadratic[name]))}`)
      .join(',\\quad '),
    text: QUADRATIC_FORMULA_TEXT.identifyCoefficients,
    parameters: { ...quadratic },
  });
}

export function writeDiscriminant({ a, b, c }: Record<keyof Quadratic, Expression>): Expression {
  return createDifference(
    createPower(b, createRational(2)),
    createProduct([createRational(4), a, c], 'dot'),
  );
}

export function addDiscriminantStep(derivation: Derivation, quadratic: Quadratic): Fraction {
  const discriminant = getDiscriminant(quadratic);
  const result = createRational(discriminant);
  const calculation = writeDiscriminant({
    a: createRational(quadratic.a),
    b: createRational(quadratic.b),
    c: createRational(quadratic.c),
  });
  const [square, product] = [quadratic.b.mul(quadratic.b), quadratic.a.mul(quadratic.c).mul(4)];
  const difference = createDifference(createRational(square), createRational(product));
  derivation.addStep({
    claim: createEquation(calculation, difference),
    changedNodes: [difference],
    text: QUADRATIC_FORMULA_TEXT.fillDiscriminant,
    parameters: { square, product },
  });
  derivation.addStep({
    claim: createEquation(difference, result),
    changedNodes: [result],
    text: QUADRATIC_FORMULA_TEXT.computeDiscriminant,
    parameters: { discriminant },
  });
  return discriminant;
}

/** Solves the current equation, which is `quadratic` = 0, by the quadratic formula. */
export function solveByFormula(quadratic: Quadratic, context: EquationContext): Expression[] {
  const { derivation, variable } = context;
  const unknown = formatTex(createVariable(variable));
  derivation.addStep({
    markup: `${unknown} = \\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}`,
    text: QUADRATIC_FORMULA_TEXT.recallFormula,
  });
  addCoefficientStep(derivation, quadratic);
  const discriminant = addDiscriminantStep(derivation, quadratic);
  if (isNegative(discriminant) && !context.allowsComplexRoots) {
    derivation.addStep({
      line: { kind: 'truth', value: false },
      markup: `${formatTex(createRational(discriminant))} < 0`,
      text: QUADRATIC_FORMULA_TEXT.negativeDiscriminant,
    });
    return [];
  }

  const [opposite, denominator] = [
    createRational(quadratic.b.neg()),
    createRational(quadratic.a.mul(2)),
  ];
  function addFormulaStep(radical: Expression, content: StepContent): void {
    const values = [createNegation(radical), radical].map((term) =>
      createQuotient(createSum([opposite, term]), denominator),
    );
    derivation.addStep({
      ...content,
      line: createRootLine(variable, values),
      markup: `${unknown} = \\frac{${formatTex(opposite)} \\pm ${formatTex(radical, [radical])}}{${formatTex(denominator)}}`,
    });
  }
  const root = createRoot(createRational(discriminant));
  const result = isZero(discriminant)
    ? createRational(0)
    : createTerm(getSquareRootTerm(discriminant));
  // The real root of a negative number is undefined, so the line holds its form with i.
  addFormulaStep(
    isNegative(discriminant)
      ? createProduct([
          createRoot(createRational(discriminant.abs())),
          { kind: 'constant', name: 'i' },
        ])
      : root,
    {
      text: isNegative(discriminant)
        ? QUADRATIC_FORMULA_TEXT.fillComplexFormula
        : QUADRATIC_FORMULA_TEXT.fillFormula,
      parameters: { opposite, denominator },
    },
  );
  if (
    !getSquareRootTerm(discriminant).coefficient.equals(1) ||
    (!isNegative(discriminant) && !isWrittenAlike(root, result))
  ) {
    addFormulaStep(result, { text: QUADRATIC_TEXT.simplifyRoot, parameters: { root, result } });
  }
  const roots = getQuadraticRoots(quadratic);
  const line = createRootLine(variable, roots);
  const isSimplest = formatText(line) === formatText(derivation.line);
  derivation.addStep({
    line,
    changedNodes: roots,
    text: isSimplest ? QUADRATIC_FORMULA_TEXT.listRoots : QUADRATIC_FORMULA_TEXT.separateRoots,
    parameters: { result: line },
  });
  return roots;
}
