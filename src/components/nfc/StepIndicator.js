import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {NFC_STEP} from '../../nfc';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import Row from '../base/Row';

const LABELS = ['等待', '写入', '核对', '完成'];
const STEP_INDEXES = {
  [NFC_STEP.STARTING]: 0,
  [NFC_STEP.WAITING]: 0,
  [NFC_STEP.READING]: 0,
  [NFC_STEP.WRITING]: 1,
  [NFC_STEP.VERIFYING]: 2,
};

/** The stages of a change, with a tick on each that precedes `step`. */
export default function StepIndicator({step, isDone = false}) {
  const {colors} = useTheme();
  const currentIndex = isDone ? LABELS.length : STEP_INDEXES[step];
  const fillColor = isDone ? colors.success : colors.brand;
  return (
    <Row gap={6} aria-hidden style={styles.indicator}>
      {LABELS.map((label, index) => (
        <View key={label} style={styles.stage}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= currentIndex ? fillColor : colors.surfaceVariant,
              },
            ]}
          />
          <Row gap={2} justify="center">
            {index < currentIndex && (
              <AppIcon name="check" size={14} color="success" />
            )}
            <AppText
              variant="caption"
              color={index === currentIndex ? 'onSurface' : undefined}
              style={index === currentIndex && styles.currentLabel}>
              {label}
            </AppText>
          </Row>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: {marginBottom: 8},
  stage: {flex: 1, gap: 6},
  bar: {height: 4, borderRadius: 2},
  currentLabel: {fontWeight: '700'},
});
