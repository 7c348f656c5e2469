import {Buffer} from 'buffer';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// The byte capacity of the largest QR code at error correction levels M and L.
const MAX_LEVEL_M_BYTES = 2331;
export const MAX_QR_BYTES = 2953;

const SIZE = 256;
// Four modules of the smallest code, which has 21, and more of any other.
const QUIET_ZONE = (SIZE * 4) / 21;

export default function QrImage({text, ref}) {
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
        quietZone={QUIET_ZONE}
        ecl={Buffer.byteLength(text) > MAX_LEVEL_M_BYTES ? 'L' : 'M'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: {backgroundColor: 'white'},
});
