import type { Rewrite } from '../../glossary';
import { compilePattern, HAN } from './patterns';

/** (每题2分,共12分) */
const TEST_MARKS = /\((?:本|每)?(?:小?题|空)?(?:满分|共计?)?\d+分(?:, ?(?:共计?|满分|计)\d+分)?\)/g;
/** 带*的 ("the starred ones") selects the exercises to check. */
const STARRED_EXERCISES = /(?:带|打|有|标)[*★☆△▲※]号?的(?:题目?)?|(?<=^|[.:] ?)[★☆▲※]/g;

const HINT = /\(提示:.*\)(?=\.?$)/g;
/** (其中a,b是常数), which the readers assume of these letters. */
const CONSTANTS =
  /\((?:其中|这里)?的?(?:字母)?[a-dkmnpq](?:, ?[a-dkmnpq])*[都均]?[是为](?:已知数|常数)\)/g;
const CONDITION = String.raw`[a-z] ?[<>≤≥≠][^()\p{sc=Han}]+`;

/** Leaves no space beside a Chinese character, "_" for every blank, and no bracket around words. */
export const TYPOGRAPHY_REWRITES: readonly Rewrite[] = [
  [/\( *\)|_{2,}|[○◯]/g, '_'],
  [/["「」《》]/g, ''],
  [compilePattern(` (?=${HAN})|(?<=${HAN}[,:]?) `), ''],
  [/、/g, ','],
  [/(?<=多少|几|什么)[呀啊呢哦]/g, ''],
  [/([fgh])\[([fgh]\([^()]*\))\]/g, '$1($2)'],
  [TEST_MARKS, ' '],
  [STARRED_EXERCISES, ''],
  [HINT, ' '],
  [CONSTANTS, ' '],
  // A condition in the instruction goes after the math.
  [compilePattern(`(?<=${HAN})\\((?:其中|这里)?(${CONDITION})\\)(:.*?)\\.?$`), '$2,其中$1'],
  [/\(或(?:根|解|差)\)/g, ''],
  [compilePattern(`\\((?![用能])(${HAN}+法)\\)`), ',用$1,'],
  [compilePattern(`\\((π?${HAN}(?:${HAN}|[\\d.,π])*)\\)`), ',$1,'],
  [compilePattern(`(?<=${HAN})!`), '.'],
];
