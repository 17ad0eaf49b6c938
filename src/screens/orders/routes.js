export const tabRoute = {
  name: 'Orders',
  getComponent: () => require('./OrdersScreen').OrdersScreen,
  path: 'orders',
};

export const stackRoutes = [
  {
    name: 'NewOrder',
    getComponent: () => require('./NewOrderScreen').NewOrderScreen,
    path: 'orders/new',
  },
  {
    name: 'Order',
    getComponent: () => require('./OrderScreen').OrderScreen,
    path: 'orders/:orderId',
    getId: ({ params }) => params.orderId,
  },
  {
    name: 'EditOrder',
    getComponent: () => require('./EditOrderScreen').EditOrderScreen,
    path: 'orders/:orderId/edit',
  },
];
