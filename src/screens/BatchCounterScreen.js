import {useCallback} from 'react';
import {createTemplateFromRecords} from '../batch/writeSetup';
import LoadState from '../components/base/LoadState';
import {groupDrafts} from '../components/composer/draftEntries';
import CounterSetup from '../components/writeSetup/CounterSetup';
import useLoadedData from '../hooks/useLoadedData';
import useServices from '../hooks/useServices';

function omitDraftFields({kind, data, rawTnf, rawType, rawId, rawPayload}) {
  return {kind, data, rawTnf, rawType, rawId, rawPayload};
}

async function loadDraftTemplates(storage) {
  return groupDrafts(await storage.drafts.list())
    .filter(({draft}) => draft.isSelected)
    .map(({formKind, drafts}) =>
      createTemplateFromRecords(formKind, drafts.map(omitDraftFields)),
    );
}

/** With `shouldUseDrafts` in its params, it starts from a copy of the selected drafts. */
export default function BatchCounterScreen({route}) {
  const {storage} = useServices();
  const shouldUseDrafts = route.params?.shouldUseDrafts;
  const loaded = useLoadedData(
    useCallback(
      async () => (shouldUseDrafts ? loadDraftTemplates(storage) : []),
      [shouldUseDrafts, storage],
    ),
  );
  return loaded.data ? (
    <CounterSetup initialTemplates={loaded.data} />
  ) : (
    <LoadState {...loaded} />
  );
}
