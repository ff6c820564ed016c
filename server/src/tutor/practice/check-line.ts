import { createEquation, createVariable } from '../math/builders';
import type { Line, StepRelation } from '../math/expression';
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

function isDerivedFrom(source: Line, typedLine: Line, relation: StepRelation): boolean {
  const line = matchLineKind(typedLine, source);
  return line !== null && verifyStep(source, line, relation) === 'verified';
}

/**
 * The lesson's next line is not always equivalent to `previous`: it may substitute values, round,
 * take one case or start a side calculation. A line that does the same is right too.
 */
function matchesNextLine(typedLine: Line, previous: Line, next: Line): boolean {
  if (isDerivedFrom(next, typedLine, 'equivalent')) return true;
  const isRoundingStep =
    !isDerivedFrom(previous, next, 'equivalent') && isDerivedFrom(previous, next, 'approximates');
  return isRoundingStep && isDerivedFrom(previous, typedLine, 'approximates');
}

/** Tells whether the learner's line follows from the previous line on the board. */
export function checkLine(request: CheckLineRequest): LineVerdict {
  const previous = readTypedLine(request.previousText, 'en');
  const typedLine = readTypedLine(request.lineText.replace(/^\s*=/, ''), request.language);
  if (!typedLine) return 'unreadable';
  if (!previous) return 'unchecked';

  const line = matchLineKind(typedLine, previous);
  if (line && formatText(line) === formatText(previous)) return 'unchanged';
  const verification = line ? verifyStep(previous, line, 'equivalent') : 'unchecked';
  if (verification === 'verified') return 'follows';

  const laterLines = request.laterTexts.flatMap((text) => readTypedLine(text, 'en') ?? []);
  const [next] = laterLines;
  if (next && matchesNextLine(typedLine, previous, next)) return 'follows';
  // A line that the lesson reaches later, such as its other case, is not an error.
  const isInLesson = laterLines.some((later) => isDerivedFrom(later, typedLine, 'equivalent'));
  return verification === 'refuted' && !isInLesson ? 'does_not_follow' : 'unchecked';
}
