import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** One step of a set of instructions. */
export default function NumberedStep({number, title, caption}) {
  const {colors} = useTheme();
  return (
    <Row>
      <View style={[styles.number, {backgroundColor: colors.primaryContainer}]}>
        <AppText
          variant="title"
          color="onPrimaryContainer"
          maxFontSizeMultiplier={1.3}>
          {number}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1},
});
