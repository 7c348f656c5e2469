import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../constants/theme';
import {truncateText} from '../../utils/text';
import FilterChip from '../base/FilterChip';

const MAX_LABEL_LENGTH = 10;

/** The chips that narrow the Saved list. `library` is the result of useLibrary. */
export default function ScopeChips({library}) {
  const {summary, groups, filter, setScope} = library;
  if (groups.length === 0 && summary.attentionCount === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      <FilterChip
        label={`全部 ${summary.count}`}
        isSelected={!filter.groupId && !filter.needsAttention}
        onPress={() => setScope({})}
      />
      {summary.attentionCount > 0 && (
        <FilterChip
          label={`需要处理 ${summary.attentionCount}`}
          isSelected={filter.needsAttention}
          onPress={() => setScope({needsAttention: true})}
        />
      )}
      {groups.map(({id, name, tagCount}) => (
        <FilterChip
          key={id}
          label={`${truncateText(name, MAX_LABEL_LENGTH)} ${tagCount}`}
          isSelected={id === filter.groupId}
          onPress={() => setScope({groupId: id})}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the gaps above and below the row.
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -6,
  },
  content: {gap: 8, paddingHorizontal: SCREEN_PADDING},
});
