/** Tests whether a verb with its objects asks for anything that the main request does not. */
import {
  hasOtherRequest,
  hasRequest,
  isMentionedElsewhere,
  LINKS,
  type Clause,
  type Predicate,
} from './clause';
import { findToken, hasBase, hasTag, type Tag, type Token } from './tokens';

type PredicateTest = (predicate: Predicate, clause: Clause) => boolean;

/** Nouns that can name a result or a form of the answer. */
export const TOPICS: Tag[] = ['form', 'part', 'result'];
const AIDS: Tag[] = ['work', 'law', 'tool'];
export const NOUNS: Tag[] = [...TOPICS, ...AIDS, 'given', 'answer', 'fault'];

/** In calculus these name the method, which the solver does not replace. */
const NAMED_RULE = /^(?:product|quotient|chain|power) rule$/;
const REARRANGING_LAW = /^(?:commutative|associative|distributive|property|pattern|fact family)/;
/** "Use the conjugate" is a step, whereas "use exponents" sets the form of the answer. */
const COMMON_DEVICE = /common|same|conjugate|lcd|gcf|placeholder|column|difference of|perfect/;

function isCalculusRequest(clause: Clause): boolean {
  return isMentionedElsewhere('derivative', clause) || isMentionedElsewhere('integral', clause);
}

/** Returns the last noun of the first noun phrase, as "rule" in "the derivative rules you use". */
function findObject(objects: Token[]): Token | undefined {
  const start = objects.findIndex(({ tag }) => NOUNS.includes(tag));
  return objects.find(
    (_, index) =>
      start >= 0 && index >= start && !hasTag(objects.slice(index + 1, index + 2), ...NOUNS),
  );
}

function hasNewNoun(objects: Token[], clause: Clause, ...tags: Tag[]): boolean {
  return objects.some(
    (token) => tags.includes(token.tag) && !isMentionedElsewhere(token.base, clause),
  );
}

/** "First", "Remember to" and "You may need to" offer a step, where a bare command asks for a result. */
function isSuggestion({ tokens }: Clause): boolean {
  return (
    hasTag(tokens, 'preparation', 'reminder') || hasBase(tokens, 'may', 'might', 'help', 'try')
  );
}

/** A value or a solution is the same however the math is rewritten first. */
function asksForValue({ before, after }: Clause): boolean {
  const others = [...before, ...after];
  return hasTag(others, 'valueTask', 'search') || hasBase(others, 'differentiate', 'integrate');
}

/** "I need help" is harmless, and "I need the slope" or "Decimals are preferred" is not. */
const isHarmlessWish: PredicateTest = ({ objects }, { tokens }) => {
  const object = objects.find(({ tag }) => !LINKS.includes(tag));
  if (!object) return objects.length > 0 || !hasTag(tokens, ...TOPICS);
  return ![...TOPICS, 'descriptor'].includes(object.tag);
};

/** "Write the answer in your notebook" is harmless, and "Write the equation" is not. */
const isHarmlessOutput: PredicateTest = ({ verb, objects }, clause) => {
  const object = findObject(objects);
  if (verb?.base === 'copy') return true;
  if (hasBase(objects, 'another', 'another 1', 'another one', '1 more', 'one more')) return false;
  if (!object) return hasOtherRequest(clause) || hasTag(clause.tokens, 'speaker', 'answer');
  if (object.tag === 'answer') {
    // "Find the discriminant and give the solutions" asks for two results.
    const isRequested =
      !hasBase([object], 'solution', 'value', 'solution set') ||
      hasBase(objects, 'your') ||
      hasTag([...clause.before, ...clause.after], 'valueTask');
    return isRequested && (!hasTag(objects, ...TOPICS, 'tool') || hasBase(objects, 'paper'));
  }
  if (hasBase(objects, 'best', 'first', 'most', 'easiest')) return false;
  return (
    object.tag === 'work' ||
    (object.tag === 'law' &&
      hasOtherRequest(clause) &&
      !hasBase([object], 'formula', 'fact family', 'pattern'))
  );
};

/** "Label each derivative" is harmless beside "Differentiate", and "Describe the graph" is not. */
const isHarmlessExplanation: PredicateTest = (predicate, clause) => {
  const { objects } = predicate;
  const object = findObject(objects);
  if (hasBase(objects, 'why') && !hasBase(objects, 'work')) return false;
  if (!object) return !hasTag(objects, 'descriptor');
  if (object.tag === 'given') return hasBase(objects, 'how') || hasTag(objects, 'demonstrative');
  if (object.tag === 'tool') return hasOtherRequest(clause) && hasBase(clause.tokens, 'illustrate');
  return isHarmlessOutput(predicate, clause) || isMentionedElsewhere(object.base, clause);
};

/** "Check each quotient" is harmless, and "Check if it is a polynomial" is a question. */
const isHarmlessCheck: PredicateTest = ({ objects }, clause) => {
  const object = findObject(objects);
  if (!hasOtherRequest(clause)) return hasBase(objects, 'your') || !object;
  const isAboutAnswer =
    !object ||
    hasBase(objects, 'your', 'it') ||
    ['answer', 'work', 'part', 'tool', 'fault'].includes(object.tag);
  return isAboutAnswer || !hasTag(objects, 'condition');
};

