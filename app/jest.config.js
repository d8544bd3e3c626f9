const { readdirSync } = require('node:fs');
const path = require('node:path');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'node-diff3',
];

// test/native/<package>.js stands in for <package>.
const standIns = Object.fromEntries(
  readdirSync(path.join(__dirname, 'test/native'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.slice(0, -'.js'.length).replaceAll(path.sep, '/'))
    .map((name) => [`^${name}$`, `<rootDir>/test/native/${name}.js`]),
);

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babel, ...otherTransforms } = preset.transform;
  const configFile = path.join(__dirname, 'babel.config.js');
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/src/store/'],
    transform: {
      '\\.(mjs|[jt]sx?)$': [babel[0], { ...babel[1], configFile }],
      ...otherTransforms,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, ...standIns },
    setupFiles: ['<rootDir>/test/nodeFetch.js', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.js', '<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/startServer.js',
  globalTeardown: '<rootDir>/test/stopServer.js',
  testTimeout: 60_000,
};
