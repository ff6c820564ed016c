export interface MathKey {
  /** Names the key for screen readers, through the `mathInput` locale namespace. */
  id: string;
  label: string;
  /** Inserted before the cursor. */
  prefix: string;
  /** Inserted after the cursor. A key that has one wraps the selected text. */
  suffix: string;
}

function defineKey<Id extends string>(
  id: Id,
  label: string,
  prefix = label,
  suffix = '',
): MathKey & { id: Id } {
  return { id, label, prefix, suffix };
}

export const QUICK_KEYS = [
  defineKey('plus', '+'),
  defineKey('minus', '−'),
  defineKey('times', '×'),
  defineKey('divide', '÷'),
  defineKey('equals', '='),
  defineKey('squared', 'x²', '²'),
  defineKey('squareRoot', '√', '√(', ')'),
];

export const KEY_GROUP_NAMES = ['basic', 'algebra', 'calculus', 'greek'] as const;
export type KeyGroupName = (typeof KEY_GROUP_NAMES)[number];

export const OPERATOR_KEYS = {
  basic: [
    defineKey('brackets', '( )', '(', ')'),
    defineKey('fraction', 'a/b', '/'),
    defineKey('point', '.'),
    defineKey('percent', '%'),
    defineKey('blank', '__'),
    defineKey('degrees', '°'),
    defineKey('lessThan', '<'),
    defineKey('greaterThan', '>'),
    defineKey('half', '½'),
    defineKey('third', '⅓'),
    defineKey('quarter', '¼'),
    defineKey('threeQuarters', '¾'),
  ],
  algebra: [
    defineKey('x', 'x'),
    defineKey('y', 'y'),
    defineKey('power', 'xⁿ', '^(', ')'),
    defineKey('cubed', 'x³', '³'),
    defineKey('cubeRoot', '∛', '∛(', ')'),
    defineKey('absoluteValue', '|x|', '|', '|'),
    defineKey('atMost', '≤'),
    defineKey('atLeast', '≥'),
    defineKey('logarithm', 'log', 'log(', ')'),
    defineKey('naturalLogarithm', 'ln', 'ln(', ')'),
    defineKey('factorial', 'n!', '!'),
    defineKey('matrix', '[ ]', '[[', ']]'),
  ],
  calculus: [
    defineKey('derivative', 'd/dx', 'd/dx (', ')'),
    defineKey('integral', '∫', '∫ ', ' dx'),
    defineKey('limit', 'lim', 'lim x→'),
    defineKey('infinity', '∞'),
    defineKey('functionOfX', 'f(x)'),
    defineKey('prime', '′', "'"),
    defineKey('sine', 'sin', 'sin(', ')'),
    defineKey('cosine', 'cos', 'cos(', ')'),
    defineKey('tangent', 'tan', 'tan(', ')'),
    defineKey('exponential', 'eˣ', 'e^(', ')'),
    defineKey('pi', 'π'),
    defineKey('arrow', '→'),
  ],
};

/** Screen readers already pronounce these letters, so they need no translated names. */
export const GREEK_KEYS = ['α', 'β', 'γ', 'Δ', 'θ', 'λ', 'μ', 'π', 'ρ', 'σ', 'ω', 'Ω'].map(
  (letter) => defineKey(letter, letter),
);
