import { hasSameDimension } from '../../units/unit';
import { CONCEPTS } from '../table/concepts';
import type { Clause } from './clauses';
import { CHANGE_CONTEXTS } from './context-words';
import { getConcepts, getConceptsOfUnit } from './labels';
import { hasTag, type Stage, type Token } from './tokenize';

/** `change` marks a difference: "by 10 °C". */
export type StatedStage = Stage | 'change';

function isNamedOrMeasured(token: Token): boolean {
  return token.quantity !== undefined || getConcepts(token).length > 0;
}

function isStaged(token: Token | undefined): token is Token {
  const concepts = token?.quantity ? getConceptsOfUnit(token.quantity.unit) : getConcepts(token);
  return concepts.some((id) => CONCEPTS[id].isStaged);
}

/** Finds the two values of "from 10 to 20 m/s", around the range word at `index`. */
export function findRange(tokens: Token[], index: number): [Token, Token] | null {
  const isValue = (token: Token): boolean => !hasTag(token, ...CHANGE_CONTEXTS);
  const first = tokens.slice(0, index).findLast(isValue);
  const second = tokens.slice(index + 1).find(isValue);
  if (!hasTag(tokens[index], 'range') || !first?.quantity || !second?.quantity) return null;
  const { unit } = first.quantity;
  return unit.length === 0 || hasSameDimension(unit, second.quantity.unit) ? [first, second] : null;
}

function findStatedStages(tokens: Token[], index: number): [Token | undefined, StatedStage][] {
  const [token, previous] = [tokens[index], tokens[index - 1]];
  const following = tokens.slice(index + 1);
  const range = findRange(tokens, index);
  if (range)
    return [
      [range[0], 'initial'],
      [range[1], 'final'],
    ];
  if (hasTag(token, 'initial', 'final')) {
    const stage = hasTag(token, 'initial') ? 'initial' : 'final';
    const isAfterName = !previous?.quantity && isStaged(previous) && !hasTag(previous, 'ask');
    const described = isAfterName ? previous : following.find(isNamedOrMeasured);
    // "What speed did it start at?"
    return [
      [
        described ?? tokens.slice(0, index).findLast((other) => !other.quantity && isStaged(other)),
        stage,
      ],
    ];
  }
  if (hasTag(token, 'gain', ...CHANGE_CONTEXTS) && !hasTag(token, 'to')) {
    // "The pressure increases 2 atm" gives a difference, not the new value.
    const size = following.find((other) => !hasTag(other, 'means'));
    // The quantity of "dilutes 10 mL of acid" is the object of the verb.
    const isObject = size === following[0] && hasTag(following[1], 'of');
    if (size?.quantity && !isObject) return [[size, 'change']];
  }
  // Spanish "en" means "by" only after a word of change: "aumenta en 10 °C".
  const isPlainIn =
    hasTag(token, 'inUnit') &&
    !tokens.slice(0, index).some((other) => hasTag(other, ...CHANGE_CONTEXTS));
  if (hasTag(token, 'by') && !isPlainIn)
    return following[0]?.quantity ? [[following[0], 'change']] : [];
  const object = following.find((other) => !hasTag(other, 'article'));
  if (hasTag(token, 'from')) return [[object, 'initial']];
  return hasTag(token, 'to') ? [[object, 'final']] : [];
}

/** Lists the stages that words and subscripts give to names and quantities. */
export function readStatedStages({ tokens }: Clause): [Token, StatedStage][] {
  return tokens.flatMap((token, index): [Token, StatedStage][] => {
    if (token.stage) return [[token, token.stage]];
    return findStatedStages(tokens, index).filter((entry): entry is [Token, StatedStage] =>
      isStaged(entry[0]),
    );
  });
}

/** Decides from word order whether `token`, a quantity without a stated stage, precedes a change. */
export function inferStage(token: Token, clauses: Clause[]): Stage {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  const before = tokens.slice(0, tokens.indexOf(token));
  const clause = clauses.find((candidate) => candidate.tokens.includes(token));
  const unit = token.quantity?.unit ?? [];
  // "What volume of 2 M acid is needed to make ...?" asks about the solution before the change.
  if (tokens.some((other) => hasTag(other, 'preparation'))) {
    return clause?.isQuestion ? 'initial' : 'final';
  }
  if (before.some(({ quantity }) => quantity && hasSameDimension(quantity.unit, unit)))
    return 'final';
  if (!getConceptsOfUnit(unit).includes('speed')) {
    const isAfterChange =
      before.some((other) => hasTag(other, ...CHANGE_CONTEXTS)) &&
      before.some(({ quantity }) => quantity);
    return clause?.isQuestion || isAfterChange ? 'final' : 'initial';
  }
  const sentence = clauses.filter(
    ({ sentenceIndex, isQuestion }) =>
      sentenceIndex === clause?.sentenceIndex && (!isQuestion || clause.isQuestion),
  );
  const isAfterChange =
    before.some((other) => hasTag(other, 'acceleration', ...CHANGE_CONTEXTS)) ||
    sentence.some((part) => part.tokens.some((other) => hasTag(other, 'after')));
  return isAfterChange ? 'final' : 'initial';
}
