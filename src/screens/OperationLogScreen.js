import EmptyState from '../components/base/EmptyState';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import StatusChip from '../components/base/StatusChip';
import {LOG_RESULT_LABELS, OPERATIONS} from '../constants/nfcOperations';
import useLoadedData from '../hooks/useLoadedData';
import useServices from '../hooks/useServices';
import {formatDateTime} from '../utils/dates';

const RESULT_TONES = {ok: 'success', cancelled: 'neutral'};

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
        {entries.map(({id, op, result, at}) => (
          <ListRow
            key={id}
            title={OPERATIONS[op].label}
            caption={formatDateTime(at)}
            trailing={
              <StatusChip
                label={LOG_RESULT_LABELS[result]}
                tone={RESULT_TONES[result] ?? 'error'}
              />
            }
          />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}
