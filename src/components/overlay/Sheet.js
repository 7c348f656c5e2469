import {useContext, useEffect, useRef} from 'react';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {Portal, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, RADIUS} from '../../constants/theme';
import useGuardedPress from '../../hooks/useGuardedPress';
import FormScrollView from '../base/FormScrollView';
import {SheetHostContext} from './SheetHost';

const SHEET_PADDING = 20;

/**
 * A bottom sheet. It is rendered in the app's own view tree (`coverScreen` off),
 * because iOS presents one native modal at a time and dialogs use it.
 */
export default function Sheet({
  isVisible,
  onClose,
  isBackdropClosing = true,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(SheetHostContext);
  const handleBackdropPress = useGuardedPress(
    () => isBackdropClosing && onClose(),
  );
  // The last visible content stays mounted during the closing animation.
  const contentRef = useRef(null);
  if (isVisible) {
    contentRef.current = children;
  }

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      return registerSheet();
    }
  }, [isVisible, registerSheet]);

  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        backdropOpacity={0.45}
        animationOutTiming={200}
        backdropTransitionOutTiming={200}
        onBackButtonPress={onClose}
        onBackdropPress={handleBackdropPress}
        onModalHide={() => (contentRef.current = null)}
        style={styles.modal}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {paddingTop: insets.top + GAP}]}>
          <View
            aria-hidden={!isVisible}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {backgroundColor: colors.surface},
              !isVisible && styles.closingSheet,
            ]}>
            <FormScrollView
              bounces={false}
              contentContainerStyle={[
                styles.content,
                {paddingBottom: Math.max(insets.bottom, SHEET_PADDING)},
              ]}>
              {contentRef.current}
            </FormScrollView>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  closingSheet: {pointerEvents: 'none'},
  content: {gap: GAP, padding: SHEET_PADDING},
});
