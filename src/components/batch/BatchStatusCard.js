import {StyleSheet, View} from 'react-native';
import {
  describeCompletion,
  describeNextTag,
  describeNotice,
  describeProgress,
} from '../../batch/messages';
import {countItems, getNextItem, isComplete} from '../../batch/model';
import {describeStep} from '../../constants/nfcOperations';
import useAnnouncement from '../../hooks/useAnnouncement';
import useServices from '../../hooks/useServices';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import BrandOrb from '../base/BrandOrb';
import Row from '../base/Row';
import SegmentedBar from '../base/SegmentedBar';
import StatusMessage from '../base/StatusMessage';
import StepIndicator from '../nfc/StepIndicator';
import BatchNoticeLine from './BatchNoticeLine';
import BatchSummary from './BatchSummary';
import {summarizeRecords} from './describeItem';

const PASSWORD_CAPTIONS = {set: '同时设置密码', remove: '同时移除密码'};

function describeActivity(batch, runner, isPasswordCheck) {
  if (runner.isRunning && !runner.isWaiting) {
    const {title, description} = describeStep(runner.state.job, runner.step);
    return {label: description, title};
  }
  const nextTag = describeNextTag(batch, {isPasswordCheck});
  if (runner.isRunning) {
    return nextTag;
  }
  return nextTag.label
    ? {...nextTag, label: `已暂停 · ${nextTag.label}`}
    : {label: '进度已保存，退出应用后也能接着做', title: '已暂停'};
}

/** The count comes first, where iOS's system sheet does not cover it. */
export default function BatchStatusCard({
  batch,
  notice,
  runner,
  canChangeOrder,
  onSkip,
  onChoose,
}) {
  const isPasswordCheck = useServices().batches.isCheckingPassword();
  const {doneCount, totalCount} = countItems(batch);
  const isFinished = isComplete(batch) && !runner.isRunning;
  const completion = isFinished && describeCompletion(batch);
  const {label, title} = describeActivity(batch, runner, isPasswordCheck);
  const nextItem =
    batch.mode === 'write' && !isPasswordCheck && getNextItem(batch);
  const noticeLine = describeNotice({batch, notice});
  useAnnouncement(completion ? completion.title : title);

  const activity = (
    <>
      <View style={styles.activity}>
        <BrandOrb size={140} isPulsing={runner.isRunning && runner.isWaiting}>
          <AppIcon
            name={runner.isRunning ? 'nfc-variant' : 'pause'}
            size={36}
            color="onBrand"
          />
        </BrandOrb>
        {label && (
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        )}
        <AppText
          variant={nextItem ? 'display' : 'heading'}
          role="heading"
          align="center">
          {title}
        </AppText>
        {nextItem && canChangeOrder && (
          <AppText color="onSurfaceVariant" align="center" numberOfLines={2}>
            {summarizeRecords(nextItem.records)}
          </AppText>
        )}
        {noticeLine && <BatchNoticeLine {...noticeLine} />}
      </View>
      {nextItem && canChangeOrder && (
        <Row gap={10} isWrapping>
          <AppButton
            label="跳过这个"
            variant="neutral"
            isCompact
            onPress={() => onSkip(nextItem)}
            style={styles.button}
          />
          <AppButton
            label="选另一个"
            variant="neutral"
            isCompact
            onPress={onChoose}
            style={styles.button}
          />
        </Row>
      )}
      {runner.isRunning &&
        !runner.isWaiting &&
        runner.state.job.operation === 'write' && (
          <StepIndicator step={runner.step} />
        )}
    </>
  );

  return (
    <AppCard>
      <Row justify="space-between" isWrapping>
        <AppText variant="title" aria-live="polite">
          {describeProgress(batch)}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.caption}>
          {PASSWORD_CAPTIONS[batch.options.passwordAction] ?? batch.title}
        </AppText>
      </Row>
      {batch.mode !== 'register' && (
        <SegmentedBar
          label="进度"
          total={totalCount}
          segments={[{size: doneCount, color: 'success'}]}
        />
      )}
      {completion ? (
        <StatusMessage icon="check-bold" tone="success" {...completion} />
      ) : (
        activity
      )}
      <BatchSummary batch={batch} isFinal={isFinished} />
    </AppCard>
  );
}

const styles = StyleSheet.create({
  activity: {alignItems: 'center', gap: 4},
  caption: {flexShrink: 1},
  button: {flexGrow: 1},
});
