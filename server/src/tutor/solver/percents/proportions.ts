import type Fraction from 'fraction.js';
import { RATIO_TEXT } from '../../locales/percents/ratios';
import {
  createDecimal,
  createEquation,
  createQuotient,
  createRational,
  createRoot,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { isInteger } from '../../math/rational';
import { getVariables, substituteVariable } from '../../math/tree';
import { addFactStep } from '../arithmetic/steps';
import { createListAnswer, createYesNoAnswer } from '../core/answers';
import { assertDefined } from '../core/assert-defined';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createOperation } from '../core/facts';
import { getAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { readNumberList, readNumeralText, splitList } from '../core/number-list';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod, parseCapture } from '../core/template';
import { isLinearIn, isolateTerm } from '../linear/isolate-term';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';
import { addMultiplierStep, addScalingStep } from '../number-forms/scaling-steps';
import { splitFraction } from '../polynomials/monomial-fractions';
import { writePower } from '../polynomials/polynomial-tree';
import { RADICAL_RULES } from '../radicals/rules';

type Terms = [a: Expression, b: Expression, c: Expression, d: Expression];

const SOLVE_WORDS = createInstruction(
  `proportion, proportions, for x, missing, unknown, number, term, numerator, denominator, or, in, for,
   sentence, as, a, fill in, fill in the blank, raise to higher terms, equivalent fraction, equivalent ratio, equivalent ratios,
   to make each pair of fractions equivalent, to make equivalent fractions,
  equivalent fractions, numbers, blank, blanks, that makes the two fractions equivalent, that makes the fractions equivalent, to make the fractions equivalent, variable,
   proporción, numerador, denominador, que falta, completa, 比例, 解比例, 填空, समानुपात, लुप्त, अंश, हर`,
);
const TEST_WORDS = createInstruction(
  `whether, true, false, true or false, indicate, state, tell, decide, are, form, forms, do, does, equivalent, not,
   pair, pairs, ratios, fractions, statement, in proportion, specify, that, test, cross products, son, forman, una,
   equivalentes, 能否组成, 判断, क्या, में, हैं`,
);
const WRITE_WORDS = createInstruction(
  'in fractional form, in fraction form, as fractions, translate, to',
);
const readPhrases = createPhraseReader([SOLVE_WORDS, TEST_WORDS, WRITE_WORDS]);

const KEYWORD =
  /:.+(?:=|::).+:|propor|equivalent|numera|denomina|higher terms| (?:is|are) to |比例|अनुपात|\/ ?\(?[?_]|[?_]\)? ?\//i;
const NAMED_UNKNOWN = /(?<=value|number) [?_](?= that| to)|^(?:for )?[a-z](?: if| in| when|:) /;
const VERBAL_PROPORTION = /^(.+) (?:is|are) to (.+),? as (.+) (?:is|are) to (.+)$/i;
const NOUN = /(?<=[\d)]|\b[a-z]) ([a-z]{2,}(?: [a-z]{2,})*)\.?(?=\)|$)/gi;

/** Removes the nouns of "5 hats", "4 coats", "x hats", "24 coats". They must match by position. */
function removeNouns(text: string): string {
  const nouns = [...text.matchAll(NOUN)].map(([, noun = '']) =>
    noun.toLowerCase().replace(/s\b/g, ''),
  );
  const [a, b, c, d] = nouns;
  const isMatched = nouns.length === 4 && ((a === c && b === d) || (a === b && c === d));
  return isMatched ? text.replace(NOUN, '') : text;
}

function readTerms(text: string): Terms | null {
  const verbalTerms = VERBAL_PROPORTION.exec(text)?.slice(1) ?? [];
  const colonTerms = text
    .split(/=|::/)
    .flatMap((side, _index, sides) =>
      sides.length === 2 && side.split(':').length === 2 ? side.split(':') : [],
    );
  const listedTerms = splitList(text).flatMap((item) => item.split(/:| to /));
  const isList = listedTerms.length === 4 && listedTerms.every((term) => /^[\d. ]+$/.test(term));
  const [a, b, c, d] =
    [verbalTerms, colonTerms, isList ? listedTerms : []].find(({ length }) => length > 0) ?? [];
  const source = removeNouns(d ? `(${a})/(${b}) = (${c})/(${d})` : text);
  const sides = source.includes('=') ? source.split('=') : splitList(source);
  const [left, right, ...others] = sides
    .map(parseCapture)
    .map((side) => (isSignedQuotient(side) ? splitFraction(side) : null));
  return left && right && others.length === 0 ? [...left, ...right] : null;
}

