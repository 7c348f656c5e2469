import {describeFailure} from '../../constants/nfcFailures';
import useAnnouncement from '../../hooks/useAnnouncement';
import useServices from '../../hooks/useServices';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import SegmentedBar from '../base/SegmentedBar';
import StatusMessage from '../base/StatusMessage';

/** `retries` holds button props; the first button is the main one. */
export default function FailureView({job, error, retries, onClose}) {
  const {nfc} = useServices();
  const {icon, title, detail, advice} = describeFailure(error, job);
  const {code, requiredBytes, availableBytes} = error;
  useAnnouncement(title);

  function getButtons() {
    if (code === 'capacity' && job.isDraft) {
      return [{label: '返回修改', onPress: onClose}, ...retries];
    }
    const closeButton = {label: '关闭', onPress: onClose};
    if (code === 'disabled') {
      const openSettings = () => {
        onClose();
        nfc.openSettings();
      };
      return [{label: '去打开 NFC', onPress: openSettings}, closeButton];
    }
    return [...retries, closeButton];
  }

  return (
    <>
      <StatusMessage
        icon={icon}
        tone="error"
        title={title}
        description={detail ?? advice}
      />
      {code === 'capacity' && (
        <>
          <SegmentedBar
            label="超出的容量"
            total={requiredBytes}
            segments={[
              {size: availableBytes, color: 'brand'},
              {size: requiredBytes - availableBytes, color: 'error'},
            ]}
          />
          <AppText variant="caption" align="center">
            {advice}
          </AppText>
        </>
      )}
      {getButtons().map((button, index) => (
        <AppButton
          key={button.label}
          variant={index === 0 ? 'primary' : 'neutral'}
          {...button}
        />
      ))}
    </>
  );
}
