const { inlineBuildSettings, readBuildSettings } = require('./scripts/buildSettings');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Tests set the build settings in process.env at run time.
    ...(api.env('test') ? [] : [[inlineBuildSettings, { settings: readBuildSettings() }]]),
  ],
});
