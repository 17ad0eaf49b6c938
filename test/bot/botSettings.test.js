import { screen } from '@testing-library/react-native';

import { business } from '../handlers/business';
import { fillField, pickOption, pressButton, renderScreen } from '../support';

async function saveSettings(user) {
  await pressButton(user, 'Save');
  await screen.findByText('Saved');
}

test('the sample reply follows the selected character', async () => {
  const { user } = await renderScreen('BotSettings');

  await user.press(await screen.findByRole('radio', { name: 'Formal' }));

  expect(await screen.findByText('A formal sample reply.')).toBeOnTheScreen();
});

test('Save stores the edited settings', async () => {
  const { user } = await renderScreen('BotSettings');

  await user.press(await screen.findByRole('radio', { name: 'Playful' }));
  await fillField(user, 'Your instructions', 'Mention the tasting.');
  await user.press(screen.getByRole('switch', { name: 'Introduce itself as your assistant' }));
  await saveSettings(user);

  expect(business).toMatchObject({
    characterId: 4,
    instructions: 'Mention the tasting.',
    discloseBot: false,
  });
});

test.each([
  ['2 hours', 120],
  ['When I resume it', 0],
])('the takeover timeout "%s" is saved as %i minutes', async (name, expectedMinutes) => {
  const { user } = await renderScreen('BotSettings');

  await pressButton(user, /Bot returns after you reply/);
  await pickOption(user, 'Bot returns after you reply', name);
  await saveSettings(user);

  expect(business.takeoverMinutes).toBe(expectedMinutes);
});

test('a timeout that is not a preset is shown as a duration', async () => {
  business.takeoverMinutes = 90;

  await renderScreen('BotSettings');

  expect(await screen.findByText('1 hour 30 minutes')).toBeOnTheScreen();
});

test('instructions above the limit are refused without being truncated', async () => {
  const { user } = await renderScreen('BotSettings');

  await fillField(user, 'Your instructions', 'a'.repeat(2001));
  await pressButton(user, 'Save');

  expect(await screen.findByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
});

test('the reminder lead time is saved', async () => {
  const { user } = await renderScreen('BotSettings');

  await user.press(await screen.findByText('Appointment reminder'));
  await pickOption(user, 'Appointment reminder', '3 hours before');
  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect(business.reminderLeadMinutes).toBe(180);
});
