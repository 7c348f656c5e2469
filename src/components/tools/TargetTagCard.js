import {formatUid} from '../../constants/tagLabels';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';

/** Names the only tag that a tool accepts. Renders nothing for a tool that takes any. */
export default function TargetTagCard({expectedUid, tagName}) {
  if (!expectedUid && !tagName) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="nfc-variant"
        title={tagName ?? formatUid(expectedUid)}
        caption={expectedUid ? '只对这一个标签生效' : '请确认靠近的是这个标签'}
      />
    </ListCard>
  );
}
