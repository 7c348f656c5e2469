import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {describeBatch, describeProgress} from '../../batch/messages';
import {isComplete} from '../../batch/model';
import {ROUTES} from '../../constants/routes';
import {RADIUS} from '../../constants/theme';
import useBatch from '../../hooks/useBatch';
import ListRow from '../base/ListRow';

/** Opens the active batch, if there is one. */
export default function BatchBanner() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {batch} = useBatch();
  return (
    batch && (
      <ListRow
        icon="progress-clock"
        title={
          isComplete(batch)
            ? `查看${describeBatch(batch)}的结果`
            : `继续${describeBatch(batch)}`
        }
        caption={describeProgress(batch)}
        numberOfLines={1}
        onPress={() => navigation.navigate(ROUTES.batchProgress)}
        style={[styles.banner, {backgroundColor: colors.primaryContainer}]}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADIUS.card},
});
