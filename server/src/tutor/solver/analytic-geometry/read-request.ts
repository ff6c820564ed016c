import { createEquation, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables, isNumber, substituteVariable } from '../../math/tree';
import { assertSupported, requireValue } from '../core/assert-supported';
import { joinPatterns } from '../core/join-patterns';
import type { Problem } from '../core/method';
import { isEquation } from '../core/statements';
import type { Operand } from '../equations/prose/operands';
import type { ProseRequest } from '../equations/prose/prose-request';
import { createTokenReader } from '../equations/prose/read-tokens';
import { REQUEST_WORDS } from './coordinate-words';
import { X, Y, type Point } from './points';

export type Keyword = Exclude<keyof typeof REQUEST_WORDS, 'filler'>;

export interface CoordinateRequest {
  /** What is asked or named, in reading order, except what is given. */
  keywords: Set<Keyword>;
  /** The points that no keyword names. */
  points: Point[];
  /** The same points, in groups that no keyword separates. */
  pointGroups: Point[][];
  /** Equations in x and y. */
  equations: Relation[];
  /** The points after a keyword, as in "center (1, 2)". */
  namedPoints: Map<Keyword, Point[]>;
  /** The numbers after a keyword or its letter, as in "slope 2" and "m = 2". */
  values: Map<Keyword, Expression>;
  /** The numbers that no keyword names. */
  numbers: Expression[];
  directrix: Relation | null;
}

