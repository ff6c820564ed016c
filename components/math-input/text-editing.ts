import type { MathKey } from './math-keys';

export interface TextSelection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  cursorIndex: number;
}

function splitAtSelection(text: string, { start, end }: TextSelection): [string, string, string] {
  // Android reports a selection made right to left with `start` greater than `end`.
  const firstIndex = Math.min(start, end);
  const lastIndex = Math.max(start, end);
  return [text.slice(0, firstIndex), text.slice(firstIndex, lastIndex), text.slice(lastIndex)];
}

export function insertKey(text: string, selection: TextSelection, key: MathKey): TextEdit {
  const [before, selected, after] = splitAtSelection(text, selection);
  const throughCursor = before + key.prefix + (key.suffix === '' ? '' : selected);
  return { text: throughCursor + key.suffix + after, cursorIndex: throughCursor.length };
}

/** Deletes the selection, or else the code point before the cursor. */
export function deleteBackward(text: string, selection: TextSelection): TextEdit {
  const [before, selected, after] = splitAtSelection(text, selection);
  const remaining = selected === '' ? Array.from(before).slice(0, -1).join('') : before;
  return { text: remaining + after, cursorIndex: remaining.length };
}
