import { SYSTEM_CLASSES } from '../../locales/systems/answer-words';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readDifference } from '../equations/standard-form';
import { getDegree } from '../polynomials/polynomial';
import { solveSystem } from './solve-system';

const CLASSIFY = createInstruction(
  `classify, number of solutions, clasifica, número de soluciones, 解的个数, हलों की संख्या`,
);
const SYSTEM = createInstruction('system, systems, linear, to, sistema, 方程组, निकाय');
const SOLUTION_COUNTS = { inconsistent: '0', independent: '1', dependent: 'Infinity' };

/** Solves a linear system, and answers with its number of solutions and its class. */
export const CLASSIFY_SYSTEM_METHOD: LineMethod = {
  instructions: [CLASSIFY, SYSTEM],
  solveLine({ line, learner, hasInstruction }) {
    if (line.kind !== 'and' || !hasInstruction(CLASSIFY)) return null;
    const isLinear = line.parts.every(
      (part) => part.kind === 'relation' && getDegree(readDifference(part) ?? []) === 1,
    );
    const result = isLinear ? solveSystem(line, learner, undefined) : null;
    if (!result) return null;
    const { values } = result.answer ?? createLineAnswer(result.derivation.line, learner.language);
    const consistentClass = values[0] === 'true' ? 'dependent' : 'independent';
    const systemClass = values.length === 0 ? 'inconsistent' : consistentClass;
    return {
      ...result,
      answer: {
        values: [SOLUTION_COUNTS[systemClass]],
        text: SYSTEM_CLASSES[systemClass][learner.language],
        markup: null,
      },
    };
  },
};
