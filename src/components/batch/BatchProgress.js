import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet} from 'react-native';
import useConfirmation from '../../hooks/useConfirmation';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';
import ButtonPair from '../base/ButtonPair';
import ScreenLayout from '../base/ScreenLayout';
import BatchSheet from './BatchSheet';
import BatchStatusCard from './BatchStatusCard';
import BatchTagRow from './BatchTagRow';

/** Unfinished tags first, then the most recent. */
function compareTags(left, right) {
  return (
    Number(left.isFinished) - Number(right.isFinished) ||
    right.valueIndex - left.valueIndex
  );
}

export default function BatchProgress({batch, writer, onChange}) {
  const navigation = useNavigation();
  const repository = useServices().storage.batch;
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();
  const remainingCount = batch.plan.values.length - batch.finishedCount;

  async function endBatch() {
    const isConfirmed =
      remainingCount === 0 ||
      (await confirmAction({
        title: '结束这一批？',
        description: `还有 ${remainingCount} 个没写。结束后不能再接着写，已写好的标签不受影响。`,
        confirmLabel: '结束',
        isDestructive: true,
      }));
    if (isConfirmed) {
      runWrite(() => repository.clear().then(navigation.goBack));
    }
  }

  async function releaseTag({uid}) {
    const isConfirmed = await confirmAction({
      title: '放弃这个标签？',
      description:
        '它的编号会交给下一个标签。它上面可能已有这个编号，请不要再使用它。',
      confirmLabel: '放弃',
      isDestructive: true,
    });
    if (isConfirmed) {
      runWrite(() => repository.releaseTag(uid).then(onChange));
    }
  }

  function renderFooter() {
    if (remainingCount === 0) {
      return <AppButton label="完成" onPress={endBatch} />;
    }
    if (writer.isRunning) {
      return (
        <AppButton
          label="暂停"
          variant="neutral"
          isDisabled={!writer.isCancellable}
          onPress={writer.pause}
        />
      );
    }
    return (
      <ButtonPair
        secondary={{label: '结束这一批', onPress: endBatch}}
        primary={{
          label: '继续写入',
          icon: 'nfc-variant',
          onPress: writer.resume,
        }}
      />
    );
  }

  return (
    <ScreenLayout isScrollable={false} footer={renderFooter()}>
      <FlatList
        data={[...batch.tags].sort(compareTags)}
        keyExtractor={({uid}) => uid}
        contentContainerStyle={styles.list}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<BatchStatusCard batch={batch} writer={writer} />}
        renderItem={({item}) => (
          <BatchTagRow
            plan={batch.plan}
            batchTag={item}
            onRelease={writer.isRunning ? undefined : releaseTag}
          />
        )}
      />
      <BatchSheet writer={writer} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
});