/** "Use the log rules" is harmless, and "Use decimals" or "by elimination" is not. */
const isHarmlessInstrument: PredicateTest = ({ verb, objects }, clause) => {
  const object = findObject(objects);
  const isSubjectMatter = verb?.base === 'with' && hasTag(clause.tokens, 'speaker', 'auxiliary');
  if (isSubjectMatter || !object) return true;
  // "Use the commutative property to rewrite" asks for what the law gives.
  if (objects.some(({ base }) => NAMED_RULE.test(base)) && isCalculusRequest(clause))
    return hasTag(clause.tokens, 'condition');
  if (hasTag(objects, 'law'))
    return (
      !hasBase(
        [...clause.before, ...clause.tokens, ...clause.after],
        'rewrite',
        'write',
        'fill in',
        'complete',
      ) || !objects.some(({ base }) => REARRANGING_LAW.test(base))
    );
  if (object.tag === 'tool') return hasOtherRequest(clause) || !hasBase(objects, 'to');
  if (object.tag === 'part')
    return COMMON_DEVICE.test(object.base) || hasTag(clause.tokens, 'reminder', 'check');
  return !hasTag([object], ...TOPICS);
};

/** "Before you solve it" mentions the request, and "Then solve it" is a request. */
const isHarmlessValueTask: PredicateTest = ({ isCommand, objects }, clause) =>
  hasOtherRequest(clause) &&
  (!isCommand || findObject(objects)?.tag === 'part' || hasTag(objects, 'step'));

const isHarmlessSearch: PredicateTest = (predicate, clause) => {
  const object = findObject(predicate.objects);
  if (object?.tag === 'work') return true;
  if (object?.tag === 'part')
    return (
      hasOtherRequest(clause) &&
      (isSuggestion(clause) || !predicate.isCommand || hasRequest(clause.after))
    );
  return (
    !predicate.isCommand &&
    hasOtherRequest(clause) &&
    !hasNewNoun(predicate.objects, clause, 'form', 'given')
  );
};

/** "Factor first" prepares the request. "Factor your answer" adds to it, and "by factoring" names its method. */
const isHarmlessRewriting: PredicateTest = ({ verb, isCommand, objects }, clause) => {
  if (
    !verb ||
    !hasOtherRequest(clause) ||
    (hasTag(objects, 'answer') && !hasTag(clause.tokens, 'check'))
  )
    return false;
  if (!isCommand && isMentionedElsewhere(verb.base, clause)) return true;
  if (/^(?:convert|differentiate|integrate)$/.test(verb.base)) return false;
  if (verb.tag === 'operation' && !hasTag(objects, 'part'))
    return !isCommand && hasBase(clause.tokens, 'before', 'when', 'after');
  return (
    isSuggestion(clause) ||
    (asksForValue(clause) && (hasRequest(clause.after) || hasTag(objects, 'part')))
  );
};

const isHarmlessStep: PredicateTest = ({ verb, objects }, clause) => {
  if (!hasOtherRequest(clause)) return false;
  if (hasBase(objects, 'as', 'into') || verb?.base === 'rewrite')
    return isSuggestion(clause) || (asksForValue(clause) && hasRequest(clause.after));
  return true;
};

/** Answers are always simplified. */
const isHarmlessSimplification: PredicateTest = ({ isCommand }, clause) =>
  isCommand
    ? hasRequest(clause.before) ||
      (hasRequest(clause.after) && (isSuggestion(clause) || asksForValue(clause)))
    : hasOtherRequest(clause);

const TESTS_BY_VERB: Partial<Record<Tag, PredicateTest>> = {
  wish: isHarmlessWish,
  output: isHarmlessOutput,
  explanation: isHarmlessExplanation,
  check: isHarmlessCheck,
  instrument: isHarmlessInstrument,
  valueTask: isHarmlessValueTask,
  search: isHarmlessSearch,
  formTask: isHarmlessRewriting,
  operation: isHarmlessRewriting,
  step: isHarmlessStep,
  simplification: isHarmlessSimplification,
};

/** "These equations have fractions" describes the math, and "Make a table" asks for something. */
function isHarmlessSubject({ objects }: Predicate, clause: Clause): boolean {
  const articleIndex = objects.findIndex(({ base }) => base === 'a' || base === 'an');
  const isCreation =
    objects[articleIndex - 1]?.tag === 'chat' &&
    hasTag(objects.slice(articleIndex, articleIndex + 2), 'given', 'tool', ...TOPICS);
  if (isCreation && !hasTag(clause.tokens, 'speaker')) return false;
  if (!findToken(objects, [...TOPICS, 'law'])) return true;
  const isDescription =
    hasTag(objects, 'auxiliary', 'reminder', 'speaker', 'preparation', 'condition') ||
    hasBase(objects, 'you') ||
    objects.length < clause.tokens.length;
  return hasRequest(clause.after) || (isDescription && hasRequest(clause.before));
}

export function isHarmlessPredicate(predicate: Predicate, clause: Clause): boolean {
  const test = predicate.verb ? TESTS_BY_VERB[predicate.verb.tag] : isHarmlessSubject;
  return test?.(predicate, clause) ?? false;
}
