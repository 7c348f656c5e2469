import useServices from '../../hooks/useServices';
import FailureView from '../nfc/FailureView';
import QuestionView from './QuestionView';

export default function BatchFailureView({attempt: runner}) {
  const {nfc} = useServices();
  const {code} = runner.state.error;
  if (code === 'answerRequired') {
    return <QuestionView runner={runner} />;
  }
  const isMembershipRequired = code === 'membershipRequired';
  const buttons = [
    code === 'disabled' && {label: '去打开 NFC', onPress: nfc.openSettings},
    code !== 'unsupported' && {
      label: isMembershipRequired ? '开通会员' : '重试',
      onPress: () => runner.resume({}, {isMembershipRequired}),
    },
    {label: '关闭', onPress: runner.closeSheet},
  ];
  return <FailureView attempt={runner} buttons={buttons.filter(Boolean)} />;
}
