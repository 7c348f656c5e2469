import {StyleSheet} from 'react-native';
import {formatUid} from '../../constants/tagLabels';
import {hasPlaceholder} from '../../forms';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import ListRow from '../base/ListRow';
import StatusChip from '../base/StatusChip';

export default function BatchTagRow({plan, batchTag, onRelease}) {
  const {uid, valueIndex, isFinished} = batchTag;
  const ordinal = `第 ${valueIndex + 1} 个`;
  const value = hasPlaceholder(plan.records) && plan.values[valueIndex];
  const isValueShown = value && value !== String(valueIndex + 1);
  return (
    <AppCard contentStyle={styles.content}>
      <ListRow
        icon={isFinished ? 'check' : 'alert-outline'}
        color={isFinished ? 'success' : 'warning'}
        title={isValueShown ? `${ordinal} · ${value}` : ordinal}
        caption={isFinished ? formatUid(uid) : '没写完，请重新靠近它'}
        numberOfLines={1}
        trailing={
          isFinished ? (
            <StatusChip label="已校验" tone="success" />
          ) : (
            onRelease && (
              <AppButton
                variant="link"
                label="放弃"
                accessibilityLabel={`放弃${ordinal}`}
                onPress={() => onRelease(batchTag)}
              />
            )
          )
        }
      />
    </AppCard>
  );
}

const styles = StyleSheet.create({
  content: {padding: 0},
});
