import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { INFINITELY_MANY_SOLUTIONS } from '../../locales/systems/answer-words';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isStatement } from '../../math/tree';
import { hasOnlyEquations } from '../../verifier/line-features';
import { getAnswer, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { isEquation } from '../core/statements';
import { isLinearEquation } from '../systems/reduce-system';
import { readSolvingRequest } from './prose/solving-request';
import { solveEquation } from './solve-equation';

export function addClassification(result: MethodResult): MethodResult {
  const { derivation } = result;
  const { line, learner } = derivation;
  const solvedKind = isStatement(line) && hasOnlyEquations(line) ? 'conditional' : 'identity';
  const truthKind = line.kind === 'truth' && line.value ? 'identity' : 'contradiction';
  const kind = ANSWER_WORDS[line.kind === 'truth' ? truthKind : solvedKind];
  derivation.addStep({
    markup: formatTex(line, [], learner.language),
    text: ROOT_TEXT.classifyEquation,
    parameters: { kind },
  });
  const answer = getAnswer(result);
  return {
    ...result,
    answer: { ...answer, text: `${answer.text} (${kind[learner.language]})`, markup: null },
  };
}

/** Tells whether a linear equation has no solution, one or infinitely many. */
export function countLinearSolutions(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasKeyword('count') ||
    !request.hasOnly(['count', 'decision', 'question', 'or'], ['statement'])
  )
    return null;
  const equation = getOnlyItem(request.statements);
  const result =
    isEquation(equation) && isLinearEquation(equation) ? solveEquation(equation, problem) : null;
  if (!result) return null;
  const {
    line,
    learner: { language },
  } = result.derivation;
  if (line.kind !== 'truth')
    return {
      ...result,
      answer: {
        ...labelAnswer(ANSWER_WORDS.oneRealSolution[language], getAnswer(result)),
        values: ['1'],
      },
    };
  const answer = line.value
    ? { values: ['Infinity'], text: INFINITELY_MANY_SOLUTIONS[language] }
    : { values: ['0'], text: formatText(line, language) };
  return { ...result, answer: { ...answer, markup: null } };
}
