import {StyleSheet, View} from 'react-native';
import AppText from '../components/base/AppText';
import EmptyState from '../components/base/EmptyState';
import ListCard from '../components/base/ListCard';
import LoadState from '../components/base/LoadState';
import Row from '../components/base/Row';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import StatusChip from '../components/base/StatusChip';
import {OPERATIONS, getLogLabel} from '../constants/nfcOperations';
import {formatUid} from '../constants/tagLabels';
import {GAP, SCREEN_PADDING} from '../constants/theme';
import useLoadedData from '../hooks/useLoadedData';
import useServices from '../hooks/useServices';
import {formatDateTime} from '../utils/dates';

function getTone({result, errorCode}) {
  if (result === 'cancelled') {
    return errorCode === 'uidMismatch' ? 'warning' : 'neutral';
  }
  return result === 'ok' ? 'success' : 'error';
}

function getCaption({tagName, uid, at}) {
  const tagLabel = tagName ?? (uid && formatUid(uid));
  return [tagLabel, formatDateTime(at)].filter(Boolean).join('\n');
}

export default function OperationLogScreen() {
  const loaded = useLoadedData(useServices().storage.operationLog.list);
  const entries = loaded.data;

  if (!entries) {
    return <LoadState {...loaded} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="还没有操作"
        description="扫描或写入标签后，结果会列在这里"
      />
    );
  }
  return (
    <ScreenLayout>
      <SectionLabel>只保留最近 50 次的结果，不含标签内容</SectionLabel>
      <ListCard>
        {entries.map(entry => (
          <View key={entry.id} accessible style={styles.entry}>
            <Row gap={4} justify="space-between" isWrapping>
              <AppText variant="title">{OPERATIONS[entry.op].label}</AppText>
              <StatusChip label={getLogLabel(entry)} tone={getTone(entry)} />
            </Row>
            <AppText variant="caption">{getCaption(entry)}</AppText>
          </View>
        ))}
      </ListCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  entry: {gap: 2, paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP},
});
