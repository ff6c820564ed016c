import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createDifference, createProduct, createQuotient, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsNode, getChildren } from '../../math/tree';
import { assertDefined } from '../core/assert-defined';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { LOWEST_TERMS, OPERATION_INSTRUCTIONS, SOLVE } from '../core/instructions';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readPositiveVariables, removeAssumptions } from '../core/read-assumptions';
import { createProseReader, getProseText } from '../core/read-prose';
import { createTemplateMethod, parseCapture } from '../core/template';
import { dividePolynomialExpression, isImproperDivision } from '../polynomials/division-method';
import { writePower } from '../polynomials/polynomial-tree';
import { areIdentical } from '../polynomials/powers';
import { isImaginaryUnit, isRoot } from '../radicals/radicand';
import { ASSIGNMENT, evaluateExpression } from './evaluate-method';
import { TEXTBOOK_WORDS } from './instructions';
import { OPERATION_WORDS, readOperation } from './operation-phrases';
import { parseNamedExpression } from './parse-operands';
import { NAMED_OPERAND } from './property-requests';
import { getExpressionTopicIds, isAlgebraic, simplifyAlgebraically } from './simplify-expression';

function simplifyOperation(expression: Expression, problem: Problem): MethodResult {
  assertDefined(expression);
  const derivation = new Derivation(problem.learner, expression);
  const problemMarkup = formatTex(expression, [], problem.learner.language);
  const division = dividePolynomialExpression(expression, 'long', problem);
  if (division) return { ...division, problemMarkup };
  simplifyAlgebraically(derivation, {
    positiveVariables: readPositiveVariables(problem.sourceText, expression),
  });
  if (derivation.steps.length === 0 && expression.kind === 'quotient') {
    assertSupported(!isImproperDivision(expression), 'The long division has no reduced remainder');
    derivation.addStep({ line: expression, text: EXPRESSION_TEXT.alreadySimplest });
  }
  const [topicId = 'like-terms'] = getExpressionTopicIds(expression);
  return { derivation, topicIds: [topicId], problemMarkup };
}

/** Single letters are refused, since "the sum of a and b" asks for a translation. */
function areAlgebraicOperands(operands: Expression[]): boolean {
  const isSymbolic = (node: Expression): boolean =>
    node.kind === 'variable' || isRoot(node) || isImaginaryUnit(node);
  // In "4 times 5x + 2" the multiplier may apply to the whole sum.
  const hasSpokenProduct = (operand: Expression): boolean =>
    operand.kind === 'sum' &&
    containsNode(operand, (node) => node.kind === 'product' && node.notation === 'cross');
  return (
    operands.some((operand) => containsNode(operand, isSymbolic) && operand.kind !== 'variable') &&
    operands.every((operand) => isAlgebraic(operand) && !hasSpokenProduct(operand))
  );
}

/** Tests for "Square each monomial: (3x)²" and "the opposite: -(x + 1)", whose line may already show the operation. */
function repeatsOperation(expression: Expression, operand: Expression): boolean {
  const [child] = getChildren(expression);
  if (expression.kind !== operand.kind || !child || !areIdentical(child, operand)) return false;
  return operand.kind === 'power'
    ? operand.base.kind !== 'variable'
    : operand.kind === 'negation' && operand.operand.kind === 'sum';
}

const UNLINKED_PRODUCTS = /^(?!.*\b(?:and|by|together|pairs?)\b).*\b(?:multiply|product)/i;

/** In "Multiply each: 2x(x + 1), 3(x - 2)" every item is an exercise of its own. */
function isUnexpandedProduct(operand: Expression): boolean {
  const product = operand.kind === 'negation' ? operand.operand : operand;
  return product.kind === 'product' && product.factors.some(({ kind }) => kind === 'sum');
}

const OPERATION_CUE =
  /add|sum|total|subtract|take|differ|exce|than|crease|diminish|multipl|product|divid|quotient|square|cube|double|twice|triple|opposite|reciprocal/i;
/** These known words ask about an operand, or for another form of it. */
const OTHER_REQUESTS = [
  /^is\b/i,
  /\bcomplet(?:e|ing) the square/i,
  /\bas (?:a|the) (?:sum|product|difference|quotient|square|cube)/i,
  /\b(?:exponents?|powers?|bases?|index|(?:real|imaginary) parts?)\b/i,
  /\b(?:(?<!like |each )terms?|variables?) (?:of|in)\b/i,
];
const COLLECTION_WORDS = createInstruction('combine, collect, like terms, similar terms');

const readProse = createProseReader([
  OPERATION_WORDS,
  ...OPERATION_INSTRUCTIONS,
  TEXTBOOK_WORDS,
  LOWEST_TERMS,
  COLLECTION_WORDS,
]);

/** Answers an English request that names operations on its operands: "Subtract 2x from the sum of x and 5". */
function answerOperationRequest(problem: Problem): MethodResult | null {
  const text = removeAssumptions(getProseText(problem));
  if (
    !OPERATION_CUE.test(text) ||
    [...OTHER_REQUESTS, NAMED_OPERAND].some((pattern) => pattern.test(text))
  )
    return null;
  const prose = readProse(text);
  const assignments = prose.fragments.filter((fragment) => ASSIGNMENT.test(fragment));
  const fragments = prose.fragments.filter((fragment) => !assignments.includes(fragment));
  const operands = fragments.map(parseNamedExpression);
  if (prose.hasInstruction(SOLVE) || !areAlgebraicOperands(operands)) return null;
  const expression = readOperation(
    assignments.reduce((rest, assignment) => rest.replace(assignment, ''), text),
    fragments,
  );
  if (!expression || operands.some((operand) => repeatsOperation(expression, operand))) return null;
  if (UNLINKED_PRODUCTS.test(text) && operands.every(isUnexpandedProduct)) return null;
  return assignments.length > 0
    ? evaluateExpression(expression, assignments, problem)
    : simplifyOperation(expression, problem);
}

function createOperationMethod(
  templates: string[],
  build: (first: Expression, second: Expression) => Expression,
): TextMethod {
  return createTemplateMethod(templates, ({ first, second = first }, problem) => {
    const operands = [parseCapture(first?.trim()), parseCapture(second?.trim())] as const;
    return areAlgebraicOperands([...operands])
      ? simplifyOperation(build(...operands), problem)
      : null;
  });
}

export const SENTENCE_METHODS: readonly TextMethod[] = [
  answerOperationRequest,
  createOperationMethod(
    [
      'resta {second} de {first}',
      'de {first} resta {second}',
      '从{first}中?减去{second}',
      '{first} में से {second} (?:को )?(?:घटाइए|घटाओ|घटाएँ)',
    ],
    createDifference,
  ),
  createOperationMethod(
    [
      'suma (?:de )?{first} (?:y|con) {second}',
      '{first}[与和]{second}的和',
      '{first} और {second} (?:का योग|को जोड़िए)',
    ],
    (first, second) => createSum([first, second]),
  ),
  createOperationMethod(
    [
      'multiplica (?<first>[^×]+)×(?<second>[^×]+)',
      '{first}[与和]{second}的积',
      '{first} और {second} का गुणनफल',
    ],
    (first, second) => createProduct([first, second]),
  ),
  createOperationMethod(
    [
      'divide {first} por {second}',
      'divide (?<first>[^÷]+)÷(?<second>[^÷]+)',
      '{first} को {second} से भाग(?: दीजिए| दो| दें)?',
    ],
    createQuotient,
  ),
  createOperationMethod(['cuadrado de {first}'], (base) => writePower(base, 2)),
  createOperationMethod(['cubo de {first}'], (base) => writePower(base, 3)),
];
