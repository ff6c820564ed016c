import type { RuleText } from '../rule-text';

export const TEMPERATURE_TEXT = {
  fahrenheitToCelsius: {
    en: [
      'Use the Celsius formula',
      'To get Celsius we subtract 32, multiply by 5 and divide by 9. We start from {temperature} °F.',
      'Water freezes at 32 °F and 0 °C, and 9 Fahrenheit degrees span 5 Celsius degrees.',
    ],
    es: [
      'Usa la fórmula de Celsius',
      'Para pasar a Celsius restamos 32, multiplicamos por 5 y dividimos entre 9. Partimos de {temperature} °F.',
      'El agua se congela a 32 °F y 0 °C, y 9 grados Fahrenheit abarcan 5 grados Celsius.',
    ],
    zh: [
      '用摄氏度公式',
      '换成摄氏度要先减 32，再乘 5、除以 9。代入 {temperature} °F。',
      '水的冰点是 32 °F，也就是 0 °C，9 个华氏度相当于 5 个摄氏度。',
    ],
    hi: [
      'सेल्सियस का सूत्र लगाएँ',
      'सेल्सियस के लिए 32 घटाकर 5 से गुणा और 9 से भाग करते हैं। हम {temperature} °F रखते हैं।',
      'पानी 32 °F यानी 0 °C पर जमता है, और 9 फ़ारेनहाइट डिग्री 5 सेल्सियस डिग्री के बराबर हैं।',
    ],
  },
  celsiusToFahrenheit: {
    en: [
      'Use the Fahrenheit formula',
      'To get Fahrenheit we multiply by 9, divide by 5 and add 32. We start from {temperature} °C.',
      '5 Celsius degrees span 9 Fahrenheit degrees, and water freezes at 0 °C, which is 32 °F.',
    ],
    es: [
      'Usa la fórmula de Fahrenheit',
      'Para pasar a Fahrenheit multiplicamos por 9, dividimos entre 5 y sumamos 32. Partimos de {temperature} °C.',
      '5 grados Celsius abarcan 9 grados Fahrenheit, y el agua se congela a 0 °C, que son 32 °F.',
    ],
    zh: [
      '用华氏度公式',
      '换成华氏度要先乘 9、除以 5，再加 32。代入 {temperature} °C。',
      '5 个摄氏度相当于 9 个华氏度，水的冰点是 0 °C，也就是 32 °F。',
    ],
    hi: [
      'फ़ारेनहाइट का सूत्र लगाएँ',
      'फ़ारेनहाइट के लिए 9 से गुणा, 5 से भाग करके 32 जोड़ते हैं। हम {temperature} °C रखते हैं।',
      '5 सेल्सियस डिग्री 9 फ़ारेनहाइट डिग्री के बराबर हैं, और पानी 0 °C यानी 32 °F पर जमता है।',
    ],
  },
  celsiusToKelvin: {
    en: [
      'Shift to kelvins',
      'To get kelvins we add 273.15 to {temperature} °C.',
      'Both scales have steps of the same size, but the Kelvin scale starts at absolute zero, −273.15 °C.',
    ],
    es: [
      'Pasa a kelvin',
      'Para obtener kelvin sumamos 273.15 a {temperature} °C.',
      'Las dos escalas tienen pasos iguales, pero la Kelvin empieza en el cero absoluto, −273.15 °C.',
    ],
    zh: [
      '换成开尔文',
      '把 {temperature} °C 加上 273.15 就是开尔文温度。',
      '两种温标每一度的大小相同，但开尔文从绝对零度 −273.15 °C 算起。',
    ],
    hi: [
      'केल्विन में बदलें',
      'केल्विन के लिए {temperature} °C में 273.15 जोड़ते हैं।',
      'दोनों पैमानों के खाने बराबर हैं, पर केल्विन परम शून्य यानी −273.15 °C से शुरू होता है।',
    ],
  },
  kelvinToCelsius: {
    en: [
      'Shift to Celsius',
      'To get Celsius we subtract 273.15 from {temperature} K.',
      'Both scales have steps of the same size, and 0 °C is 273.15 K.',
    ],
    es: [
      'Pasa a Celsius',
      'Para obtener Celsius restamos 273.15 a {temperature} K.',
      'Las dos escalas tienen pasos iguales, y 0 °C son 273.15 K.',
    ],
    zh: [
      '换成摄氏度',
      '把 {temperature} K 减去 273.15 就是摄氏温度。',
      '两种温标每一度的大小相同，0 °C 就是 273.15 K。',
    ],
    hi: [
      'सेल्सियस में बदलें',
      'सेल्सियस के लिए {temperature} K में से 273.15 घटाते हैं।',
      'दोनों पैमानों के खाने बराबर हैं, और 0 °C का मतलब 273.15 K है।',
    ],
  },
  fahrenheitToKelvin: {
    en: [
      'Use the Kelvin formula',
      'To get kelvins we add 459.67 to {temperature} °F, multiply by 5 and divide by 9.',
      'Absolute zero is −459.67 °F, and 9 Fahrenheit degrees span 5 kelvins.',
    ],
    es: [
      'Usa la fórmula de Kelvin',
      'Para obtener kelvin sumamos 459.67 a {temperature} °F, multiplicamos por 5 y dividimos entre 9.',
      'El cero absoluto es −459.67 °F, y 9 grados Fahrenheit abarcan 5 kelvin.',
    ],
    zh: [
      '用开尔文公式',
      '把 {temperature} °F 加上 459.67，再乘 5、除以 9。',
      '绝对零度是 −459.67 °F，9 个华氏度相当于 5 开尔文。',
    ],
    hi: [
      'केल्विन का सूत्र लगाएँ',
      '{temperature} °F में 459.67 जोड़कर 5 से गुणा और 9 से भाग करते हैं।',
      'परम शून्य −459.67 °F है, और 9 फ़ारेनहाइट डिग्री 5 केल्विन के बराबर हैं।',
    ],
  },
  kelvinToFahrenheit: {
    en: [
      'Use the Fahrenheit formula',
      'To get Fahrenheit we multiply {temperature} K by 9, divide by 5 and subtract 459.67.',
      '5 kelvins span 9 Fahrenheit degrees, and 0 K is −459.67 °F.',
    ],
    es: [
      'Usa la fórmula de Fahrenheit',
      'Multiplicamos {temperature} K por 9, dividimos entre 5 y restamos 459.67.',
      '5 kelvin abarcan 9 grados Fahrenheit, y 0 K son −459.67 °F.',
    ],
    zh: [
      '用华氏度公式',
      '把 {temperature} K 乘 9、除以 5，再减去 459.67。',
      '5 开尔文相当于 9 个华氏度，0 K 就是 −459.67 °F。',
    ],
    hi: [
      'फ़ारेनहाइट का सूत्र लगाएँ',
      '{temperature} K को 9 से गुणा, 5 से भाग करके 459.67 घटाते हैं।',
      '5 केल्विन 9 फ़ारेनहाइट डिग्री के बराबर हैं, और 0 K का मतलब −459.67 °F है।',
    ],
  },
} satisfies Record<string, RuleText>;
