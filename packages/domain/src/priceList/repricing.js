// Raises or lowers prices by a percentage.
import {multiplyAndRound} from '../decimals.js';
import {DomainError} from '../errors.js';
import {MAX_AMOUNT_KOPECKS, PERCENT_DECIMAL_COUNT} from '../limits.js';

export const MAX_PRICE_INCREASE_PERCENT = 1000;
export const MAX_PRICE_DECREASE_PERCENT = 99;

/** The multiples that a new price can be rounded to: a kopeck, 1 ₽, 10 ₽, 50 ₽ and 100 ₽. */
export const ROUNDING_STEPS_KOPECKS = [1, 100, 1000, 5000, 10_000];

const PERCENT_SCALE = 10 ** PERCENT_DECIMAL_COUNT;

function calculateNewPrice(priceKopecks, percent, stepKopecks) {
  const multiplier = Math.round((100 + percent) * PERCENT_SCALE);
  const roundToStep = step =>
    multiplyAndRound(priceKopecks, multiplier, 100 * PERCENT_SCALE * step) *
    step;
  const roundedKopecks = roundToStep(stepKopecks);
  // On a small price, a large step could turn an increase into a decrease or make the item free.
  const isStepTooLarge =
    roundedKopecks === 0 || (roundedKopecks - priceKopecks) * percent < 0;
  return isStepTooLarge ? roundToStep(1) : roundedKopecks;
}

/**
 * Returns an update for each of `priceItems` whose price changes.
 * @param {{percent: number, stepKopecks?: number}} options A negative `percent` lowers prices.
 * @returns {{id: string, price_kopecks: number}[]}
 * @throws {DomainError} `number_too_large` when `percent` or a new price is out of bounds.
 */
export function changePricesByPercent(priceItems, {percent, stepKopecks = 1}) {
  if (!(
    percent >= -MAX_PRICE_DECREASE_PERCENT &&
    percent <= MAX_PRICE_INCREASE_PERCENT
  )) {
    throw new DomainError(
      'number_too_large',
      `percent must be between -${MAX_PRICE_DECREASE_PERCENT} and ${MAX_PRICE_INCREASE_PERCENT}, received ${percent}`,
      {field: 'percent'},
    );
  }
  return priceItems.flatMap(({id, price_kopecks}) => {
    const newPriceKopecks = calculateNewPrice(
      price_kopecks,
      percent,
      stepKopecks,
    );
    if (newPriceKopecks > MAX_AMOUNT_KOPECKS) {
      throw new DomainError(
        'number_too_large',
        `price_kopecks of item ${id} must be at most ${MAX_AMOUNT_KOPECKS}, calculated ${newPriceKopecks}`,
        {field: 'percent'},
      );
    }
    return newPriceKopecks === price_kopecks
      ? []
      : [{id, price_kopecks: newPriceKopecks}];
  });
}
