import {CONTACT_LABELS} from '../../constants/recordFields';
import {getNumberedName} from '../../ndef/numberedFields';
import {createEmailField} from '../emailField';
import {VERBATIM, createChoiceField, createTextField} from '../fields';
import {
  createExtensionField,
  createPhoneField,
  validateNumberWithoutExtension,
} from '../phoneFields';
import {repairIdentifier, trimText} from '../repair';
import {createUrlField} from '../urlField';

const MAX_PHONE_COUNT = 5;
const MAX_EMAIL_COUNT = 3;
const SHORT_TEXT = {maxLength: 100, repair: trimText};

/** Returns the properties of an optional field that the user adds on demand. */
function describeExtraField(name, label) {
  return {name, label, isOptional: true, section: {name, label}};
}

/** The first field of a series is always shown, and the others on demand. */
function describeNumberedField(baseName, baseLabel, index) {
  const name = getNumberedName(baseName, index);
  return index === 0
    ? {name, label: baseLabel, isOptional: true}
    : {
        ...describeExtraField(name, baseLabel),
        label: `${baseLabel} ${index + 1}`,
      };
}

function createPhoneFields(index) {
  const properties = describeNumberedField('phone', '电话', index);
  const {name} = properties;
  const labelPrefix = index === 0 ? '' : `${properties.label} 的`;
  const isVisible = values => trimText(values[name] ?? '') !== '';
  return [
    createPhoneField({
      ...properties,
      validateFormat: validateNumberWithoutExtension,
    }),
    createChoiceField({
      name: `${name}Label`,
      label: index === 0 ? '电话类型' : `${labelPrefix}类型`,
      defaultValue: '',
      isOptional: true,
      optionValues: ['', 'mobile', 'work', 'home', 'fax'],
      labels: {'': '不限', ...CONTACT_LABELS},
      isVisible,
    }),
    createExtensionField({
      name: `${name}Extension`,
      label: `${labelPrefix}分机`,
      isVisible,
    }),
  ];
}

function createSeries(count, createFields) {
  return Array.from({length: count}, (_, index) => createFields(index)).flat();
}

export default {
  fields: [
    createTextField({
      ...SHORT_TEXT,
      name: 'name',
      label: '姓名',
      autoCapitalize: 'words',
    }),
    ...createSeries(MAX_PHONE_COUNT, createPhoneFields),
    ...createSeries(MAX_EMAIL_COUNT, index =>
      createEmailField(describeNumberedField('email', '邮箱', index)),
    ),
    createTextField({
      ...SHORT_TEXT,
      name: 'org',
      label: '公司',
      isOptional: true,
    }),
    createTextField({...SHORT_TEXT, ...describeExtraField('title', '职位')}),
    createUrlField(describeExtraField('website', '网站')),
    createTextField({
      ...SHORT_TEXT,
      ...describeExtraField('address', '地址'),
      maxLength: 200,
    }),
    createTextField({
      ...VERBATIM,
      ...describeExtraField('wechat', '微信号'),
      maxLength: 40,
      repair: repairIdentifier,
      getHint: () => '有些手机存入通讯录时会漏掉微信号，可以在备注里也写一份',
    }),
    createTextField({
      ...SHORT_TEXT,
      ...describeExtraField('note', '备注'),
      type: 'multiline',
      maxLength: 500,
    }),
  ],
};
