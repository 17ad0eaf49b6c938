import { stackRoutes, tabRoutes } from '../../src/navigation/routes';
import { authRoutes } from '../../src/screens/auth/routes';
import { onboardingRoute } from '../../src/screens/business/routes';

test("every route's module loads and exports its screen", () => {
  const routes = [...authRoutes, onboardingRoute, ...Object.values(tabRoutes), ...stackRoutes];

  const invalidRoutes = routes.filter((route) => typeof route.getComponent() !== 'function');

  expect(invalidRoutes).toEqual([]);
});
