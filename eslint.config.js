const { defineConfig, globalIgnores } = require('eslint/config');
const nativeConfig = require('eslint-config-universe/flat/native');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Only dev/, tests and benchmarks may import dev/.',
};
const PARENT_IMPORTS = { group: ['../*'], message: 'Use the ~/ alias.' };
const NOTIFEE_IMPORTS = {
  group: ['@notifee/*'],
  message: 'Only services/device may import notifee.',
};
const UI_LAYERS = ['~/app/**', '~/components/**', '~/contexts/**', '~/hooks/**'];

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['lodash', 'date-fns', '@expo/vector-icons'],
          patterns: [DEV_IMPORTS, PARENT_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatRange'].map((property) => ({ property })),
  ...['supportedValuesOf', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map(
    (property) => ({ object: 'Intl', property })
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'screenshots',
    'test-results',
    'types/api.ts',
  ]),
  nativeConfig,
  {
    rules: {
      // `npm run lint` runs Prettier itself.
      'prettier/prettier': 'off',
      'no-void': ['warn', { allowAsStatement: true }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  restrictImports(
    ['*.{ts,tsx}', '{config,constants,contexts,hooks,locales,types}/**'],
    NOTIFEE_IMPORTS
  ),
  restrictImports(['{app,components}/**'], NOTIFEE_IMPORTS, {
    group: ['~/services/**'],
    allowTypeImports: true,
    message: 'Screens reach services through hooks.',
  }),
  restrictImports(['services/**'], {
    group: UI_LAYERS,
    message: 'Services must not import the UI layers.',
  }),
  restrictImports(['domain/**'], {
    regex: '^(?!\\./|~/domain/|~/types/|lodash/|date-fns|zod)',
    message: 'domain/ imports only domain code, record types and pure libraries.',
  }),
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'domain/ takes the time as a parameter.',
        },
      ],
    },
  },
]);
