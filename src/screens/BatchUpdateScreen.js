import LoadState from '../components/base/LoadState';
import UpdateForm from '../components/batch/UpdateForm';
import useSelectedTags from '../hooks/useSelectedTags';

/** `route.params.selection` is a TagSelection. */
export default function BatchUpdateScreen({route}) {
  const {selection} = route.params;
  const loaded = useSelectedTags(selection);
  return loaded.data ? (
    <UpdateForm selection={selection} savedTags={loaded.data} />
  ) : (
    <LoadState {...loaded} />
  );
}
