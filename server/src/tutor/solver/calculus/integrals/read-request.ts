import { createProduct } from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { containsVariable } from '../../../math/tree';
import { compileClause, RequestText } from '../../core/request-text';
import { parseCapture } from '../../core/template';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual } from '../../symbolic/form';
import {
  chooseVariable,
  getMathFragment,
  parseFunction,
  takeVariable,
  VALUE,
} from '../read-function';
import { NAMED_TECHNIQUES } from './find-antiderivative';
import { createPartsTechnique } from './parts';
import { trySubstitution } from './substitution';
import type { Technique } from './technique';

export interface IntegralRequest {
  integral: IntegralNode;
  /** Set when the problem names a method. */
  firstTechniques?: readonly Technique[];
}

const HAS_KEYWORD = /∫|^int |integra|anti-?deriv|primitiva|积分|原函数|समाकल|प्रतिअवकलज/i;
const KEYWORD = compileClause(
  '(?:(?:an |most )?general (?:form (?:for|of) the )?|an )?anti-?derivatives?(?: F\\([a-z]\\))?',
  '(?:general )?(?:(?:definite or )?(?:in)?definite |improper )?integrals?(?: (?:in)?definida)?|integrate|^int(?= )|integra|integrar|integrales',
  'antiderivada|primitiva|不?定?积分|原函数|(?:अ?निश्चित )?समाकलन?|प्रतिअवकलज',
);
const REMARK = compileClause(
  String.raw`basic integration formulas|a table of integrals|evaluation theorem`,
  String.raw`by using the simplest method\. not all problems require integration by parts|by any method|(?<=¦ )or(?= ¦)`,
  String.raw`if the integral (?:diverges|is not convergent), answer ["“]?diverge(?:s|nt)\.?["”]?`,
  "(?:don't|do not) forget (?:your|the) constant of integration!?|use c for the constant of integration",
  'with the indicated choices of u and dv|u and dv are provided|after first making',
  'involving (?:inverse )?(?:trigonometric|exponential|logarithmic|rational) functions',
  'state whether the integral converges or diverges|which have irreducible quadratic factors',
  'each of these integrals has an infinite discontinuity either at an endpoint or at an interior point of the interval',
  'a (?:calculator or )?CAS|a general formula',
  'guidelines for integrating powers of trigonometric functions|specified method',
  'to express the trigonometric integrals in terms of compositions with logarithms',
  'state whether the improper integral converges or diverges',
  '(?:in terms of )?an inverse trigonometric function|double-angle formulas|technique of completing the square',
);
const METHOD_CLAUSES: [RegExp, keyof typeof NAMED_TECHNIQUES][] = [
  [
    compileClause(
      '(?:integration[ -]|integración )?(?:by[ -]parts(?: formula)?|por partes)|分部积分法?|खंडशः(?: समाकलन)?',
    ),
    'parts',
  ],
  [
    compileClause(
      '(?:method of )?partial fractions?|fracciones parciales|部分分式法?|आंशिक भिन्न(?:ों)?',
    ),
    'partialFractions',
  ],
  [
    compileClause(
      '(?:an? )?(?:suitable |appropriate )?(?:(?:u[- ])?substitutions?|changes? of variables?)',
      'sustitución|cambio de variable|换元(?:积分)?法|प्रतिस्थापन(?: विधि)?',
    ),
    'substitution',
  ],
];
const GIVEN_SUBSTITUTION = compileClause(
  String.raw`(?:[;,]|with|let|¦) ?u ?= ?(?<inner>[^¦;,]+?)\.?$`,
);
const GIVEN_PARTS = compileClause(
  String.raw`(?:[;,]|with|let|¦) ?u ?= ?(?<part>[^¦;,=]+?)(?:,| and) ?dv ?= ?(?<rest>[^¦;,=]*?) ?d[a-zθ]\.?$`,
);
/** An antiderivative holds wherever the integrand is defined, so "(x > 1)" does not change it. */
const DOMAIN_RESTRICTION = compileClause(
  String.raw`(?: \(|[,;] ?|\. assume (?:that )?)[a-z] ?[<>≤≥] ?-?\d+\)?\.?$`,
);
const BOUNDS = [
  String.raw`(?:from|between|desde|entre|de|从) ?(?:[a-z] ?= ?)?(?<lower>${VALUE}) ?(?:to|and|hasta|a|y|到) ?(?:[a-z] ?= ?)?(?<upper>${VALUE}|infinity)`,
  String.raw`(?:over|on|en|在) ?(?:the interval )?\[(?<lower>${VALUE}), ?(?<upper>${VALUE})\]上?`,
  String.raw`(?<lower>${VALUE}) से (?<upper>${VALUE}) तक`,
].map((source) => compileClause(source));

