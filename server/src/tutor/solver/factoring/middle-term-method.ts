import { SPECIAL_PRODUCT_TEXT } from '../../locales/factoring/special-products';
import { createEquation, createNegation, createSum } from '../../math/builders';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import {
  createConstantPolynomial,
  getMonomialRoot,
  multiplyPolynomials,
  negateMonomial,
} from '../polynomials/polynomial';
import {
  readPolynomial,
  writeMonomial,
  writePolynomial,
  writePower,
} from '../polynomials/polynomial-tree';
import { FACTOR } from './instructions';

const BLANK_MIDDLE_TERM = /^(?<first>[^_?□]+?) ?(?<sign>[-+±]) ?[_?□]+ ?\+ ?(?<last>[^_?□]+)$/;
const PERFECT_SQUARE = createInstruction(
  'perfect square, perfect square trinomial, trinomio cuadrado perfecto, 完全平方式, पूर्ण वर्ग',
);

const readProse = createProseReader([
  PERFECT_SQUARE,
  FACTOR,
  createInstruction('fill in, missing, middle, blank, create, makes, form'),
]);

/** Fills the blank of "x² + __ + 9" so that it is a perfect square. After a plus sign the term can have either sign. */
export function findMiddleTerm(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/[_?□]/.test(text)) return null;
  const prose = readProse(text);
  const parts = BLANK_MIDDLE_TERM.exec(getOnlyFragment(prose) ?? '')?.groups;
  if (!parts || !prose.hasInstruction(PERFECT_SQUARE)) return null;
  const [first, last] = [parseCapture(parts.first), parseCapture(parts.last)];
  const [a, b] = [first, last].map((square) => {
    const [term, ...otherTerms] = readPolynomial(square) ?? [];
    return term && otherTerms.length === 0 ? getMonomialRoot(term, 2) : null;
  });
  if (!a || !b) return null;
  const middle = writePolynomial(multiplyPolynomials([a], [b], createConstantPolynomial(2)));
  const signs = parts.sign === '-' ? [-1] : [1, -1];
  const { language } = problem.learner;
  const derivation = new Derivation(problem.learner);
  const squares = signs.map((sign) => {
    const square = writePower(writePolynomial([a, sign < 0 ? negateMonomial(b) : b]), 2);
    const term = sign < 0 ? createNegation(middle) : middle;
    derivation.addStep({
      claim: createEquation(createSum([first, term, last]), square),
      changedNodes: [term],
      text: SPECIAL_PRODUCT_TEXT.findMiddleTerm,
      parameters: { a: writeMonomial(a), b: writeMonomial(b), middle, term },
    });
    return square;
  });
  const terms = createListAnswer(
    signs.length > 1 ? [middle, createNegation(middle)] : [middle],
    language,
  );
  const answer = prose.hasInstruction(FACTOR)
    ? joinAnswers([terms, createListAnswer(squares, language)])
    : terms;
  return { derivation, topicIds: ['factoring'], answer };
}
