import type { Rewrite } from '../../glossary';
import { compilePattern, HAN, MATH } from './patterns';

/** The 则 of 法则 and 准则 belongs to the name of a rule. */
const THEN = '(?<![法准四])则|那么';
/** A comma between two pieces of math separates the items of a list, and not two clauses. */
const CLAUSE_BREAK = String.raw`[.?!](?!\d)|(?<=${HAN})[,:]|,(?=${HAN})|${THEN}`;
const CLAUSE_START = String.raw`(?<=^|(?:${CLAUSE_BREAK}) ?)`;
const CLAUSE_CHARACTER = `(?:(?!${CLAUSE_BREAK}).)`;
const BLANK = '(?:多少|几|什么数?|何值|何数|多大|_)';
/** "7+_=15" has its own reader, so an equals sign asks only after a noun or a condition. */
const COPULA = `(?:分别|各)?(?:是|为|等于|得|(?<=(?:的|${THEN})${CLAUSE_CHARACTER}*)=) ?`;
const MEASURE = '(?:积|长|径|高|宽)';

/** Gives each question a blank at its end, or its English wording. */
const QUESTION_FORMS: Rewrite[] = [
  [/^([a-z]) ?(?:=|是|等于)(?:多少|几)\??(?=[:,])/g, '求$1'],
  [/= ?(?:多少|几)\??$/g, '=_'],
  [compilePattern(`^(${MATH})大约(?:是|等于|得)${BLANK}\\??`), '估算:$1'],
  [/^_的([\d.%/()]+)是([\d./()]+?)\.?$/g, '$2 is $1 of what number?'],
  [/(?<=^|[,.:])试?问(?!题):?/g, '则'],
  [compilePattern(`(?<=${HAN}[是为])[.:]?$`), '_'],
];

const FINAL_BLANK = String.raw`${BLANK}(?=[,.?;]|$)\??`;
const BLANK_WITH_UNIT = String.raw`${BLANK} ?(${HAN}+|[cdk]?m(?:\^[23])?)[?.]?`;

/** "…是多少?" and "则x=_" ask as 求 does. */
const BLANKS: Rewrite[] = [
  [compilePattern(`(?<=化成${HAN}+?)(?:是|为|得|应为|的结果是)?${FINAL_BLANK}`), ''],
  [compilePattern(`${CLAUSE_START}(${CLAUSE_CHARACTER}+?)${COPULA}${FINAL_BLANK}`), '求$1'],
  [
    compilePattern(`${CLAUSE_START}(${CLAUSE_CHARACTER}*?${MEASURE})[是为有]${BLANK_WITH_UNIT}`),
    '求$1 in $2.',
  ],
];

const BARE_NOUN = String.raw`[^的\P{sc=Han}]+`;
const ONE_CALCULATION = '^[^,与和]*[-+×÷][^,与和]*';

/** A 求 that repeats another verb, or that only names the result of the calculation. */
const REDUNDANT_VERBS: Rewrite[] = [
  [compilePattern(`(?:${THEN})(?=求)|(?<=求)[求:]`), ''],
  [/^求(?=计算|化简|分解因式|因式分解|把|将)(.*?)(?:的结果|,?结果)?(?=\.?$)/g, '$1'],
  [compilePattern(`,求(?<=求[^求]+的${BARE_NOUN},求)(?=${BARE_NOUN}\\.?$)`), '和'],
  [compilePattern(`,求(?:结果|得数|(?<=${ONE_CALCULATION},求)[和差积商])(?=\\.?$)`), ''],
];

const DECISIONS: Rewrite[] = [
  [
    /^(?:判断)?(?:下列)?(.*?)是(?:质数|素数)还是合数[?.:]?(.*?)\.?$/g,
    'determine whether $1$2 is prime or composite',
  ],
  [
    /^(?:估计)?(\P{sc=Han}+)(?:的值)?在哪两个(?:相邻的?|连续的?)?整数之间/gu,
    'between which two consecutive integers is $1',
  ],
  [/^([\d.]+)比([\d.]+)多百分之(?:几|多少)/g, 'find the percent increase from $2 to $1'],
  [/^([\d.]+)比([\d.]+)少百分之(?:几|多少)/g, 'find the percent decrease from $2 to $1'],
  [/(?:判断|判定|讨论|研究)(.*)的奇偶性/g, 'determine whether $1 is even or odd'],
  [/^(?:判断|检验|验证)?([^,.:]+?)是(?:不是|否是|否为|否)/g, 'determine whether $1是'],
];

export const QUESTION_REWRITES: readonly Rewrite[] = [
  ...QUESTION_FORMS,
  ...BLANKS,
  ...REDUNDANT_VERBS,
  ...DECISIONS,
];
