import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {ITEM_STATUS, countItems, listItems} from '../../batch/model';
import {GAP} from '../../constants/theme';
import useStorageWrite from '../../hooks/useStorageWrite';
import ScreenLayout from '../base/ScreenLayout';
import SectionLabel from '../base/SectionLabel';
import SegmentedControl from '../base/SegmentedControl';
import BatchFooter from './BatchFooter';
import BatchItemRow from './BatchItemRow';
import BatchStatusCard from './BatchStatusCard';

const {PENDING, STARTED, DONE, SKIPPED} = ITEM_STATUS;

function listFinishedItems(batch) {
  // Reversed first, so that items of one millisecond keep their order.
  return listItems(batch, DONE)
    .reverse()
    .sort((left, right) => compareText(right.finishedAt, left.finishedAt));
}

function compareText(left = '', right = '') {
  return Number(left > right) - Number(left < right);
}

// The items under the status card, by the name of the list.
const LISTS = {
  history: batch => [
    ...listItems(batch, STARTED),
    ...listItems(batch, SKIPPED),
    ...listFinishedItems(batch),
  ],
  choices: batch => listItems(batch, PENDING, SKIPPED),
  remaining: batch => [
    ...listItems(batch, STARTED),
    ...listItems(batch, SKIPPED),
    ...listItems(batch, PENDING),
  ],
  finished: listFinishedItems,
};

/** The progress of any mode. `runner` comes from useBatchRunner. */
export default function BatchProgress({batch, notice, activeUid, runner}) {
  const runWrite = useStorageWrite();
  const hasTabs = ['update', 'inspect'].includes(batch.mode);
  const [selectedTab, setSelectedTab] = useState('remaining');
  // The choices close with the next change to the batch: a pick, or a tag.
  const [batchAtChoice, setBatchAtChoice] = useState(null);
  const isChoosing = batchAtChoice === batch;
  const remainingCount = LISTS.remaining(batch).length;
  const tabName = remainingCount > 0 ? selectedTab : 'finished';
  const untabbedName = isChoosing ? 'choices' : 'history';
  const listName = hasTabs ? tabName : untabbedName;
  const items = useMemo(() => LISTS[listName](batch), [listName, batch]);
  // The item of a contact is fixed once the tag has arrived.
  const canChangeOrder =
    batch.mode === 'write' && (!runner.isRunning || runner.isWaiting);

  // It replaces the status card, which fills a small screen.
  const choicesHeader = (
    <SectionLabel
      action={{label: '取消', onPress: () => setBatchAtChoice(null)}}>
      接下来写哪一个？
    </SectionLabel>
  );

  const statusHeader = (
    <View style={styles.statusHeader}>
      <BatchStatusCard
        batch={batch}
        notice={notice}
        runner={runner}
        canChangeOrder={canChangeOrder}
        onSkip={item => runWrite(() => runner.skipItem(item))}
        onChoose={() => setBatchAtChoice(batch)}
      />
      {hasTabs && remainingCount > 0 && (
        <SegmentedControl
          label="标签列表"
          options={[
            {value: 'remaining', label: `还剩 ${remainingCount}`},
            {
              value: 'finished',
              label: `已完成 ${countItems(batch).doneCount}`,
            },
          ]}
          value={listName}
          onChange={setSelectedTab}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      footer={<BatchFooter batch={batch} runner={runner} />}>
      <FlatList
        key={String(isChoosing)}
        data={items}
        keyExtractor={({index}) => String(index)}
        showsVerticalScrollIndicator={false}
        windowSize={3}
        ListHeaderComponent={isChoosing ? choicesHeader : statusHeader}
        ListHeaderComponentStyle={styles.listHeader}
        renderItem={({item, index}) => (
          <BatchItemRow
            mode={batch.mode}
            options={batch.options}
            item={item}
            isActive={item.uid === activeUid}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            canPick={canChangeOrder && item.status !== DONE}
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  statusHeader: {gap: GAP},
  listHeader: {marginBottom: GAP},
});
