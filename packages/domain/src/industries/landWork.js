import {UNITS} from './units.js';

export default {
  name: {ru: 'Дача и участок', en: 'Country and land work'},
  taskTemplate: {
    name: {ru: 'Благоустройство участка', en: 'Landscaping a plot'},
    steps: [
      {ru: 'Замер и разметка', en: 'Survey and layout'},
      {ru: 'Расчистка участка', en: 'Clearing the plot'},
      {ru: 'Дренаж и планировка', en: 'Drainage and grading'},
      {ru: 'Дорожки и забор', en: 'Paths and fence'},
      {ru: 'Газон и посадки', en: 'Lawn and planting'},
      {ru: 'Уборка и сдача работ', en: 'Clean-up and handover'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Расчистка', en: 'Clearing'},
      priceItems: [
        {
          key: 'mowing',
          name: {ru: 'Покос травы', en: 'Mowing'},
          unit: UNITS.are,
          priceRoubles: 600,
        },
        {
          key: 'brush_clearing',
          name: {ru: 'Вырубка кустарника', en: 'Clearing brush'},
          unit: UNITS.are,
          priceRoubles: 3000,
        },
        {
          key: 'tree_felling',
          name: {ru: 'Спил дерева по частям', en: 'Felling a tree in sections'},
          unit: UNITS.piece,
          priceRoubles: 9000,
        },
        {
          key: 'stump_removal',
          name: {ru: 'Корчевание пня', en: 'Removing a stump'},
          unit: UNITS.piece,
          priceRoubles: 3500,
        },
      ],
    },
    {
      name: {ru: 'Земляные работы', en: 'Earthworks'},
      priceItems: [
        {
          key: 'tilling',
          name: {ru: 'Вспашка мотоблоком', en: 'Tilling'},
          unit: UNITS.are,
          priceRoubles: 1000,
        },
        {
          key: 'grading',
          name: {ru: 'Планировка участка', en: 'Grading'},
          unit: UNITS.are,
          priceRoubles: 4500,
        },
        {
          key: 'drainage',
          name: {ru: 'Укладка дренажа', en: 'Laying drainage'},
          unit: UNITS.linearMetre,
          priceRoubles: 1900,
        },
        {
          key: 'well_ring',
          name: {
            ru: 'Копка колодца, за кольцо',
            en: 'Digging a well, per ring',
          },
          unit: UNITS.piece,
          priceRoubles: 7500,
        },
        {
          key: 'septic_tank',
          name: {ru: 'Установка септика', en: 'Installing a septic tank'},
          unit: UNITS.piece,
          priceRoubles: 42_000,
        },
      ],
    },
    {
      name: {ru: 'Заборы', en: 'Fences'},
      priceItems: [
        {
          key: 'sheet_fence',
          name: {ru: 'Забор из профнастила', en: 'Corrugated sheet fence'},
          unit: UNITS.linearMetre,
          priceRoubles: 1300,
        },
        {
          key: 'mesh_fence',
          name: {ru: 'Забор из сетки', en: 'Mesh fence'},
          unit: UNITS.linearMetre,
          priceRoubles: 700,
        },
        {
          key: 'sliding_gate',
          name: {ru: 'Монтаж откатных ворот', en: 'Installing a sliding gate'},
          unit: UNITS.piece,
          priceRoubles: 28_000,
        },
        {
          key: 'garden_gate',
          name: {ru: 'Установка калитки', en: 'Installing a garden gate'},
          unit: UNITS.piece,
          priceRoubles: 5500,
        },
      ],
    },
    {
      name: {ru: 'Дорожки', en: 'Paths'},
      priceItems: [
        {
          key: 'gravel_base',
          name: {ru: 'Основание из щебня', en: 'Crushed stone base'},
          unit: UNITS.squareMetre,
          priceRoubles: 650,
        },
        {
          key: 'paving',
          name: {ru: 'Укладка тротуарной плитки', en: 'Laying paving'},
          unit: UNITS.squareMetre,
          priceRoubles: 1500,
        },
        {
          key: 'edging',
          name: {ru: 'Установка бордюра', en: 'Installing edging'},
          unit: UNITS.linearMetre,
          priceRoubles: 550,
        },
      ],
    },
    {
      name: {ru: 'Озеленение', en: 'Planting'},
      priceItems: [
        {
          key: 'seeded_lawn',
          name: {ru: 'Посевной газон', en: 'Seeded lawn'},
          unit: UNITS.squareMetre,
          priceRoubles: 300,
        },
        {
          key: 'turf',
          name: {ru: 'Рулонный газон', en: 'Laying turf'},
          unit: UNITS.squareMetre,
          priceRoubles: 480,
        },
        {
          key: 'tree_planting',
          name: {ru: 'Посадка дерева', en: 'Planting a tree'},
          unit: UNITS.piece,
          priceRoubles: 2000,
        },
        {
          key: 'tree_pruning',
          name: {ru: 'Обрезка плодового дерева', en: 'Pruning a fruit tree'},
          unit: UNITS.piece,
          priceRoubles: 2500,
        },
        {
          key: 'irrigation',
          name: {ru: 'Монтаж автополива', en: 'Installing irrigation'},
          unit: UNITS.are,
          priceRoubles: 16_000,
        },
      ],
    },
  ],
};
