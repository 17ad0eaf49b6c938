import { addressBook } from '../../src/services/device/addressBook';
import { registerExpoModule } from '../support/nativeModules';

class Contact {
  static getAllDetails = jest.fn(async () => []);

  getDetails() {}
}

const contactsModule = registerExpoModule('ExpoContactsNext', {
  Contact,
  requestPermissionsAsync: jest.fn(),
});

test.each([
  [{ status: 'granted', granted: true, accessPrivileges: 'limited' }, true],
  [{ status: 'denied', granted: false, canAskAgain: false }, false],
])('requestPermission converts %j to %s', async (response, expected) => {
  contactsModule.requestPermissionsAsync.mockResolvedValue(response);

  expect(await addressBook.requestPermission()).toBe(expected);
});

test('no field other than the phone numbers is read', async () => {
  await addressBook.listPhoneNumbers();

  expect(Contact.getAllDetails.mock.calls).toEqual([[['phones']]]);
});

test('each phone number is listed once', async () => {
  Contact.getAllDetails.mockResolvedValueOnce([
    { phones: [{ number: '555 0114' }, { label: 'work' }] },
    { phones: [{ number: '555 0114' }, { number: '555 0188' }] },
    { phones: null },
  ]);

  expect(await addressBook.listPhoneNumbers()).toEqual(['555 0114', '555 0188']);
});
