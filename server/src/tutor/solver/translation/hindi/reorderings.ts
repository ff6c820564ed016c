import { createRefusal, type Rewrite } from '../glossary';
import { reorderClauses } from './clauses';
import { CONSTRUCTIONS } from './constructions';
import { ENGLISH_USAGE } from './english-usage';
import { compileRewordings } from './marks';

/** A postposition that no clause could place. */
const UNPLACED_POSTPOSITION = '[‹«⌈]';

/** English readers would take the first noun for a shape, a polynomial's degree or "factorize". */
const MISLEADING_NOUNS = [
  '(?:square|cube) of (?:its|the) (?:side|edge|diagonal|radius|diameter|height|hypotenuse)',
  'the degree (?:in|of) [^a-zA-Z]+$',
  '(?:write|find) a factor of',
].join('|');

export const REORDERINGS: readonly Rewrite[] = [
  ...compileRewordings(CONSTRUCTIONS),
  [/^.+$/gs, reorderClauses],
  createRefusal(UNPLACED_POSTPOSITION),
  ...compileRewordings(ENGLISH_USAGE),
  createRefusal(MISLEADING_NOUNS),
];
