import {useRef} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import DialogHost from './src/components/overlay/DialogHost';
import SheetHost from './src/components/overlay/SheetHost';
import ToastHost from './src/components/overlay/ToastHost';
import ServicesProvider from './src/components/ServicesProvider';
import {DARK_THEME, LIGHT_THEME} from './src/constants/theme';
import {LastPressContext} from './src/hooks/useGuardedPress';
import {LastPasswordModeContext} from './src/hooks/usePasswordFields';
import AppNavigator from './src/screens/AppNavigator';

/** `libraries` holds the modules that only a phone has; see index.js. */
export default function App({libraries}) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const lastPressRef = useRef(null);
  const lastPasswordModeRef = useRef(null);
  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: theme.colors.background}]}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <LastPressContext value={lastPressRef}>
            <LastPasswordModeContext value={lastPasswordModeRef}>
              <ServicesProvider libraries={libraries}>
                <ErrorBoundary>
                  <DialogHost>
                    <SheetHost>
                      <AppNavigator />
                    </SheetHost>
                  </DialogHost>
                </ErrorBoundary>
              </ServicesProvider>
            </LastPasswordModeContext>
          </LastPressContext>
          <ToastHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
