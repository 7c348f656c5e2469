import {Buffer} from 'buffer';
import {create as createQrCode} from 'qrcode';
import {useMemo} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// The widest image that fits a card on a 320-point screen.
const MAX_SIZE = 272;
const QUIET_MODULE_COUNT = 4;
// Above this, larger modules help a camera more than error correction does.
const MAX_LEVEL_M_BYTE_COUNT = 412;

/** Every module gets the same whole number of pixels, so its edges are sharp. */
function measureCode(text) {
  const level = Buffer.byteLength(text) > MAX_LEVEL_M_BYTE_COUNT ? 'L' : 'M';
  const moduleCount = createQrCode(text, {errorCorrectionLevel: level}).modules
    .size;
  const totalModuleCount = moduleCount + 2 * QUIET_MODULE_COUNT;
  const modulePixels = Math.floor(
    (MAX_SIZE * PixelRatio.get()) / totalModuleCount,
  );
  const size = (modulePixels * totalModuleCount) / PixelRatio.get();
  // The library measures the quiet zone in units where the code alone is `size`.
  return {level, size, quietZone: (size * QUIET_MODULE_COUNT) / moduleCount};
}

/** Draws `text`, of at most MAX_QR_BYTE_COUNT, black on white in both themes. */
export default function QrImage({text, ref}) {
  const {level, size, quietZone} = useMemo(() => measureCode(text), [text]);
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label="二维码图片"
      collapsable={false}
      style={styles.image}>
      <QRCode value={text} size={size} quietZone={quietZone} ecl={level} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: {backgroundColor: 'white'},
});
