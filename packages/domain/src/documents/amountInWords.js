// Amounts in words, as documents print them.
import {capitalizeText} from '../text.js';

/**
 * @param {object} libraries
 * @param {(amount: string) => string} libraries.convertToRussian `convert` of number-to-words-ru.
 * @param {(integer: number) => string} libraries.convertToEnglish `toWords` of number-to-words.
 * @returns {(kopecks: number, language: 'ru' | 'en') => string} 551 gives "Пять рублей 51 копейка".
 */
export function createAmountSpeller({convertToRussian, convertToEnglish}) {
  return (kopecks, language) => {
    // number-to-words-ru returns zero roubles for invalid input.
    if (!Number.isSafeInteger(kopecks) || kopecks < 0) {
      throw new RangeError(
        `kopecks must be a non-negative integer, received ${kopecks}`,
      );
    }
    const remainder = kopecks % 100;
    const roubles = (kopecks - remainder) / 100;
    const fraction = String(remainder).padStart(2, '0');
    if (language === 'ru') {
      return convertToRussian(`${roubles}.${fraction}`);
    }
    return [
      capitalizeText(convertToEnglish(roubles).replace(/,/g, '')),
      roubles === 1 ? 'rouble' : 'roubles',
      fraction,
      remainder === 1 ? 'kopeck' : 'kopecks',
    ].join(' ');
  };
}
