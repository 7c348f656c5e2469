import {StyleSheet, Text, View} from 'react-native';

export default function PanelSection({title, children}) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 5},
  title: {fontSize: 12, color: '#A9A19A'},
  content: {flexDirection: 'row', flexWrap: 'wrap', gap: 5},
});
