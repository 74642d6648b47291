import { MarkdownIt } from 'react-native-markdown-display';

/** Raw HTML and bare addresses stay text. */
export const markdownParser = MarkdownIt({ html: false, linkify: false });

/** Returns the first paragraph or heading of `markdown` as plain text. */
export function extractFirstParagraph(markdown: string): string {
  const paragraph = markdownParser.parse(markdown, {}).find(token => token.type === 'inline');
  const spans = paragraph?.children ?? [];
  return spans.map(span => (span.type === 'softbreak' ? ' ' : span.content)).join('');
}
