import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createEquation, createFraction, createLogarithm, createPower } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsNode, containsVariable } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { SOLVE } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { createInstruction } from '../core/phrases';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { LOGARITHM_WORDS } from './instructions';
import { isLogarithm } from './rules';

const LOGARITHMIC_FORM = createInstruction(
  `in logarithmic notation, in log notation, statement involving a logarithm,
   in logarithmic form, to logarithmic form, from exponential to logarithmic form,
   into logarithmic form, in log form, to log form, logarithmic form, equivalent logarithmic equation,
   as a logarithm, logarithmic statement, in equivalent logarithmic form, as a logarithmic equation, as an equivalent logarithmic equation,
   en forma logarítmica, 化为对数式, 写成对数式, लघुगणकीय रूप में`,
);
const EXPONENTIAL_FORM = createInstruction(
  `in index form, to index form, in index notation, statement involving an exponent,
   in exponential form, to exponential form, from logarithmic to exponential form,
   from logarithmic equation to exponential form,
   into exponential form, exponential form, equivalent exponential equation, exponential statement,
   in equivalent exponential form, as an exponential equation, as an equivalent exponential equation,
   en forma exponencial, 化为指数式, 写成指数式, घातांकीय रूप में`,
);

function convertRootToPower(node: Expression): Expression {
  return node.kind === 'root'
    ? createPower(node.radicand, createFraction(1n, BigInt(node.index)))
    : node;
}

/** Converts between bᶜ = a and log_b(a) = c. */
function convertForm(problem: LineProblem): MethodResult | null {
  const { line } = problem;
  if (line.kind !== 'relation' || line.operator !== '=' || problem.hasInstruction(SOLVE))
    return null;
  // With both forms named, the line's own form is the source.
  const namesBoth = [LOGARITHMIC_FORM, EXPONENTIAL_FORM].every(problem.hasInstruction);
  const isToLogarithm = namesBoth
    ? !containsNode(line, isLogarithm)
    : problem.hasInstruction(LOGARITHMIC_FORM);
  if (!isToLogarithm && !problem.hasInstruction(EXPONENTIAL_FORM)) return null;
  const kind = isToLogarithm ? 'power' : 'logarithm';
  const left = isToLogarithm ? convertRootToPower(line.left) : line.left;
  const [source, other] = left.kind === kind ? [left, line.right] : [line.right, left];
  if (source.kind !== kind || other.kind === kind) return null;
  const { base } = source;
  const [exponent, power] =
    source.kind === 'power' ? [source.exponent, other] : [other, source.argument];
  const converted = isToLogarithm
    ? createEquation(createLogarithm(base, power), exponent)
    : createEquation(createPower(base, exponent), power);
  const derivation = new Derivation(problem.learner, line);
  derivation.addStep({
    line: converted,
    // A variable base is taken to be positive, which the verifier cannot assume.
    relation: containsVariable(base) ? 'start' : 'equivalent',
    text: LOGARITHM_TEXT.convertForm,
    parameters: { base, exponent, power },
  });
  return { derivation, topicIds: ['logarithms'] };
}

export const FORM_CONVERSION_METHOD: LineMethod = {
  instructions: [
    LOGARITHMIC_FORM,
    EXPONENTIAL_FORM,
    createInstruction('exponential, change, statement, statements'),
    LOGARITHM_WORDS,
    TEXTBOOK_WORDS,
  ],
  solveLine: convertForm,
};
