import { Derivation } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import { solveCompoundInterest, solveSimpleInterest, type LoanQuantity } from './interest-steps';
import { assignRoles, findTargets, readMoneyStory } from './money-story';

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

const TARGETS: [LoanQuantity, string, string][] = [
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

const AFTER_COMPOUNDED = 'compound(?:ed|s|ing)? (?:semi-? ?|half[- ])?';
const AFTER_RATE = '%(?: simple| compound)?(?: interest)?(?: rate)? ';
/** A frequency that does not follow "compounded" belongs to a rate or to repeated deposits. */
const LOOSE_FREQUENCY = new RegExp(
  [
    String.raw`(?<!${AFTER_COMPOUNDED})\b(?:quarterly|monthly|weekly|daily)`,
    String.raw`(?<!${AFTER_RATE}|${AFTER_COMPOUNDED})\b(?:annually|yearly|per year|per annum|a year)`,
    'annual (?:simple |compound )?interest(?! rate)(?<!% annual [a-z ]+)',
  ].join('|'),
);

/** Solves I = Prt for any of its quantities, or finds an amount under compound interest. */
export function solveInterest(problem: Problem): MethodResult | null {
  const story = /interes|compounded|利息|本利和|ब्याज/i.test(problem.text)
    ? readMoneyStory(problem, LEXICON)
    : null;
  const roles = story && assignRoles<LoanQuantity>(story, ROLE_CUES, 'principal');
  if (!story || !roles) return null;
  const { outline, rate, years } = story;
  const targets = findTargets(outline, TARGETS);
  const counts = COMPOUNDING_COUNTS.filter(([pattern]) => pattern.test(outline));
  const isCompound = /compound|compuesto|复利|चक्रवृद्धि/.test(outline);
  const isSimple = /simple|单利|साधारण/.test(outline);

  if (
    targets.length === 0 ||
    counts.length > Number(isCompound) ||
    (isCompound && isSimple) ||
    LOOSE_FREQUENCY.test(outline)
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
