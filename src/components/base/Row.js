import {StyleSheet, View} from 'react-native';
import {GAP} from '../../constants/theme';

export default function Row({
  gap = GAP,
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        {gap, justifyContent: justify},
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
