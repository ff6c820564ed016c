import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const WAVE_TEXT = {
  amplitude: {
    en: [
      'Read the amplitude',
      'The amplitude is the size of the number that multiplies {name}.',
      'It is the distance from the midline to a highest point.',
    ],
    es: [
      'Lee la amplitud',
      'La amplitud es el valor absoluto del número que multiplica a {name}.',
      'Es la distancia de la línea media a un punto máximo.',
    ],
    zh: ['读出振幅', '振幅是 {name} 前面系数的绝对值。', '它是从中线到最高点的距离。'],
    hi: [
      'आयाम पढ़ें',
      'आयाम उस संख्या का परिमाण है जिससे {name} गुणा है।',
      'यह मध्य रेखा से सबसे ऊँचे बिंदु की दूरी है।',
    ],
  },
  period: {
    en: [
      'Find the period',
      'We divide the basic period of {name}, {turn}, by the size of the coefficient of {variable}.',
      'A larger coefficient makes the angle grow faster, so the graph repeats sooner.',
    ],
    es: [
      'Halla el periodo',
      'Dividimos el periodo básico de {name}, {turn}, entre el valor absoluto del coeficiente de {variable}.',
      'Un coeficiente mayor hace crecer más rápido el ángulo, y la gráfica se repite antes.',
    ],
    zh: [
      '求周期',
      '用 {name} 的基本周期 {turn} 除以 {variable} 的系数的绝对值。',
      '系数越大，角变化越快，图象重复得越早。',
    ],
    hi: [
      'आवर्तकाल निकालें',
      '{name} के मूल आवर्तकाल {turn} को {variable} के गुणांक के परिमाण से भाग देते हैं।',
      'बड़ा गुणांक कोण को तेज़ी से बढ़ाता है, इसलिए आलेख जल्दी दोहराता है।',
    ],
  },
  phaseShift: {
    en: [
      'Find the phase shift',
      'The shift is the value of {variable} at which the angle {angle} is 0.',
      'A positive shift moves the graph to the right, and a negative one to the left.',
    ],
    es: [
      'Halla el desfase',
      'El desfase es el valor de {variable} para el que el ángulo {angle} vale 0.',
      'Un desfase positivo mueve la gráfica a la derecha, y uno negativo a la izquierda.',
    ],
    zh: [
      '求水平平移量',
      '平移量就是使角 {angle} 等于 0 的 {variable} 的值。',
      '正数表示图象向右移，负数表示向左移。',
    ],
    hi: [
      'कला विस्थापन निकालें',
      'विस्थापन {variable} का वह मान है जिस पर कोण {angle} शून्य होता है।',
      'धनात्मक विस्थापन आलेख को दाएँ और ऋणात्मक बाएँ खिसकाता है।',
    ],
  },
  verticalShift: {
    en: [
      'Read the vertical shift',
      'It is the number that is added to the {name} term.',
      'The midline of the graph lies at this height.',
    ],
    es: [
      'Lee el desplazamiento vertical',
      'Es el número que se suma al término con {name}.',
      'La línea media de la gráfica está a esa altura.',
    ],
    zh: ['读出竖直平移量', '它是加在 {name} 项后面的数。', '图象的中线就在这个高度。'],
    hi: [
      'ऊर्ध्वाधर विस्थापन पढ़ें',
      'यह वह संख्या है जो {name} वाले पद में जोड़ी गई है।',
      'आलेख की मध्य रेखा इसी ऊँचाई पर होती है।',
    ],
  },
} satisfies Record<string, RuleText>;

export const WAVE_WORDS = {
  amplitude: { en: 'Amplitude', es: 'Amplitud', zh: '振幅', hi: 'आयाम' },
  period: { en: 'Period', es: 'Periodo', zh: '周期', hi: 'आवर्तकाल' },
  phaseShift: { en: 'Phase shift', es: 'Desfase', zh: '水平平移量', hi: 'कला विस्थापन' },
  verticalShift: {
    en: 'Vertical shift (midline)',
    es: 'Desplazamiento vertical (línea media)',
    zh: '竖直平移量（中线）',
    hi: 'ऊर्ध्वाधर विस्थापन (मध्य रेखा)',
  },
} satisfies Record<string, Localized>;
