import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import type { RuleText } from '../../../locales/rule-text';
import { createEquation, createVariable } from '../../../math/builders';
import type { Expression, Statement } from '../../../math/expression';
import { containsVariable, substituteVariable } from '../../../math/tree';
import { compileClause, RequestText } from '../../core/request-text';
import { parseCapture, type Captures } from '../../core/template';
import { chooseVariable, readFunction, takeVariable, VALUE } from '../read-function';

export interface DerivativeRequest {
  operand: Expression;
  /** The given equations y = f(u) and u = g(x), when `operand` is their composition. */
  composition: Statement | null;
  variable: string;
  order: number;
  point: { x: Expression; y: Expression | null } | null;
  asksForTangentLine: boolean;
  /** The text of the rule that the problem names. */
  requiredRule: RuleText | null;
}

const MAX_ORDER = 6;

const HAS_KEYWORD = /deriv|different|tangent|[a-z]['‴]|\/d[a-zθ]|f\^|导|切线|अवकल|स्पर्श/i;
/** In "y = x dy/dx" the notation is part of an equation, so it must follow a word or punctuation. */
const CLAUSE_START = String.raw`(?<=(?:^|[,.;:?¦\p{Script=Han}\p{Script=Devanagari}]|[a-z]{2} )\s*)`;

const NOTATION = new RegExp(
  CLAUSE_START +
    String.raw`(?:(?<name>[a-z])(?:(?<primes>'+|‴)(?![a-z])|(?<=f)\^\(*(?<index>[3-9])\)*(?=\())(?:\((?<argument>[^()]+)\))?` +
    String.raw`|d(?:\^(?<power>\d) ?)?(?<dependent>[a-z])?/d(?<variable>[a-zθ])(?:\^(?<lowerPower>\d))?)`,
  'iu',
);
const ORDER_WORDS = [
  'first|1st|primera|一阶|प्रथम',
  'second|2nd|segunda|二阶|द्वितीय|दूसरा',
  'third|3rd|tercera|三阶|तृतीय|तीसरा',
  'fourth|4th|cuarta|四阶|चतुर्थ',
  'fifth|5th|quinta|五阶',
].map((words) => compileClause(`(?:${words})(?:[- ]order)?`));
const KEYWORD = compileClause(
  'derivatives?|differentiate|differentiation|derivadas?|deriva|derive|derivar|导函数|导数|求导|अवकलज|अवकलन',
);
const TANGENT_SLOPE = compileClause(
  'slope (?:of|for) the (?:tangent line|line tangent|tangent)|pendiente de la (?:recta )?tangente|切线的?斜率',
);
const TANGENT_LINE = compileClause(
  '(?:(?:an )?equations? (?:of|for) (?:the|a) |a )?(?:tangent line(?: T\\(x\\))?|line (?:that is )?tangent|tangent(?= to))',
  'recta tangente(?: a)?|切线(?:的?方程)?|स्पर्श ?रेखा',
);
const POINT = compileClause(
  String.raw`(?:at|en|在)(?: the| el)?(?: point| punto|点)? ?\((?<x>${VALUE}), ?(?<y>${VALUE})\)(?: ?处)?`,
  String.raw`(?:at(?: the point)?|when|where|for|en(?: el punto)?|cuando|在|当|[,;]) ?(?<variable>[a-zθ]) ?= ?(?<value>${VALUE}|a)(?= ?[处时]|[.,;:]? ?(?:$|¦)|[.,;:] | [a-z]{2})(?: ?[处时])?`,
  String.raw`(?<hindiVariable>[a-z]) ?= ?(?<hindiValue>${VALUE}) पर`,
);
const COMPOSITION_REMARK = compileClause(
  String.raw`y ?= ?f\(u\) and u ?= ?g\(x\)|\(?dy\)?/\(?dx\)? ?= ?\(*dy\)?/\(?du\)* ?\*?\(*du\)?/\(?dx\)*`,
);
const INNER_FUNCTION = compileClause(
  String.raw`(?:,|;|,? and|,? where) ?u ?= ?(?<inner>[^¦;,=]+?)(?=[,.]? find|[,.]? ?¦|\.?$)`,
);
const DEFINITION_FORMULA = String.raw`lim_\(h->0\) ?\(*f'?\(x ?\+ ?h\) ?- ?f'?\(x\)\)/\(?h\)*`;
const NAMED_RULES: [RegExp, RuleText][] = [
  [
    compileClause(
      String.raw`(?:limit )?definition(?: of (?:an?|the) derivative| of derivative)?(?::? ${DEFINITION_FORMULA})?`,
      String.raw`f''?\(x\) ?= ?${DEFINITION_FORMULA}`,
      '(?:from )?first principles?',
      '(?:la )?definición(?: de (?:la )?derivada)?|(?:导数的)?定义|प्रथम सिद्धांत',
    ),
    DERIVATIVE_METHOD_TEXT.useDefinition,
  ],
  [
    compileClause(
      'logarithmic differentiation|differentiating ln ?y|derivación logarítmica|对数求导法',
    ),
    DERIVATIVE_METHOD_TEXT.takeLogarithm,
  ],
  [compileClause('product rule|regla del producto|乘法法则|गुणनफल नियम'), DERIVATIVE_TEXT.product],
  [compileClause('quotient rule|regla del cociente|除法法则|भागफल नियम'), DERIVATIVE_TEXT.quotient],
  [compileClause('chain rule|regla de la cadena|链式法则|श्?[ृर]+ंखला नियम'), DERIVATIVE_TEXT.chain],
  [
    compileClause('(?:extended |general )?power rule|regla de la potencia|幂法则|घात नियम'),
    DERIVATIVE_TEXT.power,
  ],
];

/** Returns NaN for a malformed notation such as d²y/dx. */
function getNotationOrder({ primes, index, power = '1', lowerPower = '1' }: Captures): number {
  if (primes) return primes === '‴' ? 3 : primes.length;
  return power === lowerPower ? Number(index ?? power) : NaN;
}

export function readDerivativeRequest(text: string): DerivativeRequest | null {
  if (!HAS_KEYWORD.test(text)) return null;
  const request = new RequestText(text);
  request.takeClauses(COMPOSITION_REMARK);
  const asksForSlope = request.takeClauses(TANGENT_SLOPE);
  const asksForTangentLine = request.takeClauses(TANGENT_LINE);
  const namedRules = NAMED_RULES.filter(([clause]) => request.takeClauses(clause));
  const namedVariable = takeVariable(request);
  const orders = ORDER_WORDS.flatMap((clause, index) =>
    request.takeClauses(clause) ? [index + 1] : [],
  );
  const hasKeyword = request.takeClauses(KEYWORD);
  const notation = request.takeClause(NOTATION);
  if (notation) orders.push(getNotationOrder(notation));
  const [order = 1] = orders;
  const isOneQuestion =
    orders.every((other) => other === order) &&
    order >= 1 &&
    order <= MAX_ORDER &&
    namedRules.length <= 1;
  const isTangent = asksForSlope || asksForTangentLine;
  const asksForDerivative = hasKeyword || notation !== null;
  if (!isOneQuestion || isTangent === asksForDerivative || (asksForSlope && asksForTangentLine))
    return null;
  if (isTangent && order !== 1) return null;

  const pointClause = request.takeClause(POINT);
  const innerClause = request.takeClause(INNER_FUNCTION);
  const outer = readFunction(request);
  if (!outer) return null;
  const inner = innerClause && parseCapture(innerClause.inner);
  const isComposable =
    inner && containsVariable(outer.expression, 'u') && !containsVariable(inner, 'u');
  if (inner && (!isComposable || outer.name !== 'y' || !containsVariable(inner))) return null;
  const definition = inner
    ? { ...outer, expression: substituteVariable(outer.expression, 'u', inner) }
    : outer;
  // In "d/dx(x²) + 3" the operator may or may not reach the second term.
  const isOperator = notation?.variable !== undefined && notation.dependent === undefined;
  if (isOperator && definition.startsWithGroup && definition.expression.kind === 'sum') return null;
  const names = new Set([definition.name, notation?.name ?? notation?.dependent].filter(Boolean));
  if (names.size > 1 && !(names.has('y') && names.has('f'))) return null;

  const argument = notation?.argument === undefined ? null : parseCapture(notation.argument);
  const argumentName = argument?.kind === 'variable' ? argument.name : undefined;
  const pointName = pointClause?.variable ?? pointClause?.hindiVariable;
  // Textbooks name the point of tangency "a".
  const isPointLabel = pointName === 'a' && !containsVariable(definition.expression, 'a');
  const variable = chooseVariable(definition, [
    namedVariable,
    notation?.variable,
    argumentName,
    isPointLabel ? undefined : pointName,
  ]);
  const position = pointClause?.x ?? pointClause?.value ?? pointClause?.hindiValue;
  if (!variable || (position && argument && !argumentName)) return null;
  const x = position ? parseCapture(position) : !argumentName && argument;
  const isGeneralPoint =
    position === 'a' && !isTangent && !containsVariable(definition.expression, 'a');
  if (x ? containsVariable(x) && !isGeneralPoint : isTangent) return null;
  return {
    operand: definition.expression,
    composition: inner && {
      kind: 'and',
      parts: [
        createEquation(createVariable('y'), outer.expression),
        createEquation(createVariable('u'), inner),
      ],
    },
    variable,
    order,
    point: x ? { x, y: pointClause?.y ? parseCapture(pointClause.y) : null } : null,
    asksForTangentLine,
    requiredRule: namedRules[0]?.[1] ?? null,
  };
}
