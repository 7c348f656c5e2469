import {StyleSheet} from 'react-native';
import {Checkbox as PaperCheckbox, useTheme} from 'react-native-paper';
import Decoration from '../base/Decoration';
import Touchable from '../base/Touchable';

/** `children` are shown beside the box, and are part of the touch target. */
export default function Checkbox({
  label,
  isChecked,
  color = 'primary',
  onChange,
  children,
}) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}>
      <Decoration>
        {/* Paper's iOS checkbox draws nothing while it is unchecked. */}
        <PaperCheckbox.Android
          status={isChecked ? 'checked' : 'unchecked'}
          color={colors[color]}
        />
      </Decoration>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
});
