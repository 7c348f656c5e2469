const TAP_COUNTS = {
  notificationSuccess: 2,
  notificationWarning: 2,
  notificationError: 3,
};

/** Returns a stand-in for react-native-haptic-feedback. */
export function createHaptics(device) {
  return {
    trigger(type) {
      device.recordEvent('haptic', {tapCount: TAP_COUNTS[type] ?? 1});
    },
  };
}
