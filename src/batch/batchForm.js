import {
  MAX_BATCH_SIZE,
  createCounterValues,
  findInvalidValue,
  parseValueList,
} from '.';
import {hasPlaceholder} from '../forms';
import {truncateText} from '../utils/text';
import {VERBATIM, createTextField} from '../forms/fields';
import {SCOPE_FIELD, createNewPasswordFields} from '../forms/passwordForms';
import {repairIdentifier} from '../forms/repair';

const MAX_START_LENGTH = 20;
const MAX_LIST_LENGTH = 200000;

const isCounter = ({source}) => source === 'counter';
const isPasswordEnabled = ({hasPassword}) => hasPassword;

function validateStart(records, start) {
  if (!/^\d+$/.test(start)) {
    return '起始编号只能包含数字，如 1 或 001';
  }
  if (findInvalidValue({records, values: [start]})) {
    return '换成编号后内容不完整，请改用“粘贴列表”';
  }
}

function validateCount(text) {
  const count = Number(text);
  if (!/^\d+$/.test(text) || count < 1 || count > MAX_BATCH_SIZE) {
    return `数量需要是 1–${MAX_BATCH_SIZE} 的整数`;
  }
}

function validateList(records, text) {
  const {values, duplicateValue} = parseValueList(text);
  if (values.length < 1 || values.length > MAX_BATCH_SIZE) {
    return `列表需要 1–${MAX_BATCH_SIZE} 行，目前 ${values.length} 行`;
  }
  if (duplicateValue) {
    return `“${truncateText(duplicateValue, 20)}”出现了不止一次`;
  }
  const invalid = findInvalidValue({records, values});
  if (invalid) {
    return `第 ${values.indexOf(invalid.value) + 1} 项：${invalid.message}`;
  }
}

/** Returns the fields that say which values fill the placeholders of `records`. */
export function createValueFields(records) {
  const isNumbered = hasPlaceholder(records);
  const numberProperties = {
    keyboardType: 'number-pad',
    repair: repairIdentifier,
  };
  return [
    {
      name: 'source',
      label: '每个标签的 {n} 换成',
      type: 'choice',
      defaultValue: 'counter',
      options: [
        {value: 'counter', label: '自动编号'},
        {value: 'list', label: '粘贴列表'},
      ],
      isVisible: () => isNumbered,
    },
    createTextField({
      ...numberProperties,
      name: 'start',
      label: '起始编号',
      defaultValue: '1',
      maxLength: MAX_START_LENGTH,
      isVisible: values => isNumbered && isCounter(values),
      validateFormat: start => validateStart(records, start),
    }),
    createTextField({
      ...numberProperties,
      name: 'count',
      label: '标签数量',
      placeholder: `最多 ${MAX_BATCH_SIZE} 个`,
      isVisible: isCounter,
      validateFormat: validateCount,
    }),
    createTextField({
      ...VERBATIM,
      name: 'list',
      label: '列表',
      type: 'multiline',
      placeholder: '每行一项，对应一个标签',
      maxLength: MAX_LIST_LENGTH,
      isVisible: values => !isCounter(values),
      validateFormat: text => validateList(records, text),
    }),
  ];
}

export const OPTION_FIELDS = [
  {
    name: 'hasPassword',
    label: '同时设置密码',
    type: 'switch',
    defaultValue: false,
  },
  ...createNewPasswordFields({isVisible: isPasswordEnabled}),
  {...SCOPE_FIELD, defaultValue: 'writesOnly', isVisible: isPasswordEnabled},
  {
    name: 'shouldSaveTags',
    label: '把每个标签加入“已保存”',
    type: 'switch',
    defaultValue: false,
  },
];

/** Returns the plan for form `values` whose value fields are valid. */
export function createBatchPlan(records, values) {
  return {
    records,
    values: isCounter(values)
      ? createCounterValues({
          start: repairIdentifier(values.start),
          count: Number(repairIdentifier(values.count)),
        })
      : parseValueList(values.list).values,
    passwordScope: values.hasPassword ? values.scope : null,
    shouldSaveTags: values.shouldSaveTags,
  };
}
