module.exports = {
  dependencies: {
    // Android joins networks through modules/wifi-panel. Linking this library
    // there would only add network permissions.
    'react-native-wifi-reborn': {platforms: {android: null}},
  },
};
