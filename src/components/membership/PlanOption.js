import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {PLANS} from '../../constants/plans';
import {GAP, RADIUS} from '../../constants/theme';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import ListRow from '../base/ListRow';
import Touchable from '../base/Touchable';

export default function PlanOption({
  product,
  isSelected,
  isDisabled,
  onSelect,
}) {
  const {colors} = useTheme();
  const {title, caption} = PLANS[product.productId];
  return (
    <Touchable
      role="radio"
      label={`${title}，${product.price}，${caption}`}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isDisabled && !isSelected && styles.unavailable,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}>
      <AppIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : undefined}
      />
      <ListRow
        title={title}
        caption={caption}
        trailing={<AppText variant="heading">{product.price}</AppText>}
        style={styles.content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  unavailable: {opacity: 0.5},
  content: {flex: 1, paddingHorizontal: 0},
});
