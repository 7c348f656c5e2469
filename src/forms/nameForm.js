import {MAX_NAME_LENGTH} from '../storage';
import {createTextField} from './fields';
import {trimText} from './repair';

export const NAME_FIELDS = [
  createTextField({
    name: 'name',
    label: '名称',
    maxLength: MAX_NAME_LENGTH,
    isAutoFocused: true,
    repair: trimText,
  }),
];
