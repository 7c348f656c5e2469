import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {RADIUS, SCREEN_PADDING} from '../../constants/theme';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import Row from '../base/Row';

// Over the header's title, where it covers no field, pinned button or sheet.
const TOP_OFFSET = 2;

export default function ToastHost() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  function renderToast(icon, {text1, isVisible}) {
    return (
      <Row
        gap={8}
        aria-hidden={!isVisible}
        style={[styles.toast, {backgroundColor: colors.inverseSurface}]}>
        <AppIcon name={icon} size={18} color="inverseOnSurface" />
        <AppText color="inverseOnSurface" style={styles.text}>
          {text1}
        </AppText>
      </Row>
    );
  }

  return (
    <Toast
      topOffset={insets.top + TOP_OFFSET}
      config={{
        success: toast => renderToast('check-circle', toast),
        error: toast => renderToast('alert-circle', toast),
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 11,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
