import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { ReceiptIcon } from '../../components/icons';
import { i18n } from '../../i18n';
import { getContactName } from '../../utils/labels';
import { formatMoney } from '../../utils/money';

/** Takes an order or an appointment. */
export function getCustomerName({ contact, channel, customerName }) {
  if (contact && channel) {
    return getContactName({ contact, channel });
  }
  return customerName || i18n.t('payments:customer.deleted');
}

/** "order #1042", or the name of the booked service. */
export function describePayment({ kind, label }) {
  return kind === 'order' ? i18n.t('payments:receipt.order', { label }) : label;
}

/** "22 h left", "40 min left". */
export function formatRemainingTime(dueAt, currentTime) {
  const minutes = Math.max(differenceInMinutes(dueAt, currentTime), 1);
  return minutes < minutesInHour
    ? i18n.t('payments:due.minutesLeft', { minutes })
    : i18n.t('payments:due.hoursLeft', { hours: Math.round(minutes / minutesInHour) });
}

export function getReceiptPill() {
  return { label: i18n.t('payments:receipt.check'), icon: ReceiptIcon, tone: 'warning' };
}

/** Returns the Inbox row's preview for a conversation's `receiptToCheck`. */
export function buildReceiptPreview({ amount, currency }) {
  return {
    icon: ReceiptIcon,
    label: i18n.t('payments:receipt.toCheck'),
    color: 'warning',
    text: formatMoney(amount, currency),
  };
}

/** Returns the subtitle props of the row that opens the payment settings. */
export function summarizePaymentSettings(business) {
  const { paymentInstructions, deliveryEnabled, deliveryFee, currency } = business;
  if (!paymentInstructions) {
    return { subtitle: i18n.t('payments:summary.noInstructions'), subtitleTone: 'warning' };
  }
  if (!deliveryEnabled) {
    return { subtitle: i18n.t('payments:summary.pickup') };
  }
  const key = Number(deliveryFee) === 0 ? 'freeDelivery' : 'delivery';
  return {
    subtitle: i18n.t(`payments:summary.${key}`, { fee: formatMoney(deliveryFee, currency) }),
  };
}
