import { MAPPING_TEXT } from '../../locales/functions/mappings';
import { createDifference, createRational } from '../../math/builders';
import { substituteVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createYesNoAnswer, type Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { isExactZero } from './exact-zero';
import { formatCallTex, type Subject } from './finding';
import { answerInverse } from './inverse';

const SAMPLE_INPUTS = [
  0,
  ...Array.from({ length: 12 }, (_item, index) => [index + 1, -index - 1]).flat(),
];

function hasEqualOutputs(
  { expression, variable }: Subject,
  first: number,
  second: number,
): boolean {
  const difference = createDifference(
    substituteVariable(expression, variable, createRational(first)),
    substituteVariable(expression, variable, createRational(second)),
  );
  return isExactZero(difference);
}

function findEqualOutputs(subject: Subject): [first: number, second: number] | null {
  const { expression, variable } = subject;
  const inputsByOutput = new Map<number, number>();
  for (const input of SAMPLE_INPUTS) {
    const output = evaluateNumeric(expression, { [variable]: input });
    const earlierInput = inputsByOutput.get(output);
    if (earlierInput !== undefined) {
      return hasEqualOutputs(subject, earlierInput, input) ? [earlierInput, input] : null;
    }
    if (Number.isFinite(output)) inputsByOutput.set(output, input);
  }
  return null;
}

/** Answers yes when the function has an inverse, and no when two sampled inputs have equal outputs. */
export function decideOneToOne(derivation: Derivation, subject: Subject): Answer | null {
  const { language } = derivation.learner;
  if (subject.restriction) return null;
  const inputs = findEqualOutputs(subject);
  if (inputs) {
    const markup = inputs
      .map((input) => formatCallTex(subject.name, createRational(input)))
      .join(' = ');
    derivation.addStep({
      markup,
      text: MAPPING_TEXT.showEqualOutputs,
      parameters: { first: inputs[0], second: inputs[1] },
    });
    return createYesNoAnswer(false, language);
  }
  if (!answerInverse(derivation, subject)) return null;
  derivation.addStep({ text: MAPPING_TEXT.showOneInput });
  return createYesNoAnswer(true, language);
}
