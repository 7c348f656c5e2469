import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

export const SheetHostContext = createContext(null);

/** Renders sheets above `children`, which screen readers skip while one is open. */
export default function SheetHost({children}) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <Portal.Host>
        {/* A flattened view would reparent the navigator when aria-hidden changes. */}
        <View
          collapsable={false}
          aria-hidden={sheetCount > 0}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
