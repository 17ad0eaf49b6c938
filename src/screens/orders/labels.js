import { CheckIcon, ClockIcon, PackageCheckIcon, PencilIcon, XIcon } from '../../components/icons';
import { i18n } from '../../i18n';
import { formatRemainingTime, getReceiptPill } from '../payments/labels';

const STATUS_PILLS = {
  draft: { icon: PencilIcon, tone: 'warning' },
  awaiting_payment: { icon: ClockIcon, tone: 'neutral' },
  paid: { icon: CheckIcon, tone: 'success' },
  fulfilled: { icon: PackageCheckIcon, tone: 'accent' },
  cancelled: { icon: XIcon, tone: 'neutral' },
};

/** "2 × Lemon tart". */
export function formatOrderItem({ qty, name }) {
  return i18n.t('orders:item', { qty, name });
}

/** Returns the props of the <Pill> for the order's status. */
export function getOrderPill({ status, hasReceiptToCheck, paymentDueAt }, currentTime) {
  if (hasReceiptToCheck) {
    return getReceiptPill();
  }
  const labelParts = [
    i18n.t(`orders:statuses.${status}`),
    paymentDueAt && formatRemainingTime(paymentDueAt, currentTime),
  ];
  return { ...STATUS_PILLS[status], label: labelParts.filter(Boolean).join(' · ') };
}
