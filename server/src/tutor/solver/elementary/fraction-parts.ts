import { COUNTING_TEXT } from '../../locales/elementary/counting';
import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import { createEquation, createVariable } from '../../math/builders';
import { isZero } from '../../math/rational';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createOperation } from '../core/facts';
import { parseNumeral } from '../core/number-list';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod } from '../core/template';
import { getRelation } from '../linear/inverse-operations';

const WHAT_PART = 'what (?:fractional )?(?:part|fraction)';

/** "3/8 of what number is 6?" and "What part of 8 is 6?" both ask for a missing factor. */
export const MISSING_FACTOR_METHOD = createTemplateMethod(
  [
    '{known} of what(?: number)? is {total}',
    '{total} is {known} of what(?: number)?',
    '(?:if )?{known} of a number is {total} (?:what is|find) the number',
    '(?:whole|number) if {known} of it is {total}',
    'whole if {known} is {total}',
    `${WHAT_PART} of {known} is {total}`,
    `{total} is ${WHAT_PART} of {known}`,
    '{known} de que numero (?:es|son) {total}',
    'que (?:parte|fraccion) de {known} (?:es|son) {total}',
    '[1一]个数的{known}是{total}(?: )?求?这个数',
    '{total}是{known}的几分之几',
    'किस संख्या का {known} {total} है',
    '{total} {known} का कौन सा भाग है',
  ],
  (captures, { learner }) => {
    const [known, total] = [parseNumeral(captures.known), parseNumeral(captures.total)];
    if (isZero(known.value)) return null;
    const blank = createVariable('?');
    const equation = createEquation(createOperation('×', [known.node, blank]), total.node);
    const quotient = createOperation('÷', [total.node, known.node]);
    const derivation = new Derivation(learner, equation);
    derivation.addStep({
      line: equation,
      relation: 'start',
      text: WORD_FORM_TEXT.translate,
      parameters: { expression: equation },
    });
    derivation.addStep({
      line: createEquation(blank, quotient),
      changedNodes: [quotient],
      text: COUNTING_TEXT.findFactor,
      parameters: { known: known.node, total: total.node },
    });
    applyRules(derivation, ARITHMETIC_RULES);
    const answer = createLineAnswer(getRelation(derivation).right, learner.language);
    return { derivation, topicIds: ['dividing-fractions'], answer };
  },
);
