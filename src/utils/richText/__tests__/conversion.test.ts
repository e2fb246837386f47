import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';

import { convertHtmlToMarkdown } from '../htmlToMarkdown';
import { convertMarkdownToHtml } from '../markdownToHtml';

describe('convertMarkdownToHtml', () => {
  it('keeps typed HTML as text', () => {
    expect(convertMarkdownToHtml('<script>a</script>')).toBe(
      '<p>&lt;script&gt;a&lt;/script&gt;</p>',
    );
  });

  it('keeps a single line break', () => {
    expect(convertMarkdownToHtml('Start\nFinish')).toBe('<p>Start<br>Finish</p>');
  });

  it('turns an image into a link', () => {
    expect(convertMarkdownToHtml('![Map](https://example.org/map.png)')).toBe(
      '<p>!<a href="https://example.org/map.png">Map</a></p>',
    );
  });
});

describe('convertHtmlToMarkdown', () => {
  it.each([
    '## Stage 2\n\nA **fast** and *dusty* day.\nSecond line.',
    '- Fuel\n- Water\n  - 6 litres',
    '3. Third\n4. Fourth',
    '> We lost the track.\n> \n> Twice.',
    'Read the [bulletin](https://example.org/a_\\(1\\)).\n\n---',
  ])('restores %j', (markdown) => {
    expect(convertHtmlToMarkdown(convertMarkdownToHtml(markdown))).toBe(markdown);
  });

  it('moves whitespace out of emphasis', () => {
    expect(convertHtmlToMarkdown('<b>Note: </b>bring water')).toBe('**Note:** bring water');
  });

  it('preserves any plain text through a round trip', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab1 .*_[]()#>-+\\&;<`~|!=') });
    fc.assert(
      fc.property(textArbitrary, (input) => {
        const text = input.replace(/ +/g, ' ').trim();
        const html = `<p>${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</p>`;

        const restoredHtml = convertMarkdownToHtml(convertHtmlToMarkdown(html));

        expect(DomUtils.textContent(parseDocument(restoredHtml))).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
