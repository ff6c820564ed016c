import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsNode } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { createTemplateMethod, parseCapture } from '../core/template';
import { dividePolynomialExpression, type DivisionRequest } from '../polynomials/division-method';
import { writePower } from '../polynomials/polynomial-tree';
import { isImaginaryUnit, isRoot } from '../radicals/radicand';
import { parseExpressionList } from './parse-operands';
import { getExpressionTopicIds, isAlgebraic, simplifyAlgebraically } from './simplify-expression';

/** A heading that repeats what the sentence after it asks for. */
const HEADING =
  '(?:(?:(?:add|subtract|add or subtract|multiply|divide) (?:the|each) (?:polynomial|monomial)s?|(?:and )?combine (?:any )?like terms|(?:multiply|divide)(?=\\W+find the)) )?(?:find the )?';

const OPERAND_NAMES =
  '(?: (?:the following(?: (?:expression|[a-z]+nomial)s)?|the (?:expression|[a-z]+nomial)s))?';

function simplifyOperation(expression: Expression, problem: Problem): MethodResult | null {
  const derivation = new Derivation(problem.learner, expression);
  simplifyAlgebraically(derivation);
  return {
    derivation,
    topicIds: getExpressionTopicIds(expression).concat('like-terms').slice(0, 1),
    problemMarkup: formatTex(expression, [], problem.learner.language),
  };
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

function createOperationMethod(
  templates: string[],
  solve: (first: Expression, second: Expression, problem: Problem) => MethodResult | null,
): TextMethod {
  return createTemplateMethod(templates, (captures, problem) => {
    const [first, second] = [
      parseCapture(captures.first?.trim()),
      parseCapture(captures.second?.trim()),
    ];
    return areAlgebraicOperands([first, second]) ? solve(first, second, problem) : null;
  });
}

function createDivisionMethod(templates: string[], request: DivisionRequest): TextMethod {
  return createOperationMethod(templates, (dividend, divisor, problem) => {
    const quotient = createQuotient(dividend, divisor);
    const result = dividePolynomialExpression(quotient, request, problem);
    if (!result) return request === 'long' ? simplifyOperation(quotient, problem) : null;
    return request === 'remainder' ? result : { ...result, problemMarkup: formatTex(quotient) };
  });
}

const DIVIDED = '{first} (?:is )?divided by {second}';

function createListMethod(
  template: string,
  join: (operands: Expression[]) => Expression,
): TextMethod {
  return createTemplateMethod(
    [`${HEADING}${template}${OPERAND_NAMES} (?<list>.+)`],
    ({ list = '' }, problem) => {
      const operands = parseExpressionList(list);
      return operands.length > 1 && areAlgebraicOperands(operands)
        ? simplifyOperation(join(operands), problem)
        : null;
    },
  );
}

const raiseOperand = createTemplateMethod(
  [
    '(?:square|(?<cube>cube))(?: of| (?:the|each) (?:binomial|monomial))? {base}',
    '(?:cuadrado|(?<cube>cubo)) de {base}',
  ],
  ({ base: text, cube }, problem) => {
    const base = parseCapture(text);
    if (/complet/i.test(problem.sourceText)) return null;
    // In "Square each monomial. (3x)²" the exponent already stands for the verb.
    const isRaised = base.kind === 'power' && base.base.kind !== 'variable';
    return areAlgebraicOperands([base]) && !isRaised
      ? simplifyOperation(writePower(base, cube ? 3 : 2), problem)
      : null;
  },
);

const subtractWithSum = createTemplateMethod(
  [
    '(?:subtract|take) {second} from the sum of {first} and {firstAddend}',
    '(?:subtract|take) the sum of {second} and {secondAddend} from {first}',
    'from {first} (?:subtract|take) the sum of {second} and {secondAddend}',
    'from the sum of {first} and {firstAddend} (?:subtract|take) {second}',
  ],
  ({ first, firstAddend, second, secondAddend }, problem) => {
    const [minuends, subtrahends] = [
      [first, firstAddend],
      [second, secondAddend],
    ].map((texts) => texts.filter(Boolean).map(parseCapture));
    return minuends && subtrahends && areAlgebraicOperands([...minuends, ...subtrahends])
      ? simplifyOperation(createDifference(createSum(minuends), createSum(subtrahends)), problem)
      : null;
  },
);

const negateOperand = createTemplateMethod(
  ['opposite of the (?:binomial|trinomial|polynomial) {operand}'],
  ({ operand }, problem) => simplifyOperation(createNegation(parseCapture(operand)), problem),
);

const RESULT_VERB = 'to (?:get|give|make|produce|obtain|leave)(?: it equal to| a remainder of)?';

export const SENTENCE_METHODS: readonly TextMethod[] = [
  createOperationMethod(
    [
      `${HEADING}(?:subtract|take) {second} from {first}`,
      `(?:what|how much) (?:must|should) be added to {second} ${RESULT_VERB} {first}`,
      `(?:what|how much) (?:must|should) be (?:subtracted|taken(?: away)?) from {first} ${RESULT_VERB} {second}`,
      `${HEADING}difference (?:of|between) {first} and {second}`,
      'difference of the polynomials find the difference of {first} and {second}',
      'from {first} (?:subtract|take) {second}',
      'by how much does {first} exceed {second}',
      'excess of {first} over {second}',
      'resta {second} de {first}',
      'de {first} resta {second}',
      '从{first}中?减去{second}',
      '{first} में से {second} (?:को )?(?:घटाइए|घटाओ|घटाएँ)',
    ],
    (first, second, problem) => simplifyOperation(createDifference(first, second), problem),
  ),
  createOperationMethod(
    [
      `${HEADING}(?:sum of|add)${OPERAND_NAMES} {first} (?:and|to) {second}`,
      'suma (?:de )?{first} (?:y|con) {second}',
      '{first}[与和]{second}的和',
      '{first} और {second} (?:का योग|को जोड़िए)',
    ],
    (first, second, problem) => simplifyOperation(createSum([first, second]), problem),
  ),
  createOperationMethod(
    [
      `${HEADING}(?:product of|multiply)${OPERAND_NAMES} {first} (?:and|by) {second}`,
      'multiplica (?<first>[^×]+)×(?<second>[^×]+)',
      '{first}[与和]{second}的积',
      '{first} और {second} का गुणनफल',
    ],
    (first, second, problem) => simplifyOperation(createProduct([first, second]), problem),
  ),
  createDivisionMethod(
    [
      '(?:use long division to |arrange and )?divide {first} by {second}(?: using long division)?',
      `(?:use long division to find the )?quotient(?: and(?: the)? remainder)? when ${DIVIDED}`,
      `${HEADING}quotient of {first} and {second}`,
      DIVIDED,
      'divide {first} por {second}',
      'divide (?<first>[^÷]+)÷(?<second>[^÷]+)',
      '{first} को {second} से भाग(?: दीजिए| दो| दें)?',
    ],
    'long',
  ),
  createDivisionMethod(
    [
      'use synthetic division to divide {first} by {second}',
      'divide {first} by {second} using synthetic division',
      `use synthetic division to find the quotient(?: and(?: the)? remainder)?(?: when)? ${DIVIDED}`,
    ],
    'synthetic',
  ),
  createDivisionMethod(
    [
      `(?:use the remainder theorem to find the )?remainder(?: when)? (?:[a-z]\\([a-z]\\)\\s?=\\s?)?${DIVIDED}`,
    ],
    'remainder',
  ),
  raiseOperand,

  negateOperand,
  subtractWithSum,
  createListMethod('(?:add|sum of)', createSum),
  createListMethod('(?:multiply|product of)', createProduct),
];
