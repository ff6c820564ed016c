/** Exponents of the meter, kilogram, second, ampere, kelvin and mole. */
export type Dimension = readonly number[];

export const BASE_SYMBOLS = ['m', 'kg', 's', 'A', 'K', 'mol'] as const;

/**
 * One unit equals `amount` times `definition`, a product of earlier symbols. `names` are separated
 * by "|" and match in any letter case, also with a plural "s" or "es".
 */
export type UnitRow = readonly [symbol: string, amount: string, definition: string, names: string];

/** These take the SI prefixes. A row without a definition is a base unit. */
// prettier-ignore
export const PREFIXED_UNIT_ROWS: readonly UnitRow[] = [
  ['m', '1', '', 'meter|metre|metro|米|मीटर|मी'],
  ['g', '0.001', '', 'gram|gramme|gramo|克|ग्राम|ग्रा'],
  ['s', '1', '', 'second|sec|segundo|seg|秒|秒钟|सेकंड|सेकेंड|सेकण्ड'],
  ['A', '1', '', 'ampere|amp|amperio|安|安培|एम्पियर|ऐम्पियर'],
  ['K', '1', '', 'kelvin|开尔文|केल्विन'],
  ['mol', '1', '', 'mole|摩尔|मोल'],
  ['L', '0.001', 'm^3', 'liter|litre|litro|升|लीटर|ली'],
  ['Hz', '1', 's^-1', 'hertz|hercio|赫|赫兹|हर्ट्ज़|हर्ट्ज'],
  ['N', '1', 'kg m s^-2', 'newton|牛|牛顿|न्यूटन'],
  ['Pa', '1', 'N m^-2', 'pascal|帕|帕斯卡|पास्कल'],
  ['J', '1', 'N m', 'joule|julio|焦|焦耳|जूल'],
  ['W', '1', 'J s^-1', 'watt|vatio|瓦|瓦特|वाट'],
  ['C', '1', 'A s', 'coulomb|culombio|库|库仑|कूलॉम'],
  ['V', '1', 'W A^-1', 'volt|voltio|伏|伏特|वोल्ट'],
  ['Ω', '1', 'V A^-1', 'ohm|ohmio|欧|欧姆|ओम'],
  ['F', '1', 'C V^-1', 'farad|faradio|法拉|फैराड'],
  ['H', '1', 'Ω s', 'henry|henries|henrio|亨利|हेनरी'],
  ['Wb', '1', 'V s', 'weber|韦伯|वेबर'],
  ['T', '1', 'Wb m^-2', 'tesla|特斯拉|टेस्ला'],
  ['eV', '0.0000000000000000001602176634', 'J', 'electronvolt|electron volt|electronvoltio|电子伏|电子伏特|इलेक्ट्रॉन वोल्ट'],
  ['cal', '4.184', 'J', 'calorie|caloria|卡|卡路里|कैलोरी'],
  ['Wh', '3600', 'J', 'watt-hour|watt hour|vatio-hora|瓦时'],
  ['M', '1', 'mol L^-1', 'molar'],
  ['bar', '100000', 'Pa', '巴'],
];

