import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const POLYNOMIAL_FEATURE_TEXT = {
  writeStandardForm: {
    en: [
      'Write it in standard form',
      'We collect the terms and put them in order, from the highest degree down.',
      'The degree of a term is the sum of the exponents of its variables.',
    ],
    es: [
      'Escríbelo en forma estándar',
      'Reunimos los términos y los ordenamos de mayor a menor grado.',
      'El grado de un término es la suma de los exponentes de sus variables.',
    ],
    zh: ['写成标准形式', '合并各项，按次数从高到低排列。', '一项的次数是其中所有字母的指数之和。'],
    hi: [
      'मानक रूप में लिखें',
      'पदों को मिलाकर सबसे बड़ी घात से छोटी तक क्रम में रखते हैं।',
      'किसी पद की घात उसके चरों के घातांकों का योग होती है।',
    ],
  },
  type: {
    en: [
      'Count the terms',
      'The number of terms is {answer}.',
      'One term is a monomial, two terms are a binomial and three are a trinomial.',
    ],
    es: [
      'Cuenta los términos',
      'El número de términos es {answer}.',
      'Un término es un monomio, dos son un binomio y tres un trinomio.',
    ],
    zh: ['数一数项数', '项数是 {answer}。', '一项是单项式，两项是二项式，三项是三项式。'],
    hi: ['पद गिनें', 'पदों की संख्या {answer} है।', 'एक पद एकपदी, दो पद द्विपद और तीन पद त्रिपद कहलाते हैं।'],
  },
  terms: {
    en: [
      'List the terms',
      'The terms are the parts that are added: {answer}.',
      'A minus sign belongs to the term that follows it.',
    ],
    es: [
      'Enumera los términos',
      'Los términos son las partes que se suman: {answer}.',
      'Un signo menos pertenece al término que le sigue.',
    ],
    zh: ['列出各项', '相加的各部分就是项：{answer}。', '减号属于它后面的那一项。'],
    hi: ['पद लिखें', 'जो भाग जोड़े जाते हैं, वे पद हैं: {answer}।', 'ऋण चिह्न अपने बाद वाले पद का होता है।'],
  },
  coefficients: {
    en: [
      'Read the coefficients',
      'The number part of each term, with its sign, gives {answer}.',
      'A term with no number in front has the coefficient 1.',
    ],
    es: [
      'Lee los coeficientes',
      'La parte numérica de cada término, con su signo, da {answer}.',
      'Un término sin número delante tiene coeficiente 1.',
    ],
    zh: ['读出系数', '每一项的数字因数（连同符号）是 {answer}。', '前面没有数字的项，系数是 1。'],
    hi: [
      'गुणांक पढ़ें',
      'हर पद का संख्या वाला भाग, चिह्न सहित, {answer} है।',
      'जिस पद के आगे संख्या न हो, उसका गुणांक 1 होता है।',
    ],
  },
  likeTerms: {
    en: [
      'Match the terms',
      'Terms are alike when their letters and exponents match: {answer}.',
      'The coefficients may differ. All plain numbers are like terms too.',
    ],
    es: [
      'Empareja los términos',
      'Dos términos son semejantes si coinciden sus letras y exponentes: {answer}.',
      'Los coeficientes pueden ser distintos. Todos los números solos también son semejantes.',
    ],
    zh: [
      '找同类项',
      '字母和指数都相同的项是同类项：{answer}。',
      '系数可以不同，所有常数项也是同类项。',
    ],
    hi: [
      'समान पद मिलाएँ',
      'जिन पदों के अक्षर और घातांक एक जैसे हों, वे समान पद हैं: {answer}।',
      'गुणांक अलग हो सकते हैं। सभी अचर संख्याएँ भी समान पद हैं।',
    ],
  },
  degree: {
    en: [
      'Read the degree',
      'The term of highest degree is {term}, so the degree is {answer}.',
      'The degree of a term is the sum of the exponents of its variables. A number other than 0 has the degree 0.',
    ],
    es: [
      'Lee el grado',
      'El término de mayor grado es {term}, así que el grado es {answer}.',
      'El grado de un término es la suma de los exponentes de sus variables. Un número distinto de 0 tiene grado 0.',
    ],
    zh: [
      '读出次数',
      '次数最高的项是 {term}，所以次数是 {answer}。',
      '一项的次数是所有字母的指数之和，非零常数的次数是 0。',
    ],
    hi: [
      'घात पढ़ें',
      'सबसे बड़ी घात वाला पद {term} है, इसलिए घात {answer} है।',
      'किसी पद की घात उसके चरों के घातांकों का योग है। 0 के सिवा हर संख्या की घात 0 होती है।',
    ],
  },
  leadingTerm: {
    en: [
      'Read the leading term',
      'The term of highest degree is {answer}.',
      'In standard form it comes first.',
    ],
    es: [
      'Lee el término principal',
      'El término de mayor grado es {answer}.',
      'En forma estándar va primero.',
    ],
    zh: ['读出首项', '次数最高的项是 {answer}。', '在标准形式中它排在最前面。'],
    hi: ['अग्र पद पढ़ें', 'सबसे बड़ी घात वाला पद {answer} है।', 'मानक रूप में यह सबसे पहले आता है।'],
  },
  leadingCoefficient: {
    en: [
      'Read the leading coefficient',
      'The term of highest degree is {term}, and its coefficient is {answer}.',
      'The sign in front of the term is part of its coefficient.',
    ],
    es: [
      'Lee el coeficiente principal',
      'El término de mayor grado es {term}, y su coeficiente es {answer}.',
      'El signo del término forma parte de su coeficiente.',
    ],
    zh: [
      '读出首项系数',
      '次数最高的项是 {term}，它的系数是 {answer}。',
      '项前面的符号是系数的一部分。',
    ],
    hi: [
      'अग्र गुणांक पढ़ें',
      'सबसे बड़ी घात वाला पद {term} है, और उसका गुणांक {answer} है।',
      'पद के आगे का चिह्न गुणांक का भाग होता है।',
    ],
  },
  constantTerm: {
    en: [
      'Read the constant term',
      'The term with no variable is {answer}.',
      'When no such term is written, the constant term is 0.',
    ],
    es: [
      'Lee el término independiente',
      'El término sin variable es {answer}.',
      'Si no aparece, el término independiente es 0.',
    ],
    zh: ['读出常数项', '不含字母的项是 {answer}。', '没有写出这样的项时，常数项是 0。'],
    hi: ['अचर पद पढ़ें', 'बिना चर वाला पद {answer} है।', 'ऐसा पद न लिखा हो तो अचर पद 0 होता है।'],
  },
  endBehavior: {
    en: [
      'Use the leading term',
      'Far from the origin the polynomial behaves like {term}: {answer}.',
      'With an even degree both ends go the same way, and with an odd degree they go opposite ways. The sign of the coefficient decides the right end.',
    ],
    es: [
      'Usa el término principal',
      'Lejos del origen el polinomio se comporta como {term}: {answer}.',
      'Con grado par los dos extremos van al mismo lado, y con grado impar a lados opuestos. El signo del coeficiente decide el extremo derecho.',
    ],
    zh: [
      '看首项',
      '离原点很远时，多项式的变化和 {term} 一样：{answer}。',
      '次数是偶数时两端同向，是奇数时两端反向。系数的符号决定右端的方向。',
    ],
    hi: [
      'अग्र पद देखें',
      'मूल बिंदु से दूर बहुपद {term} जैसा चलता है: {answer}।',
      'सम घात में दोनों सिरे एक ओर और विषम घात में विपरीत ओर जाते हैं। गुणांक का चिह्न दायाँ सिरा तय करता है।',
    ],
  },
  termCoefficient: {
    en: [
      'Find the term',
      'The term with exactly {monomial} has the coefficient {answer}.',
      'When no such term is written, its coefficient is 0.',
    ],
    es: [
      'Busca el término',
      'El término que tiene exactamente {monomial} lleva el coeficiente {answer}.',
      'Si ese término no aparece, su coeficiente es 0.',
    ],
    zh: [
      '找出这一项',
      '字母部分正好是 {monomial} 的项，系数是 {answer}。',
      '没有写出这一项时，它的系数是 0。',
    ],
    hi: [
      'पद खोजें',
      'जिस पद में ठीक {monomial} है, उसका गुणांक {answer} है।',
      'ऐसा पद न लिखा हो तो उसका गुणांक 0 होता है।',
    ],
  },
} satisfies Record<string, RuleText>;

