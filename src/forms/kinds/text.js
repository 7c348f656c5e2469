import {DEFAULT_LANGUAGE} from '../../ndef/kinds/text';
import {createTextField} from '../fields';

export default {
  fields: [
    createTextField({
      name: 'text',
      label: '文本',
      type: 'multiline',
      placeholder: '如 欢迎光临，请碰一碰点单',
      maxLength: 2000,
    }),
  ],
  completeData: data => ({...data, lang: DEFAULT_LANGUAGE}),
};
