import {translateContactLabel} from '../constants/recordFields';
import {getContactEmails, getContactPhones} from '../ndef/numberedFields';
import {joinExtension} from '../ndef/phoneNumber';
import {waitForPresentation} from './promises';

const GRANTED_PERMISSION_STATUSES = ['authorized', 'limited'];
const MAINLAND_MOBILE_NUMBER = /^(?:\+?86)?1[3-9]\d{9}$/;

/**
 * Without a label Android throws and iOS drops the entry. The library maps its
 * English labels to the system's own, except on iOS, which knows only 'mobile'
 * and shows any other label as written.
 */
function getLibraryLabel(label, platform) {
  if (platform === 'ios' && label !== 'mobile') {
    return translateContactLabel(label) || '其他';
  }
  return label === 'fax' ? 'work fax' : label || 'other';
}

function createPhoneEntry({number, label, extension}, platform) {
  const defaultLabel = MAINLAND_MOBILE_NUMBER.test(number) ? 'mobile' : '';
  return {
    label: getLibraryLabel(label || defaultLabel, platform),
    number: joinExtension(number, extension),
  };
}

function createAddressEntry(address) {
  return {
    label: '地址',
    street: address,
    formattedAddress: address,
    city: '',
    state: '',
    region: '',
    postCode: '',
    country: '',
  };
}

function createContact(data, platform) {
  const {name, org, title, website, address, wechat, note} = data;
  return {
    // iOS reads givenName and Android reads displayName.
    givenName: name,
    displayName: name,
    company: org ?? '',
    jobTitle: title ?? '',
    phoneNumbers: getContactPhones(data).map(phone =>
      createPhoneEntry(phone, platform),
    ),
    emailAddresses: getContactEmails(data).map(email => ({
      label: getLibraryLabel(email.label, platform),
      email: email.address,
    })),
    urlAddresses: website ? [{label: '网站', url: website}] : [],
    postalAddresses: address ? [createAddressEntry(address)] : [],
    imAddresses: wechat ? [{service: '微信', username: wechat}] : [],
    // On iOS a note needs an entitlement from Apple, so the library skips it.
    ...(note && {note}),
  };
}

/** Opens the system's new-contact form. Resolves to 'opened' or 'denied'. */
export async function addContact({platform, contacts}, data) {
  // Android's form needs no permission, and its request never settles.
  if (platform === 'ios') {
    const permission = await contacts.requestPermission();
    if (!GRANTED_PERMISSION_STATUSES.includes(permission)) {
      return 'denied';
    }
  }
  await waitForPresentation(
    contacts.openContactForm(createContact(data, platform)),
  );
  return 'opened';
}
