import {StyleSheet, View} from 'react-native';
import {isRowIncluded} from '../../batch/updatePlan';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import {getKnownScope} from '../../nfc/inspection';
import AppText from '../base/AppText';
import TextDifference from './TextDifference';

const hasWarning = row => Boolean(row.problem) || row.droppedLabels.length > 0;

/** Returns `rows` with those that need attention first, and the unchanged ones last. */
export function sortUpdateRows(rows) {
  return [
    ...rows.filter(hasWarning),
    ...rows.filter(row => row.isChanged && !hasWarning(row)),
    ...rows.filter(row => !row.isChanged),
  ];
}

export function describeUpdateCounts(rows) {
  const problemCount = rows.filter(({problem}) => problem).length;
  const unchangedCount = rows.filter(({isChanged}) => !isChanged).length;
  return [
    `${rows.filter(isRowIncluded).length} 个会改变`,
    problemCount > 0 && `${problemCount} 个改不了`,
    unchangedCount > 0 && `${unchangedCount} 个没有匹配`,
  ]
    .filter(Boolean)
    .join('，');
}

function describePasswordChange(passwordAction, savedTag) {
  if (passwordAction === 'set') {
    return getKnownScope(savedTag) ? '更换标签密码' : '设置标签密码';
  }
  return passwordAction === 'remove' && '移除标签密码';
}

/** What an update does to one tag. `row` is an UpdateRow of src/batch/updatePlan.js. */
export default function UpdateRow({row, passwordAction}) {
  const {savedTag, differences, droppedLabels, isChanged, problem} = row;
  const passwordChange =
    isRowIncluded(row) && describePasswordChange(passwordAction, savedTag);
  return (
    <View style={styles.row}>
      <AppText variant="title" numberOfLines={1}>
        {savedTag.name}
      </AppText>
      {differences.map((difference, index) => (
        <TextDifference key={index} {...difference} />
      ))}
      {passwordChange && <AppText variant="caption">{passwordChange}</AppText>}
      {!isChanged && <AppText variant="caption">不会改动</AppText>}
      {droppedLabels.length > 0 && (
        <AppText variant="caption" color="warning">
          {`会丢掉${droppedLabels.join('、')}`}
        </AppText>
      )}
      {problem && (
        <AppText variant="caption" color="error">
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP},
});
