const fs = require('node:fs');
const path = require('node:path');

// A directory imports only from its own row and the rows below it.
const LAYERS = [
  ['stacks'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['services', 'adapters'],
  ['domain'],
  ['content', 'constants', 'localization'],
];

const ADAPTER_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  'expo-audio',
  'react-native-bootsplash',
  'react-native-mmkv',
  'react-native-view-shot',
];

const ICON_BARREL = {
  name: '@fortawesome/free-solid-svg-icons',
  message: 'Import each icon by path; the barrel adds 1.1 MB of bytecode.',
};

const getSourcePaths = names => names.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((directoryNames, index) => ({
  target: getSourcePaths(directoryNames),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

const screenNames = fs.readdirSync(path.join(__dirname, 'src/screens'));
const screenZones = screenNames.map(screenName => ({
  target: `./src/screens/${screenName}`,
  from: './src/screens',
  except: [`./${screenName}`],
}));

const adapterZone = {
  target: ['./App.jsx', './src/!(adapters)/**'],
  from: './src/adapters',
};

const developmentZone = {
  target: ['./index.js', './App.jsx', './src'],
  from: ['./benchmarks', './dev', './scripts', './test'],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { performance: 'readonly' },
  ignorePatterns: ['/build/', '/android/', '/ios/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
  },
  rules: {
    curly: 'error',
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, ...screenZones, adapterZone, developmentZone] },
    ],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'no-nested-ternary': 'error',
    'no-undef': 'error',
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['App.jsx', 'src/**'],
      excludedFiles: ['src/adapters/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: [...ADAPTER_LIBRARIES, ICON_BARREL] },
        ],
      },
    },
    {
      files: ['src/domain/**', 'src/services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: [...ADAPTER_LIBRARIES, 'react', 'react-native'] },
        ],
      },
    },
    {
      files: ['.*.js', '*.config.js', 'benchmarks/**', 'scripts/**', 'test/**'],
      env: { node: true },
    },
    { files: ['test/**'], excludedFiles: ['test/e2e/**'], env: { jest: true } },
    {
      files: ['benchmarks/**', 'dev/**', 'test/e2e/**'],
      env: { browser: true },
    },
  ],
};
