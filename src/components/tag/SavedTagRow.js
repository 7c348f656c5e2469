import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Divider, useTheme} from 'react-native-paper';
import {RECORD_KINDS} from '../../constants/recordKinds';
import {TAG_TYPE_LABELS} from '../../constants/tagLabels';
import {RADIUS} from '../../constants/theme';
import {formatRelativeDate} from '../../utils/dates';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import ListRow from '../base/ListRow';
import Touchable from '../base/Touchable';

const BLANK_TAG_TILE = {icon: 'tag-outline', color: 'slate'};
const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: '删除'}];

export default function SavedTagRow({row, isFirst, isLast, onOpen, onDelete}) {
  const {colors} = useTheme();
  const swipeableRef = useRef(null);
  // The release that ends a swipe can also count as a press.
  const [isSwiped, setIsSwiped] = useState(false);
  const {icon, color} = RECORD_KINDS[row.records[0]?.kind] ?? BLANK_TAG_TILE;

  const renderDeleteButton = () => (
    <Touchable
      label={`删除${row.name}`}
      aria-hidden={!isSwiped}
      onPress={() => {
        swipeableRef.current.close();
        onDelete(row);
      }}
      style={[styles.deleteButton, {backgroundColor: colors.error}]}>
      <AppIcon name="trash-can-outline" color="onError" />
      <AppText variant="caption" color="onError">
        删除
      </AppText>
    </Touchable>
  );

  return (
    <View
      style={[
        styles.container,
        {backgroundColor: colors.surface},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {!isFirst && <Divider style={styles.divider} />}
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        childrenContainerStyle={{backgroundColor: colors.surface}}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}>
        <ListRow
          icon={icon}
          color={color}
          title={row.name}
          caption={`${TAG_TYPE_LABELS[row.tagType]} · ${row.records.length} 条记录`}
          value={formatRelativeDate(row.updatedAt)}
          numberOfLines={1}
          trailing={null}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(row)}
          onPress={() => !isSwiped && onOpen(row)}
        />
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: {marginLeft: 70},
  deleteButton: {width: 84, alignItems: 'center', justifyContent: 'center'},
});
