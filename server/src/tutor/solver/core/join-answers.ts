import type { Answer } from './answers';
import { createLineAnswer } from './draft-solution';
import type { MethodResult } from './method';

/** Unlike an array, `aligned` wraps a long answer and keeps its fractions at full size. */
function stackAnswers(markups: string[]): string {
  if (markups.length === 1) return markups.join('');
  return `\\begin{aligned}${markups.map((markup) => `&${markup}`).join(' \\\\ ')}\\end{aligned}`;
}

/** Puts `label` before `markup`. `\mathopen` keeps a leading minus from being spaced as a subtraction. */
export function labelMarkup(label: string, markup: string | null): string | null {
  return markup && `\\text{${label} }${markup.startsWith('-') ? '\\mathopen{}' : ''}${markup}`;
}

/** Joins the answers to the parts of one question. Words have no TeX, so an answer with words is plain text. */
export function joinAnswers(answers: Answer[]): Answer {
  const markups = answers.flatMap(({ markup }) => markup ?? []);
  return {
    values: answers.flatMap(({ values }) => values),
    text: answers.map(({ text }) => text).join('; '),
    markup: markups.length === answers.length ? stackAnswers(markups) : null,
    isRounded: answers.some(({ isRounded }) => isRounded),
  };
}

/** Names one part of an answer, as in "Vertex: (1, 2)". */
export function labelAnswer(label: string, answer: Answer): Answer {
  return {
    ...answer,
    text: `${label}: ${answer.text}`,
    markup: labelMarkup(`${label}:`, answer.markup),
  };
}

/** Returns the answer of `result`, which is its last line unless it states another. */
export function getAnswer({ answer, derivation }: MethodResult): Answer {
  return answer ?? createLineAnswer(derivation.line, derivation.learner.language);
}
