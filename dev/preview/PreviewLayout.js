import {memo, useState, useSyncExternalStore} from 'react';
import {Platform, StyleSheet, View, useWindowDimensions} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import App from '../../App';
import ControlPanel from './ControlPanel';
import PanelButton from './PanelButton';
import SystemNfcSheet from './SystemNfcSheet';

const PANEL_WIDTH = 340;
const MIN_WIDE_WINDOW_WIDTH = 1140;
const MAX_PHONE_WINDOW_WIDTH = 500;
// A browser can scroll a 'hidden' overflow to the sheets positioned off screen.
const CLIPPED_OVERFLOW = Platform.select({web: 'clip', default: 'hidden'});
// A change of the device's settings must not render the app again.
const MemoizedApp = memo(App);

/** The app at phone size, centred, with the control panel to its right. */
export default function PreviewLayout({phone, libraries, onRestart}) {
  const {device, standIns} = phone;
  const settings = useSyncExternalStore(
    device.subscribe,
    () => device.settings,
  );
  const windowWidth = useWindowDimensions().width;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isWide = windowWidth >= MIN_WIDE_WINDOW_WIDTH;
  const [width, height] = settings.screenSize.split('×').map(Number);

  return (
    <View style={styles.window}>
      <View
        testID="phone"
        style={
          windowWidth > MAX_PHONE_WINDOW_WIDTH
            ? [styles.framedPhone, {width, height}]
            : StyleSheet.absoluteFill
        }>
        {libraries && <MemoizedApp libraries={libraries} />}
        <SystemNfcSheet
          sheet={settings.systemSheet}
          onCancel={standIns.nfcLibrary.simulator.cancelSystemSheet}
        />
      </View>
      {(isWide || isPanelOpen) && (
        <View testID="panel" style={styles.panel}>
          <ControlPanel
            phone={phone}
            settings={settings}
            onRestart={onRestart}
          />
        </View>
      )}
      {!isWide && (
        <View style={styles.toggle}>
          <PanelButton
            label={isPanelOpen ? '收起' : '面板'}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: CLIPPED_OVERFLOW,
    backgroundColor: '#DDD8D2',
  },
  framedPhone: {
    maxHeight: '100%',
    borderRadius: 24,
    overflow: CLIPPED_OVERFLOW,
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    maxWidth: '100%',
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: '#26221F',
  },
  toggle: {position: 'absolute', top: '30%', right: 0, opacity: 0.8},
});
