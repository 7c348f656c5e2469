import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../constants/theme';
import SavedTagRow from './SavedTagRow';

/** The rows of `savedTags` in a sheet. Calls `onSelect(savedTag)`. */
export default function SavedTagChoices({savedTags, onSelect}) {
  return (
    <View style={styles.rows}>
      {savedTags.map(savedTag => (
        <SavedTagRow
          key={savedTag.id}
          savedTag={savedTag}
          onPress={() => onSelect(savedTag)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -SCREEN_PADDING},
});
