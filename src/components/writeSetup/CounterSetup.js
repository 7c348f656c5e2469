import {showErrorToast} from '../../actions/toast';
import {usesPlaceholder} from '../../batch/writeSetup';
import useCounterSetup from '../../hooks/useCounterSetup';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import ListCard from '../base/ListCard';
import Notice from '../base/Notice';
import FormFields from '../form/FormFields';
import CounterContent from './CounterContent';
import HeaderSwitch from './HeaderSwitch';
import PlaceholderColumnRow from './PlaceholderColumnRow';
import SaveSection from './SaveSection';
import WritePreview from './WritePreview';

/** The setup of a numbered batch, above its preview. */
export default function CounterSetup({initialTemplates}) {
  const setup = useCounterSetup(initialTemplates);
  const {table, source, mapping, destination, listError} = setup;
  const {templates} = mapping;

  function showErrors() {
    const message = templates.length === 0 ? '请先添加一条记录' : listError;
    return message ? showErrorToast(message) : setup.showFormErrors();
  }

  const header = (
    <>
      <CounterContent templates={templates} onChange={setup.setTemplates} />
      <AppCard>
        <FormFields control={setup.control} fields={setup.fields} />
        {table && (
          <HeaderSwitch
            table={table}
            hasHeader={setup.hasHeader}
            onChange={hasHeader => setup.updateList({hasHeader})}
          />
        )}
        {templates.length > 0 && !usesPlaceholder(templates) && (
          <AppText variant="caption">
            {'每个标签的内容都相同。想让它们各不相同，请在记录里插入 {n}。'}
          </AppText>
        )}
      </AppCard>
      {source.columns.length > 1 && (
        <ListCard>
          <PlaceholderColumnRow
            source={source}
            columnIndex={mapping.placeholderColumnIndex}
            onChange={index =>
              setup.updateList({placeholderColumnIndex: index})
            }
          />
        </ListCard>
      )}
      {listError && <Notice tone="error" text={listError} />}
    </>
  );

  return (
    <WritePreview
      source={source}
      mapping={mapping}
      destination={destination}
      isSetupDirty={setup.isDirty}
      header={header}
      settings={
        <SaveSection
          details={mapping.details}
          destination={destination}
          onChangeDetails={setup.setDetails}
          onChangeDestination={setup.updateDestination}
        />
      }
      onIncomplete={setup.isComplete ? undefined : showErrors}
    />
  );
}
