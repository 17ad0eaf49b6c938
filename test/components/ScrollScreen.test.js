import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, ScrollScreen } from '../../src/components';
import { renderComponent } from '../support';

test('the focused field stays above a tall footer', async () => {
  await renderComponent(<ScrollScreen footer={<Button label="Save" />} />);

  fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(200);
});
