// Orders for the screenshots of PDFs and public pages.
import {createImage, uploadPhoto} from '../../server/test/support/media.js';

const WORK_LINES = [
  ['Подготовка', 'Демонтаж плитки', 28, 'м²', 450_00],
  ['Подготовка', 'Штукатурка стен по маякам', 22.5, 'м²', 800_00],
  ['Отделка', 'Укладка плитки', 28, 'м²', 2_400_00],
  ['Сантехника', 'Разводка труб ⌀20', 8, 'шт.', 4_500_00],
  ['Сантехника', 'Монтаж инсталляции', 1, 'шт.', 21_000_00],
].map(([section, name, qty, unit, price_kopecks], sort) => ({
  section,
  name,
  qty,
  unit,
  price_kopecks,
  sort,
}));

export const NEW_JOB = {
  order: {
    title: 'Ремонт ванной под ключ',
    address: 'ул. Гагарина, 14, кв. 52',
    start_date: '2027-01-11',
    deadline: '2027-01-29',
    variant_names: {1: 'Стандарт', 2: 'Эконом'},
    agreed_advance_kopecks: 60_000_00,
  },
  work_lines: [
    ...WORK_LINES,
    ...WORK_LINES.slice(0, 3).map(line => ({...line, variant: 2, section: ''})),
  ],
};

export const STARTED_JOB = {
  ...NEW_JOB,
  order: {
    ...NEW_JOB.order,
    status: 'in_progress',
    contract_date: '2027-01-10',
    discount_percent: 5,
  },
  materials: [
    {name: 'Керамогранит', qty: 30, unit: 'м²', client_price_kopecks: 1_400_00},
  ],
  receipts: [{amount_kopecks: 60_000_00}],
  tasks: WORK_LINES.map(({name, sort}) => ({
    title: name,
    sort,
    done: sort < 3,
    is_client_visible: true,
  })),
  photos: Array(7).fill({tag: 'before'}),
};

/** Long names and large amounts in every printed field. */
export const LONG_TEXT_JOB = {
  ...STARTED_JOB,
  account: {
    business_name:
      'Северо-Западная ремонтно-строительная компания «Ровный дом и партнёры»',
    legal_form: 'company',
    legal_name:
      'Общество с ограниченной ответственностью «Северо-Западная ремонтно-строительная компания»',
    legal_address:
      '191186, г. Санкт-Петербург, набережная канала Грибоедова, д. 126, лит. А, помещение 14-Н',
    inn: '7827004526',
    kpp: '782701001',
    ogrn: '1027812400868',
    bank_name: 'Северо-Западный филиал АО «Невский банк» в г. Санкт-Петербурге',
    vat_rate: 22,
  },
  client: {name: 'Константинопольская-Воскресенская Александра Вениаминовна'},
  order: {
    ...STARTED_JOB.order,
    title:
      'Капитальный ремонт четырёхкомнатной квартиры с перепланировкой, заменой инженерных сетей и утеплением двух лоджий',
    address:
      'Ленинградская область, Всеволожский район, г. Мурино, Воронцовский бульвар, д. 114, корп. 3, кв. 1052',
    variant_names: {
      1: 'Премиум с итальянским керамогранитом и тёплым полом',
      2: 'Эконом',
    },
  },
  work_lines: [
    ...STARTED_JOB.work_lines,
    {
      section:
        'Электромонтажные и слаботочные работы во всех помещениях, включая лоджии и кладовую',
      name: 'Прокладка кабеля ВВГнг(А)-LS-3×2,5/ВВГнг(А)-FRLS-5×10 в гофрированной трубе ⌀32 по потолку с креплением клипсами',
      unit: 'погонный метр',
      qty: 1234.567,
      price_kopecks: 10_000_50,
      sort: 5,
    },
  ],
};

/** Returns `lineCount` work lines, ten in each section. */
export function buildRoomLines(lineCount) {
  return Array.from({length: lineCount}, (_, sort) => ({
    ...WORK_LINES[sort % WORK_LINES.length],
    section: `Помещение ${Math.floor(sort / 10) + 1}`,
    sort,
  }));
}

export async function uploadPhotos({account, childIds}) {
  const bytes = await createImage({
    width: 640,
    height: 480,
    background: 'silver',
  })
    .jpeg()
    .toBuffer();
  for (const photoId of childIds.photos) {
    await uploadPhoto(account, photoId, bytes).expect(200);
  }
}
