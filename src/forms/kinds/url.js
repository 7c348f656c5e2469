import {createUrlField} from '../urlField';

export default {
  fields: [
    createUrlField({
      name: 'url',
      label: '网址',
      placeholder: '如 example.com/menu',
    }),
  ],
};
