import type { RuleText } from '../rule-text';

export const SYSTEM_SOLUTION_TEXT = {
  inconsistent: {
    en: [
      'Draw the conclusion',
      'The unknowns are gone and {relation} is false. So the system has no solution.',
      'The equations contradict each other, like parallel lines that never meet.',
    ],
    es: [
      'Saca la conclusión',
      'Las incógnitas desaparecieron y {relation} es falso. El sistema no tiene solución.',
      'Las ecuaciones se contradicen, como rectas paralelas que nunca se cortan.',
    ],
    zh: [
      '得出结论',
      '未知数都消去了，而 {relation} 不成立，所以方程组无解。',
      '这些方程互相矛盾，就像永不相交的平行线。',
    ],
    hi: [
      'निष्कर्ष निकालें',
      'अज्ञात हट गए और {relation} गलत है। इसलिए निकाय का कोई हल नहीं है।',
      'समीकरण एक-दूसरे का खंडन करते हैं, जैसे समांतर रेखाएँ जो कभी नहीं मिलतीं।',
    ],
  },
  stateSolution: {
    en: [
      'Write the solution',
      'These values make all the equations true at once.',
      'On a graph, a solution is a point where the graphs of the equations meet.',
    ],
    es: [
      'Escribe la solución',
      'Estos valores cumplen todas las ecuaciones a la vez.',
      'En una gráfica, una solución es un punto donde se cortan las gráficas de las ecuaciones.',
    ],
    zh: ['写出解', '这些值同时满足所有方程。', '在图上，解就是各方程图象的交点。'],
    hi: [
      'हल लिखें',
      'ये मान सभी समीकरणों को एक साथ सही करते हैं।',
      'आलेख में हल वह बिंदु है जहाँ समीकरणों के आलेख मिलते हैं।',
    ],
  },
  checkSolution: {
    en: [
      'Check in every equation',
      'We put in {values}. Every equation comes out true.',
      'Values that fit only some of the equations do not solve the system.',
    ],
    es: [
      'Comprueba en cada ecuación',
      'Sustituimos {values}. Todas las ecuaciones se cumplen.',
      'Los valores que solo cumplen algunas ecuaciones no resuelven el sistema.',
    ],
    zh: [
      '代入每个方程检验',
      '代入 {values}，每个方程都成立。',
      '只满足部分方程的值不是方程组的解。',
    ],
    hi: [
      'हर समीकरण में जाँचें',
      '{values} रखते हैं। हर समीकरण सही निकलता है।',
      'जो मान केवल कुछ समीकरणों में सही बैठें, वे निकाय के हल नहीं हैं।',
    ],
  },
  readIntersection: {
    en: [
      'Graph both lines',
      'The lines cross at one point, and its coordinates are the solution.',
      "A point on a line fits that line's equation. The crossing point fits both.",
    ],
    es: [
      'Grafica las dos rectas',
      'Las rectas se cortan en un punto, y sus coordenadas son la solución.',
      'Un punto de una recta cumple su ecuación. El punto de corte cumple las dos.',
    ],
    zh: [
      '画出两条直线',
      '两条直线交于一点，交点的坐标就是解。',
      '直线上的点满足它的方程，交点同时满足两个方程。',
    ],
    hi: [
      'दोनों रेखाएँ खींचें',
      'रेखाएँ एक बिंदु पर कटती हैं, और उसके निर्देशांक ही हल हैं।',
      'रेखा का हर बिंदु उसके समीकरण को संतुष्ट करता है। प्रतिच्छेद बिंदु दोनों को करता है।',
    ],
  },
  dependent: {
    en: [
      'Describe all solutions',
      'No equation is left to fix {variables}, so the system has infinitely many solutions.',
      'Choose any number for each free variable. These equations then give the other values.',
    ],
    es: [
      'Describe todas las soluciones',
      'No queda ninguna ecuación que fije {variables}, así que el sistema tiene infinitas soluciones.',
      'Elige cualquier número para cada variable libre. Estas ecuaciones dan los demás valores.',
    ],
    zh: [
      '写出所有的解',
      '没有方程能确定 {variables}，所以方程组有无数个解。',
      '自由变量可以取任何数，再由这些式子求出其他未知数。',
    ],
    hi: [
      'सभी हल लिखें',
      '{variables} को तय करने वाला कोई समीकरण नहीं बचा, इसलिए निकाय के अनंत हल हैं।',
      'हर स्वतंत्र चर के लिए कोई भी संख्या चुनें। फिर इन समीकरणों से बाकी मान मिलते हैं।',
    ],
  },
  chooseFreeValues: {
    en: [
      'Choose {freeValues}',
      'This choice gives the solution {values}.',
      'Every choice for the free variables gives another solution.',
    ],
    es: [
      'Elige {freeValues}',
      'Esta elección da la solución {values}.',
      'Cada elección de las variables libres da otra solución.',
    ],
    zh: ['取 {freeValues}', '这样得到一组解 {values}。', '自由变量每取一组值，就得到一组解。'],
    hi: ['{freeValues} चुनें', 'इससे हल {values} मिलता है।', 'स्वतंत्र चरों के हर चुनाव से एक और हल मिलता है।'],
  },
  writeVectors: {
    en: [
      'Write the solution with vectors',
      'The constants form one vector, and the coefficients of each free variable, if there is one, form another.',
      'The first vector is one solution. Adding multiples of the others gives all the rest.',
    ],
    es: [
      'Escribe la solución con vectores',
      'Las constantes forman un vector, y los coeficientes de cada variable libre, si la hay, forman otro.',
      'El primer vector es una solución. Al sumar múltiplos de los demás se obtienen todas.',
    ],
    zh: [
      '用向量写出解',
      '常数组成一个向量；如果有自由变量，每个自由变量的系数各组成一个向量。',
      '第一个向量是一个特解，加上其余向量的倍数就得到所有解。',
    ],
    hi: [
      'हल को सदिशों में लिखें',
      'अचर पदों से एक सदिश बनता है, और यदि कोई मुक्त चर हो तो उसके गुणांकों से दूसरा।',
      'पहला सदिश एक हल है। बाकी सदिशों के गुणज जोड़ने से सभी हल मिलते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
