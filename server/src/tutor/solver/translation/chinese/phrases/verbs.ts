import { mapEnglishWords, type Phrases } from '../../phrase-lists';
import { formatVerb } from '../marks';

const VERBS: Phrases = {
  calculate: `计算[出|一下], 算[出|一算|一下|算|算看|1算], 口算, 心算, 速算, 口答, 运算, 演算, 试算, 脱式[计算], 递等式计算,
    列式[计算], [直接](写|说|填|报)[出|上](得数|结果|答案), (得数|结果)直接写, (四则|加减|乘除|加减乘除|四则混合|加减混合|乘除混合|混合)(运算|计算),
    连加[连减], 连减, 连乘, 连除, 乘加[乘减], 乘减`,
  'calculate using the column method': `笔算, [用|列][出]竖式[计算|算|算一算|做], 竖式[计算|运算]`,
  'calculate using a shortcut': '巧算, 简算, 简便(运算|计算)',
  estimate: '估算, 估一估, 估计',
  evaluate: '求值, (代入|计算)求值',
  solve: '解[出|一解], 求解, 解答',
  simplify: '化简, 简化, 约简, 化到最简, 整理',
  reduce: '约分',
  'simplify and evaluate': '化简[并|后|再]求值',
  expand: '展开, 乘出',
  'remove the parentheses': '去[掉]括号',
  'combine like terms': '合并[同类项], 合并同类[二次]根式',
  'factor completely': '因式分解, 分解因式, 分解, 分解成因式',
  'find the prime factorization of': '分解[成]质因数, 质因数分解, 分解素因数',
  'rationalize the denominator':
    '[的]分母有理化, 有理化分母, [的]分母(变成|化成)有理数, 化去(分母[中|里]的根号|根号[里面|里|内|下|中]的分母)',
  'rationalize the numerator': '[的]分子有理化',
  'complete the square': '配方',
  'write with a common denominator': '通分',
  compare: '比较[大小], 比大小, 比(一|1)比',
  'order from least to greatest': '从小到大排列',
  'order from greatest to least': '从大到小排列',
  'write in descending order': '[按]降(幂|次)排列',
  'write in ascending order': '[按]升(幂|次)排列',
  round: '[用]四舍五入[法], 取近似(数|值)',
  differentiate: '求导',
  'fill in the blank': '填空[题|白], 填(一|1)填, 填数',
  check:
    '检验, 验算, 验证, 验根, 检查, 写出(检验|验算)过程, 用(加法|减法|乘法|除法|交换律)(验算|检验)',
  determine: '判断, 判定, 判别, 讨论',
  convert: '[单位]换算, 单位(转换|互化)',
  divide: '[作|做]除法',
  multiply: '[作|做]乘法',
};

export const VERB_PHRASES = mapEnglishWords(VERBS, formatVerb);
