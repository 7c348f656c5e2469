import {ScrollView, StyleSheet, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {useTheme} from 'react-native-paper';
import {MAX_FONT_SCALE} from '../../constants/theme';
import AppButton from '../base/AppButton';

/**
 * The buttons are the app's own: `Dialog.Button` has no accessibility role, and
 * is smaller than the minimum touch size on Android.
 */
export default function AppDialog({
  title,
  description,
  buttons,
  isOpen,
  onAnswer,
}) {
  const {colors, fonts} = useTheme();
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
      headerStyle={styles.header}>
      <Dialog.Title
        role="heading"
        aria-hidden={!isOpen}
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        style={[styles.text, fonts.heading, {color: colors.onSurface}]}>
        {title}
      </Dialog.Title>
      <View collapsable={false} aria-hidden={!isOpen} style={styles.content}>
        <ScrollView style={styles.description}>
          <Dialog.Description
            maxFontSizeMultiplier={MAX_FONT_SCALE.text}
            style={[styles.text, fonts.body, {color: colors.onSurfaceVariant}]}>
            {description}
          </Dialog.Description>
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
  header: {margin: 20, marginTop: 24, marginBottom: 8},
  text: {marginTop: 0, textAlign: 'center'},
  content: {gap: 8, padding: 20, paddingTop: 0},
  description: {maxHeight: 200},
  buttons: {gap: 8, marginTop: 12},
  horizontal: {flexDirection: 'row'},
  horizontalButton: {flex: 1},
});
