const {createTransformer} = require('babel-jest');
const fs = require('fs');
const path = require('path');

const babelTransformer = createTransformer({
  // The syntax that phones run. The default profile also compiles classes and
  // async functions to slow helpers.
  caller: {name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes'},
  // A test file loads only the parts of a library that it uses.
  overrides: [
    {
      test: /node_modules/,
      presets: [['babel-preset-expo', {lazyImports: () => true}]],
    },
  ],
});

/** Leaves out the project's configuration, which does not affect the output. */
function getCacheKey(source, filePath, options) {
  return babelTransformer.getCacheKey(source, filePath, {
    ...options,
    configString: '',
  });
}

/** Jest caches each project separately, and would compile every file for each. */
function transformOnce(source, filePath, options) {
  const cachePath = path.join(
    options.config.cacheDirectory,
    `transform-${getCacheKey(source, filePath, options)}.json`,
  );
  if (options.config.cache && fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const result = babelTransformer.process(source, filePath, options);
  // The rename is atomic, so another worker never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = {canInstrument: true, getCacheKey, process: transformOnce};
