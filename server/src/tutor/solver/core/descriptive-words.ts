import { createInstruction } from './phrases';

/**
 * Single words and remarks that describe an exercise. A word that can change what is asked, such as
 * "not", "which", "square" or "reciprocal", is absent, and is accepted only inside a method's phrase.
 */
export const DESCRIPTIVE_WORDS = createInstruction(
  `an, as, at, be, by, do, if, in, into, is, it, its, of, on, or, so, to, for, from, that, their,
   them, they, those, are, has, have, any, all, both, either, every, you, your, we, us, may, can,
   should, must, will, need, try, make, let, suppose, consider, where, when, whenever, wherever,
   now, next, also, again, here, there, above, below, such, some, further, then, thus, hence,
   once, according, accordingly, via, through, about, involving, containing, contain, contains,
   having, appear, appears, shown, listed, provided, stated, specified, requested, required,
   described, defined, indicated, given, corresponding, resulting, respective, respectively,
   final, correct, appropriate, appropriately, suitable, proper, necessary, needed, possible,
   applicable, available, quantity, quantities, number, numbers, item, items, set, sets, pair,
   pairs, section, part, example, examples, practice, review, work, way, process, procedure,
   technique, techniques, strategy, knowledge, idea, concept, definition, definitions, formula,
   formulas, formulae, identity, identities, rule, rules, law, laws, property, properties,
   method, methods, pattern, patterns, combination, use, uses, used, apply, applying, help, aid,
   perform, performing, carry out, doing, finding, evaluating, computing, calculating, writing,
   expressing, leaving, giving, calculation, calculations, computation, computations,
   simplification, operation, operations, order of operations, grouping symbols,
   numerical evaluation, numerical, numerically, algebraic, algebraically, analytically,
   symbolic, mental, mentally, directly, quickly, easily, complete, completely, fully, exact,
   exactly, simple, simpler, simplest, equivalent, polynomial, polynomials, monomial, monomials,
   binomial, binomials, trinomial, trinomials, quadratic, quadratics, cubic, linear, function,
   functions, variable, variables, letters, parentheses, bracket, brackets, special, basic,
   general, same, unlike, different, multivariable, several, various, hint, note, remember,
   recall, be sure, make sure, in one step, in 1 step, as far as possible, as much as possible,
   as simply as possible, if it exists, if they exist, that exist, if defined, if any,
   if not possible, or state that it is undefined, or state it is undefined, state the answer,
   state your answer, without multiplying, without a calculator, do not use a calculator,
   without using a calculator, without the use of a calculator, utiliza, utilice, aplica,
   aplique, aplicando, realice, efectúe, indicada, indicadas, indicado, indicados, dada, dadas,
   dado, dados, sea, sean, una, uno, un, en, con, para, cuando, donde, que, sus, su, reglas,
   regla, identidades, función, funciones, fracción, fracciones, potencia, potencias, término,
   términos, forma, 函数, 运用, 利用, 根据, 性质, 法则, 下式, 各, 当, 时, 设, 则, 其中, 且, 和, 的, फलन, फलनों, नियम,
   नियमों, उपयोग करके, प्रयोग करके, जब, जहाँ, तथा, हो, हैं, पर, के लिए`,
);

/** These describe an exercise too, except where they name the form or the kind of the answer. */
export const FORM_WORDS = createInstruction(
  `form, forms, notation, term, terms, fraction, fractions, exponent, exponents, index, indices,
   power, powers, base, bases, radical, radicals, surd, surds, exponential, exponentials,
   logarithmic, real, rational, mixed, common, only, real numbers`,
);

/** Words with which a workbook talks to its reader. None has a meaning in math. */
export const CLASSROOM_WORDS = createInstruction(
  `ability, able, accurate, accurately, acquired, activity, actually, afterwards, already, always,
   assignment, attention, because, been, before, begin, being, best, book, care, careful,
   carefully, challenge, challenging, chapter, choice, choose, class, classmate, classmates,
   classwork, clearly, closely, comfortable, confidence, continue, convenient, conventions, could,
   develop, difficult, difficulty, discussed, earlier, easier, easiest, easy, educator, efficient,
   efficiently, enable, encircle, enjoy, establish, extra, familiar, feel, forget, friend, fun,
   gained, going, good, great, group work, hand, handy, hard, helpful, homework, however, idea,
   improve, improving, instructor, just, keep, know, learn, learned, learning, learnt, lesson,
   let's, like to, logic, look, loose, luck, manage, math, mathematical, mathematics, maths, might,
   mind, much, neat, neatly, newly, notebook, okay, opportunity, our, own, page, paper, partner,
   pen, pencil, pocket, practise, prefer, previous, previously, problem-solving, quick, quiz,
   ready, really, refresh, refresher, revise, revised, revision, see, shortest, shouldn't, simply,
   since, skill, skills, smart, start, still, stuck, studied, study, tackle, task, tasks, teacher,
   test, textbook, things, think, today, together, trouble, understand, understanding, useful,
   very, want, warm-up, well, what you, wish, workbook, working, worksheet, would, yourself`,
);
