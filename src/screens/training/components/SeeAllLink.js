import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components';
import { spacing } from '../../../theme';

/** The `action` of a <Section> that shows only some of its `count` rows. */
export function SeeAllLink({ count, ...buttonProps }) {
  const { t } = useTranslation('training');

  return (
    <Button variant="link" label={t('seeAll', { count })} style={styles.link} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the section's title.
  link: { marginVertical: -spacing.sm },
});
