import {UNITS} from './units.js';

export default {
  name: {ru: 'Тексты и переводы', en: 'Text and translation'},
  taskTemplate: {
    name: {ru: 'Работа над текстом', en: 'Working on a text'},
    steps: [
      {ru: 'Бриф и исходники', en: 'Brief and source files'},
      {ru: 'План и глоссарий', en: 'Outline and glossary'},
      {ru: 'Черновик', en: 'First draft'},
      {ru: 'Правки заказчика', en: 'Client’s revisions'},
      {ru: 'Вычитка и сдача', en: 'Proofreading and delivery'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Письменный перевод', en: 'Translation'},
      priceItems: [
        {
          key: 'general_translation',
          name: {ru: 'Перевод общей тематики', en: 'General translation'},
          unit: UNITS.page,
          priceRoubles: 750,
        },
        {
          key: 'technical_translation',
          name: {ru: 'Технический перевод', en: 'Technical translation'},
          unit: UNITS.page,
          priceRoubles: 1000,
        },
        {
          key: 'legal_translation',
          name: {ru: 'Юридический перевод', en: 'Legal translation'},
          unit: UNITS.page,
          priceRoubles: 1100,
        },
        {
          key: 'chinese_translation',
          name: {ru: 'Перевод с китайского', en: 'Translation from Chinese'},
          unit: UNITS.page,
          priceRoubles: 1500,
        },
        {
          key: 'personal_document',
          name: {
            ru: 'Перевод личного документа',
            en: 'Translating a personal document',
          },
          unit: UNITS.piece,
          priceRoubles: 1300,
        },
        {
          key: 'subtitles',
          name: {ru: 'Перевод субтитров', en: 'Translating subtitles'},
          unit: UNITS.minute,
          priceRoubles: 450,
        },
      ],
    },
    {
      name: {ru: 'Устный перевод', en: 'Interpreting'},
      priceItems: [
        {
          key: 'consecutive_interpreting',
          name: {
            ru: 'Последовательный перевод',
            en: 'Consecutive interpreting',
          },
          unit: UNITS.hour,
          priceRoubles: 4500,
        },
        {
          key: 'simultaneous_interpreting',
          name: {ru: 'Синхронный перевод', en: 'Simultaneous interpreting'},
          unit: UNITS.hour,
          priceRoubles: 8500,
        },
      ],
    },
    {
      name: {ru: 'Копирайтинг', en: 'Copywriting'},
      priceItems: [
        {
          key: 'article',
          name: {ru: 'Статья для блога', en: 'Blog article'},
          unit: UNITS.thousandCharacters,
          priceRoubles: 900,
        },
        {
          key: 'landing_page_copy',
          name: {ru: 'Текст для лендинга', en: 'Landing page copy'},
          unit: UNITS.piece,
          priceRoubles: 16_000,
        },
        {
          key: 'social_post',
          name: {ru: 'Пост для соцсетей', en: 'Social media post'},
          unit: UNITS.piece,
          priceRoubles: 1500,
        },
        {
          key: 'product_description',
          name: {ru: 'Описание товара', en: 'Product description'},
          unit: UNITS.piece,
          priceRoubles: 600,
        },
        {
          key: 'press_release',
          name: {ru: 'Пресс-релиз', en: 'Press release'},
          unit: UNITS.piece,
          priceRoubles: 7500,
        },
        {
          key: 'sales_proposal',
          name: {ru: 'Коммерческое предложение', en: 'Sales proposal'},
          unit: UNITS.piece,
          priceRoubles: 12_000,
        },
      ],
    },
    {
      name: {ru: 'Редактура', en: 'Editing'},
      priceItems: [
        {
          key: 'proofreading',
          name: {ru: 'Корректура', en: 'Proofreading'},
          unit: UNITS.thousandCharacters,
          priceRoubles: 110,
        },
        {
          key: 'copy_editing',
          name: {ru: 'Литературная редактура', en: 'Copy editing'},
          unit: UNITS.thousandCharacters,
          priceRoubles: 240,
        },
        {
          key: 'native_review',
          name: {
            ru: 'Вычитка носителем языка',
            en: 'Review by a native speaker',
          },
          unit: UNITS.page,
          priceRoubles: 1200,
        },
      ],
    },
    {
      name: {ru: 'Оформление', en: 'Preparation'},
      priceItems: [
        {
          key: 'transcription',
          name: {ru: 'Расшифровка записи', en: 'Transcription'},
          unit: UNITS.minute,
          priceRoubles: 50,
        },
        {
          key: 'formatting',
          name: {
            ru: 'Вёрстка по оригиналу',
            en: 'Formatting to match the original',
          },
          unit: UNITS.page,
          priceRoubles: 250,
        },
        {
          key: 'certification',
          name: {ru: 'Заверение у нотариуса', en: 'Arranging notarisation'},
          unit: UNITS.piece,
          priceRoubles: 1800,
        },
      ],
    },
  ],
};
