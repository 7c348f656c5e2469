import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../base/AppText';
import Row from '../base/Row';
import VisibilityToggle from '../form/VisibilityToggle';

const MASK = '••••••••••';

export default function RecordField({label, value, isSecret, isCode}) {
  const [isRevealed, setIsRevealed] = useState(false);
  const isMasked = isSecret && !isRevealed;
  return (
    <Row style={isSecret ? styles.secretRow : styles.row}>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isCode ? 'code' : 'body'}
        color="onSurface"
        selectable={!isMasked}
        style={styles.value}>
        {isMasked ? MASK : value}
      </AppText>
      {isSecret && (
        <VisibilityToggle
          subject={label}
          isRevealed={isRevealed}
          onChange={setIsRevealed}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'baseline'},
  secretRow: {marginVertical: -8, marginRight: -10},
  label: {minWidth: 54, maxWidth: '40%', flexShrink: 0},
  value: {flex: 1, minWidth: 0},
});
