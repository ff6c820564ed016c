import { foldWord } from '../text-context';

/** The number words of one language, keyed by `foldWord`. */
export interface NumberLexicon {
  /** Words that add to a number: "seven", "forty", "doscientos". */
  cardinals: Map<string, number>;
  /** Words that multiply what precedes them: "hundred", "लाख". */
  scales: Map<string, number>;
  /** Scales that are a number with no multiplier: "mil", "सौ". */
  standaloneScales: Set<string>;
  singularDenominators: Map<string, number>;
  pluralDenominators: Map<string, number>;
  decimalPoints: Set<string>;
  conjunction: string;
  /** Articles that mean 1 before a scale or a denominator: "a hundred". */
  articles: Set<string>;
}

/** Maps each space-separated entry, with "/" between spellings, to `first + index * step`. */
function createSequence(entries: string, first: number, step = 1): [string, number][] {
  return entries
    .trim()
    .split(/\s+/)
    .flatMap((entry, index) =>
      entry.split('/').map((word): [string, number] => [foldWord(word), first + index * step]),
    );
}

function createPlurals(singulars: [string, number][]): [string, number][] {
  return singulars.map(([word, value]) => [word === 'half' ? 'halves' : `${word}s`, value]);
}

export const ENGLISH_ORDINALS = [
  ...createSequence(
    `third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
     fifteenth sixteenth seventeenth eighteenth nineteenth`,
    3,
  ),
  ...createSequence(
    'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth hundredth',
    20,
    10,
  ),
];

const ENGLISH_DENOMINATORS: [string, number][] = [
  ...ENGLISH_ORDINALS,
  ...Object.entries({ half: 2, quarter: 4, thousandth: 1e3, millionth: 1e6 }),
  ...Object.entries({ 'ten-thousandth': 1e4, 'hundred-thousandth': 1e5 }),
  ...Object.entries({ 'ten-millionth': 1e7, 'hundred-millionth': 1e8 }),
];

export const ENGLISH_LEXICON: NumberLexicon = {
  cardinals: new Map([
    ...createSequence(
      `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
       fifteen sixteen seventeen eighteen nineteen`,
      0,
    ),
    ...createSequence('twenty thirty forty/fourty fifty sixty seventy eighty ninety', 20, 10),
  ]),
  scales: new Map(
    Object.entries({
      hundred: 100,
      thousand: 1e3,
      lakh: 1e5,
      million: 1e6,
      crore: 1e7,
      billion: 1e9,
    }),
  ),
  standaloneScales: new Set(),
  singularDenominators: new Map(ENGLISH_DENOMINATORS),
  pluralDenominators: new Map(createPlurals(ENGLISH_DENOMINATORS)),
  decimalPoints: new Set(['point']),
  conjunction: 'and',
  articles: new Set(['a', 'an']),
};

const SPANISH_DENOMINATORS: [string, number][] = [
  ...createSequence(
    `medio tercio cuarto quinto sexto séptimo octavo noveno décimo/décima onceavo doceavo treceavo
     catorceavo quinceavo dieciseisavo diecisieteavo dieciochoavo diecinueveavo veinteavo`,
    2,
  ),
  ...Object.entries({ centesimo: 100, centesima: 100, milesimo: 1e3, milesima: 1e3 }),
];

export const SPANISH_LEXICON: NumberLexicon = {
  cardinals: new Map([
    ...createSequence(
      `cero uno/un/una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
       quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno/veintiún/veintiuna
       veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`,
      0,
    ),
    ...createSequence('treinta cuarenta cincuenta sesenta setenta ochenta noventa', 30, 10),
    ...createSequence(
      `cien/ciento doscientos/doscientas trescientos/trescientas cuatrocientos/cuatrocientas
       quinientos/quinientas seiscientos/seiscientas setecientos/setecientas
       ochocientos/ochocientas novecientos/novecientas`,
      100,
      100,
    ),
  ]),
  scales: new Map(Object.entries({ mil: 1e3, millon: 1e6, millones: 1e6 })),
  standaloneScales: new Set(['mil']),
  singularDenominators: new Map(SPANISH_DENOMINATORS),
  pluralDenominators: new Map(createPlurals(SPANISH_DENOMINATORS)),
  decimalPoints: new Set(['punto', 'coma']),
  conjunction: 'y',
  articles: new Set(),
};

export const HINDI_LEXICON: NumberLexicon = {
  cardinals: new Map([
    ...createSequence(
      `शून्य/ज़ीरो एक दो तीन चार पाँच छह/छः/छ/छे सात आठ नौ
       दस ग्यारह बारह तेरह चौदह पंद्रह/पन्द्रह सोलह सत्रह/सतरह अठारह/अट्ठारह उन्नीस
       बीस इक्कीस बाईस/बाइस तेईस/तेइस चौबीस पच्चीस/पचीस छब्बीस सत्ताईस/सत्ताइस अट्ठाईस/अट्ठाइस/अठाईस उनतीस/उन्तीस
       तीस इकतीस/इकत्तीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस/उन्तालीस
       चालीस इकतालीस बयालीस तैंतालीस चौवालीस/चवालीस पैंतालीस छियालीस/छयालीस सैंतालीस अड़तालीस उनचास/उन्चास
       पचास इक्यावन बावन तिरपन/तिरेपन चौवन पचपन छप्पन सत्तावन अट्ठावन/अठावन उनसठ
       साठ इकसठ बासठ तिरसठ/तिरेसठ चौंसठ पैंसठ छियासठ सड़सठ/सरसठ अड़सठ उनहत्तर
       सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी/उनासी
       अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी/सतासी अट्ठासी/अठासी नवासी
       नब्बे इक्यानवे/इक्यानबे बानवे/बानबे तिरानवे/तिरानबे चौरानवे/चौरानबे पचानवे/पंचानवे/पचानबे
       छियानवे/छियानबे सत्तानवे/सत्तानबे अट्ठानवे/अट्ठानबे निन्यानवे/निन्यानबे`,
      0,
    ),
    ...createSequence('डेढ़ ढाई', 1.5),
  ]),
  scales: new Map(Object.entries({ सौ: 100, हजार: 1e3, लाख: 1e5, करोड: 1e7, अरब: 1e9 })),
  standaloneScales: new Set(['सौ', 'हजार']),
  singularDenominators: new Map(),
  pluralDenominators: new Map(createSequence('तिहाई चौथाई', 3)),
  decimalPoints: new Set(['दशमलव', 'पॉइंट', 'प्वाइंट']),
  conjunction: 'सही',
  articles: new Set(),
};

/** Hindi words that adjust the next cardinal: "साढ़े तीन" is 3.5. */
export const CARDINAL_OFFSETS = new Map(Object.entries({ साढे: 0.5, सवा: 0.25, पौने: -0.25 }));
