import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {Pressable, StyleSheet, Text, View} from 'react-native';

const ICONS = {
  active: 'cellphone-nfc',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

/** Stands in for the sheet that iOS draws over the app during an NFC session. */
export default function SystemNfcSheet({sheet, onCancel}) {
  return (
    sheet && (
      <View testID="system-sheet" style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={styles.title}>已准备好扫描</Text>
          <MaterialDesignIcons
            aria-hidden
            name={ICONS[sheet.status]}
            size={88}
            color="#007AFF"
          />
          <Text style={styles.message}>{sheet.message}</Text>
          <Pressable role="button" onPress={onCancel} style={styles.button}>
            <Text style={styles.message}>取消</Text>
          </Pressable>
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: '#00000066',
  },
  sheet: {
    alignItems: 'center',
    gap: 18,
    margin: 6,
    padding: 28,
    borderRadius: 34,
    backgroundColor: '#FFFFFF',
  },
  title: {fontSize: 24, color: '#6C6C70'},
  message: {fontSize: 16, textAlign: 'center', color: '#000000'},
  button: {
    alignSelf: 'stretch',
    padding: 14,
    borderRadius: 12,
    backgroundColor: '#E5E5EA',
  },
});
