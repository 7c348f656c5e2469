import SavedTagLoadState from '../components/library/SavedTagLoadState';
import FindingView from '../components/remedy/FindingView';
import useSavedTag from '../hooks/useSavedTag';
import {getInspectionResult} from '../nfc/inspection';

/**
 * The remedies for a saved tag. The params are `{id, tagName, result, scan?}`:
 * the InspectionResult counts only until there is a `scan` to compare.
 */
export default function RemedyScreen({route}) {
  const {id, result, scan} = route.params;
  const loaded = useSavedTag(id);
  const savedTag = loaded.data;
  return savedTag ? (
    <FindingView
      savedTag={savedTag}
      result={scan ? getInspectionResult(scan, savedTag) : result}
      scan={scan}
    />
  ) : (
    <SavedTagLoadState loaded={loaded} />
  );
}
