const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rapideditor/country-coder',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
  'exifreader',
  'uuid',
  'standard-navigation',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '\\.(svg|css)$': '<rootDir>/test/support/AssetStub.tsx',
  },
  transform: {'^.+\\.(m?js|jsx|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60000,
};
