// The stored forms of text that searching and sorting compare. A change to
// either needs a migration that computes the columns again.
import {getRecordSearchText} from '../constants/recordKinds';
import {maskWifiPasswords} from '../ndef';
import {foldText} from '../utils/text';

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_UNITS = {十: 10, 百: 100};
const NUMBER_PATTERN = /\d+|[零一二三四五六七八九十百]+/g;

/** Returns the searchable values of `records`, which exclude Wi-Fi passwords. */
export function getContentText(records) {
  return records.map(getRecordSearchText).join('\n');
}

/** As `foldText`, and without spaces. Line breaks stay, so that no match spans two values. */
export function foldSearchText(text) {
  return foldText(text).replace(/[^\S\n]+/g, '');
}

/** Returns the text that a search matches. A backup entry supplies its `contentText`. */
export function getSearchText({
  name,
  note,
  records,
  contentText = getContentText(records),
}) {
  return foldSearchText(maskWifiPasswords(`${name}\n${note}\n${contentText}`));
}

function parseChineseNumber(text) {
  let total = 0;
  let pendingValue = 0;
  for (const character of text) {
    const unit = CHINESE_UNITS[character];
    if (unit) {
      total += (pendingValue || 1) * unit;
      pendingValue = 0;
    } else {
      pendingValue = pendingValue * 10 + CHINESE_DIGITS.indexOf(character);
    }
  }
  return total + pendingValue;
}

/**
 * Returns a key whose binary order is the natural order of names: 2 before 10,
 * and 二 before 三. Each number is prefixed with its digit count.
 */
export function getSortKey(name) {
  return foldText(name)
    .replace(NUMBER_PATTERN, number => {
      const digits = /\d/.test(number)
        ? number.replace(/^0+/, '')
        : String(parseChineseNumber(number));
      return String(digits.length).padStart(2, '0') + digits;
    })
    .replace(/\s/g, '');
}
