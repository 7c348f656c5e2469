import {useMemo, useState} from 'react';
import {
  createTableSource,
  suggestGroupName,
  suggestMapping,
} from '../batch/writeSetup';

const getHeaderKey = ({columns}) =>
  JSON.stringify(columns.map(({header}) => header));

/**
 * Holds a table and how its rows become tags. Until the user changes them, the
 * `mapping` and the group follow what the table suggests.
 */
export default function useTableSetup() {
  const [input, setInput] = useState({});
  const [editedMapping, setMapping] = useState(null);
  const [destinationChanges, setDestinationChanges] = useState({});
  const {table, file, hasHeader} = input;

  const source = useMemo(
    () => table && createTableSource(table, hasHeader),
    [table, hasHeader],
  );
  const suggestedMapping = useMemo(
    () => source && suggestMapping(source),
    [source],
  );
  const groupName = suggestGroupName({fileName: file?.name, ...table});

  /** A corrected copy of the table keeps the user's mapping. */
  function setTable(newInput) {
    const hasNewHeader = newInput.table.hasHeader;
    const newSource = createTableSource(newInput.table, hasNewHeader);
    if (source && getHeaderKey(source) !== getHeaderKey(newSource)) {
      setMapping(null);
    }
    setInput({...newInput, hasHeader: hasNewHeader});
  }

  return {
    ...input,
    source,
    mapping: editedMapping ?? suggestedMapping,
    destination: {
      shouldSave: true,
      group: {name: groupName},
      ...destinationChanges,
    },
    setTable,
    setHasHeader: value => setInput({...input, hasHeader: value}),
    setMapping,
    updateDestination: changes =>
      setDestinationChanges({...destinationChanges, ...changes}),
  };
}
