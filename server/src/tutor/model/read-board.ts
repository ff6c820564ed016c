import { tryNormalizeText } from '../input/normalize-text';
import type { Language } from '../learner';
import type { Line } from '../math/expression';
import { tryParseLine } from '../math/parse';
import { STATEMENT_WORDS } from '../math/statement-words';

const MAX_BOARD_LENGTH = 400;

/** The commands whose meaning on the board is the meaning that the parser gives them. */
const READABLE_COMMANDS = new Set(
  `frac dfrac tfrac sqrt times cdot div pm le leq ge geq lt gt ne neq approx left right circ infty
   sin cos tan sec csc cot arcsin arccos arctan sinh cosh tanh log ln exp lim to int pi alpha beta
   gamma theta lambda mu rho sigma tau phi omega lvert rvert quad qquad displaystyle highlight boxed
   begin end`.split(/\s+/),
);

const CONJUNCTIONS = (['or', 'and'] as const).map((word) => ({
  word,
  pattern: new RegExp(
    String.raw`\\text\{\s*(?:${Object.values(STATEMENT_WORDS[word]).join('|')})\s*\}`,
    'g',
  ),
}));

/** Notation that the parser would read differently from a learner who sees the board. */
const AMBIGUOUS_NOTATION = [
  // Function notation, which would be a product: f(x + h), P(A), v(2).
  /(?<![a-zA-Z\\])(?:[fgh](?:\\left)?\(|[a-zA-Z](?:_\{?\w+\}?)?(?:\\left)?\(-?[\w.]+(?:\\right)?\)(?=\s*=))/,
  // A current or a charge, which would be a constant.
  /^\s*[ie]\s*(?:=|\\approx)/,
  // TeX drops spaces between digits and does not show the braces of a bare group.
  /\d\s+\d|(?:^|[\d+\-=(])\s*(?<![_^]\d|\\[a-z]+\d)\{(?!,\})/,
  // An exercise label, which normalization would remove.
  /^\s*\(\w+\)\s+[^-+=\\(]/,
];

/** Returns the line that `tex` shows, or null when it is not certain to be read as it is shown. */
export function readBoard(tex: string, language: Language): Line | null {
  const source = CONJUNCTIONS.reduce(
    (result, { word, pattern }) => result.replace(pattern, ` ${word} `),
    tex,
  );
  const commands = [...source.replaceAll('\\\\', ' ').matchAll(/\\([a-zA-Z]+)/g)];
  const isReadable =
    source.length <= MAX_BOARD_LENGTH &&
    commands.every(([, name]) => READABLE_COMMANDS.has(name ?? '')) &&
    !AMBIGUOUS_NOTATION.some((pattern) => pattern.test(source));
  return isReadable ? readText(source, language) : null;
}

/** Returns null unless all of `text` is one line of math. */
export function readText(text: string, language: Language): Line | null {
  const normalized = tryNormalizeText(text, language);
  return normalized ? tryParseLine(normalized) : null;
}
