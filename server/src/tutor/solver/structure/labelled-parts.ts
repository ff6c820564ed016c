import { tryNormalizeText } from '../../input/normalize-text';
import type { Language } from '../../learner';
import type { DraftSolution } from '../../solution';
import { ignoreInputErrors, solveWithFirstAttempt, type TextSolver } from '../core/attempts';
import { translateRequest } from '../translation/translate-request';
import { areIndependentItems, isCollectiveRequest } from './independent-items';
import { findMathRuns, hasMath, splitOutsideBrackets } from './math-runs';
import { areIndependentQuestions } from './questions';
import { readLabelledText, type LabelledText } from './read-labels';
import { solveParts, type Part } from './solve-parts';

/** Returns a fragment of typed text normalized and in English, for the tests of independence. */
function readFragment(text: string, language: Language): string {
  const normalizedText = tryNormalizeText(text, language) ?? '';
  return translateRequest(normalizedText) ?? normalizedText;
}

/** Labelled items without words, except for an `ending` after the last that they all share. */
interface MathItems {
  maths: string[];
  ending: string;
}

function readMathItems({ items }: LabelledText, language: Language): MathItems | null {
  const runs = items.map(({ text }) => findMathRuns(tryNormalizeText(text, language) ?? '')[0]);
  const maths = runs.flatMap((run, index) => {
    const isWholeItem = run?.before === '' && (index === runs.length - 1 || !run.after);
    return isWholeItem ? run.math : [];
  });
  return maths.length === items.length ? { maths, ending: runs.at(-1)?.after ?? '' } : null;
}

/** "Find each value, given f(x) = x²." and "Let f(x) = x²." end with math that is not the question. */
const GIVENS_AFTER_REQUEST =
  /\b(?:let|given|if|for|where|when|suppose)\b[^?]*=(?!.*(?:\?|\b(?:find|then|is|what)\b))/i;

/** After a complete question, the labelled items are the choices for its answer. */
function isMultipleChoice(introduction: string): boolean {
  const isComplete = /(?:\?|\b(?:is|are|equals?|to|be)|(?<![a-z]{2}))[.: ]*$/i.test(introduction);
  return (
    /\bwhich\b/i.test(introduction) ||
    (hasMath(introduction) && isComplete && !GIVENS_AFTER_REQUEST.test(introduction))
  );
}

function areSeparateMathItems({ maths, ending }: MathItems, introduction: string): boolean {
  const instruction = introduction + ending;
  const areGroups = maths.every((math) => splitOutsideBrackets(math, /[,;]| and /g).length > 1);
  const areGivenValues = /\b(?:when|if|for|at)[: ]*$/i.test(introduction);
  const isSystem = maths.some((math) => /[=<>≤≥]./.test(math)) && isCollectiveRequest(instruction);
  return (
    areGroups || areGivenValues || (!isSystem && areIndependentItems(maths, instruction, true))
  );
}

function createParts({ introduction, items }: LabelledText, ending = ''): Part[] {
  return items.map(({ label, text }, index) => ({
    label,
    texts: [`${introduction} ${text}${index < items.length - 1 ? ending : ''}`],
  }));
}

/** Solves a `typedText` that may have parts under labels such as "(a)" or "(1)". */
export function solveLabelled(
  typedText: string,
  solve: TextSolver,
  language: Language,
): DraftSolution | null {
  const labelledText = readLabelledText(typedText);
  if (!labelledText) return solve(typedText);
  const introduction = readFragment(labelledText.introduction, language);
  if (isMultipleChoice(introduction)) return solve(typedText);
  const solveEachPart = (ending?: string): DraftSolution | null =>
    solveParts(createParts(labelledText, ending), ignoreInputErrors(solve), language);

  const mathItems = readMathItems(labelledText, language);
  const solveItems = (): DraftSolution | null => {
    if (!mathItems) {
      const questions = labelledText.items.map(({ text }) => readFragment(text, language));
      return areIndependentQuestions(questions, introduction) ? solveEachPart() : null;
    }
    const { maths, ending } = mathItems;
    return areSeparateMathItems(mathItems, introduction)
      ? solveEachPart(ending)
      : solve(`${labelledText.introduction} ${maths.join('; ')}${ending}`);
  };
  // The line reader knows "(b)", and would take "(2)" or "(ii)" between expressions for a factor.
  const isLabelLikeFactor = mathItems !== null && labelledText.items[0]?.label !== '(a)';
  return isLabelLikeFactor
    ? solveItems()
    : solveWithFirstAttempt([() => solve(typedText), solveItems]);
}
