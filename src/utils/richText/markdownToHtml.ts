import { Marked } from 'marked';

const skipToken = () => undefined;

/** Syntax that the server's sanitizer would remove is disabled, so it stays as typed. */
const markdownParser = new Marked({
  breaks: true,
  tokenizer: {
    code: skipToken,
    codespan: skipToken,
    def: skipToken,
    del: skipToken,
    fences: skipToken,
    html: skipToken,
    lheading: skipToken,
    table: skipToken,
    tag: skipToken,
  },
  renderer: {
    checkbox: ({ raw }) => raw,
    image(token) {
      return `!${this.link({ ...token, type: 'link' })}`;
    },
  },
});

export function convertMarkdownToHtml(markdown: string): string {
  return markdownParser.parse(markdown, { async: false }).trim();
}
