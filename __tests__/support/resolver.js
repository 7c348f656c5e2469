const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// As Metro does. The prebuilt CommonJS files hide their worklets from Babel.
function selectSourceEntry(manifest, directory) {
  return directory.includes('react-native-gesture-handler')
    ? {...manifest, main: manifest['react-native'] ?? manifest.main}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {...options, packageFilter: selectSourceEntry});
