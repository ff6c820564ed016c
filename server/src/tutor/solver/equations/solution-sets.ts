import type { Language } from '../../learner';
import { createVariable } from '../../math/builders';
import type { Line } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { formatTex } from '../../math/format-tex';
import { containsVariable } from '../../math/tree';
import { formatListTex } from '../core/answers';
import { isAssignment } from '../core/draft-solution';

interface Notation {
  text: string;
  markup: string;
}

function enclose(text: string, markup: string): Notation {
  return { text: `{${text}}`, markup: `\\left\\{${markup}\\right\\}` };
}

/** Writes "{x | x > 3}". A `condition` that is always true gives "{x | x ∈ ℝ}". */
export function writeSetBuilder(variable: string, condition: Line, language: Language): Notation {
  const name = formatTex(createVariable(variable));
  return condition.kind === 'truth' && condition.value
    ? enclose(`${variable} | ${variable} ∈ ℝ`, `${name} \\mid ${name} \\in \\mathbb{R}`)
    : enclose(
        `${variable} | ${formatText(condition, language)}`,
        `${name} \\mid ${formatTex(condition, [], language)}`,
      );
}

/** Writes "x = 2" as "2", and "x = 3, y = 1" as "(3, 1)". Returns null for any other line. */
function writeElement(line: Line): Notation | null {
  const parts: Line[] = line.kind === 'and' ? line.parts : [line];
  if (!parts.every(isAssignment)) return null;
  const values = parts.map(({ right }) => right);
  if (parts.length > 1 && values.some((value) => containsVariable(value))) return null;
  const [text, markup] = [
    values.map((value) => formatText(value)).join(', '),
    formatListTex(values),
  ];
  return parts.length > 1
    ? { text: `(${text})`, markup: `\\left(${markup}\\right)` }
    : { text, markup };
}

/** Writes the solutions of an equation or a system as a set. Returns null when `line` does not list them. */
export function writeSolutionSet(
  line: Line,
  isSetBuilder: boolean,
  language: Language,
): Notation | null {
  const solutions: Line[] = line.kind === 'or' ? line.parts : [line];
  const elements = solutions.map(writeElement);
  if (!elements.every((element) => element !== null)) return null;
  const [first] = solutions;
  if (isSetBuilder && first && isAssignment(first))
    return writeSetBuilder(formatText(first.left), line, language);
  return enclose(
    elements.map(({ text }) => text).join(', '),
    elements.map(({ markup }) => markup).join(',\\allowbreak\\ '),
  );
}
