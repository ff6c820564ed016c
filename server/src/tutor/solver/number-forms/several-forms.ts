import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import type { Expression } from '../../math/expression';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { Instruction, MethodResult, Problem } from '../core/method';
import { parseNumeral, splitList } from '../core/number-list';
import { createTemplateMethod, parseCapture } from '../core/template';
import { NUMBER_FORM_METHOD } from './convert-form';
import { TO_DECIMAL, TO_FRACTION, TO_MIXED_NUMBER, TO_PERCENT } from './target-forms';

const MAX_NUMBER_COUNT = 6;

const TARGETS: [noun: RegExp, instruction: Instruction][] = [
  [/^(?:(?:simplified|reduced|common) )?fractions?$|^fraccion$|^分数$|^भिन्न$/i, TO_FRACTION],
  [/^improper fractions?$/i, TO_FRACTION],
  [/^mixed (?:number|fraction)s?$/i, TO_MIXED_NUMBER],
  [/^decimals?$|^小数$|^दशमलव$/i, TO_DECIMAL],
  [/^percent(?:age)?s?$|^porcentaje$|^百分数$|^प्रतिशत$/i, TO_PERCENT],
];
const TARGET_LIST = [
  /^(?:write|express|convert|change|escribe|expresa|convierte):? (?:each:? |the )?(?:(?:percent|decimal|fraction|number)s? )?(?:as|to|into|in|como|a) (?<targets>[^\d.:]+)[.:]? (?<numbers>[-(\d.].*)$/i,
  /^(?:write|express|convert|change|escribe|expresa|convierte) (?<numbers>[-(\d.][^a-z]*(?:and [^a-z]+)?) (?:as|to|into|in|como|a) (?<targets>\D+)$/i,
  /^把(?<numbers>[-\d.][^\p{L}]*)(?:分别)?[化写]成(?<targets>\D+)$/u,
  /^(?<numbers>[-\d.][^\p{L}]*) को (?<targets>\D+) में (?:बदलिए|लिखिए)$/u,
];
/** With a singular target, "3 and 1/4 as a decimal" is one number. */
const MIXED_NUMBER_WITH_AND = /^\d+ and \d+\/\d+$/;
const TARGET_SEPARATOR = /,? (?:and|y|और) |, |和| (?=\([b-c]\) )/i;
const TARGET_AFFIX =
  /^(?:[ⓐ-ⓒ] |\([a-c]\) |both |then |as |to |in |como |an? )*|(?: in (?:simplest|lowest))? (?:form|terms)$/gi;

function convertToForm(
  line: Expression,
  target: Instruction,
  problem: Problem,
): MethodResult | null {
  return NUMBER_FORM_METHOD.solveLine({
    ...problem,
    text: '',
    line,
    targetVariable: null,
    hasInstruction: (instruction) => instruction === target,
  });
}

/** "3/4 = _ %" */
export const PERCENT_BLANK_METHOD = createTemplateMethod(
  [String.raw`{number}\s?=\s?(?:[_?]|\.{3,})\s?%`],
  ({ number }, problem) => convertToForm(parseNumeral(number).node, TO_PERCENT, problem),
);

/** Writes one number in several forms, or several numbers in one form. */
export function convertToSeveralForms(problem: Problem): MethodResult | null {
  const groups = TARGET_LIST.map((pattern) => pattern.exec(problem.text)?.groups).find(Boolean);
  const targets = groups?.targets
    ?.split(TARGET_SEPARATOR)
    .map((name) => TARGETS.find(([noun]) => noun.test(name.trim().replace(TARGET_AFFIX, '')))?.[1]);
  if (!targets?.every((target) => target !== undefined)) return null;
  const listText = groups?.numbers ?? '';
  const isMixedNumber =
    MIXED_NUMBER_WITH_AND.test(listText) && /^an? /i.test(groups?.targets ?? '');
  const lines = splitList(isMixedNumber ? listText.replace(' and ', ' ') : listText).map(
    parseCapture,
  );
  const isSingleConversion = targets.length === 1 && lines.length === 1 && !isMixedNumber;
  if (
    isSingleConversion ||
    (targets.length > 1 && lines.length > 1) ||
    lines.length > MAX_NUMBER_COUNT
  )
    return null;

  const derivation = new Derivation(problem.learner);
  const answers = lines.flatMap((line) =>
    targets.map((target) => {
      const result = requireValue(convertToForm(line, target, problem), 'a conversion');
      derivation.addStep({
        line,
        relation: 'start',
        text: NUMBER_FORM_TEXT.startConversion,
        parameters: { number: line },
      });
      derivation.addSteps(result.derivation.steps);
      return getAnswer(result);
    }),
  );
  if (problem.decimalPlaces !== null && !answers.every(({ isRounded }) => isRounded)) return null;
  return { derivation, topicIds: ['converting-numbers'], answer: joinAnswers(answers) };
}
