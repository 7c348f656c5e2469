import LoadState from '../components/base/LoadState';
import BatchProgress from '../components/batch/BatchProgress';
import BatchSetup from '../components/batch/BatchSetup';
import useBatchWriter from '../hooks/useBatchWriter';
import useLoadedData from '../hooks/useLoadedData';
import useServices from '../hooks/useServices';
import useStorageWrite from '../hooks/useStorageWrite';

/** Setup and progress share a route, so the password never enters navigation state. */
export default function BatchScreen({route}) {
  const repository = useServices().storage.batch;
  const loaded = useLoadedData(repository.get);
  const writer = useBatchWriter(loaded.reload);
  const runWrite = useStorageWrite();
  const batch = loaded.data;

  const startBatch = (plan, password) =>
    runWrite(async () => {
      await repository.start(plan);
      await loaded.reload();
      writer.resume({password});
    });

  if (batch === undefined) {
    return <LoadState {...loaded} />;
  }
  return batch ? (
    <BatchProgress batch={batch} writer={writer} onChange={loaded.reload} />
  ) : (
    <BatchSetup records={route.params.records} onStart={startBatch} />
  );
}
