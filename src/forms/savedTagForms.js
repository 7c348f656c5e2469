import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../constants/savedTagLimits';
import {foldText} from '../utils/text';
import {createTextField} from './fields';
import {trimText} from './repair';

export const NAME_FIELD = createTextField({
  name: 'name',
  label: '名称',
  isOptional: true,
  maxLength: MAX_NAME_LENGTH,
  repair: trimText,
  getHint: () => '留空时，名称会跟着内容变化',
});

export const NOTE_FIELD = createTextField({
  name: 'note',
  label: '备注',
  type: 'multiline',
  placeholder: '如 靠窗，贴在桌角右下',
  isOptional: true,
  maxLength: MAX_NOTE_LENGTH,
  repair: trimText,
});

/** Returns the field for a group's name, which must differ from `existingNames`. */
export function createGroupNameField(existingNames = []) {
  return createTextField({
    name: 'name',
    label: '分组名称',
    placeholder: '如 门店餐桌',
    maxLength: MAX_NAME_LENGTH,
    isAutoFocused: true,
    repair: trimText,
    validateFormat: name =>
      existingNames.map(foldText).includes(foldText(name))
        ? '已经有同名的分组，请换一个名称'
        : undefined,
  });
}
