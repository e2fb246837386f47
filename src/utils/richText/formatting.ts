export interface TextSelection {
  start: number;
  end: number;
}

/** Markdown text with the range that is selected in it. */
export interface EditorState {
  text: string;
  selection: TextSelection;
}

export type InlineFormat = 'bold' | 'italic';
export type BlockFormat = 'heading' | 'bulletList' | 'numberedList' | 'quote';

const BLOCK_PREFIX_PATTERNS: Record<BlockFormat, RegExp> = {
  heading: /^#{1,6} /,
  bulletList: /^- /,
  numberedList: /^\d+\. /,
  quote: /^> /,
};
const ANY_BLOCK_PREFIX_PATTERN = /^(?:#{1,6}|-|\d+\.|>) /;

function replaceRange(text: string, { start, end }: TextSelection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** The selection without outer whitespace and markers, or the word at an empty selection. */
function getInlineRange({ text, selection }: EditorState): TextSelection {
  const isContent = (index: number) => /[^\s*]/.test(text.charAt(index));
  let { start, end } = selection;
  if (start === end) {
    while (isContent(start - 1)) start -= 1;
    while (isContent(end)) end += 1;
  }
  while (start < end && !isContent(start)) start += 1;
  while (start < end && !isContent(end - 1)) end -= 1;
  return { start, end };
}

export function toggleInlineFormat(state: EditorState, format: InlineFormat): EditorState {
  const { text } = state;
  const { start, end } = getInlineRange(state);
  const markerLength = format === 'bold' ? 2 : 1;
  let asteriskCount = 0;
  while (text[start - asteriskCount - 1] === '*' && text[end + asteriskCount] === '*') {
    asteriskCount += 1;
  }
  const isApplied = format === 'bold' ? asteriskCount >= 2 : asteriskCount % 2 === 1;
  const content = text.slice(start, end);
  if (isApplied) {
    const markedRange = { start: start - markerLength, end: end + markerLength };
    return {
      text: replaceRange(text, markedRange, content),
      selection: { start: start - markerLength, end: end - markerLength },
    };
  }
  const marker = '*'.repeat(markerLength);
  // Emphasis cannot span paragraphs, so each selected line gets its own markers.
  const markedContent = marker + content.replace(/\s*\n\s*/g, `${marker}$&${marker}`) + marker;
  return {
    text: replaceRange(text, { start, end }, markedContent),
    selection: { start: start + markerLength, end: start + markedContent.length - markerLength },
  };
}

function getBlockPrefix(format: BlockFormat, lineIndex: number): string {
  return { heading: '## ', bulletList: '- ', numberedList: `${lineIndex + 1}. `, quote: '> ' }[
    format
  ];
}

/** Applies `format` to every selected line, or removes it when all of them have it. */
export function toggleBlockFormat(
  { text, selection }: EditorState,
  format: BlockFormat,
): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split(/\n+/);
  const isApplied = lines.every((line) => BLOCK_PREFIX_PATTERNS[format].test(line));
  const replacement = lines
    .map((line) => line.replace(ANY_BLOCK_PREFIX_PATTERN, ''))
    .map((line, index) => (isApplied ? line : getBlockPrefix(format, index) + line))
    .join('\n');
  const caretIndex = start + replacement.length;
  return {
    text: replaceRange(text, { start, end }, replacement),
    selection: { start: caretIndex, end: caretIndex },
  };
}

/** Turns the selected text into a link to `url`; without a selection, inserts the address. */
export function insertLink({ text, selection }: EditorState, url: string): EditorState {
  const label = text.slice(selection.start, selection.end) || url.replace(/^mailto:/, '');
  const link = `[${label}](${url.replace(/[()]/g, '\\$&')})`;
  const caretIndex = selection.start + link.length;
  return {
    text: replaceRange(text, selection, link),
    selection: { start: caretIndex, end: caretIndex },
  };
}
