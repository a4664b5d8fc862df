// The values of enumerated fields, in display order.

export const LANGUAGES = ['ru', 'en'];
export const ACTIVE_ORDER_STATUSES = ['new', 'scheduled', 'in_progress'];
export const ORDER_STATUSES = [
  ...ACTIVE_ORDER_STATUSES,
  'completed',
  'cancelled',
];
export const RECEIPT_KINDS = ['advance', 'tranche', 'final', 'refund'];
export const PHOTO_TAGS = ['before', 'after', 'detail', 'dispute'];
export const EXPENSE_CATEGORIES = [
  'fuel',
  'tools',
  'rent',
  'crew_pay',
  'delivery',
  'other',
];
export const LEGAL_FORMS = [
  'individual',
  'self_employed',
  'sole_proprietor',
  'company',
];
export const VAT_RATES = [5, 7, 10, 22];

export const INDUSTRY_IDS = [
  'construction',
  'renovation',
  'land_work',
  'equipment_repair',
  'special_machinery',
  'events',
  'photo_video_sound',
  'business_services',
  'text_translation',
  'it',
  'design_marketing',
];
