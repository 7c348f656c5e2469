import {RECORD_KINDS} from '../constants/recordKinds';
import {
  RECORD_FORMS,
  canEditRecord,
  editRecord,
  getEditValues,
  getFieldLabel,
  isFieldVisible,
  isTextField,
  validateEditValues,
} from '../forms';
import {getRequiredByteCount} from '../ndef';
import {containsPlaceholder} from '../ndef/placeholder';
import {NTAG_CAPACITIES, getWriteLimit} from '../nfc';
import {
  getCommonGroupName,
  getSavedTagFields,
  selectOneSavedTagPerUid,
} from './plans';

/**
 * What an update does to each tag. It holds no tag password.
 *
 * @typedef {object} UpdateChange
 * @property {{search: string, replacement: string}} [replace]
 * @property {{kind: string, fieldName: string, value: string}} [assign]
 * @property {'keep' | 'set' | 'remove'} passwordAction
 * @property {'wholeTag' | 'writesOnly'} [passwordScope] For 'set'. Without it each tag
 *   keeps its scope, and an unprotected one gets 'writesOnly'.
 *
 * @typedef {object} UpdateRow
 * @property {import('../storage/savedTagRows').SavedTag} savedTag
 * @property {import('../ndef').TagRecord[]} records The new content.
 * @property {{oldText: string, newText: string, label: string, isSecret: boolean}[]} differences
 * @property {string[]} droppedLabels What the edited records lose.
 * @property {boolean} isChanged Whether the change applies to this tag.
 * @property {string} [problem] Why the tag is excluded, in the user's words.
 *
 * @typedef {{kind: string, fieldName: string, label: string, isSecret: boolean}} AssignableField
 */

function listTextFields(record) {
  if (!canEditRecord(record)) {
    return [];
  }
  const values = getEditValues(record);
  return RECORD_FORMS[record.kind].fields
    .filter(field => isTextField(field) && isFieldVisible(field, values))
    .map(field => ({field, text: values[field.name]}));
}

/** @returns {AssignableField[]} The fields that an update can set, a Wi-Fi password first. */
export function listAssignableFields(savedTags) {
  const choices = new Map();
  for (const record of savedTags.flatMap(({records}) => records)) {
    const {kind} = record;
    const kindLabel = RECORD_KINDS[kind].label;
    for (const {field, text} of listTextFields(record)) {
      // A field that is added on demand is offered only if some tag has it.
      if (text !== '' || !field.section) {
        const fieldLabel = getFieldLabel(field);
        choices.set(`${kind}.${field.name}`, {
          kind,
          fieldName: field.name,
          label:
            fieldLabel === kindLabel ? kindLabel : `${kindLabel} ${fieldLabel}`,
          isSecret: field.type === 'secret',
        });
      }
    }
  }
  return [...choices.values()].sort(
    (left, right) => right.isSecret - left.isSecret,
  );
}

function getNewText({replace, assign}, kind, {field, text}) {
  if (
    assign?.value &&
    assign.kind === kind &&
    assign.fieldName === field.name
  ) {
    return assign.value;
  }
  if (!replace?.search) {
    return text;
  }
  // The user cannot see a Wi-Fi password, so only the whole of it matches.
  const isMatchAllowed = field.type !== 'secret' || text === replace.search;
  return isMatchAllowed
    ? text.split(replace.search).join(replace.replacement)
    : text;
}

/** An update has no row order, so nothing could fill a placeholder. */
function validateChange({replace, assign}) {
  if (containsPlaceholder(assign?.value ?? replace?.replacement)) {
    return '批量更新不会把 {n} 换成编号。要保留各自的编号，请用“查找替换”只改相同的部分';
  }
}

