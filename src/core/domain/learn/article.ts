export const TOPICS = ['shafa_witr', 'sahw', 'travel', 'illness', 'madhab'] as const;
export type Topic = (typeof TOPICS)[number];

export const isTopic = (value: unknown): value is Topic => TOPICS.includes(value as Topic);

export interface Span {
  text: string;
  style?: 'strong' | 'em';
}

export interface QuoteLine {
  arabic: string;
  /** A transliteration, for words that the reader is to say. */
  reading?: string;
  meaning: string;
}

export type Block =
  /** The short answer that opens an article. */
  | { kind: 'lead'; spans: Span[] }
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'list'; ordered: boolean; items: Span[][] }
  | { kind: 'quote'; lines: QuoteLine[]; source: string };
