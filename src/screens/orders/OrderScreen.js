import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetOrderQuery } from '../../api/generated/endpoints';
import { IconButton, RecordLoader, Row, RowGroup } from '../../components';
import { ClockIcon, CopyIcon, SheetIcon, StoreIcon, TruckIcon } from '../../components/icons';
import { useBusinessClock, useCopyText } from '../../hooks';
import { formatMoney } from '../../utils/money';
import { capitalizeText } from '../../utils/text';
import { CustomerCard } from '../payments/components/CustomerCard';
import { NoteCard, PaymentDueRow, SyncRow } from '../payments/components/DetailRows';
import { DetailScreen, DetailSkeleton, DetailSummary } from '../payments/components/DetailScreen';
import { InstructionsBanner } from '../payments/components/InstructionsBanner';
import { PendingReceipts, renderReviewedReceipts } from '../payments/components/Receipts';
import { OrderActions } from './components/OrderActions';
import { OrderItemsCard } from './components/OrderItemsCard';
import { getOrderPill } from './labels';

const STATUS_TIME_FIELDS = { paid: 'paidAt', fulfilled: 'fulfilledAt', cancelled: 'cancelledAt' };

function OrderSummary({ order, clock }) {
  const { t } = useTranslation('orders');
  const pill = getOrderPill(order, clock.currentTime);
  const changedAt = !order.hasReceiptToCheck && order[STATUS_TIME_FIELDS[order.status]];
  const label = changedAt
    ? t(`history.${order.cancelReason ?? order.status}`, {
        time: clock.formatDayAndTime(changedAt),
      })
    : pill.label;

  return (
    <DetailSummary figure={formatMoney(order.total, order.currency)} pill={{ ...pill, label }} />
  );
}

function HandoverRow({ deliveryAddress }) {
  const { t } = useTranslation('orders');
  const copyText = useCopyText();

  if (deliveryAddress === null) {
    return <Row icon={StoreIcon} title={t('pickup')} subtitle={t('detail.pickupHint')} />;
  }
  return (
    <Row
      icon={TruckIcon}
      title={t('delivery')}
      subtitle={deliveryAddress}
      subtitleLineLimit={0}
      trailing={
        deliveryAddress !== '' && (
          <IconButton
            icon={CopyIcon}
            iconSize={18}
            label={t('detail.copyAddress')}
            onPress={() => copyText(deliveryAddress)}
          />
        )
      }
    />
  );
}

function OrderDetail({ order, onRefresh }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const clock = useBusinessClock();
  const orderCount = order.contactOrderCount;

  return (
    <DetailScreen
      title={t('detail.title', { number: order.number })}
      editLabel={t('detail.edit')}
      onEdit={() => navigation.navigate('EditOrder', { orderId: order.id })}
      footer={order.nextStatuses.length > 0 && <OrderActions order={order} />}
      onRefresh={onRefresh}
    >
      <OrderSummary order={order} clock={clock} />
      {order.status === 'draft' && order.conversationId && <InstructionsBanner />}
      <CustomerCard
        record={order}
        detail={orderCount > 0 && t('detail.orderCount', { count: orderCount })}
      />
      <PendingReceipts receipts={order.receipts} />
      <OrderItemsCard title={t('items')} order={order} />
      <NoteCard note={order.note} />
      <RowGroup>
        <HandoverRow deliveryAddress={order.deliveryAddress} />
        <Row
          icon={ClockIcon}
          title={t('detail.placed')}
          subtitle={capitalizeText(clock.formatDayAndTime(order.createdAt))}
        />
        {order.paymentDueAt && <PaymentDueRow time={clock.formatDayAndTime(order.paymentDueAt)} />}
        {renderReviewedReceipts(order.receipts)}
        {order.sheetStatus !== 'not_paid' && (
          <SyncRow icon={SheetIcon} keyPrefix="orders:sheet" status={order.sheetStatus} />
        )}
      </RowGroup>
    </DetailScreen>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useGetOrderQuery({ orderId: route.params.orderId });

  return (
    <RecordLoader title={t('detail.loadingTitle')} query={query} skeleton={<DetailSkeleton />}>
      {(order) => <OrderDetail order={order} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}
