import {useNavigation} from '@react-navigation/native';
import {getFinding} from '../../constants/remedies';
import {ROUTES} from '../../constants/routes';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';

/** Names the problem `result` of a saved tag, and opens its remedies. `scan` is optional. */
export default function RemedyLink({savedTag, result, scan}) {
  const navigation = useNavigation();
  const {icon, tone, title, advice} = getFinding(savedTag, result, scan);
  const {id, name: tagName} = savedTag;
  return (
    <ListCard>
      <ListRow
        icon={icon}
        color={tone}
        title={title}
        caption={advice}
        onPress={() =>
          navigation.navigate(ROUTES.remedy, {id, tagName, result, scan})
        }
      />
    </ListCard>
  );
}
