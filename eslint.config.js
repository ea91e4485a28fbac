const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// The features that each feature may use, through their `api.js` and `components/` only.
const FEATURE_DEPENDENCIES = {
  academy: ['web'],
  chat: ['catalog', 'moderation', 'notifications'],
  home: ['chat', 'news', 'orders', 'supplies'],
  orders: ['clients', 'money'],
  products: ['supplies'],
  quotes: ['atelier', 'products'],
  sales: ['atelier', 'products'],
  settings: ['notifications'],
  shell: ['chat', 'notifications', 'plans'],
  stock: ['products', 'supplies'],
};

// `sales` is the common part of these features, which may use all of it.
const SALES_FEATURES = ['quotes', 'orders', 'clients', 'stock'];

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [
    `./${feature}`,
    ...(SALES_FEATURES.includes(feature) ? ['./sales'] : []),
    ...(FEATURE_DEPENDENCIES[feature] ?? []).flatMap((other) => [
      `./${other}/api.js`,
      `./${other}/components`,
    ]),
  ],
}));

const layerZones = [
  { target: ['./app', './src', './index.js'], from: ['./dev', './e2e', './src/testing'] },
  { target: './src', from: './app' },
  { target: './src/!(features)/**', from: './src/features' },
  { target: ['./src/api', './src/lib', './src/adapters'], from: ['./src/ui', './src/session'] },
  { target: './src/!(features|files|contacts)/**', from: ['./src/files', './src/contacts'] },
];

const TEXT_PROPS = /^(title|subtitle|label|overline|message|hint|placeholder|caption|aria-label)$/;
const untranslatedTextSelectors = [
  'JSXText[value=/[A-Za-z]{2}/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]{2}/]',
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]{2}/]`,
  `Property[key.name=${TEXT_PROPS}] > Literal[value=/^[A-Z][a-z]/]`,
  'CallExpression[callee.name="showToast"] > Literal',
].map((selector) => ({ selector, message: 'Put text in src/i18n and read it with t().' }));

module.exports = defineConfig([
  globalIgnores(['**/.data/', '**/.expo/', '**/.venv/', 'android/', 'dist/', 'ios/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          message: 'Import single modules: the barrel file adds all of them to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'index.js'],
    ignores: ['**/*.test.js', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-syntax': ['error', ...untranslatedTextSelectors],
    },
  },
  {
    files: ['**/*.test.js', 'src/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/*.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
