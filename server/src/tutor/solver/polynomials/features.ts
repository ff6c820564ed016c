import type { Language } from '../../learner';
import { POLYNOMIAL_WORDS, type POLYNOMIAL_FEATURE_TEXT } from '../../locales/polynomials/features';
import { createRational, type Numeric } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import { createListAnswer, type Answer } from '../core/answers';
import type { Instruction } from '../core/method';
import { createInstruction } from '../core/phrases';
import { getTermKey, splitTerm } from '../core/term';
import {
  getDegree,
  getLeadingCoefficient,
  getPolynomialVariables,
  type Polynomial,
} from './polynomial';
import { writePolynomial, type NumeralWriter } from './polynomial-tree';

interface DescribedPolynomial {
  /** As written. */
  terms: Expression[];
  polynomial: Polynomial;
  writer: NumeralWriter;
  language: Language;
}

interface Feature {
  name: keyof typeof POLYNOMIAL_WORDS;
  text: keyof typeof POLYNOMIAL_FEATURE_TEXT;
  /** Matches a text that asks for the feature. */
  cue: RegExp;
  /** Whether the feature is read from the terms as written, and not from the standard form. */
  readsWrittenTerms?: boolean;
  findAnswer(subject: DescribedPolynomial): Answer | null;
}

/** The words of the cues, and others that go with them. */
export const FEATURE_PHRASES: Instruction = createInstruction(
  `each term, by degree, by its degree,
   degree, degrees, leading term, leading coefficient, lead coefficient, constant term, end behavior,
   end behaviour, long run behavior, coefficient, coefficients, numerical coefficient, like terms,
   similar terms, how many terms, type, kind, other polynomial, none of these, none of those, classify,
   identify, state, name, list, specify, indicate, whether, present, in standard form, in descending order,
   without performing the multiplication, product, grado, coeficiente, coeficientes, coeficiente principal,
   término principal, término independiente, términos semejantes, clasifica, indica, identifica,
   polinomio, monomio, binomio, trinomio, 次数, 系数, 首项, 首项系数, 常数项, 同类项, 项数, 多项式, 单项式,
   घात, गुणांक, अग्र गुणांक, अग्र पद, अचर पद, समान पद, बहुपद`,
);

const DEGREE_NAMES = ['linear', 'quadratic', 'cubic'] as const;

const TYPE_NAMES = ['monomial', 'binomial', 'trinomial'] as const;

function createNumbersAnswer(values: Numeric[], { writer, language }: DescribedPolynomial): Answer {
  return createListAnswer(
    values.map((value) => writer.createNumeral(value)),
    language,
  );
}

/** With two variables, several terms can have the highest degree. */
function hasOneLeadingTerm({ polynomial }: DescribedPolynomial): boolean {
  return getDegree(polynomial.slice(1)) < getDegree(polynomial);
}

function findLikeTerms({ terms, language }: DescribedPolynomial): Answer | null {
  const keys = terms.map((term) => getTermKey(splitTerm(term)));
  const groups = [...new Set(keys)]
    .map((key) => terms.filter((_term, index) => keys[index] === key))
    .filter((group) => group.length > 1)
    .map((group) => createListAnswer(group, language));
  if (groups.length === 0) return null;
  return {
    values: groups.flatMap(({ values }) => values),
    text: groups.map(({ text }) => text).join('; '),
    markup: null,
  };
}

function findEndBehavior({ polynomial }: DescribedPolynomial): Answer | null {
  const [variable, ...others] = getPolynomialVariables(polynomial);
  if (!variable || others.length > 0) return null;
  const fallsRight = isNegative(getLeadingCoefficient(polynomial));
  const fallsLeft = fallsRight === (getDegree(polynomial) % 2 === 0);
  const [left, right] = [fallsLeft, fallsRight].map((falls) => (falls ? '−∞' : '∞'));
  return {
    values: [fallsLeft, fallsRight].map((falls) => (falls ? '-Infinity' : 'Infinity')),
    text: `${variable} → −∞: y → ${left}, ${variable} → ∞: y → ${right}`,
    markup: null,
  };
}

