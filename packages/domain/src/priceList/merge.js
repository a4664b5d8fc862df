// Decides which imported price items are new and which belong to an existing item of the same name.
import {groupBy} from '../collections.js';
import {normalizeText} from '../text.js';

// A list may repeat a name under several work types or units, so the closest items are paired first.
const MATCH_FIELD_SETS = [
  ['name', 'work_type', 'unit', 'price_kopecks'],
  ['name', 'work_type', 'unit'],
  ['name', 'work_type'],
  ['name', 'unit'],
  ['name'],
];
const UPDATED_FIELDS = ['price_kopecks', 'unit', 'work_type'];

const buildKey = (item, fields) =>
  fields.map(field => normalizeText(String(item[field]))).join('\n');

function removeDuplicates(items) {
  const itemsByKey = groupBy(items, item =>
    buildKey(item, MATCH_FIELD_SETS[0]),
  );
  return [...itemsByKey.values()].map(([item]) => item);
}

/** Returns a Map from imported item to existing item, in which no existing item occurs twice. */
function matchItems(existingItems, importedItems) {
  const matches = new Map();
  const unmatchedItems = new Set(existingItems);
  for (const fields of MATCH_FIELD_SETS) {
    const candidatesByKey = groupBy(unmatchedItems, item =>
      buildKey(item, fields),
    );
    for (const importedItem of importedItems.filter(
      item => !matches.has(item),
    )) {
      const existingItem = candidatesByKey
        .get(buildKey(importedItem, fields))
        ?.shift();
      if (existingItem) {
        matches.set(importedItem, existingItem);
        unmatchedItems.delete(existingItem);
      }
    }
  }
  return matches;
}

/** An empty imported unit or work type keeps the existing one. */
function getChangedFields(existingItem, importedItem) {
  return Object.fromEntries(
    UPDATED_FIELDS.filter(
      field =>
        importedItem[field] !== '' &&
        importedItem[field] !== existingItem[field],
    ).map(field => [field, importedItem[field]]),
  );
}

/**
 * Returns the changes that add `importedItems` to `existingItems`. Nothing is ever deleted.
 * @param {{shouldUpdateExisting: boolean}} options When false, same-name items are skipped.
 * @returns {{inserts: object[], updates: {id: string}[], skippedCount: number}} An update has only the changed fields.
 */
export function mergePriceItems(
  existingItems,
  importedItems,
  {shouldUpdateExisting},
) {
  const distinctItems = removeDuplicates(importedItems);
  const matches = matchItems(existingItems, distinctItems);
  const inserts = distinctItems.filter(item => !matches.has(item));
  const updates = [];
  for (const [importedItem, existingItem] of shouldUpdateExisting
    ? matches
    : []) {
    const changedFields = getChangedFields(existingItem, importedItem);
    if (Object.keys(changedFields).length > 0) {
      updates.push({id: existingItem.id, ...changedFields});
    }
  }
  return {
    inserts,
    updates,
    skippedCount: importedItems.length - inserts.length - updates.length,
  };
}
