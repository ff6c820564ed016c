import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { METHOD_TEXT } from '../../../locales/calculus/integration-methods';
import {
  createDifference,
  createEquation,
  createProduct,
  createQuotient,
} from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { containsNode, containsVariable, isNumber, replaceNodes } from '../../../math/tree';
import { embedSteps } from '../../core/rewrite';
import { stackLines } from '../../core/stack-lines';
import { readPolynomial } from '../../polynomials/polynomial-tree';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import {
  createFactorForm,
  getIntegerExponent,
  getSingleTerm,
  type Factor,
} from '../../symbolic/form';
import { expandForm, simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { isSineOrCosine } from '../../trigonometry/sine-and-cosine';
import { computeDerivative } from '../derivatives/rules';
import {
  ONE,
  ZERO,
  createDerivative,
  createIntegral,
  isEulerNumber,
  isVariable,
} from '../expressions';
import { formatDifferential } from './change-variable';
import {
  createWorking,
  hasTranscendentalPart,
  type Search,
  type Technique,
  type Working,
} from './technique';

/** Factors that become simpler when differentiated come first. */
const FACTOR_KINDS = ['logarithmic', 'inverse', 'polynomial', 'sinusoidal', 'other'] as const;
type FactorKind = (typeof FACTOR_KINDS)[number];

function classifyFactor(factor: Factor): FactorKind {
  const { base } = factor;
  if ((getIntegerExponent(factor) ?? 0) < 1) return 'other';
  if (base.kind === 'logarithm') return 'logarithmic';
  if (base.kind !== 'call') return readPolynomial(base) ? 'polynomial' : 'other';
  if (base.name.startsWith('arc')) return 'inverse';
  return isSineOrCosine(base) && getIntegerExponent(factor) === 1 ? 'sinusoidal' : 'other';
}

function chooseFirstPart({
  integrand,
  variable,
}: IntegralNode): { part: Expression; kind: FactorKind } | null {
  const factors =
    getSingleTerm(createForm(integrand))?.factors.filter(({ base }) =>
      containsVariable(base, variable),
    ) ?? [];
  const kind = FACTOR_KINDS.find((candidate) =>
    factors.some((factor) => classifyFactor(factor) === candidate),
  );
  const factor = factors.find((candidate) => classifyFactor(candidate) === kind);
  return kind && factor && kind !== 'other'
    ? { part: writeForm(createFactorForm(factor)), kind }
    : null;
}

/** In x eˣ/(x + 1)² the whole numerator is differentiated, since its derivative cancels a factor. */
function widenPart({ integrand, variable }: IntegralNode, part: Expression): Expression {
  if (integrand.kind !== 'quotient') return part;
  const { numerator, denominator } = integrand;
  const isLinearPower =
    denominator.kind === 'power' &&
    readCoefficients(createForm(denominator.base), variable)?.length === 2;
  const hasExponential = containsNode(
    numerator,
    (node) => node.kind === 'power' && containsVariable(node.exponent, variable),
  );
  return isLinearPower && hasExponential ? numerator : part;
}

/** Applies ∫u dv = uv - ∫v du, and also returns the last of those integrals. */
function applyFormula(
  integral: IntegralNode,
  part: Expression,
  search: Search,
): (Working & { remaining: IntegralNode }) | null {
  const { integrand, variable } = integral;
  const rest = simplifyExpression(createQuotient(integrand, part));
  const restWorking = search.integrate(createIntegral(rest, variable));
  if (!restWorking) return null;
  const [antiderivative, derivative] = [
    simplifyExpression(restWorking.result),
    computeDerivative(part, variable),
  ];
  const remaining = createIntegral(
    simplifyExpression(createProduct([antiderivative, derivative])),
    variable,
  );
  const result = createDifference(
    simplifyExpression(createProduct([part, antiderivative])),
    remaining,
  );
  const isNameTaken = variable === 'u' || variable === 'v';
  const [first, second] = [isNameTaken ? 'f' : 'u', isNameTaken ? 'g' : 'v'];
  const parameters = { part, rest, derivative, antiderivative, first, second };
  const working = createWorking(
    { result, text: METHOD_TEXT.applyParts, parameters },
    {
      text: METHOD_TEXT.chooseParts,
      parameters,
      markup: stackLines([
        `${first} = ${formatTex(part)}`,
        formatDifferential(second, rest, variable),
      ]),
      topicId: 'integration-by-parts',
    },
    {
      text: METHOD_TEXT.completeParts,
      parameters,
      markup: stackLines([
        formatDifferential(first, derivative, variable),
        `${second} = ${formatTex(antiderivative)}`,
      ]),
      claim: {
        kind: 'and',
        parts: [
          createEquation(createDerivative(part, variable), derivative),
          createEquation(createDerivative(antiderivative, variable), rest),
        ],
      },
    },
  );
  return { ...working, remaining };
}

/** For eˣ sin x, two rounds bring the original integral back, and an equation gives its value. */
function solveRecurringIntegral(
  integral: IntegralNode,
  part: Expression,
  search: Search,
): Working | null {
  const first = applyFormula(integral, part, search);
  const nextPart = first && chooseFirstPart(first.remaining)?.part;
  const second = nextPart && applyFormula(first.remaining, nextPart, search);
  if (!second) return null;
  const ratio = createQuotient(second.remaining.integrand, integral.integrand);
  const divisor = simplifyExpression(createDifference(ONE, ratio));
  if (containsVariable(divisor, integral.variable) || isNumber(divisor, 0)) return null;
  const embed = (result: Expression): Expression =>
    replaceNodes(first.result, (node) => (node === first.remaining ? result : null));
  const knownTerms = replaceNodes(embed(second.result), (node) =>
    node === second.remaining ? ZERO : null,
  );
  const result = createQuotient(simplifyExpression(knownTerms), divisor);
  return createWorking(
    { result, text: METHOD_TEXT.solveRecurring, parameters: { divisor } },
    ...first.steps,
    ...embedSteps(second.steps, embed),
  );
}

/** Integrates by parts with the u that the problem prescribes. */
export function createPartsTechnique(part: Expression): Technique {
  return (integral, search) =>
    solveRecurringIntegral(integral, part, search) ?? applyFormula(integral, part, search);
}

export const integrateByParts: Technique = (integral, search) => {
  const choice = chooseFirstPart(integral);
  if (!choice) return null;
  if (choice.kind === 'sinusoidal') return solveRecurringIntegral(integral, choice.part, search);
  return applyFormula(integral, widenPart(integral, choice.part), search);
};

/** Products of powers and roots are left to a substitution. */
export const integrateFunctionsByParts: Technique = (integral, search) =>
  hasTranscendentalPart(integral) ? integrateByParts(integral, search) : null;

/** eˣ(1/x − 1/x²) is the derivative of eˣ/x, although neither of its terms has an elementary integral. */
export const reverseProductRule: Technique = ({ integrand, variable }) => {
  const exponential = getSingleTerm(createForm(integrand))?.factors.find(
    ({ base, exponent }) => isEulerNumber(base) && isVariable(writeForm(exponent), variable),
  );
  if (!exponential) return null;
  const terms = expandForm(createForm(integrand), 1);
  const result =
    terms.length === 2 &&
    terms
      .map((term) => writeForm([term]))
      .find((term) =>
        isNumber(
          simplifyExpression(createDifference(computeDerivative(term, variable), integrand)),
          0,
        ),
      );
  return result
    ? createWorking({ result, text: INTEGRAL_TEXT.reverseProductRule, parameters: { result } })
    : null;
};
