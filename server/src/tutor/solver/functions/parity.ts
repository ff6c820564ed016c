import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FEATURE_TEXT, FEATURE_WORDS } from '../../locales/functions/features';
import {
  createDifference,
  createNegation,
  createProduct,
  createRational,
  createVariable,
} from '../../math/builders';
import type { Expression, FunctionName } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import {
  containsVariable,
  getChildren,
  getVariables,
  mapChildren,
  substituteVariable,
} from '../../math/tree';
import { findBreakpoints, getIntervalSamples } from '../../verifier/critical-points';
import { createEstimate, isEstimate } from '../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { splitTerm } from '../core/term';
import { addEvaluation } from '../expressions/substitution';
import { isLogarithm } from '../logarithms/rules';
import { createForm } from '../symbolic/create-form';
import { getFormKey, scaleForm } from '../symbolic/form';
import { expandForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { isExactZero } from './exact-zero';
import { createWordAnswer, formatCallTex, type Subject } from './finding';

type Sign = 1 | -1;

const TOLERANCE = 1e-9;
const BREAKPOINT_TOLERANCE = 1e-6;
/** The sign by which each function's output changes when its input is negated. */
const CALL_SIGNS: Partial<Record<FunctionName, Sign>> = {
  abs: 1,
  cos: 1,
  sec: 1,
  sin: -1,
  tan: -1,
  csc: -1,
  cot: -1,
};
/** Whole inputs find the excluded values that spoil a symmetry. */
const SAMPLE_INPUTS = [
  0.13, 0.37, 0.5, 0.81, 1.29, 2.71, 4.43, 9.17, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
];

/** Adds the poles and corners of the function, and an input in each interval between them. */
function listInputs({ expression, variable }: Subject): number[] {
  const breakpoints = findBreakpoints(expression, variable, {});
  return [
    ...SAMPLE_INPUTS,
    ...breakpoints.map(({ value }) => value),
    ...getIntervalSamples(breakpoints),
  ];
}

/** Tests for an input at which the output at -x differs from `sign` times the output at x. */
function hasCounterexample(subject: Subject, sign: Sign): boolean {
  const { expression, variable } = subject;
  return listInputs(subject).some((input) => {
    const output = evaluateNumeric(expression, { [variable]: input });
    const mirrored = evaluateNumeric(expression, { [variable]: -input });
    return Math.abs(mirrored - sign * output) > TOLERANCE * Math.max(1, Math.abs(output));
  });
}

/** Gives the operands u and -u of an even or odd operation one sign, so that |1 - x| matches |x - 1|. */
function normalizeSigns(expression: Expression): Expression {
  const node = mapChildren(expression, normalizeSigns);
  const isOddRoot = node.kind === 'root' && node.index % 2 === 1;
  const sign = node.kind === 'call' ? CALL_SIGNS[node.name] : isOddRoot && -1;
  const [operand] = getChildren(node);
  if (!sign || !operand) return node;
  const form = expandForm(createForm(operand));
  const opposite = scaleForm(form, -1);
  if (getFormKey(form) <= getFormKey(opposite)) return mapChildren(node, () => writeForm(form));
  return createProduct([createRational(sign), mapChildren(node, () => writeForm(opposite))]);
}

/** Proves that f(-x) is `sign` times f(x) wherever both are defined. */
function hasSymmetry({ expression, variable }: Subject, sign: Sign): boolean {
  const mirror = (node: Expression): Expression =>
    substituteVariable(node, variable, createNegation(createVariable(variable)));
  const { factors } = splitTerm(expression);
  const [logarithm] = factors.length === 1 ? factors.filter(isLogarithm) : [];
  // The logarithms of reciprocals are opposites.
  const difference =
    logarithm && sign === -1 && !containsVariable(logarithm.base)
      ? createDifference(
          createProduct([mirror(logarithm.argument), logarithm.argument]),
          createRational(1),
        )
      : createDifference(mirror(expression), createProduct([createRational(sign), expression]));
  return isExactZero(normalizeSigns(difference));
}

/** The normal form cancels factors, so it does not show an excluded input whose opposite is allowed. */
function hasSymmetricBreakpoints({ expression, variable }: Subject): boolean {
  const values = findBreakpoints(expression, variable, {}).map(({ value }) => value);
  return values.every((value) =>
    values.some((other) => Math.abs(value + other) < BREAKPOINT_TOLERANCE),
  );
}

/** Returns null when there is neither a proof of a symmetry nor a counterexample to both. */
function findParity(subject: Subject): 'even' | 'odd' | 'both' | 'neither' | null {
  if (hasCounterexample(subject, 1) && hasCounterexample(subject, -1)) return 'neither';
  if (!hasSymmetricBreakpoints(subject)) return null;
  if (!hasSymmetry(subject, 1)) return hasSymmetry(subject, -1) ? 'odd' : null;
  if (isExactZero(subject.expression)) return 'both';
  return hasCounterexample(subject, -1) ? 'even' : null;
}

function hasAsymmetricDomain(subject: Subject): boolean {
  const { expression, variable } = subject;
  return listInputs(subject).some((input) => {
    const outputs = [input, -input].map((value) =>
      evaluateNode(expression, { [variable]: createEstimate(value) }),
    );
    return outputs.includes('undefined') && outputs.some(isEstimate);
  });
}

export function answerParity(derivation: Derivation, subject: Subject): Answer | null {
  const { name, variable, expression, restriction } = subject;
  if (restriction || getVariables(expression).some((other) => other !== variable)) return null;
  const isDomainAsymmetric = hasAsymmetricDomain(subject);
  const parity = isDomainAsymmetric ? 'neither' : findParity(subject);
  if (!parity) return null;
  const input = createVariable(variable);
  const argument = createNegation(input);
  const label = formatCallTex(name, argument);
  const result = addEvaluation(derivation, {
    expression,
    values: new Map([[variable, argument]]),
    label,
    text: EXPRESSION_TEXT.applyFunction,
    parameters: { name, parameter: variable, argument },
  });
  const narratedParity = parity === 'both' ? 'even' : parity;
  const relation = { even: '=', odd: '= -', neither: '\\ne \\pm' }[narratedParity];
  // Cancelling can hide an excluded input, so the result may read like the function itself.
  derivation.addStep(
    isDomainAsymmetric
      ? { text: FEATURE_TEXT.asymmetricDomain }
      : {
          markup: `${formatTex(result)} ${relation} ${formatCallTex(name, input)}`,
          text: FEATURE_TEXT[narratedParity],
          parameters: { name, variable },
        },
  );

  return createWordAnswer(parity, FEATURE_WORDS[parity], derivation);
}
