import AppText from '../base/AppText';
import Row from '../base/Row';
import ChoiceChip from '../overlay/ChoiceChip';

/** Chooses among the sheets of a workbook, if it has several. */
export default function WorksheetRow({sheetNames = [], sheetName, onSelect}) {
  if (sheetNames.length < 2) {
    return null;
  }
  return (
    <Row justify="space-between" isWrapping>
      <AppText>工作表</AppText>
      <ChoiceChip
        subject="工作表"
        label={sheetName ?? '换一张'}
        choices={sheetNames.map(name => ({
          icon: 'table',
          color: 'green',
          title: name,
          isChecked: name === sheetName,
          onPress: () => onSelect(name),
        }))}
      />
    </Row>
  );
}
