const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const linguiPlugin = require('eslint-plugin-lingui');
const globals = require('globals');
const noCompilerBailout = require('./scripts/noCompilerBailout');

/** For each product directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  config: [],
  domain: [],
  database: ['domain'],
  services: ['database', 'domain'],
  adapters: ['domain', 'config'],
  context: ['domain', 'config'],
  feedback: ['domain'],
  hooks: ['feedback', 'context', 'domain', 'config'],
  components: ['hooks', 'context', 'domain', 'config'],
  app: ['components', 'hooks', 'feedback', 'domain', 'config'],
};
const PRODUCT_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: [...PRODUCT_DIRECTORIES, ...TOOLING_DIRECTORIES].filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  ),
}));
const entryZones = [
  { target: 'index.js', from: TOOLING_DIRECTORIES },
  { target: 'App.jsx', from: ['adapters', ...TOOLING_DIRECTORIES] },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
  name,
  message: 'Rodwatch makes no network calls.',
}));

const UNSUPPORTED_PROPERTIES = [
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((restriction) => ({ ...restriction, message: 'It is undefined on a phone.' }));

/** The string literals that are not text for users. */
const NON_TEXT_LITERALS = {
  ignore: [
    // An identifier, such as an icon name or a color token.
    '^[a-z0-9-][\\w.:-]*$',
    // Text without a word: figures, unit symbols, SVG paths and date patterns.
    '^(?!.*([A-Z][a-z]|[a-z]{4}))',
    '^(rotate\\(|url\\(|M )',
    '^Rodwatch$',
  ],
  ignoreNames: ['name', 'preserveAspectRatio', 'SQLITE_FULL_MESSAGE'],
  ignoreFunctions: ['Error', '*.navigate', '*.replace', '*.popTo', 'formatPattern'],
};

/** Displayed text that NON_TEXT_LITERALS would take for an identifier, as in `{count} bites`. */
const UNTRANSLATED_JSX = [
  'JSXText[value=/[a-z]/i]:not([value=/Rodwatch/])',
  'JSXAttribute[name.name=/(label|title|message|description|placeholder)$/i] > Literal[value=/[a-z]/i]',
  'JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=/ [a-z]|[a-z] /]',
].map((selector) => ({ selector, message: 'Mark this text for translation with t or plural.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'playwright-report']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['index.js', 'App.jsx', `{${PRODUCT_DIRECTORIES.join(',')}}/**`],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
    },
  },
  {
    files: ['App.jsx', '{adapters,app,components}/**/*.jsx', 'hooks/**'],
    plugins: { rodwatch: { rules: { 'no-compiler-bailout': noCompilerBailout } } },
    rules: {
      'rodwatch/no-compiler-bailout': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['memo', 'useCallback', 'useMemo'],
          message: 'The React Compiler memoizes.',
        },
      ],
    },
  },
  {
    files: ['App.jsx', '{app,components,domain,feedback,hooks}/**'],
    // These hold the words of stored data and of files, and the technical messages of errors.
    ignores: [
      'domain/{errors,species}.js',
      'domain/csv/{biteCsv,duplicates,headers}.js',
      'domain/csv/cells/**',
      'domain/**/*Problems.js',
    ],
    plugins: { lingui: linguiPlugin },
    rules: {
      'lingui/no-unlocalized-strings': ['error', NON_TEXT_LITERALS],
      'lingui/no-expression-in-message': 'error',
      'lingui/t-call-in-function': 'error',
      'no-restricted-syntax': ['error', ...UNTRANSLATED_JSX],
    },
  },
  {
    files: ['{domain,database,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo'] },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{plugins,test,e2e,benchmarks,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
