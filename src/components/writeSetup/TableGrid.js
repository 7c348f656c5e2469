import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../base/AppText';
import {summarizeCell} from './columnChoices';

const SHOWN_ROW_COUNT = 3;
const MAX_CELL_LENGTH = 20;

/** The titles and first rows of `source`. Many columns scroll sideways. */
export default function TableGrid({source: {columns, rows}}) {
  const {colors} = useTheme();
  const cellStyle = [styles.cell, {borderColor: colors.outlineVariant}];
  return (
    <ScrollView horizontal contentContainerStyle={styles.grid}>
      {columns.map(({index, title}) => (
        <View key={index} style={styles.column}>
          <View style={[cellStyle, {backgroundColor: colors.surfaceVariant}]}>
            <AppText variant="labelBold" numberOfLines={1}>
              {title}
            </AppText>
          </View>
          {rows.slice(0, SHOWN_ROW_COUNT).map(({rowNumber, cells}) => (
            <View key={rowNumber} style={cellStyle}>
              <AppText variant="caption" color="onSurface" numberOfLines={1}>
                {summarizeCell(cells[index], MAX_CELL_LENGTH) || '—'}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {flexGrow: 1},
  column: {flexGrow: 1},
  cell: {paddingHorizontal: 8, paddingVertical: 7, borderBottomWidth: 1},
});
