import {createAmountSpeller} from '@smetka/domain/documents/amountInWords';
import {buildDocument} from '@smetka/domain/documents/buildDocument';
import {DomainError} from '@smetka/domain/errors';
import numberToWords from 'number-to-words';
import numberToWordsRu from 'number-to-words-ru';

const spellAmount = createAmountSpeller({
  convertToRussian: numberToWordsRu.convert,
  convertToEnglish: numberToWords.toWords,
});

/**
 * Builds the document of `request` from the result of selectDocumentRecords.
 * Returns `{model, modelJson}`, or `{error}` when the records do not allow that document.
 */
export function buildModel({kind, options}, records) {
  if (!records) {
    return {
      error: new DomainError(
        'parent_not_found',
        `The ${kind} document has no order or no client`,
      ),
    };
  }
  try {
    const model = buildDocument(kind, {...records, options, spellAmount});
    return {model, modelJson: JSON.stringify(model)};
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    return {error};
  }
}
