import AppButton from '../base/AppButton';
import StepIndicator from './StepIndicator';
import StepMessage from './StepMessage';

export default function ProgressView({attempt}) {
  const {state, step, isCancellable, cancelJob} = attempt;
  return (
    <>
      <StepMessage job={state.job} step={step} />
      {state.job.operation !== 'read' && <StepIndicator step={step} />}
      <AppButton
        label="取消"
        variant="neutral"
        isDisabled={!isCancellable}
        onPress={cancelJob}
      />
    </>
  );
}
