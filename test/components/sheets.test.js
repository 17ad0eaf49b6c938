import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ActionSheet, SelectSheet } from '../../src/components';
import { TrashIcon } from '../../src/components/icons';
import { fillField, pressButton, renderComponent } from '../support';

const CITIES = 'Accra,Berlin,Cairo,Dubai,Lagos,Lima,Madrid,Oslo,Paris,São Paulo,Tokyo'.split(',');
const CITY_OPTIONS = CITIES.map((city) => ({ value: city, label: city }));

function OpenSheet({ component: SheetComponent, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetComponent
      title="Title"
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      {...sheetProps}
    />
  );
}

function renderActionSheet(onPress) {
  const actions = [{ label: 'Delete', icon: TrashIcon, onPress }];
  return renderComponent(<OpenSheet component={ActionSheet} actions={actions} />);
}

function renderSelectSheet(sheetProps) {
  return renderComponent(
    <OpenSheet component={SelectSheet} options={CITY_OPTIONS} {...sheetProps} />,
  );
}

describe('ActionSheet', () => {
  test('choosing an action runs it and closes the sheet', async () => {
    const onPress = jest.fn();
    const { user } = await renderActionSheet(onPress);

    await pressButton(user, 'Delete');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Delete')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('Android Back closes the sheet and is consumed', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderActionSheet();
      const listeners = addEventListener.mock.calls.map(([, listener]) => listener);

      const isConsumed = await act(async () => listeners.reverse().some((listener) => listener()));

      expect(isConsumed).toBe(true);
      expect(screen.queryByText('Delete')).toBeNull();
    });
  }
});

describe('SelectSheet', () => {
  test('a short list has no search field', async () => {
    await renderSelectSheet({ options: CITY_OPTIONS.slice(0, 3) });

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('a long list starts with the selected option', async () => {
    await renderSelectSheet({ value: 'Tokyo' });

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Tokyo');
  });

  test('search ignores case and accents', async () => {
    const { user } = await renderSelectSheet();

    await fillField(user, 'Search', 'SAO ');

    expect(screen.getByRole('radio')).toHaveTextContent('São Paulo');
  });

  test('a search without matches says so', async () => {
    const { user } = await renderSelectSheet();

    await fillField(user, 'Search', 'Atlantis');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});
