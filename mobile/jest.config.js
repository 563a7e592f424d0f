const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const escapeRegExp = require('lodash/escapeRegExp');

const ESM_PACKAGES = ['supercluster', 'kdbush', '@gorhom', '@shopify/flash-list'];

// Nothing that these test differs by platform, so they run once.
const SAME_ON_BOTH = ['src/(api|i18n|theme|utils)/', 'src/sync/(live|queue|entries/sync|entries/threePhones)\\.test'];

// A test that neither draws nor takes a phone from `testing/` is of pure logic, and runs once too.
const PURE_LOGIC = readdirSync(path.join(__dirname, 'src'), { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .map((file) => path.join(__dirname, 'src', file))
  .filter((file) => !/testing\/|testing-library|react-native|device\//.test(file + readFileSync(file, 'utf8')))
  .map(escapeRegExp);

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagesToSkip, ...alsoSkipped] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? [...SAME_ON_BOTH, ...PURE_LOGIC] : [])],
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

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, workerIdleMemoryLimit: '1200MB' };
