import {StyleSheet, View} from 'react-native';
import {
  formatUid,
  getChipLabel,
  getLockChip,
  getPasswordChip,
} from '../../constants/tagLabels';
import useCopyAction from '../../hooks/useCopyAction';
import AppCard from '../base/AppCard';
import AppIconButton from '../base/AppIconButton';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import Row from '../base/Row';
import StatusChip from '../base/StatusChip';
import CapacityBar from './CapacityBar';

const WRITABLE_CHIP = {label: '可写入', icon: 'check', tone: 'success'};
const READ_ONLY_CHIP = {
  label: '不可写入',
  icon: 'pencil-off-outline',
  tone: 'warning',
};
const UNLOCKED_CHIP = {label: '未锁定', icon: 'lock-open-variant-outline'};
const NO_PASSWORD_CHIP = {label: '无密码', icon: 'key-outline'};
const PASSWORD_SUPPORTED_CHIP = {label: '可设密码', icon: 'shield-key-outline'};
const PASSWORD_UNSUPPORTED_CHIP = {
  label: '不能设密码',
  icon: 'shield-off-outline',
};

function listPasswordChips({snapshot, isPasswordSupported, isConfigLocked}) {
  if (snapshot.passwordScope) {
    return [getPasswordChip(snapshot)];
  }
  // An unidentified chip can have a write protection that no read reveals.
  if (!isPasswordSupported) {
    return [PASSWORD_UNSUPPORTED_CHIP];
  }
  const canSetPassword = snapshot.writable && !isConfigLocked;
  return [NO_PASSWORD_CHIP, canSetPassword && PASSWORD_SUPPORTED_CHIP];
}

function listStatusChips(scan) {
  const {writable, passwordScope} = scan.snapshot;
  return [
    // The password chip already says whether a write is possible.
    writable ? !passwordScope && WRITABLE_CHIP : READ_ONLY_CHIP,
    getLockChip(scan.snapshot) ?? UNLOCKED_CHIP,
    ...listPasswordChips(scan),
  ].filter(Boolean);
}

/** The chip of a scan. Of an incompatible tag only the type and UID are known. */
export default function TagSummaryCard({scan}) {
  const {snapshot, problem} = scan;
  const copyText = useCopyAction();
  const {uid, usedBytes, capacityBytes, records} = snapshot;
  const isDamaged = problem === 'damaged';
  return (
    <AppCard>
      <Row>
        <IconTile icon="nfc-variant" />
        <View style={styles.identity}>
          <AppText variant="title">{getChipLabel(snapshot)}</AppText>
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
            {listStatusChips(scan).map(chip => (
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
