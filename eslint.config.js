const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const PRESENTATION = ['components', 'theme', 'constants', 'i18n'];
const CORE = ['domain', 'data'];

/** For each directory of src/, the directories whose values it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'store', ...PRESENTATION, ...CORE],
  screens: ['hooks', 'store', ...PRESENTATION, ...CORE],
  hooks: ['store', ...PRESENTATION, ...CORE],
  store: ['useCases', ...CORE],
  useCases: ['db', 'fileFormats', ...CORE],
  services: ['db', 'ocr', ...PRESENTATION, ...CORE],
  components: [...PRESENTATION, ...CORE],
  theme: ['constants', ...CORE],
  constants: CORE,
  i18n: CORE,
  db: CORE,
  fileFormats: CORE,
  ocr: CORE,
  domain: CORE,
  data: CORE,
};

const REACT_FREE_LAYERS = ['useCases', 'db', 'fileFormats', 'ocr', 'domain', 'data'];

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    name => name !== layer && !allowedLayers.includes(name),
  );
  const patterns = [
    {
      group: forbiddenLayers.map(name => `@${name}/*`),
      allowTypeImports: !CORE.includes(layer),
      message: `${layer} may import only ${allowedLayers.join(', ')}.`,
    },
    {group: ['**/dev/*', '**/test/*'], message: 'src/ must not import dev/ or test/.'},
  ];
  if (REACT_FREE_LAYERS.includes(layer)) {
    patterns.push({regex: '^(react|expo)($|-)', message: `${layer} must not depend on React.`});
  }
  const paths = ['date-fns', '@fortawesome/free-solid-svg-icons'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Metro bundles the whole index. Import the single module.',
  }));
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns, paths}]},
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

const hermesConfig = {
  files: ['src/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
        property => ({object: 'Intl', property, message: HERMES_MESSAGE}),
      ),
      ...['toSorted', 'formatToParts'].map(property => ({property, message: HERMES_MESSAGE})),
    ],
    'no-restricted-syntax': [
      'error',
      {selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE},
    ],
    'no-console': 'error',
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
  },
};

module.exports = [
  {ignores: ['android', 'ios', 'build', 'coverage', 'dev/public', '**/.expo']},
  ...reactNativeConfig,
  {
    plugins: {'simple-import-sort': simpleImportSort},
    rules: {curly: 'error', 'simple-import-sort/imports': 'error'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/consistent-type-imports': 'error'},
  },
  hermesConfig,
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
];
