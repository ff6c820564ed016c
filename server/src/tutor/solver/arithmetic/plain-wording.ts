import type { MethodResult, Problem, TextMethod } from '../core/method';
import { createProblem } from '../core/read-problem';
import { runUnlessUnsupported } from '../core/template';

const DETERMINERS = '(?:(?:the|each|every|this|these|following|given|indicated|1 of|1|of) )';
const NUMBER_KIND = '(?:(?:whole|natural|counting|rational|real|decimal|2|3) )';
const GROUP = '(?:(?:pair|set|list|group|collection)s? of )';
const NUMBER_NOUN = '(?:numbers?|numerals?|integers?|decimals?|fractions?|quantit(?:y|ies)|cases?)';
const REFERENCE_START = '(?:(?:of|for|in) )?(?=the|each|every|this|following|given)';
const CLAUSE_START = '(?<=^|[.,:] |and |to )';

/** Words that only point to the numbers of a task, say how to present it, or name a way to do it. */
const REDUNDANT_WORDS = new RegExp(
  `(?<![a-z-])(?:${[
    // In "the number of factors" the noun asks for a count.
    `${REFERENCE_START}${DETERMINERS}+${GROUP}?${NUMBER_KIND}?${NUMBER_NOUN}(?! of )(?: (?:given |shown )?below(?=[.:,]))?`,
    `${REFERENCE_START}${DETERMINERS}*(?:following|these)(?= (?:is|are|to|into|as|in) |[.:,?]| [^a-z])`,
    `${CLAUSE_START}(?:identify|state|specify|tell|decide|check|test|indicate|classify|name|determine|find|give|write down)(?= )`,
    '(?:by )?(?:using|use|with) (?:the |a |your )?(?:divisibility (?:rules?|tests?)|(?:rules?|tests?) (?:of|for) divisibility|number line|dimensional analysis|given criterion|division(?=, ))(?: to)?',
    '^(?:translate (?:in)?to an equation and solve|copy and complete(?: the statement)?|fill in the blanks?)(?=[.:])',
    '(?:and )?(?:giving|give|with) (?:a )?reasons?(?: for your answers?)?',
  ].join('|')})(?![a-z-])`,
  'gi',
);

function removeRedundantWords({ text, learner }: Problem): string {
  const shortened = text.replace(REDUNDANT_WORDS, '');
  if (shortened === text) return text;
  return createProblem(shortened.replace(/ +(?=[ .,:?](?!\d))/g, ''), learner).text;
}

/**
 * Returns `methods`, followed by one that offers them the text without its redundant words: "Classify
 * the following numbers as even or odd: 14" becomes "as even or odd: 14". Do not pass a method for
 * which the kind of number matters.
 */
export function withPlainWording(methods: TextMethod[]): TextMethod[] {
  function solvePlainWording(problem: Problem): MethodResult | null {
    const text = removeRedundantWords(problem);
    if (text === problem.text) return null;
    for (const method of methods) {
      const result = runUnlessUnsupported(() => method({ ...problem, text }));
      if (result) return result;
    }
    return null;
  }
  return [...methods, solvePlainWording];
}
