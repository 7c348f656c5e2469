import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {SCREEN_PADDING} from '../../constants/theme';
import AppCard from './AppCard';

/** A card of rows with a divider between them. */
export default function ListCard({children}) {
  return (
    <AppCard contentStyle={styles.content}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  content: {padding: 0, gap: 0},
  divider: {marginHorizontal: SCREEN_PADDING},
});
