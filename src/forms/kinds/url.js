import {createUrlField} from '../urlField';

export default {
  fields: [
    createUrlField({
      name: 'url',
      label: '网址',
      placeholder: 'example.com/menu',
    }),
  ],
};
