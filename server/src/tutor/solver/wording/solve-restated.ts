import type { DraftSolution } from '../../solution';
import { solveWithFirstAttempt } from '../core/attempts';
import { memoizeLast } from '../core/memoize-last';
import { splitConditionalRounding } from '../core/rounding-request';
import { meetsDemand, readAnswerDemand, type AnswerDemand } from './answer-demands';
import { isBackground } from './background';
import { isRemark, isRemarkOrGuidance } from './clause-kinds';
import { isWholeSentence, type Clause } from './clause';
import { correctSpelling } from './correct-spelling';
import { inlineMath, removeFillers, removeGeneralRequest } from './main-clause';
import { removeRedundantRequest } from './redundant-request';
import { removeClauses } from './remove-clauses';
import { restateRequest } from './restate-request';
import { replaceStatedRule } from './stated-rule';
import { hasBase } from './tokens';

type WordingSolver = (text: string) => DraftSolution | null;

/** A plainer wording of a request, which is valid only for an answer that meets `demands`. */
interface Restatement {
  text: string;
  demands: AnswerDemand[];
}

// Most steps leave a text unchanged, so the next one gets the same text again.
const restate = memoizeLast(restateRequest);
const removeGuidance = memoizeLast((text) =>
  removeClauses(removeClauses(text, isBackground), isRemarkOrGuidance),
);

function extractDemands(fullText: string, isEligible: (clause: Clause) => boolean): Restatement {
  const demands: AnswerDemand[] = [];
  const text = removeClauses(fullText, (clause) => {
    const demand = isEligible(clause) ? readAnswerDemand(clause) : null;
    if (demand) demands.push(demand);
    return demand !== null;
  });
  return { text, demands };
}

function listMainClauses({ text, demands }: Restatement): Restatement[] {
  const plainText = removeGeneralRequest(removeFillers(text));
  const texts = [text, plainText].flatMap((wording) => [wording, restate(wording)]);
  const shortestTexts = [restate(inlineMath(plainText)), removeRedundantRequest(plainText)];
  return [...texts, ...shortestTexts].map((wording) => ({ text: wording, demands }));
}

/** Lists the wordings of `sourceText` from the closest to the plainest, so that a method sees all that it can follow. */
function listRestatements(sourceText: string): Restatement[] {
  const spelledText = replaceStatedRule(correctSpelling(sourceText));
  const text = removeGuidance(spelledText);
  const { text: textWithoutDemands, demands } = extractDemands(spelledText, () => true);
  const restatements = [
    { text: restate(spelledText), demands: [] },
    { text: removeClauses(spelledText, isRemark), demands: [] },
    ...listMainClauses({ text, demands: [] }),
    ...listMainClauses({ text: removeGuidance(textWithoutDemands), demands }),
  ];
  return restatements.filter(
    (restatement, index) =>
      restatements.findIndex((other) => other.text === restatement.text) === index,
  );
}

function solveWithConditionalRounding(
  text: string,
  solveWording: WordingSolver,
): DraftSolution | null {
  const cases = splitConditionalRounding(text);
  if (!cases) return solveWording(text);
  const exactSolution = solveWording(cases.exactText);
  return exactSolution && cases.exactAnswer.test(exactSolution.answer.text)
    ? exactSolution
    : solveWording(cases.roundedText);
}

/** Tests `solution` against each sentence of `text` that demands a form, which a method may have skipped. */
export function meetsStatedDemands(solution: DraftSolution, text: string): boolean {
  const { demands } = extractDemands(
    text,
    (clause) =>
      isWholeSentence(clause) &&
      (hasBase(clause.tokens, 'answer') || clause.tokens[0]?.tag === 'instrument'),
  );
  return demands.every((demand) => meetsDemand(demand, solution.answer.text));
}

/** Solves the first plainer wording of the English request `sourceText` that a method takes. */
export function solveRestated(
  sourceText: string,
  solveWording: WordingSolver,
): DraftSolution | null {
  const solveOtherWording: WordingSolver = (text) =>
    text === sourceText ? null : solveWording(text);
  return solveWithFirstAttempt(
    listRestatements(sourceText).map(({ text, demands }) => () => {
      const solution = solveWithConditionalRounding(text, solveOtherWording);
      const isMet =
        solution && demands.every((demand) => meetsDemand(demand, solution.answer.text));
      return isMet ? solution : null;
    }),
  );
}