const BOUND = String.raw`\((?:[^()]|\([^()]*\))+\)|-?[\w.π∞]+`;
const INTEGRAL_SIGN = new RegExp(String.raw`^∫(?: ?_(?<lower>${BOUND}) ?\^(?<upper>${BOUND}))?`);
/** The differential ends the integrand, or ends the numerator of its fraction. */
const DIFFERENTIAL = /\*?\s*d(?<variable>[a-zθ])(?=\s*$|\)?\s*\/)/;

function parseBound(text: string | undefined): Expression {
  return parseCapture(text?.replace(/infinity/i, '∞'));
}

export function readIntegralRequest(text: string): IntegralRequest | null {
  if (!HAS_KEYWORD.test(text)) return null;
  const request = new RequestText(text);
  request.takeClauses(REMARK);
  const methods = METHOD_CLAUSES.filter(([clause]) => request.takeClauses(clause));
  const hasKeyword = request.takeClauses(KEYWORD);
  request.takeClauses(REMARK);
  const hasRestriction = request.takeClauses(DOMAIN_RESTRICTION);
  const parts = request.takeClause(GIVEN_PARTS);
  const substitution = request.takeClause(GIVEN_SUBSTITUTION);
  const namedVariable = takeVariable(request);
  const boundClauses = BOUNDS.map((clause) => request.takeClause(clause)).filter(
    (clause) => clause !== null,
  );
  const fragment = getMathFragment(request);
  if (!fragment || methods.length > 1) return null;

  const sign = INTEGRAL_SIGN.exec(fragment);
  if (sign?.groups?.lower) boundClauses.push(sign.groups);
  const [bounds, ...otherBounds] = boundClauses;
  const body = fragment.slice(sign?.[0].length).trim();
  const isIntegral = sign !== null || hasKeyword || methods.length > 0;
  if (!isIntegral || otherBounds.length > 0 || body.includes('∫')) return null;
  if (bounds && hasRestriction) return null;
  const differential = DIFFERENTIAL.exec(body);
  const isBare = differential !== null && /(?:^|\()$/.test(body.slice(0, differential.index));
  const definition = parseFunction(body.replace(DIFFERENTIAL, isBare ? '1' : ''));
  // Any other "d" belongs to a differential in an unexpected position.
  if (containsVariable(definition.expression, 'd')) return null;
  const variable = chooseVariable(definition, [namedVariable, differential?.groups?.variable]);
  if (!variable) return null;

  const integral: IntegralNode = {
    kind: 'integral',
    integrand: definition.expression,
    variable,
    bounds: bounds && { lower: parseBound(bounds.lower), upper: parseBound(bounds.upper) },
  };
  if (parts) {
    const part = parseCapture(parts.part);
    const product = createProduct([part, parseCapture(parts.rest || '1')]);
    return areFormsEqual(createForm(product), createForm(integral.integrand))
      ? { integral, firstTechniques: [createPartsTechnique(part)] }
      : null;
  }
  if (!substitution)
    return { integral, firstTechniques: methods[0] && NAMED_TECHNIQUES[methods[0][1]] };
  const inner = parseCapture(substitution.inner);
  return {
    integral,
    firstTechniques: [(node, search) => trySubstitution(node, inner, search, true)],
  };
}
