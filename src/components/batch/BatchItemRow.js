import {memo} from 'react';
import ListCardItem from '../base/ListCardItem';
import ListRow from '../base/ListRow';
import {describeItem} from './describeItem';
import PickItemButton from './PickItemButton';

/**
 * `isActive` says that its tag is in the field. With `canPick`, the row has a
 * button that makes its item the next one.
 */
function BatchItemRow({
  mode,
  options,
  item,
  isActive,
  isFirst,
  isLast,
  canPick,
}) {
  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        {...describeItem({mode, options}, item, {isActive})}
        numberOfLines={2}
        trailing={canPick && <PickItemButton item={item} />}
      />
    </ListCardItem>
  );
}

// The screen renders at each step of a contact, on the thread that sends the commands.
export default memo(BatchItemRow);
