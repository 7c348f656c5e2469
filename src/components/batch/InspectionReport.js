import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {createInspectionReport, listReportedTags} from '../../batch/report';
import {ROUTES} from '../../constants/routes';
import {GAP} from '../../constants/theme';
import useDialog from '../../hooks/useDialog';
import useSelectedTags from '../../hooks/useSelectedTags';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import useTagExport from '../../hooks/useTagExport';
import {formatRelativeDate} from '../../utils/dates';
import AppIcon from '../base/AppIcon';
import AppIconButton from '../base/AppIconButton';
import ButtonPair from '../base/ButtonPair';
import ListCardItem from '../base/ListCardItem';
import ListRow from '../base/ListRow';
import LoadState from '../base/LoadState';
import ScreenLayout from '../base/ScreenLayout';
import SectionLabel from '../base/SectionLabel';
import TaskProgress from '../base/TaskProgress';
import HeaderAction from '../header/HeaderAction';
import BatchSummary from './BatchSummary';
import {describeFinding} from './describeItem';
import InspectionCounts from './InspectionCounts';

function createEndDialog(missingCount) {
  return {
    title: `还有 ${missingCount} 个没扫到`,
    description: '记下来的话，它们会在“已保存”里标为没扫到，方便之后处理。',
    buttons: [
      {label: '记为没扫到', value: {isInspectionFinal: true}},
      {
        label: '这次不检查它们',
        value: {isInspectionFinal: false},
        variant: 'tonal',
      },
      {label: '取消'},
    ],
  };
}

/** Returns `rows` with what ListCardItem needs to draw them as one card. */
function groupRows(rows) {
  return rows.map((row, index) => ({
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

/** The results of a paused or complete inspection. Each leads to its remedy. */
export default function InspectionReport({batch, onResume}) {
  const navigation = useNavigation();
  const {batches} = useServices();
  const showDialog = useDialog();
  const runWrite = useStorageWrite();
  const {exportTags, progress} = useTagExport();
  const [areIntactShown, setAreIntactShown] = useState(false);
  const selection = useMemo(
    () => ({ids: batch.items.map(item => item.savedTagId)}),
    [batch],
  );
  const loaded = useSelectedTags(selection);

  if (!loaded.data) {
    return <LoadState {...loaded} />;
  }

  const report = createInspectionReport(batch, loaded.data);
  const {intactItems, anomalousItems, missingItems, unknownItems} = report;
  const findings = [...anomalousItems, ...missingItems, ...unknownItems];
  const lastContactAt = batch.items
    .map(item => item.finishedAt ?? '')
    .sort()
    .at(-1);

  async function endInspection() {
    const options =
      missingItems.length > 0
        ? await showDialog(createEndDialog(missingItems.length))
        : {};
    if (options) {
      await runWrite(() => batches.end(options).then(navigation.goBack));
    }
  }

  function openFinding({
    index,
    savedTagId,
    name,
    result,
    snapshot,
    tagProblem,
  }) {
    const scan = snapshot && {snapshot, problem: tagProblem};
    if (result === 'unknown') {
      navigation.navigate(ROUTES.unknownTag, {itemIndex: index, scan});
    } else {
      const params = {id: savedTagId, tagName: name, result, scan};
      navigation.navigate(ROUTES.remedy, params);
    }
  }

  const findingRows = findings.map(item => ({
    ...describeFinding(item),
    key: String(item.index),
    onPress: () => openFinding(item),
  }));
  const intactHeading = {
    key: 'intact',
    icon: 'check',
    color: 'success',
    title: `${intactItems.length} 个正常`,
    trailing: <AppIcon name={areIntactShown ? 'chevron-up' : 'chevron-down'} />,
    onPress: () => setAreIntactShown(!areIntactShown),
  };
  const intactRows = intactItems.map(({index, name, note}) => ({
    key: String(index),
    title: name,
    caption: note,
  }));
  const entries = [
    ...groupRows(findingRows),
    ...groupRows(
      intactItems.length > 0
        ? [intactHeading, ...(areIntactShown ? intactRows : [])]
        : [],
    ),
  ];

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        <ButtonPair
          secondary={{label: '继续巡检', onPress: onResume}}
          primary={{label: '完成', onPress: endInspection}}
        />
      }>
      <HeaderAction>
        <AppIconButton
          label="导出表格"
          icon="export-variant"
          color="onSurface"
          onPress={() => exportTags(listReportedTags(report, loaded.data))}
        />
      </HeaderAction>
      {progress && <TaskProgress {...progress} />}
      <FlatList
        data={entries}
        keyExtractor={({row}) => row.key}
        showsVerticalScrollIndicator={false}
        windowSize={3}
        ListHeaderComponent={
          <View style={styles.header}>
            <InspectionCounts
              title={batch.title || '所选的标签'}
              caption={lastContactAt ? formatRelativeDate(lastContactAt) : ''}
              report={report}
            />
            <BatchSummary batch={batch} isFinal />
            {findings.length > 0 && <SectionLabel>需要处理</SectionLabel>}
          </View>
        }
        renderItem={({
          item: {
            row: {key, ...rowProps},
            isFirst,
            isLast,
          },
        }) => (
          <View style={isLast && styles.lastRow}>
            <ListCardItem isFirst={isFirst} isLast={isLast}>
              <ListRow {...rowProps} numberOfLines={2} />
            </ListCardItem>
          </View>
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {gap: GAP, marginBottom: GAP},
  lastRow: {marginBottom: GAP},
});
