import { Contact } from 'expo-contacts';

import { addressBook } from '../../src/services/device/addressBook';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { PHONES: 'phones' },
}));

test('only phone numbers are read, and each is listed once', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { phones: [{ number: '555 0114' }, { label: 'work' }] },
    { phones: [{ number: '555 0114' }, { number: '555 0188' }] },
    { phones: null },
  ]);

  expect(await addressBook.listPhoneNumbers()).toEqual(['555 0114', '555 0188']);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['phones']);
});
