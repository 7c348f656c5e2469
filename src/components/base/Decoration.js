import {StyleSheet, View} from 'react-native';

/**
 * Hides a Paper control from touches and screen readers, so that the larger
 * touch target around it is the only control.
 */
export default function Decoration({children}) {
  return (
    <View aria-hidden style={styles.decoration}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  decoration: {pointerEvents: 'none'},
});
