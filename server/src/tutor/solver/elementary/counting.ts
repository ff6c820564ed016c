import Fraction from 'fraction.js';
import type { Diagram, DiagramOfType } from '../../diagrams/diagram-schema';
import { COUNTING_TEXT } from '../../locales/elementary/counting';
import { createRational } from '../../math/builders';
import { createNumberLine } from '../arithmetic/diagrams';
import { addResultStep, createCalculation } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';

function createCounters(
  layout: DiagramOfType<'counters'>['layout'],
  counts: number[],
  removedCount = 0,
): Diagram {
  return { type: 'counters', layout, groups: counts.map((count) => ({ count, removedCount })) };
}

/** Lists the `length` numbers after `start`. */
function listCounts(start: number, length: number, increment = 1): string {
  return Array.from({ length }, (_item, index) => start + (index + 1) * increment).join(', ');
}

export function countOn(derivation: Derivation, first: number, second: number): void {
  const [start, added] = [Math.max(first, second), Math.min(first, second)];
  derivation.addStep({
    line: createCalculation('+', [start, added]),
    text: first === second ? COUNTING_TEXT.showCounters : COUNTING_TEXT.startWithLarger,
    parameters: { start },
    diagram: createCounters('tenFrames', [start]),
  });
  addResultStep(derivation, createRational(start + added), {
    text: COUNTING_TEXT.countOn,
    parameters: { start, added, counts: listCounts(start, added) },
    diagram: createCounters('tenFrames', [start, added]),
  });
}

export function countBack(derivation: Derivation, start: number, removed: number): void {
  derivation.addStep({
    line: derivation.line,
    text: COUNTING_TEXT.showCounters,
    parameters: { start },
    diagram: createCounters('tenFrames', [start]),
  });
  addResultStep(derivation, createRational(start - removed), {
    text: COUNTING_TEXT.countBack,
    parameters: { start, removed, counts: listCounts(start, removed, -1) },
    diagram: createCounters('tenFrames', [start], removed),
  });
}

export function countGroups(derivation: Derivation, groupCount: number, size: number): void {
  const sizes = Array<number>(groupCount).fill(size);
  const diagram = createCounters('array', sizes);
  derivation.addStep({
    line: createCalculation('+', sizes),
    text: COUNTING_TEXT.makeRows,
    parameters: { groupCount, size },
    diagram,
  });
  addResultStep(derivation, createRational(groupCount * size), {
    text: COUNTING_TEXT.skipCount,
    parameters: { size, counts: listCounts(0, groupCount, size) },
    diagram,
  });
}

export function shareCounters(derivation: Derivation, total: number, groupCount: number): void {
  const size = total / groupCount;
  addResultStep(derivation, createRational(size), {
    text: COUNTING_TEXT.share,
    parameters: { total, groupCount },
    diagram: createCounters('groups', Array<number>(groupCount).fill(size)),
  });
}

const BEFORE = '(?<before>before|antes del?|前面?|पहले)';
const AFTER = '(?:after|despues del?|后面?|बाद)';

export const NEIGHBOUR_METHOD = createTemplateMethod(
  [
    `(?:what |which |write the )?(?:number )?(?:that )?(?:comes |is )?(?:just |right )?(?:${BEFORE}|${AFTER}) {number}`,
    `(?:que )?numero (?:va |viene |esta )?(?:${BEFORE}|${AFTER}) {number}`,
    `{number}(?:${BEFORE}|${AFTER})的?[1一]?个?数`,
    `{number} (?:के|से) (?:ठीक )?(?:${BEFORE}|${AFTER})(?: कौन(?:-| )सी संख्या आती है| क्या आता है| की संख्या)?`,
  ],
  (captures, { learner }) => {
    const { form, value } = parseNumeral(captures.number);
    if (form !== 'integer' || value.abs().gt(1e9)) return null;
    const start = value.valueOf();
    const isBefore = captures.before !== undefined;
    const end = isBefore ? start - 1 : start + 1;
    const derivation = new Derivation(learner, createCalculation(isBefore ? '−' : '+', [start, 1]));
    addResultStep(derivation, createRational(end), {
      text: isBefore ? COUNTING_TEXT.findPrevious : COUNTING_TEXT.findNext,
      parameters: { start },
      diagram: createNumberLine(
        [value, new Fraction(end)],
        [{ from: start, to: end, label: isBefore ? '−1' : '+1' }],
      ),
    });
    return { derivation, topicIds: ['counting'] };
  },
);
