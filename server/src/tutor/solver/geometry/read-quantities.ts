import { createConstant, createProduct } from '../../math/builders';
import { tryParseExpression } from '../../math/parse';
import { evaluateNumeric } from '../../verifier/evaluate';
import { assertSupported } from '../core/assert-supported';
import { parseCapture } from '../core/template';
import { findQuantities, type Quantity, type QuantityMatch } from '../units/quantity';
import { readUnitAt } from '../units/read-unit';
import type { Measure } from './shape';

/** A quantity whose number may have π, a root or a variable. */
export type Size = Omit<Quantity, 'value'>;
type SizeMatch = Omit<QuantityMatch, 'value'>;

export interface GivenMeasure {
  measure: Measure;
  quantity: Size;
}

const IRRATIONAL_SIZE = /(?<![\w./^)])\d*(?:sqrt\(\d+\)|√\d+)(?![\d./^(])|\(\(\d+ ?π\)\/\d+\)/g;
const RADIANS = String.raw`\(?\d*\.?\d* ?π(?:/\d+)?\)?(?:/\d+)?\.?(?: rad(?:ians?|ianes)?\b)?|[\d./]+ rad(?:ians?|ianes)?\b`;
const DEGREES = String.raw`(?<degrees>[\d.]+) ?(?:°|degrees|grados|度)`;
const ANGLE_NAME = '(?:(?:central )?angle|angulo(?: central)?|圆心角|(?:केंद्रीय )?कोण|θ)';
const ANGLE_DESCRIPTION = '(?: θ| of the sector| subtended at the cent(?:er|re))';
const COPULA = '(?:of|is|measures|measuring|de|=|[为是])';
const CENTRAL_ANGLE = new RegExp(
  `${ANGLE_NAME}${ANGLE_DESCRIPTION}? ?${COPULA}? ?(?:${DEGREES}|(?<radians>${RADIANS}))`,
  'i',
);

/** Takes the central angle of a sector out of `text`. It has no unit of length. */
export function extractAngle(text: string): {
  text: string;
  givens: GivenMeasure[];
  isInDegrees: boolean;
} {
  const { degrees, radians } = CENTRAL_ANGLE.exec(text)?.groups ?? {};
  const node = tryParseExpression(degrees ?? radians?.replace(/\.?(?: rad.*)?$/i, '') ?? '');
  if (!node)
    return {
      text: text.replace(/in (?:degrees|radians)/i, ''),
      givens: [],
      isInDegrees: /degrees/i.test(text),
    };
  assertSupported(
    evaluateNumeric(node) <= (degrees ? 360 : 2 * Math.PI + 1e-9),
    'at most one full turn',
  );
  return {
    text: text.replace(CENTRAL_ANGLE, ''),
    givens: [{ measure: 'angle', quantity: { node, unit: [] } }],
    isInDegrees: degrees !== undefined,
  };
}

/** Extends a number that is followed by π, as in "25π cm²". */
function includePi(quantity: QuantityMatch, text: string): SizeMatch {
  const piText =
    quantity.unit.length === 0 ? /^ ?(?:π|pi\b)/.exec(text.slice(quantity.end))?.[0] : undefined;
  if (!piText) return quantity;
  const piEnd = quantity.end + piText.length;
  const { unit, end } = readUnitAt(text, piEnd + Number(text[piEnd] === ' ')) ?? {
    unit: [],
    end: piEnd,
  };
  return { ...quantity, node: createProduct([quantity.node, createConstant('pi')]), unit, end };
}

/** Finds the quantities of `text`, with π included, and those that `expressionPattern` matches. */
export function findLengths(text: string, expressionPattern = IRRATIONAL_SIZE): SizeMatch[] {
  const expressions = [...text.matchAll(expressionPattern)].map(
    ({ 0: expression, index: start }) => {
      const expressionEnd = start + expression.length;
      const { unit, end } = readUnitAt(text, expressionEnd + 1) ?? { unit: [], end: expressionEnd };
      return { node: parseCapture(expression), unit, start, end };
    },
  );
  return findQuantities(text)
    .filter(({ start }) => !expressions.some((match) => match.start <= start && start < match.end))
    .map((quantity) => includePi(quantity, text))
    .concat(expressions)
    .sort((first, second) => first.start - second.start);
}
