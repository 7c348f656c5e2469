import {Buffer} from 'buffer';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// The byte capacity of the largest QR code at error correction levels M and L.
const MAX_LEVEL_M_BYTES = 2331;
export const MAX_QR_BYTES = 2953;

const SIZE = 256;
const QUIET_MODULE_COUNT = 4;
const MIN_SIDE_MODULE_COUNT = 21;

/** A code has a module for each bit, which gives a lower bound of its side. */
function getQuietZone(byteCount) {
  const sideModuleCount = Math.max(
    MIN_SIDE_MODULE_COUNT,
    Math.sqrt(8 * byteCount),
  );
  return (SIZE * QUIET_MODULE_COUNT) / sideModuleCount;
}

export default function QrImage({text, ref}) {
  const byteCount = Buffer.byteLength(text);
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label="二维码图片"
      collapsable={false}
      style={styles.image}>
      <QRCode
        value={text}
        size={SIZE}
        quietZone={getQuietZone(byteCount)}
        ecl={byteCount > MAX_LEVEL_M_BYTES ? 'L' : 'M'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: {backgroundColor: 'white'},
});
