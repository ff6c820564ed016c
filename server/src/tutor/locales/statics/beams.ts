import type { RuleText } from '../rule-text';

export const BEAM_TEXT = {
  drawBeam: {
    en: [
      'Draw the beam',
      'The loads push down. Support A on the left and support B on the right push up.',
      'The beam does not move, so its forces balance and so do its moments. We ignore its own weight.',
    ],
    es: [
      'Dibuja la viga',
      'Las cargas empujan hacia abajo. El apoyo A, a la izquierda, y el B, a la derecha, empujan hacia arriba.',
      'La viga no se mueve, así que sus fuerzas y sus momentos se equilibran. Ignoramos su propio peso.',
    ],
    zh: [
      '画出梁',
      '荷载向下，左端支座 A 和右端支座 B 向上支撑。',
      '梁保持静止，所以力和力矩都平衡。不计梁的自重。',
    ],
    hi: [
      'बीम बनाएँ',
      'भार नीचे दबाते हैं। बाईं ओर आधार A और दाईं ओर आधार B ऊपर धकेलते हैं।',
      'बीम स्थिर है, इसलिए उसके बल और आघूर्ण संतुलित हैं। उसका अपना भार छोड़ देते हैं।',
    ],
  },
  findMiddle: {
    en: [
      'Locate the middle',
      'This load acts halfway along the beam.',
      'We measure every position from the left support.',
    ],
    es: [
      'Localiza el centro',
      'Esta carga actúa en la mitad de la viga.',
      'Medimos todas las posiciones desde el apoyo izquierdo.',
    ],
    zh: ['找出中点', '这个荷载作用在梁的中点。', '所有位置都从左端支座量起。'],
    hi: ['मध्य बिंदु निकालें', 'यह भार बीम के ठीक बीच में लगता है।', 'हर स्थिति बाएँ आधार से मापते हैं।'],
  },
  measureFromLeft: {
    en: [
      'Measure from the left',
      'This distance was given from the right, so we take it from the span.',
      'We measure every position from the left support.',
    ],
    es: [
      'Mide desde la izquierda',
      'Esta distancia se dio desde la derecha, así que la restamos de la longitud.',
      'Medimos todas las posiciones desde el apoyo izquierdo.',
    ],
    zh: ['改从左端量起', '这个距离是从右端量的，用跨度减去它。', '所有位置都从左端支座量起。'],
    hi: [
      'बाईं ओर से मापें',
      'यह दूरी दाईं ओर से दी है, इसलिए इसे पूरी लंबाई से घटाते हैं।',
      'हर स्थिति बाएँ आधार से मापते हैं।',
    ],
  },
  replaceUniformLoad: {
    en: [
      'Total the uniform load',
      'The load on each unit of length, times the span, gives one equivalent force.',
      'For the reactions, an even load acts like its total placed at its center.',
    ],
    es: [
      'Halla el total de la carga uniforme',
      'La carga por unidad de longitud, por la longitud, da una fuerza equivalente.',
      'Para las reacciones, una carga uniforme actúa como su total puesto en su centro.',
    ],
    zh: [
      '求均布荷载的合力',
      '单位长度的荷载乘跨度，得到一个等效的集中力。',
      '求支座反力时，均布荷载相当于作用在中点的合力。',
    ],
    hi: [
      'एकसमान भार का कुल निकालें',
      'प्रति इकाई लंबाई के भार को लंबाई से गुणा करने पर एक तुल्य बल मिलता है।',
      'प्रतिक्रियाओं के लिए एकसमान भार, बीच में रखे अपने कुल भार जैसा है।',
    ],
  },
  takeMoments: {
    en: [
      'Take moments about A',
      'The moment of the right reaction balances the moments of the loads.',
      'A moment is force times distance. The left reaction acts at A, so it has none.',
    ],
    es: [
      'Toma momentos respecto de A',
      'El momento de la reacción derecha equilibra los momentos de las cargas.',
      'Un momento es fuerza por distancia. La reacción izquierda actúa en A, así que no tiene momento.',
    ],
    zh: [
      '对 A 点取矩',
      '右端反力的力矩与各荷载的力矩平衡。',
      '力矩等于力乘距离。左端反力作用在 A 点，力矩为零。',
    ],
    hi: [
      'A के परितः आघूर्ण लें',
      'दाईं प्रतिक्रिया का आघूर्ण भारों के आघूर्णों को संतुलित करता है।',
      'आघूर्ण, बल गुणा दूरी है। बाईं प्रतिक्रिया A पर है, इसलिए उसका आघूर्ण शून्य है।',
    ],
  },
  divideBySpan: {
    en: [
      'Divide by the span',
      'That leaves the right reaction by itself.',
      'The span is the distance from A to the right reaction.',
    ],
    es: [
      'Divide entre la longitud',
      'Así queda sola la reacción derecha.',
      'La longitud de la viga es la distancia de A a la reacción derecha.',
    ],
    zh: ['除以跨度', '这样就得到右端反力。', '跨度就是右端反力到 A 点的距离。'],
    hi: [
      'लंबाई से भाग दें',
      'इससे दाईं प्रतिक्रिया अकेली बचती है।',
      'बीम की लंबाई ही A से दाईं प्रतिक्रिया की दूरी है।',
    ],
  },
  balanceForces: {
    en: [
      'Balance the vertical forces',
      'The left support carries whatever the right one does not.',
      'The two upward reactions add up to all the downward loads.',
    ],
    es: [
      'Equilibra las fuerzas verticales',
      'El apoyo izquierdo soporta lo que no soporta el derecho.',
      'Las dos reacciones hacia arriba suman todas las cargas hacia abajo.',
    ],
    zh: [
      '竖直方向受力平衡',
      '右端支座没有承担的部分由左端支座承担。',
      '两个向上的反力之和等于全部向下的荷载。',
    ],
    hi: [
      'ऊर्ध्वाधर बल संतुलित करें',
      'जो भार दायाँ आधार नहीं उठाता, उसे बायाँ उठाता है।',
      'ऊपर की दोनों प्रतिक्रियाओं का योग नीचे के सभी भारों के बराबर है।',
    ],
  },
  showReactions: {
    en: [
      'Mark the reactions',
      'Here are both reactions on the beam.',
      'The support nearer to a load carries more of it.',
    ],
    es: [
      'Marca las reacciones',
      'Aquí están las dos reacciones sobre la viga.',
      'El apoyo más cercano a una carga soporta más parte de ella.',
    ],
    zh: ['标出支座反力', '两个支座反力已标在梁上。', '离荷载越近的支座承担得越多。'],
    hi: [
      'प्रतिक्रियाएँ अंकित करें',
      'बीम पर दोनों प्रतिक्रियाएँ ये हैं।',
      'जो आधार भार के पास है, वह उसका अधिक हिस्सा उठाता है।',
    ],
  },
} satisfies Record<string, RuleText>;
