import {foldText, formatSerialNumber} from '../utils/text';
import {createTextField} from './fields';
import {repairIdentifier, trimText} from './repair';
import {createStartNumberField} from './startNumberField';

// With a space between them, both fit the name of a saved tag.
const MAX_PREFIX_LENGTH = 28;
const MAX_NUMBER_LENGTH = 10;
const DEFAULT_FIRST_NUMBER = '01';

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
    placeholder: '不填则自动接着编号',
    isOptional: true,
    maxLength: MAX_NUMBER_LENGTH,
  }),
];

/** Returns `{name, digits}` for each of `names` that is `namePrefix` and a number, in ascending order. */
function listNumberedNames(names, namePrefix) {
  const prefix = foldText(namePrefix);
  return names
    .filter(name => foldText(name).startsWith(prefix))
    .map(name => ({name, digits: foldText(name).slice(prefix.length).trim()}))
    .filter(
      ({digits}) => /^\d+$/.test(digits) && digits.length <= MAX_NUMBER_LENGTH,
    )
    .sort((left, right) => left.digits - right.digits);
}

/**
 * Returns the repaired `{namePrefix, firstNumber}` of the form's `values`. Without
 * a typed number, the series continues after its highest among `existingNames`.
 */
export function getRegisterOptions(values, existingNames) {
  const namePrefix = trimText(values.namePrefix);
  const lastName = listNumberedNames(existingNames, namePrefix).at(-1);
  const nextNumber = lastName
    ? formatSerialNumber(lastName.digits, 1)
    : DEFAULT_FIRST_NUMBER;
  return {
    namePrefix,
    firstNumber: repairIdentifier(values.firstNumber) || nextNumber,
  };
}

/** Returns the first of `existingNames` whose number the series would reach, if any. */
export function findRepeatedName({namePrefix, firstNumber}, existingNames) {
  return listNumberedNames(existingNames, namePrefix).find(
    ({digits}) => Number(digits) >= Number(firstNumber),
  )?.name;
}
