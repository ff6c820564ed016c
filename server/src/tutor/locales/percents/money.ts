import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const MONEY_TEXT = {
  stateSimpleInterest: {
    en: [
      'Use the simple interest formula',
      'Simple interest I is the principal P times the yearly rate r times the time t in years.',
      'Simple interest is paid on the principal only. It applies when the problem names no compounding.',
    ],
    es: [
      'Usa la fórmula del interés simple',
      'El interés simple I es el capital P por la tasa anual r por el tiempo t en años.',
      'El interés simple se calcula solo sobre el capital. Se usa cuando el problema no habla de capitalización.',
    ],
    zh: [
      '使用单利公式',
      '利息 I 等于本金 P 乘年利率 r 乘年数 t。',
      '单利只按本金计息。题目没有提到复利时，就按单利计算。',
    ],
    hi: [
      'साधारण ब्याज का सूत्र लगाएँ',
      'साधारण ब्याज I, मूलधन P, वार्षिक दर r और वर्षों में समय t का गुणनफल है।',
      'साधारण ब्याज केवल मूलधन पर लगता है। प्रश्न में चक्रवृद्धि न कही हो तो यही लगता है।',
    ],
  },
  stateCompoundInterest: {
    en: [
      'Use the compound interest formula',
      'The principal P grows to the amount A at the yearly rate r, with interest added n times a year for t years.',
      'Each time interest is added, it starts to earn interest itself.',
    ],
    es: [
      'Usa la fórmula del interés compuesto',
      'El capital P crece hasta el monto A con la tasa anual r, capitalizando n veces al año durante t años.',
      'Cada vez que se suma el interés, este empieza a generar intereses.',
    ],
    zh: [
      '使用复利公式',
      '本金 P 按年利率 r、每年计息 n 次，t 年后变成本利和 A。',
      '每次计入的利息，以后也会产生利息。',
    ],
    hi: [
      'चक्रवृद्धि ब्याज का सूत्र लगाएँ',
      'मूलधन P वार्षिक दर r से, साल में n बार ब्याज जुड़ने पर, t वर्षों में मिश्रधन A बनता है।',
      'हर बार जुड़े ब्याज पर भी आगे ब्याज मिलता है।',
    ],
  },
  stateContinuousInterest: {
    en: [
      'Use the continuous compounding formula',
      'The principal P grows to the amount A at the yearly rate r over t years.',
      'Compounding more and more often approaches growth by a power of e, which is about 2.718.',
    ],
    es: [
      'Usa la fórmula de capitalización continua',
      'El capital P crece hasta el monto A con la tasa anual r durante t años.',
      'Al capitalizar cada vez más a menudo, el crecimiento se acerca a una potencia de e, que vale cerca de 2.718.',
    ],
    zh: [
      '使用连续复利公式',
      '本金 P 按年利率 r，t 年后变成本利和 A。',
      '计息越来越频繁时，增长趋近于 e 的幂，e 约等于 2.718。',
    ],
    hi: [
      'सतत चक्रवृद्धि का सूत्र लगाएँ',
      'मूलधन P वार्षिक दर r से t वर्षों में मिश्रधन A बनता है।',
      'ब्याज बार-बार जोड़ते जाने पर वृद्धि e की घात के पास पहुँचती है। e लगभग 2.718 है।',
    ],
  },
  substituteValues: {
    en: [
      'Put in the numbers',
      'With the given values, we work out {expression}.',
      'The rate is a percent per year, so the time must be in years. A month is 1/12 of a year.',
    ],
    es: [
      'Sustituye los números',
      'Con los valores dados, calculamos {expression}.',
      'La tasa es un porcentaje anual, así que el tiempo va en años. Un mes es 1/12 de año.',
    ],
    zh: [
      '代入数值',
      '代入已知的数，计算 {expression}。',
      '利率是年利率，所以时间要以年为单位。一个月是 1/12 年。',
    ],
    hi: [
      'संख्याएँ रखें',
      'दिए गए मान रखकर {expression} हल करते हैं।',
      'दर वार्षिक है, इसलिए समय वर्षों में होना चाहिए। एक महीना 1/12 वर्ष है।',
    ],
  },
  divideForUnknown: {
    en: [
      'Divide by the known factors',
      'The interest is a product of three factors, so the missing one is {expression}.',
      'The rate is a percent per year, and the time is in years.',
    ],
    es: [
      'Divide entre los factores conocidos',
      'El interés es un producto de tres factores, así que el que falta es {expression}.',
      'La tasa es un porcentaje anual y el tiempo va en años.',
    ],
    zh: [
      '除以已知的因数',
      '利息是三个因数的积，所以要求的那个是 {expression}。',
      '利率是年利率，时间以年为单位。',
    ],
    hi: [
      'ज्ञात गुणकों से भाग दें',
      'ब्याज तीन गुणकों का गुणनफल है, इसलिए अज्ञात गुणक {expression} है।',
      'दर वार्षिक है और समय वर्षों में है।',
    ],
  },
  simplifyGrowth: {
    en: [
      'Work out the growth factor',
      'We simplify the base and the exponent, and get {expression}.',
      'Do not round yet. A small error grows when it is raised to a power.',
    ],
    es: [
      'Calcula el factor de crecimiento',
      'Simplificamos la base y el exponente, y obtenemos {expression}.',
      'No redondees todavía. Un error pequeño crece al elevarlo a una potencia.',
    ],
    zh: [
      '算出增长因数',
      '化简底数和指数，得到 {expression}。',
      '先不要取近似值，小误差经过乘方会变大。',
    ],
    hi: [
      'वृद्धि गुणक निकालें',
      'आधार और घातांक सरल करने पर {expression} मिलता है।',
      'अभी सन्निकटन मत करो। छोटी त्रुटि घात लगने पर बढ़ जाती है।',
    ],
  },
  addInterest: {
    en: [
      'Add the interest',
      'The total amount is the principal plus the interest.',
      'The principal is still there, and the interest comes on top of it.',
    ],
    es: [
      'Suma el interés',
      'El monto total es el capital más el interés.',
      'El capital sigue ahí, y el interés se le añade.',
    ],
    zh: ['加上利息', '本利和等于本金加利息。', '本金还在，利息是另外增加的部分。'],
    hi: ['ब्याज जोड़ें', 'मिश्रधन, मूलधन और ब्याज का योग है।', 'मूलधन बना रहता है और ब्याज उसके ऊपर जुड़ता है।'],
  },
  subtractPrincipal: {
    en: [
      'Subtract the principal',
      'The interest is the total amount minus the principal.',
      'The interest is only the part that was added.',
    ],
    es: [
      'Resta el capital',
      'El interés es el monto total menos el capital.',
      'El interés es solo la parte que se añadió.',
    ],
    zh: ['减去本金', '利息等于本利和减本金。', '利息只是增加的那一部分。'],
    hi: ['मूलधन घटाएँ', 'ब्याज के लिए मिश्रधन में से मूलधन घटाते हैं।', 'ब्याज केवल वह भाग है जो जुड़ा है।'],
  },
  roundToCents: {
    en: [
      'Round to the nearest cent',
      'Money has two decimal places, so the amount is {result}.',
      'Look at the third decimal place. From 5 on, round up.',
    ],
    es: [
      'Redondea al céntimo',
      'El dinero lleva dos decimales, así que la cantidad es {result}.',
      'Mira el tercer decimal. A partir de 5, redondea hacia arriba.',
    ],
    zh: ['精确到分', '金额保留两位小数，得到 {result}。', '看第三位小数，满 5 就进 1。'],
    hi: [
      'पैसों तक सन्निकटन करें',
      'धनराशि दो दशमलव स्थानों तक लिखते हैं, इसलिए यह {result} है।',
      'तीसरा दशमलव स्थान देखो। 5 या अधिक हो तो ऊपर की ओर सन्निकटन करो।',
    ],
  },
} satisfies Record<string, RuleText>;

export const YEAR_WORDS = {
  singular: { en: 'year', es: 'año', zh: '年', hi: 'वर्ष' },
  plural: { en: 'years', es: 'años', zh: '年', hi: 'वर्ष' },
} satisfies Record<string, Localized>;
