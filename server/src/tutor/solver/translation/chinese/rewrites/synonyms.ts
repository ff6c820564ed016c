import type { Rewrite } from '../../glossary';
import { compilePattern, MATH } from './patterns';

const METHODS: Rewrite[] = [
  [
    /利用|运用|使用|应用(?!题)|采用|选用|选择(?=适当|合适|恰当)|(?<!的)根据|借助|按(?=(?:导数的?)?定义)|依据(?=.*[性法])/g,
    '用',
  ],
  [/用\d ?[~-]? ?\d的乘法口诀/g, '用口诀'],
  // Outside an equation, 公式法 means the special products.
  [/公式法(?=.*(?:分解|计算))|(?<=分解.*)公式法/g, '乘法公式'],
  [/算[得的]?对|算[得的](?=[又既最真很更]?[快对准好])/g, '算'],
];

/** A first step that the solution of the second one shows anyway. */
const FIRST_STEPS: Rewrite[] = [
  [/先(?:说出|说一说|说说|想好|确定|标出)(?:下列)?的?运算顺序,?再/g, ''],
  [/先?通分(?:后,?再?|,?(?:再|然后|并))比较/g, '比较'],
  [/(?<=估算|估一估),(?:再|然后)?(?:计算|笔算|[用列]竖式计算)/g, ',再计算'],
  [/^计算,(估算|估一估)/g, '$1,再计算'],
  [/展开后?,?(?:再|然后)(?=分解因式|因式分解)/g, ''],
];

const CONVERSION_VERB = '(?:转化|转换|改写|换算|整理|表示|变换|化简|分解|[化写换变改约])[成为]';
const POWER_OF_TEN = String.raw`a ?[*×·] ?10\^n`;
const VERTEX_FORM = String.raw`y ?= ?a\(x ?[-+] ?[hm]\)\^2 ?\+ ?[kn]`;

/** Every request for a form becomes 化成 and the name that the list of forms has. */
const CONVERSIONS: Rewrite[] = [
  [/,?[应可]?以?记作_|可以?(?=表示|写成|化)/g, ''],
  [/用含有?[a-z]的(?:代数式|式子)表示([a-z])(?:的形式)?/g, ' solve for $1'],
  [/下列用科学[记计]数法表示的数,?(?:的原数|原来各?是什么数\??)/g, '化成小数'],
  [/用([^用,:.]+?)(?:的形式)?[,来]?表示(?:出来|为|成)?/g, '化成$1'],
  [compilePattern(`${CONVERSION_VERB}(?!因式|质因数)`), '化成'],
  [/化成正指数幂?(?=下列根式)/g, '化成正分数指数幂'],
  [/配方[成为]/g, '化成'],
  [/^化(?![成简去])(.+?)[为成]/g, '把$1化成'],
  [/^[把将](.*)化成(?= solve for)/g, '$1,'],
  [compilePattern(`化成${VERTEX_FORM}的形式`), '化成顶点式'],
  [compilePattern(`化成${POWER_OF_TEN}的形式(?=[:.])`), '化成科学记数法'],
  // The general form of a quadratic equation is the standard form in English.
  [
    /化成(?:一元二次方程的)?一般形?式(?<=方程.*)(?<=(?:\^2|\)).*|(?=.*(?:\^2|\)\()))/g,
    '化成标准式',
  ],
  [/(?<![a-z]{2}.*)按[a-z]的?(?=[升降][幂次]排列)(?!.*[a-z]{2})/g, ''],
  [/从(?:角?度|弧度)(?=化成)/g, ''],
  [/化去(?:下列)?的?分母[中里]的根号/g, '分母有理化'],
  [
    /(?:下列)?(?:根号[里内下]面?|被开方数中?)的因[式数]尽?量?移到根号外[面边]?[来去]?/g,
    '化成最简根式',
  ],
  [/(?:下列)?根号外[面边]?的因[式数]移[到入]根号[里内][面边]?[来去]?/g, '化成整根式'],
  [
    /[换化消]去(?:下列)?的?负指数|使结果中?不含有?负指数|(?:所得)?(?:结果中的)?负指数化成正指数/g,
    '化成正指数',
  ],
  [/(?<!化简.*)求(?:下列)?比?的?比值(?!.*化简)/g, 'write the ratio as a fraction'],
  [compilePattern(`^求?(${MATH})的比值(?:是_|是多少)?`), 'write the ratio $1 as a fraction'],
];

/** 时 and 分 are units only beside another unit of time. */
const TIME_UNITS: Rewrite[] = [
  [/(?<=[\d_])时(?<!当.*)(?=[\d=].*[分秒天日])|(?<=[分秒天日].*[\d_])时/g, '小时'],
  [/(?<=时.*[\d_])分(?![钟米])|(?<=[\d_])分(?![钟米])(?=.*[时秒])/g, '分钟'],
];

/** Each synonym is reduced to the word that the phrase lists use. */
export const SYNONYM_REWRITES: readonly Rewrite[] = [
  [/求出|求一求/g, '求'],
  [/(?<=^估算.*) ?≈ ?_?\.?$/g, ''],
  [/各项(?=的公因式)/g, ''],
  [/微分(?=下列)/g, '求导'],
  [/^[由从](?:公式|等式|方程)?(\P{sc=Han}+?)中?,?解出([a-zA-Z])\.?$/gu, '解 for $2:$1'],
  [
    /在?(?:_|括号|方框|横线)[里内中上](?:应该?)?填[上入写]?(?:(?:合适|适当|正确)?的?数|几\??|什么数\??)/g,
    '填空',
  ],
  [/(?<=用)交换[^,.]*?位置[^,.]*?的方法(?=验算)/g, '交换律'],
  ...METHODS,
  ...FIRST_STEPS,
  ...CONVERSIONS,
  ...TIME_UNITS,
];
