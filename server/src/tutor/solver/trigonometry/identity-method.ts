import type { RuleText } from '../../locales/rule-text';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import { POWER_REDUCTION_TEXT } from '../../locales/trigonometry/power-reduction';
import type { Expression } from '../../math/expression';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  isStatement,
} from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { MULTIPLY, SIMPLIFY, SOLVE } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyFirstRule, applyRules, type Rule } from '../core/rewrite';
import { addRuleSteps } from '../polynomials/add-steps';
import { areIdentical } from '../polynomials/powers';
import { createForm } from '../symbolic/create-form';
import { expandForm, simplifyLine } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { readAngle } from './angle';
import { TRIGONOMETRY_WORDS, hasTrigonometry } from './evaluate-trigonometry';
import { isInverseCall, reflectAngle } from './formula-rules';
import { reducePowers } from './power-reduction';
import {
  convertProductToSum,
  convertSumToProduct,
  joinAngles,
  listAngles,
} from './rewrite-identities';
import { TRIGONOMETRY_RULES } from './rules';
import { convertToSineAndCosine } from './sine-and-cosine';
import {
  applyPythagoreanIdentity,
  countTerms,
  readFraction,
  reduceFraction,
  writeNamedRatios,
  writeSineCosineFraction,
} from './sine-cosine-fraction';

const AS_SUM = createInstruction(
  'as a sum, product to a sum, as a sum or difference, product-to-sum, product to sum, como suma, 积化和差, योग के रूप में',
);
const AS_PRODUCT = createInstruction(
  'as a product, sum to a product, sum-to-product, sum to product, como producto, 和差化积, गुणनफल के रूप में',
);
const AS_ONE_FUNCTION = createInstruction(
  `as a single function, as a single trigonometric function, single trigonometric function,
   as the sine or cosine of an angle, of a single angle, do not evaluate,
   to one trigonometric expression, using a single trigonometric function,
   in terms of a single function`,
);
const AS_ALGEBRAIC = createInstruction(
  `in terms of x, algebraic expression, algebraic expressions, algebraic expressions of x,
   algebraic expression in x, algebraic function of x, algebraic form, reference triangle, right triangle, en términos de x`,
);
const EXPAND = createInstruction('expand, in terms of sin x and cos x, desarrolla, 展开, प्रसार');
const REDUCE_POWERS = createInstruction(
  `power-reducing, power reducing, power-reduction, power reduction, reduce the power, reduce the powers, lowering powers,
   exponent no higher than 1, first power of the cosine, first power of cosine, with no powers, in terms of first powers, 降幂`,
);
const IDENTITY_WORDS = createInstruction(
  `fundamental, pythagorean, sum or difference, sum, difference, product, simplify to one,
   rewrite, change, of two functions, leave in terms of sine and cosine,
   in terms of sines and cosines, in terms of sine and cosine, identidades, fundamentales, 恒等式,
   सर्वसमिकाओं`,
);
/** A result with more terms, above and below the bar together, is not a simplification. */
const MAX_RESULT_TERM_COUNT = 3;

function addChangedLine(derivation: Derivation, line: Expression | null, text: RuleText): void {
  if (line && !areIdentical(line, getCurrentExpression(derivation)))
    derivation.addStep({ line, text, parameters: { result: line } });
}

/** Simplifies a line in one angle. Returns false when the result has too many terms. */
function simplifyInOneAngle(derivation: Derivation, angle: Expression): boolean {
  const line = convertToSineAndCosine(getCurrentExpression(derivation));
  const written = readFraction(line);
  if (!written) return false;
  const combined = reduceFraction(written);
  const replaced = applyPythagoreanIdentity(combined);
  const result = reduceFraction(replaced);
  if (countTerms(result) > MAX_RESULT_TERM_COUNT) return false;
  addChangedLine(derivation, line, IDENTITY_TEXT.useSineAndCosine);
  addChangedLine(
    derivation,
    writeSineCosineFraction(combined, angle),
    IDENTITY_TEXT.combineFraction,
  );
  addChangedLine(
    derivation,
    writeSineCosineFraction(replaced, angle),
    IDENTITY_TEXT.usePythagoreanIdentity,
  );
  addChangedLine(derivation, writeSineCosineFraction(result, angle), IDENTITY_TEXT.cancelFactors);
  addChangedLine(derivation, writeNamedRatios(result, angle), IDENTITY_TEXT.nameRatio);
  return true;
}

