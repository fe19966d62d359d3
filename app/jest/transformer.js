// Babel writes the same code for both phones, so their two Jest projects share one cache.
const babel = require('babel-jest').createTransformer();

module.exports = {
  ...babel,
  getCacheKey: (source, path, options) =>
    babel.getCacheKey(source, path, { ...options, configString: '' }),
};
