export const RELATION = /[=<>≤≥≠]/;
const NUMBER = /^[\d.]+$/;

function getSeparator(previousLine: string, line: string): string {
  const isContinuation = /[-+*×÷/^=<>≤≥,;:.([]$/.test(previousLine) || /^[=<>≤≥)\]]/.test(line);
  if (isContinuation) return ' ';
  const areStatements = RELATION.test(previousLine) && RELATION.test(line);
  const startsWithConjunction = /^(?:and|or|when|if|where|for|si|cuando)\b/i.test(line);
  // A space would turn "3" and "1/2" into a mixed number, or "2x" and "(y)" into a product.
  const wouldMerge =
    /(?:[\d)]|(?<![a-z])[a-z])$/i.test(previousLine) &&
    /^(?:[\d(]|(?!x ?\d)[a-z](?![a-z]))/i.test(line);
  return (areStatements && !startsWithConjunction) || wouldMerge ? '; ' : ' ';
}

/** A column of three or more addends is printed with a plus sign only before the last. */
function completeColumnSum(lines: string[]): string[] {
  const isColumnSum =
    /^\+ ?[\d.]+$/.test(lines.at(-1) ?? '') &&
    lines.slice(1, -1).every((line) => NUMBER.test(line));
  if (!isColumnSum) return lines;
  return lines.map((line, index) => {
    const followsNumber = /\d$/.test(lines[index - 1] ?? '');
    return followsNumber && NUMBER.test(line) ? `+ ${line}` : line;
  });
}

/** Joins separate statements with "; " and wrapped lines with a space. */
export function joinLines(text: string): string {
  if (!text.includes('\n')) return text;
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    // A line of dashes is the rule under a column sum.
    .filter((line) => !/^(?:-{2,})?$/.test(line));
  return completeColumnSum(lines)
    .map((line, index) => {
      const previousLine = lines[index - 1];
      return previousLine === undefined ? line : getSeparator(previousLine, line) + line;
    })
    .join('');
}

const CALCULATION = String.raw`[\d(][\d.()/^ ]*[-+*×÷][-+*×÷\d.()/^ ]+`;
/** The space between two calculations that end alike, as in "3 + 4 = _ 5 + 6 = _". */
const SPACE_AFTER_ANSWER = new RegExp(
  String.raw`(?<=[\d)] ?(=(?: ?_)?)) (?=(?:${CALCULATION}\1 ?)+\.?$)`,
  'g',
);

/** Writes "; " between the calculations of a worksheet row, which would read as one equation. */
export function separateCalculations(text: string): string {
  return /[=_]\.?$/.test(text) ? text.replace(SPACE_AFTER_ANSWER, '; ') : text;
}
