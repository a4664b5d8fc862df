// Worker thread entry. An error loses its class between threads, so an expected failure is returned as data.
import {DomainError} from '@smetka/domain/errors';
import {previewPriceList} from './priceListPreview.js';

export default async function handlePreviewTask({bytes, corrections}) {
  try {
    return {preview: await previewPriceList(Buffer.from(bytes), corrections)};
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    const {code, message, field} = error;
    return {failure: {code, message, field}};
  }
}
