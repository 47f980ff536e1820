module.exports = {
  // NativeWind's preset brings the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod ships `export * as`, which React Native's preset leaves untouched.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
