import { createDecimal, type Numeric } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import type { Derivation, StepContent } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';

/** Writes a calculation on numbers, such as "7 + 5", without its result. */
export function createCalculation(operator: Operator, operands: Numeric[]): Expression {
  return createOperation(
    operator,
    operands.map((operand) => createDecimal(operand)),
  );
}

/** Adds a side calculation with its right side highlighted. `content.text` may name it as {fact}. */
export function addFactStep(derivation: Derivation, fact: Relation, content: StepContent): void {
  derivation.addStep({
    ...content,
    claim: fact,
    changedNodes: [fact.right],
    parameters: { fact, ...content.parameters },
  });
}

/** Replaces the current line with the highlighted `result`. `content.text` may name it as {result}. */
export function addResultStep(
  derivation: Derivation,
  result: Expression,
  content: StepContent,
): void {
  derivation.addStep({
    ...content,
    line: result,
    changedNodes: [result],
    parameters: { result, ...content.parameters },
  });
}
