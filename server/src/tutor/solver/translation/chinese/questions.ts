import type { Rewrite } from '../glossary';
import { compilePattern, HAN, MATH } from './patterns';

/** A comma between two pieces of math separates the items of a list, and not two clauses. */
const CLAUSE_BREAK = String.raw`[.?!](?!\d)|(?<=${HAN})[,:]|,(?=${HAN})|则|那么`;
const CLAUSE_START = String.raw`(?<=^|(?:${CLAUSE_BREAK}) ?)`;
const CLAUSE_CHARACTER = `(?:(?!${CLAUSE_BREAK}).)`;
const BLANK = '(?:多少|几|什么数?|何值|何数|多大|_)';
/** "7+_=15" has its own reader, so an equals sign asks only after a noun or a condition. */
const COPULA = `(?:分别|各)?(?:是|为|等于|得|(?<=(?:的|则|那么)${CLAUSE_CHARACTER}*)=) ?`;
const MEASURE = '(?:积|长|径|高|宽)';

/** "…是多少?" and "则x=_" ask as 求 does. */
const BLANKS: Rewrite[] = [
  [/^(\P{sc=Han}+)大约(?:是|等于|得)(?:多少|几|_)\??/gu, '估算:$1'],
  [/^_的([\d.%/()]+)是([\d./()]+?)\.?$/g, '$2 is $1 of what number?'],
  [/(?<=^|[,.:])试?问:?/g, ''],
  [/(?<=\p{sc=Han}[是为])[.:]?$/gu, '_'],
  [compilePattern(`(?<=化成${HAN}+?)(?:是|为|得|应为|的结果是)?${BLANK}(?=[,.?;]|$)\\??`), ''],
  [
    compilePattern(`${CLAUSE_START}(${CLAUSE_CHARACTER}+?)${COPULA}${BLANK}(?=[,.?;]|$)\\??`),
    '求$1',
  ],
  [
    compilePattern(
      `${CLAUSE_START}(${CLAUSE_CHARACTER}*?${MEASURE})[是为有]${BLANK} ?(${HAN}+|[cdk]?m(?:\\^[23])?)[?.]?`,
    ),
    '求$1 in $2.',
  ],
  [/(?:则|那么)(?=求)|(?<=求)[求:]/g, ''],
  [/^求(?=计算|化简|分解因式|因式分解|把|将)(.*?)(?:的结果|,?结果)?(?=\.?$)/g, '$1'],
  [/(?<=求[^求]+的\p{sc=Han}+),求(?=[^的\P{sc=Han}]+\.?$)/gu, '和'],
  [/,求(?:结果|得数|[和差积商])(?=\.?$)/g, ''],
];

const ANY_VALUE = '(?:何值|什么值|哪些值|什么数|怎样的实数|什么实数|什么条件|_)';
const WHICH_VALUE = `当?(?:实数)?[a-z] ?(?:取|为|是|满足|=)? ?${ANY_VALUE}时[,:]*`;
const EXPRESSION = `(?:下列各?式?|代数式|式子|分式|多项式|整式|函数|二次根式)?(${MATH})`;
const DEFINED = '(?:在实数范围内)?有意义';
const VALUE_RANGE = '(?:实数|字母)?[a-z](?:的取值范围|应?满足的条件)';

/** Questions that describe an equation or a domain in place of naming it. */
const CONDITIONS: Rewrite[] = [
  [
    compilePattern(`^(?:若|如果|已知)(.*(?:相等|互为相反数)),求([a-z])(?:的值)?\\.?$`),
    '$2为何值时,$1',
  ],
  [compilePattern(`^在?${EXPRESSION}中,求${VALUE_RANGE}`), '求定义域:$1'],
  [compilePattern(`^${WHICH_VALUE}${EXPRESSION}${DEFINED}\\??`), '求定义域:$1'],
  [compilePattern(`^${WHICH_VALUE}下列${DEFINED}[?:.]*`), '求定义域:'],
  [compilePattern(`^(?:若|如果|要?使)${EXPRESSION}${DEFINED},求${VALUE_RANGE}`), '求定义域:$1'],
  [compilePattern(`^求使${EXPRESSION}${DEFINED}的${VALUE_RANGE}`), '求定义域:$1'],
  [/(?:中,求|中的?|的)?自变量[a-z]?的取值范围/g, '的定义域'],
  [
    compilePattern(`^${WHICH_VALUE}${EXPRESSION}(?:的值)?[与和]${EXPRESSION}(?:的值)?相等\\??`),
    '解$1=$2',
  ],
  [
    compilePattern(`^${WHICH_VALUE}${EXPRESSION}[与和]${EXPRESSION}(?:的值)?互为相反数\\??`),
    '解$1=-($2)',
  ],
  [compilePattern(`^${WHICH_VALUE}${EXPRESSION}的值(?:为|是|等于)(-?[\\d./]+?)[?.]?$`), '解$1=$2'],
  [
    compilePattern(
      `^(?:若|如果|已知)${EXPRESSION}的值(?:为|是|等于)([-\\d./]+),求([a-z])(?:的值)?`,
    ),
    '解$1=$2 for $3',
  ],
];

const DECISIONS: Rewrite[] = [
  [/(?:判断|判定|讨论|研究)(.*)的奇偶性/g, 'determine whether $1 is even or odd'],
  [/^(?:判断|检验|验证)?([^,.:]+?)是(?:不是|否是|否为|否)/g, 'determine whether $1是'],
];

export const QUESTION_REWRITES: readonly Rewrite[] = [...BLANKS, ...CONDITIONS, ...DECISIONS];
