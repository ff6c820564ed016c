import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { playTapHaptic } from '@/lib/haptics';

import type { TextEdit, TextSelection } from './text-editing';

type Editor = (text: string, selection: TextSelection) => TextEdit;

interface CursorEditing {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  applyEditor: (editor: Editor) => void;
}

/** Lets on-screen keys edit a TextInput at its cursor. */
export function useCursorEditing(value: string, onChange: (text: string) => void): CursorEditing {
  const lastEditedText = useRef<string | null>(null);
  const lastSelection = useRef<TextSelection | null>(null);
  // The selection is controlled only just after an edit, since input methods need to own it.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function applyEditor(editor: Editor): void {
    // Text that the parent replaced has no known cursor, so the edit goes to its end.
    const knownSelection = lastEditedText.current === value ? lastSelection.current : null;
    const edit = editor(value, knownSelection ?? { start: value.length, end: value.length });
    lastEditedText.current = edit.text;
    lastSelection.current = { start: edit.cursorIndex, end: edit.cursorIndex };
    setRequestedSelection(lastSelection.current);
    playTapHaptic();
    onChange(edit.text);
  }

  return {
    applyEditor,
    inputProps: {
      value,
      selection:
        requestedSelection && requestedSelection.end <= value.length
          ? requestedSelection
          : undefined,
      onChangeText(text) {
        lastEditedText.current = text;
        setRequestedSelection(undefined);
        onChange(text);
      },
      onSelectionChange({ nativeEvent }) {
        lastEditedText.current ??= value;
        lastSelection.current = nativeEvent.selection;
        setRequestedSelection(undefined);
      },
    },
  };
}
