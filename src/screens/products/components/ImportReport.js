import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Pill, Row, RowGroup, Section, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatList } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';

const ACTIONS = {
  create: { countField: 'createdCount', tone: 'success' },
  update: { countField: 'updatedCount', tone: 'accent' },
  unchanged: { countField: 'unchangedCount', tone: 'neutral' },
};

/** The server lists only the first rows of `totalCount`. */
function RowSection({ title, totalCount, children: rows }) {
  const { t } = useTranslation('products');
  const omittedCount = totalCount - rows.length;

  return (
    <Section title={title} note={omittedCount > 0 && t('import.omitted', { count: omittedCount })}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}

function ImportErrors({ report: { errors, errorCount } }) {
  const { t } = useTranslation('products');

  return (
    <>
      <Banner tone="danger" message={t('import.errorSummary', { count: errorCount })} />
      <RowSection title={t('import.errors')} totalCount={errorCount}>
        {errors.map(({ row, cell, message }, index) => (
          <View key={index} accessible style={styles.error}>
            <Text variant="row">{t('import.errorLocation', { row, cell })}</Text>
            <Text variant="preview" color="textBody">
              {message}
            </Text>
          </View>
        ))}
      </RowSection>
    </>
  );
}

function ImportPreview({ report }) {
  const { t } = useTranslation('products');
  const totalCount = report.createdCount + report.updatedCount + report.unchangedCount;

  function describeItem({ price, currency, stock, unlimited, active }) {
    const details = [
      formatMoney(price, currency),
      unlimited ? t('stock.unlimited') : t('stock.count', { count: stock }),
      !active && t('stock.hidden'),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <>
      <Card variant="accent" style={styles.counts}>
        {Object.entries(ACTIONS).map(([action, { countField }]) => (
          <View key={action} accessible style={styles.count}>
            <Text variant="figure">{formatNumber(report[countField])}</Text>
            <Text variant="secondary" color="textBody">
              {t(`import.counts.${action}`)}
            </Text>
          </View>
        ))}
      </Card>
      {totalCount === report.unchangedCount && (
        <Banner tone="success" message={t('import.upToDate')} />
      )}
      <RowSection title={t('import.preview')} totalCount={totalCount}>
        {report.items.map((item) => (
          <Row
            key={item.row}
            title={item.name}
            subtitle={describeItem(item)}
            trailing={
              <Pill label={t(`import.actions.${item.action}`)} tone={ACTIONS[item.action].tone} />
            }
          />
        ))}
      </RowSection>
    </>
  );
}

export function ImportReport({ report }) {
  const { t } = useTranslation('products');
  const { ignoredColumns } = report;

  return (
    <>
      {ignoredColumns.length > 0 && (
        <Banner
          tone="neutral"
          message={t('import.ignoredColumns', {
            count: ignoredColumns.length,
            names: formatList(ignoredColumns),
          })}
        />
      )}
      {report.errorCount > 0 ? <ImportErrors report={report} /> : <ImportPreview report={report} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: { gap: 2, paddingVertical: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1 },
});
