/** Joins segments that continue each other, such as the lines of a word problem. */
import { getCenterX, getOverlapX, getOverlapY, getUnion, sortByTop } from '../box';
import { findMinimum } from '../collections';
import type { Segment } from './segments';
import { hasNotation, hasProse, isQuestion, isSentence, startsWithInstruction } from './text-roles';

/** In digit heights. */
const MAX_LINE_GAP = 1.35;
const MAX_DISPLAY_GAP = 3;

const SENTENCE_END = /[.?!:。？।]$/;

function isSystemOfEquations(block: Segment, segment: Segment): boolean {
  const lastLine = block.text.split(/[:.] /).at(-1) ?? '';
  const areEquations = [lastLine, segment.text].every(
    (text) => !hasProse(text) && /[a-z].* = \S|= .*[a-z]/.test(text),
  );
  const variables = new Set(`${lastLine}${segment.text}`.match(/[a-z]/g));
  return block.label !== null && variables.size > 1 && areEquations;
}

function continuesBlock(block: Segment, segment: Segment): boolean {
  const { digitHeight } = block;
  const gap = (segment.top - block.bottom) / digitHeight;
  const isCentered = Math.abs(getCenterX(segment) - getCenterX(block)) < digitHeight;
  const isAligned =
    segment.left > block.left - digitHeight || (isCentered && hasProse(segment.text));
  if (segment.label || gap > MAX_DISPLAY_GAP || !isAligned) return false;
  if (!segment.isLegible && (!block.label || SENTENCE_END.test(block.text))) return false;
  if (!hasProse(block.text)) {
    const isUnfinished = /[-+×÷]$/.test(block.text);
    return gap < MAX_LINE_GAP && (isUnfinished || isSystemOfEquations(block, segment));
  }
  if (!hasProse(segment.text) && (hasNotation(segment.text) || block.text.endsWith(':'))) {
    // Notation under a numbered sentence belongs to it. Under an instruction it is a problem.
    const awaitsNotation = !hasNotation(block.text) && !isQuestion(block.text);
    return (
      block.label !== null &&
      (awaitsNotation || (!SENTENCE_END.test(block.text) && gap < MAX_LINE_GAP))
    );
  }
  const isSameSize = Math.abs(segment.digitHeight - digitHeight) < 0.2 * digitHeight;
  const isIndented = block.label !== null && segment.left > block.textLeft - digitHeight;
  if (startsWithInstruction(segment.text) && !isIndented && !/\d/.test(block.text)) {
    if (!startsWithInstruction(block.text)) return false;
  }
  const isUnfinished = !SENTENCE_END.test(block.text);
  const isCaption = !SENTENCE_END.test(segment.text) && !isSentence(segment.text);
  if (isCaption && /[?？]$/.test(block.text)) return false;
  if (block.label && isUnfinished) return gap < 1.5 * MAX_LINE_GAP;
  // A title is short and has no final punctuation.
  const isTitle = !block.label && isUnfinished && block.right < segment.right - 8 * digitHeight;
  return gap < MAX_LINE_GAP && (isSameSize || isIndented) && !isTitle;
}

function appendSegment(block: Segment, segment: Segment): Segment {
  const separator = isSystemOfEquations(block, segment) && !block.text.endsWith(',') ? ', ' : ' ';
  return { ...block, ...getUnion([block, segment]), text: block.text + separator + segment.text };
}

/** Notation that is centered on the page can lie wholly at the right of a short stem above it. */
function isDisplayUnder(block: Segment, segment: Segment, segments: readonly Segment[]): boolean {
  const hasNeighbour = segments.some(
    (other) => other.left > block.right && getOverlapY(other, block) > 0,
  );
  return (
    block.label !== null &&
    hasProse(block.text) &&
    segment.left > block.left &&
    segment.top > block.bottom &&
    !hasNeighbour
  );
}

export function joinIntoBlocks(segments: readonly Segment[]): Segment[] {
  const blocks: Segment[] = [];
  for (const segment of sortByTop(segments)) {
    const blocksAbove = blocks.filter(
      (block) => getOverlapX(block, segment) > 0 || isDisplayUnder(block, segment, segments),
    );
    const nearest = findMinimum(blocksAbove, (block) => -block.bottom);
    if (nearest && continuesBlock(nearest, segment)) {
      blocks[blocks.indexOf(nearest)] = appendSegment(nearest, segment);
    } else if (segment.isLegible || segment.label || startsWithInstruction(segment.text)) {
      blocks.push(segment);
    }
  }
  return blocks;
}
