import {UNITS} from './units.js';

export default {
  name: {ru: 'Строительство', en: 'Construction'},
  taskTemplate: {
    name: {ru: 'Строительство дома', en: 'Building a house'},
    steps: [
      {ru: 'Разметка и земляные работы', en: 'Layout and earthworks'},
      {ru: 'Фундамент', en: 'Foundation'},
      {ru: 'Стены и перекрытия', en: 'Walls and floors'},
      {ru: 'Кровля', en: 'Roof'},
      {ru: 'Фасад', en: 'Facade'},
      {ru: 'Уборка и сдача объекта', en: 'Clean-up and handover'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Фундамент', en: 'Foundation'},
      priceItems: [
        {
          key: 'site_layout',
          name: {ru: 'Разметка осей здания', en: 'Setting out the building'},
          unit: UNITS.job,
          priceRoubles: 15_000,
        },
        {
          key: 'trench_digging',
          name: {ru: 'Копка траншеи вручную', en: 'Digging a trench by hand'},
          unit: UNITS.cubicMetre,
          priceRoubles: 2200,
        },
        {
          key: 'sand_bed',
          name: {ru: 'Песчаная подушка с трамбовкой', en: 'Compacted sand bed'},
          unit: UNITS.cubicMetre,
          priceRoubles: 1300,
        },
        {
          key: 'formwork',
          name: {ru: 'Монтаж опалубки', en: 'Formwork'},
          unit: UNITS.squareMetre,
          priceRoubles: 850,
        },
        {
          key: 'rebar_tying',
          name: {ru: 'Вязка арматурного каркаса', en: 'Tying the rebar cage'},
          unit: UNITS.tonne,
          priceRoubles: 32_000,
        },
        {
          key: 'concrete_pouring',
          name: {ru: 'Приём и укладка бетона', en: 'Pouring concrete'},
          unit: UNITS.cubicMetre,
          priceRoubles: 3800,
        },
        {
          key: 'screw_pile',
          name: {ru: 'Установка винтовой сваи', en: 'Installing a screw pile'},
          unit: UNITS.piece,
          priceRoubles: 2800,
        },
      ],
    },
    {
      name: {ru: 'Стены', en: 'Walls'},
      priceItems: [
        {
          key: 'block_laying',
          name: {
            ru: 'Кладка из газобетона',
            en: 'Laying aerated concrete blocks',
          },
          unit: UNITS.cubicMetre,
          priceRoubles: 4800,
        },
        {
          key: 'brick_laying',
          name: {ru: 'Черновая кладка кирпича', en: 'Laying common brick'},
          unit: UNITS.cubicMetre,
          priceRoubles: 6500,
        },
        {
          key: 'ring_beam',
          name: {ru: 'Устройство армопояса', en: 'Reinforced ring beam'},
          unit: UNITS.linearMetre,
          priceRoubles: 1700,
        },
        {
          key: 'timber_frame',
          name: {ru: 'Сборка каркасных стен', en: 'Framing timber walls'},
          unit: UNITS.squareMetre,
          priceRoubles: 1500,
        },
      ],
    },
    {
      name: {ru: 'Перекрытия', en: 'Floors'},
      priceItems: [
        {
          key: 'floor_joists',
          name: {
            ru: 'Перекрытие по деревянным балкам',
            en: 'Timber joist floor',
          },
          unit: UNITS.squareMetre,
          priceRoubles: 1100,
        },
        {
          key: 'floor_slab',
          name: {ru: 'Монолитное перекрытие', en: 'Cast concrete floor slab'},
          unit: UNITS.squareMetre,
          priceRoubles: 3200,
        },
      ],
    },
    {
      name: {ru: 'Кровля', en: 'Roof'},
      priceItems: [
        {
          key: 'rafters',
          name: {ru: 'Монтаж стропильной системы', en: 'Installing rafters'},
          unit: UNITS.squareMetre,
          priceRoubles: 1200,
        },
        {
          key: 'battens',
          name: {ru: 'Обрешётка с мембраной', en: 'Battens and membrane'},
          unit: UNITS.squareMetre,
          priceRoubles: 520,
        },
        {
          key: 'metal_roofing',
          name: {ru: 'Укладка металлочерепицы', en: 'Laying metal roof tiles'},
          unit: UNITS.squareMetre,
          priceRoubles: 850,
        },
        {
          key: 'shingles',
          name: {ru: 'Укладка гибкой черепицы', en: 'Laying shingles'},
          unit: UNITS.squareMetre,
          priceRoubles: 1050,
        },
        {
          key: 'gutters',
          name: {ru: 'Монтаж водостока', en: 'Installing gutters'},
          unit: UNITS.linearMetre,
          priceRoubles: 700,
        },
      ],
    },
    {
      name: {ru: 'Фасад', en: 'Facade'},
      priceItems: [
        {
          key: 'facade_insulation',
          name: {
            ru: 'Утепление фасада минватой',
            en: 'Mineral wool insulation',
          },
          unit: UNITS.squareMetre,
          priceRoubles: 750,
        },
        {
          key: 'facade_render',
          name: {ru: 'Декоративная штукатурка фасада', en: 'Decorative render'},
          unit: UNITS.squareMetre,
          priceRoubles: 1400,
        },
        {
          key: 'siding',
          name: {ru: 'Обшивка сайдингом', en: 'Installing siding'},
          unit: UNITS.squareMetre,
          priceRoubles: 1000,
        },
        {
          key: 'concrete_apron',
          name: {ru: 'Бетонная отмостка', en: 'Concrete apron'},
          unit: UNITS.squareMetre,
          priceRoubles: 1900,
        },
      ],
    },
  ],
};
