import type { Answer } from './answers';
import { createLineAnswer } from './draft-solution';
import type { MethodResult } from './method';
import { stackLines } from './stack-lines';

/** Joins the answers to the parts of one question. Words have no TeX, so an answer with words is plain text. */
export function joinAnswers(answers: Answer[]): Answer {
  const markups = answers.flatMap(({ markup }) => markup ?? []);
  return {
    values: answers.flatMap(({ values }) => values),
    text: answers.map(({ text }) => text).join('; '),
    markup: markups.length === answers.length ? stackLines(markups) : null,
    isRounded: answers.some(({ isRounded }) => isRounded),
  };
}

/** Names one part of an answer, as in "Vertex: (1, 2)". */
export function labelAnswer(label: string, answer: Answer): Answer {
  return {
    ...answer,
    text: `${label}: ${answer.text}`,
    markup: answer.markup && `\\text{${label}: }${answer.markup}`,
  };
}

/** Returns the answer of `result`, which is its last line unless it states another. */
export function getAnswer({ answer, derivation }: MethodResult): Answer {
  return answer ?? createLineAnswer(derivation.line, derivation.learner.language);
}
