import {UNITS} from './units.js';

export default {
  name: {
    ru: 'Спецтехника и промуслуги',
    en: 'Machinery and industrial services',
  },
  taskTemplate: {
    name: {ru: 'Работа на объекте', en: 'Work on site'},
    steps: [
      {ru: 'Осмотр площадки и подъезда', en: 'Checking the site and access'},
      {ru: 'Пропуска и допуски', en: 'Passes and permits'},
      {ru: 'Подача техники', en: 'Delivering the machinery'},
      {ru: 'Выполнение работ', en: 'Doing the work'},
      {ru: 'Подписание сменного рапорта', en: 'Signing the shift report'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Земляные работы', en: 'Earthmoving'},
      priceItems: [
        {
          key: 'backhoe',
          name: {ru: 'Экскаватор-погрузчик', en: 'Backhoe loader'},
          unit: UNITS.hour,
          priceRoubles: 3500,
        },
        {
          key: 'mini_excavator',
          name: {ru: 'Мини-экскаватор', en: 'Mini excavator'},
          unit: UNITS.hour,
          priceRoubles: 2800,
        },
        {
          key: 'crawler_excavator',
          name: {ru: 'Гусеничный экскаватор', en: 'Crawler excavator'},
          unit: UNITS.shift,
          priceRoubles: 34_000,
        },
        {
          key: 'bulldozer',
          name: {ru: 'Бульдозер', en: 'Bulldozer'},
          unit: UNITS.shift,
          priceRoubles: 32_000,
        },
        {
          key: 'auger',
          name: {ru: 'Ямобур', en: 'Auger truck'},
          unit: UNITS.hour,
          priceRoubles: 3800,
        },
        {
          key: 'roller',
          name: {ru: 'Грунтовый каток', en: 'Soil compactor'},
          unit: UNITS.shift,
          priceRoubles: 25_000,
        },
      ],
    },
    {
      name: {ru: 'Подъём', en: 'Lifting'},
      priceItems: [
        {
          key: 'truck_crane',
          name: {ru: 'Автокран 25 т', en: 'Truck crane, 25 t'},
          unit: UNITS.hour,
          priceRoubles: 4200,
        },
        {
          key: 'loader_crane',
          name: {ru: 'Кран-манипулятор', en: 'Loader crane'},
          unit: UNITS.hour,
          priceRoubles: 3300,
        },
        {
          key: 'aerial_platform',
          name: {ru: 'Автовышка 22 м', en: 'Aerial platform, 22 m'},
          unit: UNITS.hour,
          priceRoubles: 2900,
        },
        {
          key: 'rigging',
          name: {ru: 'Такелажные работы', en: 'Rigging'},
          unit: UNITS.hour,
          priceRoubles: 1500,
        },
      ],
    },
    {
      name: {ru: 'Перевозка', en: 'Haulage'},
      priceItems: [
        {
          key: 'dump_truck',
          name: {ru: 'Самосвал 20 м³', en: 'Dump truck, 20 m³'},
          unit: UNITS.trip,
          priceRoubles: 11_000,
        },
        {
          key: 'low_loader',
          name: {ru: 'Доставка техники тралом', en: 'Delivery by low loader'},
          unit: UNITS.trip,
          priceRoubles: 22_000,
        },
        {
          key: 'soil_removal',
          name: {ru: 'Вывоз грунта', en: 'Soil removal'},
          unit: UNITS.cubicMetre,
          priceRoubles: 750,
        },
        {
          key: 'out_of_town_travel',
          name: {ru: 'Подача за город', en: 'Travel out of town'},
          unit: UNITS.kilometre,
          priceRoubles: 120,
        },
      ],
    },
    {
      name: {ru: 'Промышленные услуги', en: 'Industrial services'},
      priceItems: [
        {
          key: 'welding',
          name: {ru: 'Сварочные работы', en: 'Welding'},
          unit: UNITS.hour,
          priceRoubles: 2200,
        },
        {
          key: 'core_drilling',
          name: {
            ru: 'Алмазное сверление, за отверстие',
            en: 'Core drilling, per hole',
          },
          unit: UNITS.piece,
          priceRoubles: 3500,
        },
        {
          key: 'sandblasting',
          name: {ru: 'Пескоструйная очистка', en: 'Sandblasting'},
          unit: UNITS.squareMetre,
          priceRoubles: 750,
        },
        {
          key: 'hydraulic_breaker',
          name: {ru: 'Демонтаж гидромолотом', en: 'Hydraulic breaker'},
          unit: UNITS.hour,
          priceRoubles: 4300,
        },
        {
          key: 'generator',
          name: {ru: 'Дизельный генератор', en: 'Diesel generator'},
          unit: UNITS.shift,
          priceRoubles: 9000,
        },
        {
          key: 'snow_clearing',
          name: {ru: 'Уборка снега погрузчиком', en: 'Snow clearing by loader'},
          unit: UNITS.hour,
          priceRoubles: 3200,
        },
      ],
    },
  ],
};
