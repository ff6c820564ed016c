import { parseCapture } from '../core/template';
import { simplifyEntry, writeCells, writeProduct } from './cells';
import { createIdentity, isSquare, mapEntries, type ArrayValue } from './matrix';
import { SPACED_ROWS, replaceLiterals } from './read-literals';
import { FILLER_CLAUSE, IGNORED_CLAUSE } from './request-words';

/** Marks the position of a removed clause. */
export const GAP = '¦';

export interface Operands {
  /** The text with "§m_0" for a named literal and "m_0" for any other. */
  text: string;
  literals: Map<string, ArrayValue>;
  /** The literal of each name that the text defines. */
  names: Map<string, string>;
}

const MAX_LITERAL_COUNT = 10;
const HAS_LITERAL =
  /\|.*;.*\||\[\s*\[|[[(][^\])]*;|[<⟨〈〈].*,.*[>⟩〉〉]|[([](?:[-\d\s./()π√]|sqrt)+,|(?<![a-z])[jk](?![a-z])|matrix.* I ?_?\d/;
const ACCENT = /\\(?:vec|hat|overrightarrow)\s*\{?(?:\\([ij])math|([a-z]+))\}?/gi;
/** In "component form ⟨a, b⟩" the letters only show the shape of the answer. */
const ANSWER_PATTERN = /(?<=form) [<⟨〈]a, ?b(?:, ?c)?[>⟩〉]/;
const BARRED_ROWS = new RegExp(String.raw`\|(${SPACED_ROWS})\|`, 'g');
const LISTED_ROWS = /(?:with|whose) rows (?:are )?(\([^()]+\)(?:(?:,|,? and) \([^()]+\))+)/;
const DOUBLED_BRACKETS = /\[ (\[\[[^;]*?\]\]) ?\]/g;
/** A column that is printed as a row, as in "u = (1, 2)^T". */
const TRANSPOSED_ROW = /(?<== ?)[([]([-\d./ ]+(?:,[-\d./ ]+)+)[)\]]\^T/g;
const WORDED_DEFINITION = /(?<=\b(?:matrix|vector) [a-z]) is(?: given by)?(?= +m_)/gi;
const SCALED_DEFINITION =
  /(?<=\b[A-Z] ?= ?)\((?<factor>-?1\/\d+)\) +(?<literal>m_\d+)(?= *(?:[.,;]|and|$))/g;
const NOT_AFTER_OPERATOR = '(?<![-+*×·] ?)';
const NOT_AFTER_UNNAMED_LITERAL = String.raw`(?<!(?<!= *)\bm_\d+ +)`;
const NOT_BEFORE_OPERATION = String.raw`(?!\d|\s*[*×^]|\s*(?:[-+]\s*[\d./]*\s*)?m_)`;
const NAMED_LITERAL = String.raw`(?!m_\d)(?<name>[a-zα-γ](?:_\d)?)\s*=\s*(?<literal>m_\d+)`;
/** Next to an operator or an unnamed literal, "x = m_0" is only a part of an equation. */
const DEFINITION = new RegExp(
  String.raw`(?<![\w^])${NOT_AFTER_OPERATOR}${NOT_AFTER_UNNAMED_LITERAL}${NAMED_LITERAL}${NOT_BEFORE_OPERATION}`,
  'gi',
);

const IDENTITY = /(?<![a-z\\])I(?: ?_?([2-5]))(?![\d,])|(?<=[-+=\d] ?)I(?![A-Za-z\d]| ?=)/g;

/** Adds a literal for each identity. "I" alone has the size of the square literals, if they agree. */
function replaceIdentities(text: string, { literals, names }: Omit<Operands, 'text'>): string {
  const sizes = [
    ...new Set(
      [...literals.values()].filter(({ rows }) => isSquare(rows)).map(({ rows }) => rows.length),
    ),
  ];
  return text.replace(IDENTITY, (match, digit: string | undefined) => {
    const size = digit ? Number(digit) : sizes.length === 1 && sizes[0];
    if (!size) return match;
    const name = digit ? `I_${digit}` : 'I';
    const literal = names.get(name) ?? `m_${literals.size}`;
    if (!names.has(name))
      literals.set(literal, { kind: 'matrix', rows: writeCells(createIdentity(size)) });
    names.set(name, literal);
    return ` ${literal} `;
  });
}

/** Multiplies the common factor of a definition such as "B = (1/2)[[2, 4]]" into its literal. */
function applyCommonFactors(text: string, literals: Operands['literals']): string {
  return text.replace(SCALED_DEFINITION, (match, factor: string, name: string) => {
    const literal = literals.get(name);
    if (!literal) return match;
    const rows = mapEntries(literal.rows, (entry) =>
      simplifyEntry(writeProduct(parseCapture(factor), entry)),
    );
    literals.set(name, { ...literal, rows });
    return name;
  });
}

export function hasLiteral(text: string): boolean {
  return HAS_LITERAL.test(text);
}

/** Finds the matrices and vectors of a text and their names. Returns null when it has none. */
export function readOperands(problemText: string): Operands | null {
  if (!hasLiteral(problemText)) return null;
  const { text: literalText, literals } = replaceLiterals(
    problemText
      .replace(BARRED_ROWS, 'det [$1]')
      .replace(DOUBLED_BRACKETS, '$1')
      .replace(TRANSPOSED_ROW, (_match, row: string) => `[${row.replaceAll(',', ';')}]`)
      .replace(
        LISTED_ROWS,
        (_match, rows: string) => `[${rows.replace(/\)[^(]*\(/g, '; ').slice(1, -1)}]`,
      )
      .replace(ACCENT, '$1$2')
      .replace(ANSWER_PATTERN, ''),
  );
  const definedText = applyCommonFactors(literalText.replace(WORDED_DEFINITION, ' ='), literals);
  const definitions = [...definedText.matchAll(DEFINITION)].map(({ groups }): [string, string] => [
    groups?.name ?? '',
    groups?.literal ?? '',
  ]);
  const names = new Map(definitions);
  if (names.size < definitions.length || /[§¦]/.test(definedText)) return null;
  const text = replaceIdentities(definedText.replace(DEFINITION, ' §$<literal> '), {
    literals,
    names,
  });
  if (literals.size === 0 || literals.size > MAX_LITERAL_COUNT) return null;
  return { text: text.replace(/ +/g, ' ').trim(), literals, names };
}

const KNOWN_CLAUSES = [IGNORED_CLAUSE, FILLER_CLAUSE].map(({ source }) => new RegExp(source, 'gi'));

/** Tests that `text` has nothing left but literals, their names, gaps and neutral words. */
export function hasOnlyOperands(text: string, { names }: Pick<Operands, 'names'>): boolean {
  return KNOWN_CLAUSES.reduce((remainder, clause) => remainder.replace(clause, GAP), text)
    .split(/[\s¦,;:.?]+/)
    .every((word) => /^(?:§?m_\d+|y|)$/.test(word) || names.has(word));
}
