import {useCallback} from 'react';
import useLoadedData from '../../hooks/useLoadedData';
import useServices from '../../hooks/useServices';
import Notice from '../base/Notice';

/** Says whether `tag` was saved before, and whether its content has changed. */
export default function RecognitionNotice({snapshot, isUnreadable}) {
  const {savedTags} = useServices().storage;
  const {data, error} = useLoadedData(
    useCallback(
      async () => ({
        snapshot,
        match: (await savedTags.listMatches(snapshot))[0],
      }),
      [savedTags, snapshot],
    ),
  );
  if (error) {
    return <Notice text="没能与已保存的标签比对。" />;
  }
  // The answer for the previous scan stays loaded until this one's arrives.
  if (data?.snapshot !== snapshot || !data.match) {
    return null;
  }
  const {savedTag, isContentEqual} = data.match;
  return isContentEqual && !isUnreadable ? (
    <Notice tone="success" text={`已保存为“${savedTag.name}”，内容没有变化`} />
  ) : (
    <Notice
      icon="alert-outline"
      text={`已保存为“${savedTag.name}”，但内容与保存时不同`}
    />
  );
}
