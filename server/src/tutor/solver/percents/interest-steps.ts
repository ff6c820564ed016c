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
import type { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import type { Problem } from '../core/method';
import type { Numeral } from '../core/numeral';
import { addPercentSteps } from '../number-forms/form-steps';
import { createMoneyAnswer } from './amounts';
import { addEvaluationSteps } from './percent-steps';

export type LoanQuantity = 'interest' | 'amount' | 'principal' | 'rate' | 'time';

interface Loan {
  principal?: Numeral;
  interest?: Numeral;
  amount?: Numeral;
  rate: Numeral | null;
  years: Expression | null;
}

function addMoneyCalculation(
  derivation: Derivation,
  expression: Expression,
  text: RuleText,
): Numeral {
  return addEvaluationSteps(derivation, expression, { text, parameters: { expression } });
}

export function solveSimpleInterest(
  derivation: Derivation,
  loan: Loan,
  targets: LoanQuantity[],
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
    addMoneyCalculation(
      derivation,
      createOperation('×', knownFactors),
      MONEY_TEXT.substituteValues,
    );
    const interest = createMoneyAnswer(derivation, problem);
    if (!targets.includes('amount')) return [interest];
    addMoneyCalculation(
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
      ? addMoneyCalculation(
          derivation,
          createOperation('−', [amount.node, principal.node]),
          MONEY_TEXT.subtractPrincipal,
        )
      : loan.interest;
  if (!interest?.value.gt(0)) return null;
  const result = addMoneyCalculation(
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

/** `compoundingCount` is the number of periods in a year, or Infinity for continuous compounding. */
export function solveCompoundInterest(
  derivation: Derivation,
  loan: Loan,
  compoundingCount: number,
  targets: LoanQuantity[],
  problem: Problem,
): Answer[] | null {
  const { principal, rate, years } = loan;
  const yearCount = years && getExactValue(years);
  if (!principal || !rate || !years || !yearCount || loan.interest || loan.amount) return null;
  if (!targets.every((target) => target === 'amount' || target === 'interest')) return null;
  const yearlyRate = rate.value.div(100);
  const isContinuous = compoundingCount === Infinity;
  derivation.addStep(
    isContinuous
      ? { markup: 'A = Pe^{rt}', text: MONEY_TEXT.stateContinuousInterest }
      : {
          markup: 'A = P\\left(1 + \\frac{r}{n}\\right)^{nt}',
          text: MONEY_TEXT.stateCompoundInterest,
        },
  );
  const perYear = isContinuous ? createDecimal(yearlyRate) : createRational(compoundingCount);
  const base = isContinuous
    ? createConstant('e')
    : createSum([createRational(1), createQuotient(createDecimal(yearlyRate), perYear)]);
  const createAmount = (growth: Expression, exponent: Expression): Expression =>
    createProduct([principal.node, createPower(growth, exponent)], 'cross');
  const exponent = createProduct([perYear, years], 'cross');
  const substituted = createAmount(base, exponent);
  derivation.addStep({
    line: substituted,
    relation: 'start',
    text: MONEY_TEXT.substituteValues,
    parameters: { expression: substituted },
  });
  const baseValue = getExactValue(base);
  const simplified = createAmount(
    baseValue && countDecimalPlaces(baseValue) !== null ? createDecimal(baseValue) : base,
    createDecimal(yearCount.mul(isContinuous ? yearlyRate : compoundingCount)),
  );
  derivation.addStep({
    line: simplified,
    text: MONEY_TEXT.simplifyGrowth,
    parameters: { expression: simplified },
  });
  const total = createMoneyAnswer(derivation, problem);
  if (!targets.includes('interest')) return [total];
  addMoneyCalculation(
    derivation,
    createOperation('−', [getCurrentExpression(derivation), principal.node]),
    MONEY_TEXT.subtractPrincipal,
  );
  const interest = createMoneyAnswer(derivation, problem);
  return targets.map((target) => (target === 'amount' ? total : interest));
}
