import {createPhoneField} from '../fields';

export default {
  fields: [createPhoneField({name: 'number', label: '电话号码'})],
};
