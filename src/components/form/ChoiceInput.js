import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppText from '../base/AppText';
import Row from '../base/Row';
import Touchable from '../base/Touchable';

export default function ChoiceInput({field, input}) {
  const {colors} = useTheme();
  return (
    <Row
      gap={0}
      role="radiogroup"
      aria-label={field.label}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
      {field.options.map(({value, label}) => {
        const isSelected = value === input.value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => input.onChange(value)}
            style={[
              styles.option,
              isSelected && {backgroundColor: colors.surfaceSelected},
            ]}>
            <AppText align="center" style={isSelected && styles.selectedLabel}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.field, padding: 3, alignItems: 'stretch'},
  option: {flex: 1, justifyContent: 'center', borderRadius: RADIUS.field - 3},
  selectedLabel: {fontWeight: '700'},
});
