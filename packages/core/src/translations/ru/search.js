export default {
  placeholder: 'Заказ, клиент, телефон, адрес',
  webPlaceholder: 'Заказ, клиент, работа из прайса или раздел',
  recentOrders: 'Последние заказы',
  pages: 'Разделы',
  actions: 'Действия',
  results: 'Результаты поиска',
  allResults: 'Показать все: {{count}}',
  moreResults: 'Показать ещё ({{count}})',
  startTitle: 'Поиск по заказам и клиентам',
  hint: 'Ищите по названию, номеру заказа, имени, телефону, адресу или метке',
  keys: {move: 'выбрать', open: 'открыть', close: 'закрыть'},
};
