import {MAX_IMPORT_FILE_BYTES} from '@smetka/domain/priceList/importLimits';
import express, {Router} from 'express';
import {ApiError} from '../http/errors.js';
import {createPreviewPool} from './previewPool.js';

/** Returns the corrected column mapping in `query`, or undefined when it has none. */
function parseMapping(query) {
  const mapping = {
    name: query.name_column ?? null,
    unit: query.unit_column ?? null,
    price: query.price_column ?? null,
    workType: query.work_type_column ?? null,
  };
  const indexes = Object.values(mapping).filter(index => index !== null);
  if (indexes.length === 0) {
    return undefined;
  }
  if (
    mapping.name === null ||
    mapping.price === null ||
    new Set(indexes).size < indexes.length
  ) {
    throw new ApiError(
      400,
      'import_mapping_invalid',
      `A mapping requires name_column and price_column and must not repeat a column, received ${JSON.stringify(mapping)}`,
    );
  }
  return mapping;
}

export function createImportRoutes() {
  const previewPool = createPreviewPool();
  return Router().post(
    '/imports/price-list/preview',
    express.raw({limit: MAX_IMPORT_FILE_BYTES}),
    async ({body = Buffer.alloc(0), query}, response) => {
      response.json(
        await previewPool.previewFile(body, {
          sheetIndex: query.sheet_index,
          mapping: parseMapping(query),
        }),
      );
    },
  );
}
