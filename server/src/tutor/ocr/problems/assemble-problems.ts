/** Picks the problems among a page's blocks, orders them, and gives each its label and instruction. */
import { getCenterY, getOverlapY, getUnion, sortByLeft, type Box } from '../box';
import { findMinimum, splitAtBoundaries } from '../collections';
import type { Segment } from './segments';
import {
  formatInstruction,
  hasNotation,
  hasProse,
  isQuestion,
  startsWithInstruction,
} from './text-roles';

export interface PageProblem extends Box {
  label: string;
  text: string;
}

/** Orders `blocks` row by row, each row from the left. */
function sortByRows(blocks: readonly Segment[]): Segment[] {
  const fromTop = blocks.toSorted((first, second) => first.top - second.top);
  return splitAtBoundaries(
    fromTop,
    (previous, current) => getOverlapY(previous, current) <= 0,
  ).flatMap(sortByLeft);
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
    if (!parent?.label) return block;
    const label = { number: parent.label.number, letter: block.label.letter };
    if (parent.label.letter) return { ...block, label };
    stems.add(parent);
    return { ...block, label, text: `${formatInstruction(parent.text)} ${block.text}`.trim() };
  });
  return resolved.filter((block) => !stems.has(block));
}

function isInstruction({ label, text }: Segment): boolean {
  if (label?.number || !startsWithInstruction(text) || isQuestion(text)) return false;
  const isGivenValue = /\b(?:when|if|for|given|si|para|cuando) [a-z] = /.test(text);
  return !hasNotation(text)
    ? !label || !/\d/.test(text)
    : isGivenValue && /each|cada|following/.test(text);
}

function isUnlabelledProblem({ text }: Segment): boolean {
  if (!hasProse(text)) return hasNotation(text);
  return isQuestion(text) ? /\d/.test(text) || text.length > 20 : startsWithInstruction(text);
}

function selectProblems(blocks: readonly Segment[]): Segment[] {
  const labelled = blocks.filter(({ label, text }) => label && /[\p{L}\d]/u.test(text));
  const unlabelled = blocks.filter((block) => !block.label && isUnlabelledProblem(block));
  if (labelled.length <= unlabelled.length / 2) return [...labelled, ...unlabelled];
  // On a numbered page, other notation is an example or the learner's work, unless it stands in a
  // column of problems and only its label was unreadable.
  const isInColumn = (block: Segment): boolean =>
    labelled.some((problem) => Math.abs(problem.left - block.left) < block.digitHeight);
  return [...labelled, ...unlabelled.filter((block) => !hasProse(block.text) && isInColumn(block))];
}

function formatLabel({ label }: Segment): string {
  return `${label?.number ?? ''}${label?.letter ?? ''}`;
}

function compareLabels(first: Segment, second: Segment): number {
  return formatLabel(first).localeCompare(formatLabel(second), 'en', { numeric: true });
}

function hasDistinctLabels(problems: readonly Segment[]): boolean {
  const labels = new Set(problems.map(formatLabel));
  return labels.size === problems.length && !labels.has('');
}

function sortProblems(problems: readonly Segment[]): Segment[] {
  return hasDistinctLabels(problems) ? problems.toSorted(compareLabels) : sortByRows(problems);
}

/**
 * Returns the problems in reading order, each with the instruction that applies to it. Where the
 * labels give the order, an instruction holds until the next one, also across a column break.
 */
function pairWithInstructions(
  problems: readonly Segment[],
  instructions: readonly Segment[],
): [Segment, Segment | undefined][] {
  const pairs = sortProblems(problems).map((problem): [Segment, Segment | undefined] => [
    problem,
    findHeading(problem, instructions),
  ]);
  if (!hasDistinctLabels(problems)) {
    const sections = [...new Set(pairs.map(([, instruction]) => instruction))];
    return sections.flatMap((section) =>
      sortProblems(pairs.filter((pair) => pair[1] === section).map(([problem]) => problem)).map(
        (problem): [Segment, Segment | undefined] => [problem, section],
      ),
    );
  }
  const started = new Set<Segment>();
  return pairs.map(([problem, instruction]) => {
    if (instruction) started.add(instruction);
    return [problem, [...started].at(-1)];
  });
}

function formatProblem({ text }: Segment, instruction: Segment | undefined): string {
  const problemText = text
    .replace(/^_ /, (blank) => (/^_ [-+×÷=]/.test(text) ? blank : ''))
    .replace(/(?<=[^=] ?[?.\d]) _$/, '');
  const standsAlone = startsWithInstruction(text) || (hasProse(text) && isQuestion(text));
  if (!instruction || standsAlone) return problemText;
  return `${formatInstruction(instruction.text)} ${problemText}`.trim();
}

export function assembleProblems(sourceBlocks: readonly Segment[]): PageProblem[] {
  const blocks = resolveParts(sourceBlocks);
  const instructions = blocks.filter(isInstruction);
  const problems = selectProblems(blocks.filter((block) => !instructions.includes(block)));
  return pairWithInstructions(problems, instructions).map(([problem, instruction], index) => ({
    ...getUnion([problem]),
    label: formatLabel(problem) || String(index + 1),
    text: formatProblem(problem, instruction),
  }));
}
