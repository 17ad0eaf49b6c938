// The screens' own tests run on the iOS preset. This one renders them with Android's components.
import { screen } from '@testing-library/react-native';

import { stackRoutes, tabRoutes } from '../../src/navigation/routes';
import { advanceTime, renderScreen } from '../support';

const namesWithoutParams = [...Object.values(tabRoutes), ...stackRoutes]
  .filter(({ path }) => typeof path === 'string' && !path.includes(':'))
  .map(({ name }) => name);

test.each(namesWithoutParams)('%s renders without an error', async (routeName) => {
  const logError = jest.spyOn(console, 'error');

  await renderScreen(routeName);
  await advanceTime(500);

  expect(screen.getAllByRole('heading')).not.toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
