/** Picks the problems among a page's blocks, and gives each its label and instruction. */
import { getCenterY, getUnion, sortByTop, type Box } from '../box';
import { findMinimum } from '../collections';
import { compareLabels, formatLabel, hasDistinctLabels, orderProblems } from './numbering';
import type { Segment } from './segments';
import {
  formatInstruction,
  hasNotation,
  hasProse,
  isGarbled,
  isQuestion,
  isSentence,
  splitSentences,
  startsWithInstruction,
} from './text-roles';

export interface PageProblem extends Box {
  label: string;
  text: string;
}

interface InstructedProblem extends Segment {
  instruction: Segment | undefined;
}

/** Returns the nearest of `candidates` that is above `block` or beside it, and not at its right. */
function findHeading(block: Segment, candidates: readonly Segment[]): Segment | undefined {
  const preceding = candidates.filter(
    (candidate) => candidate.top < getCenterY(block) && candidate.left < block.right,
  );
  return findMinimum(
    preceding,
    (candidate) => block.top - candidate.top + 0.05 * Math.abs(block.left - candidate.left),
  );
}

/** Gives "a)" the number of the block that it is under, and that block's text as its stem. */
function resolveParts(blocks: readonly Segment[]): Segment[] {
  const numbered = blocks.filter(({ label }) => label?.number);
  const stems = new Set<Segment>();
  const resolved = blocks.map((block) => {
    if (!block.label || block.label.number !== null) return block;
    const parent = findHeading(block, numbered);
    if (!parent?.label || block.left < parent.left - block.digitHeight) return block;
    const label = { number: parent.label.number, letter: block.label.letter };
    if (parent.label.letter) return { ...block, label };
    stems.add(parent);
    const stem = /[.:?：。।]$/.test(parent.text) ? parent.text : `${parent.text}:`;
    return { ...block, label, text: parent.text ? `${stem} ${block.text}` : block.text };
  });
  return resolved.filter((block) => !stems.has(block));
}

function isInstruction({ label, text }: Segment): boolean {
  if (!startsWithInstruction(text) || isQuestion(text)) return false;
  if (label) return label.number === null && !/\d/.test(text);
  if (!hasNotation(text)) return true;
  return /\b(?:each|following|cada)\b.* (?:when|if|for|given|si|para|cuando) [a-z] = /.test(text);
}

function isUnlabelledProblem({ text }: Segment): boolean {
  if (isGarbled(text)) return false;
  if (!hasProse(text)) return hasNotation(text);
  if (isQuestion(text)) return /\d/.test(text) || isSentence(text);
  return (/\d/.test(text) || hasNotation(text)) && splitSentences(text).some(startsWithInstruction);
}

/** A lettered heading, or a numbered tip on a page with a second numbered list, asks nothing. */
function isLabelledProblem(block: Segment, blocks: readonly Segment[]): boolean {
  const { label, text } = block;
  if (!label) return false;
  if (/\d/.test(text) || hasNotation(text) || isQuestion(text)) return true;
  const numbered = blocks.filter((other) => other.label?.number);
  return label.number !== null && hasDistinctLabels(numbered) && hasProse(text);
}

function selectProblems(blocks: readonly Segment[]): Segment[] {
  const labelled = blocks.filter((block) => isLabelledProblem(block, blocks));
  const unlabelled = blocks.filter((block) => !block.label && isUnlabelledProblem(block));
  if (unlabelled.length > labelled.length * (labelled.length < 3 ? 1 : 2)) {
    return [...labelled, ...unlabelled];
  }
  // On a numbered page, other notation is an example or the learner's work, unless it takes the
  // place of a number that is missing.
  const labels = new Set(labelled.map(formatLabel));
  const isInColumn = ({ left, digitHeight }: Segment): boolean =>
    labelled.some(
      (problem) => left > problem.left - digitHeight && left < problem.textLeft + digitHeight,
    );
  const candidates = unlabelled.filter((block) => isInColumn(block) && /\d/.test(block.text));
  const recovered = orderProblems([...labelled, ...candidates]).filter(
    (problem) =>
      problem.label &&
      !labels.has(formatLabel(problem)) &&
      candidates.some(({ top, left }) => top === problem.top && left === problem.left),
  );
  return [...labelled, ...recovered];
}

/** Returns the problems in reading order, each with the instruction that applies to it. */
function assignInstructions(
  problems: readonly Segment[],
  instructions: readonly Segment[],
): InstructedProblem[] {
  const assigned = [undefined, ...sortByTop(instructions)].flatMap((instruction) =>
    orderProblems(
      problems.filter((problem) => findHeading(problem, instructions) === instruction),
    ).map((problem) => ({ ...problem, instruction })),
  );
  if (!hasDistinctLabels(assigned)) return assigned;
  // Where the labels give the order, an instruction holds until the next, also past a column break.
  const started = new Set<Segment>();
  return assigned.sort(compareLabels).map((problem) => {
    if (problem.instruction) started.add(problem.instruction);
    return { ...problem, instruction: [...started].at(-1) };
  });
}

/** Removes a line for the answer before or after the problem, which is not a blank inside it. */
function removeAnswerLine(text: string): string {
  return text.replace(/^_ (?![-+×÷·=<>])/, '').replace(/(?<=[\d)?.]) ?_$/, '');
}

function formatProblem({ text, instruction }: InstructedProblem): string {
  const standsAlone = startsWithInstruction(text) || isSentence(text);
  const prefix = instruction && !standsAlone ? formatInstruction(instruction.text) : '';
  return `${prefix} ${removeAnswerLine(text)}`.trim();
}

export function assembleProblems(sourceBlocks: readonly Segment[]): PageProblem[] {
  const blocks = resolveParts(sourceBlocks);
  const instructions = blocks.filter(isInstruction);
  const problems = selectProblems(blocks.filter((block) => !instructions.includes(block)));
  return assignInstructions(problems, instructions).map((problem, index) => ({
    ...getUnion([problem]),
    label: formatLabel(problem) || String(index + 1),
    text: formatProblem(problem),
  }));
}
