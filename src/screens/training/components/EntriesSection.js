import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Section } from '../../../components';
import { PlusIcon } from '../../../components/icons';
import { CapacityNotice } from './CapacityNotice';
import { KnowledgeItemRow } from './KnowledgeItemRow';
import { SeeAllLink } from './SeeAllLink';

export function EntriesSection({ recentEntries, entryCount }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();

  return (
    <Section
      title={t('entries.title')}
      action={
        entryCount > recentEntries.length && (
          <SeeAllLink
            count={entryCount}
            aria-label={t('entries.seeAll', { count: entryCount })}
            onPress={() => navigation.navigate('KnowledgeEntries')}
          />
        )
      }
    >
      <CapacityNotice />
      <RowGroup>
        {recentEntries.map((item) => (
          <KnowledgeItemRow key={item.id} item={item} />
        ))}
        <Row
          icon={PlusIcon}
          title={t('entries.add')}
          subtitle={t('entries.addHint')}
          trailing={null}
          onPress={() => navigation.navigate('NewKnowledgeItem')}
        />
      </RowGroup>
    </Section>
  );
}
