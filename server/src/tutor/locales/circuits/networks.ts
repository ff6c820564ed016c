import type { RuleText } from '../rule-text';

export const NETWORK_TEXT = {
  combineSeries: {
    en: [
      'Add the resistors in series',
      'The current goes through the marked resistors one after another, so their resistances add.',
      'Each one makes the single path harder. One resistor with the total does the same job.',
    ],
    es: [
      'Suma las resistencias en serie',
      'La corriente pasa por las resistencias marcadas una tras otra, así que se suman.',
      'Cada una dificulta más el único camino. Una sola resistencia con el total hace lo mismo.',
    ],
    zh: [
      '把串联电阻相加',
      '电流依次通过标出的电阻，所以电阻相加。',
      '只有一条通路，每个电阻都增加阻碍。可以用一个总电阻代替它们。',
    ],
    hi: [
      'श्रेणी के प्रतिरोध जोड़ें',
      'धारा चिह्नित प्रतिरोधों से एक के बाद एक गुज़रती है, इसलिए वे जुड़ते हैं।',
      'हर प्रतिरोध उसी एक रास्ते को कठिन बनाता है। कुल मान का एक प्रतिरोध वही काम करता है।',
    ],
  },
  combineParallel: {
    en: [
      'Add the reciprocals in parallel',
      'The current splits between the marked resistors, so their reciprocals add.',
      'Each branch is one more path for the current. A reciprocal measures how easily a branch conducts.',
    ],
    es: [
      'Suma los inversos en paralelo',
      'La corriente se reparte entre las resistencias marcadas, así que se suman sus inversos.',
      'Cada rama es un camino más para la corriente. El inverso mide con qué facilidad conduce.',
    ],
    zh: [
      '把并联电阻的倒数相加',
      '电流分开通过标出的电阻，所以电阻的倒数相加。',
      '每条支路都多提供一条通路。电阻的倒数表示导电的难易。',
    ],
    hi: [
      'समांतर प्रतिरोधों के व्युत्क्रम जोड़ें',
      'धारा चिह्नित प्रतिरोधों में बँटती है, इसलिए उनके व्युत्क्रम जुड़ते हैं।',
      'हर शाखा धारा का एक और रास्ता है। व्युत्क्रम बताता है कि शाखा से धारा कितनी आसानी से बहती है।',
    ],
  },
  takeReciprocal: {
    en: [
      'Take the reciprocal',
      'That sum is 1 over R, so we turn it upside down to get R.',
      'The result is smaller than the smallest branch, because more paths make it easier for current to flow.',
    ],
    es: [
      'Toma el inverso',
      'Esa suma es 1 entre R, así que la invertimos para obtener R.',
      'El resultado es menor que la rama más pequeña, porque más caminos facilitan el paso de la corriente.',
    ],
    zh: [
      '取倒数',
      '这个和是 R 的倒数，再取倒数就得到 R。',
      '通路越多电流越容易通过，所以结果比最小的支路电阻还小。',
    ],
    hi: [
      'व्युत्क्रम लें',
      'यह योग 1 बटा R है, इसलिए R पाने के लिए इसे उलटते हैं।',
      'परिणाम सबसे छोटी शाखा से भी कम है, क्योंकि अधिक रास्तों से धारा आसानी से बहती है।',
    ],
  },
} satisfies Record<string, RuleText>;
