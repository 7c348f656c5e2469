import {Buffer} from 'buffer';
import {Fragment} from 'react';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import NfcSheet from '../components/nfc/NfcSheet';
import PageMap from '../components/tag/PageMap';
import RecordField from '../components/tag/RecordField';
import {RECORD_KINDS} from '../constants/recordKinds';
import {
  PASSWORD_SCOPE_LABELS,
  formatUid,
  getChipLabel,
  getLockChip,
} from '../constants/tagLabels';
import useScanAttempt from '../hooks/useScanAttempt';
import {createReadJob} from '../nfc/jobs';
import {formatHex} from '../utils/bytes';

const TNF_NAMES = [
  '空记录',
  'NFC Forum 类型',
  'MIME 类型',
  '绝对 URI',
  '外部类型',
  '未知类型',
  '分块续传',
  '保留',
];

const PROBLEM_LABELS = {
  unformatted: '未格式化',
  notNdef: '不是 NDEF 格式',
  protected: '受到保护，橙签无法解除',
};

// Every Type 2 chip that is not identified has the type `ultralight`.
function describeChip(snapshot) {
  const isUnidentified =
    snapshot.tagType === 'ultralight' && !snapshot.chipName;
  return isUnidentified ? 'Ultralight 或兼容芯片' : getChipLabel(snapshot);
}

/** A saved tag has no `problem` and no `isPasswordSupported`. */
function getTagFields({snapshot, problem, isPasswordSupported}) {
  const identityFields = [
    {label: '芯片', value: describeChip(snapshot)},
    {
      label: '序列号',
      value: snapshot.uid ? formatUid(snapshot.uid) : '无',
      isCode: true,
    },
  ];
  if (problem && problem !== 'damaged') {
    return [...identityFields, {label: '内容', value: PROBLEM_LABELS[problem]}];
  }
  const usedSize = problem ? '未知' : snapshot.usedBytes;
  return [
    ...identityFields,
    {label: '容量', value: `${usedSize} / ${snapshot.capacityBytes} 字节`},
    {label: '锁定', value: getLockChip(snapshot)?.label ?? '未锁定'},
    {
      label: '密码',
      value: PASSWORD_SCOPE_LABELS[snapshot.passwordScope] ?? '无密码',
    },
    isPasswordSupported !== undefined && {
      label: '密码功能',
      value: isPasswordSupported ? '支持' : '不支持设置和移除',
    },
  ].filter(Boolean);
}

function getRawRecordFields({rawTnf, rawType, rawId, rawPayload}) {
  const formatBase64 = text => formatHex(Buffer.from(text, 'base64'), ' ');
  return [
    {label: 'TNF', value: `${rawTnf}（${TNF_NAMES[rawTnf]}）`},
    {label: '类型', value: rawType || '无', isCode: true},
    {label: 'ID', value: formatBase64(rawId) || '无', isCode: true},
    {label: '载荷', value: formatBase64(rawPayload) || '无', isCode: true},
  ];
}

function renderFields(fields) {
  return (
    <AppCard>
      {fields.map(field => (
        <RecordField key={field.label} {...field} />
      ))}
    </AppCard>
  );
}

export default function TagDetailsScreen({navigation, route}) {
  const {scan, isFullRead} = route.params;
  const {snapshot, pages, pageCount} = scan;
  const attempt = useScanAttempt(fullScan =>
    navigation.setParams({scan: fullScan, isFullRead: true}),
  );
  const readAllPages = () =>
    attempt.startJob(
      createReadJob({isFullRead: true, expectedUid: snapshot.uid}),
    );

  return (
    <ScreenLayout
      footer={
        !isFullRead &&
        pages?.length < pageCount && (
          <AppButton
            label="读取全部页面"
            icon="nfc-variant"
            onPress={readAllPages}
          />
        )
      }>
      {renderFields(getTagFields(scan))}
      {snapshot.records.map((record, index) => (
        <Fragment key={index}>
          <SectionLabel>
            {`记录 ${index + 1} · ${RECORD_KINDS[record.kind].label}`}
          </SectionLabel>
          {renderFields(getRawRecordFields(record))}
        </Fragment>
      ))}
      {pages && (
        <>
          <SectionLabel>存储页（每页 4 字节，十六进制）</SectionLabel>
          <PageMap
            pages={pages}
            pageCount={pageCount}
            isFullRead={isFullRead}
          />
        </>
      )}
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
