const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { transform } = preset;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
