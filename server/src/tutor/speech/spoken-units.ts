import type { Language } from '../learner';
import { formatPhrase, PHRASES, type Phrase } from './phrases';

/** Unit names, with the plural after "|". */
// prettier-ignore
const UNIT_NAMES = new Map<string, Phrase>(Object.entries({
  m: ['meter|meters', 'metro|metros', '米', 'मीटर'],
  g: ['gram|grams', 'gramo|gramos', '克', 'ग्राम'],
  s: ['second|seconds', 'segundo|segundos', '秒', 'सेकंड'],
  L: ['liter|liters', 'litro|litros', '升', 'लीटर'],
  N: ['newton|newtons', 'newton|newtons', '牛', 'न्यूटन'],
  J: ['joule|joules', 'julio|julios', '焦', 'जूल'],
  W: ['watt|watts', 'vatio|vatios', '瓦', 'वाट'],
  V: ['volt|volts', 'voltio|voltios', '伏', 'वोल्ट'],
  A: ['amp|amps', 'amperio|amperios', '安', 'ऐम्पियर'],
  Ω: ['ohm|ohms', 'ohmio|ohmios', '欧姆', 'ओम'],
  F: ['farad|farads', 'faradio|faradios', '法拉', 'फ़ैरड'],
  C: ['coulomb|coulombs', 'culombio|culombios', '库仑', 'कूलॉम'],
  Pa: ['pascal|pascals', 'pascal|pascales', '帕', 'पास्कल'],
  Hz: ['hertz', 'hercio|hercios', '赫兹', 'हर्ट्ज़'],
  eV: ['electronvolt|electronvolts', 'electronvoltio|electronvoltios', '电子伏', 'इलेक्ट्रॉन वोल्ट'],
  mol: ['mole|moles', 'mol|moles', '摩尔', 'मोल'],
  K: ['kelvin', 'kelvin', '开尔文', 'केल्विन'],
  M: ['molar', 'molar', '摩尔每升', 'मोलर'],
  atm: ['atmosphere|atmospheres', 'atmósfera|atmósferas', '标准大气压', 'वायुमंडल'],
  min: ['minute|minutes', 'minuto|minutos', '分钟', 'मिनट'],
  h: ['hour|hours', 'hora|horas', '小时', 'घंटा|घंटे'],
  ft: ['foot|feet', 'pie|pies', '英尺', 'फ़ुट'],
  yd: ['yard|yards', 'yarda|yardas', '码', 'गज़'],
  mi: ['mile|miles', 'milla|millas', '英里', 'मील'],
  lb: ['pound|pounds', 'libra|libras', '磅', 'पाउंड'],
  oz: ['ounce|ounces', 'onza|onzas', '盎司', 'औंस'],
  gal: ['gallon|gallons', 'galón|galones', '加仑', 'गैलन'],
  mph: ['mile per hour|miles per hour', 'milla por hora|millas por hora', '英里每小时', 'मील प्रति घंटा'],
  rad: ['radian|radians', 'radián|radianes', '弧度', 'रेडियन'],
  '°C': ['degree Celsius|degrees Celsius', 'grado Celsius|grados Celsius', '摄氏度', 'डिग्री सेल्सियस'],
  '°F': ['degree Fahrenheit|degrees Fahrenheit', 'grado Fahrenheit|grados Fahrenheit', '华氏度', 'डिग्री फ़ारेनहाइट'],
} as const));

// prettier-ignore
const PREFIX_NAMES = new Map<string, Phrase>(Object.entries({
  G: ['giga', 'giga', '吉', 'गीगा'],
  M: ['mega', 'mega', '兆', 'मेगा'],
  k: ['kilo', 'kilo', '千', 'किलो'],
  c: ['centi', 'centi', '厘', 'सेंटी'],
  m: ['milli', 'mili', '毫', 'मिली'],
  μ: ['micro', 'micro', '微', 'माइक्रो'],
  n: ['nano', 'nano', '纳', 'नैनो'],
} as const));

const UNIT = `(?:[GMkcmμn]?(?:mol|Pa|Hz|eV|[mgsLNJWVAΩFC])|atm|mph|min|rad|gal|ft|yd|mi|lb|oz|°[CF]|[hKM])`;
const POWERED_UNIT = String.raw`${UNIT}(?:\^(?:[23]|\(-\d\)) ?)?`;
const UNIT_PRODUCT = `${POWERED_UNIT}(?:·${POWERED_UNIT})*`;
const UNIT_EXPRESSION = new RegExp(
  String.raw`^${UNIT_PRODUCT}(?:/(?:${UNIT_PRODUCT}|\(${UNIT_PRODUCT}\)))?(?![\p{Script=Latin}\d_^(])`,
  'u',
);

/** Returns the unit expression that starts `text`, such as "km/h" or "m/s^2". */
export function matchUnitExpression(text: string): string | undefined {
  return UNIT_EXPRESSION.exec(text)?.[0].trimEnd();
}

function getUnitName(symbol: string, language: Language, isPlural: boolean): string {
  const prefix = UNIT_NAMES.has(symbol) ? undefined : PREFIX_NAMES.get(symbol.charAt(0));
  const phrase = UNIT_NAMES.get(prefix ? symbol.slice(1) : symbol);
  if (!phrase) return symbol;
  const forms = formatPhrase(phrase, language).split('|');
  const name = `${prefix ? formatPhrase(prefix, language) : ''}${forms.at(isPlural ? -1 : 0)}`;
  // Spanish stresses the syllable before "metro": kilómetro, centímetro.
  return name.replace('ometro', 'ómetro').replace('imetro', 'ímetro');
}

function formatPoweredUnit(unit: string, language: Language, isPlural: boolean): string {
  const [symbol = '', exponent] = unit.trim().split('^');
  const name = getUnitName(symbol, language, isPlural);
  if (exponent === undefined) return name;
  if (exponent.startsWith('-')) {
    const spokenExponent = `${formatPhrase(PHRASES.negative, language)} ${exponent.slice(1)}`;
    return formatPhrase(PHRASES.power, language, name, spokenExponent);
  }
  const isLength = /^(?:.?m|ft|yd|mi)$/.test(symbol);
  const [square, cube] = isLength
    ? [PHRASES.squareUnit, PHRASES.cubicUnit]
    : [PHRASES.squared, PHRASES.cubed];
  const spokenUnit = formatPhrase(exponent === '2' ? square : cube, language, name);
  return isPlural ? spokenUnit : spokenUnit.replace(/(cuadrado|cúbico)s$/, '$1');
}

/** Converts a result of `matchUnitExpression` to words. */
export function formatSpokenUnit(
  expression: string,
  language: Language,
  isPlural: boolean,
): string {
  const [numerator = '', denominator] = expression
    .replace(/[()]/g, '')
    .split('/')
    .map((product, partIndex) =>
      product
        .split('·')
        .map((unit, index, units) =>
          formatPoweredUnit(
            unit,
            language,
            isPlural && partIndex === 0 && index === units.length - 1,
          ),
        )
        .join(' '),
    );
  return denominator ? formatPhrase(PHRASES.per, language, numerator, denominator) : numerator;
}
