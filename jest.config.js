process.env.TZ = 'UTC';

/** Packages that are published as ES modules or untranspiled source. */
const transformedPackages = [
  '@?react-native.*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  '(remark|micromark|mdast|unist|estree|vfile|character-).*',
  '(parse|stringify)-entities',
  'is-(alphabetical|alphanumerical|decimal|hexadecimal|plain-obj)',
  'bail|ccount|devlop|fault|github-slugger|longest-streak|lowlight|trough',
  'decode-named-character-reference|escape-string-regexp|markdown-table',
  'markdown-it-emoji|unified|yaml|zwitch',
  // CommonJS, but Metro rewrites its regular expressions: see babel.config.js.
  'highlight\\.js',
];

const sharedConfig = {
  roots: ['<rootDir>/__tests__'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: {
      // The CommonJS build of @gorhom/bottom-sheet throws on import.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
