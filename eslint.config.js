const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const { UNBUNDLED_PACKAGES } = require('./scripts/unbundledPackages');

const MISSING_ON_HERMES = 'Hermes lacks this, or gets it wrong on iOS.';
const PURE_IMPORTS = [
  '\\.',
  '@/src/core/(domain|application)/',
  '@/generated/.*\\.json$',
  'valibot$',
  '@tabby_ai/hijri-converter$',
  'unicode-segmenter/',
];

module.exports = defineConfig([
  globalIgnores(['dist', 'generated', 'android', 'ios', '.expo', 'test-results']),
  expo,
  {
    // The type checker reports these, and knows platform twins.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['tests/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['{app,components,hooks,lib,locales,providers,src}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property })),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property }),
        ),
      ].map((rule) => (rule === 'error' ? rule : { ...rule, message: MISSING_ON_HERMES })),
      'no-restricted-imports': [
        'error',
        ...UNBUNDLED_PACKAGES.map((name) => ({
          name,
          message: 'The bundle leaves this out. Take it off the list in unbundledPackages.js.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression > MemberExpression > Identifier.property[name=/^get(Hours|Minutes|Date|Day|Month|FullYear|TimezoneOffset)$/]',
          message: 'Hermes keeps a stale zone offset after travel. Use the zone rules.',
        },
        {
          selector:
            'JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=/\\b(animate|transition)\\b/], TemplateElement[value.raw=/\\b(animate|transition)\\b/])',
          message: 'These classes need Reanimated, which metro.config.js leaves out. Use Animated.',
        },
      ],
    },
  },
  {
    files: ['src/core/{domain,application}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(?!${PURE_IMPORTS.join('|')})|/infrastructure/`,
              message: 'The core is platform-free. Take device services through an interface.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage', 'fetch', 'process', 'require'],
      ],
    },
  },
]);
