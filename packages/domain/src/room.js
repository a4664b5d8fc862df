// Areas and the perimeter of a rectangular room, for the quantity of a work line.
import {sumBy} from './collections.js';
import {multiplyAndRound, parseScaledDecimal} from './decimals.js';
import {DomainError} from './errors.js';

// Low enough to refuse a wall that was typed in centimetres or millimetres.
const MAX_DIMENSION_MM = 200_000;

const convertToSquareMetres = squareMm =>
  multiplyAndRound(squareMm, 1, 10_000) / 100;

/**
 * Returns the millimetres of `text`, a length in metres.
 * @throws {DomainError} When `text` is not a number from 0 to 200 with at most 3 decimals.
 */
export function parseDimension(text) {
  const millimetres = parseScaledDecimal(text, 3);
  if (millimetres > MAX_DIMENSION_MM) {
    throw new DomainError(
      'dimension_too_large',
      `text must be at most ${MAX_DIMENSION_MM / 1000} metres, received "${text}"`,
    );
  }
  return millimetres;
}

/**
 * Takes dimensions in millimetres, null when unknown. Returns areas in m², rounded half up to 2 decimals,
 * and the perimeter in metres. A result is null when a dimension that it needs is unknown.
 * @param {{length, width, height, openings: {width, height}[]}} room
 */
export function calculateRoom({length, width, height, openings}) {
  const perimeterMm = length && width ? 2 * (length + width) : null;
  const hasIncompleteOpening = openings.some(
    opening => (opening.width === null) !== (opening.height === null),
  );
  const wallSquareMm =
    perimeterMm && height && !hasIncompleteOpening
      ? perimeterMm * height -
        sumBy(openings, opening => opening.width * opening.height)
      : null;
  return {
    floorArea: perimeterMm && convertToSquareMetres(length * width),
    wallArea: wallSquareMm > 0 ? convertToSquareMetres(wallSquareMm) : null,
    perimeter: perimeterMm && perimeterMm / 1000,
    hasExcessOpenings: wallSquareMm !== null && wallSquareMm <= 0,
  };
}
