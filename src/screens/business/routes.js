import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { OnboardingScreen } from './OnboardingScreen';

export const onboardingRoute = {
  name: 'Onboarding',
  component: OnboardingScreen,
  options: { animation: 'fade' },
};

export const stackRoutes = [
  { name: 'BusinessDetails', component: BusinessDetailsScreen, path: 'business' },
];
