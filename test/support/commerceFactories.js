import { buildChannelSummary } from './chatFactories';

function buildPayableFields() {
  return {
    contact: { displayName: 'Lucía Moreno', handle: null, phone: null },
    channel: buildChannelSummary(),
    conversationId: 'conversation-1',
    customerName: 'Lucía Moreno',
    currency: 'USD',
    note: '',
    cancelReason: null,
    hasReceiptToCheck: false,
    paymentDueAt: null,
    receipts: [],
    createdAt: new Date().toISOString(),
  };
}

export function buildProduct({ stock = 5, reserved = 0, ...overrides } = {}) {
  return {
    id: 'product-1',
    name: 'Lemon tart',
    description: '',
    price: '28.00',
    currency: 'USD',
    stock,
    reserved,
    availableQuantity: stock - reserved,
    isLowStock: stock - reserved <= 3,
    unlimited: false,
    active: true,
    image: null,
    ...overrides,
  };
}

export function buildOrder(overrides) {
  return {
    ...buildPayableFields(),
    id: 'order-1',
    number: 1042,
    status: 'awaiting_payment',
    items: [{ name: 'Lemon tart', qty: 2, unitPrice: '28.00', total: '56.00' }],
    total: '56.00',
    deliveryAddress: null,
    deliveryFee: '0.00',
    sheetStatus: 'not_paid',
    contactOrderCount: 1,
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    kind: 'order',
    subjectId: 'order-1',
    label: '#1042',
    amount: '56.00',
    currency: 'USD',
    status: 'due',
    ...overrides,
  };
}

export function buildReceipt({ payment, ...overrides } = {}) {
  return {
    id: 'receipt-1',
    status: 'pending',
    payment: buildPayment(payment),
    reusedFrom: null,
    mediaFile: null,
    reviewedAt: null,
    ...overrides,
  };
}

export function buildService(overrides) {
  return {
    id: 'service-1',
    name: 'Cake tasting',
    description: '',
    durationMin: 30,
    price: '15.00',
    currency: 'USD',
    prepaid: false,
    ...overrides,
  };
}

export function buildAppointment(overrides) {
  return {
    ...buildPayableFields(),
    id: 'appointment-1',
    serviceName: 'Cake tasting',
    start: '2027-01-08T15:00:00Z',
    end: '2027-01-08T15:30:00Z',
    status: 'confirmed',
    price: '15.00',
    isPaid: false,
    calendarStatus: 'synced',
    reminderDueAt: null,
    reminderSentAt: null,
    ...overrides,
  };
}
