import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { loadSession } from '../../src/services/sessionStorage';
import { account } from '../handlers/account';
import { OWNER } from '../handlers/auth';
import {
  fillField,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';

describe('Change password', () => {
  async function submitPasswords(currentPassword) {
    const { user } = await renderScreen('ChangePassword');
    await fillField(user, 'Current password', currentPassword);
    await fillField(user, 'New password', 'battery staple');
    await pressButton(user, 'Save password');
  }

  test('both passwords are sent', async () => {
    const requests = recordRequests('put', '/account/password');

    await submitPasswords(OWNER.password);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(requests).toMatchObject([
      { body: { currentPassword: OWNER.password, newPassword: 'battery staple' } },
    ]);
  });

  test('a wrong current password is reported and the input is kept', async () => {
    await submitPasswords('wrong password');

    expect(await screen.findByText("That isn't right.")).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('battery staple');
  });
});

describe('Delete account', () => {
  async function submitDeletion({ password, dialogButton = 'Delete', services } = {}) {
    account.hasPassword = password !== undefined;
    const result = await renderScreen('DeleteAccount', { services });
    if (account.hasPassword) {
      await fillField(result.user, 'Current password', password);
    }
    await pressButton(result.user, 'Delete my account');
    await pressDialogButton(result.user, dialogButton);
    return result;
  }

  afterEach(() => axios.request.mockRestore?.());

  test('the session and the exported file are removed from the phone', async () => {
    const { services } = await submitDeletion({ password: OWNER.password });

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(await loadSession()).toBeNull();
    expect(services.fileSharing.deleteDownloads).toHaveBeenCalled();
  });

  test('the request has a timeout of two minutes', async () => {
    const request = jest.spyOn(axios, 'request');

    await submitDeletion({ password: OWNER.password });

    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ method: 'DELETE', timeout: 120_000 }),
    );
  });

  test('a wrong password keeps the session', async () => {
    await submitDeletion({ password: 'wrong password' });

    expect(await screen.findByText("That isn't right.")).toBeOnTheScreen();
    expect(await loadSession()).not.toBeNull();
  });

  test('an account without a password re-authenticates with Google', async () => {
    await submitDeletion();

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });

  test.each([
    ['the dialog', { password: OWNER.password, dialogButton: 'Cancel' }],
    ['the Google sign-in', { services: { googleSignIn: { requestIdToken: async () => null } } }],
  ])('cancelling %s deletes nothing', async (_step, options) => {
    const requests = recordRequests('delete', '/account');

    await submitDeletion(options);

    expect(requests).toEqual([]);
  });
});
