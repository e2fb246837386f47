import { parseRichText } from '../parseRichText';

const buildParagraph = (text: string) => ({ kind: 'paragraph', spans: [{ text }] });

it('combines the formats of nested inline tags', () => {
  expect(parseRichText('<p>A <a href="https://example.org"><b>map</b></a></p>')).toEqual([
    {
      kind: 'paragraph',
      spans: [{ text: 'A ' }, { text: 'map', isBold: true, url: 'https://example.org' }],
    },
  ]);
});

it('collapses whitespace as a browser does', () => {
  expect(parseRichText('\n<p>  Fuel\n stop<br>\n20&nbsp;l</p>\n')).toEqual([
    { kind: 'paragraph', spans: [{ text: 'Fuel stop' }, { text: '\n' }, { text: '20\u00a0l' }] },
  ]);
});

it('numbers an ordered list from its start, and nests lists', () => {
  const nestedList = { kind: 'list', items: [{ marker: '•', blocks: [buildParagraph('Oil')] }] };

  expect(parseRichText('<ol start="3"><li>Check<ul><li>Oil</li></ul></li></ol>')).toEqual([
    { kind: 'list', items: [{ marker: '3.', blocks: [buildParagraph('Check'), nestedList] }] },
  ]);
});

it('keeps text that is outside a paragraph or inside an unknown tag', () => {
  expect(parseRichText('Start<hr><mark>Finish</mark>')).toEqual([
    buildParagraph('Start'),
    { kind: 'rule' },
    buildParagraph('Finish'),
  ]);
});
