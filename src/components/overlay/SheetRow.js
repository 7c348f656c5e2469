import {StyleSheet} from 'react-native';
import AppIcon from '../base/AppIcon';
import ListRow from '../base/ListRow';

/** A ListRow of a sheet. With a boolean `isChecked` it is a radio button. */
export default function SheetRow({isChecked, ...rowProps}) {
  return (
    <ListRow
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      trailing={isChecked ? <AppIcon name="check" color="primary" /> : null}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 7},
});
