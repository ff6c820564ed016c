import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from './instructions';
import type { Instruction, MethodResult, Problem, TextMethod } from './method';
import { PhraseTrimmer } from './phrases';

/** A text split into known phrases and whatever stands between them, such as a list of numbers. */
export interface PhraseReading {
  remainder: string;
  hasInstruction(instruction: Instruction): boolean;
}

export function createPhraseReader(
  instructions: readonly Instruction[],
): (text: string) => PhraseReading {
  const trimmer = new PhraseTrimmer([...NEUTRAL_INSTRUCTIONS, CONNECTIVES, ...instructions]);
  return (text) => {
    const { remainder, phrases } = trimmer.trimPhrases(text);
    return {
      remainder,
      hasInstruction: (instruction) => phrases.some((phrase) => instruction.includes(phrase)),
    };
  };
}

/**
 * Creates a method for texts that have a phrase of `required`, and otherwise only phrases of
 * `optional`, around one operand. `solve` must read all of `remainder`.
 */
export function createPhraseMethod(
  { required, optional = [] }: { required: Instruction[]; optional?: Instruction[] },
  solve: (reading: PhraseReading, problem: Problem) => MethodResult | null,
): TextMethod {
  const requiredPhrases = required.flat();
  const readPhrases = createPhraseReader([...required, ...optional]);
  return (problem) => {
    const text = problem.text.toLowerCase();
    if (!requiredPhrases.some((phrase) => text.includes(phrase))) return null;
    const reading = readPhrases(problem.text);
    const isRequested = required.some((instruction) => reading.hasInstruction(instruction));
    return isRequested ? solve(reading, problem) : null;
  };
}
