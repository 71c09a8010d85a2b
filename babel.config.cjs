module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's `export * as` stops Metro without this. It must run before the worklets plugin.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
