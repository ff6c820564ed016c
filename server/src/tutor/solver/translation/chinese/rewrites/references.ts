import type { Rewrite } from '../../glossary';
import { compilePattern, HAN, MATH } from './patterns';

const FOLLOWING =
  '(?:下列|下面|以下|如下|下边|下述|下(?=[式题]))的?(?:各|每一?|这些|[两三几](?=[个道条]))?(?:[组个道]|条(?!件)|对(?=向量))?';
const GENERIC_NOUN =
  '(?:有理数|实数|数(?![据列轴])|小?题目?|中的分?数|式子?|算式|代数式|[真假带百]?分数|(?:循环)?小数|繁分[式数]|[指对]数式|对数(?=的)|指数幂|因式)';
/** The name of a root is generic when the math already has the radical sign. */
const RADICAL_NOUN = '(?:算术)?[平立]?方?根(?![式号])(?=.*(?:sqrt|root|√|∛))';
/** 下列 with its noun, if it kept one. */
const REFERENCE = `下列${HAN}{0,6}?`;
const CLAUSE_END = '(?=[:.,])';

/** "下列各数" only points to the math, and becomes 下列. */
const REFERENCES: Rewrite[] = [
  [compilePattern(`[在对]?${FOLLOWING}(?:${GENERIC_NOUN}|${RADICAL_NOUN})(?:中的?)?`), '下列'],
  [compilePattern(`[在对]?${FOLLOWING}`), '下列'],
  [compilePattern(`^(?:(?:按照?|根据)?下列条件下?,?|(?:下列|在每一?个${HAN}{1,4}中),)`), ''],
  [/求(?:满足|适合)下列(?:条件|等式|方程)?的([a-zα-ω])(?:的值)?(?=:)/g, '求$1'],
  [/求(?:满足|适合)下列(?:条件|等式)?的锐角([a-zα-ω]):(.*?)\.?$/g, '已知$2,$1是锐角,求$1'],
  [compilePattern(`(?:满足|适合)(${REFERENCE})的?(?=[a-z]的值)`), '$1'],
  [compilePattern(`(?<=${REFERENCE})中的?(?=[a-z]|未知数|字母|,)`), ''],
  [
    compilePattern(
      `(?:求|确定)(${REFERENCE})(?:未知数[a-z]?|字母)(?:的?值|应?取什么值)?${CLAUSE_END}`,
    ),
    '解$1',
  ],
  [compilePattern(`求${REFERENCE}([a-z])的?值?${CLAUSE_END}`), '求$1'],
  [/求未知数(?=[a-z])/g, '求'],
  [compilePattern(`合并${REFERENCE}同类(?:项|(?:二次)?根式)`), '合并同类项'],
  [compilePattern(`[作做]?${REFERENCE}(?:加减乘除|加减|乘除|[加减乘除])法`), '计算'],
  // A colon separates the reference from math that follows it directly.
  [compilePattern(`(?<=下列${HAN}*)(?=[\\w(|√∫[-])(?!.*(?:${HAN}|:|\\. ))`), ':'],
];

/** A cited identity or worked example only hints at the method. */
const EXAMPLES: Rewrite[] = [
  [compilePattern(`^(?:利用|根据|运用)恒等式${MATH}(?=计算|求|化简)`), ''],
  [compilePattern(`^[按仿]照${MATH}的(?:样子|方法),?(?=[把将]|计算|化简)`), ''],
  [/(?<=公式)[IVX]+(?:, ?[IVX]+)*/g, ''],
];

/** "数字0.5" and "实数√3" name what the math shows. */
const NUMBER_LABEL: Rewrite = [
  /(?<=^|[,求把将])(?:有理数|实数|数字?)(?=[-\d(√]|sqrt)|(?:组合|排列)数(?=[CP]\()/g,
  '',
];

/** "回答下列各题:" and "计算:" add nothing to an exercise that has its own question. */
const GROUP_INSTRUCTION: Rewrite = [
  /^(?:计算|口答|解答?|回答|完成|填空|选择|做)(?:下列)?(?:问?题)?[:.](?=.*(?:求|[则问]|那么|[是为于]_|多少|化简|把|将))/g,
  '',
];

export const REFERENCE_REWRITES: readonly Rewrite[] = [
  ...REFERENCES,
  GROUP_INSTRUCTION,
  ...EXAMPLES,
  NUMBER_LABEL,
];
