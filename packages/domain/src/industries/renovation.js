import {UNITS} from './units.js';

export default {
  name: {ru: 'Ремонт и отделка', en: 'Renovation'},
  taskTemplate: {
    name: {ru: 'Ремонт под ключ', en: 'Full renovation'},
    steps: [
      {ru: 'Демонтаж', en: 'Strip-out'},
      {ru: 'Электрика и разводка труб', en: 'Wiring and pipework'},
      {ru: 'Штукатурка и стяжка', en: 'Plaster and screed'},
      {ru: 'Чистовая отделка', en: 'Finishes'},
      {ru: 'Установка сантехники и дверей', en: 'Fixtures and doors'},
      {ru: 'Уборка и сдача работ', en: 'Clean-up and handover'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Стены', en: 'Walls'},
      priceItems: [
        {
          key: 'wall_priming',
          name: {ru: 'Грунтовка стен', en: 'Priming walls'},
          unit: UNITS.squareMetre,
          priceRoubles: 90,
        },
        {
          key: 'wall_plastering',
          name: {
            ru: 'Штукатурка стен по маякам',
            en: 'Plastering walls to guides',
          },
          unit: UNITS.squareMetre,
          priceRoubles: 800,
        },
        {
          key: 'wall_skimming',
          name: {ru: 'Шпаклёвка под обои', en: 'Skimming for wallpaper'},
          unit: UNITS.squareMetre,
          priceRoubles: 420,
        },
        {
          key: 'tiling',
          name: {ru: 'Укладка плитки', en: 'Tiling'},
          unit: UNITS.squareMetre,
          priceRoubles: 2400,
        },
        {
          key: 'grouting',
          name: {ru: 'Затирка швов', en: 'Grouting'},
          unit: UNITS.squareMetre,
          priceRoubles: 250,
        },
        {
          key: 'wall_painting',
          name: {ru: 'Покраска в два слоя', en: 'Painting, two coats'},
          unit: UNITS.squareMetre,
          priceRoubles: 380,
        },
        {
          key: 'reveals',
          name: {ru: 'Откосы', en: 'Window reveals'},
          unit: UNITS.linearMetre,
          priceRoubles: 1100,
        },
        {
          key: 'wallpapering',
          name: {ru: 'Поклейка обоев', en: 'Hanging wallpaper'},
          unit: UNITS.squareMetre,
          priceRoubles: 450,
        },
      ],
    },
    {
      name: {ru: 'Пол', en: 'Floor'},
      priceItems: [
        {
          key: 'waterproofing',
          name: {ru: 'Гидроизоляция', en: 'Waterproofing'},
          unit: UNITS.squareMetre,
          priceRoubles: 550,
        },
        {
          key: 'floor_screed',
          name: {ru: 'Стяжка пола', en: 'Floor screed'},
          unit: UNITS.squareMetre,
          priceRoubles: 850,
        },
        {
          key: 'self_levelling',
          name: {ru: 'Наливной пол', en: 'Self-levelling floor'},
          unit: UNITS.squareMetre,
          priceRoubles: 450,
        },
        {
          key: 'laminate',
          name: {ru: 'Укладка ламината', en: 'Laying laminate'},
          unit: UNITS.squareMetre,
          priceRoubles: 600,
        },
        {
          key: 'vinyl_flooring',
          name: {ru: 'Укладка кварцвинила', en: 'Laying vinyl tiles'},
          unit: UNITS.squareMetre,
          priceRoubles: 750,
        },
        {
          key: 'skirting',
          name: {ru: 'Монтаж плинтуса', en: 'Fitting skirting boards'},
          unit: UNITS.linearMetre,
          priceRoubles: 250,
        },
      ],
    },
    {
      name: {ru: 'Потолок', en: 'Ceiling'},
      priceItems: [
        {
          key: 'slatted_ceiling',
          name: {ru: 'Реечный потолок', en: 'Slatted ceiling'},
          unit: UNITS.squareMetre,
          priceRoubles: 2000,
        },
        {
          key: 'stretch_ceiling',
          name: {ru: 'Натяжной потолок', en: 'Stretch ceiling'},
          unit: UNITS.squareMetre,
          priceRoubles: 1100,
        },
        {
          key: 'plasterboard_ceiling',
          name: {ru: 'Потолок из гипсокартона', en: 'Plasterboard ceiling'},
          unit: UNITS.squareMetre,
          priceRoubles: 1500,
        },
        {
          key: 'ceiling_painting',
          name: {ru: 'Покраска потолка', en: 'Painting the ceiling'},
          unit: UNITS.squareMetre,
          priceRoubles: 500,
        },
      ],
    },
    {
      name: {ru: 'Сантехника', en: 'Plumbing'},
      priceItems: [
        {
          key: 'pipework',
          name: {ru: 'Разводка труб', en: 'Pipework, per outlet'},
          unit: UNITS.piece,
          priceRoubles: 4500,
        },
        {
          key: 'bath',
          name: {ru: 'Установка ванны', en: 'Installing a bath'},
          unit: UNITS.piece,
          priceRoubles: 14_000,
        },
        {
          key: 'toilet_frame',
          name: {
            ru: 'Монтаж инсталляции',
            en: 'Installing a wall-hung toilet frame',
          },
          unit: UNITS.piece,
          priceRoubles: 21_000,
        },
        {
          key: 'basin',
          name: {ru: 'Установка раковины', en: 'Installing a basin'},
          unit: UNITS.piece,
          priceRoubles: 4000,
        },
        {
          key: 'mixer_tap',
          name: {ru: 'Установка смесителя', en: 'Installing a mixer tap'},
          unit: UNITS.piece,
          priceRoubles: 2000,
        },
      ],
    },
    {
      name: {ru: 'Электрика', en: 'Electrics'},
      priceItems: [
        {
          key: 'wall_chasing',
          name: {ru: 'Штробление под кабель', en: 'Chasing for cable'},
          unit: UNITS.linearMetre,
          priceRoubles: 500,
        },
        {
          key: 'cabling',
          name: {ru: 'Прокладка кабеля', en: 'Running cable'},
          unit: UNITS.linearMetre,
          priceRoubles: 150,
        },
        {
          key: 'socket',
          name: {ru: 'Розетка или выключатель', en: 'Socket or switch'},
          unit: UNITS.piece,
          priceRoubles: 600,
        },
        {
          key: 'light_fitting',
          name: {ru: 'Установка светильника', en: 'Installing a light fitting'},
          unit: UNITS.piece,
          priceRoubles: 900,
        },
        {
          key: 'consumer_unit',
          name: {ru: 'Сборка электрощита', en: 'Assembling a consumer unit'},
          unit: UNITS.piece,
          priceRoubles: 13_000,
        },
      ],
    },
    {
      name: {ru: 'Двери', en: 'Doors'},
      priceItems: [
        {
          key: 'interior_door',
          name: {
            ru: 'Установка межкомнатной двери',
            en: 'Hanging an interior door',
          },
          unit: UNITS.piece,
          priceRoubles: 6500,
        },
      ],
    },
    {
      name: {ru: 'Демонтаж', en: 'Strip-out'},
      priceItems: [
        {
          key: 'tile_removal',
          name: {ru: 'Демонтаж плитки', en: 'Removing tiles'},
          unit: UNITS.squareMetre,
          priceRoubles: 450,
        },
        {
          key: 'wallpaper_removal',
          name: {ru: 'Снятие обоев', en: 'Stripping wallpaper'},
          unit: UNITS.squareMetre,
          priceRoubles: 150,
        },
        {
          key: 'waste_removal',
          name: {ru: 'Вывоз мусора', en: 'Waste removal'},
          unit: UNITS.trip,
          priceRoubles: 7000,
        },
      ],
    },
  ],
};
