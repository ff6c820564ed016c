import { FEATURE_WORDS } from '../../locales/functions/features';
import { MAPPING_WORDS } from '../../locales/functions/mappings';
import { createInstruction } from '../core/phrases';
import { answerHoles, answerVerticalAsymptotes, createEndAsymptoteSearch } from './asymptotes';
import { answerDomain } from './domain';
import type { Question } from './finding';
import { answerInverse } from './inverse';
import { answerMonotonicity } from './monotonicity';
import { answerParity } from './parity';
import { answerRange } from './range';
import { WAVE_QUESTIONS } from './waves';

export const DOMAIN = createInstruction(
  `domain, domains, natural domain, implied domain, restrictions that must be placed on the variable,
   represents a real number, is a real number, is defined, is meaningful, dominio, 定义域, 自变量的取值范围, प्रांत, प्रान्त`,
);
export const RANGE = createInstruction('range, ranges, rango, recorrido, 值域, परिसर');
export const INVERSE = createInstruction('inverse, inverses, inversa, 反函数, प्रतिलोम');

const ALL_ASYMPTOTES = 'asymptotes, asíntotas, 渐近线';
const BOTH_ASYMPTOTES = `vertical and horizontal asymptotes, horizontal and vertical asymptotes,
  vertical or horizontal asymptotes, horizontal or vertical asymptotes, ${ALL_ASYMPTOTES}`;
const END_ASYMPTOTE = 'horizontal or slant asymptote, horizontal or oblique asymptote';

/** In the order in which an answer lists them. */
export const FUNCTION_QUESTIONS: readonly Question[] = [
  { instruction: DOMAIN, label: FEATURE_WORDS.domain, findAnswer: answerDomain },
  { instruction: RANGE, label: FEATURE_WORDS.range, findAnswer: answerRange },
  { instruction: INVERSE, label: FEATURE_WORDS.inverse, findAnswer: answerInverse },
  {
    instruction: createInstruction('even, odd, impar, 奇偶性, 奇函数, 偶函数, विषम'),
    label: FEATURE_WORDS.parity,
    findAnswer: answerParity,
  },
  {
    instruction: createInstruction(
      `vertical asymptote, vertical asymptotes, asíntota vertical, asíntotas verticales, 垂直渐近线,
       ऊर्ध्वाधर अनंतस्पर्शी, ${BOTH_ASYMPTOTES}`,
    ),
    label: FEATURE_WORDS.verticalAsymptotes,
    findAnswer: answerVerticalAsymptotes,
  },
  {
    instruction: createInstruction(
      `horizontal asymptote, horizontal asymptotes, asíntota horizontal, asíntotas horizontales,
       水平渐近线, क्षैतिज अनंतस्पर्शी, ${BOTH_ASYMPTOTES}, ${END_ASYMPTOTE}`,
    ),
    label: FEATURE_WORDS.horizontalAsymptote,
    findAnswer: createEndAsymptoteSearch(0),
  },
  {
    instruction: createInstruction(
      `slant asymptote, slant asymptotes, oblique asymptote, oblique asymptotes, asíntota oblicua,
       斜渐近线, तिर्यक अनंतस्पर्शी, ${ALL_ASYMPTOTES}, ${END_ASYMPTOTE}`,
    ),
    label: FEATURE_WORDS.slantAsymptote,
    findAnswer: createEndAsymptoteSearch(1),
  },
  {
    instruction: createInstruction(
      'hole, holes, removable discontinuity, removable discontinuities, huecos, 可去间断点, छिद्र',
    ),
    label: FEATURE_WORDS.holes,
    findAnswer: answerHoles,
  },
  {
    instruction: createInstruction(
      'increasing or decreasing, decreasing or increasing, creciente o decreciente, 单调性, वर्धमान या ह्रासमान',
    ),
    label: MAPPING_WORDS.direction,
    findAnswer: answerMonotonicity,
  },
  ...WAVE_QUESTIONS,
];

/** Beside an inverse, a domain or a range may be that of either function, so both sets are given. */
export function listInverseQuestions(questions: Question[]): Question[] {
  const others = questions.filter(({ instruction }) => ![DOMAIN, RANGE].includes(instruction));
  if (others.length === questions.length) return questions;
  return [
    ...others,
    { instruction: DOMAIN, label: FEATURE_WORDS.rangeOfInverse, findAnswer: answerDomain },
    { instruction: RANGE, label: FEATURE_WORDS.domainOfInverse, findAnswer: answerRange },
  ];
}

/** Words around a question about a function that do not change it. */
export const QUESTION_WORDS = createInstruction(
  `is defined by, is defined as, with the domain given, real function, real functions, or both,
   state, identify, specify, name, list, decide, tell, classify, whether, whether or not, or not, neither,
   nor, implied, interval notation, set notation, set-builder notation, set builder notation, intervals,
   an interval, inequality notation, 1-to-1, on the given domain, with the given domain,
   on the restricted domain, on the indicated domain, independent variable, of each other,
   of one another, exists, exist, show that, verify that, on the variable, for which, for what, must be,
   par, ninguna, indica, es, son, 判断, 是, 还是, 是否, 互为, 写出, सम, या, क्या, बताइए`,
);
