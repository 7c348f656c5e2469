import {waitForPresentation} from './promises';

const GRANTED_PERMISSIONS = ['authorized', 'limited'];

function createContact({name, phone, email, org, title, website}) {
  return {
    // iOS reads givenName and Android reads displayName.
    givenName: name,
    displayName: name,
    company: org ?? '',
    jobTitle: title ?? '',
    // Without a label Android throws and iOS drops the entry.
    phoneNumbers: phone ? [{label: 'mobile', number: phone}] : [],
    emailAddresses: email ? [{label: 'work', email}] : [],
    urlAddresses: website ? [{label: 'homepage', url: website}] : [],
  };
}

/** Opens the system's new-contact form. Resolves to 'opened' or 'denied'. */
export async function addContact({platform, contacts}, data) {
  // Android's form needs no permission, and its request never settles.
  if (platform === 'ios') {
    const permission = await contacts.requestPermission();
    if (!GRANTED_PERMISSIONS.includes(permission)) {
      return 'denied';
    }
  }
  await waitForPresentation(contacts.openContactForm(createContact(data)));
  return 'opened';
}
