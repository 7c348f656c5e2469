import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import Row from '../base/Row';
import SegmentedBar from '../base/SegmentedBar';
import StatusMessage from '../base/StatusMessage';
import StepMessage from '../nfc/StepMessage';

/** The count comes first, where iOS's system sheet does not cover it. */
export default function BatchStatusCard({batch, writer}) {
  const {finishedCount, plan} = batch;
  const totalCount = plan.values.length;

  function renderMessage() {
    if (finishedCount === totalCount) {
      return (
        <StatusMessage
          icon="check-bold"
          tone="success"
          title="全部写好了"
          description={`${totalCount} 个标签都已回读校验`}
        />
      );
    }
    if (writer.isRunning && writer.job) {
      return <StepMessage job={writer.job} step={writer.step} />;
    }
    return (
      <StatusMessage
        icon="pause"
        title="已暂停"
        description="进度已保存，退出应用后也能接着写"
      />
    );
  }

  return (
    <AppCard>
      <Row justify="space-between" isWrapping>
        <AppText variant="title" aria-live="polite">
          {`已完成 ${finishedCount} / ${totalCount}`}
        </AppText>
        {plan.passwordScope && (
          <AppText variant="caption">同时设置密码</AppText>
        )}
      </Row>
      <SegmentedBar
        label="批量写入进度"
        total={totalCount}
        segments={[{size: finishedCount, color: 'success'}]}
      />
      {renderMessage()}
    </AppCard>
  );
}
