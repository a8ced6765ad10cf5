const missingInHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
].map(entry => ({ ...entry, message: 'Hermes lacks this, though Chromium and Node have it.' }));

const namedZone = {
  selector: "ObjectExpression > Property[key.name='timeZone']",
  message: 'Zone data differs between phones. Use the UTC offsets that the server sends.',
};

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Take colours from the theme.',
};

const clockRead = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Take the time as an argument or from the injected clock.',
};

const tests = ['**/__tests__/**', '**/tests/**', '**/benches/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'generated/', 'mobile/ios/', 'mobile/android/', 'test-results/'],
  env: { es2022: true, node: true },
  rules: {
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.js', '*.cjs', '*.mjs'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        'no-unused-vars': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['core/src/**', 'mobile/src/**'],
      excludedFiles: tests,
      rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
    },
    {
      files: ['core/src/**'],
      excludedFiles: tests,
      rules: { 'no-restricted-syntax': ['error', namedZone, clockRead] },
    },
    {
      files: ['mobile/src/**'],
      excludedFiles: [...tests, 'mobile/src/theme/**'],
      rules: {
        'no-restricted-syntax': ['error', namedZone, colourLiteral],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          ...['date-fns', 'lucide-react-native'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import the one function or icon: Metro bundles the whole index.',
          })),
        ],
      },
    },
  ],
};
