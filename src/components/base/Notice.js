import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, TONES} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';

const ICONS = {success: 'check-circle-outline', error: 'alert-circle-outline'};

export default function Notice({
  text,
  tone = 'warning',
  icon = ICONS[tone] ?? 'information-outline',
}) {
  const {colors} = useTheme();
  const {color, background} = TONES[tone];
  useAnnouncement(text);
  return (
    <Row
      gap={10}
      style={[styles.notice, {backgroundColor: colors[background]}]}>
      <AppIcon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: RADIUS.field, padding: 14},
  text: {flex: 1},
});
