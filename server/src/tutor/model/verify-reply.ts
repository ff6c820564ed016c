/** The checks of a model's reply that run the verifier. They can take seconds, so a worker runs them. */
import type { Language } from '../learner';
import { formatText } from '../math/format-text';
import { isStatement } from '../math/tree';
import type { DraftSolution, DraftStep } from '../solution';
import { isClosed } from '../verifier/line-features';
import { verifyStep } from '../verifier/verify-step';
import { readText } from './read-board';
import { verifyBoards } from './verify-boards';

export interface SolutionBoards {
  problemText: string;
  /** The TeX of each step, then that of the answer. */
  boards: string[];
  language: Language;
}

export type BoardVerdict = Pick<DraftStep, 'boardText' | 'verification'>;

export interface SolutionVerdict extends Pick<DraftSolution, 'startText'> {
  boardVerdicts: BoardVerdict[];
}

export function verifySolution({ problemText, boards, language }: SolutionBoards): SolutionVerdict {
  const startLine = readText(problemText, language);
  return {
    startText: startLine && formatText(startLine),
    boardVerdicts: verifyBoards(boards, startLine, language).map(({ line, verification }) => ({
      boardText: line && formatText(line),
      verification,
    })),
  };
}

export interface AnswerKey {
  /** A TeX equation that has the answer on its right, or ''. */
  calculation: string;
  answerText: string;
  language: Language;
}

/** True when `calculation` is false, or its right side is not the answer. */
export function isAnswerKeyRefuted({ calculation, answerText, language }: AnswerKey): boolean {
  const [board] = verifyBoards([calculation], null, language);
  if (board?.verification === 'refuted') return true;
  const result = board?.line?.kind === 'relation' ? board.line.right : null;
  const answer = readText(answerText, 'en');
  if (!result || !answer || isStatement(answer)) return false;
  return (
    isClosed(result) && isClosed(answer) && verifyStep(result, answer, 'approximates') === 'refuted'
  );
}
