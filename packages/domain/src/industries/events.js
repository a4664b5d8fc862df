import {UNITS} from './units.js';

export default {
  name: {ru: 'Мероприятия', en: 'Events'},
  taskTemplate: {
    name: {ru: 'Подготовка мероприятия', en: 'Preparing an event'},
    steps: [
      {ru: 'Встреча и бриф', en: 'Meeting and brief'},
      {ru: 'Площадка и подрядчики', en: 'Venue and suppliers'},
      {ru: 'Сценарий и тайминг', en: 'Script and schedule'},
      {ru: 'Монтаж и репетиция', en: 'Set-up and rehearsal'},
      {ru: 'Проведение', en: 'The event'},
      {ru: 'Демонтаж', en: 'Take-down'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Организация', en: 'Planning'},
      priceItems: [
        {
          key: 'concept',
          name: {ru: 'Концепция и сценарий', en: 'Concept and script'},
          unit: UNITS.job,
          priceRoubles: 25_000,
        },
        {
          key: 'wedding_planning',
          name: {ru: 'Организация свадьбы', en: 'Wedding planning'},
          unit: UNITS.project,
          priceRoubles: 120_000,
        },
        {
          key: 'venue_search',
          name: {ru: 'Подбор площадки', en: 'Finding a venue'},
          unit: UNITS.job,
          priceRoubles: 12_000,
        },
        {
          key: 'coordinator',
          name: {ru: 'Координатор на площадке', en: 'On-site coordinator'},
          unit: UNITS.hour,
          priceRoubles: 2500,
        },
      ],
    },
    {
      name: {ru: 'Программа', en: 'Entertainment'},
      priceItems: [
        {
          key: 'host',
          name: {ru: 'Ведущий', en: 'Host'},
          unit: UNITS.hour,
          priceRoubles: 10_000,
        },
        {
          key: 'dj',
          name: {ru: 'Диджей', en: 'DJ'},
          unit: UNITS.hour,
          priceRoubles: 4500,
        },
        {
          key: 'entertainer',
          name: {ru: 'Детский аниматор', en: 'Children’s entertainer'},
          unit: UNITS.hour,
          priceRoubles: 4000,
        },
        {
          key: 'cover_band',
          name: {ru: 'Выступление кавер-группы', en: 'Cover band performance'},
          unit: UNITS.job,
          priceRoubles: 90_000,
        },
      ],
    },
    {
      name: {ru: 'Оформление', en: 'Decoration'},
      priceItems: [
        {
          key: 'photo_backdrop',
          name: {ru: 'Фотозона', en: 'Photo backdrop'},
          unit: UNITS.piece,
          priceRoubles: 28_000,
        },
        {
          key: 'ceremony_arch',
          name: {ru: 'Арка для церемонии', en: 'Ceremony arch'},
          unit: UNITS.piece,
          priceRoubles: 32_000,
        },
        {
          key: 'table_flowers',
          name: {ru: 'Цветы на стол гостей', en: 'Table flowers'},
          unit: UNITS.piece,
          priceRoubles: 4000,
        },
        {
          key: 'balloon_garland',
          name: {ru: 'Гирлянда из шаров', en: 'Balloon garland'},
          unit: UNITS.linearMetre,
          priceRoubles: 1800,
        },
      ],
    },
    {
      name: {ru: 'Техника', en: 'Equipment'},
      priceItems: [
        {
          key: 'sound_system',
          name: {ru: 'Комплект звука', en: 'Sound system'},
          unit: UNITS.day,
          priceRoubles: 20_000,
        },
        {
          key: 'lighting',
          name: {ru: 'Комплект света', en: 'Lighting set'},
          unit: UNITS.day,
          priceRoubles: 18_000,
        },
        {
          key: 'projector',
          name: {ru: 'Проектор с экраном', en: 'Projector and screen'},
          unit: UNITS.day,
          priceRoubles: 8000,
        },
        {
          key: 'marquee',
          name: {ru: 'Шатёр с монтажом', en: 'Marquee with set-up'},
          unit: UNITS.day,
          priceRoubles: 40_000,
        },
      ],
    },
    {
      name: {ru: 'Обслуживание', en: 'Catering'},
      priceItems: [
        {
          key: 'buffet',
          name: {ru: 'Фуршет', en: 'Buffet'},
          unit: UNITS.person,
          priceRoubles: 3200,
        },
        {
          key: 'banquet',
          name: {ru: 'Банкет', en: 'Banquet'},
          unit: UNITS.person,
          priceRoubles: 6500,
        },
        {
          key: 'coffee_break',
          name: {ru: 'Кофе-брейк', en: 'Coffee break'},
          unit: UNITS.person,
          priceRoubles: 900,
        },
        {
          key: 'waiter',
          name: {ru: 'Официант', en: 'Waiter'},
          unit: UNITS.shift,
          priceRoubles: 5500,
        },
      ],
    },
  ],
};
