import {ScrollView, StyleSheet, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {useTheme} from 'react-native-paper';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';

export default function AppDialog({
  title,
  description,
  buttons,
  isOpen,
  onAnswer,
}) {
  const {colors} = useTheme();
  const background = {backgroundColor: colors.surface};
  const isHorizontal = buttons.length === 2;
  return (
    <Dialog.Container
      visible
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onAnswer(undefined)}
      contentStyle={[styles.dialog, background, {borderColor: colors.outline}]}
      blurStyle={background}
      headerStyle={styles.emptyHeader}>
      <View collapsable={false} aria-hidden={!isOpen} style={styles.content}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <ScrollView style={styles.description}>
          <AppText color="onSurfaceVariant" align="center">
            {description}
          </AppText>
        </ScrollView>
        <View style={[styles.buttons, isHorizontal && styles.horizontal]}>
          {buttons.map(({label, value, variant}) => (
            <AppButton
              key={label}
              label={label}
              variant={variant ?? (value ? 'primary' : 'neutral')}
              isCompact
              onPress={() => onAnswer(value)}
              style={isHorizontal && styles.horizontalButton}
            />
          ))}
        </View>
      </View>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: 296,
    minWidth: 0,
    margin: 0,
    padding: 0,
    borderRadius: 24,
    borderWidth: StyleSheet.hairlineWidth,
  },
  emptyHeader: {margin: 0},
  content: {gap: 8, padding: 20, paddingTop: 24},
  description: {maxHeight: 200},
  buttons: {gap: 8, marginTop: 12},
  horizontal: {flexDirection: 'row'},
  horizontalButton: {flex: 1},
});
