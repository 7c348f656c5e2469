import {useSyncExternalStore} from 'react';
import {ScrollView, StyleSheet, Text} from 'react-native';

/** The device's `events`, newest first. */
export default function EventLog({device}) {
  const events = useSyncExternalStore(device.subscribe, () => device.events);
  return (
    <ScrollView style={styles.log} contentContainerStyle={styles.content}>
      <Text style={styles.title}>离开应用的事件</Text>
      {events
        .map(({type, detail}, index) => (
          <Text key={index} testID={`event-${type}`} style={styles.event}>
            {`${type} ${JSON.stringify(detail) ?? ''}`}
          </Text>
        ))
        .reverse()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  log: {flexGrow: 0, flexShrink: 0, height: 170, backgroundColor: '#141210'},
  content: {gap: 3, padding: 14},
  title: {fontSize: 12, color: '#A9A19A'},
  event: {fontSize: 11, color: '#6FD79A'},
});
