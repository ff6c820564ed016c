/** Tests whether a verb with its objects asks for anything that the main request does not. */
import {
  hasOtherRequest,
  hasRequest,
  isCalculusRequest,
  isMentionedElsewhere,
  isWholeSentence,
  LINKS,
  listOtherTokens,
  TOPICS,
  type Clause,
  type Predicate,
} from './clause';
import { hasBase, hasTag, isTagged, type Tag, type Token } from './tokens';

type PredicateTest = (predicate: Predicate, clause: Clause) => boolean;

const NOUNS: Tag[] = [...TOPICS, 'work', 'law', 'tool', 'given', 'answer', 'fault'];
/** In calculus these name the method, which the solver does not replace. */
const NAMED_RULE = /^(?:product|quotient|chain|power) rule$/;
/** With "rewrite", these ask for what the law gives, not for a value. */
const REARRANGING_LAW = /^(?:commutative|associative|distributive|property|pattern|fact family)/;
/** "Use the conjugate" is a step, whereas "use exponents" sets the form of the answer. */
const DEVICE = /common|same|conjugate|lcd|gcf|placeholder|column|difference of|perfect/;
const OTHER_EXERCISE = /^(?:another|1 more|one more)/;

/** Returns the last noun of the first noun phrase, as "rule" in "the derivative rules you use". */
function findObject(objects: Token[]): Token | undefined {
  return objects.find(
    (token, index) => isTagged(token, ...NOUNS) && !isTagged(objects[index + 1], ...NOUNS),
  );
}

function hasMatch(tokens: Token[], pattern: RegExp): boolean {
  return tokens.some(({ base }) => pattern.test(base));
}

/** "First", "Remember to" and "You may need to" offer a step, where a bare command asks for a result. */
function isSuggestion({ tokens }: Clause): boolean {
  return (
    hasTag(tokens, 'preparation', 'reminder') || hasBase(tokens, 'may', 'might', 'help', 'try')
  );
}

/** A value or a solution is the same however the math is rewritten first. */
function asksForValue(clause: Clause): boolean {
  const others = listOtherTokens(clause);
  return hasTag(others, 'valueTask', 'search') || hasBase(others, 'differentiate', 'integrate');
}

function isPreparation(clause: Clause): boolean {
  return isSuggestion(clause) || (asksForValue(clause) && hasRequest(clause.after));
}

/** "I need help" is harmless, and "I need the slope" or "Decimals are preferred" is not. */
const isHarmlessWish: PredicateTest = ({ objects }, { tokens }) => {
  if (objects.length === 0) return !hasTag(tokens, ...TOPICS);
  const object = objects.find((token) => !isTagged(token, ...LINKS));
  return !isTagged(object, ...TOPICS, 'descriptor');
};

/** "Find the discriminant and give the solutions" asks for two results. */
function isRequestedAnswer(objects: Token[], clause: Clause): boolean {
  if (hasTag(objects, ...TOPICS) || (hasTag(objects, 'tool') && !hasBase(objects, 'paper')))
    return false;
  const isSpecific =
    hasBase(objects, 'solution', 'value', 'solution set') && !hasBase(objects, 'your');
  return !isSpecific || hasTag(listOtherTokens(clause), 'valueTask');
}

/** "Write the answer in your notebook" is harmless, and "Write the equation" is not. */
const isHarmlessOutput: PredicateTest = ({ verb, objects }, clause) => {
  if (verb?.base === 'copy') return true;
  if (hasMatch(objects, OTHER_EXERCISE)) return false;
  const object = findObject(objects);
  if (!object && hasBase(objects.slice(0, 1), 'a', 'an')) return false;
  if (!object) return hasOtherRequest(clause) || hasTag(clause.tokens, 'speaker', 'answer');
  if (object.tag === 'answer') return isRequestedAnswer(objects, clause);
  if (hasBase(objects, 'best', 'first', 'most', 'easiest')) return false;
  if (object.tag !== 'law') return object.tag === 'work';
  return hasOtherRequest(clause) && !hasBase([object], 'formula', 'fact family', 'pattern');
};

/** "Label each derivative" is harmless beside "Differentiate", and "Describe the graph" is not. */
const isHarmlessExplanation: PredicateTest = (predicate, clause) => {
  const { objects } = predicate;
  if (hasBase(objects, 'why') && !hasBase(objects, 'work')) return false;
  const object = findObject(objects);
  if (!object) return !hasTag(objects, 'descriptor');
  if (object.tag === 'given') return hasBase(objects, 'how') || hasTag(objects, 'demonstrative');
  if (object.tag === 'tool') return hasOtherRequest(clause) && hasBase(clause.tokens, 'illustrate');
  return isHarmlessOutput(predicate, clause) || isMentionedElsewhere(object.base, clause);
};

