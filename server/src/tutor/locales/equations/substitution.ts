import type { RuleText } from '../rule-text';

export const SUBSTITUTION_TEXT = {
  substituteVariable: {
    en: [
      'Let {name} stand for {expression}',
      'With {name} in place of {expression}, this becomes an equation that we know how to solve.',
      'We solve for the new letter first, and then go back to the original one.',
    ],
    es: [
      'Llama {name} a {expression}',
      'Con {name} en lugar de {expression}, queda una ecuación que sabemos resolver.',
      'Primero hallamos la letra nueva y después volvemos a la original.',
    ],
    zh: [
      '设 {name} 等于 {expression}',
      '用 {name} 代替 {expression}，就变成了我们会解的方程。',
      '先求出新的未知数，再换回原来的未知数。',
    ],
    hi: [
      '{expression} को {name} मानें',
      '{expression} की जगह {name} रखने पर ऐसा समीकरण बनता है जिसे हम हल करना जानते हैं।',
      'पहले नए अक्षर का मान निकालते हैं, फिर मूल चर पर लौटते हैं।',
    ],
  },
  substituteBack: {
    en: [
      'Go back to {variable}',
      '{name} stood for {expression}, so we put that back.',
      'The question asks for the original unknown, so each value gives one more equation to solve.',
    ],
    es: [
      'Vuelve a {variable}',
      '{name} representaba {expression}, así que lo volvemos a poner.',
      'La pregunta pide la incógnita original, así que cada valor da otra ecuación por resolver.',
    ],
    zh: [
      '换回 {variable}',
      '{name} 代表的是 {expression}，现在把它换回来。',
      '题目求的是原来的未知数，所以每个值还要再解一个方程。',
    ],
    hi: [
      '{variable} पर लौटें',
      '{name} का अर्थ {expression} था, इसलिए उसे वापस रखते हैं।',
      'सवाल मूल अज्ञात पूछता है, इसलिए हर मान से एक और समीकरण मिलता है।',
    ],
  },
  substituteValues: {
    en: [
      'Put in the known values',
      'We replace each letter with its value: {values}.',
      'A letter holds the place of a number. Once we know the number, we can write it there.',
    ],
    es: [
      'Sustituye los valores conocidos',
      'Cambiamos cada letra por su valor: {values}.',
      'Una letra guarda el lugar de un número. Cuando lo conocemos, lo escribimos ahí.',
    ],
    zh: [
      '代入已知的值',
      '把字母换成它的值：{values}。',
      '字母代表一个数。知道了这个数，就可以把它写进去。',
    ],
    hi: [
      'ज्ञात मान रखें',
      'हर अक्षर की जगह उसका मान रखते हैं: {values}।',
      'अक्षर किसी संख्या की जगह होता है। संख्या पता हो, तो उसे वहाँ लिख सकते हैं।',
    ],
  },
  isSolution: {
    en: [
      'Compare the sides',
      'This is true, so yes, it is a solution.',
      'A solution is a value that makes every statement of the problem true.',
    ],
    es: [
      'Compara los lados',
      'Esto es verdadero, así que sí es una solución.',
      'Una solución es un valor que hace verdadero cada enunciado del problema.',
    ],
    zh: ['比较两边', '式子成立，所以它是解。', '能使题目中每个式子都成立的值，才是解。'],
    hi: [
      'पक्षों की तुलना करें',
      'यह सही है, इसलिए हाँ, यह हल है।',
      'हल वह मान है जिससे सवाल का हर कथन सही हो जाए।',
    ],
  },
  isNotSolution: {
    en: [
      'Compare the sides',
      '{statement} is false, so no, it is not a solution.',
      'A solution must make every statement of the problem true.',
    ],
    es: [
      'Compara los lados',
      '{statement} es falso, así que no es una solución.',
      'Una solución debe hacer verdadero cada enunciado del problema.',
    ],
    zh: ['比较两边', '{statement} 不成立，所以它不是解。', '解必须使题目中每个式子都成立。'],
    hi: [
      'पक्षों की तुलना करें',
      '{statement} गलत है, इसलिए यह हल नहीं है।',
      'हल से सवाल का हर कथन सही होना चाहिए।',
    ],
  },
} satisfies Record<string, RuleText>;
