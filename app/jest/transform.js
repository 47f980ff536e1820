const babel = require('babel-jest').createTransformer();

// Babel's output is the same for both systems, so they share one cache.
module.exports = {
  process: babel.process,
  getCacheKey: (source, file, options) =>
    babel.getCacheKey(source, file, {...options, configString: ''}),
};
