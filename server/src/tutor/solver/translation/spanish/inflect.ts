import { splitPhrases, type Phrases } from '../phrase-lists';

/** English words and comma-separated `Lexicon` phrases. */
export type Entry = readonly [english: string, spanish: string];

const OBJECT_PRONOUN = '(lo|la|los|las)';
const PREPOSITION = /^(?:de|del|a|al|con|en|por|sin)$/;
const IRREGULAR_ENGLISH_PLURALS: Record<string, string> = {
  matrix: 'matrices',
  vertex: 'vertices',
  index: 'indices',
  radius: 'radii',
  focus: 'foci',
  axis: 'axes',
  foot: 'feet',
  inch: 'inches',
  mass: 'masses',
};

/** Keeps the sound of a stem before "e": "simplific" becomes "simplifiqu". */
function respellBeforeE(stem: string): string {
  return stem.replace(/c$/, 'qu').replace(/g$/, 'gu').replace(/z$/, 'c');
}

/**
 * Lists the forms in which a book gives an order. An irregular `verb` has its "tú" and "usted"
 * imperatives after the infinitive, and then any irregular gerund: "resolver resuelve resuelva".
 */
export function conjugateVerb(verb: string): { commands: string[]; gerund: string } {
  const [infinitive = '', ...irregularForms] = verb.split(' ');
  const stem = infinitive.slice(0, -2);
  const regularForms = infinitive.endsWith('ar')
    ? [`${stem}a`, `${respellBeforeE(stem)}e`, `${stem}ando`, `${respellBeforeE(stem)}emos`]
    : [`${stem}e`, `${stem}a`, `${stem}iendo`, `${stem}amos`];
  const [informal = '', formal = '', gerund = '', firstPlural = ''] = regularForms.map(
    (form, index) => irregularForms[index] ?? form,
  );
  const voseo = infinitive.slice(0, -1);
  const forms = [infinitive, informal, formal, `${formal}n`, voseo, `${voseo}d`, firstPlural];
  return { commands: [...new Set([...forms, `${formal}se`, `${formal}nse`])], gerund };
}

/** A gerund adds a request, "simplificando" being "and simplify", unless `gerunds` translates it. */
export function inflectVerbs(verbs: Phrases, gerunds: Phrases, hasPronouns: boolean): Entry[] {
  const addPronouns = (form: string): string =>
    hasPronouns && form.length > 2 ? `${form}, ${form}${OBJECT_PRONOUN}` : form;
  return Object.entries(verbs).flatMap(([english, entries]) =>
    splitPhrases(entries)
      .map(conjugateVerb)
      .flatMap(({ commands, gerund }): Entry[] => [
        [english, commands.map(addPronouns).join(', ')],
        [gerunds[english] ?? `and ${english}`, addPronouns(gerund)],
      ]),
  );
}

/** The third person is the "tú" imperative, and its subjunctive is the "usted" imperative. */
export function inflectStatementVerbs(verbs: Phrases): Entry[] {
  return Object.entries(verbs).flatMap(([english, entries]) =>
    splitPhrases(entries).flatMap((verb): Entry[] => {
      const [infinitive, indicative, subjunctive] = conjugateVerb(verb).commands;
      return [
        [pluralizeEnglish(english), `${indicative}, ${subjunctive}`],
        [english, `${infinitive}, ${indicative}n, ${subjunctive}n`],
      ];
    }),
  );
}

function pluralizeWord(word: string): string {
  if (/[sx]$|^.$/.test(word)) return word;
  return /[aeiou]$/.test(word) ? `${word}s` : `${word.replace(/z$/, 'c')}es`;
}

/** The words up to the first preposition agree in number: "números enteros", "puntos de corte". */
export function pluralizeSpanish(noun: string): string {
  const words = noun.split(' ');
  const prepositionIndex = words.findIndex((word) => PREPOSITION.test(word));
  return words
    .map((word, index) =>
      prepositionIndex >= 0 && index >= prepositionIndex ? word : pluralizeWord(word),
    )
    .join(' ');
}

export function pluralizeEnglish(noun: string): string {
  return noun.replace(
    /[a-z]+(?= of |$)/,
    (head) => IRREGULAR_ENGLISH_PLURALS[head] ?? `${head.replace(/(?<![aeiou])y$/, 'ie')}s`,
  );
}

export function inflectNouns(nouns: Phrases): Entry[] {
  return Object.entries(nouns).flatMap(([english, entries]): Entry[] => [
    [english, entries],
    [pluralizeEnglish(english), splitPhrases(entries).map(pluralizeSpanish).join(', ')],
  ]);
}

/** Lists each masculine singular adjective of `entries` in both genders and numbers. */
export function inflectAdjective(entries: string): string[] {
  return splitPhrases(entries)
    .flatMap((adjective) => [...new Set([adjective, adjective.replace(/o$/, 'a')])])
    .flatMap((adjective) => [adjective, pluralizeWord(adjective)]);
}

export function inflectAdjectives(adjectives: Phrases): Entry[] {
  return Object.entries(adjectives).map(([english, entries]) => [
    english,
    inflectAdjective(entries).join(', '),
  ]);
}
