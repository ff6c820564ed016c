import Fraction from 'fraction.js';
import { DIVISION_TEXT } from '../../locales/polynomials/division';
import {
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createDifference,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isNegative } from '../../math/rational';
import type { Derivation } from '../core/derivation';
import { dividePolynomials } from './divisibility';
import { DivisionTableau } from './division-tableau';
import {
  evaluatePolynomial,
  getLeadingCoefficient,
  multiplyPolynomials,
  scalePolynomial,
  subtractPolynomials,
  type Polynomial,
} from './polynomial';
import { writeMonomial, writePolynomial } from './polynomial-tree';
import { computeSyntheticColumns, createSyntheticTable } from './synthetic-table';

/** Writes the quotient's terms, followed by the remainder over the divisor. */
function writeDivisionResult(
  quotient: Polynomial,
  remainder: Polynomial,
  divisor: Polynomial,
): Expression {
  const terms = quotient.map((term) => writeMonomial(term));
  if (remainder.length === 0) return createSum(terms);
  const isSubtracted = remainder.length === 1 && isNegative(getLeadingCoefficient(remainder));
  const fraction = createQuotient(
    writePolynomial(scalePolynomial(remainder, isSubtracted ? -1 : 1)),
    writePolynomial(divisor),
  );
  return createSum([...terms, isSubtracted ? createNegation(fraction) : fraction]);
}

/** Adds a divide, multiply and subtract step for each term of the quotient. */
export function addLongDivision(
  derivation: Derivation,
  dividend: Polynomial,
  divisor: Polynomial,
): void {
  const { quotient } = dividePolynomials(dividend, divisor);
  const divisorNode = writePolynomial(divisor);
  const divisorLead = writePolynomial(divisor.slice(0, 1));
  const products = quotient.map((term) => multiplyPolynomials([term], divisor));
  const tableau = new DivisionTableau(dividend, divisor, products);
  let remainder = dividend;
  for (const term of quotient) {
    const [lead, termNode] = [writePolynomial(remainder.slice(0, 1)), writeMonomial(term)];
    const product = multiplyPolynomials([term], divisor);
    const productNode = writePolynomial(product);
    const difference = createDifference(writePolynomial(remainder), productNode);
    remainder = subtractPolynomials(remainder, product);
    const parameters = {
      lead,
      divisorLead,
      divisor: divisorNode,
      term: termNode,
      product: productNode,
      remainder: writePolynomial(remainder),
    };
    derivation.addStep({
      claim: createEquation(createQuotient(lead, divisorLead), termNode),
      markup: tableau.addQuotientTerm(term),
      changedNodes: [termNode],
      text: DIVISION_TEXT.divideLeadingTerms,
      parameters,
    });
    derivation.addStep({
      claim: createEquation(createProduct([termNode, divisorNode]), productNode),
      markup: tableau.addProduct(product),
      changedNodes: [productNode],
      text: DIVISION_TEXT.multiplyDivisor,
      parameters,
    });
    derivation.addStep({
      claim: createEquation(difference, parameters.remainder),
      markup: tableau.addRemainder(remainder),
      changedNodes: [parameters.remainder],
      text: DIVISION_TEXT.subtractProduct,
      parameters,
    });
  }
  addResultStep(derivation, dividend, divisor);
}

function addResultStep(derivation: Derivation, dividend: Polynomial, divisor: Polynomial): void {
  const { quotient, remainder } = dividePolynomials(dividend, divisor);
  const line = writeDivisionResult(quotient, remainder, divisor);
  derivation.addStep({
    line,
    changedNodes: [line],
    text:
      remainder.length === 0
        ? DIVISION_TEXT.writeQuotient
        : DIVISION_TEXT.writeQuotientAndRemainder,
    parameters: { quotient: writePolynomial(quotient), remainder: writePolynomial(remainder) },
  });
}

/** Returns the root of a divisor of degree 1 in one variable. */
export function getLinearRoot(divisor: Polynomial): Fraction {
  return evaluatePolynomial(divisor, new Fraction(0)).div(getLeadingCoefficient(divisor)).neg();
}

/** Adds one step per column. `divisor` has degree 1, in the only variable of `dividend`. */
export function addSyntheticDivision(
  derivation: Derivation,
  dividend: Polynomial,
  divisor: Polynomial,
): void {
  const leading = getLeadingCoefficient(divisor);
  const [scaledDividend, scaledDivisor] = [
    scalePolynomial(dividend, leading.inverse()),
    scalePolynomial(divisor, leading.inverse()),
  ];
  if (!leading.equals(1)) {
    derivation.addStep({
      line: createQuotient(writePolynomial(scaledDividend), writePolynomial(scaledDivisor)),
      text: DIVISION_TEXT.scaleDivisor,
      parameters: { leading },
    });
  }
  const root = getLinearRoot(divisor);
  const columns = computeSyntheticColumns(scaledDividend, root);
  for (const [index, { coefficient, product, total }] of columns.entries()) {
    const previous = columns[index - 1]?.total;
    const diagram = createSyntheticTable(scaledDividend, root, index);
    if (!previous) {
      const coefficients = columns
        .map((column) => formatText(createRational(column.coefficient)))
        .join(', ');
      derivation.addStep({
        text: DIVISION_TEXT.setUpTable,
        parameters: { root, coefficients, total },
        diagram,
      });
      continue;
    }
    const calculation = createSum([
      createRational(coefficient),
      createProduct([previous, root].map(createRational), 'dot'),
    ]);
    derivation.addStep({
      claim: createEquation(calculation, createRational(total)),
      text: DIVISION_TEXT.multiplyAndAdd,
      parameters: { previous, root, product, coefficient, total },
      diagram,
    });
  }
  addResultStep(derivation, scaledDividend, scaledDivisor);
  const { quotient, remainder } = dividePolynomials(dividend, divisor);
  if (leading.equals(1) || remainder.length === 0) return;
  derivation.addStep({
    line: writeDivisionResult(quotient, remainder, divisor),
    text: DIVISION_TEXT.restoreDivisor,
    parameters: { leading },
  });
}
