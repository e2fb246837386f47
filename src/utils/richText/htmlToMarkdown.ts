import { type HtmlElement, type HtmlNode, isElement, isText, parseHtml } from './htmlNodes';

/** Escapes only what would otherwise be read as formatting, since the user sees the result. */
function escapeText(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\*_[\]]|&(?=#?\w+;)|<(?=\S+>)/g, '\\$&');
}

function escapeLineStart(line: string): string {
  return line
    .replace(/^(?:>|#+(?= |$)|[-+](?=[- ]|$))/, '\\$&')
    .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');
}

/** Markdown ignores a marker that has whitespace on its inner side. */
function wrapInMarker(text: string, marker: string): string {
  return text.replace(/\S(?:.*\S)?/s, (content) => `${marker}${content}${marker}`);
}

function indentLines(text: string, firstPrefix: string, nextPrefix: string): string {
  return firstPrefix + text.replace(/\n/g, `\n${nextPrefix}`);
}

function convertList(list: HtmlElement): string {
  const firstNumber = Number(list.attribs.start ?? 1);
  const items = list.children.filter(isElement).map((item, index) => {
    const marker = list.name === 'ol' ? `${firstNumber + index}. ` : '- ';
    const content = convertBlocks(item.children).replace(/\n\n(?=- |1\. )/g, '\n');
    return indentLines(content, marker, ' '.repeat(marker.length));
  });
  return items.join('\n');
}

function convertInline(nodes: HtmlNode[]): string {
  return nodes
    .map((node) => {
      if (isText(node)) return escapeText(node.data);
      if (!isElement(node)) return '';
      if (node.name === 'br') return '\n';
      const content = convertInline(node.children);
      if (node.name === 'strong' || node.name === 'b') return wrapInMarker(content, '**');
      if (node.name === 'em' || node.name === 'i') return wrapInMarker(content, '*');
      const url = node.attribs.href?.replace(/[()]/g, '\\$&').replace(/ /g, '%20');
      return url ? `[${content}](${url})` : content;
    })
    .join('');
}

function convertParagraph(nodes: HtmlNode[]): string {
  const lines = convertInline(nodes).trim().split('\n');
  return lines.map((line) => escapeLineStart(line.trim())).join('\n');
}

/** Returns null for a node that is not a block element. */
function convertBlock(node: HtmlNode): string | null {
  if (!isElement(node)) return null;
  const headingLevel = /^h([1-6])$/.exec(node.name)?.[1];
  if (headingLevel) {
    return `${'#'.repeat(Number(headingLevel))} ${convertInline(node.children).trim()}`;
  }
  switch (node.name) {
    case 'p':
      return convertParagraph(node.children);
    case 'ul':
    case 'ol':
      return convertList(node);
    case 'blockquote':
      return indentLines(convertBlocks(node.children), '> ', '> ');
    case 'hr':
      return '---';
    default:
      return null;
  }
}

function convertBlocks(nodes: HtmlNode[]): string {
  const blocks: string[] = [];
  const inlineNodes: HtmlNode[] = [];
  for (const node of nodes) {
    const block = convertBlock(node);
    if (block === null) inlineNodes.push(node);
    else blocks.push(convertParagraph(inlineNodes.splice(0)), block);
  }
  return [...blocks, convertParagraph(inlineNodes)].filter(Boolean).join('\n\n');
}

/** Converts the tags that the server's sanitizer keeps; any other tag is reduced to its text. */
export function convertHtmlToMarkdown(html: string): string {
  return convertBlocks(parseHtml(html));
}
