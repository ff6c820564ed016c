/** An exercise's label at the start of a line: "3. ", "b) ", "(12) " or "4、". */
const LABEL_PATTERN = /^\(?(?:\d{1,3}[a-z]?|[a-z])(?:[.)]\s|、)/;
/** A line of math, or one that ends in a question mark. */
const PROBLEM_END_PATTERN = /[=+×÷]|[?？]$/;
const SENTENCE_END_PATTERN = /[.!。！।]$/;
/** Each note costs a run of every rule on the event loop, so only the longest are returned. */
const MAX_NOTE_COUNT = 100;

/**
 * An unlabelled paragraph continues past a full stop, so that the sentences of a story problem stay
 * with its question.
 */
function isParagraphComplete(lines: string[]): boolean {
  const lastLine = lines.at(-1) ?? '';
  const isLabelled = LABEL_PATTERN.test(lines[0] ?? '');
  return (
    lastLine === '' ||
    PROBLEM_END_PATTERN.test(lastLine) ||
    (isLabelled && SENTENCE_END_PATTERN.test(lastLine))
  );
}

/**
 * Returns the unlabelled paragraphs of a text that has several lines, such as a note among the
 * exercises of a photographed page. The lines of each paragraph are joined with spaces.
 */
export function findNotes(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  if (lines.length === 1) return [];

  const paragraphs: string[][] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (!paragraph || isParagraphComplete(paragraph) || LABEL_PATTERN.test(line)) {
      paragraphs.push([line]);
    } else {
      paragraph.push(line);
    }
  }
  return paragraphs
    .map((paragraph) => paragraph.join(' ').trim())
    .filter((paragraph) => paragraph !== '' && !LABEL_PATTERN.test(paragraph))
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_NOTE_COUNT);
}
