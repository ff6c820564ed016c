import type { RuleText } from '../rule-text';

export const FACTORING_TEXT = {
  arrangeTerms: {
    en: [
      'Write it in standard form',
      'Single-term factors go in front, and each sum runs from its highest power down.',
      'Terms can be added in any order, as long as each keeps its sign.',
    ],
    es: [
      'Escríbelo en forma estándar',
      'Los factores de un solo término van delante, y cada suma va de mayor a menor potencia.',
      'Los términos se suman en cualquier orden, siempre que cada uno conserve su signo.',
    ],
    zh: [
      '整理成标准形式',
      '单项式因式写在前面，多项式按降幂排列。',
      '各项可以交换位置，但要带着自己的符号。',
    ],
    hi: [
      'मानक रूप में लिखें',
      'एकपदी गुणनखंड आगे लिखते हैं, और हर योग को बड़ी से छोटी घात के क्रम में।',
      'पद किसी भी क्रम में जुड़ सकते हैं, बस हर पद अपना चिह्न साथ रखे।',
    ],
  },
  collectTerms: {
    en: [
      'Simplify before factoring',
      'We multiply out any inner parentheses and combine like terms.',
      'The factoring patterns only show when each power appears once.',
    ],
    es: [
      'Simplifica antes de factorizar',
      'Quitamos los paréntesis interiores y reducimos los términos semejantes.',
      'Los patrones de factorización solo se ven cuando cada potencia aparece una vez.',
    ],
    zh: [
      '先化简再分解',
      '先去掉里面的括号，再合并同类项。',
      '每种项只出现一次时，才容易看出分解的方法。',
    ],
    hi: [
      'पहले सरल करें',
      'अंदर के कोष्ठक खोलकर समान पद जोड़ते हैं।',
      'गुणनखंड के पैटर्न तभी दिखते हैं जब हर घात एक ही बार आए।',
    ],
  },
  factorCommonMonomial: {
    en: [
      'Factor out the greatest common factor',
      'Every term has the factor {factor}. Dividing each term by it leaves {rest}.',
      'This is the distributive property in reverse. Take the largest number that divides every coefficient, and the lowest power of each shared letter.',
    ],
    es: [
      'Saca el factor común',
      'Todos los términos tienen el factor {factor}. Al dividirlos entre él queda {rest}.',
      'Es la propiedad distributiva al revés. Toma el mayor número que divide a todos los coeficientes y la menor potencia de cada letra común.',
    ],
    zh: [
      '提取公因式',
      '每一项都有因式 {factor}，各项除以它后剩下 {rest}。',
      '这是逆用分配律。系数取最大公因数，相同字母取最低次幂。',
    ],
    hi: [
      'सार्व गुणनखंड बाहर निकालें',
      'हर पद में गुणनखंड {factor} है। हर पद को इससे भाग देने पर {rest} बचता है।',
      'यह वितरण गुण का उलटा है। गुणांकों का महत्तम समापवर्तक और हर साझा अक्षर की सबसे छोटी घात लो।',
    ],
  },
  factorNegative: {
    en: [
      'Factor out a negative',
      'The leading term is negative, so we take out {factor}. Every sign inside flips, leaving {rest}.',
      'Dividing a term by a negative changes its sign. A positive leading term makes patterns easier to see.',
    ],
    es: [
      'Saca un factor negativo',
      'El primer término es negativo, así que sacamos {factor}. Cambian todos los signos y queda {rest}.',
      'Dividir entre un negativo cambia el signo. Con el primer término positivo se ven mejor los patrones.',
    ],
    zh: [
      '提出负的公因式',
      '首项是负的，所以提出 {factor}。括号里各项都变号，剩下 {rest}。',
      '除以负数要变号。首项为正时更容易看出规律。',
    ],
    hi: [
      'ऋणात्मक गुणनखंड बाहर निकालें',
      'पहला पद ऋणात्मक है, इसलिए {factor} बाहर निकालते हैं। अंदर के सब चिह्न बदलकर {rest} बचता है।',
      'ऋणात्मक से भाग देने पर चिह्न बदलता है। पहला पद धनात्मक हो तो पैटर्न आसानी से दिखते हैं।',
    ],
  },
  groupTerms: {
    en: [
      'Group the terms',
      'We put terms that share a factor into groups.',
      'The whole polynomial has no common factor, but each group may have its own.',
    ],
    es: [
      'Agrupa los términos',
      'Agrupamos los términos que comparten un factor.',
      'El polinomio entero no tiene factor común, pero cada grupo puede tener el suyo.',
    ],
    zh: ['分组', '把有公因式的项分在一组。', '整个多项式没有公因式，但每一组可以有自己的公因式。'],
    hi: [
      'पदों के समूह बनाएँ',
      'साझा गुणनखंड वाले पदों को एक समूह में रखते हैं।',
      'पूरे बहुपद में सार्व गुणनखंड नहीं है, पर हर समूह में हो सकता है।',
    ],
  },
  factorEachGroup: {
    en: [
      'Factor each group',
      'We take the greatest common factor out of each group. The parentheses now match.',
      'When a group starts with a minus sign, we take out a negative factor. When nothing is shared, the factor is 1.',
    ],
    es: [
      'Factoriza cada grupo',
      'Sacamos el factor común de cada grupo. Ahora los paréntesis son iguales.',
      'Si un grupo empieza con menos, sacamos un factor negativo. Si no hay nada en común, el factor es 1.',
    ],
    zh: [
      '每组提公因式',
      '每一组分别提取公因式，现在括号里的式子相同了。',
      '一组以负号开头时提出负的因式；没有公因式时就提出 1。',
    ],
    hi: [
      'हर समूह के गुणनखंड करें',
      'हर समूह से सार्व गुणनखंड निकालते हैं। अब कोष्ठक एक जैसे हैं।',
      'समूह ऋण से शुरू हो तो ऋणात्मक गुणनखंड निकालते हैं। कुछ साझा न हो तो गुणनखंड 1 है।',
    ],
  },
  factorCommonSum: {
    en: [
      'Factor out the common parentheses',
      'Every part has the factor {common}. We take it out, and what is left makes the other factor.',
      'A whole bracket can be a common factor, just like a number or a letter.',
    ],
    es: [
      'Saca el paréntesis común',
      'Todas las partes tienen el factor {common}. Lo sacamos, y lo que queda forma el otro factor.',
      'Un paréntesis entero puede ser factor común, igual que un número o una letra.',
    ],
    zh: [
      '提出相同的括号',
      '每一部分都有因式 {common}。把它提出来，剩下的组成另一个因式。',
      '整个括号也可以是公因式，和数字、字母一样。',
    ],
    hi: [
      'साझा कोष्ठक बाहर निकालें',
      'हर भाग में गुणनखंड {common} है। इसे बाहर निकालने पर जो बचता है वह दूसरा गुणनखंड है।',
      'संख्या या अक्षर की तरह पूरा कोष्ठक भी सार्व गुणनखंड हो सकता है।',
    ],
  },
  findRationalRoot: {
    en: [
      'Look for a root',
      'We try factors of the constant term over factors of the leading coefficient. {root} makes the polynomial 0, so {factor} is a factor.',
      'By the factor theorem, each value of {variable} that makes a polynomial 0 gives one of its factors.',
    ],
    es: [
      'Busca una raíz',
      'Probamos divisores del término independiente entre divisores del coeficiente principal. Con {root} el polinomio vale 0, así que {factor} es un factor.',
      'Por el teorema del factor, cada valor de {variable} que anula el polinomio da uno de sus factores.',
    ],
    zh: [
      '试根',
      '用常数项的因数除以首项系数的因数来试。代入 {root} 得 0，所以 {factor} 是一个因式。',
      '根据因式定理，使多项式等于 0 的每个 {variable} 值都对应一个因式。',
    ],
    hi: [
      'एक शून्यक खोजें',
      'अचर पद के गुणनखंड बटा पहले गुणांक के गुणनखंड आज़माते हैं। {root} रखने पर बहुपद 0 होता है, इसलिए {factor} एक गुणनखंड है।',
      'गुणनखंड प्रमेय से, {variable} का हर मान जो बहुपद को 0 करे, एक गुणनखंड देता है।',
    ],
  },
  divideByFactor: {
    en: [
      'Divide to find the other factor',
      'Dividing by {factor} gives {quotient}, with no remainder.',
      'A polynomial equals its divisor times the quotient when the remainder is 0.',
    ],
    es: [
      'Divide para hallar el otro factor',
      'Al dividir entre {factor} queda {quotient}, sin residuo.',
      'Si el residuo es 0, el polinomio es el divisor por el cociente.',
    ],
    zh: [
      '相除求另一个因式',
      '除以 {factor} 得 {quotient}，没有余数。',
      '余式为 0 时，多项式等于除式乘商式。',
    ],
    hi: [
      'भाग देकर दूसरा गुणनखंड निकालें',
      '{factor} से भाग देने पर {quotient} मिलता है और शेष कुछ नहीं बचता।',
      'शेषफल 0 हो तो बहुपद भाजक गुणा भागफल के बराबर होता है।',
    ],
  },
  mergeFactors: {
    en: [
      'Write repeated factors as a power',
      'The same factor appears more than once, so we use an exponent.',
      'The exponent counts how many times the factor appears.',
    ],
    es: [
      'Escribe los factores repetidos como potencia',
      'El mismo factor aparece más de una vez, así que usamos un exponente.',
      'El exponente cuenta las veces que aparece el factor.',
    ],
    zh: [
      '相同因式写成幂',
      '同一个因式出现了不止一次，用指数来表示。',
      '指数表示这个因式出现的次数。',
    ],
    hi: [
      'दोहराए गुणनखंड को घात में लिखें',
      'एक ही गुणनखंड कई बार आया है, इसलिए घातांक लगाते हैं।',
      'घातांक बताता है कि गुणनखंड कितनी बार आया है।',
    ],
  },
  factorLowestPowers: {
    en: [
      'Take out the lowest powers',
      'Every term has the factor {common}, so we take it out and subtract its exponents from each term.',
      'The lowest exponent of a base is common to all terms, even when it is negative or a fraction.',
    ],
    es: [
      'Saca las potencias menores',
      'Todos los términos tienen el factor {common}. Lo sacamos y restamos sus exponentes en cada término.',
      'El menor exponente de una base es común a todos los términos, aunque sea negativo o fraccionario.',
    ],
    zh: [
      '提出最低次幂',
      '每一项都有因式 {common}，把它提出来，各项的指数减去它的指数。',
      '同一个底数的最小指数是各项共有的，即使它是负数或分数。',
    ],
    hi: [
      'सबसे छोटी घातें बाहर लें',
      'हर पद में गुणनखंड {common} है। उसे बाहर लेकर हर पद से उसके घातांक घटाते हैं।',
      'किसी आधार का सबसे छोटा घातांक सभी पदों में उभयनिष्ठ होता है, चाहे वह ऋणात्मक हो या भिन्न।',
    ],
  },
  factorNamedMonomial: {
    en: [
      'Factor out {factor}',
      'We divide each term by {factor}, which leaves {rest}.',
      'This is the distributive property in reverse. Dividing a term by a negative changes its sign.',
    ],
    es: [
      'Saca {factor} como factor',
      'Dividimos cada término entre {factor}, y queda {rest}.',
      'Es la propiedad distributiva al revés. Dividir un término entre un negativo le cambia el signo.',
    ],
    zh: [
      '提出 {factor}',
      '每一项都除以 {factor}，得到 {rest}。',
      '这是分配律的逆用。除以负数时，各项都要变号。',
    ],
    hi: [
      '{factor} बाहर निकालें',
      'हर पद को {factor} से भाग देने पर {rest} बचता है।',
      'यह वितरण नियम का उलटा है। ऋणात्मक से भाग देने पर पद का चिह्न बदल जाता है।',
    ],
  },
  collectPowers: {
    en: [
      'Collect the powers of {variable}',
      'We group the terms by their power of {variable}, and treat the other letters like numbers.',
      'A polynomial in several letters is a polynomial in any one of them, whose coefficients hold the rest.',
    ],
    es: [
      'Agrupa las potencias de {variable}',
      'Agrupamos los términos según su potencia de {variable} y tratamos las otras letras como números.',
      'Un polinomio con varias letras es un polinomio en cualquiera de ellas, y sus coeficientes contienen las demás.',
    ],
    zh: [
      '按 {variable} 的幂整理',
      '把各项按 {variable} 的次数分组，其他字母当作常数。',
      '含多个字母的多项式可以看成其中一个字母的多项式，其余字母都在系数里。',
    ],
    hi: [
      '{variable} की घातें इकट्ठा करें',
      'पदों को {variable} की घात के अनुसार समूह में रखते हैं और बाकी अक्षरों को संख्या मानते हैं।',
      'कई अक्षरों वाला बहुपद किसी एक अक्षर का बहुपद होता है, जिसके गुणांकों में बाकी अक्षर होते हैं।',
    ],
  },
  factorAsQuadratic: {
    en: [
      'Factor it as a quadratic in {variable}',
      'We look for two brackets that give the first and last parts, with cross products that add to the middle part. One of them is {common}.',
      'This works like any trinomial, except that the coefficients contain letters.',
    ],
    es: [
      'Factoriza como cuadrático en {variable}',
      'Buscamos dos paréntesis que den la primera y la última parte, y cuyos productos cruzados sumen la parte central. Uno es {common}.',
      'Funciona como en cualquier trinomio, solo que los coeficientes tienen letras.',
    ],
    zh: [
      '看成 {variable} 的二次式来分解',
      '找两个因式，使首尾两部分相符，交叉相乘之和等于中间部分。其中一个是 {common}。',
      '这和十字相乘法一样，只是系数里含有字母。',
    ],
    hi: [
      'इसे {variable} का द्विघात मानकर गुणनखंड करें',
      'ऐसे दो कोष्ठक खोजते हैं जिनसे पहला और अंतिम भाग बने और तिरछे गुणनफलों का योग बीच का भाग हो। उनमें से एक {common} है।',
      'यह किसी भी त्रिपद जैसा है, बस गुणांकों में अक्षर हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
