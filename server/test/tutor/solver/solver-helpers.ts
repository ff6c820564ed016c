import { normalizeText } from '../../../src/tutor/input/normalize-text';
import type { Learner } from '../../../src/tutor/learner';
import { formatText } from '../../../src/tutor/math/format-text';
import { parseLine } from '../../../src/tutor/math/parse';
import { Derivation } from '../../../src/tutor/solver/core/derivation';
import { applyFirstRule, type Rule } from '../../../src/tutor/solver/core/rewrite';
import { solveText } from '../../../src/tutor/solver/solve-text';

const DEFAULT_LEARNER: Learner = { language: 'en', grade: '8' };

export function parseText(text: string) {
  return parseLine(normalizeText(text, 'en'));
}

export function getSolveResult(text: string, learner: Partial<Learner> = {}) {
  return solveText({ text, ...DEFAULT_LEARNER, ...learner });
}

export function getSolution(text: string, learner: Partial<Learner> = {}) {
  const result = getSolveResult(text, learner);
  if (result.status !== 'solved') throw new Error(`"${text}" is ${result.status}`);
  return result.solution;
}

export function getAnswerValues(text: string, learner: Partial<Learner> = {}) {
  return getSolution(text, learner).answer.values;
}

export function getStepTitles(text: string, learner: Partial<Learner> = {}) {
  return getSolution(text, learner).steps.map((step) => step.title);
}

/** Returns the lines that the first match of `rule` in `text` writes; none when it does not match. */
export function applyRuleOnce(rule: Rule, text: string) {
  const derivation = new Derivation(DEFAULT_LEARNER, parseText(text));
  applyFirstRule(derivation, [rule]);
  return derivation.steps.flatMap((step) => ('line' in step ? [formatText(step.line)] : []));
}
