import { createProduct, createRational, createSum, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { copySign, removeSign } from '../arithmetic/signs';
import type { Answer } from '../core/answers';
import { createTerm } from '../core/term';
import type { Vector } from './cells';
import { formatArrayTex, type ArrayValue, type Cells } from './matrix';

export function createArrayAnswer(kind: ArrayValue['kind'], nodes: Cells): Answer {
  const formatRows = (format: (cell: Expression) => string): string[] =>
    nodes.map((row) => row.map(format).join(', '));
  const nestRows = (rows: string[]): string => `[[${rows.join('], [')}]]`;
  const [asciiRows, textRows] = [formatRows(formatAscii), formatRows((cell) => formatText(cell))];
  return {
    values: [kind === 'matrix' ? nestRows(asciiRows) : `[${asciiRows.join()}]`],
    text: kind === 'matrix' ? nestRows(textRows) : `⟨${textRows.join()}⟩`,
    markup: formatArrayTex(kind, nodes),
  };
}

/** Writes a vector answer with the unit vectors i, j and k. */
export function createUnitTermAnswer(components: Vector): Answer {
  const terms = components.flatMap((node, index) => {
    const name = createVariable('ijk'.charAt(index));
    const coefficient = getExactValue(node);
    if (coefficient)
      return isZero(coefficient)
        ? []
        : [createTerm({ coefficient, factors: [name] }, { createNumeral: () => removeSign(node) })];
    return [copySign(node, createProduct([removeSign(node), name]))];
  });
  const sum = terms.length > 0 ? createSum(terms) : createRational(0);
  return {
    values: createArrayAnswer('vector', [components]).values,
    text: formatText(sum),
    markup: formatTex(sum),
  };
}

export function createTextAnswer(text: string, ...values: string[]): Answer {
  return { values, text, markup: null };
}
