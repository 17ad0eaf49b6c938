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
    name: 'OrderSearch',
    getComponent: () => require('./OrderSearchScreen').OrderSearchScreen,
    path: 'orders/search',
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
