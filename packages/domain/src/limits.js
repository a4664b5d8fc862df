// Bounds on stored values. server/openapi/records.yaml repeats them, and a server test compares the two.

/** Maximum text lengths, in characters. */
export const MAX_LENGTH = {
  unit: 30,
  tag: 50,
  label: 200,
  name: 500,
  address: 500,
  note: 2000,
  longText: 10_000,
};

export const MAX_AMOUNT_KOPECKS = 999_999_999_99;
export const MAX_QTY = 9_999_999.999;
export const QTY_DECIMAL_COUNT = 3;
export const PERCENT_DECIMAL_COUNT = 2;

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export const MAX_TAG_COUNT = 20;
export const MAX_VARIANT_COUNT = 10;
export const MAX_VARIANT_NUMBER = 999_999_999;
export const MAX_DOCUMENT_NUMBER = 1000;
export const MAX_TEMPLATE_STEP_COUNT = 200;
export const MAX_REMINDER_COUNT = 5;
export const MAX_REMINDER_MINUTES = 60 * 24 * 60;
export const MAX_OFFSET_DAYS = 3650;

/** Maximum rows of one table in one order. */
export const MAX_ROWS_PER_ORDER = 3000;

export const MAX_SYNC_ENTRY_COUNT = 500;
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;

/** Bounds on an uploaded photo or logo. */
export const MAX_IMAGE_BYTES = 25 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 65_000_000;

/** How long a deleted record and its files can be restored. */
export const DELETION_RETENTION_DAYS = 30;