function isSignedQuotient(node: Expression): boolean {
  return node.kind === 'negation' ? isSignedQuotient(node.operand) : node.kind === 'quotient';
}

function createProportion([a, b, c, d]: Terms): Relation {
  return createEquation(createQuotient(a, b), createQuotient(c, d));
}

function testProportion(derivation: Derivation, [a, b, c, d]: Terms): boolean {
  const [first, second] = [
    [a, d],
    [b, c],
  ].map((factors) => {
    const product = createOperation('×', factors);
    const value = requireValue(getExactValue(product), 'rational terms');
    addFactStep(derivation, createEquation(product, createDecimal(value)), {
      text: RATIO_TEXT.findCrossProduct,
    });
    return value;
  }) as [Fraction, Fraction];
  const isTrue = first.equals(second);
  derivation.addStep({
    claim: { ...createProportion([a, b, c, d]), operator: isTrue ? '=' : '≠' },
    text: isTrue ? RATIO_TEXT.acceptProportion : RATIO_TEXT.rejectProportion,
  });
  return isTrue;
}

/** "3/4 = ?/12" is done by scaling, when the known pair of terms has a whole ratio. */
function solveByScaling(derivation: Derivation, [a, b, c, d]: Terms): Expression | null {
  const fraction = readNumeral(createQuotient(a, b));
  const isNumeratorKnown = d.kind === 'variable';
  const [source, target] = (isNumeratorKnown ? [a, c] : [b, d]).map(getExactValue);
  if (
    !fraction ||
    !source?.gt(0) ||
    !target?.gt(source) ||
    !(isNumeratorKnown || c.kind === 'variable')
  )
    return null;
  const factor = target.div(source);
  if (!isInteger(factor)) return null;
  addMultiplierStep(derivation, fraction, source.n, factor.n);
  addScalingStep(derivation, fraction, factor.n);
  return createRational(factor.mul(isNumeratorKnown ? fraction.denominator : fraction.numerator));
}

function solveByCrossProducts(
  derivation: Derivation,
  terms: Terms,
  variable: string,
): MethodResult | null {
  const [a, b, c, d] = terms;
  const crossed = createEquation(createOperation('×', [a, d]), createOperation('×', [b, c]));
  if (!isLinearIn(crossed.left, variable) || !isLinearIn(crossed.right, variable)) return null;
  derivation.addStep({ line: crossed, relation: 'start', text: RATIO_TEXT.crossMultiply });
  isolateTerm(derivation, variable);
  const { line } = derivation;
  if (line.kind !== 'relation' || line.left.kind !== 'variable' || !readNumeral(line.right))
    return null;
  const proportion = createProportion(terms);
  assertDefined(substituteVariable(proportion, variable, line.right));
  return {
    derivation,
    topicIds: ['proportions'],
    checkLine: addSubstitutionCheck(derivation, proportion, variable, line.right),
  };
}

