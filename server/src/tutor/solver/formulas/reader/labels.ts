import type { Quantity } from '../../units/quantity';
import { getUnit } from '../../units/read-unit';
import { formatUnit, getDimension, type Unit } from '../../units/unit';
import { CONCEPT_IDS, CONCEPTS, type ConceptId } from '../table/concepts';
import type { Clause } from './clauses';
import { hasTag, type Token } from './tokenize';

const DIMENSION_KEYS = new Map(
  CONCEPT_IDS.map((id) => [
    id,
    getDimension(CONCEPTS[id].unit ? getUnit(CONCEPTS[id].unit) : []).join(),
  ]),
);
const WAVELENGTH_UNITS = ['nm', 'Å'];

export function getConceptsOfUnit(unit: Unit): ConceptId[] {
  const key = getDimension(unit).join();
  return CONCEPT_IDS.filter((id) => DIMENSION_KEYS.get(id) === key);
}

export function getConcepts(token: Token | undefined): ConceptId[] {
  return CONCEPT_IDS.filter((id) => token?.tags.includes(id));
}

export function intersectConcepts(lists: ConceptId[][]): ConceptId[] {
  return CONCEPT_IDS.filter((id) => lists.every((list) => list.includes(id)));
}

function canDescribe(
  label: Token,
  token: Token | undefined,
): token is Token & { quantity: Quantity } {
  if (!token?.quantity) return false;
  const isBareGravity = token.quantity.unit.length === 0 && hasTag(label, 'gravity');
  return isBareGravity || hasTag(label, ...getConceptsOfUnit(token.quantity.unit));
}

/** Finds the quantity of "a 20 N force" or of "a mass m of 5 kg". */
function findAdjacentQuantity(tokens: Token[], index: number, label: Token): Token | undefined {
  const following = tokens
    .slice(index + 1)
    .find((token) => !hasTag(token, 'link') && !token.isSymbol);
  const isLinked = hasTag(tokens[index + 1], 'link') && canDescribe(label, following);
  if (isLinked || label.isSymbol) return canDescribe(label, following) ? following : undefined;
  const preceding = tokens
    .slice(0, index)
    .findLast((token) => !hasTag(token, 'of', 'initial', 'final'));
  // In "length 500 mm extends by 2 mm", the first quantity has its name already.
  const isNamedBefore =
    preceding !== undefined &&
    tokens
      .slice(0, tokens.indexOf(preceding))
      .slice(-2)
      .some((other) => canDescribe(other, preceding));
  return (isNamedBefore ? [following, preceding] : [preceding, following]).find((token) =>
    canDescribe(label, token),
  );
}

/** The first name after a question word is asked for, and so is one joined to it by "and". */
function isAskedFor(tokens: Token[], index: number): boolean {
  const before = tokens.slice(0, index);
  if (hasTag(tokens[index], 'ask', 'askClause')) return true;
  if (before.some(({ quantity }) => quantity) || tokens.some((token) => hasTag(token, 'askClause')))
    return false;
  return (
    before.some((token) => hasTag(token, 'and')) ||
    before.every((token) => getConcepts(token).length === 0 && !token.unit)
  );
}

/** Maps each name or symbol of `clause` to the quantity that it describes, when there is one. */
export function bindLabels({ tokens, isQuestion }: Clause): [label: Token, quantity: Token][] {
  return tokens.flatMap((label, index): [Token, Token][] => {
    if (getConcepts(label).length === 0 || hasTag(label, 'ask', 'askClause')) return [];
    const mayBindFar = !label.isSymbol && !(isQuestion && isAskedFor(tokens, index));
    const quantity =
      findAdjacentQuantity(tokens, index, label) ??
      (mayBindFar ? tokens.slice(index + 1).find((token) => canDescribe(label, token)) : undefined);
    return quantity ? [[label, quantity]] : [];
  });
}

/** The force of "a 50 N box" is a weight, and a length in nanometers is a wavelength or a width. */
export function getImpliedLabel(
  tokens: Token[],
  index: number,
  { unit }: Quantity,
): ConceptId[] | null {
  if (WAVELENGTH_UNITS.includes(formatUnit(unit))) return ['wavelength', 'length'];
  const isBesideSubject = [1, -1].some((direction) => {
    const isLinked = hasTag(tokens[index + direction], 'of');
    return (
      (isLinked || direction > 0) &&
      hasTag(tokens[index + direction * (isLinked ? 2 : 1)], 'subject')
    );
  });
  return isBesideSubject && getConceptsOfUnit(unit).includes('weight') ? ['weight'] : null;
}
