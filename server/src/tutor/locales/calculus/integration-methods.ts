import type { RuleText } from '../rule-text';

export const METHOD_TEXT = {
  chooseSubstitution: {
    en: [
      'Choose a substitution',
      'Let {name} = {inner}. Its derivative is {derivative}, which links d{name} to d{variable}.',
      'Substitution undoes the chain rule. A good choice is an inner function whose derivative is also a factor, apart from a constant.',
    ],
    es: [
      'Elige una sustitución',
      'Sea {name} = {inner}. Su derivada es {derivative}, lo que relaciona d{name} con d{variable}.',
      'La sustitución deshace la regla de la cadena. Conviene una función interior cuya derivada también sea un factor, salvo una constante.',
    ],
    zh: [
      '选择换元',
      '令 {name} = {inner}，它的导数是 {derivative}，由此得到 d{name} 与 d{variable} 的关系。',
      '换元是链式法则的逆用。最好选一个内层函数，它的导数恰好也是一个因式，至多差常数倍。',
    ],
    hi: [
      'प्रतिस्थापन चुनें',
      'मान लो {name} = {inner}। इसका अवकलज {derivative} है, जो d{name} को d{variable} से जोड़ता है।',
      'प्रतिस्थापन शृंखला नियम का उलटा है। अंदर का ऐसा फलन चुनो जिसका अवकलज भी, अचर को छोड़कर, गुणनखंड हो।',
    ],
  },
  changeVariable: {
    en: [
      'Rewrite the integral in {name}',
      'We replace {inner} with {name}, and d{variable} with d{name} divided by {derivative}.',
      'No {variable} may be left. If some remains, solve the substitution for it and replace that too.',
    ],
    es: [
      'Reescribe la integral en {name}',
      'Cambiamos {inner} por {name}, y d{variable} por d{name} entre {derivative}.',
      'No debe quedar ninguna {variable}. Si queda, despéjala en la sustitución y cámbiala también.',
    ],
    zh: [
      '换成关于 {name} 的积分',
      '把 {inner} 换成 {name}，把 d{variable} 换成 d{name} 除以 {derivative}。',
      '不能留下 {variable}。如果还有，就从换元式中解出它再代入。',
    ],
    hi: [
      'समाकल को {name} में लिखें',
      '{inner} की जगह {name}, और d{variable} की जगह d{name} बटा {derivative} रखते हैं।',
      'कोई {variable} नहीं बचना चाहिए। बचे तो प्रतिस्थापन से उसका मान निकालकर रखो।',
    ],
  },
  substituteBack: {
    en: [
      'Substitute back',
      'We replace {name} with {inner} again.',
      'The problem was asked in {variable}, so the antiderivative should be in {variable} too.',
    ],
    es: [
      'Deshaz el cambio',
      'Volvemos a cambiar {name} por {inner}.',
      'El problema estaba en {variable}, así que la primitiva también debe estarlo.',
    ],
    zh: [
      '代回原变量',
      '把 {name} 换回 {inner}。',
      '题目用的是 {variable}，原函数也要用 {variable} 表示。',
    ],
    hi: [
      'मूल चर वापस रखें',
      '{name} की जगह फिर {inner} रखते हैं।',
      'सवाल {variable} में था, इसलिए प्रतिअवकलज भी {variable} में होना चाहिए।',
    ],
  },
  linearInner: {
    en: [
      'Integrate with a linear inside',
      'We treat {inner} as the variable and integrate, then divide by its derivative, {derivative}.',
      'This is the substitution {name} = {inner} in one go. The division cancels the factor that the chain rule would bring.',
    ],
    es: [
      'Integra con interior lineal',
      'Tratamos {inner} como la variable, integramos y dividimos entre su derivada, {derivative}.',
      'Es la sustitución {name} = {inner} en un solo paso. La división compensa el factor de la regla de la cadena.',
    ],
    zh: [
      '凑微分',
      '把 {inner} 看作整体来积分，再除以它的导数 {derivative}。',
      '这相当于一步完成换元 {name} = {inner}。除法抵消了链式法则带来的因子。',
    ],
    hi: [
      'रैखिक भाग के साथ समाकलन करें',
      '{inner} को चर मानकर समाकलन करते हैं, फिर उसके अवकलज {derivative} से भाग देते हैं।',
      'यह एक ही चरण में प्रतिस्थापन {name} = {inner} है। भाग देने से शृंखला नियम वाला गुणनखंड कट जाता है।',
    ],
  },
  shiftedInner: {
    en: [
      'Integrate with a linear inside',
      'The inside, {inner}, has the derivative 1, so we integrate as if it were a single letter.',
      'This is the substitution {name} = {inner} in one go. The division cancels the factor that the chain rule would bring.',
    ],
    es: [
      'Integra con interior lineal',
      'El interior, {inner}, tiene derivada 1, así que integramos como si fuera una sola letra.',
      'Es la sustitución {name} = {inner} en un solo paso. La división compensa el factor de la regla de la cadena.',
    ],
    zh: [
      '凑微分',
      '里面的 {inner} 导数是 1，所以把它看成一个字母直接积分。',
      '这相当于一步完成换元 {name} = {inner}。除法抵消了链式法则带来的因子。',
    ],
    hi: [
      'रैखिक भाग के साथ समाकलन करें',
      'अंदर के {inner} का अवकलज 1 है, इसलिए इसे एक अक्षर मानकर समाकलन करते हैं।',
      'यह एक ही चरण में प्रतिस्थापन {name} = {inner} है। भाग देने से शृंखला नियम वाला गुणनखंड कट जाता है।',
    ],
  },
  chooseParts: {
    en: [
      'Choose the parts',
      'We integrate by parts. We will differentiate {part} and integrate {rest}.',
      'Differentiate the factor that comes first in this list: logarithm, inverse trigonometric, polynomial, trigonometric, exponential.',
    ],
    es: [
      'Elige las partes',
      'Integramos por partes. Derivaremos {part} e integraremos {rest}.',
      'Deriva el factor que aparezca antes en esta lista: logaritmo, trigonométrica inversa, polinomio, trigonométrica, exponencial.',
    ],
    zh: [
      '选择两部分',
      '用分部积分：对 {part} 求导，对 {rest} 积分。',
      '按对数、反三角、多项式、三角、指数的顺序，排在前面的用来求导。',
    ],
    hi: [
      'दोनों भाग चुनें',
      'खंडशः समाकलन करते हैं। {part} का अवकलन और {rest} का समाकलन करेंगे।',
      'इस सूची में जो पहले आए उसका अवकलन करो: लघुगणक, प्रतिलोम त्रिकोणमितीय, बहुपद, त्रिकोणमितीय, चरघातांकी।',
    ],
  },
  completeParts: {
    en: [
      'Find d{first} and {second}',
      'Differentiating {part} gives {derivative}. Integrating {rest} gives {antiderivative}.',
      'Any antiderivative will do here, so we leave out the constant.',
    ],
    es: [
      'Halla d{first} y {second}',
      'Al derivar {part} sale {derivative}. Al integrar {rest} sale {antiderivative}.',
      'Aquí sirve cualquier primitiva, así que omitimos la constante.',
    ],
    zh: [
      '求 d{first} 和 {second}',
      '{part} 求导得 {derivative}，{rest} 积分得 {antiderivative}。',
      '这里任取一个原函数即可，不必加常数。',
    ],
    hi: [
      'd{first} और {second} निकालें',
      '{part} के अवकलन से {derivative} और {rest} के समाकलन से {antiderivative} मिलता है।',
      'यहाँ कोई भी प्रतिअवकलज चलेगा, इसलिए अचर नहीं लिखते।',
    ],
  },
  applyParts: {
    en: [
      'Use the formula for parts',
      'We write {first} times {second}, minus the integral of {second} d{first}.',
      'This is the product rule read backwards. It trades our integral for another one that we can handle.',
    ],
    es: [
      'Aplica la fórmula de partes',
      'Escribimos {first} por {second}, menos la integral de {second} d{first}.',
      'Es la regla del producto al revés. Cambia nuestra integral por otra que sabemos resolver.',
    ],
    zh: [
      '用分部积分公式',
      '写成 {first} 乘 {second}，减去 {second} d{first} 的积分。',
      '这是乘法法则的逆用，把原积分换成一个更好处理的积分。',
    ],
    hi: [
      'खंडशः समाकलन का सूत्र लगाएँ',
      '{first} गुणा {second} में से {second} d{first} का समाकल घटाते हैं।',
      'यह गुणनफल नियम का उलटा है। इससे समाकल ऐसे समाकल में बदलता है जो हमसे हो सके।',
    ],
  },
  solveRecurring: {
    en: [
      'Solve for the integral',
      'The original integral has come back. Collecting it on one side gives {divisor} times the integral, so we divide by {divisor}.',
      'Call the integral I. The last line is an equation with I on both sides, and we solve it like any linear equation.',
    ],
    es: [
      'Despeja la integral',
      'Ha vuelto la integral original. Al agruparla en un lado queda {divisor} veces la integral, así que dividimos entre {divisor}.',
      'Llama I a la integral. La última línea es una ecuación con I en los dos lados, y se resuelve como cualquier ecuación lineal.',
    ],
    zh: [
      '解出这个积分',
      '原积分又出现了。移到一边得到它的 {divisor} 倍，所以除以 {divisor}。',
      '把积分记作 I，上一行就是两边都含 I 的一次方程。',
    ],
    hi: [
      'समाकल के लिए हल करें',
      'मूल समाकल फिर आ गया। उसे एक ओर लाने पर उसका {divisor} गुना मिलता है, इसलिए {divisor} से भाग देते हैं।',
      'समाकल को I कहो। पिछली पंक्ति दोनों ओर I वाला रैखिक समीकरण है।',
    ],
  },
  chooseRoot: {
    en: [
      'Substitute for the root',
      'Let {name} = {inner}, so that {variable} = {value}.',
      'The index is the least common multiple of the indexes in the integrand, so each of those roots becomes a whole power.',
    ],
    es: [
      'Sustituye la raíz',
      'Sea {name} = {inner}, de modo que {variable} = {value}.',
      'El índice es el mínimo común múltiplo de los índices del integrando, así que cada una de esas raíces se vuelve una potencia entera.',
    ],
    zh: [
      '根式代换',
      '令 {name} = {inner}，则 {variable} = {value}。',
      '根指数取被积函数中各根指数的最小公倍数，这些根式就都变成整数次幂。',
    ],
    hi: [
      'मूल का प्रतिस्थापन करें',
      'मान लें {name} = {inner}, जिससे {variable} = {value}।',
      'मूल की कोटि समाकल्य के मूलों की कोटियों का लघुत्तम समापवर्त्य है, इसलिए वे सभी मूल पूर्ण घात बन जाते हैं।',
    ],
  },
  replaceVariable: {
    en: [
      'Rewrite the integral in {name}',
      'We replace {variable} everywhere, and d{variable} too.',
      'The differential changes with the variable. Leaving out its factor is the most common mistake.',
    ],
    es: [
      'Reescribe la integral en {name}',
      'Sustituimos {variable} en todas partes, y también d{variable}.',
      'El diferencial cambia con la variable. Olvidar su factor es el error más común.',
    ],
    zh: [
      '把积分改写成关于 {name} 的积分',
      '把所有的 {variable} 都换掉，d{variable} 也要换。',
      '微分要随变量一起换，漏掉它的因式是最常见的错误。',
    ],
    hi: [
      'समाकल को {name} में लिखें',
      'हम हर जगह {variable} को बदलते हैं, और d{variable} को भी।',
      'चर के साथ अवकल भी बदलता है। उसका गुणनखंड छोड़ देना सबसे आम गलती है।',
    ],
  },
} satisfies Record<string, RuleText>;
