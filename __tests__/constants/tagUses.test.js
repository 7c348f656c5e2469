import {describeCapacity, listFittingUses} from '../../src/constants/tagUses';
import {createRecordsFromForm} from '../../src/forms';
import {encodeMessage, getStoredSize} from '../../src/ndef';

const WRITE_LIMITS = [48, 128, 144, 496, 872];
const SHORT_VALUES = {
  url: {url: 'https://example.com/menu'},
  phone: {number: '13800138000'},
  wifi: {ssid: '小橙咖啡', auth: 'wpa2', password: 'orange2024'},
  contact: {name: '林小橙', phone: '13800138000'},
};
const FULL_CONTACT = {
  ...SHORT_VALUES.contact,
  email: 'xiaocheng.lin@example.com',
  org: '杭州小橙咖啡有限公司',
  title: '店长',
  website: 'https://example.com',
  address: '浙江省杭州市西湖区文三路 100 号',
};

function getRequiredBytes(formKind, values) {
  const records = createRecordsFromForm(formKind, values);
  return getStoredSize(encodeMessage(records).length);
}

test.each(WRITE_LIMITS)(
  'a tag of %i bytes is offered exactly the uses whose short record fits',
  availableByteCount => {
    const expectedKinds = Object.keys(SHORT_VALUES).filter(
      formKind =>
        getRequiredBytes(formKind, SHORT_VALUES[formKind]) <=
        availableByteCount,
    );

    const uses = listFittingUses(availableByteCount);

    expect(uses.map(use => use.formKind)).toEqual(expectedKinds);
  },
);

test.each(WRITE_LIMITS)(
  'a tag of %i bytes is said to hold a contact only if a full one fits',
  availableByteCount => {
    const isFitting =
      getRequiredBytes('contact', FULL_CONTACT) <= availableByteCount;

    expect(describeCapacity(availableByteCount).includes('名片')).toBe(
      isFitting,
    );
  },
);
