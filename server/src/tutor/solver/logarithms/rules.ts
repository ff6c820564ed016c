import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import {
  createDifference,
  createLogarithm,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression, LogarithmNode } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { containsNode, containsVariable, getFactors, getNodes, isNumber } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import { embedSteps, type Rule, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { createFactorization } from '../factoring/factorization';
import { areIdentical } from '../polynomials/powers';
import { writePrimeFactors } from '../polynomials/prime-bases';
import { getExactLogarithm } from './exact-logarithm';

const topicId = 'logarithms';

export function isLogarithm(node: Expression): node is LogarithmNode {
  return node.kind === 'logarithm';
}

/** log₂(8) becomes log₂(2³), then 3. */
export function evaluateLogarithm(node: Expression): RuleSteps | null {
  if (!isLogarithm(node)) return null;
  const { base, argument } = node;
  const isWrittenAsPower = argument.kind === 'power' && areIdentical(argument.base, base);
  const value = isWrittenAsPower ? null : getExactLogarithm(node);
  const exponent = isWrittenAsPower ? argument.exponent : value && createRational(value);
  if (!exponent) return null;
  const power = createPower(base, exponent);
  const parameters = { base, argument, exponent, power };
  const reading = {
    result: exponent,
    text: LOGARITHM_TEXT.readExponent,
    parameters,
    topicId,
  } as const;
  if (isWrittenAsPower) return [reading];
  return [
    {
      result: createLogarithm(base, power),
      changedNodes: [power],
      text: LOGARITHM_TEXT.writeAsPower,
      parameters,
    },
    reading,
  ];
}

/** 2^(log₂ x) becomes x. */
export function undoLogarithm(node: Expression): RuleSteps | null {
  if (
    node.kind !== 'power' ||
    !isLogarithm(node.exponent) ||
    !areIdentical(node.base, node.exponent.base)
  )
    return null;
  const result = node.exponent.argument;
  return [
    {
      result,
      text: LOGARITHM_TEXT.undoLogarithm,
      parameters: { base: node.base, result },
      topicId,
    },
  ];
}

/** Applies the quotient, product or power rule to the outermost operation of an argument. */
export function expandLogarithm(node: Expression): RuleSteps | null {
  if (!isLogarithm(node)) return null;
  const { base, argument } = node;
  const takeLogarithm = (operand: Expression): Expression => createLogarithm(base, operand);
  switch (argument.kind) {
    case 'quotient':
      return [
        {
          result: createDifference(
            takeLogarithm(argument.numerator),
            takeLogarithm(argument.denominator),
          ),
          text: LOGARITHM_TEXT.splitQuotient,
        },
      ];
    case 'product':
      return getFactors(argument).some(({ kind }) => kind === 'negation')
        ? null
        : [
            {
              result: createSum(getFactors(argument).map(takeLogarithm)),
              text: LOGARITHM_TEXT.splitProduct,
            },
          ];
    case 'root': {
      const exponent = createQuotient(createRational(1), createRational(argument.index));
      const power = createPower(argument.radicand, exponent);
      return [
        {
          result: takeLogarithm(power),
          changedNodes: [power],
          text: LOGARITHM_TEXT.writeRootAsPower,
          parameters: { exponent },
        },
      ];
    }
    case 'power': {
      const { exponent } = argument;
      if (argument.base.kind === 'negation') return null;
      const result = copySign(
        exponent,
        createProduct([removeSign(exponent), takeLogarithm(argument.base)]),
      );
      return [{ result, text: LOGARITHM_TEXT.moveExponentDown, parameters: { exponent } }];
    }
    default:
      return null;
  }
}

/** 3 log(x) becomes log(x³), and (1/2) log(x) becomes log(√x). */
export function moveCoefficientUp(node: Expression): RuleSteps | null {
  if (node.kind !== 'product' && node.kind !== 'quotient') return null;
  const { coefficient, factors } = splitTerm(node);
  const logarithm = factors.find(isLogarithm);
  const others = factors.filter((factor) => factor !== logarithm);
  if (!logarithm || others.some((factor) => containsNode(factor, isLogarithm))) return null;
  const exponent = createTerm({ coefficient, factors: others });
  const isRoot =
    others.length === 0 && coefficient.n === 1n && coefficient.d > 1n && !isNegative(coefficient);
  const power = isRoot
    ? createRoot(logarithm.argument, Number(coefficient.d))
    : createPower(logarithm.argument, exponent);
  return [
    {
      result: createLogarithm(logarithm.base, power),
      text: LOGARITHM_TEXT.moveCoefficientUp,
      parameters: { exponent },
    },
  ];
}

/** Joins the first two logarithms of a sum that have the same base, an added one first. */
export function joinLogarithms(node: Expression): RuleSteps | null {
  if (node.kind !== 'sum') return null;
  const firstIndex = node.terms.findIndex(isLogarithm);
  const first = node.terms[firstIndex];
  if (!first || !isLogarithm(first)) return null;
  for (const [index, term] of node.terms.entries()) {
    const second = removeSign(term);
    if (index === firstIndex || !isLogarithm(second) || !areIdentical(first.base, second.base))
      continue;
    const isSubtracted = second !== term;
    const joined = createLogarithm(
      first.base,
      isSubtracted
        ? createQuotient(first.argument, second.argument)
        : createProduct([first.argument, second.argument], 'dot'),
    );
    return [
      {
        result: createSum(node.terms.with(firstIndex, joined).toSpliced(index, 1)),
        changedNodes: [joined],
        text: isSubtracted ? LOGARITHM_TEXT.joinDifference : LOGARITHM_TEXT.joinSum,
      },
    ];
  }
  return null;
}

/** -log(x) becomes log(1/x), when it is the whole line or a term. */
export function invertArgument(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (node.kind !== 'negation' || !isLogarithm(node.operand) || (parent && parent.kind !== 'sum'))
    return null;
  const exponent = createRational(-1);
  const result = createLogarithm(
    node.operand.base,
    createQuotient(createRational(1), node.operand.argument),
  );
  return [{ result, text: LOGARITHM_TEXT.moveCoefficientUp, parameters: { exponent } }];
}

/** 2 + log₃(x) becomes log₃(3²) + log₃(x). */
export function writeConstantAsLogarithm(
  node: Expression,
  { parent }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'sum' || parent) return null;
  const logarithm = node.terms.map(removeSign).find(isLogarithm);
  const term = node.terms.find((other) => readNumeral(other));
  if (!logarithm || !term) return null;
  const [constant, { base }] = [removeSign(term), logarithm];
  const written = createLogarithm(base, isNumber(constant, 1) ? base : createPower(base, constant));
  return [
    {
      result: createSum(node.terms.with(node.terms.indexOf(term), copySign(term, written))),
      changedNodes: [written],
      text: LOGARITHM_TEXT.writeConstantAsLogarithm,
      parameters: { constant, logarithm: written },
    },
  ];
}