// prettier-ignore
export const PLAIN_UNIT_ROWS: readonly UnitRow[] = [
  ['min', '60', 's', 'min|minute|minuto|分钟|分|मिनट'],
  ['h', '60', 'min', 'hr|hour|hora|小时|时|घंटा|घंटे|घंटों|घण्टा|घण्टे'],
  ['day', '24', 'h', 'day|dia|天|दिन|दिनों'],
  ['week', '7', 'day', 'week|wk|semana|周|星期|सप्ताह|हफ़्ते|हफ्ते'],
  ['yr', '365', 'day', 'yr|year|año|年|वर्ष|साल'],
  ['decade', '10', 'yr', 'decade|decada|दशक'],
  ['century', '100', 'yr', 'century|centuries|siglo|世纪|शताब्दी'],
  ['month', '1/12', 'yr', 'month|mes|个月|महीना|महीने|महीनों'],
  ['in', '2.54', 'cm', 'inch|pulgada|pulg|英寸|इंच'],
  ['ft', '12', 'in', 'ft|foot|feet|pie|英尺|फुट|फ़ुट|फीट'],
  ['yd', '3', 'ft', 'yd|yard|yarda|码|गज'],
  ['mi', '5280', 'ft', 'mile|milla|英里|मील'],
  ['Å', '0.1', 'nm', 'angstrom'],
  ['oz', '28.349523125', 'g', 'oz|ounce|onza|盎司|औंस'],
  ['lb', '16', 'oz', 'lb|pound|libra|磅|पाउंड|पौंड'],
  ['ton', '2000', 'lb', 'ton|short ton'],
  ['t', '1000', 'kg', 'tonne|metric ton|tonelada|吨|टन'],
  ['tsp', '4.92892159375', 'mL', 'tsp|teaspoon|cucharadita|茶匙'],
  ['tbsp', '3', 'tsp', 'tbsp|tablespoon|cucharada|汤匙'],
  ['fl oz', '2', 'tbsp', 'fl oz|fl. oz|fluid ounce|onza liquida|onzas liquidas|液量盎司'],
  ['cup', '8', 'fl oz', 'cup|taza|杯|कप'],
  ['pt', '2', 'cup', 'pt|pint|pinta|品脱|पिंट'],
  ['qt', '2', 'pt', 'qt|quart|cuarto de galon|cuartos de galon|夸脱|क्वार्ट'],
  ['gal', '4', 'qt', 'gal|gallon|galon|加仑|गैलन'],
  ['ha', '10000', 'm^2', 'hectare|hectarea|公顷|हेक्टेयर'],
  ['acre', '43560', 'ft^2', 'acre|英亩|एकड़'],
  ['atm', '101325', 'Pa', 'atm|atmosphere|atmosfera|标准大气压'],
  ['torr', '1/760', 'atm', 'torr'],
  ['mmHg', '1/760', 'atm', 'mmhg|mm hg'],
  ['lbf', '4.4482216152605', 'N', 'lbf|pound-force'],
  ['psi', '1', 'lbf in^-2', 'psi'],
  ['hp', '745.69987158227022', 'W', 'hp|horsepower'],
  ['Cal', '1', 'kcal', 'food calorie'],
  ['°C', '1', 'K', '°c|° c|celsius|centigrade|degree celsius|degrees celsius|° celsius|degrees c|deg c|grados celsius|grados centigrados|centigrado|摄氏度|सेल्सियस|डिग्री सेल्सियस'],
  ['°F', '5/9', 'K', '°f|° f|fahrenheit|degree fahrenheit|degrees fahrenheit|° fahrenheit|degrees f|deg f|grados fahrenheit|华氏度|फ़ारेनहाइट|फारेनहाइट|डिग्री फ़ारेनहाइट|डिग्री फारेनहाइट'],
];

// prettier-ignore
export const PREFIX_ROWS: readonly (readonly [symbol: string, exponent: number, names: string])[] = [
  ['T', 12, 'tera'],
  ['G', 9, 'giga|吉|गीगा'],
  ['M', 6, 'mega|兆|मेगा'],
  ['k', 3, 'kilo|千|किलो|कि'],
  ['h', 2, 'hecto|हेक्टो'],
  ['da', 1, 'deca|deka|डेका'],
  ['d', -1, 'deci|分|डेसी'],
  ['c', -2, 'centi|厘|सेंटी|सेन्टी|से'],
  ['m', -3, 'milli|mili|毫|मिली|मि'],
  ['μ', -6, 'micro|微|माइक्रो'],
  ['n', -9, 'nano|纳|नैनो'],
  ['p', -12, 'pico|皮|पिको'],
  ['f', -15, 'femto'],
];

/** Other spellings, in lowercase, and the product of symbols that each stands for. */
// prettier-ignore
export const UNIT_ALIASES: Readonly<Record<string, string>> = {
  km: 'km', cm: 'cm', mm: 'mm', kg: 'kg', mg: 'mg', l: 'L', ml: 'mL', cl: 'cL', dl: 'dL', kl: 'kL',
  kwh: 'kWh', kw: 'kW', hz: 'Hz', khz: 'kHz', kpa: 'kPa', kj: 'kJ', ev: 'eV', gm: 'g', mcg: 'μg',
  um: 'μm', uf: 'μF', uc: 'μC', ua: 'μA', micron: 'μm', kilo: 'kg', kohm: 'kΩ', kilohm: 'kΩ', megohm: 'MΩ',
  cc: 'cm^3', da: 'day', ℓ: 'L', mℓ: 'mL', kℓ: 'kL', mph: 'mi h^-1', kph: 'km h^-1', kmh: 'km h^-1', kmph: 'km h^-1', mpg: 'mi gal^-1',
  公里: 'km', 公斤: 'kg', 公分: 'cm', किलो: 'kg',
};
