import { stackRoutes, tabRoutes } from '../../src/navigation/routes';
import { authRoutes } from '../../src/screens/auth/routes';
import { onboardingRoute } from '../../src/screens/business/routes';

const routes = [...authRoutes, onboardingRoute, ...Object.values(tabRoutes), ...stackRoutes];

test('route names are unique across areas', () => {
  const names = routes.map((route) => route.name);

  expect(names).toEqual([...new Set(names)]);
});

test("every route's module loads and exports its screen", () => {
  const invalidRoutes = routes.filter((route) => typeof route.getComponent() !== 'function');

  expect(invalidRoutes).toEqual([]);
});
