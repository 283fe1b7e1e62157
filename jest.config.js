const reactNativePreset = require('@react-native/jest-preset');

const ES_MODULE_PACKAGES = [
  '@dr.pogodin',
  '@react-native',
  '@react-navigation',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,modules}/**/*.test.{ts,tsx}', '<rootDir>/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
      transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{server,dev,scripts}/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
  ],
};
