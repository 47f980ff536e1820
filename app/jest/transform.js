const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const babel = require('babel-jest').createTransformer();

// Our own code is compiled as for a phone, and React Native's scopes use Flow.
// Other libraries take esbuild, which is many times quicker on a cold cache.
const needsBabel = file =>
  !file.includes('node_modules') ||
  /node_modules[\\/](@react-native|react-native[\\/])/.test(file);

const babelKey = (source, file, options) =>
  babel.getCacheKey(source, file, {...options, configString: ''});

/** The output is the same for both systems, but Jest keeps a cache for each project. */
function babelOnce(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'physio-babel');
  const shared = path.join(folder, babelKey(source, file, options));
  if (fs.existsSync(shared)) return JSON.parse(fs.readFileSync(shared, 'utf8'));

  const {code, map} = babel.process(source, file, options);
  // Another worker must never read half a file.
  const aside = `${shared}.${process.pid}`;
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(aside, JSON.stringify({code, map}));
  fs.renameSync(aside, shared);
  return {code, map};
}

module.exports = {
  process: (source, file, options) =>
    needsBabel(file)
      ? babelOnce(source, file, options)
      : esbuild.transformSync(source, {
          loader: file.endsWith('.ts') ? 'ts' : 'tsx',
          format: 'cjs',
          jsx: 'automatic',
          sourcefile: file,
        }),
  getCacheKey: (source, file, options) =>
    needsBabel(file)
      ? babelKey(source, file, options)
      : createHash('sha1').update(esbuild.version).update(source).digest('hex'),
};
