import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from '../../core/instructions';
import { FUNCTION_WORDS } from '../../core/lexicon';

/**
 * Words that leave a request unchanged wherever they stand. A word that can narrow or replace the
 * question, such as "not", "positive", "sum", "largest" or "number", is listed only inside a phrase.
 */
export const GENERAL_WORDS = [
  ...NEUTRAL_INSTRUCTIONS.flat(),
  ...CONNECTIVES,
  FUNCTION_WORDS,
  `all, any, also, as, at, both, by, can, could, each, either, every, from, into, may, might, must, need, needed, on, other, own, should,
   so, some, such, them, there, they, those, to, was, we, where, whose, you, your, now, next, again, here, above, below,
   let, let's, suppose, assume, assuming, consider, recall, remember, note, hint, try, be sure, make sure, take care, as always,
   state, stating, identify, indicate, specify, list, name, report, provide, present, represent, record, label, include, obtain, get,
   giving, writing, expressing, leaving, finding, showing, checking, verifying, confirm, rewrite, rewriting, put, putting, convert, converting,
   apply, applying, used, uses, following, indicated, specified, designated, desired, requested, required, stated, listed, provided,
   described, shown, defined, defined by, corresponding, associated, resulting, appropriate, convenient, suitable, easiest, best, most (appropriate|convenient|efficient),
   necessary, possible, applicable, directed, asked, exist[s], exact, exactly, simplest, simplified, reduced, final, correct, original, proper,
   method[s], technique[s], procedure[s], process, strategy, strategies, approach, property, properties, principle[s], rule[s], step[s], work, working,
   information, condition[s], criteria, characteristics, description[s], section, chapter, text, example[s], part[s], practice, review, skills,
   algebra, algebraic, algebraically, analytic, analytically, symbolically, by hand, calculator[s], technology, (graphing|scientific) (calculator|utility|device),
   without[ using| the use of| the aid of][ a| your][ graphing] calculator, no calculator, without (graphing|drawing[ a| the] graph[s]),
   function[s], formula[s], form, fraction[s], decimal[s], radical form, notation, variable[s], unknown[s], letter[s], (1|2|3|4) (variable|unknown)[s],
   (this|these|the next|the following) (1|2|3|4|5|6|7|8|9|1(0|1|2|3|4|5|6|7|8|9)|20|25|30) (problems|exercises), of your (choice|choosing), you (choose|like|prefer|wish),
   if any, if (it|they|any|1) exist[s], (in|to) (simplest|lowest) terms, satisfy, satisfies, satisfying, help[s],
   as well[ as], about, noting, finally, afterwards, thereafter, hence, thus, based on, by your (instructor|teacher), how do you know, (justify|explain|explaining)[ your (answer|reasoning|steps|work)],
   if so, if yes, whenever, wherever, respectively, neatly, clearly, carefully, directly, simply, just, actually, always, please, called, known, labeled, labelled, fit[s], construct, involving, expressed, written, correspond[s], by means of, using (1|one) of the[ given] points, there may be more than 1[ correct] (answer|solution), a topic covered later in this book, looking closely, change, place, placing, manually, from each problem, to describe (your|the) (solution|answer)[s| set], (line|equation|function|parabola|circle|graph)('|’)s, simple radical form,
   guide, task, idea[s], tool[s], learned, learnt, developed, discussed, outlined, demonstrated, previous, derived, in class, efficient, preferred, favorite, mental math, estimate by graphing,
   enter, submit, separated by commas, box, space provided, determining, calculating, computing, evaluating, simplifying, perform, performing, doing, do this, start, begin, starting,
   representing, represented, represents, illustrate, illustrating, locate, verification, calculation[s], numerical evaluation, numerically, real-valued, given above,
   como, dado[s], dada[s], indica, usa, utiliza, aplica, mediante, metodo, por, al, a, cuando, todas, todos, funcion, forma, variable[s], incognita[s], o,
   当, 时, 则, 设, 在, 中, 上, 所有, 全部, 函数, 关于, 利用, 这个, 该, 且, 及, 并且, 方法,
   सभी, जब, जहाँ, पर, द्वारा, विधि, फलन, दिए गए, दी गई, प्रत्येक, हो`,
].join(',');
