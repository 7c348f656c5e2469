import {useHeaderHeight} from '@react-navigation/elements';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import FormScrollView from './FormScrollView';

/**
 * A scrolling column with `footer` pinned above the safe area and the keyboard.
 * A screen that renders its own list passes `isScrollable={false}`.
 */
export default function ScreenLayout({footer, isScrollable = true, children}) {
  const {colors} = useTheme();
  const headerHeight = useHeaderHeight();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SCREEN_PADDING);
  const contentStyle = [
    styles.content,
    !footer && {paddingBottom: bottomPadding},
  ];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}>
      {isScrollable ? (
        <FormScrollView contentContainerStyle={contentStyle}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[contentStyle, styles.fill]}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
              paddingBottom: bottomPadding,
            },
          ]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: GAP, padding: SCREEN_PADDING, paddingTop: 4},
  footer: {
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: GAP,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
