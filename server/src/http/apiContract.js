// Loads openapi.yaml with its references resolved.
import {fileURLToPath} from 'node:url';
import {dereference} from '@apidevtools/json-schema-ref-parser';

export const API_CONTRACT = await dereference(
  fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
);

export const SYNC_RESPONSE_SCHEMA =
  API_CONTRACT.paths['/sync'].post.responses[200].content['application/json']
    .schema;

/** The JSON schema of one record, by table name. */
export const RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(SYNC_RESPONSE_SCHEMA.properties.records.properties).map(
    ([table, {items}]) => [table, items],
  ),
);
