const {createHash} = require('node:crypto');
const esbuild = require('esbuild');
const babel = require('babel-jest').createTransformer();

// Our own code is compiled as for a phone, and React Native's scopes use Flow.
// Other libraries take esbuild, which is many times quicker on a cold cache.
const needsBabel = file =>
  !file.includes('node_modules') ||
  /node_modules[\\/](@react-native|react-native[\\/])/.test(file);

module.exports = {
  process: (source, file, options) =>
    needsBabel(file)
      ? babel.process(source, file, options)
      : esbuild.transformSync(source, {
          loader: file.endsWith('.ts') ? 'ts' : 'tsx',
          format: 'cjs',
          jsx: 'automatic',
          sourcefile: file,
        }),
  // The output is the same for both systems, so they share one cache.
  getCacheKey: (source, file, options) =>
    needsBabel(file)
      ? babel.getCacheKey(source, file, {...options, configString: ''})
      : createHash('sha1').update(esbuild.version).update(source).digest('hex'),
};
