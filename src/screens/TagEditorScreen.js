import {groupDrafts} from '../components/composer/draftEntries';
import RecordListEditor from '../components/edit/RecordListEditor';
import SingleRecordEditor from '../components/edit/SingleRecordEditor';
import {ROUTES} from '../constants/routes';
import {canEditRecord} from '../forms';

/**
 * Edits the records of one tag. The params are its EditSource as `source`, and
 * the edited `records` once the list has been changed or added to.
 */
export default function TagEditorScreen({navigation, route}) {
  const {source, records} = route.params;
  const loadedRecords = source.snapshot.records;
  const entries = groupDrafts(loadedRecords);
  const setRecords = newRecords => navigation.setParams({records: newRecords});

  function addRecord(currentRecords) {
    setRecords(currentRecords);
    navigation.navigate(ROUTES.recordTypePicker, {
      editorRoute: ROUTES.tagRecordEditor,
      editorParams: {records: currentRecords},
    });
  }

  if (!records && entries.length === 1 && canEditRecord(loadedRecords[0])) {
    return (
      <SingleRecordEditor
        source={source}
        formKind={entries[0].formKind}
        onAddRecord={addRecord}
      />
    );
  }
  return (
    <RecordListEditor
      source={source}
      records={records ?? loadedRecords}
      onChange={setRecords}
      onAddRecord={addRecord}
    />
  );
}
