import type { Diagram, DiagramOfType } from '../../diagrams/diagram-schema';
import { COUNTING_TEXT } from '../../locales/elementary/counting';
import type { RuleText, TextParameters } from '../../locales/rule-text';
import { createRational } from '../../math/builders';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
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

function addResultStep(
  derivation: Derivation,
  value: number,
  content: { text: RuleText; parameters: TextParameters; diagram: Diagram },
): void {
  const result = createRational(value);
  derivation.addStep({
    ...content,
    line: result,
    changedNodes: [result],
    parameters: { ...content.parameters, result },
  });
}

export function countOn(derivation: Derivation, first: number, second: number): void {
  const [start, added] = [Math.max(first, second), Math.min(first, second)];
  derivation.addStep({
    line: createFact('+', [start, added], 0).left,
    text: first === second ? COUNTING_TEXT.showCounters : COUNTING_TEXT.startWithLarger,
    parameters: { start },
    diagram: createCounters('tenFrames', [start]),
  });
  addResultStep(derivation, start + added, {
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
  addResultStep(derivation, start - removed, {
    text: COUNTING_TEXT.countBack,
    parameters: { start, removed, counts: listCounts(start, removed, -1) },
    diagram: createCounters('tenFrames', [start], removed),
  });
}

export function countGroups(derivation: Derivation, groupCount: number, size: number): void {
  const sizes = Array<number>(groupCount).fill(size);
  const diagram = createCounters('array', sizes);
  derivation.addStep({
    line: createFact('+', sizes, 0).left,
    text: COUNTING_TEXT.makeRows,
    parameters: { groupCount, size },
    diagram,
  });
  addResultStep(derivation, groupCount * size, {
    text: COUNTING_TEXT.skipCount,
    parameters: { size, counts: listCounts(0, groupCount, size) },
    diagram,
  });
}

export function shareCounters(derivation: Derivation, total: number, groupCount: number): void {
  const size = total / groupCount;
  addResultStep(derivation, size, {
    text: COUNTING_TEXT.share,
    parameters: { total, groupCount },
    diagram: createCounters('groups', Array<number>(groupCount).fill(size)),
  });
}

const BEFORE = '(?<before>before|antes del?|前面?|पहले)';
const AFTER = '(?:after|despues del?|后面?|बाद)';

export const NEIGHBOUR_METHOD = createTemplateMethod(
  [
    `(?:what |which )?(?:number )?(?:comes |is )?(?:just |right )?(?:${BEFORE}|${AFTER}) {number}`,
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
    const derivation = new Derivation(
      learner,
      createFact(isBefore ? '−' : '+', [start, 1], end).left,
    );
    addResultStep(derivation, end, {
      text: isBefore ? COUNTING_TEXT.findPrevious : COUNTING_TEXT.findNext,
      parameters: { start },
      diagram: {
        type: 'numberLine',
        points: [start, end].map((point) => ({
          value: point,
          label: String(point),
          isOpen: false,
        })),
        jumps: [{ from: start, to: end, label: isBefore ? '−1' : '+1' }],
        intervals: [],
      },
    });
    return { derivation, topicIds: ['counting'] };
  },
);
