import js from '@eslint/js';
import { defineConfig, includeIgnoreFile } from 'eslint/config';
import importPlugin from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { fileURLToPath } from 'node:url';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-share',
    'react-native-vision-camera',
    'swarmlens-store-billing',
  ],
  message: 'Import device libraries only in src/helpers/native; screens use AppServices.',
};
const NATIVE_ADAPTERS = {
  regex: '^\\..*/(native/|NativeCameraView)',
  message: 'Only an entry point imports native adapters; use AppServices.',
};
const ICON_ROOT_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root import doubles bundling time.',
};
const REACT_NATIVE = {
  regex: '^@?react-native',
  message: 'src/types is shared with the server and cannot import React Native.',
};
const APP_INTERNALS = {
  regex: '^\\..*/src/(components|helpers|styles)/',
  message: 'The server imports only src/types from the app.',
};

function forbidDirectories(...directoryNames) {
  return {
    regex: `^\\.(.*/)?(${directoryNames.join('|')})/`,
    message: `This layer cannot import ${directoryNames.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories('dev'), ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  includeIgnoreFile(fileURLToPath(new URL('.gitignore', import.meta.url))),
  js.configs.recommended,
  tseslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async function is the plain way to implement a Promise-returning interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-floating-promises': 'error',
    },
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['playwright.config.ts'],
    languageOptions: { parserOptions: { projectService: false, project: 'dev/tsconfig.json' } },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.js', 'modules/**']),
  restrictImports(['server/**'], APP_INTERNALS),
  restrictImports(
    ['src/components/**'],
    forbidDirectories('server'),
    DEVICE_LIBRARIES,
    NATIVE_ADAPTERS,
    ICON_ROOT_IMPORT,
  ),
  restrictImports(['src/components/**/NativeCameraView.tsx'], forbidDirectories('server')),
  restrictImports(
    ['src/helpers/**'],
    forbidDirectories('components', 'styles', 'server'),
    DEVICE_LIBRARIES,
    NATIVE_ADAPTERS,
  ),
  restrictImports(['src/helpers/native/**'], forbidDirectories('components', 'styles', 'server')),
  restrictImports(
    ['src/styles/**'],
    forbidDirectories('components', 'helpers', 'server'),
    DEVICE_LIBRARIES,
  ),
  restrictImports(
    ['src/types/**'],
    forbidDirectories('components', 'helpers', 'styles', 'server'),
    DEVICE_LIBRARIES,
    REACT_NATIVE,
  ),
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Release code has no .web files; use a dev entry point.' },
      ],
    },
  },
  {
    files: ['src/helpers/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXElement', message: 'JSX belongs in src/components.' },
      ],
    },
  },
);
