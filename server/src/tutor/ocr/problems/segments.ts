/** Splits lines where a new problem starts, and takes the label off each part. */
import { getOverlapY, getHeight, getUnion, type Box } from '../box';
import { splitAtBoundaries } from '../collections';
import { joinTokens } from '../recognition/format-notation';
import type { PositionedToken } from '../recognition/read-line';
import { isBoilerplate, removeMarks } from './text-roles';

/** "2a" is `{ number: 2, letter: 'a' }`. At least one of the two is set. */
export interface Label {
  number: number | null;
  letter: string | null;
}

/** The part of a line that belongs to at most one problem. */
export interface Segment extends Box {
  label: Label | null;
  /** Without the label. */
  text: string;
  textLeft: number;
  digitHeight: number;
  /** Illegible text is kept only as an instruction or a part of a labelled problem. */
  isLegible: boolean;
}

export interface LinePart {
  tokens: PositionedToken[];
  digitHeight: number;
  isLegible: boolean;
}

const LABEL_PATTERN =
  /^(?:(?:Q|#|No|Problem|Question|Exercise|Ejercicio|Problema|प्रश्न)\.?(\d{1,3})[.):]?|\(?(\d{1,3})?([a-l])?(?:[.,、]|\.?\)\.?))$/i;
const MAX_LABEL_TOKEN_COUNT = 4;

export function parseLabel(text: string): Label | null {
  const [, prefixedNumber, plainNumber, letter] = LABEL_PATTERN.exec(text) ?? [];
  const number = prefixedNumber ?? plainNumber;
  if (!number && !letter) return null;
  return { number: number ? Number(number) : null, letter: letter?.toLowerCase() ?? null };
}

/** Returns the longest label at the start of `tokens` that a space or the line's end follows. */
function findLabel(
  tokens: readonly PositionedToken[],
): { label: Label; tokenCount: number } | null {
  for (
    let tokenCount = Math.min(MAX_LABEL_TOKEN_COUNT, tokens.length);
    tokenCount > 0;
    tokenCount--
  ) {
    // The space stays between two numbers, or "No. 8" would take the 2 of "2 1/8".
    const text = tokens
      .slice(0, tokenCount)
      .map((token) => token.text)
      .join(' ')
      .replace(/(?<!\d) | (?!\d)/g, '');
    const next = tokens[tokenCount];
    const isDecimal = next?.kind === 'run' && !next.hasSpaceBefore && /^\d/.test(next.text);
    // "(3) + 4" and "(2)(5)" start with an operand.
    const isOperand =
      (next && /^[+×÷·=^]/.test(next.text)) ||
      (next && !next.hasSpaceBefore && text.startsWith('('));
    const label = parseLabel(text);
    if (label && !isOperand && !(isDecimal && !text.endsWith(')'))) return { label, tokenCount };
  }
  return null;
}

function startsProblem({ tokens, digitHeight }: LinePart, index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!previous || !token) return false;
  const gap = (token.left - previous.right) / digitHeight;
  const found = findLabel(tokens.slice(index));
  const labelEndIndex = index + (found?.tokenCount ?? 0);
  const followsOperator = /^[-+×÷·(]$/.test(previous.text);
  if (found && labelEndIndex < tokens.length && !followsOperator) {
    if (gap > 1.1 || (previous.text === '_' && gap > 0.3)) return true;
  }
  // In "3 + 4 = _ 5 + 6 = _", the blank after an equals sign ends the problem.
  return previous.text === '_' && tokens[index - 2]?.text === '=' && /^[\d(]/.test(token.text);
}

function createSegment({ tokens, digitHeight, isLegible }: LinePart, bareNumber?: number): Segment {
  const outer = bareNumber
    ? { label: { number: bareNumber, letter: null }, tokenCount: 1 }
    : findLabel(tokens);
  const inner = outer && !outer.label.letter ? findLabel(tokens.slice(outer.tokenCount)) : null;
  const part = inner?.label.number === null ? inner : null;
  const textTokens = tokens.slice((outer?.tokenCount ?? 0) + (part?.tokenCount ?? 0));
  const box = getUnion(tokens);
  return {
    ...box,
    label: outer && { number: outer.label.number, letter: (part ?? outer).label.letter },
    text: removeMarks(joinTokens(textTokens)),
    textLeft: textTokens[0]?.left ?? box.right,
    isLegible,
    digitHeight,
  };
}

/** In digit heights. */
const MAX_LABEL_DISTANCE = 14;

/** A label's problem is at its right or under it. The same line counts as nearer. */
function getLabelDistance(label: Segment, segment: Segment): number {
  if (segment.left < label.left - getHeight(label) || segment.bottom < label.top) return Infinity;
  const distance =
    Math.max(0, segment.left - label.right) + 2.5 * Math.max(0, -getOverlapY(segment, label));
  return distance / label.digitHeight;
}

/** Gives each label that stands alone to the nearest text, the closest pairs first. */
function attachDetachedLabels(segments: readonly Segment[]): Segment[] {
  const detachedLabels = new Set(segments.filter(({ label, text }) => label && text === ''));
  const texts = new Set(segments.filter(({ text }) => !isBoilerplate(text)));
  const pairs = [...detachedLabels]
    .flatMap((detached) =>
      [...texts].map((target) => ({
        detached,
        target,
        distance: getLabelDistance(detached, target),
      })),
    )
    .filter(({ target, distance }) => distance < MAX_LABEL_DISTANCE && !target.label)
    .sort((first, second) => first.distance - second.distance);

  const labelled: Segment[] = [];
  for (const { detached, target } of pairs) {
    if (!detachedLabels.has(detached) || !texts.has(target)) continue;
    detachedLabels.delete(detached);
    texts.delete(target);
    labelled.push({ ...target, ...getUnion([detached, target]), label: detached.label });
  }
  // A number that is left over may head lettered parts.
  return [...labelled, ...texts, ...detachedLabels];
}

/** Returns a leading number that has no punctuation but stands apart from the problem. */
function readBareNumber(tokens: readonly PositionedToken[], digitHeight: number): number | null {
  const [first, next] = tokens;
  if (first?.kind !== 'run' || !/^\d{1,3}$/.test(first.text)) return null;
  const standsApart =
    !next || (next.left - first.right > 0.8 * digitHeight && !/^[+×÷·=<>x]$/.test(next.text));
  return standsApart ? Number(first.text) : null;
}

/** Bare numbers are labels only on a page without other labels, and only when they count up. */
function findBareLabels(parts: readonly LinePart[]): Map<LinePart, number> {
  const labelledCount = parts.filter(({ tokens }) => findLabel(tokens)?.label.number).length;
  const numbers = new Map(
    parts.map((part) => [part, readBareNumber(part.tokens, part.digitHeight) ?? NaN]),
  );
  const values = [...numbers.values()].filter((number) => !Number.isNaN(number));
  const consecutive = [...numbers].filter(
    ([, number]) => values.includes(number - 1) || values.includes(number + 1),
  );
  return new Map(
    consecutive.length >= Math.max(3, 2 * labelledCount, 0.6 * values.length) ? consecutive : [],
  );
}

/** A label on an illegible line is believed only when the page has the number before or after it. */
function removeUncertainLabels(segments: readonly Segment[]): Segment[] {
  const numbers = new Set(segments.map(({ label }) => label?.number));
  const hasNeighbour = (number: number): boolean =>
    numbers.has(number - 1) || numbers.has(number + 1);
  return segments.filter(
    ({ label, isLegible }) => isLegible || !label || hasNeighbour(label.number ?? NaN),
  );
}

export function findSegments(lines: readonly LinePart[]): Segment[] {
  const parts = lines.flatMap((line) =>
    splitAtBoundaries(line.tokens, (_previous, _current, index) => startsProblem(line, index)).map(
      (tokens) => ({ ...line, tokens }),
    ),
  );
  const bareLabels = findBareLabels(parts);
  const segments = parts.map((part) => createSegment(part, bareLabels.get(part)));
  return attachDetachedLabels(removeUncertainLabels(segments));
}
