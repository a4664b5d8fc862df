import {createHash} from 'node:crypto';

/** Returns the SHA-256 of the JSON `value`. */
export function hashContent(value) {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}
