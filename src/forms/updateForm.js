import {VERBATIM} from './fields';
import {
  SCOPE_FIELD,
  createCurrentPasswordFields,
  createNewPasswordFields,
} from './passwordForms';

const isMethod = method => values => values.method === method;

// What the user types here is used exactly; the record's own field repairs the result.
const createInput = properties => ({
  ...VERBATIM,
  type: 'text',
  defaultValue: '',
  ...properties,
});

export const METHOD_FIELD = {
  name: 'method',
  label: '怎么改',
  type: 'choice',
  defaultValue: 'replace',
  options: [
    {value: 'replace', label: '查找替换'},
    {value: 'assign', label: '改其中一项'},
    {value: 'password', label: '只改密码'},
  ],
};

export const CONTENT_FIELDS = [
  createInput({
    name: 'search',
    label: '查找',
    placeholder: '如旧的网址',
    isVisible: isMethod('replace'),
  }),
  createInput({
    name: 'replacement',
    label: '替换为',
    placeholder: '留空则删去',
    isVisible: isMethod('replace'),
  }),
  createInput({name: 'value', label: '改成', isVisible: isMethod('assign')}),
  {
    name: 'passwordAction',
    label: '标签密码',
    type: 'choice',
    defaultValue: 'set',
    options: [
      {value: 'set', label: '设置或更换'},
      {value: 'remove', label: '移除'},
    ],
    isVisible: isMethod('password'),
  },
];

function getPasswordAction({method, passwordAction, isPasswordChanged}) {
  if (method === 'password') {
    return passwordAction;
  }
  return isPasswordChanged ? 'set' : 'keep';
}

/** Returns the password fields for tags of which some, or none, are protected. */
export function createUpdatePasswordFields(hasProtectedTags) {
  const isSetting = values => getPasswordAction(values) === 'set';
  return [
    ...createCurrentPasswordFields({
      name: 'current',
      label: '标签当前的密码',
      isVisible: () => hasProtectedTags,
    }),
    {
      name: 'isPasswordChanged',
      label: hasProtectedTags ? '同时更换密码' : '同时设置密码',
      type: 'switch',
      defaultValue: false,
      isVisible: ({method}) => method !== 'password',
    },
    ...createNewPasswordFields({
      name: 'new',
      label: '新密码',
      isVisible: isSetting,
    }),
    {
      ...SCOPE_FIELD,
      defaultValue: '',
      options: [{value: '', label: '不变'}, ...SCOPE_FIELD.options],
      isVisible: isSetting,
      getHint: values =>
        SCOPE_FIELD.getHint(values) ?? '原来没有密码的标签按“仅写入”保护。',
    },
  ];
}

/**
 * @param {object} values
 * @param {{kind: string, fieldName: string}} [target] The field that 改其中一项 sets.
 * @returns {import('../batch/updatePlan').UpdateChange}
 */
export function getUpdateChange(values, target) {
  const {method, search, replacement, value, scope} = values;
  return {
    replace: method === 'replace' ? {search, replacement} : undefined,
    assign:
      method === 'assign' && target
        ? {kind: target.kind, fieldName: target.fieldName, value}
        : undefined,
    passwordAction: getPasswordAction(values),
    passwordScope: scope || undefined,
  };
}
