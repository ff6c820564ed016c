import type { Learner } from '../../learner';
import type { Line } from '../../math/expression';
import type { DraftAnswer } from '../../solution';
import type { TopicId } from '../../topics/topic-catalog';
import type { Derivation } from './derivation';
import type { Random } from './random';

/** Lowercase phrases, in any language, that all ask for the same thing. */
export type Instruction = readonly string[];

export interface Problem {
  learner: Learner;
  /** The whole normalized text. */
  sourceText: string;
  /** `sourceText` without accents on vowels, neutral phrases at its ends, or a rounding request. */
  text: string;
  /** From a request such as "Round to the nearest tenth". */
  decimalPlaces: number | null;
}

/** A problem that is one line of math between known instruction phrases. */
export interface LineProblem extends Problem {
  line: Line;
  /** From "solve for y" or "find x". */
  targetVariable: string | null;
  hasInstruction(instruction: Instruction): boolean;
}

export interface MethodResult {
  derivation: Derivation;
  topicIds: TopicId[];
  /** TeX of the problem as understood. Defaults to the line of a `LineProblem`, else to its prose. */
  problemMarkup?: string | null;
  /** Defaults to the derivation's last line, rounded when the problem asks for it. */
  answer?: Pick<DraftAnswer, 'values' | 'text' | 'markup'> & {
    /** Set when the method itself has honoured `Problem.decimalPlaces`. */
    isRounded?: boolean;
  };
  /** Plain text appended to the default answer, such as "cm²". */
  unit?: string;
  /** The substitution that confirmed the answer. */
  checkLine?: Line;
}

/** Returns null, or throws an `unsupported` MathError, when the problem is not of its kind. */
export interface LineMethod {
  /** The method is tried only when these cover every phrase around the line that is not neutral. */
  instructions: readonly Instruction[];
  acceptsTargetVariable?: boolean;
  solveLine(problem: LineProblem): MethodResult | null;
}

/** Must return null unless it has understood every word and number of the text. */
export type TextMethod = (problem: Problem) => MethodResult | null;

/** Returns a problem with tidy numbers, as text in the learner's language, that the solver takes. */
export type Generator = (random: Random, learner: Learner) => string;

/** One directory of the solver. */
export interface Area {
  lineMethods: readonly LineMethod[];
  textMethods: readonly TextMethod[];
  generators: Partial<Record<TopicId, Generator>>;
}
