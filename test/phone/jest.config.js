import { join } from 'node:path';

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
  'nanoid',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: join(import.meta.dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    // The .ts files in test/phone need no React Native, so vitest runs them.
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // React Native's networking is native code, so requests go through Node's.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    clearMocks: true,
  };
}

export default {
  projects: ['android', 'ios'].map(createProject),
  // The .mjs extension makes Node, and not Babel, load the server.
  globalSetup: './start-server.mjs',
  globalTeardown: './stop-server.mjs',
  maxWorkers: 2,
  testTimeout: 120_000,
  passWithNoTests: false,
};
