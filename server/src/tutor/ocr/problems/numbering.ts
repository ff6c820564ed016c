/** Orders problems, and repairs the labels that their neighbours contradict. */
import { getOverlapY, sortByLeft, sortByTop } from '../box';
import { findMinimum, splitAtBoundaries } from '../collections';
import type { Segment } from './segments';

export function formatLabel({ label }: Segment): string {
  return `${label?.number ?? ''}${label?.letter ?? ''}`;
}

export function hasDistinctLabels(problems: readonly Segment[]): boolean {
  const labels = new Set(problems.map(formatLabel));
  return labels.size === problems.length && !labels.has('');
}

export function compareLabels(first: Segment, second: Segment): number {
  return formatLabel(first).localeCompare(formatLabel(second), 'en', { numeric: true });
}

function sortByRows(problems: readonly Segment[]): Segment[] {
  return splitAtBoundaries(
    sortByTop(problems),
    (previous, current) => getOverlapY(previous, current) <= 0,
  ).flatMap(sortByLeft);
}

function sortByColumns(problems: readonly Segment[]): Segment[] {
  return splitAtBoundaries(
    sortByLeft(problems),
    (previous, current) => current.left - previous.left > 5 * current.digitHeight,
  ).flatMap(sortByTop);
}

function getNumber(problem: Segment | undefined): number {
  return problem?.label?.number ?? NaN;
}

function countConsecutivePairs(problems: readonly Segment[]): number {
  return problems.filter(
    (problem, index) => getNumber(problem) === getNumber(problems[index - 1]) + 1,
  ).length;
}

function repairLabel(problem: Segment, index: number, problems: readonly Segment[]): Segment {
  if (problem.label?.letter) return problem;
  const getNeighbour = (offset: number): number => getNumber(problems[index + offset]) - offset;
  // Two neighbours must agree. A label that was read gives way only to those on both its sides.
  const offsetPairs = problem.label
    ? [[-1, 1]]
    : [
        [-1, 1],
        [-1, -2],
        [1, 2],
      ];
  const number = offsetPairs
    .map((offsets) => offsets.map(getNeighbour))
    .find(([first, second]) => first === second)?.[0];
  return number && number > 0 ? { ...problem, label: { number, letter: null } } : problem;
}

/** Reads by rows or by columns, whichever the labels follow. */
export function orderProblems(problems: readonly Segment[]): Segment[] {
  const orders = [sortByRows(problems), sortByColumns(problems)];
  const ordered = findMinimum(orders, (order) => -countConsecutivePairs(order)) ?? [];
  return ordered.map(repairLabel);
}
