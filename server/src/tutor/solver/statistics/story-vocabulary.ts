import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';

/** Nouns for what the listed values are. A ratio, a tally or a class boundary is not an observation. */
const VALUE_NOUNS = `(age|amount|answer|bill|cost|count|depth|distance|earning|figure|goal|grade|height|income)[s],
  (length|level|mark|measurement|number|observation|paycheck|point|price|pulse|reading|response|result)[s],
  (run|sale|score|size|temperature|time|value|volume|wage|weight|width)[s], mass[es], salar(y|ies), data,
  attendance, money, rainfall, lows, highs, books, cars, customers, eggs, pages, pets, siblings, visitors`;

const SUBJECTS = `(batsman|boy|coach|company|cricketer|family|farmer|friend|girl|group|patient|player|pupil)[s],
  (rod|runner|school|shop|store|student|teacher|team|tree|worker)[s], class, children, people,
  he, she, they, we, you`;

const MODIFIERS = `his, her, your, our, my, daily, weekly, monthly, annual, (last|past) (week|month|year), each (day|week|month|year),
  (work|week)day, math[s], mathematics, science, english, history, test, exam, quiz, shoe, set, list, sample,
  population, random[ly], all, some, these, those, here, below, as follows, respectively, how (many|much),
  (day|hour|minute|second|year|month|week)[s], cm, mm, m, km, g, kg, inch[es], (meter|metre|litre|liter|pound)[s],
  feet, dollars, to, at, by, from, during, out of, just, order the data, treating the data as, begin with, call it data set[ i| ii]`;

const VERBS = [
  'is|are|was|were|has|have|had|asked|borrowed|collected|counted|earned|earns|find out|gave|got|listed',
  'measured?|obtained|owned|participating|read|received|recorded|represents?|scored|selected|shows?',
  'consider|contains?|displays?|found|gives?|given|lists?|observed|produced|provided|reported|sampled',
  'taken|use|yielded',
  'sold|spent|survey(?:ed)?|timed|took|weighed|weighs?|work|writes|wrote',
].join('|');

const STORY_WORDS = new Lexicon({
  word: [FUNCTION_WORDS, VALUE_NOUNS, SUBJECTS, MODIFIERS].join(','),
});

const NOUNS = new Lexicon({ noun: `${VALUE_NOUNS}, ${SUBJECTS}` });

/** One word between a determiner and a listed noun is a modifier: "the water bills". An opening "The" has been trimmed. */
const MODIFIED_NOUN =
  /(?<=^|(?:\b(?:[Aa]n?|[Tt]he|[Hh]is|[Hh]er|[Tt]heir|[Tt]hese|following|daily|weekly|monthly)|['’]s) )[a-z]+ (?=([a-z]+))/g;
const VERB = new RegExp(String.raw`\b(?:${VERBS})\b`, 'gi');
const PERSON = new RegExp(String.raw`\b[A-Z][a-z]+(?:['’]s\b|(?= (?:${VERBS})\b))`, 'g');
/** Up to three words after a preposition or a count only say whom or what the values belong to. */
const OWNER = new RegExp(
  String.raw`(?<=\b(?:of|by|for|in|at|from|on|some|\d+) (?:(?:an?|the|his|her|their|your) )?)(?:(?!(?:${VERBS}|of|out)\b)[a-z'’-]+\b ?){1,3}`,
  'gi',
);
/** "3 of the scores" are only a part of the data. */
const PARTIAL_LIST = /(?:^|[.:] )(?:\d+|some) of\b/i;

/**
 * Tests whether every word of `story` is listed, a person's name, a modifier, or part of an `OWNER`
 * phrase. "§" stands for the list of values.
 */
export function isPlainStory(story: string): boolean {
  const words = story
    .replace(/[()]/g, '')
    .replace(MODIFIED_NOUN, (modifier, noun: string) => (NOUNS.readTags(noun) ? '' : modifier))
    .replace(PERSON, '')
    .replace(OWNER, ' ')
    .replace(VERB, ' ')
    .replace(/[\d§]/g, ' ');
  return !PARTIAL_LIST.test(story) && STORY_WORDS.readTags(words) !== null;
}
