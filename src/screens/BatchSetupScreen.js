import {fillRecords} from '../batch';
import BatchSetup from '../components/batch/BatchSetup';

function createWritePlan({records, values, passwordScope, shouldSaveTags}) {
  return {
    mode: 'write',
    options: {
      shouldSave: shouldSaveTags,
      passwordAction: passwordScope ? 'set' : 'keep',
    },
    items: values.map(value => ({
      name: value.slice(0, 40),
      records: fillRecords(records, value),
      passwordScope,
    })),
  };
}

export default function BatchSetupScreen({route}) {
  return (
    <BatchSetup records={route.params.records} createPlan={createWritePlan} />
  );
}
