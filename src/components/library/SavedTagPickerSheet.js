import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../constants/theme';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import Sheet from '../overlay/Sheet';
import SavedTagRow from './SavedTagRow';

/** Asks which of the entries of one UID to update. Open while `savedTags` is a list. */
export default function SavedTagPickerSheet({savedTags, onSelect, onClose}) {
  return (
    <Sheet isVisible={Boolean(savedTags)} onClose={onClose}>
      <AppText variant="heading" role="heading" align="center">
        更新哪一份？
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        它的记录会换成标签现在的内容，分组和备注不变
      </AppText>
      <View style={styles.rows}>
        {savedTags?.map(savedTag => (
          <SavedTagRow
            key={savedTag.id}
            savedTag={savedTag}
            onPress={() => onSelect(savedTag)}
          />
        ))}
      </View>
      <AppButton label="取消" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -SCREEN_PADDING},
});
