import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import {describeContent} from './describeContent';

/** Which tag a screen is about: its name, content and note. */
export default function SavedTagSummaryCard({savedTag}) {
  const {name, isNameTyped, note} = savedTag;
  const {icon, color, summary} = describeContent(savedTag);
  const caption = [isNameTyped && summary, note].filter(Boolean).join('\n');
  return (
    <ListCard>
      <ListRow
        icon={icon}
        color={color}
        title={name}
        caption={caption}
        numberOfLines={4}
      />
    </ListCard>
  );
}
