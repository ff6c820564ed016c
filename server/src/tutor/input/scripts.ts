import { formatSlashFraction } from './fractions';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUPERSCRIPT = `[${SUPERSCRIPT_DIGITS}⁺⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀᐟ]`;
const SUPERSCRIPT_RUN = new RegExp(`${SUPERSCRIPT}+(?:[.·]${SUPERSCRIPT}+)*`, 'g');
const SUBSCRIPT_RUN = /[₀-₎ₐ-ₜᵢⱼᵣᵤᵥ]+/g;
const SCRIPT_FRACTION = new RegExp(`([${SUPERSCRIPT_DIGITS}]{1,9})[/⁄]([₀-₉]+)|[¼-¾⅐-⅞]`, 'g');
/** A superscript before a radical sign is its index, unless an operand precedes it. */
const INDEXED_RADICAL = new RegExp(
  String.raw`(?<![\w)${SUPERSCRIPT_DIGITS}])([${SUPERSCRIPT_DIGITS}]+)√(?:\(([^()]*)\)|(\d+(?:\.\d+)?|[a-z])(?![\w${SUPERSCRIPT_DIGITS}]))`,
  'g',
);
const BOUND = String.raw`(?:\(([^()]*)\)|(-?(?:[\d.]+|[a-zπ∞])))`;
const INTEGRAL_BOUNDS = new RegExp(String.raw`∫ ?_${BOUND} ?\^${BOUND} ?`, 'g');
/** Chinese books write "C_5^2" for combinations and "A_5^2" for permutations. */
const SCRIPTED_SELECTION = /(?<![a-zA-Z])([ACP])_(\d+)\^(\d+)/g;
const FORMULA_CANDIDATE = /(?<![A-Za-z])(?:[A-Z][a-z]?(?:_\d+)?|[([](?=[A-Z])|[)\]]_\d+)+/g;
const ELEMENTAL_MOLECULE = /^[([]?(?:(?:H|N|O|F|Cl|Br|I)_2|O_3|P_4|S_8|C_60)$/;

function convertToBaseline(script: string): string {
  return script.normalize('NFKC').replaceAll('−', '-').replaceAll('ᐟ', '/').replaceAll('·', '.');
}

/** Writes an exponent or a subscript so that it cannot merge with `nextCharacter`. */
export function formatScript(marker: '^' | '_', content: string, nextCharacter = ''): string {
  if (!/^(?:\d+|\p{L})$/u.test(content)) return `${marker}(${content})`;
  if (marker === '^' && /\d/.test(nextCharacter)) return `^(${content})`;
  const isFormulaCount = marker === '_' && /\d/.test(content) && /[A-Z]/.test(nextCharacter);
  const needsSpace = /[a-z\d]/i.test(nextCharacter) && !isFormulaCount;
  return `${marker}${content}${needsSpace ? ' ' : ''}`;
}

function convertUnicodeScripts(text: string): string {
  return text
    .replace(SCRIPT_FRACTION, (match: string, _top, _bottom, index: number, source: string) => {
      const [numerator = '', denominator = ''] = convertToBaseline(match).split(/[/⁄]/);
      return formatSlashFraction(numerator, denominator, source.charAt(index - 1));
    })
    .replace(INDEXED_RADICAL, (_, rootIndex: string, group?: string, operand?: string) => {
      return `root(${group ?? operand}, ${convertToBaseline(rootIndex)})`;
    })
    .replace(SUPERSCRIPT_RUN, (run: string, index: number, source: string) => {
      const content = convertToBaseline(run);
      const nextCharacter = source.charAt(index + run.length);
      const isIonCharge = /^[+-]$/.test(content) && nextCharacter === ']';
      return isIonCharge ? content : formatScript('^', content, nextCharacter);
    })
    .replace(SUBSCRIPT_RUN, (run: string, index: number, source: string) =>
      formatScript('_', convertToBaseline(run), source.charAt(index + run.length)),
    );
}

/** Writes "H_2O" as "H2O". Letters that also occur with subscript 0 or 1 are variables. */
function flattenFormulaSubscripts(text: string): string {
  const variables = new Set(text.match(/[A-Z][a-z]?(?=_[01](?!\d))/g));
  return text.replace(FORMULA_CANDIDATE, (candidate) => {
    const symbols = candidate.match(/[A-Z][a-z]?/g) ?? [];
    const isFormula =
      (symbols.length > 1 || ELEMENTAL_MOLECULE.test(candidate)) &&
      !symbols.some((symbol) => variables.has(symbol));
    return isFormula ? candidate.replaceAll('_', '') : candidate;
  });
}

function formatSelection(match: string, letter: string, items: string, chosen: string): string {
  if (Number(chosen) > Number(items)) return match;
  return `${letter === 'C' ? 'C' : 'P'}(${items}, ${chosen})`;
}

/** Converts superscripts, subscripts and vulgar fractions to linear notation. */
export function normalizeScripts(text: string): string {
  const linearText = /\P{ASCII}/u.test(text) ? convertUnicodeScripts(text) : text;
  if (!linearText.includes('_')) return linearText;
  return flattenFormulaSubscripts(linearText)
    .replace(/(?<![\w)])[_^](\d+) ?([CP])_(\d+)/g, '$2($1, $3)')
    .replace(SCRIPTED_SELECTION, formatSelection)
    .replace(
      /(log_(?:\d+|[a-z])) (\d+(?:\.\d+)?|[a-z])(?![\w^(⁄!]|[.,]\d| ?(?:[/√∛∜]|sqrt))/g,
      '$1($2)',
    )
    .replace(INTEGRAL_BOUNDS, '∫_($1$2)^($3$4) ');
}
