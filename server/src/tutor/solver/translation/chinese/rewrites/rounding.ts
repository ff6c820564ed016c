import type { Rewrite } from '../../glossary';
import { compilePattern, HAN } from './patterns';

const ACCURATE_TO = '[精准]确[到至]';
const DECIMAL_PLACE_COUNTS = [1, 2, 3, 4];
/** In "精确到0.1cm" the place belongs to a unit. */
const NO_UNIT = String.raw`(?![\d°%]|[a-z]+\b(?!\())`;
const AS_REQUIRED = '按(?:括号[中内里]的)?要求,?';
/** "用四舍五入法按要求取近似数" adds nothing to a request that names the place. */
const APPROXIMATE = `(?:${AS_REQUIRED})?(?:用?四舍五入法?(?!法?到),?)?(?:${AS_REQUIRED})?(?:[求取]|写出)?(?:下列的?)?[求取]?(?:它们?的|的)?近似[数值]`;

/** Every request to round becomes 四舍五入到 and a place. */
export const ROUNDING_REWRITES: readonly Rewrite[] = [
  ...DECIMAL_PLACE_COUNTS.map((count): Rewrite => [
    compilePattern(String.raw`(?<=${ACCURATE_TO})0\.0{${count - 1}}1${NO_UNIT}`),
    `${count}位小数 `,
  ]),
  [compilePattern(String.raw`(?<=${ACCURATE_TO})1(?![\w°%.位])`), '个位'],
  [/省略(.{1,2}?)位?后面的尾数/g, '精确到$1位'],
  [/(?<=保留到?|确到)小数点后第?(.)位/g, '$1位小数'],
  [
    compilePattern(`(?:结果|得数|答案|商|积|百分号前)?(?:${ACCURATE_TO}|保留到?(?!π|根号))`),
    '四舍五入到',
  ],
  [/(?<=四舍五入到.*),?(?:所?得到?的)?(?:近似[数值]|结果)约?[是为]_/g, ''],
  [compilePattern(`${APPROXIMATE}(?<=四舍五入到.*|(?=.*四舍五入到))`), ''],
  [/[,.]*(?:如果)?除不尽的?,?(?=四舍五入到)/g, '. if the decimal does not terminate,'],
  [compilePattern(`(?<=四舍五入到${HAN}+?)约?(?:是|为|等于|得)_`), ''],
  [/用四舍五入法,?(?=.*四舍五入到)/g, ''],
];
