// The consent text and the privacy policy. Each section is a heading and a paragraph.

export const LEGAL_TEXTS = {
  ru: {
    operatorLabels: {
      title: 'Оператор',
      name: 'Наименование',
      inn: 'ИНН',
      ogrn: 'ОГРН',
      address: 'Адрес',
      email: 'Почта для обращений',
      site: 'Сайт',
    },
    consent: {
      title: 'Согласие на обработку персональных данных',
      sections: [
        [
          'Кому я даю согласие',
          'Отмечая согласие при входе в Сметку, я свободно и в своём интересе разрешаю оператору, указанному ниже, обрабатывать мои персональные данные по Федеральному закону № 152-ФЗ.',
        ],
        [
          'Какие данные',
          'Номер телефона или адрес почты, название устройства, а также имя, реквизиты, фотографии и другие сведения, которые я сам вношу в Сметку.',
        ],
        [
          'Зачем',
          'Чтобы я мог входить в аккаунт, хранить и синхронизировать свои записи, готовить документы и оплачивать тариф.',
        ],
        [
          'Что с ними делают',
          'Собирают, записывают, хранят, уточняют, используют и удаляют с помощью программ на серверах в России. Телефон или почту передают оператору связи или почтовому сервису только для доставки кода.',
        ],
        [
          'Срок и отзыв',
          'Согласие действует, пока существует аккаунт. Чтобы отозвать его, достаточно удалить аккаунт в профиле или написать оператору.',
        ],
      ],
    },
    privacy: {
      title: 'Политика конфиденциальности',
      sections: [
        [
          'Что мы храним',
          'Ваш телефон или почту, список устройств, с которых вы вошли, и то, что вы внесли сами: клиентов, заказы, оплаты, фотографии и реквизиты. Данные хранятся на серверах в России и передаются по зашифрованному соединению.',
        ],
        [
          'Данные ваших клиентов',
          'Мы обрабатываем их по вашему поручению и только для работы Сметки. Основание для их обработки, например договор с клиентом, обеспечиваете вы.',
        ],
        [
          'Кто видит записи',
          'Те, кто вошёл в ваш аккаунт. По созданной вами ссылке клиент видит только смету или отчёт, без закупочных цен, расходов и заметок. Мы не продаём данные и не показываем рекламу.',
        ],
        [
          'Что остаётся на телефоне',
          'Номер входящего звонка сверяется со списком клиентов на самом телефоне и никуда не отправляется. Из загруженных фотографий мы удаляем координаты и другие метаданные.',
        ],
        [
          'Отчёты о сбоях',
          'При сбое приложение может отправить в сервис Bugsnag модель телефона, версию приложения и место ошибки в программе. Ваших записей и контактов в отчёте нет.',
        ],
        [
          'Выгрузка и удаление',
          'В профиле можно скачать все свои данные и удалить аккаунт. Удалённые заказы и клиенты хранятся 30 дней, чтобы их можно было восстановить, а затем стираются.',
        ],
      ],
    },
  },
  en: {
    operatorLabels: {
      title: 'Operator',
      name: 'Name',
      inn: 'Tax number (INN)',
      ogrn: 'Registration number (OGRN)',
      address: 'Address',
      email: 'E-mail for requests',
      site: 'Site',
    },
    consent: {
      title: 'Consent to the processing of personal data',
      sections: [
        [
          'Who receives my consent',
          'By ticking the consent box when I sign in to Smetka, I freely allow the operator named below to process my personal data under Russian Federal Law No. 152-FZ.',
        ],
        [
          'Which data',
          'My phone number or e-mail address, my device name, and the name, business details, photos and other information that I enter in Smetka.',
        ],
        [
          'Purpose',
          'To let me sign in, store and sync my records, prepare documents and pay for a plan.',
        ],
        [
          'What is done with it',
          'It is collected, recorded, stored, updated, used and deleted by software on servers in Russia. My phone number or e-mail address is passed to a carrier or mail service only to deliver a code.',
        ],
        [
          'Term and withdrawal',
          'The consent lasts as long as the account exists. To withdraw it, I can delete the account in Profile or write to the operator.',
        ],
      ],
    },
    privacy: {
      title: 'Privacy policy',
      sections: [
        [
          'What we store',
          'Your phone number or e-mail address, the devices that you signed in on, and what you enter: clients, orders, payments, photos and business details. The data is stored on servers in Russia and travels over an encrypted connection.',
        ],
        [
          'Your clients’ data',
          'We process it on your instruction and only to run Smetka. You provide the legal basis for it, such as a contract with the client.',
        ],
        [
          'Who sees your records',
          'Anyone signed in to your account. A link that you create shows a client only the estimate or the report, without purchase costs, expenses or notes. We sell no data and show no advertising.',
        ],
        [
          'What stays on the phone',
          'An incoming number is matched against your clients on the phone itself and is sent nowhere. We remove the location and other metadata from uploaded photos.',
        ],
        [
          'Crash reports',
          'After a crash, the app may send the phone model, the app version and the location of the error in the program to Bugsnag. A report holds none of your records or contacts.',
        ],
        [
          'Export and deletion',
          'In Profile you can download all of your data and delete the account. Deleted orders and clients are kept for 30 days so that you can restore them, and are then erased.',
        ],
      ],
    },
  },
};
