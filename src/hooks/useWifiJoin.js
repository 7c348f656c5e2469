import {showErrorToast, showSuccessToast} from '../actions/toast';
import useConfirmation from './useConfirmation';
import useCopyAction from './useCopyAction';
import useServices from './useServices';

const SUCCESS_MESSAGES = {
  joined: '已加入 Wi-Fi',
  alreadyJoined: '手机已经连着这个网络',
  saved: '已保存这个网络，手机会自动连接',
  exists: '手机里已经有这个网络',
};

function getManualSteps({ssid, auth, password, hidden}, platform) {
  const isIos = platform === 'ios';
  const steps = [
    isIos && '打开“设置”里的“无线局域网”',
    hidden
      ? `选择“${isIos ? '其他' : '添加网络'}”，输入名称“${ssid}”`
      : `在列表中选择“${ssid}”`,
    auth === 'enterprise' && '输入你的账号',
    password && (auth === 'open' ? '如果需要密码就粘贴' : '再粘贴密码'),
  ];
  return `${steps.filter(Boolean).join('，')}。`;
}

/** Returns `joinWifi(network)`, which falls back to the manual steps. */
export default function useWifiJoin() {
  const {actions, platform} = useServices();
  const confirmAction = useConfirmation();
  const copyText = useCopyAction();

  // The steps are shown first, because opening the settings backgrounds this app.
  async function joinManually(network) {
    const {ssid, password} = network;
    const isAndroid = platform === 'android';
    const copyLabel = password ? '复制密码' : '复制名称';
    const copyNote = isAndroid && password ? '橙签会先把密码复制好。' : '';
    const isConfirmed = await confirmAction({
      title: '请在系统设置中连接',
      description: getManualSteps(network, platform) + copyNote,
      confirmLabel: isAndroid ? '去设置' : copyLabel,
    });
    if (!isConfirmed) {
      return;
    }
    if (password || !isAndroid) {
      copyText(password || ssid);
    }
    if (isAndroid && (await actions.openWifiSettings()) === 'failed') {
      showErrorToast('没能打开系统设置，请手动前往 Wi-Fi 设置');
    }
  }

  return async function joinWifi(network) {
    const outcome = await actions.joinWifi(network);
    if (outcome in SUCCESS_MESSAGES) {
      showSuccessToast(SUCCESS_MESSAGES[outcome]);
    } else if (outcome === 'manual') {
      await joinManually(network);
    } else if (outcome === 'refused') {
      showErrorToast('已取消，没有加入这个网络');
    } else {
      showErrorToast('没能加入，请确认网络在附近且密码正确');
    }
  };
}
