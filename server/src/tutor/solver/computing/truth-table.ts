import type { Diagram } from '../../diagrams/diagram-schema';
import { OPERATOR_RULES, TRUTH_TABLE_TEXT } from '../../locales/computing/truth-tables';
import { Derivation } from '../core/derivation';
import { createTableDiagram } from '../core/table-diagram';
import { createTemplateMethod } from '../core/template';
import type { MethodResult, Problem } from '../core/method';
import {
  formatBoolean,
  parseBooleanExpression,
  type BinaryOperator,
  type BooleanExpression,
} from './boolean-expression';

const MAX_VARIABLE_COUNT = 4;

/** The outputs for the inputs 00, 01, 10 and 11. */
const OUTPUTS: Record<BinaryOperator, string> = {
  and: '0001',
  or: '0111',
  xor: '0110',
  nand: '1110',
  nor: '1000',
  implies: '1101',
  iff: '1001',
};

/** The same operators as arithmetic on 0 and 1, for the check. */
const POLYNOMIALS: Record<BinaryOperator, (a: number, b: number) => number> = {
  and: (a, b) => a * b,
  or: (a, b) => a + b - a * b,
  xor: (a, b) => (a - b) ** 2,
  nand: (a, b) => 1 - a * b,
  nor: (a, b) => (1 - a) * (1 - b),
  implies: (a, b) => 1 - a + a * b,
  iff: (a, b) => 1 - (a - b) ** 2,
};

function getOperands(expression: BooleanExpression): BooleanExpression[] {
  if (expression.operator === 'variable') return [];
  return expression.operator === 'not' ? [expression.operand] : [expression.left, expression.right];
}

/** Lists the distinct subexpressions, operands first. */
function listParts(expression: BooleanExpression): BooleanExpression[] {
  const parts = [...getOperands(expression).flatMap(listParts), expression];
  return [...new Map(parts.map((part) => [formatBoolean(part), part])).values()];
}

function evaluateRow(expression: BooleanExpression, names: string[], row: string): number {
  if (expression.operator === 'variable') return Number(row[names.indexOf(expression.name)]);
  const [a = 0, b = 0] = getOperands(expression).map((operand) => evaluateRow(operand, names, row));
  return expression.operator === 'not' ? 1 - a : POLYNOMIALS[expression.operator](a, b);
}

function solveTruthTable(expression: BooleanExpression, { learner }: Problem): MethodResult | null {
  const parts = listParts(expression);
  const names = parts.flatMap((part) => (part.operator === 'variable' ? [part.name] : [])).sort();
  if (names.length > MAX_VARIABLE_COUNT || expression.operator === 'variable') return null;
  const rows = Array.from({ length: 2 ** names.length }, (_item, index) =>
    index.toString(2).padStart(names.length, '0'),
  );
  const columns = new Map(names.map((name, index) => [name, rows.map((row) => row.charAt(index))]));
  // A phone has room for the inputs, the operands and one result.
  const createTable = (labels: string[]): Diagram | undefined => {
    const headers = [...new Set([...names, ...labels])];
    const cells = rows.map((_row, index) =>
      headers.map((header) => columns.get(header)?.[index] ?? ''),
    );
    return createTableDiagram(headers, cells, {
      columnIndex: labels.length > 0 ? headers.length - 1 : null,
    });
  };

  const derivation = new Derivation(learner);
  const problemMarkup = formatBoolean(expression, 'tex');
  derivation.addStep({
    markup: problemMarkup,
    text: TRUTH_TABLE_TEXT.listInputs,
    parameters: { rowCount: rows.length },
    diagram: createTable([]),
  });
  let column: string[] = [];
  for (const part of parts) {
    const { operator } = part;
    if (operator === 'variable') continue;
    const labels = getOperands(part).map((operand) => formatBoolean(operand));
    const inputs = rows.map((_row, index) =>
      parseInt(labels.map((label) => columns.get(label)?.[index]).join(''), 2),
    );
    column = inputs.map((input) => (operator === 'not' ? '10' : OUTPUTS[operator]).charAt(input));
    columns.set(formatBoolean(part), column);
    derivation.addStep({
      markup: `\\highlight{${formatBoolean(part, 'tex')}}`,
      text: TRUTH_TABLE_TEXT.fillColumn,
      parameters: { part: formatBoolean(part), rule: OPERATOR_RULES[operator] },
      diagram: createTable([...labels, formatBoolean(part)]),
      claim: column.join() === rows.map((row) => evaluateRow(part, names, row)).join(),
    });
  }
  const tableRows = rows.map((row, index) => [...row, column[index]].join(' & ')).join(' \\\\ ');
  const markup = `\\begin{array}{${'c'.repeat(names.length)}|c}${names.join(' & ')} & ${problemMarkup} \\\\ \\hline ${tableRows}\\end{array}`;
  return {
    derivation,
    topicIds: ['boolean-logic'],
    problemMarkup,
    answer: { values: column, text: column.join(', '), markup },
  };
}

export const TRUTH_TABLE_METHOD = createTemplateMethod(
  [
    '(?:(?:make|draw|write|build|create|construct|complete|generate) (?:an? |the )?|an? )?truth table(?: for| of)?(?: the (?:expression|statement))? (?<expression>.+)',
    '(?:(?:haz|construye|escribe|elabora) (?:la |una ))?tabla de (?:la )?verdad(?: de| para)? (?<expression>.+)',
    '(?:写出|列出|画出)?(?<expression>.+?)的真值表',
    '(?<expression>.+?) (?:की|के लिए) (?:सत्य|सत्यता|सत्यमान) (?:सारणी|तालिका)(?: बनाइए| बनाओ| लिखिए)?',
    '(?<expression>.+?) truth table',
  ],
  ({ expression = '' }, problem) => solveTruthTable(parseBooleanExpression(expression), problem),
);
