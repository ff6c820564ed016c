import type { RuleText } from '../rule-text';

export const IMPLICIT_TEXT = {
  differentiateSides: {
    en: [
      'Differentiate both sides',
      'We treat {dependent} as a function of {variable}, write its derivative as {slope}, and differentiate both sides.',
      'The two sides are equal all along the curve, so their rates of change are equal too.',
    ],
    es: [
      'Deriva ambos lados',
      'Tratamos {dependent} como función de {variable}, escribimos su derivada como {slope} y derivamos ambos lados.',
      'Los dos lados son iguales en toda la curva, así que también lo son sus razones de cambio.',
    ],
    zh: [
      '两边求导',
      '把 {dependent} 看作 {variable} 的函数，它的导数记作 {slope}，方程两边同时求导。',
      '在整条曲线上两边都相等，所以它们的变化率也相等。',
    ],
    hi: [
      'दोनों पक्षों का अवकलन करें',
      'हम {dependent} को {variable} का फलन मानकर उसका अवकलज {slope} लिखते हैं, और दोनों पक्षों का अवकलन करते हैं।',
      'पूरे वक्र पर दोनों पक्ष बराबर हैं, इसलिए उनके बदलने की दरें भी बराबर हैं।',
    ],
  },
  differentiatePlainTerm: {
    en: [
      'Differentiate {term}',
      'This term has no {dependent}, so the usual rules give {result}.',
      'Only terms that contain the function get an extra factor from the chain rule.',
    ],
    es: [
      'Deriva {term}',
      'Este término no tiene {dependent}, así que las reglas habituales dan {result}.',
      'Solo los términos que contienen la función reciben un factor extra por la regla de la cadena.',
    ],
    zh: [
      '对 {term} 求导',
      '这一项不含 {dependent}，按通常的法则得 {result}。',
      '只有含这个函数的项，才会因链式法则多出一个因式。',
    ],
    hi: [
      '{term} का अवकलन करें',
      'इस पद में {dependent} नहीं है, इसलिए सामान्य नियमों से {result} मिलता है।',
      'श्रृंखला नियम से अतिरिक्त गुणक केवल उन पदों में आता है जिनमें फलन हो।',
    ],
  },
  differentiateDependentTerm: {
    en: [
      'Differentiate {term}',
      'We differentiate as usual in {dependent}, and the chain rule adds the factor {slope}.',
      '{dependent} is an inner function of {variable}, so we multiply by its derivative.',
    ],
    es: [
      'Deriva {term}',
      'Derivamos como siempre en {dependent}, y la regla de la cadena añade el factor {slope}.',
      '{dependent} es una función interior de {variable}, así que multiplicamos por su derivada.',
    ],
    zh: [
      '对 {term} 求导',
      '先照常对 {dependent} 求导，再由链式法则乘上 {slope}。',
      '{dependent} 是 {variable} 的内层函数，所以要乘以它的导数。',
    ],
    hi: [
      '{term} का अवकलन करें',
      'हम {dependent} में सामान्य अवकलन करते हैं, और श्रृंखला नियम से गुणक {slope} आता है।',
      '{dependent}, {variable} का भीतरी फलन है, इसलिए उसके अवकलज से गुणा करते हैं।',
    ],
  },
  differentiateMixedTerm: {
    en: [
      'Differentiate {term}',
      'Both letters change. We differentiate in {variable}, then in {dependent} with the factor {slope}, and add the two.',
      'This is what the product, quotient and chain rules give when {dependent} is a function of {variable}.',
    ],
    es: [
      'Deriva {term}',
      'Cambian las dos letras. Derivamos en {variable}, luego en {dependent} con el factor {slope}, y sumamos.',
      'Es lo que dan las reglas del producto, del cociente y de la cadena cuando {dependent} es función de {variable}.',
    ],
    zh: [
      '对 {term} 求导',
      '两个字母都在变。先对 {variable} 求导，再对 {dependent} 求导并乘上 {slope}，然后相加。',
      '把 {dependent} 看作 {variable} 的函数，用乘法、除法和链式法则就得到这个结果。',
    ],
    hi: [
      '{term} का अवकलन करें',
      'दोनों अक्षर बदलते हैं। पहले {variable} में, फिर गुणक {slope} के साथ {dependent} में अवकलन करके दोनों को जोड़ते हैं।',
      '{dependent} को {variable} का फलन मानने पर गुणनफल, भागफल और श्रृंखला नियम यही देते हैं।',
    ],
  },
  writeEquation: {
    en: [
      'Write the new equation',
      'We replace each term with its derivative. A lone {variable} gives 1, a lone {dependent} gives {slope}, and a constant gives 0.',
      'The result is a linear equation in {slope}.',
    ],
    es: [
      'Escribe la nueva ecuación',
      'Cambiamos cada término por su derivada. {variable} sola da 1, {dependent} sola da {slope} y una constante da 0.',
      'El resultado es una ecuación lineal en {slope}.',
    ],
    zh: [
      '写出新的方程',
      '把每一项换成它的导数：单独的 {variable} 得 1，单独的 {dependent} 得 {slope}，常数得 0。',
      '结果是关于 {slope} 的一次方程。',
    ],
    hi: [
      'नया समीकरण लिखें',
      'हर पद की जगह उसका अवकलज रखते हैं। अकेले {variable} से 1, अकेले {dependent} से {slope} और अचर से 0 मिलता है।',
      'परिणाम {slope} में रैखिक समीकरण है।',
    ],
  },
  collectTerms: {
    en: [
      'Collect the terms with {slope}',
      'We gather the terms with {slope} on the left as one term, and move the others to the right.',
      'A term changes its sign when it moves to the other side.',
    ],
    es: [
      'Agrupa los términos con {slope}',
      'Reunimos a la izquierda los términos con {slope} en uno solo, y pasamos los demás a la derecha.',
      'Un término cambia de signo al pasar al otro lado.',
    ],
    zh: ['合并含 {slope} 的项', '把含 {slope} 的项合并到左边，其余的项移到右边。', '移项要变号。'],
    hi: [
      '{slope} वाले पद इकट्ठे करें',
      '{slope} वाले पदों को बाईं ओर एक पद में जोड़ते हैं और बाकी को दाईं ओर ले जाते हैं।',
      'दूसरी ओर जाने पर पद का चिह्न बदल जाता है।',
    ],
  },
  divideByCoefficient: {
    en: [
      'Solve for {slope}',
      'We divide both sides by {coefficient} and simplify.',
      'The result may contain both coordinates. It holds wherever the divisor is not 0.',
    ],
    es: [
      'Despeja {slope}',
      'Dividimos ambos lados entre {coefficient} y simplificamos.',
      'El resultado puede contener las dos coordenadas. Vale donde el divisor no es 0.',
    ],
    zh: [
      '解出 {slope}',
      '两边同除以 {coefficient}，再化简。',
      '结果可以同时含有两个坐标，在除式不为 0 时成立。',
    ],
    hi: [
      '{slope} के लिए हल करें',
      'दोनों पक्षों को {coefficient} से भाग देकर सरल करते हैं।',
      'परिणाम में दोनों निर्देशांक हो सकते हैं। यह वहाँ सही है जहाँ भाजक 0 नहीं है।',
    ],
  },
  differentiateAgain: {
    en: [
      'Differentiate again',
      'We differentiate {first}. {dependent} is still a function of {variable}, so {slope} appears again.',
      'The second derivative is the derivative of the first one.',
    ],
    es: [
      'Deriva otra vez',
      'Derivamos {first}. {dependent} sigue siendo función de {variable}, así que vuelve a aparecer {slope}.',
      'La segunda derivada es la derivada de la primera.',
    ],
    zh: [
      '再求一次导',
      '对 {first} 求导。{dependent} 仍是 {variable} 的函数，所以又会出现 {slope}。',
      '二阶导数是一阶导数的导数。',
    ],
    hi: [
      'फिर अवकलन करें',
      'हम {first} का अवकलन करते हैं। {dependent} अब भी {variable} का फलन है, इसलिए {slope} फिर आता है।',
      'द्वितीय अवकलज प्रथम अवकलज का अवकलज है।',
    ],
  },
  substituteSlope: {
    en: [
      'Put in the first derivative',
      'We replace {slope} with {first}.',
      'That leaves the second derivative in terms of the two coordinates only.',
    ],
    es: [
      'Sustituye la primera derivada',
      'Cambiamos {slope} por {first}.',
      'Así la segunda derivada queda solo en términos de las dos coordenadas.',
    ],
    zh: ['代入一阶导数', '把 {slope} 换成 {first}。', '这样二阶导数就只含两个坐标。'],
    hi: [
      'प्रथम अवकलज रखें',
      'हम {slope} की जगह {first} रखते हैं।',
      'इससे द्वितीय अवकलज केवल दोनों निर्देशांकों में रह जाता है।',
    ],
  },
  differentiateByParameter: {
    en: [
      'Differentiate {name}',
      'We find how fast {name} changes with {variable}.',
      'On a parametric curve both coordinates are functions of the parameter.',
    ],
    es: [
      'Deriva {name}',
      'Hallamos con qué rapidez cambia {name} respecto a {variable}.',
      'En una curva paramétrica, las dos coordenadas son funciones del parámetro.',
    ],
    zh: [
      '对 {name} 求导',
      '求 {name} 对 {variable} 的变化率。',
      '参数曲线的两个坐标都是参数的函数。',
    ],
    hi: [
      '{name} का अवकलन करें',
      'हम देखते हैं कि {variable} के साथ {name} किस दर से बदलता है।',
      'प्राचलिक वक्र में दोनों निर्देशांक प्राचल के फलन होते हैं।',
    ],
  },
  divideRates: {
    en: [
      'Divide the two rates',
      'The derivative of {name} with respect to x is its rate in {variable}, divided by the rate of x.',
      'This is the chain rule solved for the rate that we need. It holds wherever the rate of x is not 0.',
    ],
    es: [
      'Divide las dos razones',
      'La derivada de {name} respecto a x es su razón de cambio en {variable}, dividida entre la de x.',
      'Es la regla de la cadena despejada. Vale donde la razón de cambio de x no es 0.',
    ],
    zh: [
      '两个变化率相除',
      '{name} 对 x 的导数，等于它对 {variable} 的导数除以 x 对参数的导数。',
      '这是由链式法则解出来的，在 x 的变化率不为 0 时成立。',
    ],
    hi: [
      'दोनों दरों का भाग करें',
      'x के सापेक्ष {name} का अवकलज, {variable} में उसकी दर को x की दर से भाग देने पर मिलता है।',
      'यह श्रृंखला नियम से निकलता है, और वहाँ सही है जहाँ x की दर 0 नहीं है।',
    ],
  },
} satisfies Record<string, RuleText>;
