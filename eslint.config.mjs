import js from '@eslint/js';
import prettierConfig from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['__tests__/**', 'test/**', 'e2e/**', '*.config.ts'];

const nativeLibraryPattern = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-nitro-sqlite',
    'react-native-quick-crypto',
    'react-native-saf-x',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Import native libraries only in src/services/native.',
};

const toolingPattern = {
  regex: '^(\\.\\./)+(dev|test|browser|desktop)/',
  message: 'The app must not import tooling or browser code.',
};

const screenPattern = {
  regex: '^(\\.\\./)+(screens|viewer)/',
  message: 'Only the navigator and the screens import screens and the Viewer.',
};

const featurePattern = {
  regex:
    '^(\\.\\./)+(context|folders|graphics|library|navigation|notes|search|settings)/',
  message: 'A lower layer must not import a feature.',
};

const iconBarrelPath = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/NAME.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: [iconBarrelPath], patterns }],
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', '.cache', 'dist', 'test/fixtures']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'browser/tsconfig.json',
          'sandbox/tsconfig.json',
          'scripts/tsconfig.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: testFiles,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest hoists mock factories above imports, so a factory uses require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: restrictImports(nativeLibraryPattern, toolingPattern),
  },
  {
    files: ['src/**'],
    ignores: ['src/{navigation,screens,viewer}/**'],
    rules: restrictImports(nativeLibraryPattern, toolingPattern, screenPattern),
  },
  {
    files: [
      'src/{components,database,directories,documents,services,siteOrder,theme,utils}/**',
    ],
    rules: restrictImports(
      nativeLibraryPattern,
      toolingPattern,
      screenPattern,
      featurePattern,
    ),
  },
  {
    files: ['src/services/native/**'],
    rules: restrictImports(toolingPattern, screenPattern, featurePattern),
  },
  prettierConfig,
);
