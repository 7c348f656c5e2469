import {useEffect} from 'react';
import {
  correctRow,
  createCorrectionFields,
  isInvalid,
} from '../../batch/writeSetup';
import useFieldsForm from '../../hooks/useFieldsForm';
import AppButton from '../base/AppButton';
import ButtonPair from '../base/ButtonPair';
import Notice from '../base/Notice';
import FormFields from '../form/FormFields';
import SheetTitle from '../overlay/SheetTitle';

/** The content of a sheet that corrects or skips `item`: `onSubmit({row?, isSkipped})`. */
export default function CorrectionForm({
  item: {row, problem, isSkipped},
  source,
  mapping,
  onSubmit,
  onCancel,
}) {
  const fields = createCorrectionFields(row, source, mapping);
  const {control, handleSubmit, trigger} = useFieldsForm(fields);
  const saveRow = values =>
    onSubmit({row: correctRow(row, mapping, values), isSkipped: false});

  // An invalid row opens with each message beside its cell.
  useEffect(() => {
    trigger();
  }, [trigger]);

  return (
    <>
      <SheetTitle>{`第 ${row.rowNumber} 行`}</SheetTitle>
      {problem && !isInvalid(problem) && <Notice text={problem.message} />}
      <FormFields control={control} fields={fields} />
      {!isSkipped && (
        <AppButton
          variant="link"
          icon="debug-step-over"
          label="跳过这一行"
          onPress={() => onSubmit({isSkipped: true})}
        />
      )}
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: isSkipped ? '恢复这一行' : '确定',
          onPress: handleSubmit(saveRow),
        }}
      />
    </>
  );
}
