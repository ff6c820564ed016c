/** Classifies a clause by the tags of its words. A word outside the vocabulary rules out every kind. */
import {
  hasOtherRequest,
  hasRequest,
  isMentionedElsewhere,
  isSentenceEdge,
  isWholeSentence,
  LINKS,
  listPredicates,
  TASKS,
  type Clause,
  type Predicate,
} from './clause';
import { isHarmlessPredicate, TOPICS } from './harmless-predicates';
import { hasBase, hasTag, type Tag, type Token } from './tokens';

/** Words that no remark may have. */
const EXCLUDED: Tag[] = ['math', 'unknown', 'blocked', 'relation', 'noAnswer'];
/** A part of a sentence needs one of these. "And the equation" only continues a noun phrase. */
const CLAUSE_HEADS: Tag[] = [
  'speaker',
  'work',
  'tool',
  'law',
  'step',
  'check',
  'explanation',
  'output',
  'reminder',
  'label',
  'simplification',
];
/** What a writer may deny or forbid without effect on the answer. */
const NEGATABLE: Tag[] = ['chat', 'tool', 'fault', 'check', 'explanation', 'filler'];

function listFollowers(tokens: Token[], tag: Tag): Token[][] {
  return tokens.flatMap((token, index) => (token.tag === tag ? [tokens.slice(index + 1)] : []));
}

function findFirstWord(tokens: Token[]): Token | undefined {
  return tokens.find(({ tag }) => !['filler', 'conjunction', 'comma', 'preposition'].includes(tag));
}

/** "No calculator", "I don't know" and "You need not simplify" forbid nothing that the solver does. */
function hasHarmlessNegations({ tokens }: Clause): boolean {
  const isPermission = hasBase(tokens, 'need', 'necessary', 'have to', 'require', "needn't");
  return listFollowers(tokens, 'negation').every((followers) => {
    const object = followers.find(({ tag }) => ![...LINKS, 'instrument', 'wish'].includes(tag));
    if (!object) return hasTag(tokens, 'speaker', 'tool') && !hasTag(tokens, ...TOPICS, 'answer');
    if (hasTag(tokens, 'speaker') && /^(?:remember|recall|figure)/.test(object.base)) return true;
    return (
      NEGATABLE.includes(object.tag) ||
      (isPermission && ['simplification', 'law', 'work'].includes(object.tag))
    );
  });
}

/** "Which rule applies?" asks for something, and "Can you help?" or "What did you do?" does not. */
function isQuestion({ tokens }: Clause): boolean {
  const first = findFirstWord(tokens);
  if (first?.tag !== 'question') return /^(?:is|are|does|was)$/i.test(first?.text ?? '');
  const isPersonal = hasTag(tokens, 'speaker') || hasBase(tokens, 'you');
  return (
    !isPersonal ||
    hasTag(tokens, 'fault', 'law', 'preparation') ||
    (first.base !== 'how' && !hasTag(tokens, 'work', 'speaker'))
  );
}

/** "The answer is a fraction" and "Leave it as a product" set the form of the answer. */
function namesAnswerForm({ tokens }: Clause): boolean {
  const answerIndex = tokens.findIndex(({ tag, base }) => tag === 'answer' || base === 'it');
  return tokens.some((token, index) => {
    if (
      answerIndex < 0 ||
      index <= answerIndex ||
      !/^(?:as|in|into|is|are|be|have|has|contain|involve)$/.test(token.base)
    )
      return false;
    const complement = tokens
      .slice(index + 1)
      .find(({ tag }) => tag !== 'determiner' && tag !== 'filler');
    const isOriginal = complement?.base === 'original' || tokens[index + 1]?.base === 'the';
    return [...TOPICS, 'descriptor', 'given'].some((tag) => tag === complement?.tag) && !isOriginal;
  });
}

/** In "the division method" and "decimal notation", the math word is the point. */
function namesMethod({ tokens }: Clause): boolean {
  return tokens.some(
    ({ tag }, index) =>
      (tag === 'form' || tag === 'result') &&
      hasTag(tokens.slice(index + 1, index + 2), 'work', 'tool') &&
      tokens[index + 1]?.base !== 'step',
  );
}

/** "The slope" may be a second question, whereas "We are studying slopes" names a subject. */
function namesNewResult(clause: Clause): boolean {
  return clause.tokens.some((token, index) => {
    if (token.tag !== 'result') return false;
    if (
      hasTag(clause.tokens, 'work', 'law', 'explanation', 'condition', 'reminder') ||
      hasRequest(clause.after)
    ) {
      if (isMentionedElsewhere(token.base, clause)) return false;
    }
    const isDefinite = hasTag(
      clause.tokens.slice(Math.max(0, index - 1), index),
      'determiner',
      'demonstrative',
      'search',
      'output',
    );
    const isSubjectMatter =
      hasRequest(clause.after) ||
      hasTag(clause.tokens, 'speaker') ||
      (hasTag(clause.tokens, 'chat') && isMentionedElsewhere(token.base, clause));
    return (
      isDefinite ||
      !isSubjectMatter ||
      (hasTag(clause.tokens, 'instrument') && !hasTag(clause.tokens, 'speaker'))
    );
  });
}

