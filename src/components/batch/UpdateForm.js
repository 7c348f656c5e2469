import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {showErrorToast} from '../../actions/toast';
import {getCommonGroupName} from '../../batch';
import {
  createUpdatePlan,
  isRowIncluded,
  listAssignableFields,
  previewUpdate,
} from '../../batch/updatePlan';
import {ROUTES} from '../../constants/routes';
import {isFieldVisible} from '../../forms';
import {
  CONTENT_FIELDS,
  METHOD_FIELD,
  createUpdatePasswordFields,
  getUpdateChange,
} from '../../forms/updateForm';
import useBatchStart from '../../hooks/useBatchStart';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useFieldsForm from '../../hooks/useFieldsForm';
import usePasswordFields from '../../hooks/usePasswordFields';
import {getKnownScope} from '../../nfc/inspection';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Row from '../base/Row';
import ScreenLayout from '../base/ScreenLayout';
import SectionLabel from '../base/SectionLabel';
import SegmentedControl from '../base/SegmentedControl';
import FormFields from '../form/FormFields';
import FieldPicker from './FieldPicker';
import UpdateRow, {describeUpdateCounts, sortUpdateRows} from './UpdateRow';

const PREVIEW_ROW_COUNT = 2;

function describeSelection(savedTags) {
  const tagCount = savedTags.length;
  const protectedCount = savedTags.filter(getKnownScope).length;
  if (protectedCount === 0) {
    return `${tagCount} 个标签`;
  }
  return `${tagCount} 个标签，${protectedCount === tagCount ? '都' : `${protectedCount} 个`}有密码`;
}

/** Sets up an update of `savedTags`, which are those of `selection`. */
export default function UpdateForm({selection, savedTags}) {
  const navigation = useNavigation();
  const {control, formState, handleSubmit, setValue} = useFieldsForm([
    METHOD_FIELD,
    ...CONTENT_FIELDS,
    ...createUpdatePasswordFields(true),
  ]);
  const startBatch = useBatchStart({
    onLeave: useDiscardGuard(formState.isDirty),
  });
  const values = useWatch({control});
  const choices = useMemo(() => listAssignableFields(savedTags), [savedTags]);
  const [targetLabel, setTargetLabel] = useState(null);
  const target = choices.find(({label}) => label === targetLabel) ?? choices[0];
  const change = getUpdateChange(values, target);

  // Editing up to 1,000 tags takes longer than a frame, so it is debounced.
  const previewedJson = useDebouncedValue(JSON.stringify(change));
  const rows = useMemo(
    () => sortUpdateRows(previewUpdate(savedTags, JSON.parse(previewedJson))),
    [savedTags, previewedJson],
  );
  const includedTags = rows.filter(isRowIncluded).map(row => row.savedTag);
  const includedCount = includedTags.length;
  const isPasswordNeeded = (includedCount > 0 ? includedTags : savedTags).some(
    getKnownScope,
  );
  const {fields: passwordFields, getPassword} = usePasswordFields(
    createUpdatePasswordFields(isPasswordNeeded),
  );
  const hasInput = Boolean(
    change.replace?.search ||
    change.assign?.value ||
    change.passwordAction !== 'keep',
  );

  async function startUpdate() {
    const plan = createUpdatePlan(savedTags, change);
    if (plan.items.length === 0) {
      showErrorToast('没有会改变的标签');
      return;
    }
    await startBatch(plan, {
      currentPassword: isPasswordNeeded
        ? getPassword(values, 'current')
        : undefined,
      newPassword:
        change.passwordAction === 'set'
          ? getPassword(values, 'new')
          : undefined,
    });
  }

  return (
    <ScreenLayout
      footer={
        <AppButton
          label={
            includedCount > 0 ? `开始更新 ${includedCount} 个` : '开始更新'
          }
          icon="nfc-variant"
          isDisabled={includedCount === 0}
          onPress={handleSubmit(startUpdate)}
        />
      }>
      <ListCard>
        <ListRow
          icon="folder-outline"
          title={getCommonGroupName(savedTags) ?? '所选的标签'}
          caption={describeSelection(savedTags)}
          numberOfLines={2}
          onPress={() =>
            navigation.push(ROUTES.batchSelection, {mode: 'update'})
          }
        />
      </ListCard>
      <AppCard>
        <SegmentedControl
          label={METHOD_FIELD.label}
          options={METHOD_FIELD.options}
          value={values.method}
          onChange={method => setValue('method', method)}
        />
        {values.method === 'assign' && (
          <FieldPicker
            choices={choices}
            target={target}
            onChange={({label}) => setTargetLabel(label)}
          />
        )}
        <Row gap={10} isWrapping style={styles.contentFields}>
          {CONTENT_FIELDS.filter(field => isFieldVisible(field, values)).map(
            field => (
              <View key={field.name} style={styles.contentField}>
                <FormFields control={control} fields={[field]} />
              </View>
            ),
          )}
        </Row>
      </AppCard>
      {hasInput && (
        <>
          <SectionLabel
            action={{
              label: '全部',
              onPress: () =>
                navigation.navigate(ROUTES.batchUpdatePreview, {
                  selection,
                  change,
                }),
            }}>
            {describeUpdateCounts(rows)}
          </SectionLabel>
          <ListCard>
            {rows.slice(0, PREVIEW_ROW_COUNT).map(row => (
              <UpdateRow
                key={row.savedTag.id}
                row={row}
                passwordAction={change.passwordAction}
              />
            ))}
          </ListCard>
        </>
      )}
      <AppCard>
        <FormFields control={control} fields={passwordFields} />
        <AppText variant="caption">
          标签密码只用于这一批，橙签不会保存。
        </AppText>
      </AppCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  contentFields: {alignItems: 'flex-start'},
  contentField: {flexGrow: 1, flexBasis: 140},
});
