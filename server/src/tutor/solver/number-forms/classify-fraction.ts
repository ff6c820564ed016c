import { NUMBER_NAME_TEXT } from '../../locales/elementary/number-names';
import {
  CLASSIFICATION_TEXT,
  DECIMAL_KIND_NAMES,
  FRACTION_KIND_NAMES,
  FRACTION_PART_NAMES,
} from '../../locales/number-forms/classification';
import { createEquation, createMixedNumber, createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { countDecimalPlaces, isInteger, isNegative } from '../../math/rational';
import { createFractionBars } from '../arithmetic/diagrams';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { addFactStep } from '../arithmetic/steps';
import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { isFractionForm } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod } from '../core/template';
import { createPowerProduct, getPrimeFactors, parseWholeNumber } from '../factors/primes';

const QUESTION_WORDS = createInstruction(
  `identify, classify, state, specify, name, tell, whether, as, a, an, or, in, for, fraction, fractions,
   number, mixed number, mixed fraction, o, es, una, fracción, número mixto, 是, 还是, 的, 和, 带分数, या, भिन्न`,
);
const PROPER = createInstruction('proper, propia, 真分数, उचित');
const IMPROPER = createInstruction('improper, impropia, 假分数, विषम');
const NUMERATOR = createInstruction('numerator, numerador, 分子, अंश');
const DENOMINATOR = createInstruction('denominator, denominador, 分母, हर');

const FRACTION_KIND_METHOD = createPhraseMethod(
  { required: [PROPER], optional: [IMPROPER, QUESTION_WORDS] },
  (reading, { learner }) => {
    const numeral = parseNumeral(reading.remainder);
    if (!reading.hasInstruction(IMPROPER) || !isFractionForm(numeral)) return null;
    const { node, form, numerator, denominator } = numeral;
    const fractionKind = numerator < denominator ? 'proper' : 'improper';
    const kind = form === 'mixed' ? form : fractionKind;
    const derivation = new Derivation(learner);
    derivation.addStep({
      markup: formatTex(node),
      claim: numeral.value.abs().lt(1) === (kind === 'proper'),
      text: CLASSIFICATION_TEXT[kind],
      parameters: { number: node, numerator, denominator },
      diagram: createFractionBars([numerator, denominator]),
    });
    const answer = {
      values: [kind],
      text: FRACTION_KIND_NAMES[kind][learner.language],
      markup: null,
    };
    return { derivation, topicIds: ['mixed-numbers'], answer };
  },
);

const FRACTION_PARTS_METHOD = createPhraseMethod(
  { required: [NUMERATOR, DENOMINATOR], optional: [QUESTION_WORDS] },
  (reading, { learner, sourceText }) => {
    const { node, form, numerator, denominator } = parseNumeral(reading.remainder);
    if (form !== 'fraction' || node.kind === 'negation' || /simplif/i.test(sourceText)) return null;
    const parts = { numerator, denominator };
    const derivation = new Derivation(learner);
    derivation.addStep({
      markup: formatTex(node),
      text: NUMBER_NAME_TEXT.identifyParts,
      parameters: parts,
      diagram: createFractionBars([numerator, denominator]),
    });
    const names = (['numerator', 'denominator'] as const).filter((name) =>
      reading.hasInstruction(name === 'numerator' ? NUMERATOR : DENOMINATOR),
    );
    const answer = {
      values: names.map((name) => String(parts[name])),
      text: names
        .map((name) => `${FRACTION_PART_NAMES[name][learner.language]}: ${parts[name]}`)
        .join('; '),
      markup: null,
    };
    return { derivation, topicIds: ['simplifying-fractions'], answer };
  },
);

const FRACTION_NOUN = '(?:the|each|this)(?: following| given)? fractions?';
const WHOLE_NUMBER = '(?:(?:equivalent|equal) to )?a whole number';

const WHOLE_NUMBER_METHOD = createTemplateMethod(
  [
    `(?<isQuestion>is|if|whether) (?:${FRACTION_NOUN} )?{fraction} (?:is )?${WHOLE_NUMBER}`,
    String.raw`(?:(?:decide|state|tell) )?(?<isQuestion>is|if|whether) ${FRACTION_NOUN} (?:is )?${WHOLE_NUMBER}\?? {fraction}`,
    '(?:write|express|rename) {fraction} as a whole number',
    `(?:write|express|rename) ${FRACTION_NOUN} as (?:a )?whole numbers? {fraction}`,
    String.raw`(?:write the |what |which )?whole number (?:that )?(?:is )?(?:equivalent|equal) to (?:${FRACTION_NOUN}\?? )?{fraction}`,
  ],
  ({ fraction, isQuestion }, { learner }) => {
    const { node, form, value, numerator, denominator } = parseNumeral(fraction);
    const isWhole = isInteger(value);
    if (form !== 'fraction' || isNegative(value)) return null;
    const derivation = new Derivation(learner);
    const result = createMixedNumber(value);
    addFactStep(derivation, createEquation(node, result), {
      text: isWhole ? CLASSIFICATION_TEXT.fillWholes : CLASSIFICATION_TEXT.leaveParts,
      parameters: { numerator, denominator },
      diagram: createFractionBars([numerator, denominator]),
    });
    const answer = isQuestion
      ? createYesNoAnswer(isWhole, learner.language)
      : createLineAnswer(result, learner.language);
    return { derivation, topicIds: ['mixed-numbers'], answer };
  },
);

const DECIMAL_OF = '(?:(?:the )?decimal (?:form|expansion|representation) of )?';
const TERMINATES =
  '(?:(?:is|as|has|have|gives?) )?(?:an? )?terminat(?:es?|ing)(?: decimal)?(?<isChoice> or (?:an? )?(?:non-?terminating|(?:non-?terminating )?(?:repeat(?:s|ing)?|recurring)))?(?: decimal)?(?: expansion)?';

/** A fraction in lowest terms terminates when its denominator has no prime factor but 2 and 5. */
const TERMINATION_METHOD = createTemplateMethod(
  [
    `(?:does|is|whether|if) ${DECIMAL_OF}{fraction} ${TERMINATES}`,
    String.raw`(?:(?:state|tell|decide) )?(?:does|is|whether|if) ${DECIMAL_OF}${FRACTION_NOUN} ${TERMINATES}\?? {fraction}`,
  ],
  ({ fraction, isChoice }, { learner }) => {
    const { node, form, value } = parseNumeral(fraction);
    if (form !== 'fraction' || isInteger(value)) return null;
    const derivation = new Derivation(learner, node);
    applyRules(derivation, ARITHMETIC_RULES);
    const primes = getPrimeFactors(parseWholeNumber(String(value.d)));
    const kind = countDecimalPlaces(value) === null ? 'repeating' : 'terminating';
    const product = createPowerProduct(primes);
    addFactStep(derivation, createEquation(createRational(value.d), product), {
      text: CLASSIFICATION_TEXT[kind],
      parameters: { product },
    });
    const answer = isChoice
      ? { values: [kind], text: DECIMAL_KIND_NAMES[kind][learner.language], markup: null }
      : createYesNoAnswer(kind === 'terminating', learner.language);
    return { derivation, topicIds: ['converting-numbers'], answer };
  },
);

export const FRACTION_CLASSIFICATION_METHODS: TextMethod[] = [
  WHOLE_NUMBER_METHOD,
  TERMINATION_METHOD,
  FRACTION_KIND_METHOD,
  FRACTION_PARTS_METHOD,
];
