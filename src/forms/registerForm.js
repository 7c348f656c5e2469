import {createTextField} from './fields';
import {repairIdentifier, trimText} from './repair';
import {createStartNumberField} from './startNumberField';

// With a space between them, both fit the name of a saved tag.
const MAX_PREFIX_LENGTH = 28;
const MAX_NUMBER_LENGTH = 10;

export const REGISTER_FIELDS = [
  createTextField({
    name: 'namePrefix',
    label: '名称前缀',
    placeholder: '如 客房',
    isOptional: true,
    maxLength: MAX_PREFIX_LENGTH,
    repair: trimText,
  }),
  createStartNumberField({
    name: 'firstNumber',
    defaultValue: '01',
    maxLength: MAX_NUMBER_LENGTH,
  }),
];

/** Returns the repaired `{namePrefix, firstNumber}` of the form's `values`. */
export function getRegisterOptions({namePrefix, firstNumber}) {
  return {
    namePrefix: trimText(namePrefix),
    firstNumber: repairIdentifier(firstNumber),
  };
}
