export const onboardingRoute = {
  name: 'Onboarding',
  getComponent: () => require('./OnboardingScreen').OnboardingScreen,
  options: { animation: 'fade' },
};

export const stackRoutes = [
  {
    name: 'BusinessDetails',
    getComponent: () => require('./BusinessDetailsScreen').BusinessDetailsScreen,
    path: 'business',
  },
];
