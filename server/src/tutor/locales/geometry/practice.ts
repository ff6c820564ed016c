import type { Localized } from '../../learner';

export const GEOMETRY_PRACTICE = {
  perimeter: {
    en: 'Find the perimeter of a rectangle with length {a} cm and width {b} cm.',
    es: 'Halla el perímetro de un rectángulo de {a} cm de largo y {b} cm de ancho.',
    zh: '长方形的长是 {a} cm，宽是 {b} cm，求周长。',
    hi: 'एक आयत की लंबाई {a} cm और चौड़ाई {b} cm है। उसका परिमाप ज्ञात कीजिए।',
  },
  area: {
    en: 'Find the area of a rectangle with length {a} cm and width {b} cm.',
    es: 'Halla el área de un rectángulo de {a} cm de largo y {b} cm de ancho.',
    zh: '长方形的长是 {a} cm，宽是 {b} cm，求面积。',
    hi: 'एक आयत की लंबाई {a} cm और चौड़ाई {b} cm है। उसका क्षेत्रफल ज्ञात कीजिए।',
  },
  volume: {
    en: 'Find the volume of a box with length {a} cm, width {b} cm and height {c} cm.',
    es: 'Halla el volumen de una caja de {a} cm de largo, {b} cm de ancho y {c} cm de alto.',
    zh: '长方体的长是 {a} cm，宽是 {b} cm，高是 {c} cm，求体积。',
    hi: 'एक घनाभ की लंबाई {a} cm, चौड़ाई {b} cm और ऊँचाई {c} cm है। उसका आयतन ज्ञात कीजिए।',
  },
  angles: {
    en: 'Two angles of a triangle are {a}° and {b}°. Find the third angle.',
    es: 'Dos ángulos de un triángulo miden {a}° y {b}°. Halla el tercer ángulo.',
    zh: '三角形的两个角是 {a}° 和 {b}°，求第三个角。',
    hi: 'एक त्रिभुज के दो कोण {a}° और {b}° हैं। तीसरा कोण ज्ञात कीजिए।',
  },
  hypotenuse: {
    en: 'Find the hypotenuse of a right triangle with legs {a} and {b}.',
    es: 'Halla la hipotenusa de un triángulo rectángulo con catetos {a} y {b}.',
    zh: '直角三角形的直角边是 {a} 和 {b}，求斜边。',
    hi: 'एक समकोण त्रिभुज की भुजाएँ {a} और {b} हैं। उसका कर्ण ज्ञात कीजिए।',
  },
  slope: {
    en: 'Find the slope of the line through {a} and {b}.',
    es: 'Halla la pendiente de la recta que pasa por {a} y {b}.',
    zh: '求经过点 {a} 和 {b} 的直线的斜率。',
    hi: '{a} और {b} से गुज़रने वाली रेखा की ढाल ज्ञात कीजिए।',
  },
  distance: {
    en: 'Find the distance between {a} and {b}.',
    es: 'Halla la distancia entre {a} y {b}.',
    zh: '求点 {a} 和 {b} 之间的距离。',
    hi: '{a} और {b} के बीच की दूरी ज्ञात कीजिए।',
  },
} satisfies Record<string, Localized>;
