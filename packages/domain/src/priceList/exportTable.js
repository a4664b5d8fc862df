// The price list as a table for formatCsv. The import recognises these titles.

const TITLES = {
  ru: {
    name: 'Наименование',
    unit: 'Ед. изм.',
    price: 'Цена, руб.',
    workType: 'Вид работ',
  },
  en: {name: 'Name', unit: 'Unit', price: 'Price, RUB', workType: 'Work type'},
};

export function buildPriceListTable(priceItems, language) {
  const titles = TITLES[language];
  return {
    columns: [
      {title: titles.name, type: 'text'},
      {title: titles.unit, type: 'text'},
      {title: titles.price, type: 'amount'},
      {title: titles.workType, type: 'text'},
    ],
    rows: priceItems.map(item => [
      item.name,
      item.unit,
      item.price_kopecks,
      item.work_type,
    ]),
  };
}
