import Fraction from 'fraction.js';
import { BINOMIAL_TERM_TEXT } from '../../locales/polynomials/binomial-terms';
import { createProduct, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { getVariables } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createListAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { splitTerm } from '../core/term';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { getBinomialCoefficients } from './expansion-rules';
import { writePower } from './polynomial-tree';

const TOLERANCE = 1e-9;
const MAX_EXPONENT = 40;
const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const POSITION = new RegExp(
  `\\b(?:first (?<count>\\d) terms|(?:(?<ordinal>${ORDINALS.join('|')})|(?<number>\\d+)(?:st|nd|rd|th)|(?<named>constant|middle|last)) term)|termino (?:numero )?(?<spanish>\\d+)|第(?<chinese>\\d+)项|(?<hindi>\\d+)वाँ पद`,
  'i',
);
const COEFFICIENT = createInstruction('coefficient, coeficiente, 系数, गुणांक');
const EXPANSION_WORDS = createInstruction(
  `expansion, binomial theorem, binomial expansion, without fully expanding, without expanding, contains,
   pascal's triangle, desarrollo, 展开式, 中, प्रसार, में`,
);

const readProse = createProseReader([COEFFICIENT, EXPANSION_WORDS]);

interface Binomial {
  first: Expression;
  second: Expression;
  exponent: number;
}

function readBinomial(node: Expression): Binomial | null {
  const exponent = node.kind === 'power' ? readNumeral(node.exponent) : null;
  const [first, second, ...others] =
    node.kind === 'power' && node.base.kind === 'sum' ? node.base.terms : [];
  if (!first || !second || others.length > 0 || exponent?.form !== 'integer') return null;
  return exponent.value.gte(2) && exponent.value.lte(MAX_EXPONENT)
    ? { first, second, exponent: exponent.value.valueOf() }
    : null;
}

/** Returns the exponent of `variable` in a term, from how doubling the variable scales it. */
function measureExponent(term: Expression, variable: string): number {
  const scope = Object.fromEntries(getVariables(term).map((name) => [name, 1]));
  return Math.log2(
    evaluateNumeric(term, { ...scope, [variable]: 2 }) / evaluateNumeric(term, scope),
  );
}

/** Returns each k whose term has the exponents of `monomial`, in its variables or else in all. */
function findIndexes({ first, second, exponent }: Binomial, monomial: Expression): number[] {
  const named = getVariables(monomial);
  const variables = named.length > 0 ? named : getVariables(createSum([first, second]));
  return Array.from({ length: exponent + 1 }, (_item, index) => index).filter((index) =>
    variables.every((name) => {
      const total =
        (exponent - index) * measureExponent(first, name) + index * measureExponent(second, name);
      return Math.abs(total - measureExponent(monomial, name)) < TOLERANCE;
    }),
  );
}

function readIndexes(position: Partial<Record<string, string>>, binomial: Binomial): number[] {
  const { count, ordinal, named } = position;
  if (count) return Array.from({ length: Number(count) }, (_item, index) => index);
  if (ordinal) return [ORDINALS.indexOf(ordinal.toLowerCase())];
  if (named === 'constant') return findIndexes(binomial, createRational(1));
  if (named) return [binomial.exponent / (named === 'middle' ? 2 : 1)];
  return [Number(position.number ?? position.spanish ?? position.chinese ?? position.hindi) - 1];
}

function addTerm(
  derivation: Derivation,
  { first, second, exponent }: Binomial,
  index: number,
): Expression {
  const coefficient = new Fraction(getBinomialCoefficients(exponent)[index] ?? 0);
  const powers = [
    ...(index < exponent ? [writePower(first, exponent - index)] : []),
    ...(index > 0 ? [writePower(second, index)] : []),
  ];
  derivation.addStep({
    line: createProduct([createRational(coefficient), ...powers], 'dot'),
    relation: 'start',
    text: BINOMIAL_TERM_TEXT.writeTerm,
    parameters: { position: index + 1, index, exponent, coefficient },
  });
  simplifyAlgebraically(derivation);
  return getCurrentExpression(derivation);
}

/** Finds one term of (a + b)ⁿ, by its position or its power, or the first few terms. */
export function findBinomialTerms(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/\)\^/.test(text) || !/term|coef|项|系数|पद|गुणांक/i.test(text)) return null;
  // The binomial coefficient is only one factor of a term's coefficient.
  if (/binomial coefficient/i.test(text)) return null;
  const position = POSITION.exec(text);
  const { fragments, hasInstruction } = readProse(text.replace(POSITION, ';'));
  const nodes = fragments.map((fragment) => parseCapture(fragment.replace(/-$/, '')));
  const [binomial, ...otherBinomials] = nodes.flatMap((node) => readBinomial(node) ?? []);
  const monomial = nodes.find((node) => !readBinomial(node));
  if (!binomial || otherBinomials.length > 0 || nodes.length !== (position ? 1 : 2)) return null;
  if (
    monomial &&
    (getVariables(monomial).length === 0 ||
      !splitTerm(monomial).coefficient.equals(1) ||
      monomial.kind === 'sum')
  )
    return null;
  const indexes = monomial
    ? findIndexes(binomial, monomial)
    : readIndexes(position?.groups ?? {}, binomial);
  const isSearch = monomial !== undefined || position?.groups?.named === 'constant';
  const [index = -1] = indexes;
  const isValid = (k: number): boolean => Number.isInteger(k) && k >= 0 && k <= binomial.exponent;
  if (indexes.length === 0 || !indexes.every(isValid) || (isSearch && indexes.length > 1))
    return null;

  const derivation = new Derivation(problem.learner);
  if (isSearch) {
    const markup = `\\binom{${binomial.exponent}}{k}\\left(${formatTex(binomial.first)}\\right)^{${binomial.exponent} - k}\\left(${formatTex(binomial.second)}\\right)^{k}`;
    derivation.addStep({
      markup,
      text: BINOMIAL_TERM_TEXT.findIndex,
      parameters: { exponent: binomial.exponent, index },
    });
  }
  const sum = createSum(indexes.map((k) => addTerm(derivation, binomial, k)));
  const result: MethodResult = { derivation, topicIds: ['expanding-polynomials'] };
  if (!hasInstruction(COEFFICIENT))
    return { ...result, answer: createListAnswer([sum], problem.learner.language) };
  const { coefficient, factors } = splitTerm(sum);
  const hasOtherVariable = monomial && getVariables(sum).length > getVariables(monomial).length;
  if (indexes.length > 1 || hasOtherVariable || factors.some(({ kind }) => kind === 'quotient'))
    return null;
  derivation.addStep({
    line: createRational(coefficient),
    relation: 'start',
    text: BINOMIAL_TERM_TEXT.readCoefficient,
    parameters: { coefficient },
  });
  return result;
}
