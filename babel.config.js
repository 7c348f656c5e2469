module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports only the Paper components in use.
    production: {plugins: ['react-native-paper/babel']},
  },
};
