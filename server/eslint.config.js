import eslint from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

// A feature imports only those after it, and reaches an earlier one by enqueuing a job.
const FEATURES = [
  'accountDeletion',
  'cleanup',
  'reports',
  'claims',
  'moderation',
  'votes',
  'comments',
  'share',
  'map',
  'feed',
  'search',
  'leaderboard',
  'realtime',
  'notices',
  'xp',
  'notifications',
  'ocr',
  'auth',
  'profiles',
  'blocks',
  'health',
];
const SHARED_DIRECTORIES = [
  'http',
  'database',
  'photos',
  'vocabulary',
  'contentRules',
  'utils',
];

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'src/ never imports development code.',
};
const ROUTES = {
  regex: '/routes\\.js$',
  message: 'The direction is routes → service → repository.',
};
const SERVICE = {...ROUTES, regex: '/service\\.js$'};
const REPOSITORY = {...ROUTES, regex: '/repository\\.js$'};

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEVELOPMENT_CODE, ...patterns]},
      ],
    },
  };
}

function restrictDirectory(directory, forbiddenFeatures) {
  const patterns = forbiddenFeatures.map(feature => ({
    regex: `^(\\.\\./)+${feature}/`,
    message: `${directory} must not depend on ${feature}; enqueue a job instead.`,
  }));
  return [
    restrictImports(`src/${directory}/**/*.ts`, [...patterns, ROUTES]),
    restrictImports(`src/${directory}/routes.ts`, [
      ...patterns,
      ROUTES,
      REPOSITORY,
    ]),
    restrictImports(`src/${directory}/repository.ts`, [
      ...patterns,
      ROUTES,
      SERVICE,
    ]),
  ];
}

export default defineConfig(
  {ignores: ['dist/', '.data/', 'eslint.config.js']},
  eslint.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    // supertest types a response body as `any`, and so does Vitest its asymmetric matchers.
    files: ['test/**/*.ts'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
  restrictImports('src/**/*.ts', []),
  FEATURES.flatMap((feature, index) =>
    restrictDirectory(feature, FEATURES.slice(0, index)),
  ),
  SHARED_DIRECTORIES.flatMap(directory =>
    restrictDirectory(directory, FEATURES),
  ),
);
