import { CLASSROOM_WORDS } from '../core/descriptive-words';
import type { Instruction } from '../core/method';
import { createInstruction } from '../core/phrases';

/** Words that hold a sentence together, and requests that name no particular result. */
const SENTENCE_WORDS = createInstruction(
  `a, about, again, all, along, also, an, and, any, are, as, at, be, by, can, do, doing, each, for,
   from, have, has, here, how, i, if, in, is, it, its, let, make, me, more, my, need, now, of, on,
   or, other, out, please, so, some, take, that, the, their, them, then, these, they, this, to,
   try, up, us, use, using, way, ways, we, what, when, which, will, with, without, you, your,
   answer, answers, arithmetic, calculation, calculations, calculator, checked, complete, correct,
   exercise, exercises, following, help, knowledge, long time, mental, mentally, method, must,
   not to use, possible, practice, problem, problems, question, questions, quickly, remember,
   first, necessary, now that, provide, quotients, sums, products, value, values, review, section, should, time, work`,
);

function compilePhrases(phrases: Instruction, flags: string): RegExp {
  const longestFirst = phrases.toSorted((first, second) => second.length - first.length);
  return new RegExp(`(?<![a-z'-])(?:${longestFirst.join('|')})(?![a-z'-])`, flags);
}

const CLASSROOM_WORD = compilePhrases(CLASSROOM_WORDS, 'i');
const KNOWN_PHRASE = compilePhrases([...CLASSROOM_WORDS, ...SENTENCE_WORDS], 'gi');
const SENTENCE = /(?<=^|[.!?:] ?)(?!which |is )[a-z][a-z ,'-]{8,}[.!?:]/gi;
const TASK_VERB = /^(?:calculate|compute|evaluate|simplify|solve|factor|find|determine|perform)$/i;

function shortenSentence(sentence: string): string {
  if (!CLASSROOM_WORD.test(sentence)) return sentence;
  const otherWords = sentence.replace(KNOWN_PHRASE, '').match(/[a-z]+/gi) ?? [];
  if (!otherWords.every((word) => TASK_VERB.test(word))) return sentence;
  return otherWords.length > 0 ? ` ${otherWords.join(' and ')}:` : ' ';
}

/**
 * Removes sentences such as "Let us see how well you remember the work.", and shortens those such as
 * "Calculate the following in the easiest way." to their verb.
 */
export function removeClassroomTalk(text: string): string {
  return text.replace(SENTENCE, shortenSentence);
}
