import { ProductImportScreen } from './ProductImportScreen';
import { NewProductScreen, ProductScreen } from './ProductScreen';

export const stackRoutes = [
  { name: 'NewProduct', component: NewProductScreen, path: 'products/new' },
  { name: 'ProductImport', component: ProductImportScreen, path: 'products/import' },
  {
    name: 'Product',
    component: ProductScreen,
    path: 'products/:productId',
    getId: ({ params }) => params.productId,
  },
];
