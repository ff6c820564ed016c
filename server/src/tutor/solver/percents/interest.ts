import { MONEY_TEXT, YEAR_WORDS } from '../../locales/percents/money';
import type { RuleText } from '../../locales/rule-text';
import {
  createCall,
  createConstant,
  createDecimal,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces } from '../../math/rational';
import { createDecimalAnswer, getCurrentExpression, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { joinAnswers } from '../core/join-answers';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import type { Numeral } from '../core/numeral';
import { addPercentSteps } from '../number-forms/form-steps';
import { createMoneyAnswer } from './amounts';
import { assignRoles, findTargets, readMoneyStory } from './money-story';
import { addEvaluationSteps } from './percent-steps';

type Target = 'interest' | 'amount' | 'principal' | 'rate' | 'time';

const LEXICON = new Lexicon({
  word: `${FUNCTION_WORDS}, simple, compound, compounded, compounds, compounding, interest, principal, rate, time, amount[s],
    total, balance, value, future, final, worth, formula, use, using, solve, problem, how, much, many, long, years,
    take, at, to, from, into, by, over, after, end, was, were, did, he, she, they, you, his, her, be, been, had, there,
    per (year|annum), p.a, a year, annual, annually, yearly, semi[-| ]annually, half[-| ]yearly, quarterly, monthly, weekly,
    daily, continuously, invest[s|ed|ment], deposit[s|ed], borrow[s|ed], lend[s], lent, loan[s|ed], earn[s|ed|ing],
    pay[s|ing|able], paid, repay, repaid, back, owe[s|d], charge[s|d], receive[s|d], accumulate[s|d], grow[s],
    account, savings, bank, money, sum, initial, opened, put[s], suppose, nominal, must, should, p, r, t, i,
    interes[es], compuesto, capital, monto, tasa, tiempo, anual, al, durante, invierte[n], produce[n], por, cuanto,
    利息, 本金, 年利率, 利率, 单利, 复利, 本利和, 存, 存入, 存期, 银行, 按, 后, 到期, 计,
    साधारण, चक्रवृद्धि, ब्याज, मूलधन, मिश्रधन, दर, समय, वार्षिक, पर, से`,
});

const ROLE_CUES: ['interest' | 'amount', RegExp][] = [
  [
    'interest',
    /¤ (?:in |of )?(?:simple )?interest(?! rate)|interest (?:earned |paid )?(?:of|is|was) ¤|\bi ?= ?¤|earn(?:s|ed)? ¤/,
  ],
  [
    'amount',
    /(?:grows?|amounts?|accumulates?) to ¤|(?:worth|accumulates?|repays?|repaid|pays?|paid|back|owe[sd]?|have|has|receive[sd]?|total(?: of)?) ¤|\ba ?= ?¤|(?:total|final|future) (?:amount|value) (?:of|is|was) ¤|balance (?:of|is|was) ¤/,
  ],
];

const TARGETS: [Target, string, string][] = [
  [
    'interest',
    '(?:amount of |total )?(?:simple |compound )?interest(?! rate)|interes(?:es)?|i',
    'how much (?:simple |compound )?interest|利息|ब्याज (?:ज्ञात|कितना|निकाल|और)',
  ],
  [
    'amount',
    '(?:total |final |future |accumulated )?(?:amount(?! (?:of (?:simple |compound )?interest|invested|borrowed))|balance|value)|monto',
    'be worth|how much (?:money )?will (?:there )?be in|本利和|मिश्रधन',
  ],
  [
    'principal',
    'principal|p|amount (?:invested|borrowed)',
    'how much (?:money )?(?:did|was|must|should) (?:\\w+ )?(?:borrow|invest|deposit|lend)',
  ],
  [
    'rate',
    '(?:annual |simple )*(?:interest )?rate(?: of interest)?|r|tasa',
    'what (?:annual |simple |interest )*rate',
  ],
  ['time', 'time|t|tiempo', 'how long|how many years'],
];

// prettier-ignore
const COMPOUNDING_COUNTS: [RegExp, number][] = [
  [/semi-? ?annually|half[- ]yearly/, 2], [/quarterly/, 4], [/monthly/, 12], [/weekly/, 52], [/daily/, 365],
  [/continuously/, Infinity],
];

interface Loan {
  principal?: Numeral;
  interest?: Numeral;
  amount?: Numeral;
  rate: Numeral | null;
  years: Expression | null;
}

function addCalculation(derivation: Derivation, expression: Expression, text: RuleText): Numeral {
  return addEvaluationSteps(derivation, expression, { text, parameters: { expression } });
}

function solveSimpleInterest(
  derivation: Derivation,
  loan: Loan,
  targets: Target[],
  problem: Problem,
): Answer[] | null {
  const { principal, amount, rate, years } = loan;
  const factors = {
    principal: principal?.node,
    rate: rate && createCall('percent', rate.node),
    time: years,
  };
  const knownFactors = Object.values(factors).flatMap((factor) => factor ?? []);
  derivation.addStep({ markup: 'I = Prt', text: MONEY_TEXT.stateSimpleInterest });
  if (principal && knownFactors.length === 3) {
    if (loan.interest || amount || targets.some((target) => target in factors)) return null;
    addCalculation(derivation, createOperation('×', knownFactors), MONEY_TEXT.substituteValues);
    const interest = createMoneyAnswer(derivation, problem);
    if (!targets.includes('amount')) return [interest];
    addCalculation(
      derivation,
      createOperation('+', [principal.node, getCurrentExpression(derivation)]),
      MONEY_TEXT.addInterest,
    );
    const total = createMoneyAnswer(derivation, problem);
    return targets.map((target) => (target === 'amount' ? total : interest));
  }

  const [target, ...otherTargets] = targets;
  const isMissing =
    (target === 'principal' || target === 'rate' || target === 'time') && !factors[target];
  if (
    !isMissing ||
    otherTargets.length > 0 ||
    knownFactors.length !== 2 ||
    (loan.interest && amount)
  )
    return null;
  const interest =
    principal && amount
      ? addCalculation(
          derivation,
          createOperation('−', [amount.node, principal.node]),
          MONEY_TEXT.subtractPrincipal,
        )
      : loan.interest;
  if (!interest?.value.gt(0)) return null;
  const result = addCalculation(
    derivation,
    createQuotient(interest.node, createOperation('×', knownFactors)),
    MONEY_TEXT.divideForUnknown,
  );
  if (target === 'principal') return [createMoneyAnswer(derivation, problem)];
  if (target === 'rate') return [addPercentSteps(derivation, problem)];
  return [
    createDecimalAnswer(
      derivation,
      problem,
      YEAR_WORDS[result.value.equals(1) ? 'singular' : 'plural'][problem.learner.language],
    ),
  ];
}

function solveCompoundInterest(
  derivation: Derivation,
  loan: Loan,
  count: number,
  targets: Target[],
  problem: Problem,
): Answer[] | null {
  const { principal, rate, years } = loan;
  const yearCount = years && getExactValue(years);
  if (!principal || !rate || !years || !yearCount || loan.interest || loan.amount) return null;
  if (!targets.every((target) => target === 'amount' || target === 'interest')) return null;
  const yearlyRate = rate.value.div(100);
  const isContinuous = count === Infinity;
  derivation.addStep(
    isContinuous
      ? { markup: 'A = Pe^{rt}', text: MONEY_TEXT.stateContinuousInterest }
      : {
          markup: 'A = P\\left(1 + \\frac{r}{n}\\right)^{nt}',
          text: MONEY_TEXT.stateCompoundInterest,
        },
  );
  const perYear = isContinuous ? createDecimal(yearlyRate) : createRational(count);
  const base = isContinuous
    ? createConstant('e')
    : createSum([createRational(1), createQuotient(createDecimal(yearlyRate), perYear)]);
  const writeAmount = (growth: Expression, exponent: Expression): Expression =>
    createProduct([principal.node, createPower(growth, exponent)], 'cross');
  const exponent = createProduct([perYear, years], 'cross');
  const substituted = writeAmount(base, exponent);
  derivation.addStep({
    line: substituted,
    relation: 'start',
    text: MONEY_TEXT.substituteValues,
    parameters: { expression: substituted },
  });
  const baseValue = getExactValue(base);
  const simplified = writeAmount(
    baseValue && countDecimalPlaces(baseValue) !== null ? createDecimal(baseValue) : base,
    createDecimal(yearCount.mul(isContinuous ? yearlyRate : count)),
  );
  derivation.addStep({
    line: simplified,
    text: MONEY_TEXT.simplifyGrowth,
    parameters: { expression: simplified },
  });
  const total = createMoneyAnswer(derivation, problem);
  if (!targets.includes('interest')) return [total];
  addCalculation(
    derivation,
    createOperation('−', [getCurrentExpression(derivation), principal.node]),
    MONEY_TEXT.subtractPrincipal,
  );
  const interest = createMoneyAnswer(derivation, problem);
  return targets.map((target) => (target === 'amount' ? total : interest));
}

/** Solves I = Prt for any of its quantities, or finds an amount under compound interest. */
export function solveInterest(problem: Problem): MethodResult | null {
  const story = /interes|compounded|利息|本利和|ब्याज/i.test(problem.text)
    ? readMoneyStory(problem, LEXICON)
    : null;
  const roles = story && assignRoles<Target>(story, ROLE_CUES, 'principal');
  if (!story || !roles) return null;
  const { outline, rate, years } = story;
  const targets = findTargets(outline, TARGETS);
  const counts = COMPOUNDING_COUNTS.filter(([pattern]) => pattern.test(outline));
  const isCompound = /compound|compuesto|复利|चक्रवृद्धि/.test(outline);
  const isSimple = /simple|单利|साधारण/.test(outline);
  // A frequency that does not follow "compounded" belongs to a rate or to repeated deposits.
  const hasLooseFrequency =
    /(?<!compound(?:ed|s|ing)? (?:semi-? ?|half[- ])?)\b(?:quarterly|monthly|weekly|daily)|(?<!%(?: simple| compound)?(?: interest)?(?: rate)? |compound(?:ed|s|ing)? (?:semi-? ?|half[- ])?)\b(?:annually|yearly|per year|per annum|a year)|annual (?:simple |compound )?interest(?! rate)(?<!% annual [a-z ]+)/.test(
      outline,
    );
  if (
    targets.length === 0 ||
    counts.length > Number(isCompound) ||
    (isCompound && isSimple) ||
    hasLooseFrequency
  )
    return null;
  // A balance with no kind of interest named may well be compounded.
  if (!isCompound && !isSimple && (roles.amount || /worth|balance|value|be in/.test(outline)))
    return null;

  const derivation = new Derivation(problem.learner);
  const loan = { ...roles, rate, years };
  const answers = isCompound
    ? solveCompoundInterest(derivation, loan, counts[0]?.[1] ?? 1, targets, problem)
    : solveSimpleInterest(derivation, loan, targets, problem);
  return answers && { derivation, topicIds: ['percents'], answer: joinAnswers(answers) };
}
