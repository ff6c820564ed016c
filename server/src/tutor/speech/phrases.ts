import type { Language } from '../learner';

/** One text for each language. `{0}`, `{1}` and `{2}` are placeholders for spoken operands. */
export type Phrase = readonly [en: string, es: string, zh: string, hi: string];

const LANGUAGE_INDEXES = { en: 0, es: 1, zh: 2, hi: 3 } as const;

export function formatPhrase(phrase: Phrase, language: Language, ...operands: string[]): string {
  return phrase[LANGUAGE_INDEXES[language]].replace(
    /\{(\d)\}/g,
    (_, index: string) => operands[Number(index)] ?? '',
  );
}

// prettier-ignore
export const PHRASES = {
  minus: ['minus', 'menos', '减', 'घटा'],
  negative: ['negative', 'menos', '负', 'ऋण'],
  times: ['times', 'por', '乘以', 'गुणा'],
  ratio: ['to', 'a', '比', 'अनुपात'],
  gives: ['gives', 'da', '得到', 'से मिलता है'],
  approaches: ['approaches', 'tiende a', '趋近于', 'टेंड्स टू'],
  hydrate: ['dot', 'punto', '带', 'डॉट'],
  group: ['open parenthesis {0} close parenthesis', 'abre paréntesis {0} cierra paréntesis', '左括号 {0} 右括号', 'कोष्ठक शुरू {0} कोष्ठक बंद'],
  absoluteValue: ['the absolute value of {0}', 'el valor absoluto de {0}', '{0} 的绝对值', '{0} का निरपेक्ष मान'],
  fraction: ['{0} over {1}', '{0} sobre {1}', '{1} 分之 {0}', '{0} बटा {1}'],
  mixedNumber: ['{0} and {1}', '{0} y {1}', '{0} 又 {1}', '{0} सही {1}'],
  squared: ['{0} squared', '{0} al cuadrado', '{0} 的平方', '{0} का वर्ग'],
  cubed: ['{0} cubed', '{0} al cubo', '{0} 的立方', '{0} का घन'],
  power: ['{0} to the power of {1}', '{0} elevado a {1}', '{0} 的 {1} 次方', '{0} की घात {1}'],
  subscript: ['{0} sub {1}', '{0} sub {1}', '{0} 下标 {1}', '{0} {1}'],
  percent: ['{0} percent', '{0} por ciento', '百分之 {0}', '{0} प्रतिशत'],
  degrees: ['{0} degrees', '{0} grados', '{0} 度', '{0} डिग्री'],
  factorial: ['{0} factorial', '{0} factorial', '{0} 的阶乘', '{0} फ़ैक्टोरियल'],
  prime: ['{0} prime', '{0} prima', '{0} 撇', '{0} डैश'],
  squareRoot: ['the square root of {0}', 'la raíz cuadrada de {0}', '根号 {0}', '{0} का वर्गमूल'],
  cubeRoot: ['the cube root of {0}', 'la raíz cúbica de {0}', '三次根号 {0}', '{0} का घनमूल'],
  indexedRoot: ['the root of index {1} of {0}', 'la raíz de índice {1} de {0}', '{1} 次根号 {0}', '{0} का {1} वाँ मूल'],
  application: ['{0} of {1}', '{0} de {1}', '{0} {1}', '{0} {1}'],
  logarithmBase: ['log base {0}', 'logaritmo en base {0}', '以 {0} 为底的对数', 'आधार {0} पर लॉग'],
  derivative: ['the derivative with respect to {0}', 'la derivada respecto a {0}', '对 {0} 求导', '{0} के सापेक्ष अवकलज'],
  integral: ['the integral', 'la integral', '积分', 'समाकलन'],
  sum: ['the sum', 'la suma', '求和', 'योग'],
  bounds: ['{0} from {1} to {2}', '{0} desde {1} hasta {2}', '从 {1} 到 {2} {0}', '{1} से {2} तक {0}'],
  limit: ['the limit as {0}', 'el límite cuando {0}', '{0} 时的极限', 'सीमा {0}'],
  matrix: ['the matrix with rows {0}', 'la matriz con filas {0}', '矩阵 {0}', 'आव्यूह {0}'],
  per: ['{0} per {1}', '{0} por {1}', '{0}每{1}', '{0} प्रति {1}'],
  squareUnit: ['square {0}', '{0} cuadrados', '平方{0}', 'वर्ग {0}'],
  cubicUnit: ['cubic {0}', '{0} cúbicos', '立方{0}', 'घन {0}'],
  dollars: ['{0} dollars', '{0} dólares', '{0} 美元', '{0} डॉलर'],
} as const satisfies Record<string, Phrase>;

