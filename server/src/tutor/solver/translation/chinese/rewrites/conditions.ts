import type { Rewrite } from '../../glossary';
import { compilePattern, MATH } from './patterns';

const ANY_VALUE = '(?:何值|什么值|哪些值|什么数|怎样的实数|什么实数|什么条件|_)';
/** "当x为何值时". Its group is the unknown. */
const WHICH_VALUE = `^当?(?:实数)?([a-z]) ?(?:取|为|是|满足|=)? ?${ANY_VALUE}时[,:]*`;
const EXPRESSION = `(?:下列|代数式|式子|分式|多项式|整式|函数|二次根式)?(${MATH}?)(?:分式)?(?:的?值)?`;
const END = '[?.;]?$';
const DEFINED = '(?:在实数范围内)?有意义';
/** Asks about a letter that the text has named before. */
const VALUE_RANGE = String.raw`(?:实数|字母)?(?<letter>[a-z])(?<=\k<letter>.*\k<letter>)(?:的取值范围|应?满足的条件)`;

/** Questions that describe a domain in place of naming it. */
const DOMAINS: Rewrite[] = [
  [compilePattern(`${WHICH_VALUE}${EXPRESSION}${DEFINED}\\??`), '求定义域:$2'],
  [compilePattern(`${WHICH_VALUE}下列\\p{sc=Han}{0,4}?${DEFINED}[?:.]*`), '求定义域:'],
  [compilePattern(`^(?:若|如果|要?使)${EXPRESSION}${DEFINED},求${VALUE_RANGE}`), '求定义域:$1'],
  [compilePattern(`^求使${EXPRESSION}${DEFINED}的${VALUE_RANGE}`), '求定义域:$1'],
  [compilePattern(`^在?${EXPRESSION}中,求${VALUE_RANGE}(?<![=<>].*)`), '求定义域:$1'],
  [/^在(?=函数.*中,求自变量)/g, ''],
  [/(?:中,求|中的?|的)?自变量[a-z]?的取值范围/g, '的定义域'],
];

const RELATIONS = [
  { words: '[是为]正数', symbols: '>0' },
  { words: '[是为]负数', symbols: '<0' },
  { words: '[是为]非负数', symbols: '≥0' },
  { words: '不大于', symbols: '≤' },
  { words: '不小于', symbols: '≥' },
  { words: '大于', symbols: '>' },
  { words: '小于', symbols: '<' },
  { words: '(?:为|是|等于)', symbols: '=' },
];

/** Questions that describe an equation or an inequality in place of writing it. */
const STATEMENTS: Rewrite[] = [
  [
    /^(?:若|如果|已知)(.*(?:相等|互为相反数|的值(?:为|是|等于)[-\d./]+)),求([a-z])(?:的值)?\.?$/g,
    '$2为何值时,$1',
  ],
  ...RELATIONS.map(({ words, symbols }): Rewrite => [
    compilePattern(`(?<=${WHICH_VALUE}.*值)${words}`),
    symbols,
  ]),
  [compilePattern(`${WHICH_VALUE}${EXPRESSION}[与和]${EXPRESSION}相等${END}`), '解 for $1:$2=$3'],
  [
    compilePattern(`${WHICH_VALUE}${EXPRESSION}[与和]${EXPRESSION}互为相反数${END}`),
    '解 for $1:$2=-($3)',
  ],
  [
    compilePattern(`${WHICH_VALUE}${EXPRESSION}(?<=值) ?([<>≤≥=])${EXPRESSION}${END}`),
    '解 for $1:$2$3$4',
  ],
  [/^一个正数的平方(?:等于|是|为)([\d./()]+),求这个正?数/g, '解x^2=$1,其中x>0'],
  [/^一个负数的平方(?:等于|是|为)([\d./()]+),求这个负?数/g, '解x^2=$1,其中x<0'],
  [/^求(?:真数|底数|对数|指数)[a-z]?(?=:.*=)/g, '解'],
];

export const CONDITION_REWRITES: readonly Rewrite[] = [...DOMAINS, ...STATEMENTS];
