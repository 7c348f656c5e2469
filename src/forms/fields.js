import {countCharacters} from '../utils/text';
import {repairEmailAddress, repairGroupedDigits} from './repair';

const MIN_PHONE_LENGTH = 3;
const MAX_PHONE_LENGTH = 20;
const MAX_EMAIL_LENGTH = 254;

/** Properties of a field whose text the keyboard must not correct or capitalise. */
export const VERBATIM = {autoCapitalize: 'none', isVerbatim: true};

/**
 * Returns a text field that checks presence, then `maxLength` in characters,
 * then `validateFormat(value)`. Other `properties` are copied to the field.
 */
export function createTextField({
  label,
  isOptional = false,
  maxLength = Infinity,
  validateFormat,
  ...properties
}) {
  function validate(value) {
    if (value === '') {
      return isOptional ? undefined : `请输入${label}`;
    }
    const length = countCharacters(value);
    return length > maxLength
      ? `${label}最多 ${maxLength} 个字符，目前 ${length} 个`
      : validateFormat?.(value);
  }
  return {
    type: 'text',
    label: isOptional ? `${label}（选填）` : label,
    defaultValue: '',
    isOptional,
    validate,
    ...properties,
  };
}

export function validatePhoneNumber(number) {
  if (!/^\+?\d*$/.test(number)) {
    return '号码只能包含数字，开头可以加 +';
  }
  if (number.length < MIN_PHONE_LENGTH || number.length > MAX_PHONE_LENGTH) {
    return `号码需要 ${MIN_PHONE_LENGTH}–${MAX_PHONE_LENGTH} 个字符，目前 ${number.length} 个`;
  }
}

export function createPhoneField(properties) {
  return createTextField({
    ...VERBATIM,
    placeholder: '如 138 0013 8000',
    keyboardType: 'phone-pad',
    repair: repairGroupedDigits,
    validateFormat: validatePhoneNumber,
    ...properties,
  });
}

export function validateEmailAddress(address) {
  if (!address.includes('@')) {
    return '邮箱地址需要包含 @';
  }
  if (!/^[^\s@<>:;,、]+@[^\s@<>:;,、]*[^\s@<>:;,、.]$/.test(address)) {
    return '请输入一个完整的邮箱地址，如 name@example.com';
  }
}

export function createEmailField(properties) {
  return createTextField({
    ...VERBATIM,
    placeholder: '如 name@example.com',
    keyboardType: 'email-address',
    maxLength: MAX_EMAIL_LENGTH,
    repair: repairEmailAddress,
    validateFormat: validateEmailAddress,
    ...properties,
  });
}
