import {UNITS} from './units.js';

export default {
  name: {ru: 'IT', en: 'IT'},
  taskTemplate: {
    name: {ru: 'Разработка проекта', en: 'A development project'},
    steps: [
      {ru: 'Техническое задание', en: 'Specification'},
      {ru: 'Прототип', en: 'Prototype'},
      {ru: 'Разработка', en: 'Development'},
      {ru: 'Тестирование', en: 'Testing'},
      {ru: 'Запуск', en: 'Launch'},
      {
        ru: 'Передача доступов и инструкций',
        en: 'Handing over access and guides',
      },
    ],
  },
  workTypes: [
    {
      name: {ru: 'Сайты', en: 'Websites'},
      priceItems: [
        {
          key: 'landing_page',
          name: {ru: 'Лендинг', en: 'Landing page'},
          unit: UNITS.project,
          priceRoubles: 50_000,
        },
        {
          key: 'company_website',
          name: {ru: 'Сайт компании', en: 'Company website'},
          unit: UNITS.project,
          priceRoubles: 150_000,
        },
        {
          key: 'online_shop',
          name: {ru: 'Интернет-магазин', en: 'Online shop'},
          unit: UNITS.project,
          priceRoubles: 300_000,
        },
        {
          key: 'page_markup',
          name: {ru: 'Вёрстка страницы', en: 'Coding a page'},
          unit: UNITS.page,
          priceRoubles: 8000,
        },
        {
          key: 'website_changes',
          name: {ru: 'Доработка сайта', en: 'Website changes'},
          unit: UNITS.hour,
          priceRoubles: 3000,
        },
      ],
    },
    {
      name: {ru: 'Разработка', en: 'Development'},
      priceItems: [
        {
          key: 'specification',
          name: {ru: 'Техническое задание', en: 'Writing a specification'},
          unit: UNITS.job,
          priceRoubles: 30_000,
        },
        {
          key: 'backend_development',
          name: {ru: 'Серверная разработка', en: 'Back-end development'},
          unit: UNITS.hour,
          priceRoubles: 3800,
        },
        {
          key: 'mobile_development',
          name: {ru: 'Мобильная разработка', en: 'Mobile development'},
          unit: UNITS.hour,
          priceRoubles: 4000,
        },
        {
          key: 'chat_bot',
          name: {ru: 'Чат-бот', en: 'Chat bot'},
          unit: UNITS.project,
          priceRoubles: 45_000,
        },
        {
          key: 'testing',
          name: {ru: 'Тестирование', en: 'Testing'},
          unit: UNITS.hour,
          priceRoubles: 2200,
        },
      ],
    },
    {
      name: {ru: 'Интеграции', en: 'Integrations'},
      priceItems: [
        {
          key: 'crm_setup',
          name: {ru: 'Внедрение CRM', en: 'CRM set-up'},
          unit: UNITS.project,
          priceRoubles: 75_000,
        },
        {
          key: 'accounting_software',
          name: {ru: 'Доработка 1С', en: '1C customisation'},
          unit: UNITS.hour,
          priceRoubles: 3800,
        },
        {
          key: 'online_payments',
          name: {
            ru: 'Подключение онлайн-оплаты',
            en: 'Connecting online payments',
          },
          unit: UNITS.job,
          priceRoubles: 15_000,
        },
      ],
    },
    {
      name: {ru: 'Сети и серверы', en: 'Networks and servers'},
      priceItems: [
        {
          key: 'server_setup',
          name: {ru: 'Настройка сервера', en: 'Server set-up'},
          unit: UNITS.piece,
          priceRoubles: 13_000,
        },
        {
          key: 'workstation_setup',
          name: {ru: 'Настройка рабочего места', en: 'Workstation set-up'},
          unit: UNITS.piece,
          priceRoubles: 3000,
        },
        {
          key: 'network_outlet',
          name: {
            ru: 'Монтаж сетевой розетки',
            en: 'Installing a network outlet',
          },
          unit: UNITS.piece,
          priceRoubles: 1600,
        },
        {
          key: 'backup_setup',
          name: {ru: 'Настройка резервного копирования', en: 'Backup set-up'},
          unit: UNITS.job,
          priceRoubles: 9000,
        },
      ],
    },
    {
      name: {ru: 'Поддержка', en: 'Support'},
      priceItems: [
        {
          key: 'website_support',
          name: {ru: 'Поддержка сайта', en: 'Website support'},
          unit: UNITS.month,
          priceRoubles: 16_000,
        },
        {
          key: 'office_support',
          name: {ru: 'Обслуживание офиса', en: 'Office IT support'},
          unit: UNITS.month,
          priceRoubles: 28_000,
        },
        {
          key: 'consultation',
          name: {ru: 'Консультация', en: 'Consultation'},
          unit: UNITS.hour,
          priceRoubles: 4000,
        },
      ],
    },
  ],
};
