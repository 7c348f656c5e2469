import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import useLoadedData from '../../hooks/useLoadedData';
import useServices from '../../hooks/useServices';
import AppText from '../base/AppText';
import Row from '../base/Row';
import Checkbox from '../form/Checkbox';

/** The number of selected rows, and a checkbox for all the listed tags, loaded or not. */
export default function SelectionSummary({library: {filter}, selection}) {
  const {savedTags} = useServices().storage;
  const {data: listedIds = []} = useLoadedData(
    useCallback(() => savedTags.listIds(filter), [savedTags, filter]),
  );
  const {selectedIds, setSelected} = selection;
  return (
    <Row justify="space-between" style={styles.row}>
      <Checkbox
        label="全选"
        isChecked={
          listedIds.length > 0 && listedIds.every(id => selectedIds.has(id))
        }
        onChange={isChecked => setSelected(listedIds, isChecked)}>
        <AppText>全选</AppText>
      </Checkbox>
      <AppText variant="caption" aria-live="polite">
        {`已选 ${selectedIds.size} 个`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginVertical: -8, marginLeft: -8},
});
