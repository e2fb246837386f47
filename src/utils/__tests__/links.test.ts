import { isWebOrMailUrl, parseLinkAddress } from '../links';

describe('isWebOrMailUrl', () => {
  it.each(['https://example.org/a', 'HTTP://example.org', 'mailto:press@example.org'])(
    'accepts %s',
    (url) => expect(isWebOrMailUrl(url)).toBe(true),
  );

  it.each(['tel:112', 'javascript:alert(1)', 'file:///rulebook.pdf', 'about:///relative', ''])(
    'rejects "%s"',
    (url) => expect(isWebOrMailUrl(url)).toBe(false),
  );
});

describe('parseLinkAddress', () => {
  it.each([
    [' example.org/entries ', 'https://example.org/entries'],
    ['press@example.org', 'mailto:press@example.org'],
    ['http://example.org', 'http://example.org'],
    ['the website', null],
    ['tel:112', null],
  ])('parses "%s" as %s', (input, expected) => expect(parseLinkAddress(input)).toBe(expected));
});
