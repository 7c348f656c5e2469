import FailureView from '../nfc/FailureView';
import Sheet from '../overlay/Sheet';
import BatchPasswordForm from './BatchPasswordForm';

function getRetryButtons({failure: {error, uid}, resume}) {
  switch (error.code) {
    case 'hasContent':
      return [
        {label: '换一个标签', onPress: resume},
        {
          label: '覆盖这个标签',
          variant: 'danger',
          onPress: () => resume({overwriteUid: uid}),
        },
      ];
    case 'authFailed':
      return [{label: '重新输入密码', onPress: resume}];
    case 'lost':
    case 'verifyFailed':
    case 'storageFailed':
      return [{label: '重试', onPress: resume}];
    default:
      return [{label: '换一个标签', onPress: resume}];
  }
}

/** Shows why a `writer` of useBatchWriter stopped. */
export default function BatchSheet({writer}) {
  const {failure, isPasswordNeeded, resume, closeSheet} = writer;
  return (
    <Sheet
      isVisible={isPasswordNeeded || Boolean(failure)}
      isBackdropClosing={false}
      onClose={closeSheet}>
      {isPasswordNeeded && (
        <BatchPasswordForm
          onSubmit={password => resume({password})}
          onCancel={closeSheet}
        />
      )}
      {failure && (
        <FailureView
          attempt={{state: failure}}
          buttons={[
            ...getRetryButtons(writer),
            {label: '关闭', onPress: closeSheet},
          ]}
        />
      )}
    </Sheet>
  );
}
