import type { RuleText } from '../rule-text';

export const TANGENT_TEXT = {
  planTangent: {
    en: [
      'Differentiate to get the slope',
      'The slope of the tangent is the derivative at the point, so we differentiate first.',
      'A line needs a point and a slope. The function gives the point, and its derivative gives the slope.',
    ],
    es: [
      'Deriva para hallar la pendiente',
      'La pendiente de la tangente es la derivada en el punto, así que primero derivamos.',
      'Una recta necesita un punto y una pendiente. La función da el punto y su derivada da la pendiente.',
    ],
    zh: [
      '求导得斜率',
      '切线的斜率就是该点的导数，所以先求导。',
      '确定直线需要一个点和斜率。函数给出点，导数给出斜率。',
    ],
    hi: [
      'ढाल के लिए अवकलन करें',
      'स्पर्श रेखा की ढाल उस बिंदु पर अवकलज है, इसलिए पहले अवकलन करते हैं।',
      'रेखा के लिए एक बिंदु और ढाल चाहिए। बिंदु फलन से मिलता है और ढाल उसके अवकलज से।',
    ],
  },
  findPoint: {
    en: [
      'Find the point on the curve',
      'The original function gives the height {height}, so the line touches the curve at ({position}, {height}).',
      'The derivative gives the slope of the tangent, but the point comes from the function itself.',
    ],
    es: [
      'Halla el punto de la curva',
      'La función original da la altura {height}, así que la recta toca la curva en ({position}, {height}).',
      'La derivada da la pendiente de la tangente, pero el punto sale de la propia función.',
    ],
    zh: [
      '求切点',
      '代入原函数得 {height}，所以切点是 ({position}, {height})。',
      '斜率由导数给出，切点要用原函数来求。',
    ],
    hi: [
      'वक्र पर बिंदु निकालें',
      'मूल फलन से ऊँचाई {height} मिलती है, इसलिए रेखा वक्र को ({position}, {height}) पर छूती है।',
      'ढाल अवकलज से मिलती है, पर बिंदु फलन से ही मिलता है।',
    ],
  },
  usePointSlope: {
    en: [
      'Use the point-slope form',
      'The tangent passes through ({position}, {height}) with slope {slope}.',
      'The line through (a, b) with slope m is y − b = m(x − a).',
    ],
    es: [
      'Usa la forma punto-pendiente',
      'La tangente pasa por ({position}, {height}) con pendiente {slope}.',
      'La recta que pasa por (a, b) con pendiente m es y − b = m(x − a).',
    ],
    zh: [
      '用点斜式',
      '切线过点 ({position}, {height})，斜率为 {slope}。',
      '过点 (a, b)、斜率为 m 的直线是 y − b = m(x − a)。',
    ],
    hi: [
      'बिंदु-ढाल रूप लिखें',
      'स्पर्श रेखा ({position}, {height}) से गुज़रती है और उसकी ढाल {slope} है।',
      '(a, b) से गुज़रने वाली ढाल m की रेखा y − b = m(x − a) है।',
    ],
  },
  solveForY: {
    en: [
      'Solve for y',
      'We multiply out and get y on its own. The dashed line is the tangent.',
      'Close to the point, the curve and its tangent are almost the same.',
    ],
    es: [
      'Despeja y',
      'Multiplicamos y dejamos y sola. La recta discontinua es la tangente.',
      'Cerca del punto, la curva y su tangente casi coinciden.',
    ],
    zh: [
      '解出 y',
      '去括号，把 y 单独留在左边。图中的虚线就是切线。',
      '在切点附近，曲线和切线几乎重合。',
    ],
    hi: [
      'y के लिए हल करें',
      'कोष्ठक खोलकर y को अकेला करते हैं। बिंदुदार रेखा स्पर्श रेखा है।',
      'उस बिंदु के पास वक्र और स्पर्श रेखा लगभग एक जैसे होते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