/** "Check each quotient" is harmless, and "Check if it is a polynomial" is a question. */
const isHarmlessCheck: PredicateTest = ({ objects }, clause) => {
  const object = findObject(objects);
  if (!object || hasBase(objects, 'your')) return true;
  const isAboutAnswer = isTagged(object, 'answer', 'work', 'part', 'tool', 'fault');
  return hasOtherRequest(clause) && (isAboutAnswer || !hasTag(objects, 'condition'));
};

function isHarmlessLaw(objects: Token[], clause: Clause): boolean {
  if (hasMatch(objects, NAMED_RULE) && isCalculusRequest(clause))
    return hasTag(clause.tokens, 'condition');
  const words = [...clause.tokens, ...listOtherTokens(clause)];
  return !(
    hasMatch(objects, REARRANGING_LAW) && hasBase(words, 'rewrite', 'write', 'fill in', 'complete')
  );
}

/** "Use the log rules" is harmless, and "Use decimals" or "by elimination" is not. */
const isHarmlessInstrument: PredicateTest = ({ verb, objects }, clause) => {
  const object = findObject(objects);
  const isSubjectMatter = verb?.base === 'with' && hasTag(clause.tokens, 'speaker', 'auxiliary');
  if (isSubjectMatter || !object) return true;
  if (hasTag(objects, 'law')) return isHarmlessLaw(objects, clause);
  // In "Use a diagram to model", no request remains.
  if (object.tag === 'tool') return hasOtherRequest(clause) || !hasBase(objects, 'to');
  if (object.tag !== 'part') return !isTagged(object, ...TOPICS);
  return DEVICE.test(object.base) || hasTag(clause.tokens, 'reminder', 'check');
};

/** "Before you solve it" mentions the request, and "Then solve it" is a request. */
const isHarmlessValueTask: PredicateTest = ({ isCommand, objects }, clause) =>
  hasOtherRequest(clause) && (!isCommand || isTagged(findObject(objects), 'part'));

/** "First find a common denominator" is a step, and "Then find the sum" is a request. */
const isHarmlessSearch: PredicateTest = ({ isCommand, objects }, clause) => {
  const object = findObject(objects);
  if (isTagged(object, 'work')) return true;
  if (!hasOtherRequest(clause)) return false;
  if (isTagged(object, 'part'))
    return !isCommand || isSuggestion(clause) || hasRequest(clause.after);
  const nouns = objects.filter((token) => isTagged(token, 'form', 'given'));
  return !isCommand && nouns.every(({ base }) => isMentionedElsewhere(base, clause));
};

/** "Factor first" prepares the request. "Factor your answer" adds to it, and "by factoring" names its method. */
const isHarmlessRewriting: PredicateTest = ({ verb, isCommand, objects }, clause) => {
  if (!verb || !hasOtherRequest(clause) || hasTag(objects, 'answer')) return false;
  if (!isCommand && isMentionedElsewhere(verb.base, clause)) return true;
  if (hasBase([verb], 'convert', 'differentiate', 'integrate')) return false;
  if (verb.tag === 'operation' && !hasTag(objects, 'part')) {
    return !isCommand && hasBase(clause.tokens, 'before', 'when', 'after');
  }
  return isPreparation(clause) || (asksForValue(clause) && hasTag(objects, 'part'));
};

/** "Regroup" is routine, and "Rewrite as a sum" may ask for a form. */
const isHarmlessStep: PredicateTest = ({ verb, objects }, clause) => {
  if (!hasOtherRequest(clause)) return false;
  const namesForm = hasBase(objects, 'as', 'into');
  if (namesForm && isWholeSentence(clause)) return isSuggestion(clause);
  return !(namesForm || verb?.base === 'rewrite') || isPreparation(clause);
};

/** Every answer is simplified, so "Simplify" adds nothing to another request. */
const isHarmlessSimplification: PredicateTest = ({ isCommand }, clause) => {
  if (!isCommand) return hasOtherRequest(clause);
  return hasRequest(clause.before) || (hasRequest(clause.after) && isPreparation(clause));
};

/** "These equations have fractions" describes the math, and "Make a table" asks for something. */
const isHarmlessSubject: PredicateTest = ({ objects }, clause) => {
  const articleIndex = objects.findIndex(({ base }) => base === 'a' || base === 'an');
  const isCreation =
    isTagged(objects[articleIndex - 1], 'chat') &&
    isTagged(objects[articleIndex + 1], 'given', 'tool', ...TOPICS);
  if (isCreation && !hasTag(clause.tokens, 'speaker')) return false;
  if (!hasTag(objects, ...TOPICS, 'law') || hasRequest(clause.after)) return true;
  const isFullSentence =
    objects.length < clause.tokens.length ||
    hasTag(objects, 'auxiliary', 'reminder', 'speaker', 'preparation', 'condition') ||
    hasBase(objects, 'you');
  return isFullSentence && hasRequest(clause.before);
};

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

export function isHarmlessPredicate(predicate: Predicate, clause: Clause): boolean {
  const isHarmless = predicate.verb ? TESTS_BY_VERB[predicate.verb.tag] : isHarmlessSubject;
  return isHarmless?.(predicate, clause) ?? false;
}
