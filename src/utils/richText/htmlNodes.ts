import { ElementType, parseDocument } from 'htmlparser2';

export type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
export type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;
type HtmlText = Extract<HtmlNode, { type: typeof ElementType.Text }>;

export function parseHtml(html: string): HtmlNode[] {
  return parseDocument(html).children;
}

export function isElement(node: HtmlNode): node is HtmlElement {
  return ElementType.isTag(node);
}

export function isText(node: HtmlNode): node is HtmlText {
  return node.type === ElementType.Text;
}
