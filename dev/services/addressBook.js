/** Stands in for the phone's contacts, which a browser cannot read. */
export const sampleAddressBook = {
  requestPermission: async () => true,
  listPhoneNumbers: async () => ['+1 202 555 0114', '(202) 555-0188', '+52 55 5555 0123'],
};
