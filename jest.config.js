const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that ship ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'gifted-charts-core',
  'fast-check',
  'pure-rand',
];

function createProject(platform, preset) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test,plugins,dev}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    transform: { '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  passWithNoTests: false,
  // The first UI test of a worker transforms the whole app.
  testTimeout: 60_000,
};
