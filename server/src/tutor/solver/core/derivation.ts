import type { Diagram } from '../../diagrams/diagram-schema';
import type { Learner } from '../../learner';
import type { RuleText, TextParameters } from '../../locales/rule-text';
import { createDecimal, createRational, type Numeric } from '../../math/builders';
import type { Expression, Line, Statement, StepRelation } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { readNumeral } from './numeral';

const MAX_STEP_COUNT = 120;

export interface StepContent {
  text: RuleText;
  parameters?: TextParameters;
  /** Nodes of the step's line to highlight, matched by identity. */
  changedNodes?: Expression[];
  diagram?: Diagram;
  /** A topic that this step uses, added after the method's own topics. */
  topicId?: TopicId;
  /** Marks a step that only tidies notation. It is hidden when the line reads as before. */
  isCosmetic?: boolean;
}

/** A step that replaces the current line. */
export interface LineStep extends StepContent {
  line: Line;
  /** Defaults to `equivalent`. `start` begins a new chain, such as a formula or a sub-problem. */
  relation?: Exclude<StepRelation, 'auxiliary'> | 'start';
  /** The line that `relation` refers to, when it is not the previous one. */
  comparedLine?: Line;
  /** TeX to show instead of `line`, for example with units. It must say the same as `line`. */
  markup?: string;
  /** For a `start` step: the result of an independent check of the new line. */
  claim?: Statement | boolean;
}

/** A step that leaves the current line as it is: a side calculation, a fact or a table. */
export interface NoteStep extends StepContent {
  /** TeX. Defaults to the claim, or to an empty board. */
  markup?: string;
  /** A statement for the verifier, or the result of the method's own independent check. */
  claim?: Statement | boolean;
}

export type SolverStep = LineStep | NoteStep;

function usesOnlyDecimals(line: Line): boolean {
  const hasForm = (...forms: string[]): boolean =>
    containsNode(line, (node) => forms.includes(readNumeral(node)?.form ?? ''));
  return hasForm('decimal') && !hasForm('fraction', 'mixed');
}

/** The steps of a solution in progress, and its current line. */
export class Derivation {
  readonly steps: SolverStep[] = [];
  /** Whether results are written as decimals. Initially true for a problem written in decimals. */
  prefersDecimals: boolean;
  private currentLine: Line | null;

  constructor(
    readonly learner: Learner,
    readonly startLine: Line | null = null,
  ) {
    this.currentLine = startLine;
    this.prefersDecimals = startLine !== null && usesOnlyDecimals(startLine);
  }

  get line(): Line {
    if (!this.currentLine) throw new Error('The derivation has no line yet');
    return this.currentLine;
  }

  addStep(step: SolverStep): void {
    if (this.steps.length === MAX_STEP_COUNT) {
      throw new MathError('unsupported', `The solution exceeds ${MAX_STEP_COUNT} steps`);
    }
    this.steps.push(step);
    if ('line' in step) this.currentLine = step.line;
  }

  addSteps(steps: readonly SolverStep[]): void {
    for (const step of steps) this.addStep(step);
  }

  /** Writes `value` in the problem's own style: as a decimal or as a fraction. */
  createNumeral(value: Numeric): Expression {
    return this.prefersDecimals ? createDecimal(value) : createRational(value);
  }
}
