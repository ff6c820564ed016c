import { NUMBER_PROBLEM_TEXT } from '../../locales/equations/number-problems';
import { ROOT_TEXT } from '../../locales/equations/roots';
import {
  createEquation,
  createProduct,
  createRational,
  createRelation,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isInteger } from '../../math/rational';
import type { TopicId } from '../../topics/topic-catalog';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { sortRoots } from './check-roots';
import { findCandidateRoots } from './find-roots';
import { readNumberStory } from './sentences';

const NUMBERS = String.raw`(?<count>[2-6]) (?<firstSign>positive )?consecutive (?<secondSign>positive )?(?<parity>even |odd )?(?<noun>integers|(?:whole |natural )?numbers)`;
const TOTAL = String.raw`(?<total>-?\d+)`;
const STORIES = [
  `(?:the )?(?<operation>sum|product) of ${NUMBERS} is ${TOTAL}`,
  `(?:find |what are )?(?:the )?${NUMBERS} (?:whose|that have a|with a|have a|such that their) (?<operation>sum|product) (?:is|of) ${TOTAL}`,
  `(?:find |what are )?(?:the )?${NUMBERS} (?:that |which )?(?:add|sum|add up|total)(?: to)? ${TOTAL}`,
].map((source) => new RegExp(`^${source}$`));

/** Finds consecutive integers, or consecutive even or odd ones, from their sum or their product. */
export function findConsecutiveIntegers(problem: Problem): MethodResult | null {
  if (!/consecutive/i.test(problem.sourceText)) return null;
  const story = readNumberStory(problem);
  const captures = STORIES.map((pattern) => pattern.exec(story)?.groups).find(Boolean);
  if (!captures) return null;
  const { count, firstSign, secondSign, parity, noun = '', operation, total } = captures;
  const offsets = Array.from({ length: Number(count) }, (_item, index) => index * (parity ? 2 : 1));
  const numbers = offsets.map((offset) =>
    writePolynomial(createUnivariatePolynomial([offset, 1], 'n')),
  );
  const combine = (items: Expression[]): Expression =>
    operation === 'product' ? createProduct(items) : createSum(items);
  const equation = createEquation(combine(numbers), parseNumeral(total).node);
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    line: equation,
    relation: 'start',
    text: NUMBER_PROBLEM_TEXT.nameConsecutive,
    parameters: { numbers: numbers.map((number) => formatText(number)).join(', ') },
  });
  const isPositive = Boolean(firstSign ?? secondSign) || noun.includes('natural');
  const wholeMinimum = noun.includes('whole') ? 0 : -Infinity;
  const minimum = isPositive ? 1 : wholeMinimum;
  const lists = sortRoots(findCandidateRoots(derivation, 'n')).flatMap((root) => {
    const first = getExactValue(root);
    const hasParity =
      first && isInteger(first) && (!parity || first.divisible(2) === (parity === 'even '));
    if (hasParity && first.valueOf() >= minimum)
      return [offsets.map((offset) => createRational(first.add(offset)))];
    derivation.addStep({
      markup: formatTex(createRelation(createVariable('n'), '≠', root)),
      text: NUMBER_PROBLEM_TEXT.rejectFirstNumber,
      parameters: { value: root },
    });
    return [];
  });
  const topicIds: TopicId[] = [
    operation === 'product' ? 'quadratic-equations' : 'linear-equations',
  ];
  if (lists.length === 0) {
    derivation.addStep({
      line: { kind: 'truth', value: false },
      relation: 'start',
      text: ROOT_TEXT.stateNoSolution,
    });
    return { derivation, topicIds };
  }
  const answers = lists.map((list) => {
    const answer = createListAnswer(list, problem.learner.language);
    derivation.addStep({
      claim: createEquation(combine(list), equation.right),
      text: NUMBER_PROBLEM_TEXT.listConsecutive,
      parameters: { numbers: answer.text },
    });
    return answer;
  });
  // Rounding leaves integers unchanged, so a request to round is met.
  return {
    derivation,
    topicIds,
    answer: { ...joinAnswers(answers), isRounded: problem.decimalPlaces !== null },
  };
}