export const POLYNOMIAL_WORDS = {
  type: { en: 'Type', es: 'Tipo', zh: '类型', hi: 'प्रकार' },
  termCount: { en: 'Number of terms', es: 'Número de términos', zh: '项数', hi: 'पदों की संख्या' },
  terms: { en: 'Terms', es: 'Términos', zh: '各项', hi: 'पद' },
  coefficients: { en: 'Coefficients', es: 'Coeficientes', zh: '系数', hi: 'गुणांक' },
  likeTerms: { en: 'Like terms', es: 'Términos semejantes', zh: '同类项', hi: 'समान पद' },
  degree: { en: 'Degree', es: 'Grado', zh: '次数', hi: 'घात' },
  leadingTerm: { en: 'Leading term', es: 'Término principal', zh: '首项', hi: 'अग्र पद' },
  leadingCoefficient: {
    en: 'Leading coefficient',
    es: 'Coeficiente principal',
    zh: '首项系数',
    hi: 'अग्र गुणांक',
  },
  constantTerm: { en: 'Constant term', es: 'Término independiente', zh: '常数项', hi: 'अचर पद' },
  endBehavior: {
    en: 'End behavior',
    es: 'Comportamiento en los extremos',
    zh: '两端的变化趋势',
    hi: 'सिरों का व्यवहार',
  },
  standardForm: { en: 'Standard form', es: 'Forma estándar', zh: '标准形式', hi: 'मानक रूप' },
  monomial: { en: 'Monomial', es: 'Monomio', zh: '单项式', hi: 'एकपदी' },
  binomial: { en: 'Binomial', es: 'Binomio', zh: '二项式', hi: 'द्विपद' },
  trinomial: { en: 'Trinomial', es: 'Trinomio', zh: '三项式', hi: 'त्रिपद' },
  polynomial: { en: 'Polynomial', es: 'Polinomio', zh: '多项式', hi: 'बहुपद' },
  degreeName: {
    en: 'Type by degree',
    es: 'Tipo según el grado',
    zh: '按次数分类',
    hi: 'घात के अनुसार प्रकार',
  },
  linear: {
    en: 'Linear',
    es: 'Lineal',
    zh: '一次式',
    hi: 'रैखिक',
  },
  quadratic: {
    en: 'Quadratic',
    es: 'Cuadrático',
    zh: '二次式',
    hi: 'द्विघात',
  },
  cubic: {
    en: 'Cubic',
    es: 'Cúbico',
    zh: '三次式',
    hi: 'त्रिघात',
  },
} satisfies Record<string, Localized>;
