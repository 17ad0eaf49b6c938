import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FormField } from '../../src/components';
import { renderComponent } from '../support';

const invalidField = <FormField label="Email" errorMessage="Enter your email." />;

if (Platform.OS === 'ios') {
  test("VoiceOver announces a field's error", async () => {
    await renderComponent(invalidField);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ['Enter your email.', { queue: true }],
    ]);
  });
}

test("a field's error is a native live region", async () => {
  await renderComponent(invalidField);

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});