const ENGLISH_STEMS =
  /graph|plot|slope|gradient|line|intercept|distanc|how far|\bd\(|steep|halfway|axes|rate of change|find [a-z]{2}\.?$|[xy]-axis|length|mid-?point|vert|symmetry|m[ai][xn]im|turning|quadra|parabola|circle|cent(?:er|re)|ellipse|hyperbola|conic|foc[ui]|bisector|pair|[xy]-values|coordinate|form\b|solutions|equation.*\(.*,/;
const SPANISH_STEMS =
  /grafica|pendiente|recta|medio|eje|cuadrante|circunferencia|centro|parábola|elipse|hipérbola|coordenada|soluciones/;
const CHINESE_STEMS = /图象|最|斜率|线|距离|中点|顶点|对称轴|交点|象限|圆|坐标|组解/;
const HINDI_STEMS =
  /आलेख|न्यूनतम|अधिकतम|ढाल|ढलान|प्रवणता|रेखा|दूरी|मध्य|शीर्ष|अंतःखंड|अक्ष|चतुर्थांश|वृत्त|परवलय|संरेख|समद्विभाजक|निर्देशांक|3 हल/;
/** Only a text with one of these stems is tokenized. */
const COORDINATE_WORD = joinPatterns(ENGLISH_STEMS, SPANISH_STEMS, CHINESE_STEMS, HINDI_STEMS);
const POINT_KEYWORDS: Keyword[] = [
  'center',
  'vertex',
  'focus',
  'coVertex',
  'majorAxisEnds',
  'xIntercept',
  'yIntercept',
  'midpoint',
];
const VALUE_KEYWORDS: Keyword[] = [
  'majorLength',
  'minorLength',
  'eccentricity',
  'slope',
  'rise',
  'run',
  'radius',
  'diameter',
  'distance',
  'xIntercept',
  'yIntercept',
];
const KEYWORDS_BY_LETTER: Record<string, Keyword> = {
  m: 'slope',
  b: 'yIntercept',
  c: 'yIntercept',
  r: 'radius',
  d: 'distance',
};
/** "The midpoint of PQ is (1, 2)", but not "the midpoint of PQ if P is (1, 2)". */
const GIVEN_MIDPOINT =
  /mid-?point(?:(?!\b(?:if|where|when|given|with|whose|between)\b)[^.?:;(])*(?:\bis|=|\bat)(?: at)? ?[a-z]? ?\(|\) is the mid-?point|has (?:a |the )?mid-?point|punto medio[^.(]* es |中点(?:坐标)?[是为]\(/i;
const NAMED_FORMULA = /\b(slope|distance|midpoint) formula/i;
const SEGMENT_NAME = /^[A-Z]{2}$/;
const POINT_NAMES = /\b[A-Z](?= ?=? ?\()/g;
/** "Find AB", where A and B name given points. */
const SEGMENT_LENGTH_REQUEST =
  /^(?=.*\b[Ff]ind ([A-Z])([A-Z])\b)(?=.*\b\1 ?=? ?\()(?=.*\b\2 ?=? ?\()/;
/** Asks whether an equation has a form, and not to write it in that form. */
const FORM_QUESTION =
  /^(?:is|are|(?:determine|find|tell|decide|check) (?:if|whether)) (?:(?!write|put )[^.?]|\.\d)* in (?:the )?[-a-z]+ form/i;
const REARRANGEMENT_REQUEST = /\b[Ss]olve\b.*?\bfor (?<variable>[a-z])\b(?!-)/;
const ZERO = createRational(0);

const readProse = createTokenReader<Keyword>(REQUEST_WORDS);

export function readCoordinateTokens(problem: Problem): ProseRequest<Keyword> | null {
  return COORDINATE_WORD.test(problem.sourceText) ? readProse(problem) : null;
}

/** Points are paired in reading order, so each named segment must be such a pair, as AB is and AC is not. */
function namesSegmentsInOrder(sourceText: string): boolean {
  const names = sourceText.match(POINT_NAMES)?.join('') ?? '';
  const pairs: string[] = names.match(/../g) ?? [];
  const segments = sourceText.match(/\b[A-Z]{2}\b/g) ?? [];
  const isPair = (segment: string): boolean =>
    pairs.includes(segment) || pairs.includes([...segment].reverse().join(''));
  return names.length <= 2 || segments.every(isPair);
}

function addPoint(request: CoordinateRequest, point: Point, keyword: Keyword | null): void {
  const isOffAxis =
    (keyword === 'xIntercept' && !isNumber(point.y, 0)) ||
    (keyword === 'yIntercept' && !isNumber(point.x, 0));
  const isRepeated =
    keyword !== null &&
    ['center', 'midpoint', 'yIntercept'].includes(keyword) &&
    request.namedPoints.has(keyword);
  if (!keyword || !POINT_KEYWORDS.includes(keyword) || isOffAxis || isRepeated)
    request.points.push(point);
  else request.namedPoints.set(keyword, [...(request.namedPoints.get(keyword) ?? []), point]);
}

function closePointGroup({ points, pointGroups }: CoordinateRequest): void {
  const group = points.slice(pointGroups.flat().length);
  if (group.length > 0) pointGroups.push(group);
}

function addValue(request: CoordinateRequest, value: Expression, keyword: Keyword | null): void {
  if (keyword === 'xIntercept') addPoint(request, { x: value, y: ZERO }, keyword);
  else if (keyword === 'yIntercept') addPoint(request, { x: ZERO, y: value }, keyword);
  else if (keyword && VALUE_KEYWORDS.includes(keyword) && !request.values.has(keyword))
    request.values.set(keyword, value);
  else request.numbers.push(value);
}

function addEquation(
  request: CoordinateRequest,
  equation: Relation,
  keyword: Keyword | null,
): void {
  const { left, right } = equation;
  const letterKeyword = left.kind === 'variable' ? KEYWORDS_BY_LETTER[left.name] : undefined;
  if (letterKeyword && !containsVariable(right, 'x'))
    return addValue(request, right, letterKeyword);
  assertSupported(/^(?:x|y|x,y)$/.test(getVariables(equation).join()), 'an equation in x and y');
  if (keyword === 'directrix' && getVariables(equation).length === 1) request.directrix = equation;
  else if (!request.equations.some((other) => formatText(other) === formatText(equation)))
    request.equations.push(equation);
}

function addOperand(request: CoordinateRequest, operand: Operand, keyword: Keyword | null): void {
  if (operand.kind === 'function') {
    addEquation(
      request,
      createEquation(Y, substituteVariable(operand.body, operand.variable, X)),
      null,
    );
  } else if (operand.kind === 'tuple') {
    const [x, y, ...others] = operand.coordinates;
    addPoint(
      request,
      requireValue(x && y && others.length === 0 ? { x, y } : null, 'a point in the plane'),
      keyword,
    );
  } else if (operand.kind === 'expression') {
    const { expression } = operand;
    if (containsVariable(expression, 'x'))
      addEquation(request, createEquation(Y, expression), null);
    else if (!SEGMENT_NAME.test(formatText(expression))) addValue(request, expression, keyword);
  } else if (operand.kind !== 'variable') {
    const equation =
      operand.kind === 'statement' && isEquation(operand.statement) ? operand.statement : null;
    addEquation(request, requireValue(equation, 'an equation'), keyword);
  }
}

/** With one equation and no point, reads "solve for y" as slope-intercept form, and refuses `FORM_QUESTION`. */
function readEquationQuestions(request: CoordinateRequest, sourceText: string): CoordinateRequest {
  const { keywords, equations, points } = request;
  if (equations.length !== 1 || points.length > 0) return request;
  assertSupported(!FORM_QUESTION.test(sourceText), 'a question other than the form of an equation');
  const variable = REARRANGEMENT_REQUEST.exec(sourceText)?.groups?.variable;
  if (!variable) return request;
  assertSupported(variable === 'y', 'an equation to solve for y');
  // A graph is drawn from the equation solved for y, which is then the answer.
  return keywords.size === 0 || asksOnly(request, 'plot', 'equation')
    ? request
    : { ...request, keywords: new Set(['slopeInterceptForm', ...keywords]) };
}

/** Returns null, or throws an `unsupported` MathError, when the text has any unknown word or math. */
export function readCoordinateRequest(problem: Problem): CoordinateRequest | null {
  const prose = readCoordinateTokens(problem);
  if (!prose || !namesSegmentsInOrder(problem.sourceText)) return null;
  const request: CoordinateRequest = {
    keywords: new Set(),
    points: [],
    pointGroups: [],
    equations: [],
    namedPoints: new Map(),
    values: new Map(),
    numbers: [],
    directrix: null,
  };
  if (prose.hasKeyword('otherEndpoint') || GIVEN_MIDPOINT.test(problem.sourceText))
    request.keywords.add('otherEndpoint');
  let keyword: Keyword | null = null;
  for (const token of prose.tokens) {
    if (token.kind !== 'keyword') addOperand(request, token, keyword);
    else if (token.tag === 'origin') addPoint(request, { x: ZERO, y: ZERO }, keyword);
    else if (token.tag === 'xAxis' || token.tag === 'yAxis') {
      assertSupported(
        prose.hasKeyword('parallel', 'perpendicular') &&
          keyword !== 'vertex' &&
          keyword !== 'center',
        'an axis that gives a direction',
      );
      request.equations.push(createEquation(token.tag === 'xAxis' ? Y : X, ZERO));
    } else {
      // The points after "midpoint" are the ends of a segment, unless one end is missing.
      keyword =
        token.tag === 'midpoint' && !request.keywords.has('otherEndpoint') ? null : token.tag;
      request.keywords.add(token.tag);
      closePointGroup(request);
    }
  }
  closePointGroup(request);
  // A request that only names a formula asks for its result.
  const formula = NAMED_FORMULA.exec(problem.sourceText)?.[1]?.toLowerCase();
  if (request.keywords.size === 0 && formula) request.keywords.add(formula as Keyword);
  if (request.keywords.size === 0 && SEGMENT_LENGTH_REQUEST.test(problem.sourceText))
    request.keywords.add('distance');
  for (const given of [...request.namedPoints.keys(), ...request.values.keys(), 'through' as const])
    request.keywords.delete(given);
  if (request.points.length > 0) request.keywords.delete('anyPoint');
  if (request.directrix) request.keywords.delete('directrix');
  return readEquationQuestions(request, problem.sourceText);
}

/** Tests that the text asks for nothing outside `allowedKeywords`, and for at least one of them. */
export function asksOnly({ keywords }: CoordinateRequest, ...allowedKeywords: Keyword[]): boolean {
  return keywords.size > 0 && [...keywords].every((keyword) => allowedKeywords.includes(keyword));
}

/** Tests that every given number and named point belongs to one of `allowedKeywords`. */
export function givesOnly(
  { namedPoints, values, numbers, directrix }: CoordinateRequest,
  ...allowedKeywords: Keyword[]
): boolean {
  const givens = [
    ...namedPoints.keys(),
    ...values.keys(),
    ...(directrix ? ['directrix' as const] : []),
  ];
  return numbers.length === 0 && givens.every((keyword) => allowedKeywords.includes(keyword));
}
