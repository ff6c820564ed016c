import { getUnit, parseUnit } from '../../units/read-unit';
import { hasSameDimension } from '../../units/unit';
import { CONCEPT_IDS } from '../table/concepts';
import type { Clause } from './clauses';
import { GAITS } from './grammar-words';
import { hasTag, type Token } from './tokenize';

const MAX_CHINESE_NOUN_LENGTH = 3;
const KILOGRAM = getUnit('kg');
const OBJECT_UNITS = ['kg', 'W', 'Ω', 'mol'].map(getUnit);
const MAX_UNKNOWN_SUBJECT_COUNT = 2;

function isNoun({ text }: Token): boolean {
  if (/^\p{sc=Han}+$/u.test(text)) return text.length <= MAX_CHINESE_NOUN_LENGTH;
  return /^[\p{L}\p{M}]{3,}$/u.test(text) && !parseUnit(text);
}

function isSameNoun(first: Token, second: Token | undefined): boolean {
  // "The ball" repeats "a soccer ball".
  return ` ${second?.text.toLowerCase()}`.endsWith(` ${first.text.toLowerCase()}`);
}

function isMass(token: Token | undefined): boolean {
  return token?.quantity !== undefined && hasSameDimension(token.quantity.unit, KILOGRAM);
}

/** Tests for "5 kg", "60 W" or "8 Ω", which describe the noun after them. */
function describesObject(token: Token | undefined): boolean {
  const unit = token?.quantity?.unit;
  return (
    unit !== undefined && OBJECT_UNITS.some((objectUnit) => hasSameDimension(unit, objectUnit))
  );
}

function isSubjectPosition(tokens: Token[], index: number): boolean {
  const [previous, beforePrevious, next] = [
    tokens[index - 1],
    tokens[index - 2],
    tokens[index + 1],
  ];
  const followsDescription =
    describesObject(previous) && (index === 1 || hasTag(beforePrevious, 'article'));
  // "A delivery van" names a kind of van, while "A sinking stone" describes the situation.
  const isKindName =
    (followsDescription || (index === 1 && hasTag(previous, 'article'))) &&
    !/(?:ing|ed)$/.test(tokens[index]?.text ?? '');
  if (isKindName && hasTag(next, 'subject')) return true;
  const precedesNoun =
    hasTag(next, 'subject', 'unknown', ...CONCEPT_IDS) &&
    !hasTag(next, 'link', 'work') &&
    !next?.isSymbol;
  if (precedesNoun) return false;
  if (index === 0)
    return (
      /^[A-Z]/.test(tokens[0]?.text ?? '') &&
      hasTag(next, 'motion', 'push', 'lift', 'link', 'auxiliary')
    );
  // "a 5 kg watermelon", "a 5 g gold ring", "a bag of rice", "5 kg的西瓜"
  if (followsDescription) return true;
  if (hasTag(previous, 'material'))
    return describesObject(beforePrevious) || hasTag(beforePrevious, 'article');
  if (hasTag(previous, 'of'))
    return describesObject(beforePrevious) || hasTag(beforePrevious, 'subject');
  // "A hawk ...", "the speed of a hawk", "does a hawk fly", "pushes a mower"
  return (
    hasTag(previous, 'article') &&
    (index === 1 || hasTag(beforePrevious, 'of', 'auxiliary', 'push', 'lift'))
  );
}

/**
 * Tags each unknown word as a subject when it first stands where only a subject can: "A 5 kg
 * watermelon". Returns null when the text has any other unknown word.
 */
export function resolveUnknownSubjects(
  tokens: Token[],
  remainingCount = MAX_UNKNOWN_SUBJECT_COUNT,
): Token[] | null {
  const index = tokens.findIndex((token) => hasTag(token, 'unknown'));
  const subject = tokens[index];
  if (!subject) return tokens;
  if (remainingCount === 0 || !isNoun(subject) || !isSubjectPosition(tokens, index)) return null;
  const resolved = tokens.map((token): Token =>
    isSameNoun(token, subject) ? { ...token, tags: ['subject'] } : token,
  );
  return resolveUnknownSubjects(resolved, remainingCount - 1);
}

/** Lists the first noun of each noun phrase: "bag" of "a bag of rice". */
function listSubjects(tokens: Token[]): Token[] {
  const isObject = (token: Token | undefined): boolean =>
    hasTag(token, 'subject') && !hasTag(token, 'material');
  return tokens.filter(
    (token, index) =>
      isObject(token) && !isObject(tokens[index - (hasTag(tokens[index - 1], 'of') ? 2 : 1)]),
  );
}

/**
 * Tests whether the givens and the question may concern different objects or different motions:
 * "A car travels ... How far does the truck travel?", "Tom walks ... How fast does he run?"
 */
export function hasSeveralActors(clauses: Clause[]): boolean {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  if (GAITS.filter((gait) => tokens.some((token) => hasTag(token, gait))).length > 1) return true;
  const subjects = listSubjects(tokens);
  if (subjects.every((subject) => isSameNoun(subject, subjects[0]))) return false;

  const getBefore = (token: Token): Token | undefined =>
    tokens
      .slice(0, tokens.indexOf(token))
      .findLast((other) => !hasTag(other, 'article', 'of', 'material'));
  if (subjects.some((subject) => hasTag(getBefore(subject), 'and'))) return true;
  const massOwner = subjects.find((subject) => isMass(getBefore(subject)));
  const isActedOn = tokens.some((token) => hasTag(token, 'push', 'lift'));
  if (massOwner && massOwner === subjects[0] && isActedOn) return true;
  // Work and energy pass from one object to the other, so either may be named.
  if (tokens.some((token) => hasTag(token, 'work', 'power', 'heat', 'circuit', 'stress')))
    return false;
  const askedSubjects = subjects.filter((subject) =>
    clauses.some((clause) => clause.isQuestion && clause.tokens.includes(subject)),
  );
  return askedSubjects.some((subject) => !isSameNoun(subject, massOwner ?? subjects[0]));
}
