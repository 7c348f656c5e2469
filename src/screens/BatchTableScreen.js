import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {TABLE_TEXT_FIELD} from '../batch/writeSetup';
import AppCard from '../components/base/AppCard';
import ScreenLayout from '../components/base/ScreenLayout';
import TaskProgress from '../components/base/TaskProgress';
import TableInput from '../components/writeSetup/TableInput';
import TableMapping from '../components/writeSetup/TableMapping';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useFieldsForm from '../hooks/useFieldsForm';
import useTableReader from '../hooks/useTableReader';
import useTableSetup from '../hooks/useTableSetup';

export default function BatchTableScreen() {
  const setup = useTableSetup();
  const [isChoosing, setIsChoosing] = useState(true);
  const reader = useTableReader(input => {
    setup.setTable(input);
    setIsChoosing(false);
  });
  const textForm = useFieldsForm([TABLE_TEXT_FIELD]);
  const isDirty = textForm.formState.isDirty || Boolean(setup.table);
  // Under the preview, only the start of the batch removes this screen.
  useDiscardGuard(useIsFocused() && isDirty);

  function showInput(isShown) {
    reader.clearFailure();
    setIsChoosing(isShown);
  }

  if (reader.progress !== undefined) {
    return (
      <ScreenLayout>
        <AppCard>
          <TaskProgress label="正在读取表格" fraction={reader.progress} />
        </AppCard>
      </ScreenLayout>
    );
  }
  return isChoosing ? (
    <TableInput
      reader={reader}
      textForm={textForm}
      onCancel={setup.table && (() => showInput(false))}
    />
  ) : (
    <TableMapping
      setup={setup}
      reader={reader}
      onChangeTable={() => showInput(true)}
    />
  );
}
