import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../theme';

export function Spinner({ size = 22, color = 'accent', label, ...viewProps }) {
  const { t } = useTranslation();

  return (
    // ActivityIndicator passes `aria-*` props to its native view, which ignores them.
    <View accessible role="progressbar" aria-label={label ?? t('loading')} {...viewProps}>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}
