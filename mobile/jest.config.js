const path = require('node:path');

const ESM_PACKAGES = ['supercluster', 'kdbush', '@gorhom', '@shopify/flash-list'];

// Nothing that these test differs by platform, so they run once.
const SAME_ON_BOTH = ['src/(api|i18n|theme|utils)/', 'src/sync/(live|queue|entries/sync|entries/threePhones)\\.test'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagesToSkip, ...alsoSkipped] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? SAME_ON_BOTH : [])],
    modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/installFakes.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/tidyUp.js'],
    transformIgnorePatterns: [packagesToSkip.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`), ...alsoSkipped],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/styleSheet.js',
      // Node's build of axios makes real requests, where the phone's needs a native XMLHttpRequest.
      '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
