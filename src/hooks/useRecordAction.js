import {getLinkPolicy} from '../actions';
import {showErrorToast, showSuccessToast} from '../actions/toast';
import {RECORD_KINDS} from '../constants/recordKinds';
import useConfirmation from './useConfirmation';
import useExclusiveTask from './useExclusiveTask';
import usePermissionGuidance from './usePermissionGuidance';
import useServices from './useServices';

const WIFI_SUCCESS_MESSAGES = {
  joined: '已加入 Wi-Fi',
  saved: '已保存这个网络，手机会自动连接',
  exists: '手机里已经有这个网络',
};

/**
 * Returns the props of the main `button` of `record`, or a `hint` on what to
 * do instead.
 */
export default function useRecordAction(record) {
  const {actions, platform} = useServices();
  const confirmAction = useConfirmation();
  const showPermissionGuidance = usePermissionGuidance();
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

  // The instructions come first, because the settings app covers this one.
  async function joinWifiManually() {
    const shouldOpen = await confirmAction({
      title: '请在系统设置中连接',
      description: `在列表中选择“${data.ssid}”${data.password ? '，再粘贴密码。橙签会先把密码复制好' : ''}。`,
      confirmLabel: '去设置',
    });
    if (shouldOpen && (await actions.openWifiSettings(data)) === 'failed') {
      showErrorToast('没能打开系统设置，请手动前往 Wi-Fi 设置');
    }
  }

  async function joinWifi() {
    const outcome = await actions.joinWifi(data);
    if (outcome in WIFI_SUCCESS_MESSAGES) {
      showSuccessToast(WIFI_SUCCESS_MESSAGES[outcome]);
    } else if (outcome === 'manual') {
      await joinWifiManually();
    } else if (outcome === 'refused') {
      showErrorToast('已取消，没有加入这个网络');
    } else {
      showErrorToast('没能加入，请确认网络在附近且密码正确');
    }
  }

  if (linkPolicy === 'blocked') {
    return {hint: '这类链接可能不安全，橙签不会打开它。'};
  }
  if (kind === 'facetime' && platform === 'android') {
    return {hint: '这部手机不支持 FaceTime，可以复制后在 Apple 设备上呼叫。'};
  }
  const {action, hint} = RECORD_KINDS[kind];
  const task = {contact: addContact, wifi: joinWifi}[kind] ?? openRecord;
  return {
    hint,
    button: action && {
      ...action,
      isLoading: isRunning,
      onPress: () => runTask(task),
    },
  };
}
