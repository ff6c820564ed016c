import { enclosePhrases, type Phrases } from '../marks';

/** Each is written without 用 and its synonyms, which the preparations reduce to 用. */
const METHODS: Phrases = {
  'using properties': `[加法|乘法][的](交换律|结合律)[和结合律], [加法|乘法|有理数|数][的]运算(律|定律|性质|通性|法则),
    (等式|不等式|分式|分数|比例|比|对数|指数|幂|根式|二次根式|算术根|极限|定积分|减法|除法|商不变)[的][基本|运算](性质|法则|规律),
    [整数]指数[幂][的][运算|指数]法则, 性质, 法则, 乘法口诀, 口诀, 递等式, 倒数[的]概念, 分[数]指数幂`,
  'using the distributive property': '[乘法][的]分配律',
  'using a suitable method':
    '(适当|合适|恰当|简便|简单|合理|[你|自己]喜欢)[的](方法|算法), 简便, 视察, 观察, 计算器',
  // 公式法 also fits the next entry, and the first match decides.
  'using the quadratic formula': '求根公式, 公式法',
  'using a formula': `[乘法|求导|积分|基本积分|导数|诱导|二倍角|倍角|半角|和角|差角|和差|两角和[与差|差][的]|立方和|立方差|完全立方]公式,
    (平方差|完全平方|两数(和|差|和或差)的平方)公式`,
  'by hand': '对角线法则, [两个]重要极限, 等价无穷小[代换|替换], 行列式的(性质|定义)',
  'using logarithms': '对数',
  'by making a ten': '凑十',
  'by listing': '列举',
  'using prime factorization': '分解质因数, 短除',
  "using Euclid's algorithm": '辗转相除',
  'by grouping': '分组[分解]',
  // Chinese books factor completely after they take out the common factor.
  completely: '提[取]公因式, 十字相乘',
  'by factoring': '因式分解, 分解因式',
  'by completing the square': '配方',
  'by the square root method': '[直接]开(平方|方)',
  'by substitution': '代入[消元], [第一|第二|第一类|第二类]换元[积分], 凑微分, 变量(代换|替换)',
  'by trigonometric substitution': '三角(代换|换元)',
  'by elimination': '加减[消元], 消元',
  'by Gaussian elimination': '高斯消[元|去]',
  "using Cramer's rule": '(克拉默|克莱姆|克拉姆|克莱默)法则',
  'using an inverse matrix': '逆矩阵',
  'using the adjugate': '伴随矩阵',
  'using row operations': '[矩阵的]初等[行]变换',
  'using cofactor expansion': '按行展开, 按列展开, 降阶',
  'by graphing': '图(象|像|解)',
  'using long division': '长除, 分离系数',
  'using synthetic division': '综合除',
  'using the remainder theorem': '余(式|数)定理',
  'using the factor theorem': '因式定理',
  'using the binomial theorem': '二项式定理',
  'using the discriminant': '[根的]判别式',
  'using the change of base formula': '换底公式',
  'using the Pythagorean theorem': '勾股定理',
  'using a number line': '数轴',
  'using the definition': '[导数][的]定义',
  "using L'Hopital's rule": '(洛|罗)(必|比)(达|塔)法则',
  'using the squeeze theorem': '(夹逼|两边夹)(准则|定理|法则)',
  'using the chain rule': '链式法则, 复合函数[的]求导法则',
  'using the product rule': '(乘积|积)的求导法则',
  'using the quotient rule': '商的求导法则',
  'using logarithmic differentiation': '[取]对数求导',
  'using integration by parts': '分部积分',
  'using partial fractions': '部分分式',
  'using the fundamental theorem of calculus': '微积分基本(定理|公式), 牛顿[-|·]莱布尼(茨|兹)公式',
  'using a linear approximation': '微分, 线性近似',
};

export const METHOD_PHRASES: Phrases = Object.fromEntries(
  Object.entries(METHODS).map(([english, methods]) => [
    english,
    enclosePhrases('用', methods, '[法|方法|的方法]'),
  ]),
);
