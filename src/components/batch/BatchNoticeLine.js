import {StyleSheet} from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import Row from '../base/Row';

const ICONS = {success: 'check-circle', warning: 'alert'};

/** The outcome of the last contact. */
export default function BatchNoticeLine({tone, text}) {
  useAnnouncement(text);
  return (
    <Row gap={4}>
      <AppIcon name={ICONS[tone]} size={18} color={tone} />
      <AppText color={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
