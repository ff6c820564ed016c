import { areIndependentItems, isCollectiveRequest } from './independent-items';
import { findMathRuns, splitOutsideBrackets } from './math-runs';
import type { Part } from './solve-parts';

const COMMA = String.raw`(?<!\d),|,(?!\d)`;
const SIDE_CONDITION = String.raw` ?\([^()]*[<>≤≥≠][^()]*\)`;
const ITEM_SEPARATOR = new RegExp(`(?:;(?!${SIDE_CONDITION})|${COMMA})(?: and )?| and `, 'g');
const PAIR_SEPARATOR = new RegExp(`;|${COMMA}`, 'g');
const GROUP_SEPARATOR = /;/g;

const REQUEST_VERB =
  'find|determine|evaluate|calculate|compute|work out|simplify|solve|factor|factori[sz]e|expand|differentiate|integrate|rationali[sz]e|reduce|convert|change|round|write|rewrite|express|compare|order|estimate|approximate';
const OBJECT_NOUN =
  'expressions?|equations?|inequalit(?:y|ies)|functions?|numbers?|fractions?|decimals?|polynomials?|radicals?|integrals?|limits?|products?|values?';
/** What precedes the object of a request. A list after "if", "with" or "through" is given data. */
const OBJECT_START = new RegExp(
  String.raw`(?:^|[.:?]|\b(?:of|is|are|following|${REQUEST_VERB}|${OBJECT_NOUN}),?) ?$`,
  'i',
);
const EACH_GROUP = /\beach (?:of the following )?(?:pair|group|set|list|system)s?\b/i;
/** A request that names no operation, so that a plain number would be its own answer. */
const GENERIC_REQUEST =
  /^(?:[ .:?]|find|determine|evaluate|calculate|compute|solve|simplify|what|is|are|the|values?|of|each|following)*$/i;
const CALCULATION = /^[^a-z]*[\d)] ?[-+*×÷] ?[\d(][^a-z]*$/i;
/** "Find a and b" asks for the unknowns of one problem. */
const UNKNOWN = /^[a-zα-ω](?:_\d)?$/i;
const PLAIN_OPERAND = /^-?(?:[\d.]+|\w)$/;
const COMPOUND_INEQUALITY = /(?<!-)[<>≤≥].* and .*(?<!-)[<>≤≥]/;
const PLURAL_BEFORE_OF = /(?<=[a-z]{3})s(?= of )/i;

type ListSplitter = (math: string, instruction: string) => string[];

function splitGroups(math: string, instruction: string): string[] {
  const isGroup = (group: string): boolean =>
    splitOutsideBrackets(group, ITEM_SEPARATOR).length > 1;
  const groups = splitOutsideBrackets(math, GROUP_SEPARATOR);
  if (EACH_GROUP.test(instruction) && groups.every(isGroup)) return groups;
  const pairs = splitOutsideBrackets(math, PAIR_SEPARATOR);
  const arePairs =
    !math.includes('=') &&
    pairs.every((pair) => pair.includes(' and ') && !pair.startsWith('and '));
  return arePairs && isCollectiveRequest(instruction) ? pairs : [];
}

function splitItems(math: string, instruction: string): string[] {
  const items = splitOutsideBrackets(math, ITEM_SEPARATOR);
  const lacksOperation = /[a-z]/i.test(instruction)
    ? GENERIC_REQUEST.test(instruction) && items.some((item) => PLAIN_OPERAND.test(item))
    : !items.every((item) => CALCULATION.test(item));
  const isOneRequest =
    lacksOperation ||
    items.every((item) => UNKNOWN.test(item)) ||
    isCollectiveRequest(instruction) ||
    COMPOUND_INEQUALITY.test(math) ||
    !areIndependentItems(items, instruction, false);
  return isOneRequest ? [] : items;
}

/** Repeats the words around the only list of `text` for each of its items. */
function distributeOverList(text: string, split: ListSplitter): Part[] | null {
  const lists = findMathRuns(text)
    .filter(({ before }) => OBJECT_START.test(before))
    .map((run) => ({ ...run, items: split(run.math, run.before + run.after) }))
    .filter(({ items }) => items.length > 1);
  const [list] = lists;
  if (!list || lists.length > 1) return null;
  const { before, items, after } = list;
  return items.map((item) => ({
    math: item,
    texts: [before, before.replace(PLURAL_BEFORE_OF, '')].map((start) => start + item + after),
  }));
}

/** Splits "Factor: x² - 1, x² - 4" into one request for each item. */
export function splitListedParts(text: string): Part[] | null {
  return distributeOverList(text, splitItems);
}

/**
 * Splits the lists that a method would take for one data set or system: "LCM of 4 and 6, 8 and 12",
 * "each set: 4, 6; 8, 12" and "each inequality: x > 1; x < 3".
 */
export function splitGroupedParts(text: string): Part[] | null {
  if (/\beach inequality\b/i.test(text)) return splitListedParts(text);
  return /;| and .* and /.test(text) ? distributeOverList(text, splitGroups) : null;
}
