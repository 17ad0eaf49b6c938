import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../theme';

export function Spinner({ size = 22, color = 'accent', label, ...indicatorProps }) {
  const { t } = useTranslation();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      size={size}
      color={colors[color]}
      aria-label={label ?? t('loading')}
      {...indicatorProps}
    />
  );
}
