import {useNavigation} from '@react-navigation/native';
import {showErrorToast} from '../../actions/toast';
import {
  addTemplate,
  createSampleRecords,
  findDelimiterHint,
  findSplitNameHint,
  listUsedColumns,
  omitSecretDetails,
  omitUnsavedNote,
  removeTemplate,
  replaceTemplate,
  suggestTemplate,
  usesPlaceholder,
  validateMapping,
  validateRowCount,
} from '../../batch/writeSetup';
import {ROUTES} from '../../constants/routes';
import AppButton from '../base/AppButton';
import ListCard from '../base/ListCard';
import Notice from '../base/Notice';
import ScreenLayout from '../base/ScreenLayout';
import SectionLabel from '../base/SectionLabel';
import ContentSection from './ContentSection';
import PlaceholderColumnRow from './PlaceholderColumnRow';
import SaveSection from './SaveSection';
import TableCard from './TableCard';
import TemplateCard from './TemplateCard';

function describeUnusedColumns(source, mapping) {
  const usedColumns = listUsedColumns(source, mapping);
  const titles = source.columns
    .filter(column => !usedColumns.includes(column))
    .map(({title}) => title);
  return titles.length > 0 && `没有用到的列：${titles.join('、')}`;
}

function MappingSections({setup}) {
  const {source, mapping, destination} = setup;
  const {templates, details} = mapping;
  const unusedColumnsText = describeUnusedColumns(
    source,
    omitUnsavedNote(mapping, destination),
  );
  const updateMapping = changes =>
    setup.setMapping(omitSecretDetails({...mapping, ...changes}, mapping));
  const setTemplates = newTemplates => updateMapping({templates: newTemplates});

  return (
    <>
      <ContentSection
        templates={templates}
        sampleRecords={createSampleRecords(source.rows[0], mapping)}
        onChange={setTemplates}
        onAdd={formKind =>
          setTemplates(
            addTemplate(templates, suggestTemplate(formKind, source)),
          )
        }>
        {templates.map((template, index) => (
          <TemplateCard
            key={`${index}:${template.formKind}`}
            template={template}
            source={source}
            onChange={changed =>
              setTemplates(replaceTemplate(templates, template, changed))
            }
            onRemove={() => setTemplates(removeTemplate(templates, template))}
          />
        ))}
      </ContentSection>
      {usesPlaceholder([...templates, details]) && (
        <ListCard>
          <PlaceholderColumnRow
            source={source}
            columnIndex={mapping.placeholderColumnIndex}
            isOrdinalOffered
            onChange={index => updateMapping({placeholderColumnIndex: index})}
          />
        </ListCard>
      )}
      <SaveSection
        details={details}
        source={source}
        destination={destination}
        onChangeDetails={changed =>
          setup.setMapping({...mapping, details: changed})
        }
        onChangeDestination={setup.updateDestination}
      />
      {unusedColumnsText && <SectionLabel>{unusedColumnsText}</SectionLabel>}
    </>
  );
}

/** The table of `setup`, from useTableSetup, and what each of its columns becomes. */
export default function TableMapping({setup, reader, onChangeTable}) {
  const navigation = useNavigation();
  const {source, mapping, destination} = setup;
  const rowCountError = validateRowCount(source);
  const hint = findDelimiterHint(source) ?? findSplitNameHint(source);

  function openPreview() {
    const message = validateMapping(mapping);
    if (message) {
      showErrorToast(message);
    } else {
      navigation.navigate(ROUTES.batchWritePreview, {
        source,
        mapping: omitUnsavedNote(mapping, destination),
        destination,
      });
    }
  }

  return (
    <ScreenLayout
      footer={
        <AppButton
          label={rowCountError ? '预览' : `预览 ${source.rows.length} 个标签`}
          isDisabled={Boolean(rowCountError)}
          onPress={openPreview}
        />
      }>
      {reader.failure && <Notice tone="error" text={reader.failure.message} />}
      <TableCard
        setup={setup}
        onSelectSheet={sheetName => reader.readFile(setup.file, sheetName)}
        onChangeTable={onChangeTable}
      />
      {hint && <Notice text={hint} />}
      {rowCountError ? (
        <Notice tone="error" text={rowCountError} />
      ) : (
        <MappingSections setup={setup} />
      )}
    </ScreenLayout>
  );
}
