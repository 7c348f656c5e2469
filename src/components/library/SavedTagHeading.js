import {StyleSheet} from 'react-native';
import AppCard from '../base/AppCard';
import AppIconButton from '../base/AppIconButton';
import AppText from '../base/AppText';
import Row from '../base/Row';
import StatusChip from '../base/StatusChip';

/**
 * The name, group and note of a saved tag. `chips` holds the props of more
 * StatusChips, and `button` those of the icon button beside the name.
 */
export default function SavedTagHeading({savedTag, chips, button}) {
  const {name, groupName, note} = savedTag;
  const allChips = [
    groupName && {label: groupName, icon: 'folder-outline'},
    ...chips,
  ].filter(Boolean);
  return (
    <AppCard contentStyle={styles.card}>
      <Row style={styles.nameLine}>
        <AppText variant="heading" role="heading" style={styles.name}>
          {name}
        </AppText>
        <AppIconButton {...button} style={styles.button} />
      </Row>
      {allChips.length > 0 && (
        <Row gap={6} isWrapping>
          {allChips.map(chip => (
            <StatusChip key={chip.icon} {...chip} />
          ))}
        </Row>
      )}
      {note !== '' && (
        <AppText color="onSurfaceVariant" selectable>
          {note}
        </AppText>
      )}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  nameLine: {alignItems: 'flex-start'},
  name: {flex: 1},
  button: {marginVertical: -8, marginRight: -10},
});
