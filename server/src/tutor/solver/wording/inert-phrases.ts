import { CLASSROOM_WORDS } from '../core/descriptive-words';
import { Lexicon } from '../core/lexicon';

/** Tools that help a learner calculate, and give the result that the solver's steps give. */
const AIDS = `(graphing|scientific) calculator, calculator[s], technology, mental math[s], in your head,
  (mental|written|standard|short|usual|best|easiest|any|either|each|special short) (method|algorithm)[s],
  inspection, scratch paper, graph paper, number sense, doubles, near doubles,
  (base-ten|base 10|base-10) blocks, counters, (a|the) number line, number lines, (a|the) model, models,
  place value, (related|basic|number) fact[s], fact famil(y|ies), (a|the) drawing, a picture,
  propert(y|ies) of (operations|real numbers|the real numbers), [rules for |rules for the ]order of operations, precedence rules,
  (rules|laws|properties) (of|for) (exponents|indices|logarithms|logs|radicals|surds|signs),
  [relevant ](exponent|index|logarithm|log|sign) (rule|law|formula|property|properties)[s],
  (5|3|4) laws of (logarithms|indices|exponents), trial and error, from memory,
  relationship between multiplication and division, (a|the) bar model, algebra tiles, a table, symmetry,
  (a|the) (horizontal|vertical) format, any valid method, calculus, bidmas, bodmas, pemdas, pedmas,
  related (addition|subtraction|multiplication|division) fact[s], inverse operations, working backwards,
  (1|2)-step equations, algebra, a generic rectangle, properties of (identities|inverses), the (rules|laws|properties)`;

/** Steps that the solver takes wherever they apply. */
const ROUTINE_STEPS = `regroup[ing], renaming, borrow[ing], carry[ing], cancel[ling], canceling,
  common factors, (line|lining) up the (decimal points|decimals|digits), arrange in columns,
  in columns, vertically, (find|finding) (a|the) (common|least common|lowest common) denominator,
  (find|finding) the lcd, count (on|back), make a 10, expand each term within parentheses, break apart the addends,
  (convert|converting|change|changing) [the |any ]mixed numbers (to|into) improper fractions,
  (show|showing) (all|each|every|the|your) step[s], (show|showing) clear [algebraic ]working,
  (check|checking) [the validity of ](all|all your|your|the) (potential|proposed) solution[s],
  (check|watch|look) for extraneous (solutions|roots), reject any value not in the domain,
  reverse the inequality sign, insert placeholders for missing terms, annex zeros, suitable rearrangement, (change|changing) the divisor to a whole number,
  (look|looking) for a common factor, factor out the gcf first, clear (fractions|decimals) first,
  (simplify|simplifying) each (radical|term|side), (gather|gathering|collect|collecting) like terms`;

/** Ways to rewrite the given math. They change its form, and never its value or its solutions. */
const REWRITING = `(expand|simplify|clear|factor|multiply|rewrite|arrang|rearrang|condens|transpos)[e|ing],
  (remove|removing) [the ](brackets|parentheses|grouping symbols|radicals),
  (combin|rationaliz|rationalis|divid|isolat)(e|ing), factorising, factorizing, undo[ing], free from,
  collect[ing], hence, clear of, the (numerator|denominator|fraction|expression|equation|function|integrand),
  bracket[s], parentheses, grouping symbols, fractions, decimals, radicals, operations, (like|similar) terms,
  by the conjugate, by the highest power of x, (the left|the right|each) side, both sides,
  absolute value bars, term by term, in descending powers, identify the indeterminate form`;

/** Forms that the solver's answers have unless another one is asked for. */
const DEFAULT_FORMS = `(in|into|to) [its |their |the ](simplest|simplified|most simplified|lowest) (form|terms|term),
  exact (answer|value|form)[s], exactly, answers only, exact answers only, (do not|don't) round,
  (do not|don't) (use|give) (decimal approximations|approximations),
  simplify (radicals|all radicals|any radicals), with a positive denominator, fully,
  (any|all) fractions in (fractional form|lowest terms|simplest form), fractions in simplest form,
  keep decimals in the percentage, if you have to[ round],
  writing down the full calculator display, (all|any) fractions have to be presented, do not need to write restrictions, any undefined,
  definite or indefinite, each term in its simplest form, a rational answer,
  irrational solutions in exact form, as simply as possible, as far as possible, some answers are negative,
  with respect to the (implied|independent|appropriate) variable`;

/** A lesson explains each step, which is all that these ask for. */
const EXPLANATIONS = `be (prepared|ready) to, (explain|show|describe|illustrate|motivate|justify) (your|how you|the steps),
  explain or show, don't forget to check, explain how the answer agrees with what was expected, reasoning, thinking,
  (give|giving) [a ]reason[s], in the space (provided|below), (box|circle|underline) your, show all your working`;

const HEADINGS = `extension, optional, bonus, challenge, review, warm up, fluently, correctly, mixed practice,
  (advanced|harder|more|further|additional|miscellaneous|mixed|basic|worked) (examples|exercises|problems|questions),
  mostly about notation, (first|second|third|next|last) [mental ]test, only the answer[s],
  between the substitution and elimination method, manually, it won't help, n.b, these techniques, the methods, as directed, copy and`;

/** Words that hold a sentence together, and nouns that name no particular result. */
const SENTENCE_WORDS = `a, about, after, again, all, along, also, an, and, any, are, as, at, at least 1 time,
  attempting, be, below, can, decide on, do, doing, don't forget, down, each, everything, for, from, get, give,
  have, has, here, how, i, if, in, is, it, its, leave, let, make, may, me, more, my, need, needed, now, of, on,
  once, or, other, out, please, present, presented, put, representing, express, so, some, state, sure, take, that, the, their, them, then,
  these, they, this, till, to, try, until, up, us, way, ways, we, what, when, where, which, will,
  write, giving, leaving, remembering, you, your, answer[s], arithmetic, calculation[s], checked, complete, correct,
  exercise[s], final, first, following, help, knowledge, long time, mental, mentally, method, must,
  necessary, not to use, now that, possible, practice, problem[s], products, provide, question[s], quickly,
  quotients, remember, result[s], section, should, solution, steps, sums, time, value[s], work`;

const TASK_VERBS =
  'calculate, compute, evaluate, simplify, solve, factor, find, determine, perform';

/**
 * The phrases of clauses that do not change the question. Words such as "not", "only" and "graph"
 * occur only inside a longer phrase.
 */
export const INERT_PHRASES = new Lexicon({
  remark: [...CLASSROOM_WORDS, DEFAULT_FORMS, EXPLANATIONS, HEADINGS].join(','),
  aid: AIDS,
  instrument: 'use, using, with, without, by, apply, applying',
  routineStep: ROUTINE_STEPS,
  rewriting: REWRITING,
  connective: SENTENCE_WORDS,
  task: TASK_VERBS,
});
