import { DESCRIPTIVE_WORDS } from '../../core/descriptive-words';
import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from '../../core/instructions';
import { FUNCTION_WORDS } from '../../core/lexicon';
import { createInstruction } from '../../core/phrases';

/** These describe one line of math, but change a request about solutions: "the number of points". */
const QUESTION_CHANGING_WORDS = createInstruction(
  `number, numbers, quantity, quantities, different, same, unlike, equivalent, several, various,
  combination, pattern, patterns, definition, definitions, cubic`,
);

/**
 * Words that leave a request unchanged wherever they stand. A word that can narrow or replace the
 * question, such as "not", "positive", "sum", "largest" or "number", is listed only inside a phrase.
 */
export const GENERAL_WORDS = [
  ...NEUTRAL_INSTRUCTIONS.flat(),
  ...CONNECTIVES,
  ...DESCRIPTIVE_WORDS.filter((word) => !QUESTION_CHANGING_WORDS.includes(word)),
  FUNCTION_WORDS,
  `could, might, other, own, was, whose, let's, assume, assuming, take care, as always, state,
  stating, identify, indicate, specify, list, name, report, provide, present, represent, record,
  label, include, showing, checking, verifying, confirm, rewrite, rewriting, put, putting,
  convert, converting, designated, desired, defined by, associated, convenient, easiest, best,
  most (appropriate|convenient|efficient), directed, asked, exist[s], reduced, original,
  procedure[s], strategies, approach, principle[s], step[s], working, information, condition[s],
  criteria, characteristics, description[s], chapter, text, part[s], skills, algebra, analytic,
  symbolically, calculator[s], technology, (graphing|scientific) (calculator|utility|device),
  without[ using| the use of| the aid of][ a| your][ graphing] calculator,
  without (graphing|drawing[ a| the] graph[s]), form, fraction[s], decimal[s], radical form,
  notation, unknown[s], letter[s], (1|2|3|4) (variable|unknown)[s],
  (this|these|the next|the following) (1|2|3|4|5|6|7|8|9|1(0|1|2|3|4|5|6|7|8|9)|20|25|30) (problems|exercises),
  of your (choice|choosing), you (choose|like|prefer|wish), if (it|they|any|1) exist[s],
  (in|to) (simplest|lowest) terms, satisfy, satisfies, satisfying, help[s], as well[ as],
  noting, finally, afterwards, thereafter, based on, by your (instructor|teacher),
  how do you know, (justify|explain|explaining)[ your (answer|reasoning|steps|work)], if so,
  if yes, neatly, clearly, simply, just, actually, always, called, known, labeled, labelled,
  fit[s], construct, expressed, written, correspond[s], by means of,
  using (1|one) of the[ given] points, there may be more than 1[ correct] (answer|solution),
  a topic covered later in this book, looking closely, change, place, placing, manually,
  from each problem, to describe (your|the) (solution|answer)[s| set],
  (line|equation|function|parabola|circle|graph)('|’)s, simple radical form, guide, task,
  idea[s], tool[s], learned, learnt, developed, discussed, outlined, demonstrated, previous,
  derived, in class, efficient, preferred, favorite, mental math, estimate by graphing, enter,
  submit, separated by commas, box, space provided, determining, do this, start, begin,
  starting, representing, represented, represents, illustrate, illustrating, locate,
  verification, real-valued, given above, como, indica, mediante, metodo, por, al, todas, todos,
  funcion, incognita[s], o, 在, 中, 上, 所有, 全部, 关于, 这个, 该, 及, 并且, 方法, सभी, द्वारा, विधि, दिए गए,
  दी गई, प्रत्येक, reasoning, clear, full, fully, describe, deduce, examine, investigate, establish, seek, ascertain,
  work out, figure out, find out, write down, note down, i.e, that is, in order (that|to),
  namely, whereby, being, been, were, did, get[s], gives, got, yield[s], result[s] in, made,
  takes, having, missing (value|values|variable), certain, particular, usual, ordinary,
  standard method, short, special, quick, elementary, additional, pair of,
  be (prepared|ready) to`,
].join(',');

/** Asks for the name of a method, and not for its result. */
export const METHOD_CHOICE =
  '(identify|determine|find|name|state|which|what)[ is][ the][ most appropriate| most convenient| best| easiest] (method|technique), more convenient';
