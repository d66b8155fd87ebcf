const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/emptyModule.js',
  '^~/(.*)$': '<rootDir>/$1',
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
};

function createNodeProject(displayName, directories) {
  return {
    displayName,
    roots: directories.map((directory) => `<rootDir>/tests/${directory}`),
    testMatch: ['**/*.test.ts'],
    testEnvironment: 'node',
    moduleNameMapper,
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: ['/node_modules/(?!expo/)'],
  };
}

function createPhoneProject(platform) {
  const [packagePattern, ...otherPatterns] = iosPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{screens,device}/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', '(?!(nanoid|@notifee|@shopify/flash-list|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker retains memory after each screen test file, so it is replaced past this size.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', ['domain', 'services', 'dev']),
    createNodeProject('contract', ['contract']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
