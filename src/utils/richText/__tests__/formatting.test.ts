import { insertLink, toggleBlockFormat, toggleInlineFormat } from '../formatting';

const createState = (text: string, start: number, end = start) => ({
  text,
  selection: { start, end },
});

describe('toggleInlineFormat', () => {
  it('wraps the selection without its trailing space', () => {
    expect(toggleInlineFormat(createState('a fast day', 2, 7), 'bold')).toEqual(
      createState('a **fast** day', 4, 8),
    );
  });

  it('wraps the word at the caret', () => {
    expect(toggleInlineFormat(createState('a fast day', 4), 'italic').text).toBe('a *fast* day');
  });

  it('puts the caret between new markers in empty text', () => {
    expect(toggleInlineFormat(createState('', 0), 'bold')).toEqual(createState('****', 2));
  });

  it('removes a format that is applied', () => {
    expect(toggleInlineFormat(createState('**fast**', 0, 8), 'bold').text).toBe('fast');
  });

  it('adds italic to bold text', () => {
    expect(toggleInlineFormat(createState('**fast**', 3), 'italic').text).toBe('***fast***');
  });

  it('marks each selected paragraph', () => {
    expect(toggleInlineFormat(createState('a\n\nb', 0, 4), 'bold').text).toBe('**a**\n\n**b**');
  });
});

describe('toggleBlockFormat', () => {
  it('numbers the selected lines', () => {
    const state = createState('Bring:\nfuel\nwater', 8, 14);

    expect(toggleBlockFormat(state, 'numberedList').text).toBe('Bring:\n1. fuel\n2. water');
  });

  it('replaces another block format', () => {
    expect(toggleBlockFormat(createState('- Fuel', 3), 'heading').text).toBe('## Fuel');
  });

  it('removes a format that every selected line has', () => {
    expect(toggleBlockFormat(createState('- a\n- b', 0, 7), 'bulletList').text).toBe('a\nb');
  });
});

describe('insertLink', () => {
  it('uses the selection as the label', () => {
    expect(insertLink(createState('See map', 4, 7), 'https://example.org').text).toBe(
      'See [map](https://example.org)',
    );
  });

  it('uses the address as the label when nothing is selected', () => {
    expect(insertLink(createState('', 0), 'mailto:a@example.org').text).toBe(
      '[a@example.org](mailto:a@example.org)',
    );
  });
});
