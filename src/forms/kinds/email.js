import {createEmailField} from '../emailField';
import {createTextField} from '../fields';

export default {
  fields: [
    createEmailField({name: 'to', label: '收件邮箱'}),
    createTextField({
      name: 'subject',
      label: '主题',
      isOptional: true,
      maxLength: 200,
    }),
    createTextField({
      name: 'body',
      label: '正文',
      type: 'multiline',
      isOptional: true,
      maxLength: 2000,
    }),
  ],
};
