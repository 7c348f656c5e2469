import {createTextField, VERBATIM} from '../fields';
import {repairGroupedDigits, repairIdentifier, trimText} from '../repair';

// At four bytes a character, this stays within Bluetooth's 248-byte name.
const MAX_NAME_LENGTH = 60;

function repairMac(text) {
  const digits = repairGroupedDigits(text).replace(/:/g, '').toUpperCase();
  return /^[\dA-F]{12}$/.test(digits)
    ? digits.match(/../g).join(':')
    : repairIdentifier(text);
}

function validateMac(mac) {
  if (!/^[\dA-F]{2}(:[\dA-F]{2}){5}$/.test(mac)) {
    return '蓝牙地址需要 6 组两位的 0–9 或 A–F，如 00:1A:7D:DA:71:13';
  }
}

export default {
  fields: [
    createTextField({
      ...VERBATIM,
      name: 'mac',
      label: '蓝牙地址',
      placeholder: '如 00:1A:7D:DA:71:13',
      keyboardType: 'ascii-capable',
      autoCapitalize: 'characters',
      repair: repairMac,
      sampleValues: ['1', '01', '001', '0001', '000000000001'],
      validateFormat: validateMac,
    }),
    createTextField({
      name: 'deviceName',
      label: '设备名称',
      isOptional: true,
      maxLength: MAX_NAME_LENGTH,
      repair: trimText,
    }),
  ],
};
