/** Libraries without a browser implementation; only native adapters may import them. */
const nativeOnlyLibraries = [
  '@bugsnag/*',
  '@dr.pogodin/react-native-fs',
  '@maplibre/maplibre-react-native',
  '@notifee/*',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-compressor',
  'react-native-config',
  'react-native-encrypted-storage',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-vision-camera',
];

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};

const dependencyZones = [
  {target: './src', from: ['./dev', './server', './test', './e2e']},
  {target: './src/!(navigation|screens)/**', from: './src/screens/**'},
  {target: './src/!(adapters)/**', from: './src/adapters/native/**'},
];

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['server/', 'out/', 'src/api/generated/', '!.*.js'],
  settings: {
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {typescript: {project: './tsconfig.json'}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': 'off',
  },
  overrides: [
    {files: ['*.js'], env: {node: true}},
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/recommended-type-checked'],
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-empty-object-type': [
          'error',
          {allowInterfaces: 'with-single-extends'},
        ],
        '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
        'import/no-cycle': ['error', {ignoreExternal: true}],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        // Text outside a Text component is an error on a phone, not in a browser.
        'react-native/no-raw-text': ['error', {skip: ['AppText']}],
        'import/no-restricted-paths': ['error', {zones: dependencyZones}],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/adapters/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: [iconBarrel], patterns: nativeOnlyLibraries},
        ],
      },
    },
    {
      files: ['dev/adapters/**', 'test/support/**'],
      // A synchronous stand-in for an async interface must reject, not throw.
      rules: {'@typescript-eslint/require-await': 'off'},
    },
    {
      files: ['scripts/native/checks/**'],
      rules: {
        '@typescript-eslint/no-floating-promises': [
          'error',
          {
            allowForKnownSafeCalls: [
              {from: 'package', package: 'node:test', name: ['describe', 'it']},
            ],
          },
        ],
      },
    },
    {
      files: ['e2e/**'],
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      rules: {'no-empty-pattern': 'off'},
    },
    {
      files: ['*.test.*'],
      // Jest matchers take methods without calling them.
      rules: {'@typescript-eslint/unbound-method': 'off'},
    },
  ],
};