function applyRulesAndSimplify(derivation: Derivation, rules: readonly Rule[]): boolean {
  applyRules(derivation, rules);
  if (derivation.steps.length > 0) simplifyLine(derivation);
  return derivation.steps.length > 0;
}

function simplifyWithIdentities(derivation: Derivation): boolean {
  const start = getCurrentExpression(derivation);
  if (applyFirstRule(derivation, [joinAngles])) return true;
  applyRules(derivation, [reflectAngle]);
  const hasShift = listAngles(start).some(({ kind }) => kind === 'sum');
  if (hasShift || listAngles(getCurrentExpression(derivation)).length > 1)
    applyRulesAndSimplify(derivation, TRIGONOMETRY_RULES);
  const [angle, ...others] = listAngles(getCurrentExpression(derivation));
  const isSimplified = !angle || (others.length === 0 && simplifyInOneAngle(derivation, angle));
  return hasShift || (isSimplified && getNodes(derivation.line).length < getNodes(start).length);
}

function rewriteLine(derivation: Derivation, { hasInstruction }: LineProblem): boolean {
  const line = getCurrentExpression(derivation);
  if (hasInstruction(AS_SUM) || hasInstruction(AS_PRODUCT)) {
    const steps =
      (hasInstruction(AS_SUM) && convertProductToSum(line)) ||
      (hasInstruction(AS_PRODUCT) && convertSumToProduct(line));
    addRuleSteps(derivation, steps || []);
    return derivation.steps.length > 0;
  }
  if (hasInstruction(REDUCE_POWERS)) return reducePowers(derivation);
  if (!containsVariable(line)) {
    if (
      ![AS_ONE_FUNCTION, SIMPLIFY].some(hasInstruction) ||
      !applyFirstRule(derivation, [joinAngles])
    )
      return false;
    // A simplification that has an exact value is left to the evaluation.
    const hasExactValue = listAngles(getCurrentExpression(derivation)).every((angle) =>
      readAngle(angle)?.degrees.divisible(15),
    );
    return hasInstruction(AS_ONE_FUNCTION) || !hasExactValue;
  }
  const hasOnlyNumericAngles = !listAngles(line).some((angle) => containsVariable(angle));
  if (containsNode(line, isInverseCall) || (hasOnlyNumericAngles && !hasInstruction(SOLVE))) {
    return (
      applyRulesAndSimplify(derivation, TRIGONOMETRY_RULES) &&
      !hasTrigonometry(getCurrentExpression(derivation))
    );
  }
  const hasBrackets = line.kind !== 'call' && getChildren(line).some(({ kind }) => kind === 'sum');
  if (hasBrackets && [MULTIPLY, EXPAND].some(hasInstruction)) {
    addChangedLine(
      derivation,
      writeForm(expandForm(createForm(line))),
      POWER_REDUCTION_TEXT.expandProducts,
    );
    return derivation.steps.length > 0;
  }
  if (hasInstruction(EXPAND)) return applyRulesAndSimplify(derivation, TRIGONOMETRY_RULES);
  return (
    (hasInstruction(SIMPLIFY) || hasInstruction(AS_ONE_FUNCTION)) &&
    simplifyWithIdentities(derivation)
  );
}

/** Rewrites a trigonometric expression by identities, as opposed to evaluating it. */
export const IDENTITY_METHOD: LineMethod = {
  instructions: [
    AS_SUM,
    AS_PRODUCT,
    AS_ONE_FUNCTION,
    AS_ALGEBRAIC,
    EXPAND,
    MULTIPLY,
    REDUCE_POWERS,
    IDENTITY_WORDS,
    TRIGONOMETRY_WORDS,
  ],
  solveLine(problem): MethodResult | null {
    const { line, learner } = problem;
    if (
      isStatement(line) ||
      !hasTrigonometry(line) ||
      containsNode(line, (node) => 'variable' in node)
    )
      return null;
    const derivation = new Derivation(learner, line);
    return rewriteLine(derivation, problem) ? { derivation, topicIds: ['trigonometry'] } : null;
  },
};
