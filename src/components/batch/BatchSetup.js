import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {getLargestStoredSize} from '../../batch';
import {hasPlaceholder, validateField} from '../../forms';
import {
  OPTION_FIELDS,
  createBatchPlan,
  createValueFields,
} from '../../batch/batchForm';
import useConfirmation from '../../hooks/useConfirmation';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useFieldsForm from '../../hooks/useFieldsForm';
import useBatchStart from '../../hooks/useBatchStart';
import usePasswordFields from '../../hooks/usePasswordFields';
import {NTAG_CAPACITIES} from '../../nfc';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import Notice from '../base/Notice';
import ScreenLayout from '../base/ScreenLayout';
import FormFields from '../form/FormFields';
import BatchPreview from './BatchPreview';

const MAX_NTAG_BYTES = NTAG_CAPACITIES.at(-1).availableBytes;

/** The form for a new batch of `records`. */
export default function BatchSetup({records, createPlan}) {
  const confirmAction = useConfirmation();
  const valueFields = useMemo(() => createValueFields(records), [records]);
  const {fields: optionFields, getPassword} = usePasswordFields(OPTION_FIELDS);
  const {control, formState, handleSubmit} = useFieldsForm([
    ...valueFields,
    ...OPTION_FIELDS,
  ]);
  const onLeave = useDiscardGuard(formState.isDirty);
  const startPlan = useBatchStart({onLeave});

  // Sizing up to 1,000 tags takes longer than a frame, so it waits for a pause.
  const {source, start, count, list, hasPassword} = useWatch({control});
  const previewValues = useDebouncedValue(
    useMemo(() => ({source, start, count, list}), [source, start, count, list]),
  );
  const preview = useMemo(
    () =>
      valueFields.every(field => !validateField(field, previewValues)) && (
        <BatchPreview plan={createBatchPlan(records, previewValues)} />
      ),
    [records, valueFields, previewValues],
  );

  async function startBatch(values) {
    const plan = createBatchPlan(records, values);
    const largestSize = getLargestStoredSize(plan);
    const isConfirmed =
      largestSize <= MAX_NTAG_BYTES ||
      (await confirmAction({
        title: '常见的标签装不下',
        description: `最大的一个需要 ${largestSize} 字节，NTAG216 也只有 ${MAX_NTAG_BYTES} 字节可用。`,
        cancelLabel: '返回修改',
        confirmLabel: '仍要开始',
      }));
    if (isConfirmed) {
      const newPassword = values.hasPassword ? getPassword(values) : undefined;
      startPlan(createPlan(plan), {newPassword});
    }
  }

  return (
    <ScreenLayout
      footer={
        <AppButton
          label="开始写入"
          icon="nfc-variant"
          onPress={handleSubmit(startBatch)}
        />
      }>
      {!hasPlaceholder(records) && (
        <Notice
          tone="primary"
          text="每个标签的内容都相同。想让它们各不相同，请在网址或文本里插入 {n}。"
        />
      )}
      <AppCard>
        <FormFields control={control} fields={valueFields} />
      </AppCard>
      {preview}
      <AppCard>
        <FormFields control={control} fields={optionFields} />
      </AppCard>
      {hasPassword && <Notice text="橙签不保存密码，忘记后无法找回。" />}
    </ScreenLayout>
  );
}
