import {StyleSheet} from 'react-native';
import {RADIUS} from '../../constants/theme';
import AppButton from '../base/AppButton';
import Row from '../base/Row';
import MenuButton from '../overlay/MenuButton';

const BUTTON_COUNT = 2;

/**
 * Shows the first two of `actions` as buttons and the rest in a menu. Each is
 * `{title, icon, caption, color, isDisabled, onPress}`; falsy ones are skipped.
 */
export default function ActionBar({actions}) {
  const allActions = actions.filter(Boolean);
  const menuItems = allActions
    .slice(BUTTON_COUNT)
    .filter(({isDisabled}) => !isDisabled);
  return (
    <Row gap={8} isWrapping>
      {allActions
        .slice(0, BUTTON_COUNT)
        .map(({title, icon, isDisabled, onPress}) => (
          <AppButton
            key={title}
            variant="tonal"
            label={title}
            icon={icon}
            isDisabled={isDisabled}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      <MenuButton
        label="更多操作"
        icon="dots-horizontal"
        color="onSurface"
        background="surfaceVariant"
        isDisabled={menuItems.length === 0}
        items={menuItems}
        style={styles.menuButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
  menuButton: {width: 52, height: 52, borderRadius: RADIUS.button},
});
