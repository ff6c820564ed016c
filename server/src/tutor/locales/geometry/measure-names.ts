import type { Localized } from '../../learner';

export const MEASURE_NAMES = {
  length: { en: 'length', es: 'largo', zh: '长', hi: 'लंबाई' },
  width: { en: 'width', es: 'ancho', zh: '宽', hi: 'चौड़ाई' },
  height: { en: 'height', es: 'altura', zh: '高', hi: 'ऊँचाई' },
  base: { en: 'base', es: 'base', zh: '底', hi: 'आधार' },
  side: { en: 'side', es: 'lado', zh: '边长', hi: 'भुजा' },
  leg: { en: 'leg', es: 'cateto', zh: '直角边', hi: 'समकोण वाली भुजा' },
  hypotenuse: { en: 'hypotenuse', es: 'hipotenusa', zh: '斜边', hi: 'कर्ण' },
  radius: { en: 'radius', es: 'radio', zh: '半径', hi: 'त्रिज्या' },
  diameter: { en: 'diameter', es: 'diámetro', zh: '直径', hi: 'व्यास' },
  diagonal: { en: 'diagonal', es: 'diagonal', zh: '对角线', hi: 'विकर्ण' },
  apothem: { en: 'apothem', es: 'apotema', zh: '边心距', hi: 'अंतःत्रिज्या' },
  slantHeight: { en: 'slant height', es: 'generatriz', zh: '母线', hi: 'तिर्यक ऊँचाई' },
  perimeter: { en: 'perimeter', es: 'perímetro', zh: '周长', hi: 'परिमाप' },
  circumference: { en: 'circumference', es: 'circunferencia', zh: '周长', hi: 'परिधि' },
  area: { en: 'area', es: 'área', zh: '面积', hi: 'क्षेत्रफल' },
  surfaceArea: { en: 'surface area', es: 'área total', zh: '表面积', hi: 'पृष्ठीय क्षेत्रफल' },
  lateralArea: { en: 'lateral area', es: 'área lateral', zh: '侧面积', hi: 'वक्र पृष्ठीय क्षेत्रफल' },
  arcLength: { en: 'arc length', es: 'longitud del arco', zh: '弧长', hi: 'चाप की लंबाई' },
  angle: { en: 'central angle', es: 'ángulo central', zh: '圆心角', hi: 'केंद्रीय कोण' },
  baseArea: { en: 'area of the base', es: 'área de la base', zh: '底面积', hi: 'आधार का क्षेत्रफल' },
  volume: { en: 'volume', es: 'volumen', zh: '体积', hi: 'आयतन' },
} satisfies Record<string, Localized>;

/** Explains one letter of a formula. */
export const LEGEND_ENTRY: Localized = {
  en: '{symbol} is the {name}',
  es: '{symbol} indica {name}',
  zh: '{symbol} 表示{name}',
  hi: '{symbol} {name} है',
};
