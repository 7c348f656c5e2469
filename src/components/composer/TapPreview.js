import {RECORD_KINDS, getRecordTitle} from '../../constants/recordKinds';
import {getTapBehavior} from '../../ndef';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import IconLine from '../base/IconLine';
import SectionLabel from '../base/SectionLabel';
import {hasQrCode} from './draftEntries';

const MAX_TITLE_LENGTH = 24;
// An iPhone ignores these kinds on a tag, but its camera reads their QR codes.
const QR_REMEDY_LABELS = {
  wifi: '用二维码分享 Wi-Fi',
  contact: '用二维码分享名片',
  text: '用二维码分享文本',
};

function describeBehavior(records, {action, recordIndex}) {
  if (action === 'none') {
    return '没有反应';
  }
  const record = records[recordIndex];
  const title = getRecordTitle(record, MAX_TITLE_LENGTH);
  const verbs = {
    open: RECORD_KINDS[record.kind].tapVerb,
    openApp: '打开应用',
    show: '只显示',
  };
  return `${verbs[action]}“${title}”`;
}

/** What phones without this app do on touching a tag that holds `records`. */
export default function TapPreview({records, onShowQrCode}) {
  const {ios, android} = getTapBehavior(records);
  const qrRecord = records.find(
    record => record.kind in QR_REMEDY_LABELS && hasQrCode(record),
  );
  return (
    <>
      <SectionLabel>别人用手机碰这个标签时</SectionLabel>
      <AppCard>
        <IconLine
          icon="apple"
          color="onSurface"
          text={`iPhone：${describeBehavior(records, ios)}`}
        />
        <IconLine
          icon="android"
          color="green"
          text={`安卓：${describeBehavior(records, android)}`}
        />
        {qrRecord && (
          <AppButton
            label={QR_REMEDY_LABELS[qrRecord.kind]}
            icon="qrcode"
            variant="neutral"
            isCompact
            onPress={() => onShowQrCode(qrRecord)}
          />
        )}
      </AppCard>
    </>
  );
}
