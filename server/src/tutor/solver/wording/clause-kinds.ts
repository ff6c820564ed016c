/** Classifies a clause by the tags of its words. A word outside the vocabulary rules out every kind. */
import {
  hasOtherRequest,
  hasRequest,
  isCalculusRequest,
  isMentionedElsewhere,
  isSentenceEdge,
  isWholeSentence,
  findFirstWord,
  listPredicates,
  TASKS,
  type Clause,
  type Predicate,
} from './clause';
import { isHarmlessPredicate } from './harmless-predicates';
import { mayChangeQuestion } from './question-changes';
import { hasBase, hasTag, isTagged, type Tag, type Token } from './tokens';

/** Words that can change any question. */
const CHANGERS: Tag[] = ['math', 'unknown', 'blocked', 'relation'];
/** Words about how to work, which a method may follow. */
const METHOD_WORDS: Tag[] = [
  'law',
  'tool',
  'step',
  'simplification',
  'formTask',
  'operation',
  'part',
  'descriptor',
];

/** Lists the predicates without the means of a check: "Check by multiplying", "Multiply to check". */
function listOwnPredicates(clause: Clause): Predicate[] {
  const predicates = listPredicates(clause);
  const checkIndex = predicates.findIndex(({ verb }) => isTagged(verb, 'check'));
  if (checkIndex < 0) return predicates;
  const means = predicates.slice(0, checkIndex);
  const isPurpose =
    means.at(-1)?.objects.at(-1)?.base === 'to' &&
    means.filter(({ isCommand }) => isCommand).length <= 1 &&
    !means.some(
      ({ verb, objects }) =>
        isTagged(verb, 'valueTask', 'search') ||
        (isTagged(verb, ...TASKS) && hasTag(objects, 'drawing')),
    ) &&
    hasOtherRequest(clause);
  return predicates.filter(({ isCommand }, index) =>
    index < checkIndex ? !isPurpose : index === checkIndex || isCommand,
  );
}

function isHarmless(clause: Clause): boolean {
  if (hasTag(clause.tokens, ...CHANGERS, 'noAnswer')) return false;
  if (mayChangeQuestion(clause)) return false;
  return listOwnPredicates(clause).every((predicate) => isHarmlessPredicate(predicate, clause));
}

function namesFailure(tokens: Token[]): boolean {
  const isNegatedTask =
    hasTag(tokens, 'negation') &&
    (hasTag(tokens, 'existence', ...TASKS) || hasBase(tokens, 'apply'));
  return isNegatedTask || hasTag(tokens, 'noAnswer') || hasBase(tokens, 'cannot', "can't");
}

/** "If it is prime, say so" is a fallback beside "Factor", and a question elsewhere. */
function namesOtherTopic(clause: Clause): boolean {
  return clause.tokens.some(({ tag, base }) => {
    if (base === 'prime') return !isMentionedElsewhere('factor', clause);
    return (
      (tag === 'result' || tag === 'drawing') &&
      base !== 'root' &&
      !isMentionedElsewhere(base, clause)
    );
  });
}

/** "If it is undefined, say so", "Some may be prime", "if it exists". The solver reports these by itself. */
function isFallbackAnswer(clause: Clause): boolean {
  const { tokens } = clause;
  if (hasTag(tokens, ...CHANGERS, 'fault') || hasBase(tokens, 'whether', 'which', 'what'))
    return false;
  const hasCommand = listPredicates(clause).some(
    ({ verb, isCommand }) => isCommand && isTagged(verb, ...TASKS),
  );
  if (hasCommand || namesOtherTopic(clause) || !hasOtherRequest(clause)) return false;
  const first = findFirstWord(tokens);
  const isReport = hasTag(tokens, 'output', 'explanation') || hasBase(tokens, 'answer');
  if (!namesFailure(tokens)) {
    const isCondition =
      isTagged(first, 'condition') &&
      isTagged(
        tokens.findLast(({ tag }) => tag !== 'comma'),
        'existence',
        'answer',
      );
    return isCondition && !isReport && !hasTag(tokens, 'negation', 'chat', 'part');
  }
  if (!isReport)
    return (
      isWholeSentence(clause) &&
      hasBase(tokens, 'may', 'might', 'some', 'all') &&
      !hasBase(tokens, 'you')
    );
  return (
    !isTagged(first, 'negation') &&
    (hasTag(tokens, 'condition', 'alternative') || hasBase(tokens, 'for'))
  );
}

/** In "Add the values and divide to find the mean", the verb after "to" is the request, whatever the means. */
function isMeans(clause: Clause): boolean {
  const { tokens, before, after } = clause;
  const isOpening = isSentenceEdge(before.at(-1)) && tokens.at(-1)?.base === 'to';
  if (!isOpening || !isTagged(after[0], ...TASKS)) return false;
  // Equations and calculus have named methods, which the solver does not replace.
  if (after[0]?.base === 'solve' || isCalculusRequest(clause)) return false;
  const hasOtherPoint =
    hasTag(tokens, 'math', 'unknown', 'blocked', 'negation', 'question', 'fault') ||
    hasTag(tokens, 'work', 'law', 'tool', 'drawing', 'form') ||
    hasBase(tokens, 'rounding', 'change', 'flip', 'remove', 'move', 'replace');
  return !hasOtherPoint && (hasRequest(tokens) || hasTag(tokens, 'step'));
}

/** Tests for a clause that no method has a use for: chat, a heading, or a request to explain or check. */
export function isRemark(clause: Clause): boolean {
  const { tokens } = clause;
  const isAboutMethod =
    hasTag(tokens, ...METHOD_WORDS) || (hasTag(tokens, 'instrument') && hasTag(tokens, 'work'));
  const isGuidance =
    isAboutMethod && !hasTag(tokens, 'check', 'speaker', 'explanation', 'negation');
  return (!isGuidance && isHarmless(clause)) || isFallbackAnswer(clause);
}

/** Also accepts aids, laws and preparatory steps, which a method may follow and its answer does not depend on. */
export function isRemarkOrGuidance(clause: Clause): boolean {
  return isHarmless(clause) || isMeans(clause) || isFallbackAnswer(clause);
}
