import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  addTemplate,
  createTemplateFromRecords,
  removeTemplate,
  replaceTemplate,
} from '../../batch/writeSetup';
import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {canEditRecord} from '../../forms';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Notice from '../base/Notice';
import Row from '../base/Row';
import ContentSection from './ContentSection';
import RecordEditorSheet from './RecordEditorSheet';
import RemoveRecordButton from './RemoveRecordButton';
import {summarizeRecord} from './describePreviewItem';

/** The records of a numbered batch. Each of `templates` has its `records`. */
export default function CounterContent({templates, onChange}) {
  // `template` is only `{formKind}` for a new record.
  const [editor, setEditor] = useState({revision: 0});
  const openEditor = template =>
    setEditor({template, isOpen: true, revision: editor.revision + 1});

  function saveRecords(records) {
    const {template} = editor;
    const newTemplate = createTemplateFromRecords(template.formKind, records);
    onChange(
      template.records
        ? replaceTemplate(templates, template, newTemplate)
        : addTemplate(templates, newTemplate),
    );
  }

  function renderTemplate(template, index) {
    const {label, icon, color} = RECORD_FORM_TILES[template.formKind];
    const [record] = template.records;
    return (
      <Row key={index} gap={0} style={styles.row}>
        <ListRow
          icon={icon}
          color={color}
          title={label}
          caption={summarizeRecord(record)}
          numberOfLines={3}
          trailing={null}
          onPress={
            canEditRecord(record) ? () => openEditor(template) : undefined
          }
          style={styles.content}
        />
        <RemoveRecordButton
          label={label}
          onPress={() => onChange(removeTemplate(templates, template))}
        />
      </Row>
    );
  }

  return (
    <ContentSection
      templates={templates}
      sampleRecords={templates.map(({records}) => records)}
      onChange={onChange}
      onAdd={formKind => openEditor({formKind})}>
      {templates.length > 0 ? (
        <ListCard>{templates.map(renderTemplate)}</ListCard>
      ) : (
        <Notice
          tone="primary"
          text="先添加网址、Wi-Fi 或名片。内容里的 {n} 会换成每个标签的编号，如 example.com/t/{n}。"
        />
      )}
      {editor.template && (
        <RecordEditorSheet
          key={editor.revision}
          isVisible={editor.isOpen}
          formKind={editor.template.formKind}
          records={editor.template.records}
          onSubmit={saveRecords}
          onClose={() => setEditor({...editor, isOpen: false})}
        />
      )}
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  row: {paddingRight: 4},
  content: {flex: 1, paddingRight: 0},
});
