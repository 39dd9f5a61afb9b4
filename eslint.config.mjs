import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const UI_DIRECTORIES = ['./src/screens', './src/components', './src/hooks', './src/contexts'];

/** Each `target` must not import from its `from`. */
const IMPORT_ZONES = [
  { target: ['./src', './core', './relay', './index.ts'], from: ['./dev', './test', './scripts'] },
  { target: ['./core', './relay'], from: './src' },
  { target: ['./core', './src'], from: './relay' },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  { target: './src/hooks', from: './src/components' },
  { target: ['./src/stores', './src/services', './src/utils'], from: UI_DIRECTORIES },
  { target: ['./src/services', './src/utils'], from: './src/stores' },
];

export default defineConfig(
  globalIgnores(['build', 'dist', 'ios', 'android', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // tsc checks these, and the plugin would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'core reads no clock: take nowMs as a parameter.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__'], Literal[value='web']",
          message: 'Pass stand-ins through AppDependencies from the entry in dev/.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
