/** Commands that stand for fixed text. */
// prettier-ignore
export const SYMBOL_COMMANDS = new Map(Object.entries({
  times: '×', div: '÷', cdot: '·', ast: '*', pm: '±', mp: '∓',
  le: '≤', leq: '≤', leqslant: '≤', ge: '≥', geq: '≥', geqslant: '≥', lt: '<', gt: '>',
  ne: '≠', neq: '≠', approx: '≈', sim: '~', equiv: '≡', in: '∈', cup: '∪', cap: '∩',
  land: '∧', wedge: '∧', lor: '∨', vee: '∨', neg: '¬', lnot: '¬', oplus: '⊕',
  to: '->', rightarrow: '->', longrightarrow: '->', rightleftharpoons: '->',
  Rightarrow: '⇒', implies: '⇒', leftarrow: '←', gets: '←', leftrightarrow: '↔',
  infty: '∞', int: '∫', sum: '∑', prod: '∏', partial: '∂', nabla: '∇', hbar: 'ħ', ell: 'l',
  circ: '∘', degree: '°', prime: "'", angle: '∠', triangle: '△', parallel: '∥', perp: '⊥',
  emptyset: '∅', varnothing: '∅', checkmark: '✓', square: '_', Box: '_', bigcirc: '○',
  vert: '|', lvert: '|', rvert: '|', mid: '|', '|': '‖', lbrace: '{', rbrace: '}', lbrack: '[', rbrack: ']',
  langle: '⟨', rangle: '⟩', colon: ':', dots: '...', ldots: '...', cdots: '...', dotsc: '...', dotsb: '...',
  alpha: 'α', beta: 'β', gamma: 'γ', delta: 'δ', epsilon: 'ε', varepsilon: 'ε', zeta: 'ζ',
  eta: 'η', theta: 'θ', vartheta: 'θ', kappa: 'κ', lambda: 'λ', mu: 'μ', nu: 'ν', xi: 'ξ',
  pi: 'π', rho: 'ρ', sigma: 'σ', tau: 'τ', phi: 'φ', varphi: 'φ', chi: 'χ', psi: 'ψ', omega: 'ω',
  Gamma: 'Γ', Delta: 'Δ', Theta: 'Θ', Lambda: 'Λ', Pi: 'Π', Sigma: 'Σ', Phi: 'Φ', Psi: 'Ψ',
  Omega: 'Ω',
  '%': '%', textdollar: '$', '#': '#', '&': '&', _: '_', '{': '{', '}': '}', '\\': '\n',
  ',': ' ', ';': ' ', ':': ' ', ' ': ' ', quad: ' ', qquad: ' ', enspace: ' ',
  thinspace: ' ', space: ' ', '(': ' ', ')': ' ', '[': ' ', ']': ' ',
  '!': '', displaystyle: '', textstyle: '', limits: '', hline: '', rm: '', bf: '', strut: '',
  scriptstyle: '', nolimits: '', hfill: '', nonumber: '', it: '',
}));

// prettier-ignore
export const FUNCTION_COMMANDS = new Set([
  'sin', 'cos', 'tan', 'sec', 'csc', 'cot', 'arcsin', 'arccos', 'arctan', 'sinh', 'cosh', 'tanh',
  'sen', 'tg', 'cotg', 'cosec', 'arcsen', 'arctg', 'senh',
  'coth', 'sech', 'csch', 'arcsec', 'arccsc', 'arccot',
  'log', 'lg', 'ln', 'exp', 'lim', 'det', 'gcd', 'min', 'max',
]);

/** Commands that only style their argument. */
// prettier-ignore
export const STYLE_COMMANDS = new Set([
  'text', 'textrm', 'textbf', 'textit', 'texttt', 'mbox', 'mathrm', 'mathbf', 'mathit', 'mathsf',
  'mathtt', 'mathop', 'emph', 'boldsymbol', 'highlight', 'underline', 'boxed', 'cancel', 'ce', 'pu',
]);

/** Commands that print nothing of their first argument. */
// prettier-ignore
export const INVISIBLE_COMMANDS = new Set([
  'color', 'textcolor', 'phantom', 'hphantom', 'vphantom', 'hspace', 'vspace', 'label', 'tag',
]);

export const FRACTION_COMMANDS = new Set(['frac', 'dfrac', 'tfrac', 'cfrac']);

/** Commands that only size the delimiter after them. */
export const DELIMITER_SIZE_COMMAND = /^(?:left|right|middle|[bB]igg?[lr]?)$/;
