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
      const entries = [
        ...contact.phoneNumbers,
        ...contact.emailAddresses,
        ...contact.postalAddresses,
      ];
      const isLabelMissing = entries.some(entry => !entry.label);
      if (device.settings.platform === 'android' && isLabelMissing) {
        throw new Error('A phone number or address has no label.');
      }
      // iOS sets a note only with the com.apple.developer.contacts.notes entitlement.
      const note =
        device.settings.platform === 'ios' ? undefined : contact.note;
      device.recordEvent('contactForm', {contact: {...contact, note}});
      return null;
    },
  };
}
