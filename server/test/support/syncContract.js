// The sync route sends JSON text, which the OpenAPI middleware does not validate.
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {SYNC_RESPONSE_SCHEMA} from '../../src/http/apiContract.js';

const ajv = addFormats(new Ajv());

/** @throws {Error} Unless `body` is a SyncResponse of openapi/sync.yaml. */
export function assertSyncResponse({body}) {
  if (!ajv.validate(SYNC_RESPONSE_SCHEMA, body)) {
    throw new Error(`The sync response breaks its schema: ${ajv.errorsText()}`);
  }
}
