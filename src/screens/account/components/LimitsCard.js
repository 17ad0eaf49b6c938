import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, MeterRow } from '../../../components';
import { spacing } from '../../../theme';

const LIMIT_NAMES = ['channels', 'knowledgeItems', 'files'];
const WARNING_SHARE = 0.9;

function LimitRow({ name, count, limit }) {
  const { t } = useTranslation('account');
  const share = count / limit;

  return (
    <MeterRow
      title={t(`usage.${name}`)}
      value={t('usage.ofLimit', { used: count, limit })}
      share={share}
      color={share >= WARNING_SHARE ? 'warning' : 'accent'}
    />
  );
}

export function LimitsCard({ usage }) {
  return (
    <Card style={styles.card}>
      {LIMIT_NAMES.map((name) => (
        <LimitRow key={name} name={name} {...usage[name]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
