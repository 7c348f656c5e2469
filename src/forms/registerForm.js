import {createTextField} from './fields';
import {repairIdentifier, trimText} from './repair';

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
  createTextField({
    name: 'firstNumber',
    label: '起始编号',
    defaultValue: '01',
    keyboardType: 'number-pad',
    maxLength: MAX_NUMBER_LENGTH,
    repair: repairIdentifier,
    validateFormat: number =>
      /^\d+$/.test(number) ? undefined : '起始编号只能包含数字，如 1 或 001',
  }),
];

/** Returns the repaired `{namePrefix, firstNumber}` of the form's `values`. */
export function getRegisterOptions({namePrefix, firstNumber}) {
  return {
    namePrefix: trimText(namePrefix),
    firstNumber: repairIdentifier(firstNumber),
  };
}
