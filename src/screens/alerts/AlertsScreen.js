import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ScreenHeader, SegmentedControl } from '../../components';
import { SettingsIcon } from '../../components/icons';
import { spacing } from '../../theme';
import { AlertFeed } from './components/AlertFeed';
import { KeywordEditor } from './components/KeywordEditor';
import { PermissionBanner } from './components/PermissionBanner';

const SEGMENTS = ['activity', 'keywords'];

export function AlertsScreen({ navigation, route }) {
  const { t } = useTranslation('alerts');
  const segment = route.params?.segment === 'keywords' ? 'keywords' : 'activity';
  const selectSegment = (value) => navigation.setParams({ segment: value });

  const header = (
    <>
      <ScreenHeader
        title={t('title')}
        action={
          <IconButton
            variant="plain"
            icon={SettingsIcon}
            iconSize={22}
            label={t('settings.open')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={selectSegment}
        style={styles.headerRow}
      />
      <PermissionBanner style={styles.headerRow} />
    </>
  );

  return segment === 'keywords' ? (
    <KeywordEditor header={header} />
  ) : (
    <AlertFeed header={header} onAddKeyword={() => selectSegment('keywords')} />
  );
}

const styles = StyleSheet.create({
  headerRow: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
