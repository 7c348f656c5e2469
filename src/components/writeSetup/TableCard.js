import {StyleSheet} from 'react-native';
import {isTableFileName} from '../../batch/writeSetup';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import Row from '../base/Row';
import HeaderSwitch from './HeaderSwitch';
import TableGrid from './TableGrid';
import WorksheetRow from './WorksheetRow';

function getTableName(file) {
  if (!file) {
    return '粘贴的表格';
  }
  return isTableFileName(file.name) ? file.name : '表格文件';
}

/** The table of `setup`, from useTableSetup, as it was read. */
export default function TableCard({setup, onSelectSheet, onChangeTable}) {
  const {table, file, source, hasHeader} = setup;
  return (
    <AppCard contentStyle={styles.card}>
      <Row>
        <AppText variant="title" numberOfLines={2} style={styles.title}>
          {`${getTableName(file)} · ${source.rows.length} 行`}
        </AppText>
        <AppButton
          variant="link"
          label="更换"
          accessibilityLabel="更换表格"
          onPress={onChangeTable}
          style={styles.link}
        />
      </Row>
      <WorksheetRow
        sheetNames={table.sheetNames}
        sheetName={table.sheetName}
        onSelect={onSelectSheet}
      />
      <TableGrid source={source} />
      <HeaderSwitch
        table={table}
        hasHeader={hasHeader}
        onChange={setup.setHasHeader}
      />
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingVertical: 8},
  title: {flex: 1},
  link: {marginRight: -8},
});
