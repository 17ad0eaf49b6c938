import { i18n } from '../../i18n';
import { formatMinutes } from '../../utils/durations';
import { formatMoney } from '../../utils/money';
import { getReceiptPill } from '../payments/labels';

const STATUS_TONES = {
  pending_payment: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
};

/** Returns the props of the <Pill> for the appointment's status. */
export function getAppointmentPill({ status, hasReceiptToCheck }) {
  return hasReceiptToCheck
    ? getReceiptPill()
    : { label: i18n.t(`agenda:statuses.${status}`), tone: STATUS_TONES[status] };
}

/** "30 minutes · $15.00". */
export function describeService({ durationMin, price, currency }) {
  const priceLabel =
    Number(price) === 0 ? i18n.t('agenda:services.free') : formatMoney(price, currency);
  return `${formatMinutes(durationMin)} · ${priceLabel}`;
}

export function formatRange(start, end) {
  return i18n.t('agenda:range', { start, end });
}
