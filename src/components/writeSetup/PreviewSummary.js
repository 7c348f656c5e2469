import {summarizeItems} from '../../batch/writeSetup';
import AppCard from '../base/AppCard';
import Notice from '../base/Notice';
import TaskProgress from '../base/TaskProgress';

/** The progress of `preview`, from useWritePreview, and then its summary. */
export default function PreviewSummary({preview: {items, progress}}) {
  if (progress !== null) {
    return (
      <AppCard>
        <TaskProgress label="正在检查" fraction={progress} />
      </AppCard>
    );
  }
  return items.length > 0 && <Notice {...summarizeItems(items)} />;
}
