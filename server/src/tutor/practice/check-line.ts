import { createEquation, createVariable } from '../math/builders';
import type { Line } from '../math/expression';
import { formatText } from '../math/format-text';
import { containsVariable, getVariables, isStatement } from '../math/tree';
import type { CheckLineRequest, LineVerdict } from '../tutor-engine';
import { verifyStep } from '../verifier/verify-step';
import { readTypedLine } from './read-typed-line';

/** Reads "4" after an equation as "x = 4", and "3 + 4 = 7" after "3 + 4" as "7". */
function matchLineKind(line: Line, previous: Line): Line | null {
  if (isStatement(line) === isStatement(previous)) return line;
  if (isStatement(line)) {
    const isContinuation =
      line.kind === 'relation' &&
      line.operator === '=' &&
      formatText(line.left) === formatText(previous);
    return isContinuation ? line.right : null;
  }
  const [variable, ...otherVariables] = getVariables(previous);
  const isValue = variable && otherVariables.length === 0 && !containsVariable(line);
  return isValue ? createEquation(createVariable(variable), line) : null;
}

/** Tells whether the learner's line follows from the previous line on the board. */
export function checkLine({ previousText, lineText, language }: CheckLineRequest): LineVerdict {
  const previous = readTypedLine(previousText, 'en');
  const typedLine = readTypedLine(lineText.replace(/^\s*=/, ''), language);
  if (!typedLine) return 'unreadable';
  if (!previous) return 'unchecked';
  const line = matchLineKind(typedLine, previous);
  if (!line) return 'unchecked';
  if (formatText(line) === formatText(previous)) return 'unchanged';

  const verification = verifyStep(previous, line, 'equivalent');
  if (verification === 'unchecked') return 'unchecked';
  return verification === 'verified' ? 'follows' : 'does_not_follow';
}
