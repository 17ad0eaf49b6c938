export const stackRoutes = [
  {
    name: 'NewProduct',
    getComponent: () => require('./ProductScreen').NewProductScreen,
    path: 'products/new',
  },
  {
    name: 'ProductImport',
    getComponent: () => require('./ProductImportScreen').ProductImportScreen,
    path: 'products/import',
  },
  {
    name: 'Product',
    getComponent: () => require('./ProductScreen').ProductScreen,
    path: 'products/:productId',
    getId: ({ params }) => params.productId,
  },
];
