import {replacePlaceholder} from '../../ndef/placeholder';
import {createEmailField, validateEmailAddress} from '../emailField';
import {validatePhoneNumber} from '../phoneFields';
import {repairEmailAddress, repairPhoneNumber} from '../repair';

// A handle with a letter or `@` is an email address, complete or not.
function isEmailHandle(handle) {
  return /[a-z@]/i.test(replacePlaceholder(handle, ''));
}

function repairHandle(text) {
  const handle = repairEmailAddress(text);
  return isEmailHandle(handle) ? handle : repairPhoneNumber(handle);
}

function validateHandle(handle) {
  return isEmailHandle(handle)
    ? validateEmailAddress(handle)
    : validatePhoneNumber(handle);
}

export default {
  fields: [
    createEmailField({
      name: 'handle',
      label: '电话号码或邮箱',
      repair: repairHandle,
      validateFormat: validateHandle,
      getHint: () => 'FaceTime 通话只能在 Apple 设备上发起',
    }),
    {name: 'audioOnly', label: '仅语音', type: 'switch', defaultValue: false},
  ],
};
