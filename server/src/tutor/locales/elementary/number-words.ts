function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

export const ENGLISH_NUMBER_WORDS = {
  /** From 0 to 19. */
  small: splitWords(`zero one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen`),
  /** From 20 to 90. */
  tens: splitWords('twenty thirty forty fifty sixty seventy eighty ninety'),
  irregularOrdinals: {
    one: 'first',
    two: 'second',
    three: 'third',
    five: 'fifth',
    eight: 'eighth',
    nine: 'ninth',
    twelve: 'twelfth',
  } as Record<string, string | undefined>,
};

export const SPANISH_NUMBER_WORDS = {
  /** From 0 to 29. */
  small: splitWords(`cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece
    catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés
    veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`),
  /** From 30 to 90. */
  tens: splitWords('treinta cuarenta cincuenta sesenta setenta ochenta noventa'),
  /** From 100 to 900. */
  hundreds: splitWords(`ciento doscientos trescientos cuatrocientos quinientos seiscientos
    setecientos ochocientos novecientos`),
  /** From halves to twentieths. */
  denominators: splitWords(`medio tercio cuarto quinto sexto séptimo octavo noveno décimo onceavo
    doceavo treceavo catorceavo quinceavo dieciseisavo diecisieteavo dieciochoavo diecinueveavo
    veinteavo`),
};

export const CHINESE_NUMBER_WORDS = { digits: [...'零一二三四五六七八九'] };

export const HINDI_NUMBER_WORDS = {
  /** From 0 to 99. */
  small: splitWords(`शून्य एक दो तीन चार पाँच छह सात आठ नौ
    दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
    बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
    तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
    चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
    पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
    साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
    सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
    अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
    नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`),
};
