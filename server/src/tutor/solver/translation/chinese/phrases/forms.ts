import { enclosePhrases, type Phrases } from '../../phrase-lists';
import { formatVerb } from '../marks';

/** The forms that follow 化成, to which the preparations reduce every verb of conversion. */
const FORMS: Phrases = {
  'as a decimal': '小数, 有限小数, 循环小数, 原数',
  'as a fraction': '分数',
  'as a fraction in lowest terms': '最简分数, 既约分数',
  'as a mixed number': '带分数, 带分数或整数, 整数或带分数',
  'as an improper fraction': '假分数',
  'as a percent': '百分数, 百分比, 百分率',
  'as a ratio in simplest form': '最简[单][的][整数]比',
  'in scientific notation': '科学(记|计)数法',
  'in simplest form': '最简[单], 最简分式',
  'in simplest radical form': '最简[二次]根式',
  'in radical form': '根式',
  'with rational exponents': '(分数|分|有理|有理数)指数[幂]',
  'with positive rational exponents': '正(分数|有理)指数[幂]',
  'with positive exponents': '[只含][有]正[整数]指数[幂]',
  'in exponential form': '指数式, 指数',
  'in logarithmic form': '对数式, 对数',
  'as a single logarithm': '一个对数',
  'as a power': '幂, 乘方',
  'in standard form': '标准[式|方程]',
  'in general form': '一般[式][方程]',
  'in vertex form': '顶点式',
  'in slope-intercept form': '斜截式[方程]',
  'in point-slope form': '点斜式[方程]',
  'in interval notation': '区间',
  'in radians': '弧度[制|数]',
  'in degrees': '(角度|度)[制|数]',
  'in polar form': '三角, 极坐标',
  'in rectangular form': '代数, 直角坐标',
  'in row echelon form': '[行]阶梯(形|型)[矩阵]',
  'in reduced row echelon form': '(行最简|行最简阶梯|简化[行]阶梯|最简[行]阶梯)(形|型)[矩阵]',
  'as partial fractions': '部分分式[之和|的和]',
  'as a product of prime factors': '质[因]数(相乘|的积|的乘积|连乘)',
  'as an entire radical': '整根式',
};

export const FORM_PHRASES: Phrases = {
  [`${formatVerb('convert')} to`]: '化成',
  ...Object.fromEntries(
    Object.entries(FORMS).map(([english, forms]) => [
      `${formatVerb('write')} ${english}`,
      enclosePhrases('化成', forms, '[形式|的形式]'),
    ]),
  ),
};
