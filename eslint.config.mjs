import fs from 'node:fs';
import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/test/**'];
const UNTYPED_FILES = [...TEST_FILES, '**/*.{js,mjs}', '*.config.ts', 'server/*.config.ts'];
const FEATURE_NAMES = fs.readdirSync(new URL('src/features', import.meta.url));

const DEVICE_PACKAGES = {
  regex:
    '^(@react-native-(community|async-storage)/|@mhpdev/|@sayem314/|react-native-(background-actions|blob-util|device-info|image-picker|keychain|localize|nitro|permissions|sensors|share|vision-camera|voicekit|webview))',
  message: 'Only src/device/ imports native libraries. Use an interface from @/shared/services.',
};

const APP_RESTRICTIONS = [
  {
    regex: '^@test/|^(\\.\\./)+(dev|test|server|e2e|domain|app|features|entities|shared|device)/',
    message: 'Import another layer through its alias. dev/, test/ and server/ are not part of the app.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>.',
  },
];

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function restrictLayer(directory, forbiddenImportRegex) {
  return restrictImports(
    [`src/${directory}/**`],
    [
      ...APP_RESTRICTIONS,
      DEVICE_PACKAGES,
      {
        regex: forbiddenImportRegex,
        message:
          'Imports point one way: app → features → entities → shared → domain. A feature imports no other feature.',
      },
    ],
  );
}

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/.cache', '**/*.generated.*', 'test-results', 'vendor']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {files: ['server/**'], languageOptions: {parserOptions: {project: 'server/tsconfig.json'}}},
  {files: ['{src,dev}/**/*.{ts,tsx}'], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended]},

  restrictImports(
    ['domain/**'],
    [{regex: '^[^.]|/(src|server|dev)/', message: 'domain/ imports only itself.'}],
  ),
  restrictImports(
    ['server/src/**'],
    [{regex: '^@/|^(\\.\\./)+(dev|test|src)/', message: 'The server imports only itself and @domain.'}],
  ),
  restrictImports(
    ['src/device/**'],
    [
      ...APP_RESTRICTIONS,
      {regex: '^@/(app|features|entities)/', message: 'src/device/ imports only shared and domain.'},
    ],
  ),
  restrictLayer('app', '^@/device/'),
  restrictLayer('entities', '^@/(device|app|features)/'),
  restrictLayer('shared', '^@/(device|app|features|entities)/'),
  FEATURE_NAMES.map(name =>
    restrictLayer(
      `features/${name}`,
      `^@/(device/|app/|features/(?!${name}/))|^(\\.\\./){2,}(${FEATURE_NAMES.join('|')})/(model|ui)/`,
    ),
  ),

  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone'].map(name => ({name, message: 'Hermes lacks it.'})),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(property => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/(label|title|message|placeholder|^hint|accessibilityHint|description)$/i] > Literal[value=/[a-z]/i]',
          message: 'Text that users see belongs in src/shared/i18n/locales/en.json.',
        },
      ],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
