import {UNITS} from './units.js';

export default {
  name: {ru: 'Дизайн и маркетинг', en: 'Design and marketing'},
  taskTemplate: {
    name: {ru: 'Дизайн-проект', en: 'A design project'},
    steps: [
      {ru: 'Бриф', en: 'Brief'},
      {ru: 'Исследование и референсы', en: 'Research and references'},
      {ru: 'Концепция', en: 'Concept'},
      {ru: 'Правки', en: 'Revisions'},
      {ru: 'Передача макетов', en: 'Delivering the files'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Айдентика', en: 'Identity'},
      priceItems: [
        {
          key: 'logo',
          name: {ru: 'Логотип', en: 'Logo'},
          unit: UNITS.project,
          priceRoubles: 30_000,
        },
        {
          key: 'brand_identity',
          name: {ru: 'Фирменный стиль', en: 'Brand identity'},
          unit: UNITS.project,
          priceRoubles: 75_000,
        },
        {
          key: 'brand_book',
          name: {ru: 'Брендбук', en: 'Brand book'},
          unit: UNITS.project,
          priceRoubles: 110_000,
        },
        {
          key: 'naming',
          name: {ru: 'Нейминг', en: 'Naming'},
          unit: UNITS.project,
          priceRoubles: 35_000,
        },
      ],
    },
    {
      name: {ru: 'Графика', en: 'Graphics'},
      priceItems: [
        {
          key: 'business_card',
          name: {ru: 'Макет визитки', en: 'Business card design'},
          unit: UNITS.piece,
          priceRoubles: 3000,
        },
        {
          key: 'flyer',
          name: {ru: 'Макет листовки', en: 'Flyer design'},
          unit: UNITS.piece,
          priceRoubles: 5000,
        },
        {
          key: 'packaging',
          name: {ru: 'Дизайн упаковки', en: 'Packaging design'},
          unit: UNITS.piece,
          priceRoubles: 32_000,
        },
        {
          key: 'presentation_slide',
          name: {ru: 'Слайд презентации', en: 'Presentation slide'},
          unit: UNITS.piece,
          priceRoubles: 1600,
        },
        {
          key: 'marketplace_card',
          name: {
            ru: 'Карточка для маркетплейса',
            en: 'Marketplace listing design',
          },
          unit: UNITS.piece,
          priceRoubles: 2500,
        },
      ],
    },
    {
      name: {ru: 'Веб-дизайн', en: 'Web design'},
      priceItems: [
        {
          key: 'landing_page_design',
          name: {ru: 'Дизайн лендинга', en: 'Landing page design'},
          unit: UNITS.project,
          priceRoubles: 42_000,
        },
        {
          key: 'app_screen',
          name: {ru: 'Экран приложения', en: 'App screen'},
          unit: UNITS.piece,
          priceRoubles: 5500,
        },
        {
          key: 'banner',
          name: {ru: 'Рекламный баннер', en: 'Advertising banner'},
          unit: UNITS.piece,
          priceRoubles: 2200,
        },
      ],
    },
    {
      name: {ru: 'Интерьер', en: 'Interiors'},
      priceItems: [
        {
          key: 'floor_plan',
          name: {ru: 'Планировочное решение', en: 'Floor plan'},
          unit: UNITS.squareMetre,
          priceRoubles: 900,
        },
        {
          key: 'interior_design',
          name: {ru: 'Дизайн-проект интерьера', en: 'Interior design'},
          unit: UNITS.squareMetre,
          priceRoubles: 3800,
        },
        {
          key: 'room_rendering',
          name: {ru: 'Визуализация помещения', en: 'Room rendering'},
          unit: UNITS.piece,
          priceRoubles: 10_000,
        },
      ],
    },
    {
      name: {ru: 'Продвижение', en: 'Promotion'},
      priceItems: [
        {
          key: 'marketing_strategy',
          name: {ru: 'Маркетинговая стратегия', en: 'Marketing strategy'},
          unit: UNITS.project,
          priceRoubles: 95_000,
        },
        {
          key: 'advertising_setup',
          name: {ru: 'Настройка рекламы', en: 'Advertising set-up'},
          unit: UNITS.job,
          priceRoubles: 25_000,
        },
        {
          key: 'advertising_management',
          name: {ru: 'Ведение рекламы', en: 'Advertising management'},
          unit: UNITS.month,
          priceRoubles: 28_000,
        },
        {
          key: 'social_media',
          name: {ru: 'Ведение соцсетей', en: 'Social media management'},
          unit: UNITS.month,
          priceRoubles: 42_000,
        },
        {
          key: 'seo',
          name: {ru: 'Поисковое продвижение', en: 'Search engine optimisation'},
          unit: UNITS.month,
          priceRoubles: 48_000,
        },
      ],
    },
  ],
};
