import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import ListRow from '../base/ListRow';

/**
 * A HelpRow or a TagUse of src/constants. Without `hasReader`, only a row that
 * leads to another topic is a button.
 */
export default function HelpRow({row, hasReader = true}) {
  const navigation = useNavigation();
  const {icon, color, title, caption} = row;
  const {topicId, formKind, routeName, params} = row;

  function openTarget() {
    if (topicId) {
      navigation.push(ROUTES.helpTopic, {topicId});
    } else if (formKind) {
      navigation.navigate(ROUTES.recordEditor, {formKind, title});
    } else {
      navigation.navigate(routeName, params);
    }
  }

  const hasTarget = topicId || (hasReader && (formKind || routeName));
  return (
    <ListRow
      icon={icon}
      color={color}
      title={title}
      caption={caption}
      onPress={hasTarget ? openTarget : undefined}
    />
  );
}
