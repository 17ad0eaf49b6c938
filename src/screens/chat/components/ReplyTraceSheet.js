import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, RowGroup, Section, Sheet, Text } from '../../../components';
import {
  BookOpenIcon,
  BotIcon,
  BriefcaseIcon,
  ClockIcon,
  FileTextIcon,
  GraduationCapIcon,
  PackageIcon,
  SparklesIcon,
  StoreIcon,
} from '../../../components/icons';
import { formatNumber } from '../../../utils/numbers';

const SOURCE_TYPES = {
  knowledge: { icon: BookOpenIcon, getRoute: (id) => ['KnowledgeItem', { knowledgeItemId: id }] },
  asset: { icon: FileTextIcon, getRoute: (id) => ['Asset', { assetId: id }] },
  product: { icon: PackageIcon, getRoute: (id) => ['Product', { productId: id }] },
  service: { icon: BriefcaseIcon, getRoute: (id) => ['Service', { serviceId: id }] },
  availability: {
    icon: ClockIcon,
    getRoute: () => [
      'Tabs',
      { screen: 'Agenda', params: { segment: 'availability' } },
      { pop: true },
    ],
  },
  listing: { icon: StoreIcon },
};

function SourceList({ sources, onNavigate }) {
  const { t } = useTranslation('chat');

  if (sources.length === 0) {
    return (
      <>
        <Text color="textBody">{t('trace.noSources')}</Text>
        <Button
          variant="secondary"
          icon={GraduationCapIcon}
          label={t('trace.openTraining')}
          onPress={() => onNavigate('Training')}
        />
      </>
    );
  }
  const hasEditableSource = sources.some((source) => SOURCE_TYPES[source.type].getRoute);
  return (
    <Section title={t('trace.sources')} note={hasEditableSource && t('trace.correctionHint')}>
      <RowGroup>
        {sources.map(({ type, id, title }) => {
          const { icon, getRoute } = SOURCE_TYPES[type];
          return (
            <Row
              key={`${type}:${id}`}
              icon={icon}
              title={title}
              subtitle={t(`trace.sourceTypes.${type}`)}
              onPress={getRoute && (() => onNavigate(...getRoute(id)))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

/**
 * "Why this reply?"
 *
 * @param {object} props
 * @param {{ sources: object[], engine?: string, latencyMs?: number, fallbackReason?: string }}
 *   [props.trace]
 */
export function ReplyTraceSheet({ trace, isOpen, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();

  function closeAndNavigate(...route) {
    onClose();
    navigation.navigate(...route);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('trace.title')}>
      {Boolean(trace?.engine) && (
        <Row
          icon={trace.engine === 'model' ? SparklesIcon : BotIcon}
          title={t(`trace.engines.${trace.engine}`)}
          subtitle={
            trace.latencyMs && t('trace.latency', { seconds: formatNumber(trace.latencyMs / 1000) })
          }
        />
      )}
      {Boolean(trace?.fallbackReason) && <Banner tone="neutral" message={t('trace.fallback')} />}
      {trace && <SourceList sources={trace.sources} onNavigate={closeAndNavigate} />}
    </Sheet>
  );
}
