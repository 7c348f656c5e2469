import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  createWritePlan,
  listProblemItems,
  listWritableItems,
} from '../../batch/writeSetup';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import useBatchStart from '../../hooks/useBatchStart';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useWriteOptions from '../../hooks/useWriteOptions';
import useWritePreview from '../../hooks/useWritePreview';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import FormScrollView from '../base/FormScrollView';
import ListCardItem from '../base/ListCardItem';
import ScreenLayout from '../base/ScreenLayout';
import SectionLabel from '../base/SectionLabel';
import SegmentedControl from '../base/SegmentedControl';
import Sheet from '../overlay/Sheet';
import CorrectionForm from './CorrectionForm';
import PreviewRow from './PreviewRow';
import PreviewSummary from './PreviewSummary';
import WriteOptions from './WriteOptions';

const NO_ROWS = [];
// The visible screen, and two more above and below it.
const WINDOW_SCREEN_COUNT = 5;

const renderScrollView = props => <FormScrollView {...props} />;

/**
 * The items of `source`, the options, and the button that starts the batch. The
 * options come before the rows, of which there can be 1,000.
 *
 * A setup on the same screen passes its parts as `header` and `settings`. While
 * it passes `onIncomplete`, there are no items and the button calls that.
 */
export default function WritePreview({
  source,
  mapping,
  destination,
  isSetupDirty = false,
  header,
  settings,
  onIncomplete,
}) {
  const preview = useWritePreview(
    onIncomplete ? NO_ROWS : source.rows,
    mapping,
  );
  const options = useWriteOptions();
  const [isProblemFilterSelected, setIsProblemsChosen] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const onLeave = useDiscardGuard(
    isSetupDirty || options.isDirty || preview.hasEdits,
  );
  const startBatch = useBatchStart({onLeave});

  const isLoading = preview.progress !== null;
  const items = isLoading ? [] : preview.items;
  const problemItems = listProblemItems(items);
  const writableCount = listWritableItems(items).length;
  const isFiltered = isProblemFilterSelected && problemItems.length > 0;
  const shownItems = isFiltered ? problemItems : items;
  const closeEditor = () => setEditedItem(null);

  async function startWriting({newPassword, ...planOptions}) {
    // The items of the previous input stay on screen until the new ones are ready.
    if (preview.isCurrent) {
      await startBatch(createWritePlan(items, destination, planOptions), {
        newPassword,
      });
    }
  }

  const listHeading =
    problemItems.length > 0 ? (
      <SegmentedControl
        label="显示"
        options={[
          {value: false, label: `全部 ${items.length}`},
          {value: true, label: `有问题 ${problemItems.length}`},
        ]}
        value={isFiltered}
        onChange={setIsProblemsChosen}
      />
    ) : (
      <SectionLabel>{`全部 ${items.length} 个，点一行可以修改或跳过`}</SectionLabel>
    );

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        <>
          {/* Below a setup, the summary can be out of view. */}
          {header && problemItems.length > 0 && (
            <AppText
              variant="caption"
              color="warning"
              align="center">{`${problemItems.length} 行有问题，不会写入`}</AppText>
          )}
          <AppButton
            label={
              writableCount > 0 ? `开始写入 ${writableCount} 个` : '开始写入'
            }
            icon="nfc-variant"
            isLoading={isLoading}
            isDisabled={!onIncomplete && writableCount === 0}
            onPress={onIncomplete ?? (() => options.submit(startWriting))}
          />
        </>
      }>
      <FlatList
        data={shownItems}
        windowSize={WINDOW_SCREEN_COUNT}
        renderScrollComponent={renderScrollView}
        // Android would detach a focused input that scrolls out of view.
        removeClippedSubviews={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <PreviewSummary preview={preview} />
            <WriteOptions options={options} preview={preview} />
            {settings}
            {items.length > 0 && listHeading}
          </View>
        }
        renderItem={({item, index}) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === shownItems.length - 1}>
            <PreviewRow item={item} onPress={() => setEditedItem(item)} />
          </ListCardItem>
        )}
      />
      <Sheet
        isVisible={Boolean(editedItem)}
        isBackdropClosing={false}
        onClose={closeEditor}>
        <CorrectionForm
          key={editedItem?.key}
          item={editedItem}
          source={source}
          mapping={mapping}
          onCancel={closeEditor}
          onSubmit={edit => {
            closeEditor();
            preview.editItem(editedItem, edit);
          }}
        />
      </Sheet>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // The rows scroll all the way to the footer.
  list: {marginBottom: -SCREEN_PADDING},
  content: {paddingBottom: GAP},
  header: {gap: GAP, marginBottom: GAP},
});
