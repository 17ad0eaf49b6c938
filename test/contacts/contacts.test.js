import { screen, waitFor } from '@testing-library/react-native';

import { buildContact, contactStore } from '../handlers/contacts';
import {
  createErrorResponse,
  failNextRequest,
  fillField,
  pressButton,
  pressDialogButton,
  renderScreen,
} from '../support';
import { renderChat } from '../support/chat';

function renderContact(overrides) {
  const contact = buildContact(overrides);
  contactStore.contacts.push(contact);
  return renderScreen('Contact', { params: { contactId: contact.id } });
}

describe('a contact', () => {
  test('is found by name in the list', async () => {
    contactStore.contacts.push(buildContact(), buildContact({ id: 'tom', displayName: 'Tom' }));
    const { user } = await renderScreen('Contacts');
    await screen.findByText('Lucía Moreno');

    await fillField(user, 'Search by name or phone', 'Tom');

    await waitFor(() => expect(screen.queryByText('Lucía Moreno')).not.toBeOnTheScreen());
    expect(await screen.findByText('Tom')).toBeOnTheScreen();
  });

  test('shows one total for each currency', async () => {
    const totalSpent = [
      { amount: '61.00', currency: 'USD' },
      { amount: '9.50', currency: 'EUR' },
    ];

    await renderContact({ totalSpent });

    expect(await screen.findByLabelText('$61.00 €9.50 total spent')).toBeOnTheScreen();
  });

  test('shows a note after it is saved', async () => {
    const { user } = await renderContact();
    await pressButton(user, /^Add a note/);

    await fillField(user, 'Notes about Lucía Moreno', 'No nuts');
    await pressButton(user, 'Save');

    expect(await screen.findByRole('button', { name: 'No nuts' })).toBeOnTheScreen();
  });

  test.each([
    ['Saved contact', 'isSavedContact'],
    ['Blocked', 'blocked'],
  ])('has a %s switch that saves at once', async (name, fieldName) => {
    const { user } = await renderContact();

    await user.press(await screen.findByRole('switch', { name }));

    await waitFor(() => expect(contactStore.contacts[0][fieldName]).toBe(true));
  });

  test('that is deleted from its chat leaves no screen or stored draft', async () => {
    contactStore.contacts.push(buildContact());
    const { user, navigation, services } = await renderChat();
    await fillField(user, 'Message', 'A draft');
    await pressButton(user, /^Lucía Moreno/);

    await pressButton(user, 'Delete contact');
    await pressDialogButton(user, 'Delete');

    await screen.findByText('Contact deleted');
    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
    expect(services.offlineDatabase.unsentMessages.get('user-1').drafts).toEqual({});
  });

  test('with an open order shows why it cannot be deleted', async () => {
    const message = 'Finish or cancel their open orders first.';
    const refusal = createErrorResponse(409, 'contact_has_open_records', message);
    failNextRequest('delete', '/contacts/:id', refusal);
    const { user } = await renderContact();

    await pressButton(user, 'Delete contact');
    await pressDialogButton(user, 'Delete');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
