import {Buffer} from 'buffer';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import ButtonPair from '../components/base/ButtonPair';
import EmptyState from '../components/base/EmptyState';
import IconTile from '../components/base/IconTile';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import {showErrorToast, showSuccessToast} from '../actions/toast';
import QrImage from '../components/tag/QrImage';
import {
  RECORD_KINDS,
  getQrCaption,
  getRecordTitle,
} from '../constants/recordKinds';
import useCopyAction from '../hooks/useCopyAction';
import usePermissionGuidance from '../hooks/usePermissionGuidance';
import useServices from '../hooks/useServices';
import {MAX_QR_BYTE_COUNT, containsWifiPassword, getQrText} from '../ndef';

const MAX_TITLE_LENGTH = 48;

export default function QrCodeScreen({route}) {
  const {record} = route.params;
  const {actions} = useServices();
  const copyText = useCopyAction();
  const showPermissionGuidance = usePermissionGuidance();
  const imageRef = useRef(null);
  const {icon, color} = RECORD_KINDS[record.kind];
  const text = getQrText(record);
  const byteCount = Buffer.byteLength(text);

  async function saveImage() {
    const outcome = await actions.saveImage(imageRef);
    if (outcome === 'saved') {
      showSuccessToast('已保存到相册');
    } else if (outcome === 'denied') {
      showPermissionGuidance('相册');
    } else {
      showErrorToast('没能保存图片，请重试');
    }
  }

  async function shareImage() {
    if ((await actions.shareImage(imageRef)) === 'failed') {
      showErrorToast('没能分享图片，请重试');
    }
  }

  if (byteCount > MAX_QR_BYTE_COUNT) {
    return (
      <ScreenLayout>
        <EmptyState
          icon="qrcode-remove"
          tone="warning"
          title="内容太长，放不进二维码"
          description={`超过 ${MAX_QR_BYTE_COUNT} 字节的二维码太密，相机扫不出来。这条记录有 ${byteCount} 字节。`}
          action={{label: '复制内容', onPress: () => copyText(text)}}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      footer={
        <ButtonPair
          secondary={{
            label: '保存图片',
            icon: 'tray-arrow-down',
            onPress: saveImage,
          }}
          primary={{
            label: '分享',
            icon: 'share-variant-outline',
            onPress: shareImage,
          }}
        />
      }>
      <AppCard contentStyle={styles.card}>
        <IconTile icon={icon} color={color} />
        <AppText
          variant="title"
          align="center"
          numberOfLines={2}
          style={styles.title}>
          {getRecordTitle(record, MAX_TITLE_LENGTH)}
        </AppText>
        <QrImage ref={imageRef} text={text} />
        <AppText variant="caption" align="center">
          {getQrCaption(record)}
        </AppText>
      </AppCard>
      {containsWifiPassword(text) && <Notice text="二维码包含 Wi-Fi 密码" />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: 24, paddingHorizontal: 8},
  title: {marginHorizontal: 12},
});
