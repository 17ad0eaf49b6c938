import { http, HttpResponse } from 'msw';

import { buildApiUrl, createPageResponse } from '../support/api';
import { buildOrder, buildProduct, buildReceipt } from '../support/commerceFactories';
import { createRecordHandlers } from '../support/recordHandlers';

const NEXT_STATUSES = {
  draft: ['awaiting_payment', 'paid', 'cancelled'],
  awaiting_payment: ['paid', 'cancelled'],
  paid: ['fulfilled', 'cancelled'],
};

/** The stored records. They are reset before each test. */
export const shop = {};

function addDetailFields(order) {
  const { status } = order;
  return { ...order, nextStatuses: NEXT_STATUSES[status] ?? [], canRestock: status === 'paid' };
}

export function createHandlers() {
  Object.assign(shop, { orders: [], products: [], receipts: [] });
  const filterOrders = (status) =>
    shop.orders.filter((order) => !status || order.status === status);

  return [
    http.get(buildApiUrl('/orders/summary'), () =>
      HttpResponse.json({
        toCheckCount: shop.orders.filter((order) => order.hasReceiptToCheck).length,
        awaitingPaymentCount: filterOrders('awaiting_payment').length,
        draftCount: filterOrders('draft').length,
        paidThisWeek: [{ amount: '412.00', currency: 'USD' }],
      }),
    ),
    http.get(buildApiUrl('/orders'), ({ request }) => {
      const { status, search } = Object.fromEntries(new URL(request.url).searchParams);
      const matches = filterOrders(status).filter(
        ({ number }) => !search || search === String(number),
      );
      return createPageResponse(request, matches);
    }),
    http.get(buildApiUrl('/products'), ({ request }) => {
      const search = new URL(request.url).searchParams.get('search') ?? '';
      const matches = shop.products.filter(({ name }) => name.includes(search));
      return createPageResponse(request, matches);
    }),
    http.post(buildApiUrl('/products/:id/stock-adjustments'), async ({ params, request }) => {
      const product = shop.products.find(({ id }) => id === params.id);
      product.stock += (await request.json()).delta;
      return HttpResponse.json(product);
    }),
    http.put(buildApiUrl('/products/:id/image'), ({ params }) => {
      const product = shop.products.find(({ id }) => id === params.id);
      product.image = { id: 'image-1', url: buildApiUrl('/media/image-1') };
      return HttpResponse.json(product);
    }),
    ...createRecordHandlers('/orders', shop.orders, buildOrder, addDetailFields),
    ...createRecordHandlers('/products', shop.products, buildProduct),
    ...createRecordHandlers('/receipts', shop.receipts, buildReceipt),
  ];
}
