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
import Sheet from '../overlay/Sheet';
import ContentSection from './ContentSection';
import RecordEditorForm from './RecordEditorForm';
import RemoveRecordButton from './RemoveRecordButton';
import {summarizeRecord} from './describePreviewItem';

/** The records of a numbered batch. Each of `templates` has its `records`. */
export default function CounterContent({templates, onChange}) {
  // A template, or `{formKind}` for a new one.
  const [editedTemplate, setEditedTemplate] = useState(null);
  const closeEditor = () => setEditedTemplate(null);

  function saveRecords(records) {
    const template = createTemplateFromRecords(
      editedTemplate.formKind,
      records,
    );
    closeEditor();
    onChange(
      editedTemplate.records
        ? replaceTemplate(templates, editedTemplate, template)
        : addTemplate(templates, template),
    );
  }

  function renderTemplate(template, index) {
    const {label, icon, color} = RECORD_FORM_TILES[template.formKind];
    const [record] = template.records;
    const openEditor = () => setEditedTemplate(template);
    return (
      <Row key={index} gap={0} style={styles.row}>
        <ListRow
          icon={icon}
          color={color}
          title={label}
          caption={summarizeRecord(record)}
          numberOfLines={3}
          trailing={null}
          onPress={canEditRecord(record) ? openEditor : undefined}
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
      onAdd={formKind => setEditedTemplate({formKind})}>
      {templates.length > 0 ? (
        <ListCard>{templates.map(renderTemplate)}</ListCard>
      ) : (
        <Notice
          tone="primary"
          text="先添加网址、Wi-Fi 或名片。内容里的 {n} 会换成每个标签的编号，如 example.com/t/{n}。"
        />
      )}
      <Sheet
        isVisible={Boolean(editedTemplate)}
        isBackdropClosing={false}
        onClose={closeEditor}>
        <RecordEditorForm
          formKind={editedTemplate?.formKind}
          records={editedTemplate?.records}
          onSubmit={saveRecords}
          onCancel={closeEditor}
        />
      </Sheet>
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  row: {paddingRight: 4},
  content: {flex: 1, paddingRight: 0},
});
