import {Pressable, StyleSheet, Text} from 'react-native';

/** A button, or a radio option when `isSelected` is given. */
export default function PanelButton({label, isSelected, onPress, testID}) {
  return (
    <Pressable
      testID={testID}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 8,
    backgroundColor: '#3D3732',
  },
  selectedButton: {backgroundColor: '#FF9A57'},
  label: {fontSize: 12, color: '#F3EFEA'},
  selectedLabel: {color: '#2A1203'},
});
