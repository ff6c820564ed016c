/** The ways in which a clause of known words can still change the question. */
import {
  findFirstWord,
  hasRequest,
  isMentionedElsewhere,
  isSentenceEdge,
  LINKS,
  TASKS,
  TOPICS,
  type Clause,
} from './clause';
import { hasBase, hasTag, isTagged, type Tag, type Token } from './tokens';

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
const NEGATABLE: Tag[] = ['chat', 'tool', 'fault', 'check', 'explanation'];
const ANSWER_ADJECTIVE =
  /^(?:correct|right|final|overall|full|complete|potential|proposed|resulting)$/;
const COMPLEMENT_LINK = /^(?:as|in|into|is|are|be|have|has|contain|involve)$/;

/** "No calculator", "I don't know" and "You need not simplify" forbid nothing that the solver does. */
function isHarmlessNegation(tokens: Token[], index: number): boolean {
  const object = tokens
    .slice(index + 1)
    .find((token) => !isTagged(token, ...LINKS, 'instrument', 'wish'));
  if (!object) return hasTag(tokens, 'speaker', 'tool') && !hasTag(tokens, ...TOPICS, 'answer');
  if (hasTag(tokens, 'speaker') && /^(?:remember|recall|figure|finish)/.test(object.base))
    return true;
  if (hasBase([object], 'finish', 'complete', 'proceed')) return false;
  const isPermission = hasBase(tokens, 'need', 'necessary', 'have to', 'require', "needn't");
  return (
    isTagged(object, ...NEGATABLE) ||
    (isPermission && isTagged(object, 'simplification', 'law', 'work'))
  );
}

function forbidsSomething({ tokens }: Clause): boolean {
  return tokens.some(({ tag }, index) => tag === 'negation' && !isHarmlessNegation(tokens, index));
}

/** "Which rule applies?" asks for something, and "Can you help?" or "What did you do?" does not. */
function isQuestion({ tokens }: Clause): boolean {
  const first = findFirstWord(tokens);
  if (first?.tag !== 'question') return /^(?:is|are|does|was)$/i.test(first?.text ?? '');
  if (hasTag(tokens, 'fault', 'law', 'preparation')) return true;
  const isAboutOwnWork = hasBase(tokens, 'you') && (first.base === 'how' || hasTag(tokens, 'work'));
  return !hasTag(tokens, 'speaker') && !isAboutOwnWork;
}

/** "Tell me what remains" asks for a second result, and "Tell me what you did" does not. */
function hasIndirectQuestion({ tokens }: Clause): boolean {
  return tokens.some(
    (token, index) =>
      hasBase([token], 'what', 'which', 'who') &&
      hasTag(tokens.slice(0, index), 'output', 'explanation', 'search') &&
      !hasBase(tokens.slice(index + 1), 'you', 'i', 'we', 'to', 'work', 'step'),
  );
}

/** "The answer is a fraction" and "Leave it as a product" set the form of the answer. */
function namesAnswerForm({ tokens }: Clause): boolean {
  const answerIndex = tokens.findIndex(({ tag, base }) => tag === 'answer' || base === 'it');
  if (answerIndex < 0) return false;
  return tokens.slice(answerIndex).some(({ base }, offset, words) => {
    const followers = words.slice(offset + 1);
    // "In the original equation" points at the given math.
    if (!COMPLEMENT_LINK.test(base) || followers[0]?.base === 'the') return false;
    const complement = followers.find((token) => !isTagged(token, 'determiner', 'filler'));
    return isTagged(complement, ...TOPICS, 'descriptor', 'given');
  });
}

/** In "the division method" and "decimal notation", the math word is the point. */
function namesMethod({ tokens }: Clause): boolean {
  return tokens.some((token, index) => {
    const next = tokens[index + 1];
    return (
      isTagged(token, 'form', 'result') && isTagged(next, 'work', 'tool') && next?.base !== 'step'
    );
  });
}

