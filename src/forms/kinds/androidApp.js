import {isPackageName} from '../../ndef/kinds/androidApp';
import {createTextField, VERBATIM} from '../fields';
import {repairIdentifier} from '../repair';

function validatePackageName(packageName) {
  if (!isPackageName(packageName)) {
    return '包名由字母开头的几段组成，用点分隔，如 com.tencent.mm';
  }
}

export default {
  fields: [
    createTextField({
      ...VERBATIM,
      name: 'packageName',
      label: '应用包名',
      placeholder: '如 com.tencent.mm',
      keyboardType: 'ascii-capable',
      maxLength: 255,
      repair: repairIdentifier,
      sampleValues: ['a', 'com.example'],
      validateFormat: validatePackageName,
      getHint: () =>
        '安卓手机会打开这个应用，未安装时前往应用商店。iPhone 会忽略这条记录',
    }),
  ],
};
