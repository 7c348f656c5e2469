import {useRef} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {LIGHT_THEME} from '../../src/constants/theme';
import {LastPressContext} from '../../src/hooks/useGuardedPress';

/** The providers that a part of `components/base` needs outside `App`. */
export default function ThemedRoot({children}) {
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <LastPressContext value={useRef(null)}>{children}</LastPressContext>
    </ThemeProvider>
  );
}
