import type { Rewrite } from '../../glossary';
import { compilePattern, HAN, MATH } from './patterns';

/** Prepositions that enclose or follow their object: 当…时, 在…处, 与…平行. */
const CIRCUMPOSITIONS: Rewrite[] = [
  [compilePattern(`[当在](${MATH})时`), '当$1'],
  [compilePattern(`在(点?${MATH}|原点)处`), ' at $1'],
  [compilePattern(`在((?:闭?区间)?[[(]${MATH})[上内]`), ' on $1'],
  [compilePattern(`[与和]((?:直线)?${MATH}轴?)(平行|垂直)(?=的|[,.]|$)`), '$2于$1'],
  [/(?<=求|计算)由?(.+?)所?围成?的?(?:平面|封闭)?(?:图形|区域)?(?=的?面积)的?/g, '区域围于$1的'],
  [/(?<=求)([^求]+?)在([^求]+?)(?:方向)?上的投影向量/g, 'the projection of $1 onto $2'],
  [/(?<=求)([^求]+?)在([^求]+?)(?:方向)?上的投影/g, 'the scalar projection of $1 onto $2'],
  [
    compilePattern(`(?<=求)与((?:向量)?${MATH})(?:同方?向|方向相同)的单位向量`),
    '单位向量 in the direction of $1',
  ],
  [/(?<=求)([^求]+?)到((?:直线|点|原点)[^求]*?)的距离/g, ' from $1 to $2的距离'],
];

const STATEMENT = `${HAN}*(?:方程组?|不等式)`;
const DIVISION_TERM = '[余商]';

const ALGEBRA: Rewrite[] = [
  [/(?:字母|文字)系数的/g, '关于x的'],
  [compilePattern(`关于([a-z])的(${STATEMENT})(?=:)`), '$2 for $1'],
  [compilePattern(`解关于([a-z])的(${STATEMENT})`), '解$2 for $1:'],
  [compilePattern(`(?<!解)关于x(?:, ?y)?的(?=${STATEMENT})`), ''],
  [/(?<=是.*方程.*的)一个(?=[根解])/g, ''],
  [/(?<=\))所得(?=的)/g, ''],
  // The name of a dividend: f(x)=(x²-1)÷(x+1)的余式.
  [
    compilePattern(
      String.raw`[fgp]\(x\) ?= ?(?=\(.*\) ?÷ ?\()(?=.*${DIVISION_TERM}|(?<=${DIVISION_TERM}.*))`,
    ),
    '',
  ],
];

const FIGURE = '(?:直线|圆|曲线|抛物线)';
const LINEAR_FUNCTION = String.raw`y ?= ?kx ?\+ ?b(?:\(k ?≠ ?0\))?`;
const FLAT_OBJECT =
  '(?:菜地|草坪|花坛|花圃|操场|麦田|稻田|果园|水池|桌面|纸片?|铁皮|木板|玻璃|手帕|地砖|土地|地)';
const RIGHT_TRIANGLE = '^在(?:Rt ?△|直角三角形) ?ABC中,(?:已知)?∠ ?C ?= ?90°';

/** Names and descriptions of a figure that the English readers do not need. */
const GEOMETRY: Rewrite[] = [
  [compilePattern(`(?<=${FIGURE})[lC](?:(?:_?\\d)?:|(?=${HAN}))`), ' '],
  [/(?<=^|[,.:]|已知|若|如果|求)一[个块张](?!数|原函数|根|解|因)/g, ''],
  [compilePattern(`(?<=[方角梯圆边]形)的?${FLAT_OBJECT}`), ''],
  [/两条?(?:平行)?(?=直线|抛物线|曲线)|^有(?=一组)/g, ''],
  [/(?<=A\(.*B\(.*求)\|AB\||(?<=A\(.*B\(.*求)(?:线段)?AB的长度?/g, '距离'],
  [/以(.+?)为圆心,?(?:且|以)?(.+?)为半径/g, '圆心为$1,半径为$2'],
  [/连[结接](下列两点)的线段/g, '$1'],
  [/在平面直角坐标系(?:xOy)?中,?/g, ''],
  [compilePattern(`${RIGHT_TRIANGLE}(?=[,.](?:若|已知)? ?[abc] ?=)`), '直角三角形'],
  [/^在(直角三角形|三角形|长方形|矩形|正方形)中/g, '$1'],
  [/^(?:已知|若)∠ ?(\S) ?= ?([\d.]+°),求(?:它|∠ ?\1)的/g, '求$2的'],
  [/(?:两点)?之?间(?=的)(?<!区间)|(?<=\))两点/g, ''],
  [compilePattern(`(?<=直线|一次函数)${LINEAR_FUNCTION}(?=的图|经?过)(?!.*求.*[kb])`), ''],
  [/(?<=[求定])一次函数y ?= ?f\(x\)/g, ' the linear function '],
  [/正比例函数(?:y ?= ?kx)?的图[象像]经?过(?!.*求.*k)/g, '直线经过点(0,0)和'],
  [/一次函数(?=的图[象像]经?过|的解析式|的表达式)(?!.*=)/g, '直线'],
  [/(?<=函数|直线|[\w)])的图[象像](?=经?过|与|在)/g, ''],
  [/(?<=(?:向量|vec).*求[^求]*[a-z]\}?)的坐标/g, ''],
];

const FUNCTION_NAME = String.raw`y(?: ?= ?[yf]\(x\))?`;

/** "The function that an equation determines" is, to the readers, the equation. */
const CALCULUS: Rewrite[] = [
  [compilePattern(`由?下列(${HAN}*方程)所?确定的隐?函数(?:${FUNCTION_NAME})?`), '$1'],
  [compilePattern(`由(?:参数)?(?:方程)?(.+?)所?确定的隐?函数(?:${FUNCTION_NAME})?(?!,)`), '$1'],
  [
    compilePattern(`(?:函数)?${FUNCTION_NAME}是?由(?:方程)?(${MATH})所?确定(?:的隐?函数)?(?=,)`),
    '$1',
  ],
  [/上横坐标[为是](\P{sc=Han}+)的点处/gu, '在x=$1处'],
  [compilePattern(`确定了?(?:一个)?隐?函数${FUNCTION_NAME}(?=,)`), ''],
  [/在(?:指定|给定|所给)的?点处?的/g, '的'],
];

const NOTATION: Rewrite[] = [
  [/(?<=行列式)D(?:_\d)? ?= ?/g, ''],
  [/(?<=的秩)[rR]\([A-Z]\)/g, ''],
  // E is the identity matrix, unless the text defines it.
  [/(?<=\[\[.*)(?<![a-zA-Z])E(?![a-zA-Z]| ?=)(?<!E ?=.*)/g, 'I'],
  [/服从(?:二项分布)?(?=B\()/g, '~'],
];

export const MODIFIER_REWRITES: readonly Rewrite[] = [
  ...ALGEBRA,
  ...GEOMETRY,
  ...CALCULUS,
  ...NOTATION,
  ...CIRCUMPOSITIONS,
];