/** Solves, tests or only writes a proportion that is given with colons, in words or as fractions. */
export function solveProportion({ text, sourceText, learner }: Problem): MethodResult | null {
  if (!KEYWORD.test(text)) return null;
  const reading = readPhrases(text.replace(NAMED_UNKNOWN, ''));
  const terms = readTerms(reading.remainder);
  if (!terms) return null;
  const proportion = createProportion(terms);
  assertDefined(proportion);
  const [variable, ...otherVariables] = getVariables(proportion);
  if (otherVariables.length > 0) return null;

  const derivation = new Derivation(learner);
  if (VERBAL_PROPORTION.test(reading.remainder)) {
    derivation.addStep({ line: proportion, relation: 'start', text: RATIO_TEXT.writeProportion });
    const isWritten = reading.hasInstruction(WRITE_WORDS) || /\bwrite\b/i.test(sourceText);
    if (isWritten && !/solve|whether|true/i.test(sourceText)) {
      const answer = {
        ...createLineAnswer(proportion, learner.language),
        values: [formatAscii(proportion)],
      };
      return { derivation, topicIds: ['proportions'], answer };
    }
  }
  if (!variable) {
    if (!reading.hasInstruction(TEST_WORDS) && !/\bi[sf] (?!to )/i.test(sourceText)) return null;
    const answer = createYesNoAnswer(testProportion(derivation, terms), learner.language);
    return { derivation, topicIds: ['proportions'], answer };
  }
  const missingTerm = /propor|:.+:| (?:is|are) to /i.test(text)
    ? null
    : solveByScaling(derivation, terms);
  if (!missingTerm) return solveByCrossProducts(derivation, terms, variable);
  return {
    derivation,
    topicIds: ['simplifying-fractions'],
    answer: createLineAnswer(missingTerm, learner.language),
  };
}

/** The fourth proportional x to a, b and c has a : b = c : x. The third one has c = b. */
export const PROPORTIONAL_METHOD = createTemplateMethod(
  ['(?:fourth|(?<third>third)) proportional (?:to|of) {numbers}'],
  ({ third, numbers }, { learner }) => {
    const nodes = (readNumberList(numbers) ?? []).map(({ node }) => node);
    const [a, b, c = b] = nodes;
    if (!a || !b || !c || nodes.length !== (third ? 2 : 3)) return null;
    const terms: Terms = [a, b, c, createVariable('x')];
    const derivation = new Derivation(learner);
    derivation.addStep({
      line: createProportion(terms),
      relation: 'start',
      text: RATIO_TEXT.writeProportion,
    });
    return solveByCrossProducts(derivation, terms, 'x');
  },
);

/** The mean proportional x of a and b has a : x = x : b, and is positive. */
export const MEAN_PROPORTIONAL_METHOD = createTemplateMethod(
  ['(?:mean proportional|geometric mean) (?:between|to|of) {numbers}'],
  ({ numbers }, { learner }) => {
    const [a, b, ...others] = readNumberList(numbers) ?? [];
    if (!a?.value.gt(0) || !b?.value.gt(0) || others.length > 0) return null;
    const x = createVariable('x');
    const product = createOperation('×', [a.node, b.node]);
    const derivation = new Derivation(learner);
    derivation.addStep({
      line: createProportion([a.node, x, x, b.node]),
      relation: 'start',
      text: RATIO_TEXT.writeProportion,
    });
    derivation.addStep({
      line: createEquation(writePower(x, 2), product),
      text: RATIO_TEXT.crossMultiply,
    });
    derivation.addStep({
      line: createRoot(product),
      relation: 'start',
      text: RATIO_TEXT.takePositiveRoot,
    });
    applyRules(derivation, RADICAL_RULES);
    return { derivation, topicIds: ['proportions'] };
  },
);

/** Fills each blank of "2/3 = _/6 = 6/_" from the one complete fraction. */
export function solveFractionChain(problem: Problem): MethodResult | null {
  if (!/^[^=]*=(?=.*=)(?=.*[_?])/.test(problem.text)) return null;
  const sides = readPhrases(problem.text).remainder.split(/ ?= ?/);
  const complete = getOnlyItem(sides.filter((side) => !/[_?]/.test(side)));
  if (readNumeralText(complete)?.form !== 'fraction') return null;
  const derivation = new Derivation(problem.learner);
  const terms = sides
    .filter((side) => side !== complete)
    .flatMap((side) => {
      const text = `${complete} = ${side}`;
      const result = requireValue(solveProportion({ ...problem, text }), 'a proportion');
      derivation.addSteps(result.derivation.steps);
      return getAnswer(result).values.map(parseCapture);
    });
  const answer = createListAnswer(terms, problem.learner.language);
  return { derivation, topicIds: ['simplifying-fractions'], answer };
}
