// Text comparison and search as users expect them.

// Contact lists on phones wrap a copied number in invisible direction marks.
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

export function removeDirectionMarks(text) {
  return text.replace(DIRECTION_MARK_PATTERN, '');
}

const foldLetters = text => text.toLowerCase().replace(/ё/g, 'е');

/** Returns the form of `text` that ignores case, ё/е and repeated white space. */
export function normalizeText(text) {
  return foldLetters(text).replace(/\s+/g, ' ').trim();
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const ACCUSATIVE_TIME_UNITS = new Map([
  ['ч', 'час'],
  ['мин', 'минуту'],
]);

/** Returns `unit` as Russian writes it after «за»: «смена» gives «смену», and «ч» gives «час». */
export function getAccusativeUnit(unit) {
  return (
    ACCUSATIVE_TIME_UNITS.get(unit) ??
    unit.replace(
      /^([а-яё]{3,})([ая])$/i,
      (_unit, stem, ending) => stem + ({а: 'у', я: 'ю'}[ending] ?? ending),
    )
  );
}

/** Returns the element of `texts` that equals `text` after normalizeText, or undefined. */
export function findEqualText(texts, text) {
  const normalizedText = normalizeText(text);
  return texts.find(other => normalizeText(other) === normalizedText);
}

export function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/** Joins the truthy `parts` into one caption: "Анна · ул. Мира, 5". */
export function joinDetails(parts) {
  return joinParts(parts, ' · ');
}

/** Returns up to two initials of `name`, without its legal form: «ООО "Вектор"» gives "В". */
export function getInitials(name) {
  const words = name.match(/[0-9A-Za-zÀ-ɏЀ-ӿ]+/g) ?? [];
  return words
    .filter(word => !/^(ООО|ИП|АО|ПАО|ЗАО|LLC)$/.test(word))
    .slice(0, 2)
    .map(word => word[0].toUpperCase())
    .join('');
}

/** Joins the searchable `values` of a record into the text that a search predicate receives. */
export function buildSearchText(values) {
  // A query matches word by word, so white space stays: collapsing it is the slowest step.
  return foldLetters(values.filter(Boolean).join(' '));
}

/**
 * Returns a predicate for texts from buildSearchText. Every word of `query` must occur.
 * A query that looks like part of a phone number also matches its E.164 digits.
 */
export function createSearchPredicate(query) {
  const normalizedQuery = normalizeText(removeDirectionMarks(query));
  const words = normalizedQuery.split(' ');
  const hasEveryWord = searchText =>
    words.every(word => searchText.includes(word));
  const digits = query.replace(/\D/g, '');
  if (digits === '' || /[^\d ()+\u2010-\u2015-]/.test(normalizedQuery)) {
    return hasEveryWord;
  }
  const internationalDigits = digits.replace(/^8/, '+7');
  return searchText =>
    searchText.includes(digits) ||
    searchText.includes(internationalDigits) ||
    hasEveryWord(searchText);
}
