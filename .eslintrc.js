/** A module imports only the modules that precede it. */
const MODULE_ORDER = [
  'crashReports',
  'settings',
  'clips',
  'incidents',
  'monitoring',
  'playback',
  'export',
];
const SHARED_DIRECTORIES = [
  'components',
  'helpers',
  'hooks',
  'locales',
  'nativeModules',
  'styles',
].map(name => `./src/${name}`);
const TEST_DIRECTORIES = ['./__tests__', './benchmarks', './e2e', './test'];

const importZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', ...TEST_DIRECTORIES],
  },
  {
    target: './dev',
    from: [...TEST_DIRECTORIES, './src/nativeModules/adapters'],
  },
  {
    target: SHARED_DIRECTORIES,
    from: ['./src/app', './src/modules', './src/navigation', './src/screens'],
  },
  {
    target: './src/modules',
    from: ['./src/app', './src/navigation', './src/screens'],
  },
  {target: ['./src/navigation', './src/screens'], from: './src/app'},
  {
    target: [
      './App.tsx',
      './src/!(nativeModules)/**/*',
      './src/nativeModules/*.ts',
    ],
    from: './src/nativeModules/adapters',
    message: 'Only index.js imports the native adapters.',
  },
  ...MODULE_ORDER.slice(0, -1).map((name, index) => ({
    target: `./src/modules/${name}`,
    from: MODULE_ORDER.slice(index + 1).map(next => `./src/modules/${next}`),
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'coverage/', '!.*.js'],
  settings: {'import/resolver': {typescript: true}},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-default-export': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: importZones}],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'never',
      },
    ],
    'no-empty': 'error',
    'no-nested-ternary': 'error',
    'no-restricted-imports': [
      'error',
      {
        name: 'date-fns',
        message: 'Import date-fns/<function>: Metro does not tree-shake.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports', disallowTypeAnnotations: false},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-import-type-side-effects': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web']",
            message: 'src/ contains no branch for the browser preview.',
          },
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Read the current time from Clock.',
          },
        ],
      },
    },
    {
      files: ['src/nativeModules/adapters/*Clock.ts'],
      rules: {'no-restricted-syntax': 'off'},
    },
    {
      files: ['__tests__/**', 'test/**'],
      env: {jest: true},
      globals: {setTimeZone: 'readonly'},
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
  ],
};
