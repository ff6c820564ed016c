import type { RuleText } from '../rule-text';

export const FORMULA_TEXT = {
  takeRoot: {
    en: [
      'Take the root of both sides',
      'A root undoes the power {exponent}, and leaves {base} by itself.',
      'Powers and roots undo each other, just as multiplying and dividing do. For a length or another positive quantity, we keep the positive root.',
    ],
    es: [
      'Saca la raíz en ambos lados',
      'La raíz deshace el exponente {exponent} y deja {base} a solas.',
      'Las potencias y las raíces se deshacen entre sí, como multiplicar y dividir. Para una longitud u otra cantidad positiva, tomamos la raíz positiva.',
    ],
    zh: [
      '两边同时开方',
      '开方可以去掉指数 {exponent}，只留下 {base}。',
      '乘方和开方互为逆运算，就像乘法和除法一样。长度等正的量只取正根。',
    ],
    hi: [
      'दोनों पक्षों का मूल लें',
      'मूल लेने से घात {exponent} हट जाती है और केवल {base} बचता है।',
      'घात और मूल एक-दूसरे के उलट हैं, जैसे गुणा और भाग। लंबाई जैसी धनात्मक राशि के लिए धनात्मक मूल रखते हैं।',
    ],
  },
  raiseSides: {
    en: [
      'Raise both sides to the power {exponent}',
      'The power {exponent} undoes the root, so we use it on both whole sides.',
      'Equal numbers have equal powers. An even power can bring in false solutions, because it hides signs.',
    ],
    es: [
      'Eleva ambos lados a {exponent}',
      'El exponente {exponent} deshace la raíz, así que lo aplicamos a los dos lados completos.',
      'Números iguales tienen potencias iguales. Una potencia par oculta los signos y puede traer soluciones falsas.',
    ],
    zh: [
      '两边同时 {exponent} 次方',
      '{exponent} 次方可以去掉根号，所以对两边整体乘方。',
      '相等的数，乘方后仍相等。偶次方会隐藏符号，可能产生增根。',
    ],
    hi: [
      'दोनों पक्षों की घात {exponent} लें',
      'घात {exponent} मूल को हटा देती है, इसलिए इसे दोनों पूरे पक्षों पर लगाते हैं।',
      'बराबर संख्याओं की घातें बराबर होती हैं। सम घात चिह्न छिपा देती है, इसलिए झूठे हल आ सकते हैं।',
    ],
  },
  takeLogarithm: {
    en: [
      'Take the logarithm of both sides',
      'The unknown is in an exponent, and a logarithm brings an exponent down.',
      'A logarithm asks which exponent gives a number, so it undoes a power.',
    ],
    es: [
      'Aplica logaritmos en ambos lados',
      'La incógnita está en un exponente, y el logaritmo baja el exponente.',
      'Un logaritmo pregunta qué exponente da un número, así que deshace la potencia.',
    ],
    zh: [
      '两边取对数',
      '未知数在指数上，取对数可以把指数移下来。',
      '对数问的是几次方能得到这个数，所以它是乘方的逆运算。',
    ],
    hi: [
      'दोनों पक्षों का लघुगणक लें',
      'अज्ञात घातांक में है, और लघुगणक घातांक को नीचे ले आता है।',
      'लघुगणक पूछता है कि किस घातांक से संख्या मिलती है, इसलिए वह घात का उलट है।',
    ],
  },
  writeAsPower: {
    en: [
      'Rewrite in exponential form',
      'A logarithm is an exponent: {base} to the power {exponent} gives {argument}.',
      'The logarithm of 8 in base 2 is 3 because 2³ = 8. The two forms say the same thing.',
    ],
    es: [
      'Escribe en forma exponencial',
      'Un logaritmo es un exponente: {base} elevado a {exponent} da {argument}.',
      'El logaritmo de 8 en base 2 es 3 porque 2³ = 8. Las dos formas dicen lo mismo.',
    ],
    zh: [
      '化为指数式',
      '对数就是指数：{base} 的 {exponent} 次方等于 {argument}。',
      '以 2 为底 8 的对数是 3，因为 2³ = 8。两种写法意思相同。',
    ],
    hi: [
      'घातांकी रूप में लिखें',
      'लघुगणक एक घातांक है: {base} की घात {exponent} से {argument} मिलता है।',
      'आधार 2 पर 8 का लघुगणक 3 है क्योंकि 2³ = 8। दोनों रूप एक ही बात कहते हैं।',
    ],
  },
  applyInverseFunction: {
    en: [
      'Use the inverse function',
      'The inverse function turns the ratio back into the angle {angle}.',
      'Sine, cosine and tangent turn an angle into a ratio. Their inverses go the other way.',
    ],
    es: [
      'Usa la función inversa',
      'La función inversa convierte la razón de nuevo en el ángulo {angle}.',
      'Seno, coseno y tangente convierten un ángulo en una razón. Sus inversas hacen lo contrario.',
    ],
    zh: [
      '使用反函数',
      '反函数把比值还原成角 {angle}。',
      '正弦、余弦和正切把角变成比值，反函数则反过来。',
    ],
    hi: [
      'प्रतिलोम फलन लगाएँ',
      'प्रतिलोम फलन अनुपात को वापस कोण {angle} में बदलता है।',
      'साइन, कोसाइन और टैन कोण को अनुपात में बदलते हैं। उनके प्रतिलोम इसका उलटा करते हैं।',
    ],
  },
  clearFraction: {
    en: [
      'Multiply both sides by {multiplier}',
      'We multiply both sides by {multiplier}, to cancel it from below the fraction bar.',
      'Multiplying undoes dividing. We do it on both sides, so they stay equal.',
    ],
    es: [
      'Multiplica ambos lados por {multiplier}',
      'Multiplicamos los dos lados por {multiplier}, para quitarlo del denominador.',
      'Multiplicar deshace dividir. Lo hacemos en los dos lados para que sigan iguales.',
    ],
    zh: [
      '两边同时乘 {multiplier}',
      '两边同乘 {multiplier}，把它从分母中消去。',
      '乘法是除法的逆运算。两边同时乘，等式仍然成立。',
    ],
    hi: [
      'दोनों पक्षों को {multiplier} से गुणा करें',
      'दोनों पक्षों को {multiplier} से गुणा करते हैं, ताकि यह हर से हट जाए।',
      'गुणा, भाग का उलट है। इसे दोनों पक्षों में करते हैं, ताकि वे बराबर रहें।',
    ],
  },
  expandBrackets: {
    en: [
      'Multiply out the brackets',
      '{variable} is inside brackets, so we multiply them out to free it.',
      'Each term inside the brackets is multiplied by what stands outside.',
    ],
    es: [
      'Quita los paréntesis',
      '{variable} está dentro de un paréntesis, así que multiplicamos para liberarla.',
      'Cada término del paréntesis se multiplica por lo que hay fuera.',
    ],
    zh: ['去括号', '{variable} 在括号里，先把括号乘开。', '括号里的每一项都要乘括号外的式子。'],
    hi: [
      'कोष्ठक खोलें',
      '{variable} कोष्ठक के अंदर है, इसलिए गुणा करके कोष्ठक खोलते हैं।',
      'कोष्ठक के अंदर का हर पद बाहर वाले से गुणा होता है।',
    ],
  },
  factorVariable: {
    en: [
      'Factor out {variable}',
      'Every term on the left has {variable}, so we write it once, outside a bracket.',
      'This is the distributive property backwards. With {variable} in one place, we can get it alone.',
    ],
    es: [
      'Saca {variable} como factor común',
      'Todos los términos de la izquierda tienen {variable}, así que la escribimos una vez fuera del paréntesis.',
      'Es la propiedad distributiva al revés. Con {variable} en un solo lugar, podemos despejarla.',
    ],
    zh: [
      '提取公因式 {variable}',
      '左边每一项都含有 {variable}，把它提到括号外面。',
      '这是分配律的逆用。{variable} 只出现一次，就能把它单独留下。',
    ],
    hi: [
      '{variable} को बाहर निकालें',
      'बाईं ओर के हर पद में {variable} है, इसलिए उसे एक बार कोष्ठक के बाहर लिखते हैं।',
      'यह वितरण नियम का उलटा है। {variable} एक ही जगह हो, तो उसे अकेला कर सकते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
