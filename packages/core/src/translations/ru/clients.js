export default {
  list: {
    search: 'Имя, телефон или адрес',
    tabs: 'Список клиентов',
    closeArchive: 'К текущим',
    count_one: '{{count}} клиент',
    count_few: '{{count}} клиента',
    count_many: '{{count}} клиентов',
    count_other: '{{count}} клиента',
  },
  empty: {
    noClients: 'Клиентов пока нет',
    noActive: 'Все клиенты в архиве',
    message: 'Телефон, адрес, заказы и долг каждого клиента будут под рукой',
    action: 'Добавить клиента',
    archiveMessage: 'Сюда можно убрать клиентов без активных заказов',
    show: 'Показать: {{count}}',
  },
  summary: {
    orderCount_one: '{{count}}\u00A0заказ',
    orderCount_few: '{{count}}\u00A0заказа',
    orderCount_many: '{{count}}\u00A0заказов',
    orderCount_other: '{{count}}\u00A0заказа',
    noOrders: 'Нет заказов',
    due: 'долг {{amount}}',
    owed: 'остаток {{amount}}',
    paid: 'оплачено',
    noEstimate: 'нет сметы',
    unconfirmed: 'новый заказ',
    balance: 'Расчёты',
  },
  card: {
    actions: 'Действия с клиентом',
    archived: 'Клиент в архиве',
    showNotes: 'Показать заметки и метки',
    addContacts: 'Добавить телефон и адрес',
    history: 'История заказов',
    emptyHistory: 'Здесь соберутся все заказы этого клиента',
  },
  missing: {
    title: 'Этого клиента больше нет',
    message:
      'Возможно, его удалили на другом устройстве. Недавно удалённого клиента можно восстановить',
  },
  archive: {
    done: 'Клиент убран в архив',
    refused: 'Сначала завершите или отмените активные заказы клиента',
  },
  deletion: {
    title: 'Удалить клиента?',
    restorable: 'Клиента можно восстановить в течение {{dayCount}} дней.',
    permanent:
      'Клиент есть только на этом устройстве, вернуть его не получится.',
    done: 'Клиент удалён',
  },
  form: {
    newTitle: 'Новый клиент',
    editTitle: 'Изменить клиента',
    name: 'Имя',
    namePlaceholder: 'Человек или организация',
    phone: 'Телефон',
    openDuplicate: 'Открыть карточку',
  },
};
