import {createTextField} from './fields';
import {repairIdentifier} from './repair';

/** Returns the field of a series' first number. `validateDigits` adds the caller's own rule. */
export function createStartNumberField({validateDigits, ...properties}) {
  return createTextField({
    label: '起始编号',
    keyboardType: 'number-pad',
    repair: repairIdentifier,
    validateFormat: text =>
      /^\d+$/.test(text)
        ? validateDigits?.(text)
        : '起始编号只能包含数字，如 1 或 001',
    ...properties,
  });
}
