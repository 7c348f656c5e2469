import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import BrandOrb from '../base/BrandOrb';
import Touchable from '../base/Touchable';

const MIN_SIZE = 150;
const MAX_SIZE = 296;

/** The Scan button, as large as the free height allows. */
export default function ScanButton({onPress}) {
  const [size, setSize] = useState(MIN_SIZE);

  function handleLayout({nativeEvent: {layout}}) {
    setSize(Math.min(MAX_SIZE, layout.width, layout.height));
  }

  return (
    <View style={styles.container}>
      <View style={styles.area} onLayout={handleLayout}>
        <Touchable label="扫描" onPress={onPress} style={styles.button}>
          <BrandOrb size={size}>
            <AppIcon name="nfc-variant" size={size * 0.21} color="onBrand" />
            <AppText
              variant="heading"
              color="onBrand"
              maxFontSizeMultiplier={1.3}>
              扫描
            </AppText>
          </BrandOrb>
        </Touchable>
      </View>
      <AppText variant="caption" align="center">
        点按后，将手机顶部靠近标签
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: 12},
  area: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    maxHeight: MAX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that its size does not feed back into the area's.
  button: {position: 'absolute'},
});
