import { createInstruction } from '../core/phrases';

export const INEQUALITY_WORDS = createInstruction(
  `inequality, inequalities, linear, compound, double inequality, double inequalities, absolute value, quadratic, polynomial, rational, algebraically,
   in addition, present, sketch, show, state, shade, on a real number line,
   on the real number line, one-step, two-step, multi-step,
   graph, graph the solution, graph its solution, graph the solution set, solution set, on the number line,
   on a number line, any solution, all solutions, final answers, your final answer, final answer, graphically, also, using a sign chart, involving absolute value,
   subtraction property of inequality, addition property of inequality, division and multiplication properties of inequality,
   subtraction and addition properties of inequality, that require simplification, using inequality signs,
   inecuación, inecuaciones, desigualdad, desigualdades, grafica, representa, en la recta numérica, 不等式, 不等式组,
   解集, 的解集, 在数轴上表示, 在数轴上表示出来, असमिका, असमानता, संख्या रेखा पर, दर्शाइए`,
);
export const INTERVAL_NOTATION = createInstruction(
  `interval notation, in interval notation, as an interval, en notación de intervalo, en notación de intervalos,
   como intervalo, 用区间表示, अंतराल संकेतन में`,
);