/** Lists and intervals, by their brackets. An interval's brackets say which ends it includes. */
// prettier-ignore
export const LIST_PHRASES = new Map<string, Phrase>(Object.entries({
  '[]': ['open bracket {0} close bracket', 'abre corchete {0} cierra corchete', '左方括号 {0} 右方括号', 'बड़ा कोष्ठक शुरू {0} बड़ा कोष्ठक बंद'],
  '[)': ['open bracket {0} close parenthesis', 'abre corchete {0} cierra paréntesis', '左方括号 {0} 右圆括号', 'बड़ा कोष्ठक शुरू {0} छोटा कोष्ठक बंद'],
  '(]': ['open parenthesis {0} close bracket', 'abre paréntesis {0} cierra corchete', '左圆括号 {0} 右方括号', 'छोटा कोष्ठक शुरू {0} बड़ा कोष्ठक बंद'],
  '{}': ['the set {0}', 'el conjunto {0}', '集合 {0}', 'समुच्चय {0}'],
  '⟨⟩': ['the vector {0}', 'el vector {0}', '向量 {0}', 'सदिश {0}'],
} as const));

/** TeX accents, which the LaTeX conversion leaves in place. */
// prettier-ignore
export const ACCENT_PHRASES = new Map<string, Phrase>(Object.entries({
  overline: ['{0} bar', '{0} barra', '{0} 上划线', '{0} बार'],
  bar: ['{0} bar', '{0} barra', '{0} 拔', '{0} बार'],
  vec: ['vector {0}', 'vector {0}', '向量 {0}', 'सदिश {0}'],
} as const));

/** Symbols that are read between operands. `{0}` is the right side. */
// prettier-ignore
export const OPERATOR_PHRASES = new Map<string, Phrase>(Object.entries({
  '+': ['plus', 'más', '加', 'जमा'],
  '×': PHRASES.times,
  '*': PHRASES.times,
  '·': PHRASES.times,
  '÷': ['divided by', 'entre', '除以', 'भाग'],
  '±': ['plus or minus', 'más o menos', '正负', 'धन या ऋण'],
  '∓': ['minus or plus', 'menos o más', '负正', 'ऋण या धन'],
  '=': ['equals', 'es igual a', '等于', 'बराबर'],
  '≠': ['is not equal to', 'no es igual a', '不等于', 'बराबर नहीं'],
  '≈': ['is about', 'es aproximadamente', '约等于', 'लगभग बराबर'],
  '<': ['is less than', 'es menor que', '小于', 'छोटा है {0} से'],
  '>': ['is greater than', 'es mayor que', '大于', 'बड़ा है {0} से'],
  '≤': ['is less than or equal to', 'es menor o igual que', '小于或等于', 'छोटा या बराबर है {0} से'],
  '≥': ['is greater than or equal to', 'es mayor o igual que', '大于或等于', 'बड़ा या बराबर है {0} से'],
  '->': PHRASES.gives,
  '↔': ['swaps with', 'se intercambia con', '交换', 'अदला-बदली'],
  '∘': ['composed with', 'compuesta con', '复合', 'संयोजन'],
  '⇒': ['so', 'entonces', '所以', 'इसलिए'],
  '∈': ['is in', 'pertenece a', '属于', 'अवयव है'],
  '∪': ['union', 'unión', '并', 'सम्मिलन'],
  '∩': ['intersection', 'intersección', '交', 'सर्वनिष्ठ'],
  '∧': ['and', 'y', '与', 'और'],
  '∨': ['or', 'o', '或', 'या'],
  '¬': ['not', 'no', '非', 'नहीं'],
  '⊕': ['exclusive or', 'o exclusivo', '异或', 'एक्सऑर'],
  '∥': ['parallel to', 'en paralelo con', '并', 'समांतर'],
  '∠': ['angle', 'ángulo', '角', 'कोण'],
  '%': ['percent', 'por ciento', '百分号', 'प्रतिशत'],
} as const));

