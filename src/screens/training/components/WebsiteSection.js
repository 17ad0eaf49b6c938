import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  Banner,
  IconButton,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Spinner,
} from '../../../components';
import {
  EllipsisIcon,
  FilesIcon,
  GlobeIcon,
  PencilIcon,
  RefreshCwIcon,
  TrashIcon,
} from '../../../components/icons';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { formatAddress } from '../formatAddress';
import { useWebsiteActions } from '../hooks/useWebsiteActions';

const TONES_BY_STATUS = { ready: 'success', failed: 'danger' };
const ADDRESS_FAILURE_REASONS = ['not_found', 'private_address'];

function WebsiteCard({ crawl }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { refreshWebsite, confirmRemoval, isRequestPending } = useWebsiteActions();
  const address = formatAddress(crawl.url);
  const isRunning = crawl.status === 'queued' || crawl.status === 'crawling';
  const hasFailed = crawl.status === 'failed';
  const isAddressInvalid = ADDRESS_FAILURE_REASONS.includes(crawl.failureReason);
  const openAddressForm = () => navigation.navigate('WebsiteAddress');
  const statusText = t(`website.${crawl.status}`, {
    count: crawl.readPageCount,
    time: crawl.crawledAt && formatRelativeTime(crawl.crawledAt),
  });
  const menuActions = [
    !isRunning && {
      label: t('website.refresh'),
      description: t('website.refreshHint'),
      icon: RefreshCwIcon,
      onPress: refreshWebsite,
    },
    {
      label: t('website.change'),
      icon: PencilIcon,
      onPress: openAddressForm,
    },
    { label: t('website.remove'), icon: TrashIcon, isDestructive: true, onPress: confirmRemoval },
  ].filter(Boolean);

  return (
    <>
      <RowGroup>
        <View>
          <Row
            icon={GlobeIcon}
            title={address}
            subtitle={statusText}
            subtitleTone={TONES_BY_STATUS[crawl.status]}
            trailing={
              isRequestPending ? (
                <Spinner />
              ) : (
                <IconButton
                  icon={EllipsisIcon}
                  label={t('website.options')}
                  onPress={() => setIsMenuOpen(true)}
                />
              )
            }
          />
          {isRunning && <ProgressBar label={t('website.progress')} style={styles.statusDetail} />}
          {hasFailed && (
            <Banner
              tone="danger"
              message={t(`website.failures.${crawl.failureReason}`)}
              actionLabel={t(isAddressInvalid ? 'common:actions.edit' : 'common:actions.retry')}
              isActionLoading={isRequestPending}
              onAction={isAddressInvalid ? openAddressForm : refreshWebsite}
              style={styles.statusDetail}
            />
          )}
        </View>
        {crawl.pageCount > 0 && (
          <Row
            icon={FilesIcon}
            tone="neutral"
            title={t('counts.pages', { count: crawl.pageCount })}
            subtitle={t(hasFailed ? 'website.pagesKeptHint' : 'website.pagesHint')}
            onPress={() => navigation.navigate('WebsitePages')}
          />
        )}
      </RowGroup>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={address}
        actions={menuActions}
      />
    </>
  );
}

export function WebsiteSection({ crawl }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();

  return (
    <Section
      title={t('website.title')}
      note={
        crawl.status === 'ready' && crawl.limitReached && t(`website.limits.${crawl.limitReached}`)
      }
    >
      {crawl.url ? (
        <WebsiteCard crawl={crawl} />
      ) : (
        <RowGroup>
          <Row
            icon={GlobeIcon}
            title={t('website.add')}
            subtitle={t('website.addHint')}
            onPress={() => navigation.navigate('WebsiteAddress')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  statusDetail: { marginBottom: spacing.lg },
});
