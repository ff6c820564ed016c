import { PERCENT_TEXT } from '../../locales/percents/percents';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { joinAnswers } from '../core/join-answers';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import { getCurrentNumeral } from '../number-forms/form-steps';
import { createMoneyAnswer } from './amounts';
import { assignRoles, findTargets, MONEY_MARK, readMoneyStory } from './money-story';
import { addChangeSteps, addEvaluationSteps, addPartSteps, findPercent } from './percent-steps';

type Target = 'change' | 'final' | 'rate';
type Kind = 'tax' | 'tip' | 'commission' | 'markup' | 'discount';

const KIND_CUES: [Kind, RegExp][] = [
  ['tax', /\btax\b|\bvat\b|\bgst\b|\biva\b|impuesto|税/],
  ['tip', /\btip\b|propina|小费/],
  ['commission', /commission|comision|佣金|कमीशन/],
  ['markup', /mark-? ?up|marked (?:the price |it )?up/],
  ['discount', /discount|\boff\b|sale price|marked down|descuento|降价|छूट/],
];
const KEYWORD = new RegExp(KIND_CUES.map(([, { source }]) => source).join('|'), 'i');

const LEXICON = new Lexicon({
  word: `${FUNCTION_WORDS}, sales, tax, vat, gst, tip, commission, mark[-| ]up, marked, up, down, discount[ed], off, sale,
    price[d], cost[s|ing], original[ly], regular[ly], wholesale, list, selling, final, new, total, amount, rate,
    percent[age], purchase[s|d], bill, bought, buy[s], sold, sell[s], pay[s], paid, leave[s], left, want[s], add[s|ed],
    receive[s|d], earn[s|ed], charge[s|d], offer[s|ed], come[s], came, was, were, did, should, how, much, at, to, from,
    as, by, he, she, they, him, his, her, you, where, dollars, solve, item,
    precio, descuento, propina, comision, iva, impuesto, cuesta, cuenta, articulo, venta, sobre, cuanto,
    原价, 现价, 售价, 降价, 税率, 税额, 小费, 佣金, 一件, 商品, 价格, 元,
    अंकित, मूल्य, विक्रय, छूट, कमीशन, बिक्री, पर, वस्तु`,
});

const CHANGE_NOUN = '(?:sales tax|tax|vat|gst|tip|commission|discount|mark-? ?up)';
const ROLE_CUES: [Target, RegExp][] = [
  [
    'change',
    new RegExp(
      `¤ (?:off|(?:in |of |as a )?${CHANGE_NOUN})|${CHANGE_NOUN}(?: on the(?: \\w+)?)? (?:of|is|was) ¤|(?:discounted(?: by)?|earn(?:s|ed)|receive[sd]) ¤`,
    ),
  ],
  [
    'final',
    /(?:sale|selling|list|final|discounted|total|new) (?:price|cost|bill)(?: of the(?: \w+)?)? (?:of |is |was )?¤|on sale (?:for|at) ¤|sells for ¤|total (?:is |was |of )?¤|(?:down|up|discounted) to ¤|(?:现价|售价|विक्रय मूल्य)[是为 ]?¤/,
  ],
];
/** These words say that a price is the one before the change. */
const ORIGINAL_PRICE =
  /(?:original(?:ly)?|regular(?:ly)?|wholesale|marked)(?: [a-z]+){0,5} ¤|\b(?:on|of) (?:an? )?¤|(?:原价|अंकित मूल्य)[是为 ]?¤/;
/** The steps take the rate of the price before the change. */
const RATE_OF_FINAL_PRICE = /% (?:of|on) the (?:sale|selling|final|discounted|new) price/;

/** Tests whether the price may already include the change, as in "The bill was $53 with tax". */
function mayIncludeChange(outline: string, kind: Kind, targets: Target[]): boolean {
  if (kind === 'commission' || ORIGINAL_PRICE.test(outline)) return false;
  if (kind === 'discount')
    return (
      /\b(?:paid|pays?|bought|sold)\b[a-z ]*¤(?! off)/.test(outline) ||
      outline.search(KEYWORD) < outline.indexOf(MONEY_MARK)
    );
  return !targets.includes('final') && /\bwith\b|\b(?:paid|pays?|came|comes)\b/.test(outline);
}

