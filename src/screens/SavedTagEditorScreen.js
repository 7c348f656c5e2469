import SavedTagForm from '../components/library/SavedTagForm';
import SavedTagLoadState from '../components/library/SavedTagLoadState';
import useSavedTag from '../hooks/useSavedTag';

export default function SavedTagEditorScreen({route}) {
  const loaded = useSavedTag(route.params.id);
  return loaded.data ? (
    <SavedTagForm savedTag={loaded.data} />
  ) : (
    <SavedTagLoadState loaded={loaded} />
  );
}