/** In log₂(x) + log₄(y), the second term becomes (1/2) log₂(y). */
export function matchBases(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  const base = getNodes(derivation.line).find(isLogarithm)?.base;
  if (!isLogarithm(node) || !base || areIdentical(node.base, base)) return null;
  const exponent = getExactLogarithm({ kind: 'logarithm', base, argument: node.base });
  if (!exponent || isZero(exponent)) return null;
  const logarithm = createLogarithm(base, node.argument);
  return [
    {
      result: createQuotient(logarithm, createLogarithm(base, node.base)),
      text: LOGARITHM_TEXT.changeBase,
      parameters: { base },
    },
    {
      result: createTerm({ coefficient: exponent.inverse(), factors: [logarithm] }),
      text: LOGARITHM_TEXT.readExponent,
      parameters: {
        base,
        argument: node.base,
        exponent,
        power: createPower(base, createRational(exponent)),
      },
    },
  ];
}

/** log(12) becomes log(2²·3). */
export function splitIntegerArgument(node: Expression): RuleSteps | null {
  if (!isLogarithm(node) || node.argument.kind !== 'number' || !isInteger(node.argument.value))
    return null;
  const product = writePrimeFactors(node.argument.value.n);
  if (product.kind === 'number') return null;
  const parameters = { argument: node.argument, product };
  return [
    {
      result: createLogarithm(node.base, product),
      changedNodes: [product],
      text: LOGARITHM_TEXT.splitArgument,
      parameters,
    },
  ];
}

/** log(25)/log(5) becomes log₅(25), when that is rational. */
export function joinLogarithmQuotient(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const { numerator, denominator } = node;
  if (
    !isLogarithm(numerator) ||
    !isLogarithm(denominator) ||
    !areIdentical(numerator.base, denominator.base)
  )
    return null;
  const result: LogarithmNode = {
    kind: 'logarithm',
    base: denominator.argument,
    argument: numerator.argument,
  };
  return (
    getExactLogarithm(result) && [
      { result, text: LOGARITHM_TEXT.joinQuotient, parameters: { base: result.base } },
    ]
  );
}

/** log(x² - 4) becomes log((x - 2)(x + 2)), and at once the sum of two logarithms. */
export function factorArgument(node: Expression): RuleSteps | null {
  if (!isLogarithm(node) || node.argument.kind !== 'sum' || !containsVariable(node.argument))
    return null;
  const factorization = createFactorization(node.argument, { keepsWrittenForm: true });
  const expansion =
    factorization && expandLogarithm(createLogarithm(node.base, factorization.result));
  return (
    expansion && [
      ...embedSteps(factorization.steps, (result) => createLogarithm(node.base, result)),
      ...expansion,
    ]
  );
}

export const LOGARITHM_VALUE_RULES: readonly Rule[] = [undoLogarithm, evaluateLogarithm];
