import AppButton from '../base/AppButton';
import ListRow from '../base/ListRow';
import {describeItem} from './describeItem';

/** `action` is `{label, onPress}`. */
export default function BatchItemRow({batch, item, action}) {
  const row = describeItem(batch, item);
  return (
    <ListRow
      {...row}
      numberOfLines={2}
      trailing={
        action && (
          <AppButton
            variant="link"
            accessibilityLabel={`${action.label}：${row.title}`}
            {...action}
          />
        )
      }
    />
  );
}
