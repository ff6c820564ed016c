import { STOICHIOMETRY_TEXT } from '../../locales/chemistry/reactions';
import { createProduct, createQuotient, createRational } from '../../math/builders';
import { Derivation } from '../core/derivation';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import { addCalculation } from '../formulas/calculation';
import { createMeasurementAnswer, type Measurement } from '../formulas/measurement';
import { addConversionSteps } from '../units/conversion-steps';
import { findQuantities, type Quantity } from '../units/quantity';
import { getUnit } from '../units/read-unit';
import { hasSameDimension } from '../units/unit';
import { addBalanceSteps } from './balance';
import { addMolarMassSteps } from './molar-mass';
import { extractReaction, type Species } from './reaction';
import { extractSubstances, formatSubstance, type Substance } from './substance';

const GRAM = getUnit('g');
const MOLE = getUnit('mol');

/** "§" stands for a substance and "#" for the given amount. */
const GIVEN = /# ?(?:of |de |的)?§/;
const ASKED = {
  mass: /(?:how many grams|mass|cuantos gramos|masa)(?: in grams)? (?:of|de) §|多少克 ?§|§ ?的质量|कितने ग्राम §|§ का द्रव्यमान/i,
  amount:
    /(?:how many|number of|cuantos) moles (?:of|de) §|多少(?:摩尔| ?mol) ?§|§ ?的物质的量|कितने मोल §|§ के कितने मोल/i,
};

const WORDS = new Lexicon({
  neutral: `${FUNCTION_WORDS}, §, from, by, to, can, (produc|consum|requir|decompos)(e|es|ed|ing), (form|react|burn|obtain|need|yield)[s|ed|ing],
    made, make, complete[ly], excess, reaction, equation, according to, using, combustion, decomposition, [un]balanced, in grams,
    (produc|obtien)(e|en), (form|necesit|reaccion|quem)(a|an|ar), producir, a partir de, al, según, reacción, ecuación, exceso, completamente,
    根据, 反应, 方程式, 化学, 中, 完全, 燃烧, 分解, 生成, 可[以], 能, 需要, 消耗, 足量, 由,
    से, अभिक्रिया, समीकरण, अनुसार, बनेगा, बनेगी, बनेंगे, बनता, प्राप्त, उत्पन्न, चाहिए, जलने, पर`,
});

interface Request {
  species: Species[];
  given: Substance;
  quantity: Quantity;
  asked: Substance;
  asksMass: boolean;
}

function readRequest(text: string): Request | null {
  const reaction = extractReaction(text);
  const [quantity, ...otherQuantities] = reaction ? findQuantities(reaction.remainder) : [];
  if (!reaction || !quantity || otherQuantities.length > 0 || quantity.value.lte(0)) return null;
  const { species } = reaction;
  const { remainder, substances } = extractSubstances(
    `${reaction.remainder.slice(0, quantity.start)}#${reaction.remainder.slice(quantity.end)}`,
  );
  const asksMass = ASKED.mass.test(remainder);
  const askedPattern = asksMass ? ASKED.mass : ASKED.amount;
  const [given, asked] = [GIVEN, askedPattern].map((pattern) => {
    const match = pattern.exec(remainder);
    return match && substances[remainder.slice(0, match.index).split('§').length - 1];
  });
  const isInReaction = ({ formula }: Substance): boolean =>
    species.some(({ substance }) => substance.formula === formula);
  if (!given || !asked || given.formula === asked.formula || !substances.every(isInReaction))
    return null;
  // "... of CO2 and H2O" asks for two results.
  if (/§ ?(?:and|y|和|और|,) ?§/.test(remainder)) return null;
  const isUnderstood =
    WORDS.readTags(remainder.replace(GIVEN, ' ').replace(askedPattern, ' ')) !== null;
  return isUnderstood ? { species, given, quantity, asked, asksMass } : null;
}

function findGivenMoles(derivation: Derivation, { given, quantity }: Request): Quantity {
  if (hasSameDimension(quantity.unit, MOLE)) return addConversionSteps(derivation, quantity, MOLE);
  const mass = addConversionSteps(derivation, quantity, GRAM);
  const molarMass = addMolarMassSteps(derivation, given);
  return addCalculation(derivation, {
    symbol: 'n',
    expression: createQuotient(mass.node, molarMass.node),
    unit: MOLE,
    isIntermediate: true,
    text: STOICHIOMETRY_TEXT.convertToMoles,
    parameters: { substance: formatSubstance(given) },
  });
}

function findAskedMass(
  derivation: Derivation,
  asked: Substance,
  moles: Measurement,
  decimalPlaces: number | null,
): Measurement {
  const molarMass = addMolarMassSteps(derivation, asked);
  return addCalculation(derivation, {
    symbol: 'm',
    expression: createProduct([moles.node, molarMass.node], 'cross'),
    unit: GRAM,
    decimalPlaces,
    text: STOICHIOMETRY_TEXT.convertToMass,
    parameters: { substance: formatSubstance(asked) },
  });
}

/** Finds the mass or amount of one substance of a reaction from that of another. */
export function solveStoichiometry({ text, learner, decimalPlaces }: Problem): MethodResult | null {
  const request = readRequest(text);
  if (!request) return null;
  const { species, given, asked, asksMass } = request;
  const derivation = new Derivation(learner);
  const coefficients = addBalanceSteps(derivation, species);
  const [givenCount, askedCount] = [given, asked].map(
    ({ formula }) =>
      coefficients?.[species.findIndex(({ substance }) => substance.formula === formula)],
  );
  if (!givenCount || !askedCount) return null;

  const givenMoles = findGivenMoles(derivation, request);
  const ratio = createQuotient(createRational(askedCount), createRational(givenCount));
  const moles = addCalculation(derivation, {
    symbol: 'n',
    expression: createProduct([givenMoles.node, ratio], 'cross'),
    unit: MOLE,
    decimalPlaces: asksMass ? null : decimalPlaces,
    isIntermediate: asksMass,
    changedNodes: [ratio],
    text: STOICHIOMETRY_TEXT.applyMoleRatio,
    parameters: {
      given: formatSubstance(given),
      asked: formatSubstance(asked),
      givenCount,
      askedCount,
    },
  });
  const result = asksMass ? findAskedMass(derivation, asked, moles, decimalPlaces) : moles;
  return { derivation, topicIds: ['stoichiometry'], answer: createMeasurementAnswer([result]) };
}
