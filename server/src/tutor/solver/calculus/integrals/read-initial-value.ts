import { createQuotient } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable, getVariables } from '../../../math/tree';
import type { Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { parseCapture, type Captures } from '../../core/template';
import { hasCalculusOperation } from '../expressions';
import {
  VALUE,
  chooseVariable,
  countPrimes,
  findGroupEnd,
  parseFunction,
} from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';
import { INTEGRAL_KEYWORD } from './vocabulary';

/** The value of the derivative of order `order` at `position`. Order 0 is the function itself. */
export interface Condition {
  order: number;
  position: Expression;
  value: Expression;
}

/** A known derivative of an unknown function, with conditions that fix the constants. */
export interface InitialValueRequest {
  name: string;
  variable: string;
  order: number;
  derivative: Expression;
  conditions: Condition[];
}

const HAS_KEYWORD =
  /[a-z](?:'+|‴) ?(?:\([a-zθ]\))? ?=|\/d[a-zθ](?:\^\d)? ?=|anti[- ]?deriv|primitiva|原函数|प्रतिअवकलज/i;
const PROBLEM_NAME = compileClause(
  'initial[ -](?:value problems?|conditions?|values?)|differential equations?|(?:general|particular) solutions?',
  'problema de valor inicial|ecuación diferencial|solución (?:general|particular)|初值问题|初始条件|微分方程|[通特]解|अवकल समीकरण|प्रारंभिक मान समस्या',
);
const CONNECTIVE = compileClause(
  "satisf(?:y|ies|ying)|subject|pass(?:es|ing)?|conditions?|specific|particular|unique|whose (?:gradient|slope|derivative) is(?= dy)|(?<=[^ ,=] )(?:y|con)(?= [a-z]'*\\()|pasa|过|से होकर जाने वाला",
);
const ANTIDERIVATIVE_DEFINITION = /F'(?:\(x\))? ?= ?f(?:\(x\))?(?=[.,;]| and)/;
const PRIMES = String.raw`(?<primes>'*|‴)`;
const CONDITION = new RegExp(
  String.raw`^(?<name>[a-z])${PRIMES}\( ?(?<position>${VALUE}) ?\) ?= ?(?<value>.+)$`,
  'i',
);
/** "y = 2 when x = 1". */
const VALUE_AT_POSITION = new RegExp(
  String.raw`(?<![a-z/])(?<name>[a-z]'*) ?= ?(?<value>${VALUE}) (?:when|at|for) [xtθ] ?= ?(?<position>${VALUE})`,
  'g',
);
const POINT = new RegExp(String.raw`^\((?<position>${VALUE}), ?(?<value>${VALUE})\)$`);
const EQUATION = new RegExp(
  String.raw`^(?<factor>.*?) ?(?:d(?:\^(?<power>\d) ?)?(?<dependent>[a-z])/d(?<variable>[a-zθ])(?:\^\k<power>)?|(?<name>[a-z])(?<primes>'+|‴)(?:\((?<parameter>[a-zθ])\))?) ?= ?(?<body>.+)$`,
  'i',
);

function readCondition({ primes = '', position, value }: Captures): Condition {
  return {
    order: countPrimes(primes),
    position: parseCapture(position),
    value: parseCapture(value),
  };
}

/** Reads "f'(x) = 2x", "dy/dx = 2x" or "(x + 1)y' = 2". */
function readEquation(captures: Captures): Omit<InitialValueRequest, 'conditions'> | null {
  const { factor, power = '1', primes, body } = captures;
  const name = captures.name ?? captures.dependent;
  const divisor = factor ? parseCapture(factor) : null;
  // In "x + y' = 2" and "2 - x y' = 1" the text before the derivative is not its factor.
  if (!name || (divisor?.kind === 'sum' && findGroupEnd(factor ?? '', 0) !== factor?.length))
    return null;
  const expression = divisor ? createQuotient(parseCapture(body), divisor) : parseCapture(body);
  const variable = chooseVariable({ expression, name, startsWithGroup: false }, [
    captures.variable,
    captures.parameter,
  ]);
  return variable
    ? {
        name,
        variable,
        order: primes ? countPrimes(primes) : Number(power),
        derivative: expression,
      }
    : null;
}

/** Reads the function in "the antiderivative F of f(x) = 2x with F(0) = 1". */
function readIntegrand(text: string, name = 'F'): Omit<InitialValueRequest, 'conditions'> | null {
  const definition = parseFunction(text);
  const variable = chooseVariable(definition, []);
  return variable && definition.name !== name
    ? { name, variable, order: 1, derivative: definition.expression }
    : null;
}

export function readInitialValueRequest({ text, sourceText }: Problem): InitialValueRequest | null {
  if (!HAS_KEYWORD.test(text)) return null;
  const request = createRequest(text.replace(VALUE_AT_POSITION, '$<name>($<position>) = $<value>'));
  const isNamed = request.takeClauses(PROBLEM_NAME);
  const asksForAntiderivative = request.takeClauses(INTEGRAL_KEYWORD);
  if (asksForAntiderivative) request.takeClauses(ANTIDERIVATIVE_DEFINITION);
  request.takeClauses(CONNECTIVE);
  const statements = new Statements(request);
  const givenValues = statements.takeAll(CONDITION);
  const conditions = [...givenValues, ...statements.takeAll(POINT)].map(readCondition);
  const [equation, ...otherEquations] = statements.takeAll(EQUATION);
  statements.takeRestrictions();
  const mentions = statements.takeAll(/^[fghxyF](?:\([a-zθ]\))?$|^[a-z]\([a-zθ]\)$/);
  const [integrand, ...others] = statements.takeRest();
  if (otherEquations.length + others.length > 0 || (equation && integrand)) return null;

  const isAsked =
    isNamed || asksForAntiderivative || mentions.length > 0 || /^solve\b/i.test(sourceText);
  if (conditions.length === 0 && !(equation && isAsked)) return null;
  const known = equation
    ? readEquation(equation)
    : asksForAntiderivative && integrand && readIntegrand(integrand, givenValues[0]?.name);
  if (
    !known ||
    hasCalculusOperation(known.derivative) ||
    /[CDE]/.test(getVariables(known.derivative).join(''))
  )
    return null;
  const hasValidConditions = conditions.every(
    ({ order, value }) => order < known.order && !containsVariable(value, known.variable),
  );
  if (givenValues.some(({ name }) => name !== known.name) || !hasValidConditions) return null;
  return conditions.length === 0 || conditions.length === known.order
    ? { ...known, conditions }
    : null;
}
