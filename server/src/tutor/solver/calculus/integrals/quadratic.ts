import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import {
  createEquation,
  createPower,
  createProduct,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { isNegative } from '../../../math/rational';
import type { NoteStep } from '../../core/derivation';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import {
  addForms,
  createFactorForm,
  getRational,
  getSingleTerm,
  scaleForm,
  type Factor,
  type Form,
} from '../../symbolic/form';
import { divideForms, multiplyForms } from '../../symbolic/multiply-forms';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { createMultiple, TWO } from '../expressions';

/** A quadratic written as ±`argument`² ± `radius`², where `argument` is linear in the variable. */
export interface SquareSum {
  /** The signs of the constant and of the square: "+-" is a² − u². */
  signs: string;
  argument: Expression;
  /** The derivative of `argument`. */
  scale: Expression;
  radius: Expression;
  /** `argument` is 0 where the variable is the opposite of `shift`. */
  shift: Expression;
  /** The step that completes the square, when the quadratic has a linear term. */
  steps: NoteStep[];
}

/** Splits -4a² into its sign and 2a. A parameter must be squared, and is taken as positive. */
function readSignedSquare(form: Form): { sign: string; root: Expression } | null {
  const term = getSingleTerm(form);
  const hasKnownSign = ({ base, exponent }: Factor): boolean =>
    base.kind === 'constant' ||
    (base.kind === 'variable' && getRational(exponent)?.mod(2).n === 0n);
  if (!term?.factors.every(hasKnownSign)) return null;
  const halves = term.factors.map((factor) => ({
    ...factor,
    exponent: scaleForm(factor.exponent, 0.5),
  }));
  const numericRoot = createForm(createRoot(createRational(term.coefficient.abs())));
  return {
    sign: isNegative(term.coefficient) ? '-' : '+',
    root: writeForm(multiplyForms(numericRoot, createFactorForm(...halves))),
  };
}

/** Completes the square of `quadratic`. Returns null for any other expression or a perfect square. */
export function readSquareSum(quadratic: Expression, variable: string): SquareSum | null {
  const [constant, linear, leading, ...higher] =
    readCoefficients(createForm(quadratic), variable) ?? [];
  if (!constant || !linear || !leading || higher.length > 0) return null;
  const shift = divideForms(linear, scaleForm(leading, 2));
  const offset = addForms(constant, scaleForm(multiplyForms(leading, shift, shift), -1));
  const [offsetSquare, leadingSquare] = [readSignedSquare(offset), readSignedSquare(leading)];
  if (!offsetSquare || !leadingSquare) return null;

  const shifted = writeForm(addForms(createForm(createVariable(variable)), shift));
  const completed = createSum([
    createMultiple(writeForm(leading), createPower(shifted, TWO)),
    writeForm(offset),
  ]);
  const completing = {
    text: INTEGRAL_TEXT.completeSquare,
    claim: createEquation(quadratic, completed),
  };
  return {
    signs: offsetSquare.sign + leadingSquare.sign,
    argument: simplifyExpression(createProduct([leadingSquare.root, shifted])),
    scale: leadingSquare.root,
    radius: offsetSquare.root,
    shift: writeForm(shift),
    steps: shift.length > 0 && !isWrittenAlike(quadratic, completed) ? [completing] : [],
  };
}
