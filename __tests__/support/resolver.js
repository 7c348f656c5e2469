const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Resolves as Metro does. Babel detects no worklets in the CommonJS build.
function selectSourceEntry(manifest, directory) {
  return directory.includes('react-native-gesture-handler')
    ? {...manifest, main: manifest['react-native'] ?? manifest.main}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {...options, packageFilter: selectSourceEntry});
