import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { BriefcaseIcon, ClockIcon } from '../../../components/icons';

const STEPS = {
  services: { icon: BriefcaseIcon, route: ['NewService'] },
  hours: { icon: ClockIcon, route: ['DayHours', { weekday: 0 }] },
};

/** @param {{ step: keyof typeof STEPS }} props */
export function SetupPrompt({ step }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const { icon, route } = STEPS[step];

  return (
    <EmptyState
      icon={icon}
      title={t(`setup.${step}.title`)}
      message={t(`setup.${step}.message`)}
      action={{ label: t(`setup.${step}.action`), onPress: () => navigation.navigate(...route) }}
    />
  );
}
