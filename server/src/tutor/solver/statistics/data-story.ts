import { NUMERAL_SOURCE, splitList } from '../core/number-list';
import { removeYears } from '../elementary/stated-number';
import { readStatisticPhrases, STATISTIC_KEYWORD } from './statistic-phrases';
import { isPlainStory } from './story-vocabulary';

/** Even in the phrase that names the values' owner, these words make the list more than plain data. */
const QUALIFIER = new RegExp(
  [
    'frequenc|weighted|probabilit|grouped|interval|cumulative|deviat|differen|square|percent|%|speed|\\brates?\\b',
    'worst|best|ignor|discard|throw|omit|replac|correct|wrong|mistak|bonus|curve|extra|absent',
    'except|missing|outlier|remov|drop|exclud|\\b(?:not|only|if|new|next|first \\D|last \\D|other|rest)\\b',
    'before|after|without|thousands|millions|hundreds|cube|root|reciprocal|absolute|logarithm|prime|positive|negative|\\b(?:even|odd)\\b',
    'total|\\bsum|\\badd|increas|decreas|doubl|twice|half|times as|between|each of (?!the following)',
    '(?:below|above|under|over|than) (?:the |\\d)',
  ].join('|'),
  'i',
);
const SAMPLE_CUE = /sample|survey|randomly|at random/i;
const POPULATION_CUE = /population|\b(?:all|whole|entire)\b/i;
const ITEM = String.raw`\$?${NUMERAL_SOURCE}`;
const NUMBER_LIST = new RegExp(
  String.raw`(?<![\w.])(?:${ITEM}(?:(?:[,;] ?(?:and )?| and )${ITEM}){2,}|-?[\d.]*\d(?: -?[\d.]*\d){2,}(?!/))`,
  'g',
);
/** A number that names or bounds the data, and is not one of its values. */
const LABEL_NUMBER = /\b(?:out of|grade|class|data set|set) \d+|\bn ?= ?(?=\d)/gi;
const REQUEST_VERB = '(?:find(?! out)|calculate|compute|determine|identify|give|state|what)';
const SENTENCE_BREAK = new RegExp(String.raw`(?<=[.?:]) +| (?=${REQUEST_VERB}\b)`, 'i');
const QUESTION = new RegExp(String.raw`\b${REQUEST_VERB}\b|\?`, 'i');
const GENERIC_STEMS = ['how', 'much', 'each', 'his', 'her', 'period', 'obtained', 'recorded'];

function getStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]+/g) ?? []).map((word) => word.replace(/s$/, ''));
}

function isRequestOnly(text: string): boolean {
  return readStatisticPhrases(text).remainder === '';
}

/** Tests whether `words` only describe `valueCount` values. Their count is the only number allowed. */
function isDescription(words: string, valueCount: number): boolean {
  const numbers =
    removeYears(words)
      .replace(LABEL_NUMBER, '')
      .match(/[\d.]*\d/g) ?? [];
  return (
    numbers.every((number) => [1, valueCount].includes(Number(number))) &&
    !QUALIFIER.test(words) &&
    !STATISTIC_KEYWORD.test(words) &&
    !QUESTION.test(words)
  );
}

/** A subject that is not the story's own may select some values: "the mean age of the girls". */
function repeatsStory(subject: string, story: string): boolean {
  const stems = [...getStems(story.replace(/[a-z]+ and [a-z]+/gi, '')), ...GENERIC_STEMS];
  return getStems(subject).every((stem) => stems.includes(stem) || isRequestOnly(stem));
}

/** With no story, a subject after the statistic's name must count the values: "for 10 patients". */
function countsValues(subject: string, request: string, valueCount: number): boolean {
  if (subject === '') return true;
  const before = request.slice(0, request.indexOf(subject));
  return (
    STATISTIC_KEYWORD.test(before) &&
    /\b(?:for|of)\b/.test(before) &&
    new RegExp(String.raw`\b${valueCount}\b`).test(request)
  );
}

/** An introduction that names one of the values, as "score" before "the scores are", may leave it out. */
function mayOmitValue(sentences: string[], request: string): boolean {
  const listSentence = sentences.find((sentence) => sentence.includes('§')) ?? '';
  const others = sentences.filter(
    (sentence) => ![listSentence, request].includes(sentence) && !isRequestOnly(sentence),
  );
  if (listSentence === request) return others.length > 0;
  const noun = /\b([a-z]{3,})s\b/i.exec(listSentence)?.[1];
  return noun !== undefined && new RegExp(String.raw`\b${noun}\b`, 'i').test(others.join(' '));
}

/**
 * Reduces "The ages of 4 players are 9, 8, 9, 7. Find the mean age of the players" to its request
 * and its list. Returns any other text unchanged.
 */
export function removeStory(text: string): string {
  const [list, otherList] = text.match(NUMBER_LIST) ?? [];
  if (!list || otherList) return text;
  const sentences = text
    .replace(list, '§')
    .replace(/[{[(]§[}\])]/, '§')
    .split(SENTENCE_BREAK);
  const [request, otherRequest] = sentences.filter((sentence) => STATISTIC_KEYWORD.test(sentence));
  if (!request || otherRequest || mayOmitValue(sentences, request)) return text;
  const story = sentences
    .filter((sentence) => sentence !== request && !isRequestOnly(sentence))
    .join(' ');
  const subject = readStatisticPhrases(request.replace('§', '')).remainder;

  // More text after the list may add a value: "Then Tom scored 3 points."
  const endsWithList = !/§(?:.*[.:] +\S|.*\b(?:and|then)\b)/i.test(story);
  const valueCount = splitList(list).length;
  const isAboutAllValues =
    getStems(story).length > 0
      ? repeatsStory(subject, story)
      : countsValues(subject, request, valueCount);
  const isPlainData = isPlainStory(story) && isDescription(`${story} ${subject}`, valueCount);
  if (!endsWithList || !isAboutAllValues || !isPlainData) return text;
  const kinds = [
    SAMPLE_CUE.test(text) && !/population/i.test(request) && 'sample',
    POPULATION_CUE.test(story) && 'population',
  ];
  return [...kinds.filter(Boolean), request.replace('§', '').replace(subject, ''), list].join(': ');
}
