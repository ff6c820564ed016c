import { createCall } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { getNodes, replaceNodes } from '../../math/tree';
import { verifyStep } from '../../verifier/verify-step';
import type { Derivation, SolverStep } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { readRadicand } from '../radicals/radicand';

/** Returns what an even root, written with a radical sign or an exponent, is taken of. */
export function getEvenRadicand(node: Expression): Expression | null {
  if (node.kind === 'root') return node.index % 2 === 0 ? node.radicand : null;
  const exponent = node.kind === 'power' ? readNumeral(node.exponent) : null;
  return node.kind === 'power' && exponent && exponent.value.d % 2n === 0n ? node.base : null;
}

/** Returns the bases that cannot be negative where `expression` is real: x in √(2x³y²). */
export function listNonNegativeBases(expression: Expression): Expression[] {
  return getNodes(expression).flatMap((node) => {
    const evenRadicand = getEvenRadicand(node);
    const radicand = evenRadicand && readRadicand(evenRadicand);
    const [odd, ...others] = radicand?.powers.filter(({ exponent }) => exponent % 2 === 1) ?? [];
    return radicand?.coefficient.gt(0) && odd && others.length === 0 ? [odd.base] : [];
  });
}

export function getNonNegativeVariables(expression: Expression): string[] {
  return listNonNegativeBases(expression).flatMap((base) =>
    base.kind === 'variable' ? base.name : [],
  );
}

/** Returns the steps of `derivation`, each verified for non-negative values of `variables` only. */
export function restrictVerification(
  { startLine, steps }: Derivation,
  variables: string[],
): SolverStep[] {
  const restrict = (line: Line): Line =>
    replaceNodes(line, (node) =>
      node.kind === 'variable' && variables.includes(node.name) ? createCall('abs', node) : null,
    );
  let previousLine = startLine;
  return steps.map((step) => {
    if (!('line' in step)) return step;
    const verification = verifyStep(
      previousLine && restrict(previousLine),
      restrict(step.line),
      'equivalent',
    );
    previousLine = step.line;
    return verification === 'unchecked'
      ? step
      : { ...step, relation: 'start', claim: verification === 'verified' };
  });
}
