export const polledTags = ['Orders', 'Products'];

export const handlers = {
  // A change of status also reserves, releases or deducts stock.
  'order.updated': (_order, { invalidateTags }) => invalidateTags(['Orders', 'Products']),
};
