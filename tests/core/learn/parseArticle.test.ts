import { parseArticle } from '@/scripts/articles/parseArticle';
import { loadPassages } from '@/scripts/articles/passages';

// The package's entry is an ES module, which Jest does not load.
jest.mock('marked', () => jest.requireActual('../../../node_modules/marked/lib/marked.umd.js'));

const passages = loadPassages()('en');
const parse = (markdown) => parseArticle(markdown, passages);

test('paragraphs, headings and lists become blocks', () => {
  expect(parse('Pray **2** & say\n_amin_\n\n## How?\n\n1. Stand\n2. Bow\n\nDone')).toEqual([
    {
      kind: 'lead',
      spans: [
        { text: 'Pray ' },
        { text: '2', style: 'strong' },
        { text: ' & say ' },
        { text: 'amin', style: 'em' },
      ],
    },
    { kind: 'heading', text: 'How?' },
    { kind: 'list', ordered: true, items: [[{ text: 'Stand' }], [{ text: 'Bow' }]] },
    { kind: 'paragraph', spans: [{ text: 'Done' }] },
  ]);
});

test.each([
  ['a link', 'See [this](/pray)', 'Unsupported Markdown'],
  ['a table', '| a |\n| - |\n| b |', 'Unsupported Markdown'],
  ['a deeper heading', '### Detail', 'Unsupported Markdown'],
  ['a nested list', '- a\n  - b', 'Unsupported Markdown'],
  ['a quote without a source', '> صَلِّ\n>\n> Pray', 'needs its Arabic, meaning and source'],
  ['a mistyped reference', '> `quran 2.286`\n>\n> a\n>\n> b', 'Neither Arabic nor a reference'],
  ['a missing ayah', '> `quran 1:8 words 1-2`\n>\n> a\n>\n> b', 'has no words 1 to 2'],
  ['words past the end', '> `quran 1:1 words 1-5`\n>\n> a\n>\n> b', 'has no words 1 to 5'],
  ['an unknown supplication', '> `supplication none`\n>\n> b', 'has no "none"'],
])('%s is refused', (_, markdown, message) => {
  expect(() => parse(markdown)).toThrow(message);
});
