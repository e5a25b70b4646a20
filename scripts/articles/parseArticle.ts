// The Markdown of an article: paragraphs, `##` headings, flat lists, bold, italics and quotes.
// Anything else is refused, since the app would leave it out.
import { lexer, type MarkedToken, type Token } from 'marked';

import type { Block, QuoteLine, Span } from '../../src/core/domain/learn/article';

/** Arabic that an article names by reference, so that it is never retyped. */
export interface Passages {
  /** Words `first` to `last` of an ayah such as '2:286', counted from 1 by its spaces. */
  quran(ayah: string, first: number, last: number): string;
  supplication(key: string): QuoteLine[];
}

const QURAN = /^`quran (\d+:\d+) words (\d+)-(\d+)`$/;
const SUPPLICATION = /^`supplication (\w+)`$/;
const ARABIC = /^[\u0600-\u06FF ]+$/;

const unsupported = ({ raw }: Token) => new Error(`Unsupported Markdown: ${raw.trim()}`);
const withoutSpace = (tokens: Token[]) =>
  tokens.filter(({ type }) => type !== 'space') as MarkedToken[];

function spansOf(tokens: Token[], style?: Span['style']): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'text') {
      return token.tokens
        ? spansOf(token.tokens, style)
        : { text: token.text.replaceAll('\n', ' '), style };
    }
    if (token.type === 'strong' || token.type === 'em') return spansOf(token.tokens, token.type);
    throw unsupported(token);
  });
}

const plainText = (tokens: Token[]) =>
  spansOf(tokens)
    .map(({ text }) => text)
    .join('');

function arabicOf(written: string, passages: Passages): string {
  if (ARABIC.test(written)) return written;
  const [, ayah, first, last] = QURAN.exec(written) ?? [];
  if (!ayah) throw new Error(`Neither Arabic nor a reference: ${written}`);
  return passages.quran(ayah, Number(first), Number(last));
}

/** Three paragraphs: Arabic, meaning and source. A supplication brings its own meaning. */
function quoteOf(tokens: Token[], passages: Passages): Block {
  const [opening, ...rest] = withoutSpace(tokens).map((token) => {
    if (token.type !== 'paragraph') throw unsupported(token);
    return token;
  });
  const written = opening?.text ?? '';
  const supplication = SUPPLICATION.exec(written)?.[1];
  const texts = rest.map((paragraph) => plainText(paragraph.tokens));
  if (texts.length !== (supplication ? 1 : 2)) {
    throw new Error(`A quote needs its Arabic, meaning and source: ${written}`);
  }
  const lines = supplication
    ? passages.supplication(supplication)
    : [{ arabic: arabicOf(written, passages), meaning: texts[0]! }];
  return { kind: 'quote', lines, source: texts.at(-1)! };
}

export function parseArticle(markdown: string, passages: Passages): Block[] {
  return withoutSpace(lexer(markdown)).map((token, index): Block => {
    if (token.type === 'paragraph') {
      return { kind: index === 0 ? 'lead' : 'paragraph', spans: spansOf(token.tokens) };
    }
    if (token.type === 'heading' && token.depth === 2) {
      return { kind: 'heading', text: plainText(token.tokens) };
    }
    if (token.type === 'list') {
      const items = token.items.map((item) => spansOf(item.tokens));
      return { kind: 'list', ordered: token.ordered, items };
    }
    if (token.type === 'blockquote') return quoteOf(token.tokens, passages);
    throw unsupported(token);
  });
}
