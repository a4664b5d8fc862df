export default {
  navigation: {
    label: 'Меню',
    tabsLabel: 'Основные разделы',
    skip: 'Перейти к содержимому',
  },
  plan: {free: 'Перейти на Pro'},
  syncDetails: 'Подробнее',
  update: {message: 'Вышла новая версия Сметки', action: 'Обновить'},
  notFound: {
    pageTitle: 'Страница не найдена',
    title: 'По этому адресу ничего нет',
    message: 'Возможно, в ссылке опечатка или она устарела',
    action: 'На главную',
  },
  features: {
    documents: 'Смета, договор и акт из одного заказа',
    money: 'Оплаты, долги и прибыль до копейки',
    devices: 'Одни и те же данные на телефоне и компьютере',
  },
  codeDigit: 'Цифра {{number}}',
  chooseAction: 'Выберите действие',
  datePicker: {open: 'Выбрать в календаре', previous: 'Раньше', next: 'Позже'},
  datePlaceholder: 'ДД.ММ.ГГГГ',
  timePlaceholder: 'ЧЧ:ММ',
};
