const LETTER = '[\\u0900-\\u0963]';

const VARIANTS: [variant: RegExp, spelling: string][] = [
  // Nukta and joiners: हज़ार, हजार.
  [/\u093c|\u200c|\u200d/g, ''],
  // Candrabindu and a half nasal become anusvara: जाँच, खण्ड, सम्बन्ध.
  [/ँ|[ङञणन]्(?=[क-घच-झट-ढत-धशस])|म्(?=[प-भ])/g, 'ं'],
  [/ॉ/g, 'ा'],
  // The glide before a vowel sign: कीजिये, बतायें, गयी.
  [/(?<=ा|ि|इ)ये/g, 'ए'],
  [/(?<=ग|ा)यी/g, 'ई'],
  // The plural of a noun in ी keeps that vowel, so that it is the singular with an ending.
  [/(?<=दूर|एकपद)ि(?=यां|यों)/g, 'ी'],
  [/ाइ(?=यां|यों)/g, 'ाई'],
  // Optional double consonants: वृत्त, अर्द्ध, परिवर्त्तित.
  [/त्त/g, 'त'],
  [/र्द्ध/g, 'र्ध'],
  [new RegExp(`्(?=[ ,.:?]|$)`, 'g'), ''],
  [new RegExp(`(?<=${LETTER}) ?- ?(?=${LETTER})`, 'g'), ' '],
];

/** Gives one spelling to the variants of each word, in a request and in the glossary's phrases. */
export function foldSpelling(text: string): string {
  return VARIANTS.reduce((result, [variant, spelling]) => result.replace(variant, spelling), text);
}
