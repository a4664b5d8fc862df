import {UNITS} from './units.js';

export default {
  name: {ru: 'Услуги для бизнеса', en: 'Business services'},
  taskTemplate: {
    name: {ru: 'Работа с обращением', en: 'Handling a request'},
    steps: [
      {ru: 'Консультация', en: 'Consultation'},
      {ru: 'Сбор документов', en: 'Collecting documents'},
      {ru: 'Подготовка решения', en: 'Preparing the solution'},
      {ru: 'Согласование', en: 'Approval'},
      {ru: 'Передача результата', en: 'Delivering the result'},
    ],
  },
  workTypes: [
    {
      name: {ru: 'Бухгалтерия', en: 'Accounting'},
      priceItems: [
        {
          key: 'sole_trader_accounting',
          name: {
            ru: 'Ведение учёта ИП',
            en: 'Bookkeeping for a sole proprietor',
          },
          unit: UNITS.month,
          priceRoubles: 6500,
        },
        {
          key: 'company_accounting',
          name: {ru: 'Ведение учёта ООО', en: 'Bookkeeping for a company'},
          unit: UNITS.month,
          priceRoubles: 19_000,
        },
        {
          key: 'tax_return',
          name: {ru: 'Налоговая декларация', en: 'Tax return'},
          unit: UNITS.piece,
          priceRoubles: 4000,
        },
        {
          key: 'payroll',
          name: {ru: 'Расчёт зарплаты', en: 'Payroll'},
          unit: UNITS.person,
          priceRoubles: 900,
        },
        {
          key: 'accounting_recovery',
          name: {ru: 'Восстановление учёта', en: 'Restoring the books'},
          unit: UNITS.month,
          priceRoubles: 9000,
        },
      ],
    },
    {
      name: {ru: 'Юридические услуги', en: 'Legal services'},
      priceItems: [
        {
          key: 'legal_advice',
          name: {ru: 'Консультация юриста', en: 'Legal advice'},
          unit: UNITS.hour,
          priceRoubles: 4500,
        },
        {
          key: 'contract_drafting',
          name: {ru: 'Составление договора', en: 'Drafting a contract'},
          unit: UNITS.piece,
          priceRoubles: 10_000,
        },
        {
          key: 'contract_review',
          name: {ru: 'Проверка договора', en: 'Reviewing a contract'},
          unit: UNITS.piece,
          priceRoubles: 5000,
        },
        {
          key: 'claim_letter',
          name: {ru: 'Досудебная претензия', en: 'Letter of claim'},
          unit: UNITS.piece,
          priceRoubles: 7000,
        },
        {
          key: 'court_hearing',
          name: {
            ru: 'Участие в судебном заседании',
            en: 'Attending a court hearing',
          },
          unit: UNITS.piece,
          priceRoubles: 18_000,
        },
      ],
    },
    {
      name: {ru: 'Регистрация', en: 'Registration'},
      priceItems: [
        {
          key: 'sole_trader_registration',
          name: {ru: 'Регистрация ИП', en: 'Registering a sole proprietor'},
          unit: UNITS.job,
          priceRoubles: 4000,
        },
        {
          key: 'company_registration',
          name: {ru: 'Регистрация ООО', en: 'Registering a company'},
          unit: UNITS.job,
          priceRoubles: 11_000,
        },
        {
          key: 'trademark',
          name: {ru: 'Заявка на товарный знак', en: 'Trademark application'},
          unit: UNITS.job,
          priceRoubles: 28_000,
        },
      ],
    },
    {
      name: {ru: 'Персонал', en: 'Staff'},
      priceItems: [
        {
          key: 'recruitment',
          name: {ru: 'Подбор сотрудника', en: 'Recruiting an employee'},
          unit: UNITS.person,
          priceRoubles: 50_000,
        },
        {
          key: 'staff_documents',
          name: {ru: 'Комплект кадровых документов', en: 'Set of HR documents'},
          unit: UNITS.job,
          priceRoubles: 16_000,
        },
        {
          key: 'staff_training',
          name: {ru: 'Тренинг для сотрудников', en: 'Staff training'},
          unit: UNITS.day,
          priceRoubles: 55_000,
        },
      ],
    },
    {
      name: {ru: 'Консалтинг', en: 'Consulting'},
      priceItems: [
        {
          key: 'business_plan',
          name: {ru: 'Бизнес-план', en: 'Business plan'},
          unit: UNITS.project,
          priceRoubles: 60_000,
        },
        {
          key: 'financial_model',
          name: {ru: 'Финансовая модель', en: 'Financial model'},
          unit: UNITS.project,
          priceRoubles: 45_000,
        },
        {
          key: 'tender_bid',
          name: {ru: 'Заявка на тендер', en: 'Tender bid'},
          unit: UNITS.piece,
          priceRoubles: 12_000,
        },
        {
          key: 'process_audit',
          name: {ru: 'Аудит бизнес-процессов', en: 'Business process audit'},
          unit: UNITS.hour,
          priceRoubles: 5000,
        },
      ],
    },
  ],
};
