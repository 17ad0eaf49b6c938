import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { ChevronLeftIcon } from '../icons';

/** The header of a pushed screen: Back, a centred `title` or custom `children`, and an `action`. */
export function ScreenHeader({ title, action, children, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, style]}>
      <IconButton
        variant="plain"
        icon={ChevronLeftIcon}
        iconSize={26}
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="screenTitle"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={1 / COMPACT_FONT_SCALE_LIMIT}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.sm,
  },
  content: { flex: 1 },
  action: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.touchTarget },
});
