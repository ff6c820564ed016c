import { ADVERBIAL, OPENER, VERB } from './marks';
import { reorderNounPhrase } from './noun-phrases';

/** A clause ends with its verb or its sentence, or before a conjunction. */
const CLAUSE_BOUNDARY = new RegExp(`(?<=⟫|[^.]\\. |\\? |[⟧⌉⦄»]:)|(?=${OPENER})`);
const CLAUSE = new RegExp(
  `^(?<lead>(?:[ ,:;?]|\\.(?!\\d)|and\\b)*)(?<opener>${OPENER})?[ ,]*(?<body>.*?) ?(?<verb>${VERB})?(?<end>[ ,:;.?]*)$`,
  's',
);
const ADVERBIALS = new RegExp(ADVERBIAL, 'g');
const ADJUNCT = /(?<=^|[›»⌉⦄])([^‹›«»⌈⌉⦃⦄]+)«([^»]+)»,?/g;
const CASE_PHRASE = /([^⌈⌉]*)⌈([^⌉]+)⌉,?/g;
const NOUN_BEFORE_VALUE = /⟧ (?=[-\d(√]|respectively)/g;

type Prepositions = Partial<Record<string, string>>;

const DEFAULT_PREPOSITIONS: Prepositions = {
  instrumental: 'from',
  locative: 'in',
  ablative: 'from',
  essive: 'as',
  using: 'using',
};
const PREPOSITIONS_BY_VERB: Record<string, Prepositions> = {
  '⟪add⟫': { locative: 'to' },
  '⟪subtract⟫': { locative: 'from' },
  '⟪multiply⟫': { instrumental: 'by' },
  '⟪divide⟫': { instrumental: 'by' },
  '⟪increase⟫': { instrumental: 'by' },
  '⟪compare⟫': { instrumental: 'and' },
  '⟪convert⟫': { locative: 'to', essive: 'to' },
};

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

/** A phrase that cannot be reordered keeps its postpositions, and the request is then refused. */
function translateNounPhrase(text: string, copula = ''): string {
  const phrase = reorderNounPhrase(text);
  if (!phrase) return text;
  return phrase.predicate ? joinWords(phrase.subject, copula, phrase.predicate) : phrase.subject;
}

/** Removes the phrases that follow the object in English, and returns them in their own order. */
function extractComplements(body: string, verb: string): { object: string; complements: string[] } {
  const [cases, adjuncts, adverbials]: [string[], string[], string[]] = [[], [], []];
  const objects: string[] = [];
  const remainder = body
    .replace(ADJUNCT, (_, phrase: string, preposition: string) => {
      adjuncts.push(`${preposition} ${phrase.trim()}`);
      return '';
    })
    .replace(ADVERBIALS, (adverbial) => {
      adverbials.push(adverbial);
      return '';
    })
    .replace(/ +/g, ' ')
    .replace(CASE_PHRASE, (casePhrase, phrase: string, caseName: string) => {
      const preposition = PREPOSITIONS_BY_VERB[verb]?.[caseName] ?? DEFAULT_PREPOSITIONS[caseName];
      if (caseName === 'accusative') objects.push(phrase.trim());
      else if (preposition) cases.push(`${preposition} ${translateNounPhrase(phrase)}`);
      else return casePhrase;
      return '';
    });
  const object = joinWords(...objects, remainder.replace(/^[ ,]+|[ ,]+$/g, ''));
  return { object, complements: [...cases, ...adjuncts, ...adverbials] };
}

/** "वर्ग की भुजा 5 cm है" has its English copula before each value. */
function translateStatement(object: string): string {
  const phrase = reorderNounPhrase(object);
  if (!phrase) return object;
  if (!phrase.predicate)
    return /[=<>≤≥]/.test(object)
      ? phrase.subject
      : phrase.subject.replace(NOUN_BEFORE_VALUE, '⟧ is ');
  return `${phrase.subject} is ${phrase.predicate.replace(NOUN_BEFORE_VALUE, '⟧ is ')}`;
}

function reorderClause(clause: string): string {
  const {
    lead = '',
    opener = '',
    body = '',
    verb = '',
    end = '',
  } = CLAUSE.exec(clause)?.groups ?? {};
  const { object, complements } = extractComplements(body, verb);
  const isStatement = verb === '⟪is⟫' && !['⟬with⟭', '⟬whether⟭'].includes(opener);
  const translatedObject = isStatement ? translateStatement(object) : translateNounPhrase(object);
  return `${lead} ${joinWords(opener, verb === '⟪is⟫' ? '' : verb, translatedObject, ...complements)}${end}`;
}

/** Puts each clause of the marked `text` in English order: verb, object, complements. */
export function reorderClauses(text: string): string {
  return text.split(CLAUSE_BOUNDARY).map(reorderClause).join(' ');
}
