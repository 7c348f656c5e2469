import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';

/** Returns what the incomplete lock of a scanned tag still allows, or null. */
function describeLockRisk({snapshot, lockMethod, isConfigLocked}) {
  const {writable, locked, passwordScope} = snapshot;
  if (!writable && !locked) {
    return '它只锁定了一部分，别的工具也许还能改动内容';
  }
  // A tag with a password gets CFGLCK when that password is removed.
  const isConfigOpen =
    lockMethod === 'raw' && !isConfigLocked && !passwordScope;
  return locked && isConfigOpen ? '内容已锁定，但别人还能给它加密码' : null;
}

/** Offers to complete an incomplete lock. `tagName` is that of its saved entry. */
export default function UnfinishedLock({scan, tagName}) {
  const navigation = useNavigation();
  const risk = describeLockRisk(scan);
  if (!risk) {
    return null;
  }
  // The system's lock call is not defined for a tag that is already read-only.
  const canFinish = scan.lockMethod === 'raw';
  const finishLock = () =>
    navigation.navigate(ROUTES.toolWarning, {
      operation: 'lock',
      expectedUid: scan.snapshot.uid,
      tagName,
    });
  return (
    <ListCard>
      <ListRow
        icon="lock-alert-outline"
        color="warning"
        title={canFinish ? '完成锁定' : '橙签无法把它锁完'}
        caption={risk}
        onPress={canFinish ? finishLock : undefined}
      />
    </ListCard>
  );
}
