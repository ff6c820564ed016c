import type { RuleText } from '../rule-text';

export const TERM_TEXT = {
  simplifyCoefficient: {
    en: [
      'Tidy up the term',
      'We work out the number part. {term} is the same as {result}.',
      'Factors can be multiplied in any order, so we gather the numbers and signs in front. A 1 in front does not need to be written.',
    ],
    es: [
      'Ordena el término',
      'Calculamos la parte numérica. {term} es lo mismo que {result}.',
      'Los factores se pueden multiplicar en cualquier orden, así que juntamos delante los números y los signos. Un 1 delante no se escribe.',
    ],
    zh: [
      '整理这一项',
      '先算出数字部分，{term} 就是 {result}。',
      '因数可以按任意顺序相乘，所以把数字和符号合到前面。系数是 1 时不用写。',
    ],
    hi: [
      'पद को सरल करें',
      'संख्या वाला भाग हल करते हैं। {term} और {result} एक ही हैं।',
      'गुणनखंडों को किसी भी क्रम में गुणा कर सकते हैं, इसलिए संख्याएँ और चिह्न आगे इकट्ठा करते हैं। आगे का 1 लिखना ज़रूरी नहीं।',
    ],
  },
  mergeSigns: {
    en: [
      'Write one sign',
      'We write {result} with a single sign and no parentheses.',
      'Adding a negative term is the same as subtracting its opposite.',
    ],
    es: [
      'Escribe un solo signo',
      'Escribimos {result} con un solo signo y sin paréntesis.',
      'Sumar un término negativo es lo mismo que restar su opuesto.',
    ],
    zh: [
      '化简符号',
      '去掉 {result} 的括号，只留一个符号。',
      '加上一个负的项，等于减去它的相反数。',
    ],
    hi: [
      'एक ही चिह्न लिखें',
      'हम {result} को बिना कोष्ठक के, एक ही चिह्न के साथ लिखते हैं।',
      'ऋणात्मक पद जोड़ना उसके विपरीत को घटाने के बराबर है।',
    ],
  },
  distribute: {
    en: [
      'Distribute the {multiplier}',
      'The {multiplier} multiplies everything in the parentheses, so we give it to each term.',
      'This is the distributive property. Imagine bags that each hold {sum}. To count everything, we multiply each kind of thing in a bag by the number of bags.',
    ],
    es: [
      'Distribuye el {multiplier}',
      'El {multiplier} multiplica todo lo que hay en el paréntesis, así que se lo damos a cada término.',
      'Es la propiedad distributiva. Imagina bolsas con {sum} cada una. Para contarlo todo, multiplicamos cada cosa de la bolsa por el número de bolsas.',
    ],
    zh: [
      '把 {multiplier} 乘进括号',
      '{multiplier} 要乘括号里的每一项，所以分别乘上去。',
      '这是乘法分配律。想象每个袋子里都装着 {sum}，要数总数，就把每样东西都乘袋子的个数。',
    ],
    hi: [
      '{multiplier} से हर पद को गुणा करें',
      '{multiplier} कोष्ठक के अंदर की हर चीज़ से गुणा होता है, इसलिए इसे हर पद के साथ लिखते हैं।',
      'यह वितरण गुण है। सोचो हर थैले में {sum} है। कुल गिनने के लिए थैले की हर चीज़ को थैलों की संख्या से गुणा करते हैं।',
    ],
  },
  multiplyEachTerm: {
    en: [
      'Multiply each term',
      'We work out each product and get {result}.',
      'Multiply the numbers and keep the letters. Watch the signs: two negatives multiply to a positive.',
    ],
    es: [
      'Multiplica cada término',
      'Hacemos cada multiplicación y queda {result}.',
      'Multiplica los números y conserva las letras. Cuidado con los signos: negativo por negativo da positivo.',
    ],
    zh: ['算出每一项', '算出每个乘积，得到 {result}。', '数字相乘，字母不变。注意符号：负负得正。'],
    hi: [
      'हर पद का गुणा करें',
      'हर गुणनफल निकालने पर {result} मिलता है।',
      'संख्याओं का गुणा करो और अक्षर वैसे ही रखो। चिह्नों का ध्यान रखो: दो ऋणात्मक का गुणा धनात्मक होता है।',
    ],
  },
  distributeMinus: {
    en: [
      'Distribute the minus sign',
      'The minus sign applies to everything in the parentheses, so every sign inside flips. We get {result}.',
      'A minus sign in front of parentheses means multiply by −1. Each plus becomes a minus and each minus becomes a plus.',
    ],
    es: [
      'Distribuye el signo menos',
      'El signo menos afecta a todo el paréntesis, así que cambian todos los signos de dentro. Queda {result}.',
      'Un menos delante del paréntesis significa multiplicar por −1. Cada más se vuelve menos y cada menos se vuelve más.',
    ],
    zh: [
      '去括号，变符号',
      '括号前是负号，去掉括号后每一项都要变号，得到 {result}。',
      '括号前的负号表示乘 −1，所以加变减，减变加。',
    ],
    hi: [
      'ऋण चिह्न अंदर ले जाएँ',
      'ऋण चिह्न पूरे कोष्ठक पर लागू है, इसलिए अंदर का हर चिह्न बदल जाता है। हमें {result} मिलता है।',
      'कोष्ठक के आगे ऋण चिह्न का मतलब −1 से गुणा है। हर धन, ऋण बन जाता है और हर ऋण, धन।',
    ],
  },
  removeParentheses: {
    en: [
      'Remove the parentheses',
      'Nothing multiplies these parentheses, so we can drop them.',
      'When we only add, the grouping does not matter. Every term keeps its own sign.',
    ],
    es: [
      'Quita los paréntesis',
      'Nada multiplica a estos paréntesis, así que podemos quitarlos.',
      'Cuando solo sumamos, no importa cómo agrupemos. Cada término conserva su signo.',
    ],
    zh: [
      '去掉括号',
      '括号前没有乘数，可以直接去掉。',
      '只做加法时，怎样分组都不影响结果，每一项的符号不变。',
    ],
    hi: [
      'कोष्ठक हटाएँ',
      'इस कोष्ठक से कुछ गुणा नहीं हो रहा, इसलिए इसे हटा सकते हैं।',
      'केवल जोड़ में समूह बनाने से फ़र्क़ नहीं पड़ता। हर पद का चिह्न वही रहता है।',
    ],
  },
  combineLikeTerms: {
    en: [
      'Combine like terms',
      'In {terms}, the terms are the same kind. {coefficients} is {total}, so together they make {result}.',
      'Like terms count the same thing, as 3 apples and 2 apples make 5 apples. We combine the numbers in front and keep the rest.',
    ],
    es: [
      'Reduce términos semejantes',
      'En {terms}, los términos son semejantes. {coefficients} es {total}, así que juntos dan {result}.',
      'Los términos semejantes cuentan lo mismo, como 3 manzanas y 2 manzanas son 5 manzanas. Operamos los números de delante y dejamos el resto igual.',
    ],
    zh: [
      '合并同类项',
      '{terms} 是同类项。{coefficients} 得 {total}，合起来是 {result}。',
      '同类项数的是同一种东西，就像 3 个苹果加 2 个苹果是 5 个苹果。系数相加减，其余部分不变。',
    ],
    hi: [
      'समान पद मिलाएँ',
      '{terms} समान पद हैं। {coefficients} होता है {total}, इसलिए मिलकर ये {result} बनते हैं।',
      'समान पद एक ही चीज़ गिनते हैं, जैसे 3 सेब और 2 सेब मिलकर 5 सेब। आगे की संख्याएँ मिलाते हैं और बाकी वैसा ही रखते हैं।',
    ],
  },
  cancelLikeTerms: {
    en: [
      'These terms cancel',
      '{terms} makes 0, so those terms go away.',
      'The numbers in front give {coefficients}, which is 0, and 0 of anything is nothing.',
    ],
    es: [
      'Estos términos se cancelan',
      '{terms} da 0, así que esos términos desaparecen.',
      'Los números de delante dan {coefficients}, que es 0, y 0 veces algo es nada.',
    ],
    zh: [
      '这些项互相抵消',
      '{terms} 等于 0，所以这些项消去了。',
      '系数是 {coefficients}，结果是 0，而 0 乘任何数都是 0。',
    ],
    hi: [
      'ये पद कट जाते हैं',
      '{terms} से 0 बनता है, इसलिए ये पद हट जाते हैं।',
      'आगे की संख्याएँ {coefficients} देती हैं, जो 0 है, और किसी भी चीज़ का 0 गुना कुछ नहीं होता।',
    ],
  },
} satisfies Record<string, RuleText>;
