import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../../components';
import { InfoIcon } from '../../../components/icons';
import { useSheet } from '../../../hooks';

/** Explains what the bot can do while the server has no model. */
export function BuiltInNotice() {
  const { t } = useTranslation('bot');
  const { isOpen, openSheet, closeSheet } = useSheet();

  return (
    <>
      <Button
        variant="link"
        icon={InfoIcon}
        label={t('builtIn.link')}
        onPress={() => openSheet()}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('builtIn.title')}>
        <Text color="textBody">{t('builtIn.abilities')}</Text>
        <Text color="textBody">{t('builtIn.limits')}</Text>
      </Sheet>
    </>
  );
}