/** Symbols that are operands. */
// prettier-ignore
export const CONSTANT_PHRASES = new Map<string, Phrase>(Object.entries({
  _: ['blank', 'espacio en blanco', '方框', 'खाली जगह'],
  '∞': ['infinity', 'infinito', '无穷大', 'अनंत'],
  '∅': ['the empty set', 'el conjunto vacío', '空集', 'रिक्त समुच्चय'],
  '∂': ['partial', 'parcial', '偏', 'आंशिक'],
  ħ: ['h bar', 'h barra', 'h 拔', 'h बार'],
  α: ['alpha', 'alfa', '阿尔法', 'अल्फ़ा'],
  β: ['beta', 'beta', '贝塔', 'बीटा'],
  γ: ['gamma', 'gamma', '伽马', 'गामा'],
  δ: ['delta', 'delta', '德尔塔', 'डेल्टा'],
  ε: ['epsilon', 'épsilon', '艾普西隆', 'एप्सिलॉन'],
  η: ['eta', 'eta', '伊塔', 'ईटा'],
  θ: ['theta', 'theta', '西塔', 'थीटा'],
  λ: ['lambda', 'lambda', '兰姆达', 'लैम्डा'],
  μ: ['mu', 'mu', '缪', 'म्यू'],
  ν: ['nu', 'nu', '纽', 'न्यू'],
  π: ['pi', 'pi', '派', 'पाई'],
  ρ: ['rho', 'ro', '柔', 'रो'],
  σ: ['sigma', 'sigma', '西格玛', 'सिग्मा'],
  τ: ['tau', 'tau', '陶', 'टाउ'],
  φ: ['phi', 'fi', '斐', 'फ़ाई'],
  ψ: ['psi', 'psi', '普赛', 'साई'],
  ω: ['omega', 'omega', '欧米伽', 'ओमेगा'],
} as const));

// prettier-ignore
export const FUNCTION_PHRASES = new Map<string, Phrase>(Object.entries({
  sin: ['sine', 'seno', '正弦', 'साइन'],
  cos: ['cosine', 'coseno', '余弦', 'कॉस'],
  tan: ['tangent', 'tangente', '正切', 'टैन'],
  sec: ['secant', 'secante', '正割', 'सेक'],
  csc: ['cosecant', 'cosecante', '余割', 'कोसेक'],
  cot: ['cotangent', 'cotangente', '余切', 'कॉट'],
  arcsin: ['arc sine', 'arcoseno', '反正弦', 'आर्क साइन'],
  arccos: ['arc cosine', 'arcocoseno', '反余弦', 'आर्क कॉस'],
  arctan: ['arc tangent', 'arcotangente', '反正切', 'आर्क टैन'],
  sinh: ['hyperbolic sine', 'seno hiperbólico', '双曲正弦', 'हाइपरबोलिक साइन'],
  cosh: ['hyperbolic cosine', 'coseno hiperbólico', '双曲余弦', 'हाइपरबोलिक कॉस'],
  tanh: ['hyperbolic tangent', 'tangente hiperbólica', '双曲正切', 'हाइपरबोलिक टैन'],
  sech: ['hyperbolic secant', 'secante hiperbólica', '双曲正割', 'हाइपरबोलिक सेक'],
  csch: ['hyperbolic cosecant', 'cosecante hiperbólica', '双曲余割', 'हाइपरबोलिक कोसेक'],
  coth: ['hyperbolic cotangent', 'cotangente hiperbólica', '双曲余切', 'हाइपरबोलिक कॉट'],
  arcsec: ['inverse secant', 'arcosecante', '反正割', 'सेक इनवर्स'],
  arccsc: ['inverse cosecant', 'arcocosecante', '反余割', 'कोसेक इनवर्स'],
  arccot: ['inverse cotangent', 'arcocotangente', '反余切', 'कॉट इनवर्स'],
  arcsinh: ['inverse hyperbolic sine', 'arcoseno hiperbólico', '反双曲正弦', 'हाइपरबोलिक साइन इनवर्स'],
  arccosh: ['inverse hyperbolic cosine', 'arcocoseno hiperbólico', '反双曲余弦', 'हाइपरबोलिक कॉस इनवर्स'],
  arctanh: ['inverse hyperbolic tangent', 'arcotangente hiperbólica', '反双曲正切', 'हाइपरबोलिक टैन इनवर्स'],
  log: ['log', 'logaritmo', '对数', 'लॉग'],
  ln: ['natural log', 'logaritmo natural', '自然对数', 'प्राकृतिक लॉग'],
  det: ['the determinant', 'el determinante', '行列式', 'सारणिक'],
} as const));
