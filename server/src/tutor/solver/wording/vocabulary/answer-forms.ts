/** A form that a request can demand or forbid, with a test of one value of the answer, as plain text. */
interface AnswerForm {
  phrases: string;
  isPresent(valueText: string): boolean;
}

function createPatternForm(phrases: string, pattern: RegExp): AnswerForm {
  return { phrases, isPresent: (valueText) => pattern.test(valueText) };
}

/** Tests a value such as "x = 1/2" or "12 cm²", apart from its name, sign and unit. */
function createValueForm(phrases: string, value: string): AnswerForm {
  return createPatternForm(
    phrases,
    new RegExp(`^(?:[a-z] [=≈] )?−?(?:${value})(?: [a-z]{1,3}[²³]?)?$`, 'i'),
  );
}

function createNegatedForm(phrases: string, pattern: RegExp): AnswerForm {
  return { phrases, isPresent: (valueText) => !pattern.test(valueText) };
}

const INTEGER = String.raw`\d[\d,]*`;
const NEGATIVE_EXPONENT = /⁻|\^\(?−/;
const RADICAL_DENOMINATOR = /\/\(?[^ ]*[√∛∜]|\/\([^()]*[√∛∜]/;
const DECIMAL = /≈|\d\.\d/;

export const ANSWER_FORMS = {
  /** The solver's answers always have these forms. */
  simplest: {
    phrases: `(simplest|simplified|most simplified|lowest|reduced|fully simplified) [possible|radical] (form|term),
      like terms combined, (all|every) [possible|real] (solution|root|answer), (set|solution set) braces,
      (comma-separated|comma separated) list, (separate|separated) [them|answers|multiple answers|solutions|your answers] (by|with) [a] comma,
      in terms of the [original|given] variable, with a positive denominator`,
    isPresent: () => true,
  },
  exact: createNegatedForm(
    'exact, exactly, exact form, symbolic [expression|form], closed form, unrounded',
    /≈/,
  ),
  approximate: createPatternForm(
    'approximate, approximation, decimal approximation, round, rounded, round off, estimate',
    /≈/,
  ),
  positiveExponents: createNegatedForm(
    '(positive|nonnegative|non-negative) (exponent|power|index|indices)',
    NEGATIVE_EXPONENT,
  ),
  negativeExponents: createPatternForm(
    `negative (exponent|power|index|indices), [0 or|zero or] negative (integer|number) as exponent, (0|zero) or negative (exponent|power),
     negative or (0|zero) (exponent|power)`,
    NEGATIVE_EXPONENT,
  ),
  fractionalExponents: createPatternForm(
    '(fractional|rational) (exponent|power|index|indices)',
    /\^\(−?\d+\/\d+\)/,
  ),
  singleOccurrence: createNegatedForm(
    `(each|every) (variable|base|letter) [should|must|may] (appear|appearing|occur|occurring|is used|used) [only|at most|exactly] once,
     [only] (1|one) (instance|occurrence) of each (variable|base|letter)`,
    /([a-z]).*\1/i,
  ),
  radicalDenominator: createPatternForm(
    '(radical|root|square root|surd) [should|may|can] [remain|appear|be left] in [the|a|any] denominator',
    RADICAL_DENOMINATOR,
  ),
  rationalDenominator: createNegatedForm(
    '(rational|rationalized|rationalised) denominator, (rationalize|rationalise) [the|all|any|every] denominator',
    RADICAL_DENOMINATOR,
  ),
  complexFraction: createPatternForm('(complex|compound) fraction', /\/[^ ]*\//),
  singlePower: createPatternForm('(single|1|one) power', /^\w+[⁻⁰¹²³⁴-⁹]+$/),
  singleFraction: createNegatedForm(
    '(single|1|one) (fraction|rational expression|term)',
    /^(?:[^()]|\([^()]*\))* [+−] /,
  ),
  withoutParentheses: createNegatedForm('(no|without) [any|using] (parentheses|bracket)', /\(/),
  radical: createNegatedForm('radical, radical (form|notation), surd, surd form', /≈|\^\(−?\d+\//),
  exponentialForm: createNegatedForm(
    '(exponential|exponent|index|power) (form|notation)',
    /[√∛∜]|^[−\d/.]+$/,
  ),
  pi: createPatternForm('(terms of|using) (π|pi)', /π/),
  integer: createValueForm('integer, whole number', INTEGER),
  fraction: createValueForm(
    `fraction, (fraction|fractional) (form|notation), (improper|common|proper) fraction`,
    `${INTEGER}/${INTEGER}`,
  ),
  mixedNumber: createValueForm(
    'mixed number, mixed numeral, (convert|change) [any|all] improper fraction to [a] mixed number',
    String.raw`\d+ \d+/\d+`,
  ),
  decimal: createPatternForm('decimal, decimal (form|notation)', DECIMAL),
} satisfies Record<string, AnswerForm>;

/** An integer needs no other way of writing, so it meets a demand for any of these. */
export const NUMBER_FORMS: AnswerFormName[] = ['fraction', 'mixedNumber', 'decimal'];

/** Words that are harmless beside a form, and could change another clause. */
export const FORM_CONNECTIVES = `only, form, format, equivalent, expression, number, remain, left,
  all variables, use of, when applicable, irrational (answer|solution|root),  end up, (any|all) numbers in the expression`;

export type AnswerFormName = keyof typeof ANSWER_FORMS;
