import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {findDifference, truncateLink, truncateText} from '../../utils/text';
import AppText from '../base/AppText';

const MAX_PREFIX_LENGTH = 16;
const MAX_CHANGE_LENGTH = 40;
const MAX_SUFFIX_LENGTH = 24;

function truncatePrefix(prefix) {
  const characters = Array.from(prefix.replace(/^https:\/\//, ''));
  return characters.length > MAX_PREFIX_LENGTH
    ? `…${characters.slice(-MAX_PREFIX_LENGTH).join('')}`
    : characters.join('');
}

/** One changed field, with the old part struck through beside the new one. */
export default function TextDifference({label, oldText, newText, isSecret}) {
  const {colors} = useTheme();
  if (isSecret) {
    return <AppText variant="caption">{`${label}会换成新的`}</AppText>;
  }
  const {prefix, removed, added, suffix} = findDifference(oldText, newText);
  return (
    <AppText
      variant="caption"
      aria-label={`${label}：${oldText}，改为 ${newText}`}>
      {truncatePrefix(prefix)}
      <AppText
        variant="caption"
        color="error"
        style={[styles.removed, {backgroundColor: colors.errorContainer}]}>
        {truncateText(removed, MAX_CHANGE_LENGTH)}
      </AppText>
      {removed !== '' && added !== '' && ' '}
      <AppText
        variant="caption"
        color="success"
        style={{backgroundColor: colors.successContainer}}>
        {truncateText(added, MAX_CHANGE_LENGTH)}
      </AppText>
      {truncateLink(suffix, MAX_SUFFIX_LENGTH)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  removed: {textDecorationLine: 'line-through'},
});