function changeRecord(record, change) {
  const fields = listTextFields(record);
  const values = Object.fromEntries(
    fields
      .map(entry => [
        entry.field.name,
        getNewText(change, record.kind, entry),
        entry.text,
      ])
      .filter(([, newText, oldText]) => newText !== oldText),
  );
  if (Object.keys(values).length === 0) {
    return {record, differences: [], droppedLabels: []};
  }
  const edit = editRecord(record, values);
  const newValues = getEditValues(edit.record);
  const differences = fields
    .filter(({field, text}) => newValues[field.name] !== text)
    .map(({field, text}) => ({
      label: getFieldLabel(field),
      oldText: text,
      newText: newValues[field.name],
      isSecret: field.type === 'secret',
    }));
  const error = validateEditValues(record, values, {isLiteral: true});
  return {
    ...edit,
    differences,
    invalidMessage: validateChange(change) ?? error?.message,
  };
}

/** Version 1 saved the compatible chips as 'ultralight'; the contact identifies them. */
function canHavePassword({tagType, chipName, capacityBytes}) {
  const isUnidentified = tagType === 'ultralight' && !chipName;
  return NTAG_CAPACITIES.some(chip =>
    isUnidentified
      ? capacityBytes >= chip.availableByteCount
      : chip.tagType === tagType,
  );
}

function findProblem(savedTag, {records, isContentChanged, passwordAction}) {
  const availableByteCount = getWriteLimit(savedTag);
  const requiredByteCount = getRequiredByteCount(records);
  if (!savedTag.writable && (isContentChanged || !savedTag.passwordScope)) {
    return '已锁定，无法修改';
  }
  if (isContentChanged && requiredByteCount > availableByteCount) {
    return `装不下：需要 ${requiredByteCount}，可用 ${availableByteCount}（字节）`;
  }
  if (passwordAction !== 'keep' && !canHavePassword(savedTag)) {
    return '这种芯片不支持设置或移除密码';
  }
}

/**
 * @param {import('../storage/savedTagRows').SavedTag[]} savedTags
 * @param {UpdateChange} change
 * @returns {UpdateRow[]} One for each of `savedTags`.
 */
export function previewUpdate(savedTags, change) {
  const {passwordAction} = change;
  const addressableSavedTags = new Set(selectOneSavedTagPerUid(savedTags));

  return savedTags.map(savedTag => {
    const edits = savedTag.records.map(record => changeRecord(record, change));
    const records = edits.map(({record}) => record);
    const differences = edits.flatMap(edit => edit.differences);
    const invalidMessage = edits.map(edit => edit.invalidMessage).find(Boolean);
    const isContentChanged = differences.length > 0 || Boolean(invalidMessage);
    const isChanged =
      isContentChanged ||
      passwordAction === 'set' ||
      (passwordAction === 'remove' && savedTag.passwordScope !== null);
    const row = {
      savedTag,
      records,
      differences,
      droppedLabels: edits.flatMap(edit => edit.droppedLabels),
      isChanged,
    };
    if (!isChanged) {
      return row;
    }
    if (!addressableSavedTags.has(savedTag)) {
      const problem = savedTag.uid
        ? '这个标签保存了不止一份，会按另一份更新'
        : '没有序列号，批量更新认不出它';
      return {...row, problem};
    }
    const problem =
      invalidMessage ??
      findProblem(savedTag, {records, isContentChanged, passwordAction});
    return {...row, problem};
  });
}

export function isRowIncluded({isChanged, problem}) {
  return isChanged && !problem;
}

function getNewScope({passwordAction, passwordScope}, savedTag) {
  if (passwordAction === 'set') {
    return passwordScope ?? savedTag.passwordScope ?? 'writesOnly';
  }
  return passwordAction === 'keep' ? savedTag.passwordScope : null;
}

/** @returns {import('./model').BatchPlan} */
export function createUpdatePlan(savedTags, change) {
  const {passwordAction, passwordScope} = change;
  const isScopeKept = passwordAction !== 'remove' && !passwordScope;
  const rows = previewUpdate(savedTags, change);
  const excludedNames = rows
    .filter(({problem}) => problem)
    .map(({savedTag}) => savedTag.name);
  return {
    mode: 'update',
    title: getCommonGroupName(savedTags) ?? '',
    options: {passwordAction, isScopeKept, excludedNames},
    items: rows.filter(isRowIncluded).map(({savedTag, records}) => ({
      ...getSavedTagFields(savedTag),
      savedRecords: savedTag.records,
      records,
      passwordScope: getNewScope(change, savedTag),
    })),
  };
}
