import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetWebsiteCrawlQuery } from '../../../api/generated/endpoints';
import { Banner, Row, Text } from '../../../components';
import {
  BriefcaseIcon,
  ClockIcon,
  GlobeIcon,
  MapPinIcon,
  PackageIcon,
} from '../../../components/icons';
import { spacing } from '../../../theme';

const TOPICS = [
  { name: 'hours', icon: ClockIcon, route: ['SetupEntry', { topic: 'hours' }] },
  { name: 'address', icon: MapPinIcon, route: ['SetupEntry', { topic: 'address' }] },
  { name: 'product', icon: PackageIcon, route: ['NewProduct'] },
  { name: 'service', icon: BriefcaseIcon, route: ['NewService'] },
  { name: 'website', icon: GlobeIcon, route: ['WebsiteAddress'] },
];

/** A website counts only once a page has been read, so until then its crawl is reported here. */
function CrawlNotice() {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const status = useGetWebsiteCrawlQuery().data?.status;

  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        message={t('crawl.failed')}
        actionLabel={t('crawl.details')}
        onAction={() => navigation.navigate('Training')}
      />
    );
  }
  const isInProgress = status === 'queued' || status === 'crawling';
  return isInProgress && <Banner icon={GlobeIcon} message={t('crawl.inProgress')} />;
}

export function TrainingStep() {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();

  return (
    <>
      <Text variant="preview" color="textBody">
        {t('steps.training.message')}
      </Text>
      <CrawlNotice />
      <View>
        {TOPICS.map(({ name, icon, route }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`topics.${name}.title`)}
            subtitle={t(`topics.${name}.hint`)}
            onPress={() => navigation.navigate(...route)}
            style={styles.topic}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topic: { minHeight: 54, paddingVertical: spacing.xs },
});
