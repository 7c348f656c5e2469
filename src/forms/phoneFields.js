import {splitCompleteNumber, splitExtension} from '../ndef/phoneNumber';
import {VERBATIM, createTextField} from './fields';
import {repairGroupedDigits, repairPhoneNumber} from './repair';

const MIN_PHONE_LENGTH = 3;
const MAX_PHONE_LENGTH = 20;
const MAX_EXTENSION_LENGTH = 10;

const DIGITS = {
  ...VERBATIM,
  keyboardType: 'phone-pad',
  sampleValues: ['1', '100'],
};

export function validatePhoneNumber(number) {
  const parts = splitCompleteNumber(number);
  if (parts) {
    return `这里只填一个号码，请删去 ${parts.subscriber} 后面的内容`;
  }
  if (!/^\+?\d*$/.test(number)) {
    return '号码只能包含数字，开头可以加 +';
  }
  if (number.length < MIN_PHONE_LENGTH || number.length > MAX_PHONE_LENGTH) {
    return `号码需要 ${MIN_PHONE_LENGTH}–${MAX_PHONE_LENGTH} 个字符，目前 ${number.length} 个`;
  }
}

/** The validation of a number whose form has a field for the extension. */
export function validateNumberWithoutExtension(number) {
  const {extension} = splitExtension(number);
  return extension && extension.length <= MAX_EXTENSION_LENGTH
    ? `这里只填一个号码。如果 ${extension} 是分机号，请填在“分机”一栏`
    : validatePhoneNumber(number);
}

export function createPhoneField(properties) {
  return createTextField({
    ...DIGITS,
    placeholder: '如 138 0013 8000',
    repair: repairPhoneNumber,
    validateFormat: validatePhoneNumber,
    ...properties,
  });
}

function validateExtension(extension) {
  return /^[\d*#]+$/.test(extension) ? undefined : '分机号只能包含数字、* 和 #';
}

export function createExtensionField(properties) {
  return createTextField({
    ...DIGITS,
    placeholder: '如 802',
    repair: repairGroupedDigits,
    isOptional: true,
    maxLength: MAX_EXTENSION_LENGTH,
    section: {name: 'extension', label: '分机'},
    validateFormat: validateExtension,
    ...properties,
  });
}
