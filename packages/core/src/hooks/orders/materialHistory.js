// Earlier materials, which the material editor suggests by name.
import {sortBy} from '@smetka/domain/collections';
import {createSearchPredicate, normalizeText} from '@smetka/domain/text';

const MAX_SUGGESTION_COUNT = 8;

function keepLatest(materialLists, getKey) {
  const materialsByKey = new Map();
  const addMaterial = material => {
    const key = getKey(material);
    const latest = materialsByKey.get(key);
    if (!latest || material.date >= latest.date) {
      materialsByKey.set(key, material);
    }
  };
  materialLists.forEach(materials => materials.forEach(addMaterial));
  return materialsByKey;
}

/** Returns `{searchText, material}` for the latest material of each name in `groups`, newest first. */
export function buildMaterialHistory(groups) {
  // Exact repeats go first, so that each spelling is normalized once.
  const materialsByName = keepLatest(
    groups.map(group => group.materials),
    material => material.name,
  );
  const entries = Array.from(
    keepLatest([[...materialsByName.values()]], material =>
      normalizeText(material.name),
    ),
    ([searchText, material]) => ({searchText, material}),
  );
  return sortBy(entries, entry => entry.material.date).reverse();
}

export function searchMaterialHistory(history, query) {
  const isMatch = createSearchPredicate(query);
  return history
    .filter(entry => isMatch(entry.searchText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(entry => entry.material);
}