/** In the order in which an answer lists them. */
export const FEATURES: readonly Feature[] = [
  {
    name: 'type',
    text: 'type',
    cue: /monomial,? (?:a )?binomial|(?:type|kind) of polynomial|classify.* by (?:the |its )?number of terms|monomio, binomio/i,
    findAnswer({ polynomial, language }) {
      const name = TYPE_NAMES[polynomial.length - 1] ?? 'polynomial';
      return { values: [name], text: POLYNOMIAL_WORDS[name][language], markup: null };
    },
  },
  {
    name: 'degreeName',
    text: 'degree',
    cue: /\blinear,? (?:or )?quadratic/i,
    findAnswer({ polynomial, language }) {
      const name = DEGREE_NAMES[getDegree(polynomial) - 1];
      return name ? { values: [name], text: POLYNOMIAL_WORDS[name][language], markup: null } : null;
    },
  },
  {
    name: 'termCount',
    text: 'type',
    cue: /(?<!by (?:the |its )?)number of terms|how many terms|numero de terminos|项数/i,
    readsWrittenTerms: true,
    findAnswer: (subject) => createNumbersAnswer([subject.terms.length], subject),
  },
  {
    name: 'terms',
    text: 'terms',
    cue: /(?:identify|list|name|state|specify|write) (?:(?:all |the )*terms|each term)|list them|(?:identifica|indica) los terminos(?! sem)/i,
    readsWrittenTerms: true,
    findAnswer: ({ terms, language }) => createListAnswer(terms, language),
  },
  {
    name: 'likeTerms',
    text: 'likeTerms',
    cue: /(?:identify|list|name|find) (?:all |the |any |sets of |pairs of |groups of )*(?:like|similar) terms|(?:identifica|indica) los terminos semejantes|同类项/i,
    readsWrittenTerms: true,
    findAnswer: findLikeTerms,
  },
  {
    name: 'degree',
    text: 'degree',
    cue: /(?<![\d°] ?)(?:\bdegree\b(?! of (?:each|every) term)|\bgrado\b)|次数|की घात/i,
    findAnswer: ({ polynomial, language }) =>
      createListAnswer([createRational(getDegree(polynomial))], language),
  },
  {
    name: 'leadingTerm',
    text: 'leadingTerm',
    cue: /leading term|termino principal|首项(?!系)|अग्र पद/i,
    findAnswer: (subject) =>
      hasOneLeadingTerm(subject)
        ? createListAnswer(
            [writePolynomial(subject.polynomial.slice(0, 1), subject.writer)],
            subject.language,
          )
        : null,
  },
  {
    name: 'leadingCoefficient',
    text: 'leadingCoefficient',
    cue: /lead(?:ing)? coefficient|coeficiente principal|首项系数|अग्र गुणांक/i,
    findAnswer: (subject) =>
      hasOneLeadingTerm(subject)
        ? createNumbersAnswer([getLeadingCoefficient(subject.polynomial)], subject)
        : null,
  },
  {
    name: 'coefficients',
    text: 'coefficients',
    cue: /(?<!lead(?:ing)? )coefficient|coeficiente(?! principal)|(?<!首项)系数|(?<!अग्र )गुणांक/i,
    readsWrittenTerms: true,
    findAnswer: (subject) =>
      createNumbersAnswer(
        subject.terms.map((term) => splitTerm(term).coefficient),
        subject,
      ),
  },
  {
    name: 'constantTerm',
    text: 'constantTerm',
    cue: /constant term|termino independiente|常数项|अचर पद/i,
    findAnswer: (subject) =>
      createNumbersAnswer(
        [getLeadingCoefficient(subject.polynomial.filter((term) => getDegree([term]) === 0))],
        subject,
      ),
  },
  {
    name: 'endBehavior',
    text: 'endBehavior',
    cue: /(?:end|long run) behaviou?r/i,
    findAnswer: findEndBehavior,
  },
];
