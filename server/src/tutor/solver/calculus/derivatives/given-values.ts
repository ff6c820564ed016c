import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { createProduct, createQuotient, createSum, createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { containsVariable } from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import type { MethodResult, Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { parseCapture } from '../../core/template';
import { substituteValues } from '../../expressions/substitution';
import { createForm, tryCreateForm } from '../../symbolic/create-form';
import { isWrittenAlike, simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { ONE } from '../expressions';
import { parseWithCalls, type OpaqueCall } from '../reader/named-functions';
import { VALUE } from '../reader/read-function';
import { createRequest, Statements } from '../reader/statements';
import { computeDerivative } from './rules';
import { DERIVATIVE_KEYWORD } from './vocabulary';

const HAS_GIVEN_SLOPE = /[fgh]' ?\(-?[\d./]+\) ?=/;
const GIVEN_VALUE = new RegExp(
  String.raw`^(?<name>[a-z])(?<prime>'?)\((?<input>${VALUE})\) ?= ?(?<value>${VALUE})$`,
  'i',
);
const TARGET = new RegExp(String.raw`^(?<name>[a-z])'\((?<input>${VALUE})\)$`, 'i');
const INVERSE_TARGET_MARK = /\^\(?-1\)?\)'/;
const INVERSE_TARGET = new RegExp(
  String.raw`^\((?<name>[a-z])\^\(?-1\)?\)'\((?<input>${VALUE}|a)\)$`,
);

const COMBINATION = /^(?<name>[a-z])\((?<variable>[a-z])\) ?= ?(?<body>.+)$/i;
const REMARK = compileClause(
  'differentiable|invertible|injective|(?:one|1)-to-(?:one|1)|derivables?|可导|अवकलनीय',
);

/** Differentiates `expression`, in which each of `calls` is a variable that depends on `variable`. */
function differentiateWithCalls(
  expression: Expression,
  variable: string,
  calls: OpaqueCall[],
): Expression {
  const terms = calls
    .filter(({ key }) => containsVariable(expression, key))
    .map(({ key, name, argument }) =>
      createProduct([
        computeDerivative(expression, key),
        createVariable(key.replace(name, `${name}'`)),
        differentiateWithCalls(argument, variable, calls),
      ]),
    );
  return writeForm(createForm(createSum([computeDerivative(expression, variable), ...terms])));
}

/** Finds h'(2) for h(x) = f(x)g(x) from the values of f, g and their derivatives. */
export function solveGivenValueProblem({ text, learner }: Problem): MethodResult | null {
  if (!HAS_GIVEN_SLOPE.test(text)) return null;
  const request = createRequest(text);
  request.takeClauses(REMARK);
  request.takeClauses(DERIVATIVE_KEYWORD);
  const statements = new Statements(request);
  statements.takeMentions();
  const givens = statements.takeAll(GIVEN_VALUE);
  const [target, ...otherTargets] = statements.takeAll(TARGET);
  const [combination, ...otherCombinations] = statements.takeAll(COMBINATION);
  const { name, variable, body } = combination ?? {};
  if (!target || !variable || !body || name !== target.name) return null;
  if (otherTargets.length + otherCombinations.length + statements.takeRest().length > 0)
    return null;

  const { expression, calls } = parseWithCalls(
    body,
    new Map(),
    givens.map((given) => given.name ?? ''),
  );
  const position = parseCapture(target.input);
  const values = new Map([[variable, position]]);
  for (const call of calls) {
    const input = simplifyExpression(substituteValues(call.argument, values));
    for (const given of givens.filter(
      (other) =>
        other.name === call.name &&
        isWrittenAlike(simplifyExpression(parseCapture(other.input)), input),
    )) {
      values.set(
        call.key.replace(call.name, `${call.name}${given.prime}`),
        parseCapture(given.value),
      );
    }
  }
  const derivative = differentiateWithCalls(expression, variable, calls);
  const line = substituteValues(derivative, values);
  if (containsVariable(line)) return null;

  const derivation = new Derivation(learner);
  derivation.addStep({
    text: DERIVATIVE_METHOD_TEXT.differentiateUnknown,
    markup: `${name}'(${variable}) = ${formatTex(derivative)}`,
  });
  derivation.addStep({
    line,
    relation: 'start',
    changedNodes: [...values.values()],
    text: DERIVATIVE_METHOD_TEXT.useGivenValues,
    parameters: { variable, position },
  });
  simplifyLine(derivation);
  return { derivation, topicIds: ['derivatives'] };
}

/** Finds (f⁻¹)'(b) from f(a) = b and f'(a). */
export function solveInverseSlopeProblem({ text, learner }: Problem): MethodResult | null {
  if (!INVERSE_TARGET_MARK.test(text)) return null;
  const request = createRequest(text);
  request.takeClauses(REMARK);
  const statements = new Statements(request);
  statements.takeMentions();
  const givens = statements.takeAll(GIVEN_VALUE);
  const [target, ...otherTargets] = statements.takeAll(INVERSE_TARGET);
  const [assignment, ...otherAssignments] = statements.takeAll(/^a ?= ?(?<value>.+)$/);
  if (!target || otherTargets.length + otherAssignments.length + statements.takeRest().length > 0)
    return null;

  const output = parseCapture(target.input === 'a' ? assignment?.value : target.input);
  const ownGivens = givens.filter(({ name }) => name === target.name);
  const [point, ...otherPoints] = ownGivens.filter(
    ({ prime, value }) => !prime && isWrittenAlike(parseCapture(value), output),
  );
  const slopeText = ownGivens.find(({ prime, input }) => prime && input === point?.input)?.value;
  const line = slopeText ? createQuotient(ONE, parseCapture(slopeText)) : null;
  if (!line || otherPoints.length > 0 || !tryCreateForm(line)) return null;

  const derivation = new Derivation(learner);
  const input = parseCapture(point?.input);
  derivation.addStep({
    line,
    relation: 'start',
    markup: `\\frac{1}{${target.name}'(${formatTex(input)})} = ${formatTex(line)}`,
    text: DERIVATIVE_METHOD_TEXT.invertSlope,
    parameters: { input, output },
  });
  simplifyLine(derivation);
  return { derivation, topicIds: ['derivatives'] };
}
