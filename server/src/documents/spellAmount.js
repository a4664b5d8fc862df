import {createAmountSpeller} from '@smetka/domain/documents/amountInWords';
import numberToWords from 'number-to-words';
import numberToWordsRu from 'number-to-words-ru';

export const spellAmount = createAmountSpeller({
  convertToRussian: numberToWordsRu.convert,
  convertToEnglish: numberToWords.toWords,
});
