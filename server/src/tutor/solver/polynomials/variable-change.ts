import Fraction from 'fraction.js';
import { VARIABLE_CHANGE_TEXT } from '../../locales/polynomials/variable-change';
import type { TextParameter } from '../../locales/rule-text';
import { createPower, createProduct, createRational, createVariable } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isInteger } from '../../math/rational';
import { containsVariable, getNodes, getVariables, replaceNodes } from '../../math/tree';
import { verifyStep } from '../../verifier/verify-step';
import { getCurrentExpression } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import type { RuleSteps } from '../core/rewrite';
import { createTerm, scaleTerm, splitTerm } from '../core/term';
import { getPrimePowers } from '../radicals/radicand';
import { getDegree, getPolynomialVariables } from './polynomial';
import { readPolynomial } from './polynomial-tree';
import { areIdentical, createPowerFactors, splitPower } from './powers';

const NEW_NAMES = ['u', 'v', 'w', 't', 's', 'r'];

/** An expression rewritten with new variables, each of which stands for a part of the original. */
export class VariableChange {
  private readonly definitions = new Map<string, Expression>();
  private readonly replacements: [original: Expression, replacement: Expression][] = [];
  readonly expression: Expression;

  /** `replacePart` returns a node in terms of `getVariable`, or null to look inside the node. */
  constructor(
    private readonly original: Expression,
    replacePart: (
      node: Expression,
      getVariable: (part: Expression) => Expression,
    ) => Expression | null,
    private readonly names = NEW_NAMES,
  ) {
    this.expression = replaceNodes(original, (node) => {
      const replacement = replacePart(node, (part) => this.getVariable(part));
      if (replacement) this.replacements.push([node, replacement]);
      return replacement;
    });
  }

  get isEmpty(): boolean {
    return this.definitions.size === 0;
  }

  private getVariable(part: Expression): Expression {
    const usedNames = [...getVariables(this.original), ...this.definitions.keys()];
    const name =
      [...this.definitions].find(([, definition]) => areIdentical(definition, part))?.[0] ??
      this.names.find((candidate) => !usedNames.includes(candidate));
    if (!name) throw new MathError('unsupported', 'No variable name is free');
    this.definitions.set(name, part);
    return createVariable(name);
  }

  /** Replaces the new variables. With `mergesExponents`, u² becomes x^(2n) and not (xⁿ)². */
  private restoreParts(expression: Expression, mergesExponents: boolean): Expression {
    return replaceNodes(expression, (node) => {
      const { base, exponent } = splitPower(node);
      const part = base.kind === 'variable' ? this.definitions.get(base.name) : undefined;
      if (!part || node === base) return part ?? null;
      const multiplier = readNumeral(exponent)?.value;
      if (!mergesExponents || part.kind !== 'power' || !multiplier) return null;
      const term = scaleTerm(splitTerm(part.exponent), multiplier);
      return term.factors.length === 0
        ? createProduct(createPowerFactors(part.base, term.coefficient))
        : createPower(part.base, createTerm(term));
    });
  }

  /** Returns `steps` in the original variables, for a change that the learner does not see. */
  restoreSteps(steps: RuleSteps): RuleSteps {
    const restore = <LineType extends Line>(line: LineType): LineType =>
      replaceNodes(line, (node) =>
        node.kind === 'variable' ? (this.definitions.get(node.name) ?? null) : null,
      );
    const restoreParameter = (value: TextParameter): TextParameter =>
      typeof value === 'object' && 'kind' in value ? restore(value) : value;
    return steps.flatMap((step) => {
      if (!('result' in step)) return [];
      const entries = Object.entries(step.parameters ?? {}).map(
        ([name, value]) => [name, restoreParameter(value)] as const,
      );
      return {
        result: restore(step.result),
        text: step.text,
        isCosmetic: step.isCosmetic,
        parameters: Object.fromEntries(entries),
      };
    });
  }

  private formatDefinitions(): string {
    return [...this.definitions].map(([name, part]) => `${name} = ${formatText(part)}`).join(', ');
  }

