import {createTextField} from '../fields';
import {createPhoneField} from '../phoneFields';

export default {
  fields: [
    createPhoneField({name: 'number', label: '收信号码'}),
    createTextField({
      name: 'body',
      label: '短信内容',
      type: 'multiline',
      isOptional: true,
      maxLength: 500,
    }),
  ],
  completeData: data => ({body: '', ...data}),
};
