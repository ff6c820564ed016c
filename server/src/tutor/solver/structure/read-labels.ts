import { normalizeCharacters } from '../../input/characters';
import { removeMathDelimiters } from '../../input/latex/math-spans';
import { MAX_PART_COUNT } from './solve-parts';

const LETTERS = [...'abcdefghijklm'];
const NUMBERS = LETTERS.map((_, index) => String(index + 1));
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii'.split(' ');

interface LabelStyle {
  names: string[];
  /** A pattern in which # stands for the name. */
  source: string;
}

const LABEL_STYLES: LabelStyle[] = [LETTERS, NUMBERS, ROMAN_NUMERALS].flatMap((names) =>
  [String.raw`\(#\)`, String.raw`#\)`, String.raw`#\.(?=\s)`].map((source) => ({ names, source })),
);

const SECOND_LABEL = /(?<![^\s,;.?:(（$，；。])(?:b|2|ii)(?:[)）]|\.\s)|[ⓑ②⑵]/;
/** The first label follows a word or a punctuation mark, where no factor can stand. */
const FIRST_LABEL_START = String.raw`(?<=^\s*|[:.,?\n\u0900-\u097f\u4e00-\u9fff]\s*|[a-zñ]{2}\s+)(?<!(?:sin|cos|tan|sec|csc|cot|log|ln|sqrt)\s*)`;
const NEXT_LABEL_START = String.raw`(?<=[\s,;?\u4e00-\u9fff])(?<![-+*×÷/^=(]\s*)`;
const LABEL_END = String.raw`(?!\s*(?:[+*×÷/^=)]|- |$))`;
const SPACING = String.raw`\s|\\q?quad|\\[,;: ]`;
const LEADING_SPACING = new RegExp(`^(?:${SPACING}|;)+`);
const TRAILING_SEPARATOR = new RegExp(
  `(?:${SPACING}|[,;.]|(?<= )(?:and|और|तथा)|(?<=[\\d)] )y(?= $))+$`,
);

export interface LabelledText {
  introduction: string;
  items: { label: string; text: string }[];
}

/** Writes "①", "ⓐ" and "（1）" as "(1)" or "(a)" between spaces. */
function spaceLabels(text: string): string {
  return text
    .replace(/[①-⑬⑴-⒀ⓐ-ⓜ]/g, (label) => ` (${label.normalize('NFKC').replace(/[()]/g, '')}) `)
    .replace(/（(\d{1,2})）/g, ' ($1) ');
}

function splitAtLabels(text: string, { names, source }: LabelStyle): LabelledText | null {
  const labels: { label: string; start: number; end: number }[] = [];
  for (const name of names.slice(0, MAX_PART_COUNT + 1)) {
    const labelStart = labels.length === 0 ? FIRST_LABEL_START : NEXT_LABEL_START;
    const pattern = new RegExp(labelStart + source.replace('#', name) + LABEL_END, 'g');
    pattern.lastIndex = labels.at(-1)?.end ?? 0;
    const match = pattern.exec(text);
    if (!match) break;
    labels.push({ label: `(${name})`, start: match.index, end: pattern.lastIndex });
  }
  const items = labels.map(({ label, end }, index) => ({
    label,
    text: text
      .slice(end, labels[index + 1]?.start)
      .replace(LEADING_SPACING, '')
      .replace(TRAILING_SEPARATOR, ''),
  }));
  if (items.length < 2 || items.some((item) => item.text === '')) return null;
  return { introduction: text.slice(0, labels[0]?.start), items };
}

/** Finds consecutive labels such as "(a) ... (b) ..." in a text that is not normalized yet. */
export function readLabelledText(typedText: string): LabelledText | null {
  if (!SECOND_LABEL.test(typedText)) return null;
  const text = removeMathDelimiters(normalizeCharacters(spaceLabels(typedText)));
  return LABEL_STYLES.reduce<LabelledText | null>(
    (result, style) => result ?? splitAtLabels(text, style),
    null,
  );
}
