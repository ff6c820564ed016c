import type { Relation } from '../../math/expression';
import { getVariables } from '../../math/tree';
import { NUMERAL_SOURCE, parseNumeral } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { parseEquation } from '../equations/formula-methods';
import { readDifference } from '../equations/standard-form';
import { requireValue } from '../equations/strategy';
import { createPhraseScanner } from '../geometry/vocabulary';
import type { RationalPoint } from './points';

const KEYWORD_PHRASES = {
  slope: 'slope, slopes, gradient, pendiente, 斜率, ढाल, ढलान, प्रवणता',
  equation:
    'equation, equation of, equation for, ecuación, ecuación de, 方程, 解析式, 表达式, समीकरण',
  intercepts:
    'intercepts, x- and y-intercepts, x and y intercepts, x-and y-intercepts, y- and x-intercepts, x- and y- intercepts, cortes con los ejes, 与坐标轴的交点, अंतःखंड',
  xIntercept:
    'x-intercept, x-intercepts, x intercept, x intercepts, corte con el eje x, 与x轴的交点, x-अंतःखंड',
  yIntercept:
    'y-intercept, y-intercepts, y intercept, ordenada al origen, corte con el eje y, 与y轴的交点, y-अंतःखंड',
  parallel: 'parallel, paralela, paralelas, 平行, 平行于, समांतर',
  perpendicular: 'perpendicular, nor perpendicular, perpendiculares, 垂直, 垂直于, लंब, लंबवत',
  whether: 'whether, determine if, tell if, decide if, are the lines, neither, si son, 是否',
  horizontal: 'horizontal',
  vertical: 'vertical',
  distance: 'distance, distance d, length, distancia, 距离, दूरी',
  midpoint: 'midpoint, mid-point, punto medio, 中点, मध्यबिंदु, मध्य-बिंदु, मध्य बिंदु',
  vertex: 'vertex, turning point, vértice, 顶点, शीर्ष',
  minimum: 'minimum value, valor mínimo, 最小值, न्यूनतम मान',
  maximum: 'maximum value, valor máximo, 最大值, अधिकतम मान',
  extremum: 'maximum or minimum value, minimum or maximum value, valor máximo o mínimo, 最值',
  axis: 'axis of symmetry, equation of the axis of symmetry, eje de simetría, 对称轴, सममिति अक्ष',
  slopeInterceptForm:
    'slope-intercept form, slope intercept form, forma pendiente-ordenada, 斜截式',
  pointSlopeForm: 'point-slope form, point slope form, forma punto-pendiente, 点斜式',
  parabola: 'parabola, quadratic, parábola, 抛物线, 二次函数, परवलय',
  vertexForm: 'vertex form, forma de vértice, 顶点式, शीर्ष रूप',
  plot: 'graph, plot, sketch, draw, grafica, dibuja, 画出, आलेख खींचिए, आलेख बनाइए',
  standardForm: 'standard form, forma estándar',
};

export type Keyword = keyof typeof KEYWORD_PHRASES;

const scanPhrases = createPhraseScanner<Keyword>(
  KEYWORD_PHRASES,
  `line, lines, straight, linear, point, points, pair, through, passing, passes, goes, going, containing, contains, between,
   from, joining, joins, segment, endpoints, coordinates, formula, the graph, its graph, a graph, by plotting points, la gráfica, 图象, 图像,  satisfying the conditions, satisfying the given conditions, each set of information,
   simplest radical form, exact form, decimal approximation, exact, if it exists, the endpoints and the midpoint, those, based, function, functions, two,
   identify, state, rewrite, or, information, final, all, point-slope formula, slope formula, distance formula,
   midpoint formula, rectangular coordinate system, given slope, each equation, the following functions, from the equation,
   polynomial, graphs, if any, coordinates of each intercept, described, putting, put, for y, in terms of x, whose equation is, with equation, with the equation, recta, rectas, punto, puntos, pasa, entre, segmento,
   función, o, 直线, 点, 两点, 经过, 过, 且, 之间, 间, 线段, 坐标,  函数, रेखा, बिंदु, बिंदुओं, गुज़रने, गुजरने, जाने, बीच`,
);

