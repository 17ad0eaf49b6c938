import { screen } from '@testing-library/react-native';

import { Text } from '../../src/components';
import { ScreenErrorBoundary } from '../../src/navigation/ScreenErrorBoundary';
import { pressButton, renderComponent } from '../support';

test('Retry renders a screen again after it threw', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let contact = null;
  const ContactName = () => <Text>{contact.name}</Text>;
  const { user } = await renderComponent(
    <ScreenErrorBoundary>
      <ContactName />
    </ScreenErrorBoundary>,
  );
  contact = { name: 'Lucía' };

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Lucía')).toBeOnTheScreen();
});
