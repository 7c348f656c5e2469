import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ROUTES} from '../constants/routes';
import useAttempt from './useAttempt';
import useMemberGate from './useMemberGate';

/**
 * Writes an entry's content and protection to a tag, then leaves the screen.
 * An entry that was locked continues to the Warning of Lock.
 *
 * @param {(protection?: import('../nfc/content').Protection) => import('../nfc/jobs').Job} createJob
 * @returns {{attempt: object, passwordSheet: object, startWrite: (scope: ?string) => void}}
 *   With a `scope`, `startWrite` first opens NewPasswordSheet, whose props are `passwordSheet`.
 */
export default function useSavedTagWrite(createJob) {
  const navigation = useNavigation();
  const runAsMember = useMemberGate();
  const attempt = useAttempt({onSuccessClose: leaveScreen});
  const [scope, setScope] = useState(null);

  function leaveScreen({job, uid}) {
    if (job.isUndo) {
      return;
    }
    if (job.savedTag.locked) {
      navigation.replace(ROUTES.toolWarning, {
        operation: 'lock',
        expectedUid: uid,
        tagName: job.savedTag.name,
      });
    } else {
      navigation.goBack();
    }
  }

  return {
    attempt,
    startWrite: newScope =>
      runAsMember(() =>
        newScope ? setScope(newScope) : attempt.startJob(createJob()),
      ),
    passwordSheet: {
      scope,
      onClose: () => setScope(null),
      onSubmit(password) {
        setScope(null);
        attempt.startJob(createJob({password, scope}));
      },
    },
  };
}
