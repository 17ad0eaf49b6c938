import { formatMoney } from '../../utils/money';
import { formatNumber, formatPercent } from '../../utils/numbers';

// Below this count a percentage exaggerates: from 1 order to 3 is "+2", not "+200%".
const MIN_COUNT_FOR_PERCENTAGE = 20;

/** Rounds `share` to a whole percentage that is 0% or 100% only if it is exact. */
export function formatShare(share) {
  const isPartial = share > 0 && share < 1;
  const roundedPercent = Math.round(share * 100);
  const percent = isPartial ? Math.min(Math.max(roundedPercent, 1), 99) : roundedPercent;
  return formatPercent(percent / 100);
}

function buildChange(value, previousValue, { allowsPercentage = true, formatValue }) {
  // A change from zero would only repeat the value.
  if (value === previousValue || previousValue === 0) {
    return null;
  }
  const difference = Math.abs(value - previousValue);
  const percent = allowsPercentage ? Math.round((difference / previousValue) * 100) : 0;
  return {
    direction: value > previousValue ? 'up' : 'down',
    size: percent > 0 ? formatPercent(percent / 100) : formatValue(difference),
  };
}

/** @returns {{ direction: 'up' | 'down', size: string } | null} */
export function computeCountChange({ count, previousCount }) {
  return buildChange(count, previousCount, {
    allowsPercentage: previousCount >= MIN_COUNT_FOR_PERCENTAGE,
    formatValue: formatNumber,
  });
}

export function computeRevenueChange({ amount, previousAmount, currency }) {
  return buildChange(Number(amount), Number(previousAmount), {
    formatValue: (difference) => formatMoney(difference, currency),
  });
}

export function isReportEmpty({ chats, botReplies, orders, bookings, revenue }) {
  return (
    [chats, botReplies, orders, bookings].every(
      ({ count, previousCount }) => count === 0 && previousCount === 0,
    ) && revenue.every(({ amount, previousAmount }) => !Number(amount) && !Number(previousAmount))
  );
}
