import {UNITS} from './units.js';

export default {
  name: {ru: 'Ремонт техники', en: 'Equipment repair'},
  taskTemplate: {
    name: {ru: 'Ремонт с заказом запчасти', en: 'Repair with a part to order'},
    steps: [
      {ru: 'Диагностика', en: 'Diagnosis'},
      {ru: 'Согласование цены', en: 'Agreeing the price'},
      {ru: 'Заказ запчастей', en: 'Ordering parts'},
      {ru: 'Ремонт', en: 'Repair'},
      {ru: 'Проверка и выдача', en: 'Testing and handover'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Выезд и диагностика', en: 'Call-out and diagnosis'},
      priceItems: [
        {
          key: 'diagnosis',
          name: {ru: 'Диагностика с выездом', en: 'Call-out and diagnosis'},
          unit: UNITS.visit,
          priceRoubles: 1000,
        },
        {
          key: 'urgent_call_out',
          name: {ru: 'Срочный выезд', en: 'Urgent call-out'},
          unit: UNITS.visit,
          priceRoubles: 2000,
        },
        {
          key: 'out_of_town_travel',
          name: {ru: 'Выезд за город', en: 'Travel out of town'},
          unit: UNITS.kilometre,
          priceRoubles: 50,
        },
      ],
    },
    {
      name: {ru: 'Стиральные машины', en: 'Washing machines'},
      priceItems: [
        {
          key: 'washer_bearings',
          name: {ru: 'Замена подшипников бака', en: 'Replacing drum bearings'},
          unit: UNITS.piece,
          priceRoubles: 6500,
        },
        {
          key: 'washer_heater',
          name: {ru: 'Замена ТЭНа', en: 'Replacing the heating element'},
          unit: UNITS.piece,
          priceRoubles: 2400,
        },
        {
          key: 'washer_pump',
          name: {ru: 'Замена сливного насоса', en: 'Replacing the drain pump'},
          unit: UNITS.piece,
          priceRoubles: 2300,
        },
        {
          key: 'washer_seal',
          name: {ru: 'Замена манжеты люка', en: 'Replacing the door seal'},
          unit: UNITS.piece,
          priceRoubles: 2600,
        },
        {
          key: 'control_board',
          name: {
            ru: 'Ремонт модуля управления',
            en: 'Repairing the control board',
          },
          unit: UNITS.piece,
          priceRoubles: 4800,
        },
        {
          key: 'washer_installation',
          name: {
            ru: 'Подключение стиральной машины',
            en: 'Connecting a washing machine',
          },
          unit: UNITS.piece,
          priceRoubles: 2200,
        },
      ],
    },
    {
      name: {ru: 'Холодильники', en: 'Refrigerators'},
      priceItems: [
        {
          key: 'compressor',
          name: {ru: 'Замена компрессора', en: 'Replacing the compressor'},
          unit: UNITS.piece,
          priceRoubles: 6000,
        },
        {
          key: 'refrigerant_refill',
          name: {ru: 'Заправка хладагентом', en: 'Refilling refrigerant'},
          unit: UNITS.job,
          priceRoubles: 3500,
        },
        {
          key: 'refrigerant_leak',
          name: {ru: 'Устранение утечки', en: 'Repairing a leak'},
          unit: UNITS.job,
          priceRoubles: 4500,
        },
        {
          key: 'thermostat',
          name: {ru: 'Замена термостата', en: 'Replacing the thermostat'},
          unit: UNITS.piece,
          priceRoubles: 2200,
        },
      ],
    },
    {
      name: {ru: 'Кухонная техника', en: 'Kitchen appliances'},
      priceItems: [
        {
          key: 'dishwasher_pump',
          name: {
            ru: 'Замена насоса посудомойки',
            en: 'Replacing a dishwasher pump',
          },
          unit: UNITS.piece,
          priceRoubles: 3800,
        },
        {
          key: 'oven_heater',
          name: {
            ru: 'Замена нагревателя духовки',
            en: 'Replacing an oven element',
          },
          unit: UNITS.piece,
          priceRoubles: 2700,
        },
        {
          key: 'hob_repair',
          name: {ru: 'Ремонт варочной панели', en: 'Repairing a hob'},
          unit: UNITS.piece,
          priceRoubles: 4200,
        },
        {
          key: 'coffee_machine',
          name: {ru: 'Чистка кофемашины', en: 'Servicing a coffee machine'},
          unit: UNITS.piece,
          priceRoubles: 3200,
        },
      ],
    },
    {
      name: {ru: 'Климат и вода', en: 'Climate and hot water'},
      priceItems: [
        {
          key: 'conditioner_cleaning',
          name: {ru: 'Чистка кондиционера', en: 'Cleaning an air conditioner'},
          unit: UNITS.piece,
          priceRoubles: 3500,
        },
        {
          key: 'conditioner_refill',
          name: {
            ru: 'Заправка кондиционера',
            en: 'Recharging an air conditioner',
          },
          unit: UNITS.piece,
          priceRoubles: 4000,
        },
        {
          key: 'water_heater',
          name: {ru: 'Чистка водонагревателя', en: 'Descaling a water heater'},
          unit: UNITS.piece,
          priceRoubles: 3300,
        },
      ],
    },
  ],
};
