import type { RuleText } from '../rule-text';

export const SIGNED_AREA_TEXT = {
  drawRegion: {
    en: [
      'Draw the region',
      'The integral is the area between the graph and the axis, where area below the axis counts as negative.',
      'When the region is made of familiar figures, their area formulas give the integral with no antiderivative.',
    ],
    es: [
      'Dibuja la región',
      'La integral es el área entre la gráfica y el eje, y el área bajo el eje cuenta como negativa.',
      'Si la región está formada por figuras conocidas, sus fórmulas de área dan la integral sin buscar una antiderivada.',
    ],
    zh: [
      '画出区域',
      '这个积分是图像与横轴之间的面积，横轴下方的面积记为负。',
      '区域由熟悉的图形组成时，用面积公式就能求出积分，不必求原函数。',
    ],
    hi: [
      'क्षेत्र बनाएँ',
      'समाकल आलेख और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का क्षेत्रफल ऋणात्मक गिना जाता है।',
      'जब क्षेत्र परिचित आकृतियों से बना हो, तो उनके क्षेत्रफल के सूत्रों से बिना प्रतिअवकलज के समाकल मिल जाता है।',
    ],
  },
  rectangle: {
    en: [
      'Find the area of the rectangle',
      'From {lower} to {upper} the region is a rectangle, with the signed area {value}.',
      "A rectangle's area is its width times its height.",
    ],
    es: [
      'Halla el área del rectángulo',
      'De {lower} a {upper} la región es un rectángulo, con área con signo {value}.',
      'El área de un rectángulo es su base por su altura.',
    ],
    zh: [
      '求矩形的面积',
      '从 {lower} 到 {upper}，区域是一个矩形，带符号的面积是 {value}。',
      '矩形的面积等于宽乘高。',
    ],
    hi: [
      'आयत का क्षेत्रफल निकालें',
      '{lower} से {upper} तक क्षेत्र एक आयत है, जिसका चिह्न सहित क्षेत्रफल {value} है।',
      'आयत का क्षेत्रफल चौड़ाई और ऊँचाई का गुणनफल होता है।',
    ],
  },
  triangle: {
    en: [
      'Find the area of the triangle',
      'From {lower} to {upper} the region is a triangle, with the signed area {value}.',
      "A triangle's area is half its base times its height.",
    ],
    es: [
      'Halla el área del triángulo',
      'De {lower} a {upper} la región es un triángulo, con área con signo {value}.',
      'El área de un triángulo es la mitad de su base por su altura.',
    ],
    zh: [
      '求三角形的面积',
      '从 {lower} 到 {upper}，区域是一个三角形，带符号的面积是 {value}。',
      '三角形的面积等于底乘高的一半。',
    ],
    hi: [
      'त्रिभुज का क्षेत्रफल निकालें',
      '{lower} से {upper} तक क्षेत्र एक त्रिभुज है, जिसका चिह्न सहित क्षेत्रफल {value} है।',
      'त्रिभुज का क्षेत्रफल आधार और ऊँचाई के गुणनफल का आधा होता है।',
    ],
  },
  trapezoid: {
    en: [
      'Find the area of the trapezoid',
      'From {lower} to {upper} the region is a trapezoid, with the signed area {value}.',
      "A trapezoid's area is half its width times the sum of its parallel sides.",
    ],
    es: [
      'Halla el área del trapecio',
      'De {lower} a {upper} la región es un trapecio, con área con signo {value}.',
      'El área de un trapecio es la mitad de su ancho por la suma de sus lados paralelos.',
    ],
    zh: [
      '求梯形的面积',
      '从 {lower} 到 {upper}，区域是一个梯形，带符号的面积是 {value}。',
      '梯形的面积等于两底之和乘高的一半。',
    ],
    hi: [
      'समलंब का क्षेत्रफल निकालें',
      '{lower} से {upper} तक क्षेत्र एक समलंब है, जिसका चिह्न सहित क्षेत्रफल {value} है।',
      'समलंब का क्षेत्रफल चौड़ाई और समांतर भुजाओं के योग के गुणनफल का आधा होता है।',
    ],
  },
  semicircle: {
    en: [
      'Find the area of the semicircle',
      'From {lower} to {upper} the region is a semicircle, with the signed area {value}.',
      'The root describes half of a circle, and a factor in front scales its area.',
    ],
    es: [
      'Halla el área del semicírculo',
      'De {lower} a {upper} la región es un semicírculo, con área con signo {value}.',
      'La raíz describe media circunferencia, y un factor delante multiplica su área.',
    ],
    zh: [
      '求半圆的面积',
      '从 {lower} 到 {upper}，区域是一个半圆，带符号的面积是 {value}。',
      '根式表示半个圆，前面的系数使面积按比例变化。',
    ],
    hi: [
      'अर्धवृत्त का क्षेत्रफल निकालें',
      '{lower} से {upper} तक क्षेत्र एक अर्धवृत्त है, जिसका चिह्न सहित क्षेत्रफल {value} है।',
      'मूल आधे वृत्त को दर्शाता है, और आगे लगा गुणक उसके क्षेत्रफल को गुणा कर देता है।',
    ],
  },
  quarterCircle: {
    en: [
      'Find the area of the quarter circle',
      'From {lower} to {upper} the region is a quarter circle, with the signed area {value}.',
      'The bounds cover one radius of the circle that the root describes, and a factor in front scales the area.',
    ],
    es: [
      'Halla el área del cuarto de círculo',
      'De {lower} a {upper} la región es un cuarto de círculo, con área con signo {value}.',
      'Los límites abarcan un radio del círculo que describe la raíz, y un factor delante multiplica el área.',
    ],
    zh: [
      '求四分之一圆的面积',
      '从 {lower} 到 {upper}，区域是一个四分之一圆，带符号的面积是 {value}。',
      '积分区间正好是根式所表示的圆的一条半径，前面的系数使面积按比例变化。',
    ],
    hi: [
      'चौथाई वृत्त का क्षेत्रफल निकालें',
      '{lower} से {upper} तक क्षेत्र एक चौथाई वृत्त है, जिसका चिह्न सहित क्षेत्रफल {value} है।',
      'सीमाएँ मूल से बने वृत्त की एक त्रिज्या को ढकती हैं, और आगे लगा गुणक क्षेत्रफल को गुणा कर देता है।',
    ],
  },
  addAreas: {
    en: [
      'Add the signed areas',
      'We add the areas, each with its sign.',
      'The figures together make up the whole integral.',
    ],
    es: [
      'Suma las áreas con signo',
      'Sumamos las áreas, cada una con su signo.',
      'Las figuras juntas forman toda la integral.',
    ],
    zh: ['把带符号的面积相加', '把各个面积连同符号相加。', '这些图形合起来就是整个积分。'],
    hi: [
      'चिह्न सहित क्षेत्रफल जोड़ें',
      'हर क्षेत्रफल को उसके चिह्न के साथ जोड़ते हैं।',
      'सभी आकृतियाँ मिलकर पूरा समाकल बनाती हैं।',
    ],
  },
  readArea: {
    en: [
      'Read off the integral',
      'The integral equals this signed area.',
      'The region is a single figure, so nothing is left to add.',
    ],
    es: [
      'Lee la integral',
      'La integral es igual a esta área con signo.',
      'La región es una sola figura, así que no queda nada por sumar.',
    ],
    zh: ['得出积分', '积分就等于这个带符号的面积。', '区域只有一个图形，不需要再相加。'],
    hi: [
      'समाकल का मान पढ़ें',
      'समाकल इसी चिह्न सहित क्षेत्रफल के बराबर है।',
      'क्षेत्र में एक ही आकृति है, इसलिए कुछ और नहीं जोड़ना।',
    ],
  },
} satisfies Record<string, RuleText>;