  /** Adds the steps that go from the original to `expression`. */
  addIntroduction(derivation: Derivation): void {
    const rewritten = this.restoreParts(this.expression, false);
    const isRewritten = this.replacements.some(
      ([node, replacement]) => !areIdentical(node, this.restoreParts(replacement, false)),
    );
    if (isRewritten)
      derivation.addStep({ line: rewritten, text: VARIABLE_CHANGE_TEXT.splitPowers });
    const verification = verifyStep(this.original, rewritten, 'equivalent');
    derivation.addStep({
      line: this.expression,
      relation: 'start',
      claim: verification === 'unchecked' ? undefined : verification === 'verified',
      text: VARIABLE_CHANGE_TEXT.introduceVariable,
      parameters: { definitions: this.formatDefinitions() },
    });
  }

  /** Adds the step that writes the current line with the original variables. */
  addRestoration(derivation: Derivation): void {
    const line = getCurrentExpression(derivation);
    if (!getVariables(line).some((name) => this.definitions.has(name))) return;
    derivation.addStep({
      line: this.restoreParts(line, true),
      comparedLine: this.original,
      text: VARIABLE_CHANGE_TEXT.restoreVariable,
      parameters: { definitions: this.formatDefinitions() },
    });
  }
}

export function hasVariableExponent(node: Expression): boolean {
  return node.kind === 'power' && containsVariable(node.exponent);
}

/** Returns the primes of an integer base with their exponents, or any other base as it is. */
function splitBase(base: Expression): { root: Expression; multiplicity: number }[] {
  const numeral = readNumeral(base);
  if (numeral?.form !== 'integer' || !numeral.value.gt(1)) return [{ root: base, multiplicity: 1 }];
  return getPrimePowers(numeral.numerator).map(({ prime, exponent }) => ({
    root: createRational(prime),
    multiplicity: exponent,
  }));
}

/** With u = 2ˣ, 4^(x + 1) becomes 4u². */
export function replaceExponentials(expression: Expression): VariableChange {
  return new VariableChange(expression, (node, getVariable) => {
    if (node.kind !== 'power' || !hasVariableExponent(node)) return null;
    const exponent = readPolynomial(node.exponent);
    if (
      !exponent ||
      getDegree(exponent) !== 1 ||
      !exponent.every(({ coefficient }) => isInteger(coefficient))
    ) {
      throw new MathError('unsupported', 'An exponent is not linear with integer coefficients');
    }
    const factors = exponent.toReversed().flatMap((term) => {
      const [name] = getPolynomialVariables([term]);
      if (!name) return createPowerFactors(node.base, term.coefficient);
      return splitBase(node.base).flatMap(({ root, multiplicity }) =>
        createPowerFactors(
          getVariable(createPower(root, createVariable(name))),
          term.coefficient.mul(multiplicity),
        ),
      );
    });
    return createProduct(factors, 'dot');
  });
}

/** With u = x^(1/3), x^(2/3) becomes u² and x becomes u³. */
export function replaceFractionalPowers(expression: Expression): VariableChange {
  const readExponents = (name: string): Fraction[] =>
    getNodes(expression).flatMap((node) =>
      node.kind === 'power' && node.base.kind === 'variable' && node.base.name === name
        ? (readNumeral(node.exponent)?.value ?? [])
        : [],
    );
  return new VariableChange(expression, (node, getVariable) => {
    const { base, exponent } = splitPower(node);
    const value = readNumeral(exponent)?.value;
    if (base.kind !== 'variable' || !value) return null;
    const index = readExponents(base.name).reduce((lcm, { d }) => lcm.lcm(d), new Fraction(1));
    if (index.equals(1)) return null;
    const variable = getVariable(createPower(base, createRational(index.inverse())));
    return createProduct(createPowerFactors(variable, value.mul(index)));
  });
}

/** With u = x + 1, (x + 1)² - 5(x + 1) becomes u² - 5u. */
export function replaceBrackets(expression: Expression): VariableChange {
  return new VariableChange(expression, (node, getVariable) =>
    node.kind === 'sum' && node !== expression ? getVariable(node) : null,
  );
}
