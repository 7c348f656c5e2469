import {TABLE_TEXT_FIELD, createTableSource} from '../../batch/writeSetup';
import {MAX_ROW_COUNT, parsePastedTable} from '../../table';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Notice from '../base/Notice';
import ScreenLayout from '../base/ScreenLayout';
import SectionLabel from '../base/SectionLabel';
import FormFields from '../form/FormFields';
import HeaderAction from '../header/HeaderAction';
import TableGrid from './TableGrid';
import WorksheetRow from './WorksheetRow';

const EXAMPLE_TEXT =
  '名称\t网址\n1 号桌\texample.com/t/1\n2 号桌\texample.com/t/2';
const EXAMPLE_SOURCE = createTableSource(parsePastedTable(EXAMPLE_TEXT), true);

/** The inputs for a table. With `onCancel`, the user can keep the current one. */
export default function TableInput({reader, textForm, onCancel}) {
  const {failure} = reader;
  const readTypedText = textForm.handleSubmit(({text}) =>
    reader.readText(text),
  );
  return (
    <ScreenLayout
      // A new failure is shown from the top.
      key={failure?.message}
      footer={
        textForm.formState.isDirty && (
          <AppButton label="读取这些内容" onPress={readTypedText} />
        )
      }>
      {onCancel && (
        <HeaderAction>
          <AppButton variant="link" label="不换了" onPress={onCancel} />
        </HeaderAction>
      )}
      {failure && <Notice tone="error" text={failure.message} />}
      {failure?.sheetNames?.length > 1 && (
        <AppCard>
          <WorksheetRow
            sheetNames={failure.sheetNames}
            onSelect={sheetName => reader.readFile(failure.file, sheetName)}
          />
        </AppCard>
      )}
      <ListCard>
        <ListRow
          icon="clipboard-text-outline"
          title="粘贴表格"
          caption="先在 Excel 或 WPS 里复制单元格"
          onPress={reader.readClipboard}
        />
        <ListRow
          icon="file-table-outline"
          color="green"
          title="选择文件"
          caption=".xlsx 或 CSV 文件"
          onPress={reader.pickFile}
        />
      </ListCard>
      <SectionLabel>或者直接输入</SectionLabel>
      <AppCard>
        <FormFields control={textForm.control} fields={[TABLE_TEXT_FIELD]} />
      </AppCard>
      <SectionLabel>表格像这样就可以</SectionLabel>
      <AppCard>
        <TableGrid source={EXAMPLE_SOURCE} />
        <AppText variant="caption">
          {`每行一个标签，最多 ${MAX_ROW_COUNT} 行。网址、名片、Wi-Fi 和小程序链接都能自动认出。`}
        </AppText>
      </AppCard>
    </ScreenLayout>
  );
}
