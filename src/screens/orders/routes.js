import { EditOrderScreen } from './EditOrderScreen';
import { NewOrderScreen } from './NewOrderScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const tabRoute = { name: 'Orders', component: OrdersScreen, path: 'orders' };

export const stackRoutes = [
  { name: 'NewOrder', component: NewOrderScreen, path: 'orders/new' },
  {
    name: 'Order',
    component: OrderScreen,
    path: 'orders/:orderId',
    getId: ({ params }) => params.orderId,
  },
  { name: 'EditOrder', component: EditOrderScreen, path: 'orders/:orderId/edit' },
];