/** Lists the predicates without the means of a check: "Check by multiplying", "Multiply to check". */
function listOwnPredicates(clause: Clause): Predicate[] {
  const predicates = listPredicates(clause);
  const checkIndex = predicates.findIndex(({ verb }) => verb?.tag === 'check');
  if (checkIndex < 0) return predicates;
  const means = predicates.slice(0, checkIndex);
  const isPurpose =
    means.filter(({ isCommand }) => isCommand).length <= 1 &&
    means.at(-1)?.objects.at(-1)?.base === 'to' &&
    !hasTag(clause.tokens, 'valueTask') &&
    hasOtherRequest(clause);
  return predicates.filter(({ isCommand }, index) =>
    index < checkIndex ? !isPurpose : index === checkIndex || isCommand,
  );
}

function hasOwnHead(tokens: Token[]): boolean {
  if (tokens[0]?.tag === 'alternative') return false;
  const isPreparation = hasTag(tokens, 'preparation') && hasTag(tokens, ...TASKS);
  const isAside =
    hasTag(tokens, 'chat') &&
    (hasTag(tokens, 'speaker') ||
      hasBase(tokens, 'your', 'you', 'our', 'we', "it's", 'because') ||
      hasTag(tokens, 'negation'));
  return hasTag(tokens, ...CLAUSE_HEADS) || isPreparation || isAside;
}

function isHarmless(clause: Clause): boolean {
  const { tokens, before } = clause;
  if (hasTag(tokens, ...EXCLUDED) || !hasHarmlessNegations(clause)) return false;
  if (isQuestion(clause) || namesAnswerForm(clause) || namesMethod(clause)) return false;
  if (hasTag(tokens, 'fault') && !hasTag(tokens, 'speaker', 'reminder', 'negation', 'check'))
    return false;
  if (!isSentenceEdge(before.at(-1)) && !hasOwnHead(tokens)) return false;
  const predicates = listOwnPredicates(clause);
  const isCheck =
    hasTag(tokens, 'check') && hasBase(tokens, 'by', 'to', 'with', 'using', 'use', 'on');
  if (
    !isCheck &&
    (namesNewResult(clause) || hasTag(tokens, 'drawing') || hasBase(tokens, 'whether'))
  )
    return false;
  return predicates.every((predicate) => isHarmlessPredicate(predicate, clause));
}

/** "If it is undefined, say so", "or state that it does not exist". The solver does so by itself. */
function isFallbackAnswer(clause: Clause): boolean {
  const { tokens } = clause;
  if (hasTag(tokens, 'math', 'unknown', 'blocked', 'relation', 'fault') || !hasOtherRequest(clause))
    return false;
  if (
    hasBase(tokens, 'whether', 'which', 'what') ||
    listPredicates(clause).some(
      ({ verb, isCommand }) => isCommand && TASKS.some((tag) => tag === verb?.tag),
    )
  )
    return false;
  const isUnmentioned = (token: Token): boolean =>
    token.base === 'prime'
      ? !isMentionedElsewhere('factor', clause)
      : hasTag([token], 'result', 'drawing') && !isMentionedElsewhere(token.base, clause);
  if (tokens.some(isUnmentioned)) return false;
  const isFailure =
    hasTag(tokens, 'noAnswer') ||
    (hasTag(tokens, 'negation') &&
      (hasTag(tokens, 'existence', ...TASKS) || hasBase(tokens, 'cannot', "can't", 'apply')));
  const isReport = hasTag(tokens, 'output', 'explanation') || hasBase(tokens, 'answer');
  if (isFailure && isReport)
    return (
      findFirstWord(tokens)?.tag !== 'negation' &&
      (hasTag(tokens, 'condition', 'alternative') || hasBase(tokens, 'for'))
    );
  if (isFailure)
    return (
      isWholeSentence(clause) &&
      hasBase(tokens, 'may', 'might', 'some', 'all') &&
      !hasBase(tokens, 'you')
    );
  return (
    findFirstWord(tokens)?.tag === 'condition' &&
    hasTag(tokens, 'existence', 'answer') &&
    !hasTag(tokens, 'negation', 'chat', ...TOPICS.filter((tag) => tag === 'part')) &&
    !isReport &&
    hasTag(tokens.slice(-1), 'existence', 'answer', 'comma')
  );
}

/** Tests for a clause that no method has a use for: chat, a heading, or a request to explain or check. */
export function isRemark(clause: Clause): boolean {
  const { tokens } = clause;
  const isAboutMethod =
    hasTag(
      tokens,
      'law',
      'tool',
      'step',
      'simplification',
      'formTask',
      'operation',
      'part',
      'descriptor',
    ) ||
    (hasTag(tokens, 'instrument') && hasTag(tokens, 'work'));
  if (isAboutMethod && !hasTag(tokens, 'check', 'speaker', 'explanation', 'negation'))
    return isFallbackAnswer(clause);
  return isHarmless(clause) || isFallbackAnswer(clause);
}

/** Also accepts aids, laws and preparatory steps, which a method may follow and its answer does not depend on. */
export function isRemarkOrGuidance(clause: Clause): boolean {
  return isHarmless(clause) || isFallbackAnswer(clause);
}
