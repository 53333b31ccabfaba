const iosPreset = require('jest-expo/ios/jest-preset');

// These packages ship ES modules only, so Babel must transform them.
const esModulePackages = 'standard-navigation|tinybase|jotai|@noble|canonicalize';

function createIosProject(displayName, directories) {
  return {
    displayName,
    preset: 'jest-expo/ios',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    modulePathIgnorePatterns: ['<rootDir>/.build/'],
    transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esModulePackages}|`),
    ),
  };
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    modulePathIgnorePatterns: ['<rootDir>/.build/'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createIosProject('app', ['src', 'modules']),
    createNodeProject('node', ['tools', 'dev', 'test/stand-ins', 'test/docs']),
    createIosProject('acceptance', ['test/acceptance']),
    createNodeProject('engine', ['test/engine']),
    createNodeProject('interop', ['test/interop']),
    createIosProject('fleet', ['test/fleet']),
    createNodeProject('browser', ['test/browser']),
    createNodeProject('ios-project', ['test/ios-project']),
  ],
};
