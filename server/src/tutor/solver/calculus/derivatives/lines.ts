import { TANGENT_TEXT } from '../../../locales/calculus/tangents';
import {
  createDifference,
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, Relation } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import { containsVariable, getTerms, isNumber } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { Derivation } from '../../core/derivation';
import { createFunctionGraph } from '../../core/function-graph';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import { addForms, type Form } from '../../symbolic/form';
import { multiplyForms } from '../../symbolic/multiply-forms';
import { simplifyExpression, usesDecimals } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { ONE, ZERO } from '../expressions';
import type { LineKind } from './read-request';

/** A point of a curve and the slope there, which is null where the tangent is vertical. */
interface Contact {
  x: Expression;
  y: Expression;
  slope: Expression | null;
  /** The name of the horizontal coordinate. */
  variable: string;
  /** The function to draw, when the curve is the graph of one. */
  operand: Expression | null;
}

function findNormalSlope(derivation: Derivation, slope: Expression | null): Expression | null {
  if (!slope || isNumber(slope, 0)) {
    derivation.addStep({
      text: slope ? TANGENT_TEXT.verticalNormal : TANGENT_TEXT.horizontalNormal,
      markup: slope ? 'm = 0' : '',
    });
    return slope ? null : ZERO;
  }
  const reciprocal = createNegation(createQuotient(ONE, slope));
  const result = simplifyExpression(reciprocal);
  derivation.addStep({
    text: TANGENT_TEXT.findNormalSlope,
    parameters: { slope, result },
    claim: createEquation(reciprocal, result),
  });
  return result;
}

/** Adds the steps to the equation of a line through the point of `contact`, and returns it. */
export function addLineSteps(derivation: Derivation, kind: LineKind, contact: Contact): Relation {
  const { x: position, y: height, variable, operand } = contact;
  const slope = kind === 'normal' ? findNormalSlope(derivation, contact.slope) : contact.slope;
  if (!slope) {
    const line = createEquation(createVariable(variable), position);
    derivation.addStep({
      line,
      relation: 'start',
      text: TANGENT_TEXT.writeVerticalLine,
      parameters: { variable, position },
    });
    return line;
  }
  const y = createVariable('y');
  const run = createProduct([slope, createDifference(createVariable(variable), position)]);
  const isApproximation = kind === 'linearization';
  derivation.addStep({
    line: isApproximation
      ? createEquation(y, createSum([height, run]))
      : createEquation(createDifference(y, height), run),
    relation: 'start',
    text: isApproximation ? TANGENT_TEXT.linearize : TANGENT_TEXT.usePointSlope,
    parameters: { position, height, slope },
  });
  const [intercept = [], rate = []] =
    readCoefficients(createForm(createSum([run, height])), variable) ?? [];
  const write = (form: Form): Expression => writeForm(form, usesDecimals(createSum([run, height])));
  const unknown = createVariable(variable);
  const right =
    rate.length > 1
      ? createSum([
          createProduct([write(rate), unknown]),
          ...(intercept.length > 0 ? getTerms(write(intercept)) : []),
        ])
      : write(addForms(multiplyForms(rate, createForm(unknown)), intercept));
  const line = createEquation(y, right);
  const label = `(${formatText(position)}, ${formatText(height)})`;
  const marker = { x: evaluateNumeric(position), y: evaluateNumeric(height), label, isOpen: false };
  derivation.addStep({
    line,
    changedNodes: [right],
    text: TANGENT_TEXT.solveForY,
    diagram:
      operand && !containsVariable(position)
        ? createFunctionGraph({
            variable,
            curves: [{ expression: operand }, { expression: right, isDashed: true }],
            markers: [marker],
          })
        : undefined,
  });
  return line;
}
