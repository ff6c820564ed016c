import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import { TERM_TEXT } from '../../locales/linear/terms';
import {
  createDifference,
  createNegation,
  createOpposite,
  createProduct,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import {
  containsNode,
  containsVariable,
  getFactors,
  getTerms,
  isNumber,
  isStatement,
  replaceNodes,
} from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import { embedSteps, type Rewrite, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { compareMonomials, getDegree } from './polynomial';
import { readPolynomial, writePower, type NumeralWriter } from './polynomial-tree';
import { areIdentical, multiplyTerms } from './powers';
import { createProductGrid } from './product-grid';

const MAX_EXPANDED_EXPONENT = 10;
const topicId = 'expanding-polynomials';

function isUnexpandedPower(node: Expression): boolean {
  const exponent =
    node.kind === 'power' && node.base.kind === 'product' && readNumeral(node.exponent);
  return Boolean(exponent && exponent.value.gt(MAX_EXPANDED_EXPONENT));
}

/** Factors with a variable may cancel in a denominator, or leave a radicand or a high power, so they are kept. */
function isKeptFactored(node: Expression, line: Line): boolean {
  const containsSelf = (part: Expression): boolean => containsNode(part, (inner) => inner === node);
  return (
    containsVariable(node) &&
    containsNode(line, (outer) => {
      if (outer.kind === 'quotient') return containsSelf(outer.denominator);
      if (outer.kind === 'root') return getFactors(outer.radicand).includes(node);
      return isUnexpandedPower(outer) && containsSelf(outer);
    })
  );
}

function createMultiplicationStep(factorLists: Expression[][], writer: NumeralWriter): Rewrite {
  const result = createSum(
    factorLists.map((factors) => createTerm(multiplyTerms(factors), writer)),
  );
  return { result, text: EXPANSION_TEXT.computeProducts, parameters: { result }, isCosmetic: true };
}

function createConjugateSteps(
  first: Expression[],
  second: Expression[],
  writer: NumeralWriter,
): Rewrite[] | null {
  if (first.length !== 2 || second.length !== 2) return null;
  const common = first.find((term) => second.some((other) => areIdentical(term, other)));
  const opposed = first.find(
    (term) => term !== common && second.some((other) => areIdentical(createOpposite(term), other)),
  );
  if (!common || !opposed) return null;
  const [a, b] = [common, removeSign(opposed)];
  return [
    {
      result: createDifference(writePower(a, 2), writePower(b, 2)),
      text: EXPANSION_TEXT.multiplyConjugates,
      parameters: { a, b },
      topicId,
    },
    createMultiplicationStep(
      [
        [a, a],
        [createNegation(b), b],
      ],
      writer,
    ),
  ];
}

/** Returns the steps that multiply every term of `first` by every term of `second`. */
function createDistributionSteps(
  first: Expression,
  second: Expression,
  writer: NumeralWriter,
): Rewrite[] {
  const [firstTerms, secondTerms] = [getTerms(first), getTerms(second)];
  const conjugateSteps = createConjugateSteps(firstTerms, secondTerms, writer);
  if (conjugateSteps) return conjugateSteps;
  const pairs = firstTerms.flatMap((left) =>
    secondTerms.map((right): [Expression, Expression] => [left, right]),
  );
  const result = createSum(
    pairs.map(([left, right]) => {
      const product = createProduct([removeSign(left), right], 'dot');
      return left.kind === 'negation' ? createNegation(product) : product;
    }),
  );
  const distribution: Rewrite =
    first.kind === 'sum'
      ? { result, text: EXPANSION_TEXT.multiplyEveryPair, parameters: { first, second }, topicId }
      : {
          result,
          text: TERM_TEXT.distribute,
          parameters: { multiplier: first, sum: second },
          topicId,
        };
  const diagram = createProductGrid(firstTerms, secondTerms, writer);
  return [distribution, { ...createMultiplicationStep(pairs, writer), diagram }];
}

/** Multiplies the first two sums of a product. */
export function multiplySums(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  if (node.kind !== 'product') return null;
  const [first, second] = node.factors.filter(({ kind }) => kind === 'sum');
  if (!first || !second || isKeptFactored(node, derivation.line)) return null;
  const others = node.factors.toSpliced(node.factors.lastIndexOf(second), 1);
  return embedSteps(createDistributionSteps(first, second, derivation), (result) =>
    createProduct(others.with(node.factors.indexOf(first), result), node.notation),
  );
}

/** Multiplies a sum by the rest of its product. A minus sign in front is distributed too. */
export function distributeTerm(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if (removeSign(node).kind !== 'product') return null;
  if (parent?.kind === 'negation' || parent?.kind === 'product') return null;
  const { coefficient, factors } = splitTerm(node);
  const sum = factors.find(({ kind }) => kind === 'sum');
  if (!sum || factors.length < 2 || isKeptFactored(sum, derivation.line)) return null;
  const others = factors.toSpliced(factors.indexOf(sum), 1);
  const otherSum = others.find(({ kind }) => kind === 'sum');
  if (!otherSum) {
    return createDistributionSteps(
      createTerm({ coefficient, factors: others }, derivation),
      sum,
      derivation,
    );
  }
  return embedSteps(createDistributionSteps(sum, otherSum, derivation), (result) =>
    createTerm({ coefficient, factors: others.with(others.indexOf(otherSum), result) }, derivation),
  );
}

export function getBinomialCoefficients(exponent: number): number[] {
  const row = [1];
  for (let index = 1; index <= exponent; index += 1) {
    row.push(((row[index - 1] ?? 1) * (exponent - index + 1)) / index);
  }
  return row;
}

/** 3·(2x)²·3y becomes 3·4x²·3y. Returns null when every power is that of a letter or a sum. */
function createPowerStep(pattern: Expression, writer: NumeralWriter): Rewrite | null {
  const changedNodes: Expression[] = [];
  const result = replaceNodes(pattern, (node) => {
    if (node.kind !== 'power') return null;
    const exponent = readNumeral(node.exponent);
    if (
      exponent?.form !== 'integer' ||
      exponent.value.lt(2) ||
      node.base.kind === 'variable' ||
      node.base.kind === 'sum' ||
      isNumber(node.base, 1)
    )
      return node;
    const factors = Array<Expression>(exponent.value.valueOf()).fill(node.base);
    const power = createTerm(multiplyTerms(factors), writer);
    changedNodes.push(power);
    return power;
  });
  return changedNodes.length > 0
    ? { result, changedNodes, text: EXPANSION_TEXT.computePowers }
    : null;
}

function createBinomialSteps(
  a: Expression,
  b: Expression,
  exponent: number,
  writer: NumeralWriter,
): Rewrite[] {
  const coefficients = getBinomialCoefficients(exponent);
  const [patterns, factorLists]: [Expression[], Expression[][]] = [[], []];
  for (const [index, coefficient] of coefficients.entries()) {
    const number = coefficient === 1 ? [] : [createRational(coefficient)];
    const powers = [
      ...(index < exponent ? [writePower(a, exponent - index)] : []),
      ...(index > 0 ? [writePower(removeSign(b), index)] : []),
    ];
    const pattern = createProduct([...number, ...powers], 'dot');
    patterns.push(b.kind === 'negation' && index % 2 === 1 ? createNegation(pattern) : pattern);
    factorLists.push([
      ...number,
      ...Array<Expression>(exponent - index).fill(a),
      ...Array<Expression>(index).fill(b),
    ]);
  }
  const powerStep = exponent > 2 ? createPowerStep(createSum(patterns), writer) : null;
  const squareText =
    b.kind === 'negation' ? EXPANSION_TEXT.squareDifference : EXPANSION_TEXT.squareSum;
  return [
    {
      result: createSum(patterns),
      text: exponent === 2 ? squareText : EXPANSION_TEXT.expandBinomial,
      parameters: { a, b: removeSign(b), exponent, coefficients: coefficients.join(', ') },
      topicId,
    },
    ...(powerStep ? [powerStep] : []),
    {
      ...createMultiplicationStep(factorLists, writer),
      diagram: exponent === 2 ? createProductGrid([a, b], [a, b], writer) : undefined,
    },
  ];
}

/** Expands a power of a sum as a binomial in its last term. A longer sum's square is multiplied out. */
export function expandPowerOfSum(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  if (node.kind !== 'power' || node.base.kind !== 'sum') return null;
  const numeral = readNumeral(node.exponent);
  if (numeral?.form !== 'integer' || numeral.value.lt(2) || numeral.value.gt(MAX_EXPANDED_EXPONENT))
    return null;
  if (isKeptFactored(node, derivation.line)) return null;
  const exponent = numeral.value.valueOf();
  const { base } = node;
  const [a, b] = [createSum(base.terms.slice(0, -1)), base.terms.at(-1)];
  if (b && (base.terms.length === 2 || exponent > 2))
    return createBinomialSteps(a, b, exponent, derivation);
  return [
    {
      result: createProduct([base, { ...base }]),
      text: EXPANSION_TEXT.writePowerAsProduct,
      topicId,
    },
  ];
}

/** Sorts a whole line or side that is a polynomial of degree 2 or more by descending degree. */
export function orderTerms(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (node.kind !== 'sum' || (parent && !isStatement(parent))) return null;
  const entries = node.terms.flatMap((term) => {
    const [monomial, ...others] = readPolynomial(term) ?? [];
    return monomial && others.length === 0 ? [{ term, monomial }] : [];
  });
  const degrees = entries.map(({ monomial }) => getDegree([monomial]));
  const isDescending = degrees.every((degree, index) => degree <= (degrees[index - 1] ?? degree));
  if (entries.length < node.terms.length || isDescending || Math.max(...degrees) < 2) return null;
  const sorted = entries.toSorted((first, second) =>
    compareMonomials(first.monomial, second.monomial),
  );
  return [{ result: createSum(sorted.map(({ term }) => term)), text: EXPANSION_TEXT.orderTerms }];
}
