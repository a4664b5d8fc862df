/**
 * An order with all of its child records. Rules about an order take this shape.
 * @typedef {object} OrderGroup
 * @property {object} order
 * @property {object[]} workLines Lines of every variant.
 * @property {object[]} receipts
 * @property {object[]} materials
 * @property {object[]} photos
 * @property {object[]} tasks
 * @property {object[]} visits
 * @property {object[]} expenses
 * @property {object[]} shareLinks
 * @property {object} [storedTotals] The selected variant's calculateEstimateTotals, on a group that is unchanged since a device stored it.
 */

/** The OrderGroup property that holds each child table. */
export const GROUP_KEYS_BY_TABLE = {
  work_lines: 'workLines',
  receipts: 'receipts',
  materials: 'materials',
  photos: 'photos',
  tasks: 'tasks',
  visits: 'visits',
  expenses: 'expenses',
  share_links: 'shareLinks',
};

export const EMPTY_ORDER_GROUP = Object.freeze({
  order: null,
  ...Object.fromEntries(
    Object.values(GROUP_KEYS_BY_TABLE).map(key => [key, []]),
  ),
});
