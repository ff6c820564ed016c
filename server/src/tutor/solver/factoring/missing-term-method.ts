import { SPECIAL_PRODUCT_TEXT } from '../../locales/factoring/special-products';
import { createEquation, createNegation, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getTerms } from '../../math/tree';
import { createListAnswer, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { dividePolynomials } from '../polynomials/divisibility';
import {
  createConstantPolynomial,
  getMonomialRoot,
  multiplyPolynomials,
  negateMonomial,
  raiseMonomial,
  scalePolynomial,
  type Monomial,
} from '../polynomials/polynomial';
import {
  readPolynomial,
  writeMonomial,
  writePolynomial,
  writePower,
} from '../polynomials/polynomial-tree';
import { FACTOR } from './instructions';

const BLANK_MIDDLE_TERM = /^(?<first>[^_?□]+?) ?(?<sign>[-+±]) ?[_?□]+ ?\+ ?(?<last>[^_?□]+)$/;
const BLANK_LAST_TERM = /^(?<binomial>[^_?□]+?) ?\+ ?[_?□]+$/;
const PERFECT_SQUARE = createInstruction(
  'perfect square, perfect square trinomial, trinomio cuadrado perfecto, 完全平方式, पूर्ण वर्ग',
);

const readProse = createProseReader([
  PERFECT_SQUARE,
  FACTOR,
  createInstruction('fill in, missing, middle, blank, create, makes, form'),
]);

interface CompletedSquare {
  term: Expression;
  square: Expression;
}

function readSquareRoot(square: Expression): Monomial | null {
  const [term, ...otherTerms] = readPolynomial(square) ?? [];
  return term && otherTerms.length === 0 ? getMonomialRoot(term, 2) : null;
}

/** Fills the blank of "x² + __ + 9". After a plus sign the term can have either sign. */
function addMiddleTerms(derivation: Derivation, fragment: string): CompletedSquare[] {
  const parts = BLANK_MIDDLE_TERM.exec(fragment)?.groups;
  if (!parts) return [];
  const [first, last] = [parseCapture(parts.first), parseCapture(parts.last)];
  const [a, b] = [readSquareRoot(first), readSquareRoot(last)];
  if (!a || !b) return [];
  const middle = writePolynomial(multiplyPolynomials([a], [b], createConstantPolynomial(2)));
  const signs = parts.sign === '-' ? [-1] : [1, -1];
  return signs.map((sign) => {
    const square = writePower(writePolynomial([a, sign < 0 ? negateMonomial(b) : b]), 2);
    const term = sign < 0 ? createNegation(middle) : middle;
    derivation.addStep({
      claim: createEquation(createSum([first, term, last]), square),
      changedNodes: [term],
      text: SPECIAL_PRODUCT_TEXT.findMiddleTerm,
      parameters: { a: writeMonomial(a), b: writeMonomial(b), middle, term },
    });
    // The problem already shows a minus sign before the blank.
    return { term: parts.sign === '-' ? middle : term, square };
  });
}

/** Fills the blank of "9x² + 30x + __". */
function addLastTerm(derivation: Derivation, fragment: string): CompletedSquare[] {
  const binomial = BLANK_LAST_TERM.exec(fragment)?.groups?.binomial;
  const [first, middle, ...otherTerms] = binomial ? getTerms(parseCapture(binomial)) : [];
  if (!first || !middle || otherTerms.length > 0) return [];
  const a = readSquareRoot(first);
  if (!a) return [];
  const { quotient, remainder } = dividePolynomials(
    readPolynomial(middle) ?? [],
    scalePolynomial([a], 2),
  );
  const [b, ...otherMonomials] = quotient;
  if (!b || otherMonomials.length + remainder.length > 0) return [];
  const term = writeMonomial(raiseMonomial(b, 2));
  const square = writePower(writePolynomial([a, b]), 2);
  derivation.addStep({
    claim: createEquation(createSum([first, middle, term]), square),
    changedNodes: [term],
    text: SPECIAL_PRODUCT_TEXT.findLastTerm,
    parameters: { a: writeMonomial(a), b: writeMonomial(b), term },
  });
  return [{ term, square }];
}

/** Fills the blank of a trinomial so that it is a perfect square. */
export function findMissingTerm(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/[_?□]/.test(text)) return null;
  const prose = readProse(text);
  const fragment = getOnlyFragment(prose);
  if (!fragment || !prose.hasInstruction(PERFECT_SQUARE)) return null;
  const derivation = new Derivation(problem.learner);
  const completions = [
    ...addMiddleTerms(derivation, fragment),
    ...addLastTerm(derivation, fragment),
  ];
  if (completions.length === 0) return null;
  const listParts = (part: keyof CompletedSquare): Answer =>
    createListAnswer(
      completions.map((completion) => completion[part]),
      problem.learner.language,
    );
  const answer = prose.hasInstruction(FACTOR)
    ? joinAnswers([listParts('term'), listParts('square')])
    : listParts('term');
  return { derivation, topicIds: ['factoring'], answer };
}