/** "The slope" may be a second question, whereas "We are studying slopes" names a subject. */
function isNewResult(clause: Clause, index: number): boolean {
  const { tokens, after } = clause;
  // In "the reciprocal or Pythagorean identities", the word names a law.
  if (isTagged(tokens[index + 1], 'alternative') && isTagged(tokens[index + 2], 'law'))
    return false;
  const isRepeated = isMentionedElsewhere(tokens[index]?.base ?? '', clause);
  const isIntroduction = hasRequest(after);
  const isAboutWork = hasTag(tokens, 'work', 'law', 'explanation', 'condition', 'reminder');
  if (isRepeated && (isIntroduction || isAboutWork)) return false;
  if (isTagged(tokens[index - 1], 'determiner', 'demonstrative', 'search', 'output')) return true;
  if (hasTag(tokens, 'speaker')) return false;
  return (
    hasTag(tokens, 'instrument') || !(isIntroduction || (isRepeated && hasTag(tokens, 'chat')))
  );
}

function namesNewResult(clause: Clause): boolean {
  const { tokens } = clause;
  // Any result or picture may be the means of a check.
  if (hasTag(tokens, 'check') && hasBase(tokens, 'by', 'to', 'with', 'using', 'use', 'on'))
    return false;
  if (hasTag(tokens, 'drawing') || hasBase(tokens, 'whether')) return true;
  return tokens.some(({ tag }, index) => tag === 'result' && isNewResult(clause, index));
}

/** "I keep making mistakes" and "Watch for errors" do not ask for one, as "with a mistake" does. */
function asksForFault({ tokens }: Clause): boolean {
  if (!hasTag(tokens, 'fault') || hasTag(tokens, 'reminder', 'negation', 'check')) return false;
  return !hasTag(tokens, 'speaker') || hasTag(tokens, 'instrument', 'output');
}

/** "The best solution" and "keep the first one" choose among the answers. */
function selectsAnswer({ tokens }: Clause): boolean {
  if (hasTag(tokens, 'speaker', 'check')) return false;
  const hasQualifier = tokens.some((token, index) => {
    const previous = tokens[index - 1];
    return (
      token.tag === 'answer' &&
      isTagged(previous, 'chat', 'preparation') &&
      !ANSWER_ADJECTIVE.test(previous?.base ?? '')
    );
  });
  const isChoice =
    hasTag(tokens, 'output') &&
    tokens.some(({ base }) => /^(?:first|second|last|next) (?:one|1)$/.test(base));
  return hasQualifier || isChoice || (hasBase(tokens, 'choose') && hasTag(tokens, 'answer'));
}

/** After the math, "We are doing subtraction" may correct its operator. */
function namesOperation({ tokens, before }: Clause): boolean {
  const hasOperation = hasBase(tokens, 'addition', 'subtraction', 'multiplication', 'division');
  return hasOperation && hasTag(before, 'math') && !hasTag(tokens, 'check', 'law');
}

function continuesPhrase({ tokens, before }: Clause): boolean {
  if (isSentenceEdge(before.at(-1))) return false;
  if (isTagged(tokens[0], 'alternative')) return true;
  const isPreparation = hasTag(tokens, 'preparation') && hasTag(tokens, ...TASKS);
  const isPersonal = hasBase(tokens, 'your', 'you', 'our', 'we', "it's", 'because');
  const isAside = hasTag(tokens, 'chat') && (isPersonal || hasTag(tokens, 'negation'));
  return !hasTag(tokens, ...CLAUSE_HEADS) && !isPreparation && !isAside;
}

const CHANGE_TESTS = [
  forbidsSomething,
  isQuestion,
  hasIndirectQuestion,
  namesAnswerForm,
  namesMethod,
  asksForFault,
  selectsAnswer,
  namesOperation,
  continuesPhrase,
  namesNewResult,
];

export function mayChangeQuestion(clause: Clause): boolean {
  return CHANGE_TESTS.some((isChange) => isChange(clause));
}
