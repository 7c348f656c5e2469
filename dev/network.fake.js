/** Returns a stand-in for expo-network. */
export function createNetwork(device) {
  return {
    async getNetworkStateAsync() {
      const {platform, isAirplaneMode, isWifiWithoutInternet} = device.settings;
      const isConnected = !isAirplaneMode;
      // Only Android checks that the network leads to the internet.
      const isUnvalidated = platform === 'android' && isWifiWithoutInternet;
      return {
        type: isConnected ? 'WIFI' : 'NONE',
        isConnected,
        isInternetReachable: isConnected && !isUnvalidated,
      };
    },
  };
}
