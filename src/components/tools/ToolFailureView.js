import {ROUTES} from '../../constants/routes';
import {listNextSteps} from '../../constants/toolNextSteps';
import useServices from '../../hooks/useServices';
import {createSetPasswordJob} from '../../nfc/jobs';
import FailureView from '../nfc/FailureView';

/** Adds the next steps to a failure. `attempt` is one of `useTool`. */
export default function ToolFailureView({attempt}) {
  const {platform} = useServices();
  const {state, startJob, closeSheet, replaceScreen} = attempt;
  const {job, request, uid} = state;
  const {tagName} = job;

  const actions = {
    openComposer: () => replaceScreen(ROUTES.composer),
    protectWritesOnly: () =>
      startJob(
        createSetPasswordJob(job.newPassword, 'writesOnly', {expectedUid: uid}),
        {password: request.password},
      ),
    retryOtherTag: () => startJob(job, {skippedUid: uid}),
  };
  const openWarning = operation =>
    replaceScreen(ROUTES.toolWarning, {operation, expectedUid: uid, tagName});

  const buttons = listNextSteps(state, platform).map(
    ({action, operation, ...button}) => ({
      ...button,
      onPress: action ? actions[action] : () => openWarning(operation),
    }),
  );
  const closeButton = {label: '关闭', onPress: closeSheet};
  return (
    <FailureView
      attempt={attempt}
      buttons={buttons.length > 0 ? [...buttons, closeButton] : undefined}
    />
  );
}
