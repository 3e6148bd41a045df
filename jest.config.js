import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// These give React Native their ES modules, which Jest must compile as Metro does.
const COMPILED = ['@reduxjs', 'immer', 'react-redux'];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset.js`);
  const SOURCE = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[SOURCE];
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    transform: {
      ...preset.transform,
      [SOURCE]: [
        transformer,
        {
          ...options,
          configFile: require.resolve('./mobile/babel.config.cjs'),
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${COMPILED.join('|')}|`),
    ),
  };
}

export default { projects: ['ios', 'android'].map(projectFor), maxWorkers: 2, testTimeout: 120_000 };