const TARGETS: [Target, string, string][] = [
  [
    'change',
    `(?:amount of (?:the )?)?${CHANGE_NOUN}(?! rate| percent)|a % ${CHANGE_NOUN}|descuento|propina|comision|iva|impuesto`,
    `how much (?:(?:is|was|should|will) the )?${CHANGE_NOUN}|求?(?:税额|小费|佣金)(?:是多少|$)|(?:छूट|कमीशन) (?:ज्ञात|कितन)`,
  ],
  [
    'final',
    '(?:sale|selling|list|final|discounted|new|total) (?:price|cost|bill|amount)|total|precio (?:final|de venta|total)',
    '求(?:现价|售价)|(?:现价|售价)是?多少|विक्रय मूल्य (?:ज्ञात|कितना|क्या)',
  ],
  [
    'rate',
    `${CHANGE_NOUN} (?:rate|percent(?:age)?)|(?:rate|percent(?:age)?) (?:of )?${CHANGE_NOUN}`,
    `what percent(?:age)? ${CHANGE_NOUN}`,
  ],
];

/** Works out a tax, a tip, a commission, a mark-up or a discount on one price. */
export function solvePriceChange(problem: Problem): MethodResult | null {
  const story = KEYWORD.test(problem.text) ? readMoneyStory(problem, LEXICON) : null;
  const roles = story && assignRoles<Target | 'price'>(story, ROLE_CUES, 'price');
  if (!story || !roles?.price || story.years) return null;
  const { outline, rate } = story;
  const { price, final } = roles;
  const [kind, ...otherKinds] = KIND_CUES.filter(([, cue]) => cue.test(outline)).map(
    ([name]) => name,
  );
  const targets = findTargets(outline, TARGETS);
  const givens = { change: roles.change, final, rate };
  const hasOneGiven = Object.values(givens).filter(Boolean).length === 1;
  if (
    !kind ||
    otherKinds.length > 0 ||
    !hasOneGiven ||
    targets.length === 0 ||
    targets.some((target) => givens[target])
  )
    return null;
  const isDiscount = kind === 'discount';
  if (kind === 'commission' && (final || targets.includes('final'))) return null;
  if (kind !== 'commission' && RATE_OF_FINAL_PRICE.test(outline)) return null;
  if (!final && mayIncludeChange(outline, kind, targets)) return null;

  const derivation = new Derivation(problem.learner);
  const answers: Partial<Record<Target, Answer>> = {};
  if (rate) addPartSteps(derivation, rate, price);
  if (final) {
    const operands = isDiscount ? [price.node, final.node] : [final.node, price.node];
    addEvaluationSteps(derivation, createOperation('−', operands), {
      text: PERCENT_TEXT.findChange,
      parameters: { original: price.node, final: final.node },
    });
  }
  // A request to round a rate does not apply to the money.
  const moneyProblem = targets.includes('rate') ? { ...problem, decimalPlaces: null } : problem;
  if (!roles.change)
    answers.change = createMoneyAnswer(
      derivation,
      targets.includes('final') ? { ...problem, decimalPlaces: null } : moneyProblem,
    );
  const change = roles.change ?? getCurrentNumeral(derivation);
  if (change.value.lte(0) || (isDiscount && change.value.gt(price.value))) return null;
  if (targets.includes('final')) {
    addChangeSteps(derivation, price, change, isDiscount);
    answers.final = createMoneyAnswer(derivation, moneyProblem);
  }
  if (targets.includes('rate'))
    answers.rate = findPercent(derivation, change, price, problem)?.answer;
  return {
    derivation,
    topicIds: ['percents'],
    answer: joinAnswers(targets.flatMap((target) => answers[target] ?? [])),
  };
}
