/** The code point of each script's zero; its other digits follow in order. */
const ZEROS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian and Urdu
  0x07c0, // N'Ko
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0de6, // Sinhala
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
  0x1810, // Mongolian
  0xff10, // Full-width
];

const DIGITS: Record<string, string> = Object.fromEntries(
  ZEROS.flatMap((zero) =>
    [...'0123456789'].map((digit) => [String.fromCharCode(zero + Number(digit)), digit]),
  ),
);

/** Letters that Unicode does not decompose, under the plain form that people type for them. */
const VARIANTS = {
  a: 'ə',
  ae: 'æ',
  b: 'ɓ',
  d: 'đðɗɖ',
  e: 'ɛǝ',
  h: 'ħ',
  i: 'ı',
  k: 'ƙ',
  l: 'ł',
  n: 'ŋ',
  o: 'øɔ',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  σ: 'ς',
  ا: 'ٱٲٳ',
  ك: 'کڪ',
  ه: 'ةۃہھە',
  ي: 'ىیےې',
};

const PLAIN_LETTERS: Record<string, string> = Object.fromEntries(
  Object.entries(VARIANTS).flatMap(([plain, letters]) =>
    [...letters].map((letter) => [letter, plain]),
  ),
);

const anyKeyOf = (table: object) => new RegExp(`[${Object.keys(table).join('')}]`, 'g');
const OTHER_DIGIT = anyKeyOf(DIGITS);
const VARIANT_LETTER = anyKeyOf(PLAIN_LETTERS);

// Ranges are spelled out because older Hermes has no Unicode property escapes.
const MARKS =
  /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff]/g;
const APOSTROPHES = /['`\u00b4\u02b9-\u02bf\u2018\u2019\u201b\u2032]/g;
const INVISIBLES = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;
const SEPARATORS =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u066a-\u066d\u06d4\u2010-\u205e\u2212\u3001-\u3003\u30fb]+/g;

/** Rewrites the digits of any script as 0 to 9, and leaves the rest as it is. */
export function westernDigits(text: string): string {
  return text.replace(OTHER_DIGIT, (digit) => DIGITS[digit] ?? digit);
}

/**
 * The form in which names are compared: lower case, with no accents, vowel marks or apostrophes,
 * and with one space for any run of spaces and punctuation. "Al-Māʾidah" becomes "al maidah".
 */
export function foldText(text: string): string {
  return westernDigits(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(INVISIBLES, '')
    .replace(VARIANT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
