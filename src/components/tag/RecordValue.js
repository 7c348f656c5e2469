import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {getRecordTitle} from '../../constants/recordKinds';
import {resolveLink, splitUrl} from '../../ndef';
import {countCharacters, truncateText} from '../../utils/text';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';

const COLLAPSED_LENGTH = 120;

/** Finds the host of a link without a scheme too, and adds nothing to its text. */
function splitLink(url) {
  const {host, suffix} = splitUrl(resolveLink(url));
  return {
    prefix: url.slice(0, url.length - host.length - suffix.length),
    host,
    suffix,
  };
}

/** The main value of a record. A link's host is emphasised and never truncated. */
export default function RecordValue({record}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const {kind, data} = record;
  if (kind !== 'url' && kind !== 'text') {
    return (
      <AppText variant="title" selectable>
        {getRecordTitle(record)}
      </AppText>
    );
  }

  const {prefix, host, suffix} =
    kind === 'url' ? splitLink(data.url) : {prefix: '', suffix: data.text};
  const isLong = [prefix, suffix].some(
    text => countCharacters(text) > COLLAPSED_LENGTH,
  );
  const collapseText = text =>
    isExpanded ? text : truncateText(text, COLLAPSED_LENGTH);
  return (
    <>
      <AppText
        selectable
        color={host ? 'onSurfaceVariant' : 'onSurface'}
        variant="value">
        {collapseText(prefix)}
        {Boolean(host) && <AppText variant="title">{host}</AppText>}
        {collapseText(suffix)}
      </AppText>
      {isLong && (
        <AppButton
          variant="link"
          label={isExpanded ? '收起' : '展开全部'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', marginLeft: -8, marginBottom: -8},
});
