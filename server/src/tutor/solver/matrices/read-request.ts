import { createDifference, createProduct, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import { getVariables } from '../../math/tree';
import { compileClause, createFillerTrimmer, RequestText } from '../core/request-text';
import type { ArrayValue } from './matrix';
import { replaceLiterals } from './read-literals';

/** Earlier phrases are taken first, since "dot product" contains "product". */
const OPERATION_CLAUSES = {
  unitVector: compileClause(
    '(?:a |un )?(?:unit vector|vector unitario)',
    '单位向量',
    '(?:मात्रक|इकाई) सदिश',
  ),
  dotProduct: compileClause(
    '(?:dot|scalar|inner) product',
    'producto (?:punto|escalar)',
    '点积|点乘|数量积|内积',
    'अदिश गुणनफल|डॉट गुणनफल',
  ),
  crossProduct: compileClause(
    '(?:cross|vector) product',
    'producto (?:cruz|vectorial)',
    '叉积|叉乘|向量积',
    'सदिश गुणनफल|क्रॉस गुणनफल',
  ),
  magnitude: compileClause('magnitude|length|norm|magnitud|módulo|norma|模长?|परिमाण'),
  determinant: compileClause('determinants?|determinante|行列式|सारणिक'),
  inverse: compileClause('(?:multiplicative )?inverse|invert|inversa|逆矩阵|逆|व्युत्क्रम|प्रतिलोम'),
  transpose: compileClause('transpose|trans?puesta|traspuesta|转置|परिवर्त'),
  eigenvalues: compileClause(
    'eigen ?values?|valores propios|autovalores|特征值|(?:आइगेन|अभिलाक्षणिक)(?: मान|$)',
  ),
  reducedForm: compileClause(
    'rref|reduced (?:row[- ])?echelon form|row[- ]reduc(?:e|tion)|gauss[- ]jordan(?: elimination)?',
    'forma escalonada reducida|reduce por filas|reducción por filas|行最简形|行化简|पंक्ति समानयन',
  ),
  echelonForm: compileClause('(?:row[- ])?echelon form|forma escalonada|行阶梯形|सोपानक रूप'),
};
const ARITHMETIC_CLAUSES = {
  sum: compileClause('add|sum|addition|suma|之和|योग|जोड़िए'),
  difference: compileClause('subtract|difference|subtraction|resta|diferencia'),
  product: compileClause('multiply|product|multiplication|multiplica|producto|乘积|गुणनफल|गुणा'),
};

export type Operation = keyof typeof OPERATION_CLAUSES;

export interface MatrixRequest {
  /** Null when the expression itself is to be worked out. */
  operation: Exclude<Operation, 'dotProduct' | 'crossProduct'> | null;
  expression: Expression;
  /** The values of the expression's variables. */
  operands: Map<string, ArrayValue>;
  usesRowReduction: boolean;
}

const HAS_LITERAL = /\[\s*\[|\[[^\]]*;|[<⟨〈〈([][-\d\s./()]+,|(?<![a-z])[jk](?![a-z])/;
const DEFINITION = /(?<![\w^])(?<name>[a-z])\s*=\s*(?<literal>m_\d+)(?!\d|\s*[-+*×^]|\s*m_)/i;
const LIST_SEPARATOR = compileClause('and|(?<= )y(?= )|[,;]|与|和|और|तथा');
const IGNORED_CLAUSE = compileClause(
  'if (?:it exists|possible)|if not possible, explain why the operation cannot be performed',
  'indicate if the operation is undefined|si existe',
  'determinant notation(?= to)|(?:the answer|it) using standard unit vectors|use the formula(?= to)',
  String.raw`(?:^|given )(?:matrix|matrices|vectors?) [a-z](?: and [a-z])?(?=,)|vectors [a-z] and [a-z] are given|det ?\([a-z]\) ?= ?(?=det)`,
  '(?:in|with|that has) the (?:same )?direction (?:of|as)|en la (?:misma )?dirección de',
  String.raw`\b[2-5] ?[x×] ?[2-5](?= matri)`,
);
const FILLER_TRIMMER = createFillerTrimmer(
  `matrix, matrices, vector, vectors, let, for, where, to, in, into, put, reduce, perform, operation, operations, its, be, are, or, scalar,
   indicated, requested, on, square, cofactor expansion, expansion by minors, expanding by minors, along the first row, gaussian elimination,
   a matrix, matriz, vectores, sea, sean, dada, dadas, dados, para,
   矩阵, 向量, 的, 设, 化为, 方向, आव्यूह, सदिश`,
);

/** Spells out "AB" as a product of operands, and "det(A)" and "‖v‖" with bars. */
function parseFragment(fragment: string, names: Map<string, string>): Expression | null {
  const text = fragment
    .replace(/det\s*(\([^()]*\)|\w+)/g, '|$1|')
    .replace(/‖|\|\|/g, '|')
    .replace(/(?<= )x(?= )/g, (letter) => (names.has(letter) ? letter : '×'))
    .replace(/m_\d+|(?<!\^\(?)[a-z]/gi, (name) =>
      names.has(name) ? ` ${names.get(name)} ` : name,
    );
  return tryParseExpression(text);
}

function takeKeys<Key extends string>(request: RequestText, clauses: Record<Key, RegExp>): Key[] {
  return (Object.keys(clauses) as Key[]).filter((key) => request.takeClauses(clauses[key]));
}

/** Joins two listed operands, as in "the product of A and B", by the operation that is named. */
function joinOperands(
  [first, second, ...others]: Expression[],
  names: string[],
): Expression | null {
  const [name, ...otherNames] = names;
  if (!first || others.length > 0) return null;
  const notation = name === 'crossProduct' ? 'cross' : 'dot';
  if (name === 'dotProduct' || name === 'crossProduct') {
    if (second) return createProduct([first, second], notation);
    return first.kind === 'product' && first.notation === notation ? first : null;
  }
  if (!second) return first;
  if (otherNames.length > 0) return null;
  if (name === 'sum') return createSum([first, second]);
  if (name === 'difference') return createDifference(first, second);
  return name === 'product' ? createProduct([first, second]) : null;
}

export function readMatrixRequest(problemText: string): MatrixRequest | null {
  if (!HAS_LITERAL.test(problemText)) return null;
  const unaccented = problemText.replace(/\\(?:vec|hat|overrightarrow)\s*\{?([a-z])\}?/gi, '$1');
  const { text, literals } = replaceLiterals(unaccented);
  if (literals.size === 0) return null;

  const request = new RequestText(text);
  const names = new Map<string, string>();
  for (let definition; (definition = request.takeClause(DEFINITION));) {
    if (names.has(definition.name ?? '')) return null;
    names.set(definition.name ?? '', definition.literal ?? '');
  }
  request.takeClauses(IGNORED_CLAUSE);
  const operations = takeKeys(request, OPERATION_CLAUSES);
  const arithmeticNames = takeKeys(request, ARITHMETIC_CLAUSES);
  const usesRowReduction = operations.join() === 'inverse,reducedForm';
  const [operation = null, ...otherOperations] = operations;
  if (otherOperations.length > 0 && !usesRowReduction) return null;

  // Without a name or an operation, "3(2,5)" may be a product with a decimal comma.
  const isNamed = operation !== null || names.size > 0 || /vector/i.test(problemText);
  if (!isNamed && /\(-?\d+,\d+\)/.test(problemText)) return null;

  request.takeClauses(LIST_SEPARATOR);
  const fragments = request.getFragments(FILLER_TRIMMER);
  const operandTexts = fragments.length > 0 ? fragments : [...names.keys()];
  const operands = operandTexts.flatMap((fragment) => parseFragment(fragment, names) ?? []);
  if (operands.length < operandTexts.length) return null;
  const isVectorProduct = operation === 'dotProduct' || operation === 'crossProduct';
  const expression = joinOperands(operands, isVectorProduct ? [operation] : arithmeticNames);
  if (!expression || !getVariables(expression).some((name) => literals.has(name))) return null;
  return {
    operation: isVectorProduct ? null : operation,
    expression,
    operands: literals,
    usesRowReduction,
  };
}
