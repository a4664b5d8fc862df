import {UNITS} from './units.js';

export default {
  name: {ru: 'Фото, видео и звук', en: 'Photo, video and sound'},
  taskTemplate: {
    name: {ru: 'Съёмка', en: 'A shoot'},
    steps: [
      {ru: 'Бриф и референсы', en: 'Brief and references'},
      {ru: 'Локация и техника', en: 'Location and equipment'},
      {ru: 'Съёмка', en: 'The shoot'},
      {ru: 'Отбор материала', en: 'Selecting material'},
      {ru: 'Обработка и правки', en: 'Editing and revisions'},
      {ru: 'Передача файлов', en: 'Delivering the files'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Фотосъёмка', en: 'Photography'},
      priceItems: [
        {
          key: 'portrait_session',
          name: {ru: 'Портретная фотосессия', en: 'Portrait session'},
          unit: UNITS.hour,
          priceRoubles: 7000,
        },
        {
          key: 'event_photography',
          name: {ru: 'Репортажная съёмка', en: 'Event photography'},
          unit: UNITS.hour,
          priceRoubles: 5500,
        },
        {
          key: 'wedding_photography',
          name: {ru: 'Свадебная съёмка', en: 'Wedding photography'},
          unit: UNITS.day,
          priceRoubles: 65_000,
        },
        {
          key: 'product_photo',
          name: {ru: 'Предметное фото', en: 'Product photo'},
          unit: UNITS.piece,
          priceRoubles: 500,
        },
        {
          key: 'interior_photography',
          name: {ru: 'Съёмка интерьера', en: 'Interior photography'},
          unit: UNITS.hour,
          priceRoubles: 6000,
        },
      ],
    },
    {
      name: {ru: 'Видеосъёмка', en: 'Video'},
      priceItems: [
        {
          key: 'camera_operator',
          name: {ru: 'Оператор с камерой', en: 'Camera operator'},
          unit: UNITS.hour,
          priceRoubles: 6000,
        },
        {
          key: 'short_video',
          name: {
            ru: 'Короткий ролик для соцсетей',
            en: 'Short social media video',
          },
          unit: UNITS.piece,
          priceRoubles: 6500,
        },
        {
          key: 'promo_video',
          name: {ru: 'Рекламный ролик', en: 'Promotional video'},
          unit: UNITS.project,
          priceRoubles: 95_000,
        },
        {
          key: 'live_stream',
          name: {ru: 'Онлайн-трансляция', en: 'Live stream'},
          unit: UNITS.hour,
          priceRoubles: 14_000,
        },
      ],
    },
    {
      name: {ru: 'Обработка', en: 'Post-production'},
      priceItems: [
        {
          key: 'retouching',
          name: {ru: 'Ретушь фотографии', en: 'Photo retouching'},
          unit: UNITS.piece,
          priceRoubles: 450,
        },
        {
          key: 'video_editing',
          name: {ru: 'Монтаж видео', en: 'Video editing'},
          unit: UNITS.minute,
          priceRoubles: 2800,
        },
        {
          key: 'colour_grading',
          name: {ru: 'Цветокоррекция видео', en: 'Colour grading'},
          unit: UNITS.minute,
          priceRoubles: 1300,
        },
        {
          key: 'titles',
          name: {ru: 'Титры и графика', en: 'Titles and graphics'},
          unit: UNITS.job,
          priceRoubles: 7000,
        },
        {
          key: 'photo_book',
          name: {ru: 'Макет фотокниги', en: 'Photo book layout'},
          unit: UNITS.piece,
          priceRoubles: 8000,
        },
      ],
    },
    {
      name: {ru: 'Звук', en: 'Sound'},
      priceItems: [
        {
          key: 'studio_recording',
          name: {ru: 'Запись в студии', en: 'Studio recording'},
          unit: UNITS.hour,
          priceRoubles: 2500,
        },
        {
          key: 'mixing',
          name: {ru: 'Сведение трека', en: 'Mixing a track'},
          unit: UNITS.piece,
          priceRoubles: 10_000,
        },
        {
          key: 'mastering',
          name: {ru: 'Мастеринг трека', en: 'Mastering a track'},
          unit: UNITS.piece,
          priceRoubles: 3500,
        },
        {
          key: 'voice_over',
          name: {ru: 'Дикторская озвучка', en: 'Voice-over'},
          unit: UNITS.minute,
          priceRoubles: 1500,
        },
      ],
    },
    {
      name: {ru: 'Аренда', en: 'Rental'},
      priceItems: [
        {
          key: 'studio_rental',
          name: {ru: 'Аренда студии', en: 'Studio rental'},
          unit: UNITS.hour,
          priceRoubles: 2400,
        },
        {
          key: 'lighting_rental',
          name: {ru: 'Аренда света', en: 'Lighting rental'},
          unit: UNITS.shift,
          priceRoubles: 6500,
        },
      ],
    },
  ],
};
