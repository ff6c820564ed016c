import { NUMBER_NAME_TEXT } from '../../locales/elementary/number-names';
import {
  CLASSIFICATION_TEXT,
  FRACTION_KIND_NAMES,
  FRACTION_PART_NAMES,
} from '../../locales/number-forms/classification';
import { formatTex } from '../../math/format-tex';
import { createFractionBars } from '../arithmetic/diagrams';
import { Derivation } from '../core/derivation';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { isFractionForm } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';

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

export const FRACTION_CLASSIFICATION_METHODS: TextMethod[] = [
  FRACTION_KIND_METHOD,
  FRACTION_PARTS_METHOD,
];
