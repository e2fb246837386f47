import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputHandle } from '../ui';
import { spacing } from '../../theme';
import type { EditorState, TextSelection } from '../../utils/richText/formatting';

import { FormattingToolbar } from './FormattingToolbar';

/** About 5,000 words, which stays within the server's limit once it is HTML. */
const MAX_TEXT_LENGTH = 30_000;

interface MarkdownEditorProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export function MarkdownEditor({ label, text, onChangeText, onBlur }: MarkdownEditorProps) {
  const inputRef = useRef<TextInputHandle>(null);
  const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length });
  // Set only after a toolbar edit: a permanently controlled selection makes the caret jump.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  const applyEdit = (edit: (state: EditorState) => EditorState) => {
    const edited = edit({ text, selection: selectionRef.current });
    selectionRef.current = edited.selection;
    onChangeText(edited.text);
    setForcedSelection(edited.selection);
    inputRef.current?.focus();
  };

  return (
    <>
      <FormattingToolbar onEdit={applyEdit} />
      <TextInput
        ref={inputRef}
        accessibilityLabel={label}
        multiline
        scrollEnabled
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        selection={forcedSelection}
        onChangeText={(changedText) => {
          setForcedSelection(undefined);
          onChangeText(changedText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onBlur={onBlur}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the toolbar on screen above the keyboard while a long text scrolls.
  input: { height: 240, padding: spacing.md, textAlignVertical: 'top' },
});
