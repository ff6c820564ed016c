import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FEATURE_TEXT, FEATURE_WORDS } from '../../locales/functions/features';
import { createNegation, createVariable } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { getVariables, isNumber } from '../../math/tree';
import { findBreakpoints, getIntervalSamples } from '../../verifier/critical-points';
import { createEstimate, isEstimate } from '../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { addEvaluation } from '../expressions/substitution';
import { createWordAnswer, formatCallTex, type Subject } from './finding';

const TOLERANCE = 1e-9;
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

/** Tests that the output at -x is `sign` times the output at x, or that both are undefined. */
function hasSymmetry(subject: Subject, sign: 1 | -1): boolean {
  const { expression, variable } = subject;
  return listInputs(subject).every((input) => {
    const output = evaluateNumeric(expression, { [variable]: input });
    const mirrored = evaluateNumeric(expression, { [variable]: -input });
    if (Number.isNaN(output) && Number.isNaN(mirrored)) return true;
    return Math.abs(mirrored - sign * output) <= TOLERANCE * Math.abs(output);
  });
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
  const [isEven, isOdd] = [hasSymmetry(subject, 1), hasSymmetry(subject, -1)];
  if (isEven && isOdd && !isNumber(expression, 0)) return null;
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
  const parity = isEven ? 'even' : isOdd ? 'odd' : 'neither';
  const relation = { even: '=', odd: '= -', neither: '\\ne \\pm' }[parity];
  // Cancelling can hide an excluded input, so the result may read like the function itself.
  derivation.addStep(
    parity === 'neither' && hasAsymmetricDomain(subject)
      ? { text: FEATURE_TEXT.asymmetricDomain }
      : {
          markup: `${formatTex(result)} ${relation} ${formatCallTex(name, input)}`,
          text: FEATURE_TEXT[parity],
          parameters: { name, variable },
        },
  );
  const word = isEven && isOdd ? 'both' : parity;
  return createWordAnswer(word, FEATURE_WORDS[word], derivation);
}
