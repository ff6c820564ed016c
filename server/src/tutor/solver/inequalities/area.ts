import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import { createRelation } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Area, LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { formatSigned } from '../core/random';
import { createTemplateMethod, parseCapture } from '../core/template';
import { findIntervals } from './find-intervals';
import { createNumberLine, formatIntervals } from './intervals';

const INEQUALITY_WORDS = createInstruction(
  `inequality, inequalities, linear, compound, double, absolute value, quadratic, polynomial, rational, algebraically,
   in addition, present, sketch, show, state, shade, on a real number line,
   on the real number line, one-step, two-step, multi-step,
   graph, graph the solution, graph its solution, graph the solution set, solution set, on the number line,
   on a number line, any solution, all solutions, final answers, your final answer, final answer, graphically, also, using a sign chart, involving absolute value,
   subtraction property of inequality, addition property of inequality, division and multiplication properties of inequality,
   subtraction and addition properties of inequality, that require simplification, using inequality signs,
   inecuación, inecuaciones, desigualdad, desigualdades, grafica, representa, en la recta numérica, 不等式, 不等式组,
   解集, 的解集, 在数轴上表示, 在数轴上表示出来, असमिका, असमानता, संख्या रेखा पर, दर्शाइए`,
);
const INTERVAL_NOTATION = createInstruction(
  `interval notation, in interval notation, as an interval, en notación de intervalo, en notación de intervalos,
   como intervalo, 用区间表示, अंतराल संकेतन में`,
);

const INEQUALITY_METHOD: LineMethod = {
  instructions: [INEQUALITY_WORDS, INTERVAL_NOTATION],
  acceptsTargetVariable: true,
  solveLine({ line, learner, hasInstruction }) {
    const [variable, ...otherVariables] = getVariables(line);
    const isEquation = line.kind === 'relation' && line.operator === '=';
    if (
      !isStatement(line) ||
      isEquation ||
      !variable ||
      variable === '?' ||
      otherVariables.length > 0
    )
      return null;
    const derivation = new Derivation(learner, line);
    const intervals = findIntervals(derivation, variable);
    const diagram = createNumberLine(intervals);
    if (diagram)
      derivation.addStep({
        markup: formatTex(derivation.line, [], learner.language),
        diagram,
        text: INEQUALITY_TEXT.drawNumberLine,
      });
    if (!hasInstruction(INTERVAL_NOTATION) || intervals.length === 0)
      return { derivation, topicIds: ['inequalities'] };

    const notation = formatIntervals(intervals);
    derivation.addStep({ markup: notation.markup, text: INEQUALITY_TEXT.writeIntervals });
    return {
      derivation,
      topicIds: ['inequalities'],
      answer: { ...createLineAnswer(derivation.line, learner.language), ...notation },
    };
  },
};

/** "Given R(x) = …, find the values of x that make the function less than 0". */
const FUNCTION_SIGN_METHOD = createTemplateMethod(
  [
    String.raw`(?:rational function inequality and write the solution in interval notation given the )?function [a-z]\(x\)\s?=\s?{body} find the values of x that make the function (?:(?<less>less)|greater) than (?<inclusive>or equal to )?{bound}`,
  ],
  ({ body, bound, less, inclusive }, problem) => {
    const [lessOperator, greaterOperator] = inclusive
      ? (['≤', '≥'] as const)
      : (['<', '>'] as const);
    const line = createRelation(
      parseCapture(body),
      less ? lessOperator : greaterOperator,
      parseCapture(bound),
    );
    if (getVariables(line).join() !== 'x') return null;
    return INEQUALITY_METHOD.solveLine({
      ...problem,
      line,
      targetVariable: null,
      hasInstruction: (instruction) => instruction === INTERVAL_NOTATION,
    });
  },
);

export const INEQUALITIES_AREA: Area = {
  lineMethods: [INEQUALITY_METHOD],
  textMethods: [FUNCTION_SIGN_METHOD],
  generators: {
    inequalities(random) {
      const coefficient = random.pickItem([2, 3, 4, 5, -2, -3]);
      const constant = random.pickNonZero(9);
      return `${coefficient}x ${formatSigned(constant)} ${random.pickItem(['<', '≤', '>', '≥'])} ${coefficient * random.pickNonZero(8) + constant}`;
    },
  },
};
