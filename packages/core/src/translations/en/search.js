export default {
  placeholder: 'Order, client, phone, address',
  webPlaceholder: 'Order, client, price list item or page',
  recentOrders: 'Latest orders',
  pages: 'Pages',
  actions: 'Actions',
  results: 'Search results',
  allResults: 'Show all {{count}}',
  moreResults: 'Show more ({{count}})',
  startTitle: 'Search orders and clients',
  hint: 'Search by title, order number, name, phone, address or tag',
  keys: {move: 'select', open: 'open', close: 'close'},
};
