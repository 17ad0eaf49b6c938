import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Meter, Text } from '../../../components';
import { BanknoteIcon, BotIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { computeCountChange, computeRevenueChange, formatShare } from '../figures';
import { CARD_GAP } from './ReportCard';

const COUNT_NAMES = ['chats', 'botReplies', 'orders', 'bookings'];

/** Screen readers skip it, because <FigureValue> repeats it. */
function FigureLabel({ name }) {
  const { t } = useTranslation('report');

  return (
    <Text aria-hidden variant="secondary" color="textSecondary">
      {t(`figures.${name}.label`)}
    </Text>
  );
}

function FigureValue({ name, value, change }) {
  const { t } = useTranslation('report');
  const labelParts = [
    t(`figures.${name}.label`),
    value,
    change && t(`change.${change.direction}Description`, { size: change.size }),
  ];

  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.value}>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {change && (
        <Text variant="pill" color={change.direction === 'up' ? 'success' : 'danger'}>
          {t(`change.${change.direction}`, { size: change.size })}
        </Text>
      )}
    </View>
  );
}

/** Lays out one card per count, two in a row. */
export function CountGrid({ renderContent }) {
  return (
    <View style={styles.grid}>
      {COUNT_NAMES.map((name) => (
        <Card key={name} style={styles.countCard}>
          {renderContent(name)}
        </Card>
      ))}
    </View>
  );
}

export function CountFigures({ report }) {
  return (
    <CountGrid
      renderContent={(name) => (
        <>
          <FigureLabel name={name} />
          <FigureValue
            name={name}
            value={formatNumber(report[name].count)}
            change={computeCountChange(report[name])}
          />
        </>
      )}
    />
  );
}

function WideFigureCard({ name, icon, tone, children }) {
  return (
    <Card style={styles.wideCard}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.wideContent}>
        <FigureLabel name={name} />
        {children}
      </View>
    </Card>
  );
}

export function Revenue({ revenue }) {
  return (
    <WideFigureCard name="revenue" icon={BanknoteIcon} tone="success">
      {revenue.map((total) => (
        <FigureValue
          key={total.currency}
          name="revenue"
          value={formatMoney(total.amount, total.currency)}
          change={computeRevenueChange(total)}
        />
      ))}
    </WideFigureCard>
  );
}

export function HandledShare({ share }) {
  return (
    <WideFigureCard name="handledShare" icon={BotIcon}>
      <View style={styles.shareLine}>
        <FigureValue name="handledShare" value={formatShare(share)} />
        <View style={styles.wideContent}>
          <Meter share={share} />
        </View>
      </View>
    </WideFigureCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  countCard: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  wideContent: { flex: 1 },
  shareLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
