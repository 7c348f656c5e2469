import {showErrorToast} from '../actions/toast';
import {RECORD_KINDS} from '../constants/recordKinds';
import {getLinkPolicy} from '../ndef';
import useConfirmation from './useConfirmation';
import useExclusiveTask from './useExclusiveTask';
import usePermissionGuidance from './usePermissionGuidance';
import useServices from './useServices';
import useWifiJoin from './useWifiJoin';

const UNOPENED_LINK_HINTS = {
  blocked: '这类链接可能不安全，橙签不会打开它。',
  incomplete: '这不是一个完整的网址，无法打开。',
};

/**
 * Returns the props of the main `button` of `record`, and a `hint` on what
 * this phone cannot do with it.
 */
export default function useRecordAction(record) {
  const {actions, platform} = useServices();
  const confirmAction = useConfirmation();
  const showPermissionGuidance = usePermissionGuidance();
  const joinWifi = useWifiJoin();
  const {runTask, isRunning} = useExclusiveTask();
  const {kind, data} = record;
  const linkPolicy = kind === 'url' && getLinkPolicy(data.url);

  async function openRecord() {
    const isAllowed =
      linkPolicy !== 'confirm' ||
      (await confirmAction({
        title: '用其他应用打开？',
        description: `请确认你信任这个标签。\n${data.url}`,
        confirmLabel: '继续打开',
      }));
    if (isAllowed && (await actions.openRecord(record)) !== 'opened') {
      showErrorToast('没有可以打开它的应用，可以先复制内容');
    }
  }

  async function addContact() {
    const outcome = await actions.addContact(data);
    if (outcome === 'denied') {
      showPermissionGuidance('通讯录');
    } else if (outcome === 'failed') {
      showErrorToast('没能打开通讯录，可以先复制内容');
    }
  }

  if (linkPolicy in UNOPENED_LINK_HINTS) {
    return {hint: UNOPENED_LINK_HINTS[linkPolicy]};
  }
  if (kind === 'facetime' && platform === 'android') {
    return {hint: '这部手机不支持 FaceTime，可以复制后在 Apple 设备上呼叫。'};
  }
  const {action} = RECORD_KINDS[kind];
  const task =
    {contact: addContact, wifi: () => joinWifi(data)}[kind] ?? openRecord;
  const isNoteSkipped = platform === 'ios' && Boolean(data.note);
  return {
    hint: isNoteSkipped
      ? 'iPhone 不允许应用代填备注，需要的话请复制后粘贴。'
      : undefined,
    button: action && {
      ...action,
      isLoading: isRunning,
      onPress: () => runTask(task),
    },
  };
}
