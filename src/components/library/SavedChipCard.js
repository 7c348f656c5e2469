import {StyleSheet} from 'react-native';
import {formatUid, getChipLabel} from '../../constants/tagLabels';
import useCopyAction from '../../hooks/useCopyAction';
import AppCard from '../base/AppCard';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import Row from '../base/Row';
import Touchable from '../base/Touchable';
import CapacityBar from '../tag/CapacityBar';

function describeAccess({writable, passwordScope}) {
  if (!writable) {
    return '不可写入';
  }
  return passwordScope ? '未锁定' : '可写入 · 未锁定 · 无密码';
}

/** The chip of a saved tag. The heading above it shows the protection. */
export default function SavedChipCard({savedTag}) {
  const copyText = useCopyAction();
  const {uid, records, usedBytes, capacityBytes} = savedTag;
  return (
    <AppCard contentStyle={styles.card}>
      <Row gap={4} justify="space-between" isWrapping>
        <AppText variant="title">{getChipLabel(savedTag)}</AppText>
        {uid ? (
          <Touchable
            label="复制序列号"
            accessibilityHint={formatUid(uid)}
            onPress={() => copyText(formatUid(uid))}
            style={styles.uid}>
            <AppText variant="code" style={styles.uidText}>
              {formatUid(uid)}
            </AppText>
            <AppIcon name="content-copy" size={16} />
          </Touchable>
        ) : (
          <AppText variant="caption">没有序列号</AppText>
        )}
      </Row>
      <CapacityBar records={records} capacityBytes={capacityBytes} />
      <Row gap={4} justify="space-between" isWrapping>
        <AppText variant="caption">{describeAccess(savedTag)}</AppText>
        <AppText variant="caption">{`${usedBytes} / ${capacityBytes} 字节`}</AppText>
      </Row>
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  uid: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    marginVertical: -10,
  },
  uidText: {flexShrink: 1},
});
