// Russian document texts. A formatted date ends in «г.», so no period follows it.
import {BLANK_VALUE} from '../model.js';
import {RU_CONTRACT_TEXTS} from './ruContract.js';

export const RU_TEXTS = {
  numberSign: '№',
  underOrder: 'по заказу',
  underContract: 'по договору',
  toContract: 'к договору',
  order: 'Заказ',
  startDate: 'Начало',
  deadline: 'Окончание',
  advance: 'Аванс',
  noVat: 'Без НДС',
  formatVat: (rate, amount) => `В т. ч. НДС ${rate}% — ${amount}`,
  formatDated: date => `от ${date}`,
  formatPageNumber: (number, count) => `Страница ${number} из ${count}`,
  works: {
    site: 'Объект',
    items: 'Работы',
    otherItems: 'Прочие работы',
    itemsAndMaterials: 'Работы и материалы',
    certificateName: 'Акт выполненных работ',
    noClaims:
      'Перечисленные работы выполнены полностью и приняты. Заказчик не имеет претензий по объёму, качеству и срокам.',
  },
  services: {
    site: 'Адрес',
    items: 'Услуги',
    otherItems: 'Прочие услуги',
    itemsAndMaterials: 'Услуги и материалы',
    certificateName: 'Акт оказанных услуг',
    noClaims:
      'Перечисленные услуги оказаны полностью и приняты. Заказчик не имеет претензий по объёму, качеству и срокам.',
  },
  party: {
    contractor: 'Подрядчик',
    provider: 'Исполнитель',
    client: 'Заказчик',
    soleProprietor: 'ИП',
    selfEmployed: 'Плательщик налога на профессиональный доход',
    inn: 'ИНН',
    kpp: 'КПП',
    ogrn: 'ОГРН',
    ogrnip: 'ОГРНИП',
    phone: 'Тел.',
  },
  table: {
    name: 'Наименование',
    quantity: 'Кол-во',
    unit: 'Ед.',
    price: 'Цена, ₽',
    amount: 'Сумма, ₽',
    payment: 'Платёж',
    date: 'Дата',
  },
  totals: {
    discount: 'Скидка',
    materials: 'Материалы',
    total: 'Итого',
    paid: 'Оплачено',
    due: 'К оплате',
    overpaid: 'Переплата',
    formatNote: (words, vatLine) =>
      `Всего: ${words.toLowerCase()}.\n${vatLine}.`,
  },
  payment: {
    purposeLabel: 'Назначение',
    purpose: 'Оплата',
    currency: 'руб.',
    qrHint:
      'Отсканируйте код в приложении банка: реквизиты и сумма заполнятся сами.',
    phoneTransfer: 'По СБП',
    payee: 'Получатель',
    account: 'Счёт',
    bank: 'Банк',
    bik: 'БИК',
    correspondentAccount: 'Корр. счёт',
  },
  estimate: {
    name: 'Смета',
    advanceBalance: 'Остаток аванса',
    chosenVariant: `Заказчик выбрал вариант: ${BLANK_VALUE}`,
    formatVariant: name => `вариант «${name}»`,
  },
  contract: RU_CONTRACT_TEXTS,
  report: {
    name: 'Отчёт по заказу',
    status: 'Статус',
    progress: 'Ход работ',
    receipts: 'Оплаты',
    photos: 'Фотографии',
    formatPhotoLimit: (shownCount, totalCount) =>
      `Показаны последние ${shownCount} фото из ${totalCount}.`,
    statuses: {
      new: 'Новый',
      scheduled: 'Запланирован',
      in_progress: 'В работе',
      completed: 'Завершён',
      cancelled: 'Отменён',
    },
    receiptKinds: {
      advance: 'Аванс',
      tranche: 'Оплата за этап',
      final: 'Окончательный расчёт',
      refund: 'Возврат',
    },
    photoTags: {
      before: 'До',
      after: 'После',
      detail: 'Деталь',
      dispute: 'Спорное место',
    },
  },
  invoice: {
    name: 'Счёт на оплату',
    amountDue: 'К оплате',
    underInvoice: 'по счёту',
  },
  changeOrder: {
    name: 'Дополнительное соглашение',
    previous: 'Было',
    current: 'Стало',
    delta: 'Разница, ₽',
    types: {added: 'Добавлено', changed: 'Изменено', removed: 'Исключено'},
    agreedTotal: 'Прежняя цена',
    linesDelta: 'Изменения в смете',
    discountDelta: 'Пересчёт скидки',
    currentTotal: 'Новая цена',
    formatIntroduction: date =>
      `Стороны вносят изменения в смету, согласованную ${date}:`,
    formatAmendedIntroduction: number =>
      `Стороны вносят изменения в смету в редакции дополнительного соглашения № ${number}:`,
    formatPrice: amount =>
      `С учётом изменений цена договора составляет ${amount}. Внесённые платежи засчитываются в эту цену.`,
    formatStartDate: date => `Новая дата начала — ${date}`,
    formatDeadline: date => `Новая дата окончания — ${date}`,
    closing:
      'Остальные условия договора не меняются. Соглашение учитывает все изменения сметы на дату его составления, действует с момента подписания, является частью договора и составлено в двух экземплярах.',
  },
  reminder: {
    formatRequest: (title, amount) =>
      `Здравствуйте! Напоминаю об оплате по заказу «${title}»: осталось ${amount}.`,
    formatDueDate: date => `Срок оплаты — ${date}`,
    formatOverdue: date => `Срок оплаты был ${date}`,
    reportLink: 'Отчёт по заказу:',
    closing: 'Если уже оплатили, пожалуйста, дайте знать. Спасибо!',
  },
};
