import { MEASURE_CALCULATION_TEXT } from '../../locales/geometry/calculations';
import {
  createDecimal,
  createEquation,
  createPower,
  createRational,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { addFactStep } from '../arithmetic/steps';
import { createYesNoAnswer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { splitList } from '../core/number-list';
import { createTemplateMethod, parseCapture } from '../core/template';
import { simplifyExpression } from '../symbolic/simplify';

const SIDES = String.raw`(?<sides>(?:[\d.,;/\s√]|[abc]\s?=|and|y|[cm]?m|in|ft|和|और)+?)`;
const SIDE_LABEL = /[abc] ?= ?/g;
const UNIT = /\b(?:[cm]?m|in|ft)\b/g;
const UNIT_SUFFIX = new RegExp(String.raw` ?${UNIT.source}\.?`, 'g');
const LENGTHS = '(?:sides|side lengths|lengths(?: of sides)?|measures)';
const WITH_SIDES = `(?:with|whose) (?:the (?:given|following) )?${LENGTHS}(?: of| are| measure)?(?: lengths?)?`;
const FORM =
  '(?:(?:can|could) )?(?:form|make|(?:be|are) the (?:sides|side lengths|lengths of the sides) of)';
const RIGHT_TRIANGLE = 'a right(?:-angled| angled)? triangle';
const WHETHER = '(?:is|whether|if)';

/** Applies the converse of the Pythagorean theorem to three sides in one unit. */
export const RIGHT_TRIANGLE_TEST_METHOD = createTemplateMethod(
  [
    `${WHETHER} (?:a|the) triangle ${WITH_SIDES} ${SIDES} (?:is )?${RIGHT_TRIANGLE}`,
    `(?:state )?${WHETHER} (?:a|the|each) triangle (?:${WITH_SIDES} )?(?:is )?${RIGHT_TRIANGLE}\\?? ${SIDES}`,
    `(?:do|can|${WHETHER}) (?:the )?(?:${LENGTHS} )?${SIDES} ${FORM} ${RIGHT_TRIANGLE}`,
    String.raw`(?:do|${WHETHER}) (?:the numbers )?(?<sides>\d+,\s?\d+,?\s?(?:and\s)?\d+) (?:form|are) a pythagorean triplet?`,
    `(?:do|can|which of|${WHETHER}) (?:the|these)(?: following| given)?(?: ${LENGTHS})? ${FORM} ${RIGHT_TRIANGLE}\\?? ${SIDES}`,
    String.raw`${WHETHER} \(?(?<sides>\d+,\s?\d+,\s?\d+)\)? (?:is )?a pythagorean triplet?`,
    String.raw`${WHETHER}(?: or not)? the (?:given )?triangle with legs a and b and hypotenuse c is a right triangle(?: or not)? a\s?=\s?{a} b\s?=\s?{b} (?:and )?c\s?=\s?{c}`,
    `es rectangulo (?:un|el) triangulo de lados ${SIDES}`,
    `(?:三边|边长)(?:分别)?为${SIDES}的三角形是直角三角形吗`,
    `क्या ${SIDES} भुजाओं वाला त्रिभुज समकोण(?: त्रिभुज)? है`,
  ],
  ({ a, b, c, sides: text = [a, b, c].join(', ') }, { learner }) => {
    const units = text.match(UNIT) ?? [];
    const sides = splitList(text.replace(SIDE_LABEL, '').replace(UNIT_SUFFIX, '')).map(
      parseCapture,
    );
    const squares = sides
      .map((side) => createPower(side, createRational(2)))
      .map((square) => ({
        square,
        value: requireValue(getExactValue(simplifyExpression(square)), 'a rational square'),
      }))
      .sort((first, second) => first.value.compare(second.value));
    const [short, middle, long, extra] = squares;
    if (!short?.value.gt(0) || !middle || !long || extra || new Set(units).size > 1) return null;

    // A named hypotenuse must be the longest side.
    if (c && long.square.kind === 'power' && long.square.base !== sides[2]) return null;

    const derivation = new Derivation(learner);
    const sum = short.value.add(middle.value);
    const facts = [
      [
        createEquation(createSum([short.square, middle.square]), createDecimal(sum)),
        MEASURE_CALCULATION_TEXT.squareLegs,
      ],
      [
        createEquation(long.square, createDecimal(long.value)),
        MEASURE_CALCULATION_TEXT.squareLongestSide,
      ],
    ] as const;
    for (const [fact, ruleText] of facts) {
      addFactStep(derivation, fact, { text: ruleText });
    }
    return {
      derivation,
      topicIds: ['pythagorean-theorem'],
      answer: createYesNoAnswer(sum.equals(long.value), learner.language),
    };
  },
);
