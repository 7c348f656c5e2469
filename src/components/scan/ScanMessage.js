import {StyleSheet} from 'react-native';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';

/** The headline of a result. It is compact, so that the next steps stay visible. */
export default function ScanMessage({icon, tone, title, description}) {
  return (
    <AppCard contentStyle={styles.card}>
      <IconTile icon={icon} color={tone} />
      <AppText
        variant="heading"
        role="heading"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" align="center">
        {description}
      </AppText>
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 4},
  title: {marginTop: 6},
});
