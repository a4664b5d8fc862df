// A document model holds display-ready text only, so the PDF, the public page and the offline view compute nothing.

/**
 * @typedef {object} DocumentModel
 * @property {'ru' | 'en'} language
 * @property {string} title "Смета № 24"
 * @property {string} subtitle "от 10 января 2027 г. · вариант «Стандарт»"
 * @property {string} fileName "Смета № 24 Ремонт ванной.pdf"
 * @property {{name: string, phone: string, initials: string, logoPath: string | null}} issuer
 * @property {Block[]} blocks
 */

/**
 * @typedef {{type: 'heading', text: string, isPageStart?: boolean}
 *   | {type: 'paragraph', text: string}
 *   | {type: 'fields', items: {label: string, value: string, details: string[]}[]}
 *   | {type: 'table', columns: TableColumn[], sections: TableSection[]}
 *   | {type: 'totals', rows: {label: string, value: string, isPrimary: boolean}[], note: string}
 *   | {type: 'payment', title: string, hint: string, qrPayload: string | null, details: {label: string, value: string}[]}
 *   | {type: 'checklist', items: {text: string, isDone: boolean}[]}
 *   | {type: 'photos', items: {id: string, storagePath: string, caption: string}[]}
 *   | {type: 'signatures', items: {label: string, name: string}[]}} Block
 */

/**
 * The first column holds the name and the last the amount. A narrow screen shows a row's `caption`
 * ("28 м² × 450,00") in place of the cells between them. A section with an empty `title` has no header row.
 * @typedef {{title: string, isNumeric: boolean}} TableColumn
 * @typedef {{title: string, subtotal: string, rows: {number: number, cells: string[], caption: string}[]}} TableSection
 */

export const DOCUMENT_KINDS = [
  'estimate',
  'contract',
  'certificate',
  'report',
  'invoice',
  'change_order',
];

export const PRO_DOCUMENT_KINDS = ['certificate', 'invoice', 'change_order'];

/** Printed in place of a missing value, to be filled in by hand. */
export const BLANK_VALUE = '____________________';
