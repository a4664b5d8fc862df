// Bounds on a price list file. The clients state them, and the server enforces them.

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_UNPACKED_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_COLUMN_COUNT = 50;
export const MAX_IMPORT_SHEET_COUNT = 20;
