import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from 'react-native-paper';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import Touchable from '../base/Touchable';
import SavedTagRow from './SavedTagRow';

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: '删除'}];

export default function SwipeableTagRow({
  savedTag,
  onPress,
  onLongPress,
  onDelete,
}) {
  const {colors} = useTheme();
  const swipeableRef = useRef(null);
  // The release that ends a swipe can also count as a press.
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteButton = () => (
    <Touchable
      label={`删除${savedTag.name}`}
      aria-hidden={!isSwiped}
      onPress={() => {
        swipeableRef.current.close();
        return onDelete();
      }}
      style={[styles.deleteButton, {backgroundColor: colors.error}]}>
      <AppIcon name="trash-can-outline" color="onError" />
      <AppText variant="caption" color="onError">
        删除
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={{backgroundColor: colors.surface}}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <SavedTagRow
        savedTag={savedTag}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={() => !isSwiped && onPress()}
        onLongPress={() => !isSwiped && onLongPress()}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: {width: 84, alignItems: 'center', justifyContent: 'center'},
});
