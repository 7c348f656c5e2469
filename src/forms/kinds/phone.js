import {
  createExtensionField,
  createPhoneField,
  validateNumberWithoutExtension,
} from '../phoneFields';

export default {
  fields: [
    createPhoneField({
      name: 'number',
      label: '电话号码',
      validateFormat: validateNumberWithoutExtension,
    }),
    createExtensionField({name: 'extension', label: '分机'}),
  ],
};