export interface CoordinateRequest {
  keywords: Set<Keyword>;
  points: RationalPoint[];
  /** Polynomial equations in x and y. */
  equations: Relation[];
  slope: Numeral | null;
  yIntercept: Numeral | null;
}

const NUMERAL = String.raw`(-?\(\d+/\d+\)|${NUMERAL_SOURCE})`;
const POINT = new RegExp(String.raw`(?:\b[A-Z])?\( ?${NUMERAL} ?[,;] ?${NUMERAL} ?\)`, 'g');
const LINK = '(?: ?(?:of|is|=|equals|es|de|为|是))? ?';
const GIVEN_SLOPE = new RegExp(
  String.raw`(?:(?:slope|gradient|pendiente|斜率|ढाल)${LINK}(?:m ?= ?)?|\bm ?= ?)${NUMERAL}(?![\d./]*[xy\d])`,
  'i',
);
const GIVEN_INTERCEPT = new RegExp(
  String.raw`(?:(?:y[- ]intercept|ordenada al origen|截距)${LINK}(?:b ?= ?)?|\bb ?= ?)${NUMERAL}(?![\d./]*[xy\d])`,
  'i',
);
const INTERCEPT_PAIR = new RegExp(
  `x[- ]intercept${LINK}${NUMERAL},? (?:and )?y[- ]intercept${LINK}${NUMERAL}`,
  'i',
);
/** Digits, operators, and x or y outside any word. */
const SIDE = String.raw`(?:[-+*/^()\d ]|\.\d|(?<![a-z])[xy](?![a-z]|-int))+`;
const EQUATION = new RegExp(`${SIDE}=${SIDE}`, 'g');

/** Reads points, lines and keywords. Returns null when the text has any other word or number. */
export function readCoordinateRequest(sourceText: string): CoordinateRequest | null {
  const request: Omit<CoordinateRequest, 'keywords'> = {
    points: [],
    equations: [],
    slope: null,
    yIntercept: null,
  };
  const words = extractRoundingRequest(foldAccents(sourceText))
    .remainder.replace(/\b[a-w]\(x\) ?=/g, 'y =')
    .replace(INTERCEPT_PAIR, '($1, 0), (0, $2)')
    .replace(
      /y[- ]intercept (?:at |of |is )?(?=\( ?0 ?,)|x[- ]intercept (?:at |of |is )?(?=\([^,]+, ?0\))|\b2 (?=(?:given )?points)/gi,
      '',
    )
    .replace(/(?<=\bline |to the )([xy])-axis/g, (_match, axis) =>
      axis === 'x' ? 'y = 0' : 'x = 0',
    )
    .replace(/\bf\((-?[\d.]+)\) ?= ?(-?\d+(?:\.\d+)?)/g, '($1, $2)')
    .replace(POINT, (_match, x: string, y: string) => {
      request.points.push({ x: parseNumeral(x), y: parseNumeral(y) });
      return ' ; ';
    })
    .replace(GIVEN_SLOPE, (_match, slope: string) => {
      request.slope = parseNumeral(slope);
      return ' ; ';
    })
    .replace(GIVEN_INTERCEPT, (_match, intercept: string) => {
      request.yIntercept = parseNumeral(intercept);
      return ' ; ';
    })
    .replace(EQUATION, (text) => {
      // A trailing "y" is the Spanish "and".
      const equation = requireValue(
        parseEquation(text.trim().replace(/(?<=[\dx)]) y$/, '')),
        'an equation',
      );
      request.equations.push(equation);
      return ' ; ';
    });
  const keywords = scanPhrases(words);
  const arePolynomials = request.equations.every(
    (equation) => getVariables(equation).length > 0 && readDifference(equation)?.length,
  );
  return keywords && arePolynomials ? { ...request, keywords: new Set(keywords) } : null;
}
