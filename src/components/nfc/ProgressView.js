import AppButton from '../base/AppButton';
import StepIndicator from './StepIndicator';
import StepMessage from './StepMessage';

export default function ProgressView({job, step, isCancellable, onCancel}) {
  return (
    <>
      <StepMessage job={job} step={step} />
      {job.operation !== 'read' && <StepIndicator step={step} />}
      <AppButton
        label="取消"
        variant="neutral"
        isDisabled={!isCancellable}
        onPress={onCancel}
      />
    </>
  );
}
