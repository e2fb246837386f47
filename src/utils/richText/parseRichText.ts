import { type HtmlElement, type HtmlNode, isElement, isText, parseHtml } from './htmlNodes';

interface SpanFormat {
  isBold?: boolean;
  isItalic?: boolean;
  url?: string;
}

export interface TextSpan extends SpanFormat {
  text: string;
}

export type RichTextBlock =
  | { kind: 'paragraph'; spans: TextSpan[] }
  | { kind: 'heading'; level: number; spans: TextSpan[] }
  | { kind: 'list'; items: { marker: string; blocks: RichTextBlock[] }[] }
  | { kind: 'quote'; blocks: RichTextBlock[] }
  | { kind: 'rule' };

function collectSpans(nodes: HtmlNode[], format: SpanFormat): TextSpan[] {
  return nodes.flatMap((node) => {
    // Not \s, which also matches a no-break space.
    if (isText(node)) return [{ ...format, text: node.data.replace(/[ \t\r\n]+/g, ' ') }];
    if (!isElement(node)) return [];
    if (node.name === 'br') return [{ text: '\n' }];
    return collectSpans(node.children, {
      ...format,
      ...(['strong', 'b'].includes(node.name) && { isBold: true }),
      ...(['em', 'i'].includes(node.name) && { isItalic: true }),
      ...(node.attribs.href && { url: node.attribs.href }),
    });
  });
}

/** As in a browser, a space is dropped at the start of a line and after another space. */
function parseSpans(nodes: HtmlNode[], format: SpanFormat): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const span of collectSpans(nodes, format)) {
    const isAfterSpace = /[ \n]$/.test(spans.at(-1)?.text ?? ' ');
    const text = isAfterSpace ? span.text.replace(/^ /, '') : span.text;
    if (text) spans.push({ ...span, text });
  }
  return spans;
}

function parseList(list: HtmlElement, format: SpanFormat): RichTextBlock {
  const firstNumber = Number(list.attribs.start ?? 1);
  const items = list.children.filter(isElement).map((item, index) => ({
    marker: list.name === 'ol' ? `${firstNumber + index}.` : '•',
    blocks: parseBlocks(item.children, format),
  }));
  return { kind: 'list', items };
}

/** Returns null for a node that is not a block element. */
function parseBlockElement(node: HtmlNode, format: SpanFormat): RichTextBlock[] | null {
  if (!isElement(node)) return null;
  const level = Number(/^h([1-6])$/.exec(node.name)?.[1]);
  if (level) return [{ kind: 'heading', level, spans: parseSpans(node.children, {}) }];
  switch (node.name) {
    case 'p':
      return parseBlocks(node.children, format);
    case 'ul':
    case 'ol':
      return [parseList(node, format)];
    case 'blockquote':
      return [{ kind: 'quote', blocks: parseBlocks(node.children, { isItalic: true }) }];
    case 'hr':
      return [{ kind: 'rule' }];
    default:
      return null;
  }
}

function parseParagraph(nodes: HtmlNode[], format: SpanFormat): RichTextBlock[] {
  const spans = parseSpans(nodes, format);
  return spans.length > 0 ? [{ kind: 'paragraph', spans }] : [];
}

function parseBlocks(nodes: HtmlNode[], format: SpanFormat): RichTextBlock[] {
  const blocks: RichTextBlock[] = [];
  const inlineNodes: HtmlNode[] = [];
  for (const node of nodes) {
    const elementBlocks = parseBlockElement(node, format);
    if (elementBlocks)
      blocks.push(...parseParagraph(inlineNodes.splice(0), format), ...elementBlocks);
    else inlineNodes.push(node);
  }
  return [...blocks, ...parseParagraph(inlineNodes, format)];
}

/** Parses the tags that the server's sanitizer keeps; any other tag is reduced to its text. */
export function parseRichText(html: string): RichTextBlock[] {
  return parseBlocks(parseHtml(html), {});
}
