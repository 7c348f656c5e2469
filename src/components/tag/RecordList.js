import AppCard from '../base/AppCard';
import SectionLabel from '../base/SectionLabel';
import StatusMessage from '../base/StatusMessage';
import RecordCard from './RecordCard';

/** `action` is a link beside the heading, as in SectionLabel. */
export default function RecordList({records, action}) {
  if (records.length === 0) {
    return (
      <AppCard>
        <StatusMessage
          icon="tag-outline"
          title="这是一个空白标签"
          description="上面还没有任何记录"
        />
      </AppCard>
    );
  }
  return (
    <>
      <SectionLabel action={action}>{`${records.length} 条记录`}</SectionLabel>
      {records.map((record, index) => (
        // A new scan reuses the screen, and must not inherit a revealed password.
        <RecordCard key={`${index}:${record.rawPayload}`} record={record} />
      ))}
    </>
  );
}
