import type { RuleText } from '../rule-text';

export const MENTAL_ADDITION_TEXT = {
  makeTen: {
    en: [
      'Make a ten',
      'We split the smaller number, so that one part fills up a ten: {result}.',
      'It is easy to add on to a full ten.',
    ],
    es: [
      'Completa una decena',
      'Separamos el número menor para que una parte complete la decena: {result}.',
      'Es fácil sumar a una decena completa.',
    ],
    zh: ['先凑十', '把较小的数拆开，用一部分凑成整十：{result}。', '整十数再加一个数很容易。'],
    hi: [
      'दहाई पूरी करें',
      'छोटी संख्या को ऐसे तोड़ते हैं कि एक हिस्सा दहाई पूरी कर दे: {result}।',
      'पूरी दहाई में जोड़ना आसान होता है।',
    ],
  },
  useDouble: {
    en: [
      'Find a double',
      'We split the larger number, so that the smaller one is there twice: {result}.',
      'Doubles are easy to remember. Then only the rest is left to add.',
    ],
    es: [
      'Busca un doble',
      'Separamos el número mayor para que el menor aparezca dos veces: {result}.',
      'Los dobles son fáciles de recordar. Luego solo falta sumar el resto.',
    ],
    zh: [
      '找两个相同的数',
      '把较大的数拆开，让较小的数出现两次：{result}。',
      '两个相同的数相加很好记，再加上剩下的就行。',
    ],
    hi: [
      'दुगुना खोजें',
      'बड़ी संख्या को ऐसे तोड़ते हैं कि छोटी संख्या दो बार आए: {result}।',
      'दुगुने आसानी से याद रहते हैं। फिर बस बचा हुआ जोड़ना है।',
    ],
  },
  splitByPlace: {
    en: [
      'Break the numbers apart',
      'We put the parts with the same place together: {result}.',
      'We can add in any order, so tens go with tens and ones go with ones.',
    ],
    es: [
      'Descompón los números',
      'Juntamos las partes de la misma posición: {result}.',
      'Podemos sumar en cualquier orden: decenas con decenas y unidades con unidades.',
    ],
    zh: [
      '按数位拆开',
      '把相同数位的部分放在一起：{result}。',
      '加法的顺序可以改变，所以整十数和整十数相加，个位和个位相加。',
    ],
    hi: [
      'संख्याओं को तोड़ें',
      'एक ही स्थान वाले हिस्सों को साथ रखते हैं: {result}।',
      'जोड़ किसी भी क्रम में हो सकता है, इसलिए दहाई दहाई के साथ और इकाई इकाई के साथ जुड़ती है।',
    ],
  },
} satisfies Record<string, RuleText>;
