import { isDeepStrictEqual } from 'node:util';
import type { Language } from '../learner';
import type { Expression, Line, Statement } from '../math/expression';
import { isStatement } from '../math/tree';
import type { Verification } from '../solution';
import { getFreeVariables, getRelations, isClosed } from '../verifier/line-features';
import { softenRefutation } from '../verifier/verdicts';
import { verifyStep } from '../verifier/verify-step';
import { readBoard } from './read-board';

/*
 * The model does not declare how a line relates to the ones before it. The relation is inferred
 * from the lines themselves, so a label can neither earn a mark nor avoid the check.
 */

export interface VerifiedBoard {
  line: Line | null;
  verification: Verification;
}

const CONTINUATION = /^\s*(?:=|\\approx)\s*/;

/** `startLine` is the problem when it is one line of math, and null when it is a story. */
export function verifyBoards(
  boards: string[],
  startLine: Line | null,
  language: Language,
): VerifiedBoard[] {
  const earlierLines: (Line | null)[] = startLine ? [startLine] : [];
  return boards.map((board) => {
    if (board === '') return { line: null, verification: 'unchecked' };
    const line = readBoard(board.replace(CONTINUATION, ''), language);
    const verification = line
      ? verifyLine(line, CONTINUATION.test(board), earlierLines)
      : 'unchecked';
    // A story's first line of math is its translation, and a repeated line shows nothing new.
    const canBeVerified =
      earlierLines.some((earlier) => earlier !== null) &&
      !earlierLines.some((earlier) => isDeepStrictEqual(earlier, line));
    earlierLines.push(line);
    return {
      line,
      verification: verification === 'verified' && !canBeVerified ? 'unchecked' : verification,
    };
  });
}

function verifyLine(
  line: Line,
  isContinuation: boolean,
  earlierLines: (Line | null)[],
): Verification {
  const previous = earlierLines.at(-1);
  if (!isStatement(line)) {
    const source = isContinuation && previous?.kind === 'relation' ? previous.right : previous;
    return source && !isStatement(source) ? verifyExpression(source, line) : 'unchecked';
  }
  const statements = earlierLines
    .filter((earlier) => earlier !== null && isStatement(earlier))
    .filter(
      (earlier) => !isClosed(earlier) && verifyStep(null, earlier, 'auxiliary') !== 'verified',
    );
  const ownVerification = verifyStep(null, line, 'auxiliary');
  if (ownVerification === 'verified') return ownVerification;
  if (isClosed(line)) {
    return ownVerification === 'refuted' ? verifyFalseLine(line, statements) : ownVerification;
  }
  return ownVerification === 'refuted' ? ownVerification : verifyCondition(line, statements);
}

/** Like `equivalent`, except that a correctly rounded value is not an error. */
function verifyEquivalence(previous: Line, current: Line): Verification {
  const verification = verifyStep(previous, current, 'equivalent');
  const isRounding =
    verification === 'refuted' && verifyStep(previous, current, 'approximates') === 'verified';
  return isRounding ? 'unchecked' : verification;
}

function verifyExpression(previous: Expression, current: Expression): Verification {
  const verification = verifyEquivalence(previous, current);
  // Fewer variables may mean that the problem's values were substituted.
  const isSubstitution = getFreeVariables(current).length < getFreeVariables(previous).length;
  return isSubstitution ? softenRefutation(verification) : verification;
}

/** A false line is allowed as "=" written for "≈", and as the end of an equation with no solution. */
function verifyFalseLine(line: Statement, statements: Statement[]): Verification {
  const equation = statements.at(-1);
  if (equation && verifyStep(equation, line, 'equivalent') === 'verified') return 'verified';
  const isRounding =
    line.kind === 'relation' &&
    line.operator === '=' &&
    verifyEquivalence(line.left, line.right) !== 'refuted';
  return isRounding ? 'unchecked' : 'refuted';
}

/** Checks a statement with variables against the earlier statements about those variables. */
function verifyCondition(line: Statement, statements: Statement[]): Verification {
  const variables = getFreeVariables(line);
  const sources = statements.filter((earlier) => {
    const earlierVariables = getFreeVariables(earlier);
    return (
      hasInequality(earlier) === hasInequality(line) &&
      variables.every((name) => earlierVariables.includes(name)) &&
      (earlierVariables.length === variables.length || earlier.kind === 'and')
    );
  });
  if (sources.length === 0) return 'unchecked';

  let hasUncheckedSource = false;
  for (const source of sources.toReversed()) {
    const verification = verifyAgainstSource(source, line);
    if (verification === 'verified') return verification;
    hasUncheckedSource ||= verification === 'unchecked';
  }
  return hasUncheckedSource ? 'unchecked' : 'refuted';
}

function verifyAgainstSource(source: Statement, line: Statement): Verification {
  const verification = verifyEquivalence(source, line);
  if (verification === 'verified' || hasInequality(line)) return verification;
  const implication = verifyStep(source, line, 'implies');
  // Elimination derives one equation from a system.
  if (source.kind === 'and' && implication === 'verified') return implication;
  // Squaring adds roots, and taking one case or rejecting a root removes some.
  const isOneWayStep =
    verification === 'unchecked' ||
    implication !== 'refuted' ||
    verifyStep(line, source, 'implies') === 'verified';
  return isOneWayStep ? 'unchecked' : 'refuted';
}

function hasInequality(statement: Statement): boolean {
  return getRelations(statement).some(({ operator }) => operator !== '=' && operator !== '≈');
}
