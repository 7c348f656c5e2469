/** Returns a stand-in for react-native-contacts. */
export function createContacts(device) {
  return {
    async requestPermission() {
      if (device.settings.platform === 'android') {
        // The library never settles after Android's prompt.
        return new Promise(() => {});
      }
      return device.settings.isPermissionDenied ? 'denied' : 'authorized';
    },

    async openContactForm(contact) {
      const entries = [...contact.phoneNumbers, ...contact.emailAddresses];
      const isLabelMissing = entries.some(entry => !entry.label);
      if (device.settings.platform === 'android' && isLabelMissing) {
        throw new Error('A phone number or email address has no label.');
      }
      device.recordEvent('contactForm', {contact});
      return null;
    },
  };
}
