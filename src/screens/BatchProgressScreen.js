import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {MODE_LABELS} from '../batch/messages';
import EmptyState from '../components/base/EmptyState';
import LoadState from '../components/base/LoadState';
import BatchProgress from '../components/batch/BatchProgress';
import BatchSheets from '../components/batch/BatchSheets';
import InspectionReport from '../components/batch/InspectionReport';
import useBatch from '../hooks/useBatch';
import useBatchRunner from '../hooks/useBatchRunner';

/** With `shouldStart` in its params, the batch runs as soon as the screen opens. */
export default function BatchProgressScreen({navigation, route}) {
  const loaded = useBatch();
  const runner = useBatchRunner();
  const {batch, notice, activeUid} = loaded;
  const shouldStart = Boolean(route.params?.shouldStart);
  const isReportShown =
    batch?.mode === 'inspect' && !runner.isRunning && !shouldStart;
  const title = isReportShown ? '巡检结果' : MODE_LABELS[batch?.mode]?.title;

  const startBatch = useEffectEvent(() => {
    runner.resume();
    navigation.setParams({shouldStart: false});
  });

  useEffect(() => {
    if (shouldStart) {
      startBatch();
    }
  }, [shouldStart]);

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);

  if (batch === undefined) {
    return <LoadState {...loaded} />;
  }
  if (batch === null) {
    return <EmptyState icon="check-bold" tone="success" title="这一批已结束" />;
  }
  return (
    <>
      {isReportShown ? (
        <InspectionReport batch={batch} onResume={runner.resume} />
      ) : (
        <BatchProgress
          batch={batch}
          notice={notice}
          activeUid={activeUid}
          runner={runner}
        />
      )}
      <BatchSheets runner={runner} />
    </>
  );
}
