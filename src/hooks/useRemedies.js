import {useNavigation} from '@react-navigation/native';
import {showSuccessToast} from '../actions/toast';
import {ROUTES} from '../constants/routes';
import {areRecordListsEqual} from '../ndef';
import {isScopeWeaker} from '../nfc/inspection';
import {createReadJob} from '../nfc/jobs';
import {createRestoreJob} from '../nfc/savedTagJobs';
import useConfirmation from './useConfirmation';
import useMemberGate from './useMemberGate';
import useSavedTagWrite from './useSavedTagWrite';
import useScanAttempt from './useScanAttempt';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

/**
 * Returns `actions`, the handler of each Remedy's `action`, and the props of
 * their sheets. A rescan becomes the route's `scan`. Another screen replaces
 * this one, whose `scan` it would make stale.
 */
export default function useRemedies(savedTag, scan) {
  const navigation = useNavigation();
  const {storage, batches} = useServices();
  const runAsMember = useMemberGate();
  const runWrite = useStorageWrite();
  const confirmAction = useConfirmation();
  const {attempt, passwordSheet, startWrite} = useSavedTagWrite(protection =>
    createRestoreJob(savedTag, scan, protection),
  );
  const scanAttempt = useScanAttempt(newScan => {
    navigation.setParams({scan: newScan});
    runWrite(() => batches.recordFinding(savedTag, newScan));
  });

  const {id, uid: expectedUid, name: tagName, passwordScope: scope} = savedTag;

  async function acceptScan() {
    const isConfirmed =
      areRecordListsEqual(scan.snapshot.records, savedTag.records) ||
      (await confirmAction({
        title: '以标签为准？',
        description: `“${tagName}”会换成标签现在的内容，原来保存的内容无法找回。`,
        confirmLabel: '更新',
      }));
    if (isConfirmed) {
      await runWrite(async () => {
        await storage.savedTags.replace(id, scan.snapshot);
        showSuccessToast('保存的内容已更新');
        navigation.goBack();
      });
    }
  }

  const actions = {
    restore: () =>
      startWrite(isScopeWeaker(scan.snapshot, savedTag) ? scope : null),
    accept: acceptScan,
    protect: () =>
      runAsMember(() =>
        navigation.replace(ROUTES.passwordEntry, {
          operation: 'setPwd',
          expectedUid,
          tagName,
          scope,
        }),
      ),
    lock: () =>
      navigation.replace(ROUTES.toolWarning, {
        operation: 'lock',
        expectedUid,
        tagName,
      }),
    replace: () => navigation.replace(ROUTES.replaceSticker, {id}),
    rescan: () =>
      scanAttempt.startJob({...createReadJob({expectedUid}), tagName}),
    close: navigation.goBack,
  };
  return {actions, writeAttempt: attempt, scanAttempt, passwordSheet};
}
