import type { Rewrite } from '../../glossary';

const NUMBER = String.raw`\d+(?:\.\d+)?(?:(?: \d+)?/\d+|%)?`;
/** A number, or a bracket that an earlier rewrite made. */
const OPERAND = String.raw`(?<![\w.^/√)]|\d )(${NUMBER}|\((?:[^()]|\([^()]*\))*\))(?![\w.^/(])`;
const OPERATIONS = [
  { verb: '加上?', operands: ['一个加数', '另一个加数'], result: '和', symbol: '+' },
  { verb: '减去?', operands: ['被减数', '减数'], result: '差', symbol: '-' },
  { verb: '乘以?', operands: ['一个[因乘]数', '另一个[因乘]数'], result: '乘?积', symbol: '×' },
  { verb: '除以', operands: ['被除数', '除数'], result: '商', symbol: '÷' },
];
/** Letters, roots and signs make the extent of an operand unclear. */
const UNSIGNED_NUMBERS_ONLY = String.raw`(?<!(?:[a-zA-Z√]|(?<![\d)%])-).*)(?!.*[a-zA-Z√])`;

function createRewrite(source: string, replacement: string): Rewrite {
  return [new RegExp(`(?=[\\d(])${UNSIGNED_NUMBERS_ONLY}${source}`, 'g'), replacement];
}

/** Writes calculations in words, such as 12与8的和除以4, in symbols. */
export const CALCULATION_REWRITES: readonly Rewrite[] = [
  [/^([\d.]+)比([\d.]+)[多大](?:多少|几|_)[?.]?$/g, '$1-$2'],
  [/^([\d.]+)比([\d.]+)[少小](?:多少|几|_)[?.]?$/g, '$2-$1'],
  [new RegExp(`^把(${NUMBER})平均分成(\\d+)份,每份(?=[是有](?:多少|几|_))`, 'g'), '($1)÷($2)'],
  [
    new RegExp(
      `^(${NUMBER})(?:是(${NUMBER})的(?:几|多少|_)倍|里面?有(?:几|多少|_)个(${NUMBER}))[?.]?$`,
      'g',
    ),
    '($1)÷($2$3)',
  ],
  [
    new RegExp(`(?<=^|^求)(${NUMBER})个(${NUMBER})(?:相加|连加)?(?:的和|,和)?(?=是|\\.?$)`, 'g'),
    '($1)×($2)',
  ],
  ...OPERATIONS.map(({ operands: [first, second], result, symbol }): Rewrite => [
    new RegExp(`^${first}是(${NUMBER}),${second}是(${NUMBER}),${result}(?=是(?:多少|几|_))`, 'g'),
    `($1)${symbol}($2)`,
  ]),
  createRewrite(`${OPERAND}的${OPERAND}倍`, '(($1)×($2))'),
  createRewrite(String.raw`${OPERAND}的(\d+/\d+|\(\d+/\d+\))(?![\d.])`, '(($1)×($2))'),
  ...OPERATIONS.map(({ result, symbol }) =>
    createRewrite(
      // In "3×4+5的和" the sum may start at 3 or at 4.
      `(?<![与和,] ?|[-+×÷] ?(?=[^与和]*的${result}))${OPERAND} ?[${symbol}与和] ?${OPERAND}的${result}`,
      `(($1)${symbol}($2))`,
    ),
  ),
  // 再 applies its operation to the whole calculation before it.
  ...OPERATIONS.map(({ verb, symbol }): Rewrite => [
    new RegExp(`^([\\d.+×÷() -]+),?再${verb}(${NUMBER})(?=[=是]|等于|[?.]?$)`, 'g'),
    `($1)${symbol}($2)`,
  ]),
  ...OPERATIONS.map(({ verb, symbol }): Rewrite => [
    new RegExp(`(?<=\\))${verb}(?=[\\d(][^的]*$)`, 'g'),
    symbol,
  ]),
  [/(?<![\w)])\((\d+(?:\.\d+)?)\)(?=[-+×÷)]|是|$)/g, '$1'],
];
