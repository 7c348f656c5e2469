import {createEmailField, createPhoneField, createTextField} from '../fields';
import {trimText} from '../repair';
import {createUrlField} from '../urlField';

const SHORT_TEXT = {maxLength: 100, repair: trimText};

export default {
  fields: [
    createTextField({
      ...SHORT_TEXT,
      name: 'name',
      label: '姓名',
      autoCapitalize: 'words',
    }),
    createPhoneField({name: 'phone', label: '电话', isOptional: true}),
    createEmailField({name: 'email', label: '邮箱', isOptional: true}),
    createTextField({
      ...SHORT_TEXT,
      name: 'org',
      label: '公司',
      isOptional: true,
    }),
    createTextField({
      ...SHORT_TEXT,
      name: 'title',
      label: '职位',
      isOptional: true,
    }),
    createUrlField({name: 'website', label: '网站', isOptional: true}),
  ],
};
