import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

/** Resolves with true if the app can read all contacts or, on iOS, those that the owner selected. */
async function requestPermission() {
  const { granted } = await requestPermissionsAsync();
  return granted;
}

/** Returns the distinct numbers as they are written. No other field of a contact is read. */
async function listPhoneNumbers() {
  const contacts = await Contact.getAllDetails([ContactField.PHONES]);
  const numbers = contacts.flatMap(({ phones }) => phones ?? []).map(({ number }) => number);
  return [...new Set(numbers.filter(Boolean))];
}

export const addressBook = { requestPermission, listPhoneNumbers };
