import {StyleSheet} from 'react-native';
import AppIcon from '../base/AppIcon';
import Touchable from '../base/Touchable';

export default function Checkbox({
  label,
  isChecked,
  color = 'primary',
  onChange,
  children,
}) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}>
      <AppIcon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChecked ? color : 'onSurfaceVariant'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
  },
});
