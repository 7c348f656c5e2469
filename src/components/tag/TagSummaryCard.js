import {StyleSheet, View} from 'react-native';
import {
  PASSWORD_SCOPE_LABELS,
  TAG_TYPE_LABELS,
  formatUid,
} from '../../constants/tagLabels';
import useCopyAction from '../../hooks/useCopyAction';
import AppCard from '../base/AppCard';
import AppIconButton from '../base/AppIconButton';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import Row from '../base/Row';
import StatusChip from '../base/StatusChip';
import CapacityBar from './CapacityBar';

function getStatusChips({writable, locked, passwordScope}) {
  return [
    writable
      ? {label: '可写入', icon: 'check', tone: 'success'}
      : {label: '不可写入', icon: 'pencil-off-outline', tone: 'warning'},
    locked
      ? {label: '已锁定', icon: 'lock-outline', tone: 'warning'}
      : {label: '未锁定', icon: 'lock-open-variant-outline'},
    {
      label: PASSWORD_SCOPE_LABELS[passwordScope] ?? '无密码',
      icon: 'key-outline',
      tone: passwordScope ? 'primary' : 'neutral',
    },
  ];
}

/** `problem` is a scan's. Of an incompatible tag only the type and UID are known. */
export default function TagSummaryCard({snapshot, problem}) {
  const copyText = useCopyAction();
  const {uid, tagType, usedBytes, capacityBytes, records} = snapshot;
  const isDamaged = problem === 'damaged';
  return (
    <AppCard>
      <Row>
        <IconTile icon="nfc-variant" />
        <View style={styles.identity}>
          <AppText variant="title">{TAG_TYPE_LABELS[tagType]}</AppText>
          <AppText variant={uid ? 'code' : 'caption'}>
            {uid ? formatUid(uid) : '没有序列号'}
          </AppText>
        </View>
        {uid && (
          <AppIconButton
            label="复制序列号"
            icon="content-copy"
            size={20}
            onPress={() => copyText(formatUid(uid))}
            style={styles.copyButton}
          />
        )}
      </Row>
      {(!problem || isDamaged) && (
        <>
          <View style={styles.capacity}>
            <Row justify="space-between">
              <AppText variant="caption">容量</AppText>
              <AppText variant="caption">
                <AppText
                  variant="caption"
                  color="onSurface"
                  style={styles.used}>
                  {isDamaged ? '未知' : usedBytes}
                </AppText>
                {` / ${capacityBytes} 字节`}
              </AppText>
            </Row>
            <CapacityBar records={records} capacityBytes={capacityBytes} />
          </View>
          <Row gap={6} isWrapping>
            {getStatusChips(snapshot).map(chip => (
              <StatusChip key={chip.label} {...chip} />
            ))}
          </Row>
        </>
      )}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  identity: {flex: 1},
  copyButton: {marginHorizontal: -10},
  capacity: {gap: 6},
  used: {fontWeight: '700'},
});
