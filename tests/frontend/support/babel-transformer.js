// Jest caches transforms per project. This wraps babel-jest so that a run with an empty cache
// compiles a file once for both platforms.

const babelJest = require('babel-jest');

const results = new Map();

function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(source, filePath, options) {
      // Expo's preset inlines `process.env.EXPO_OS`. The rest of its output is the same on both.
      if (source.includes('EXPO_OS')) return transformer.process(source, filePath, options);
      const key = JSON.stringify([filePath, source, options.instrument]);
      if (!results.has(key)) results.set(key, transformer.process(source, filePath, options));
      return results.get(key);
    },
  };
}

module.exports = { createTransformer };
