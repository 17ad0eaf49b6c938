import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Sheet, Text } from '../../../components';
import { InfoIcon } from '../../../components/icons';

const FIGURE_NAMES = [
  'chats',
  'botReplies',
  'orders',
  'bookings',
  'daily',
  'revenue',
  'handledShare',
  'topics',
];

export function DefinitionsButton({ days }) {
  const { t } = useTranslation('report');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon={InfoIcon}
        label={t('definitions.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('definitions.title')}>
        <Text color="textBody">{t('definitions.period', { days })}</Text>
        {FIGURE_NAMES.map((name) => (
          <View key={name}>
            <Text variant="row">{t(`figures.${name}.label`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`figures.${name}.definition`)}
            </Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
