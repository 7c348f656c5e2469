/** Returns a stand-in for expo-network. */
export function createNetwork(device) {
  return {
    async getNetworkStateAsync() {
      const isConnected = !device.settings.isAirplaneMode;
      const type = isConnected ? 'WIFI' : 'NONE';
      return {type, isConnected, isInternetReachable: isConnected};
    },
  };
}
