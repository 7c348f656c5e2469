const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel converts the imports, as in React Native's template and in Jest. Expo's
// default adds a getter for every export, which costs 0.2 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: false},
});

module.exports = config;
