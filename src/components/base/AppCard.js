import {StyleSheet, View} from 'react-native';
import {Card, useTheme} from 'react-native-paper';
import {GAP, RADIUS, SCREEN_PADDING} from '../../constants/theme';

export default function AppCard({contentStyle, children}) {
  const {colors} = useTheme();
  return (
    <Card
      mode="contained"
      style={[styles.card, {backgroundColor: colors.surface}]}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card},
  content: {padding: SCREEN_PADDING, gap: GAP},
});
