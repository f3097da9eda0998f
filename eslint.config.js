import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const REACT_FILES = ['{phone,console,dev/phone,test/phone}/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '.local',
    'phone/android',
    'phone/ios',
  ]),
  {
    files: REACT_FILES,
    extends: [expoConfig],
    // The type checker and dependency-cruiser resolve imports, and these rules parse every dependency.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{core,server,phone,console,dev,bench}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Aliases of string, such as `Day | Month`, document what a parameter accepts.
      '@typescript-eslint/no-duplicate-type-constituents': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['phone/**/*.tsx'], extends: [i18next.configs['flat/recommended']] },
  {
    files: ['phone/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate: on a double tap, push opens the screen twice.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await fc.assert: it returns a promise, so the test would pass without it.',
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    rules: {
      'no-restricted-globals': ['error', 'process', 'fetch', 'Buffer', 'setTimeout'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: take the day or time as a parameter.',
        },
      ],
    },
  },
);
