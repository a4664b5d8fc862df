// Checks that several thunks share. Each throws a DomainError.

import {DomainError} from '@smetka/domain/errors';
import {MAX_IMAGE_BYTES} from '@smetka/domain/limits';
import {selectOrderGroup} from '../selectors/recordSelectors.js';

/** Returns the open account of a thunk's extra argument. */
export function requireAccount({account}) {
  if (!account) {
    throw new DomainError('signed_out', 'No account is open on this device');
  }
  return account;
}

export function requireOrderGroup(state, orderId) {
  const group = selectOrderGroup(state, orderId);
  if (!group) {
    throw new DomainError(
      'parent_not_found',
      `orders has no record with id ${orderId}`,
    );
  }
  return group;
}

export function assertImageSize({byteCount}) {
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new DomainError(
      'image_too_large',
      `byteCount must be at most ${MAX_IMAGE_BYTES}, received ${byteCount}`,
    );
  }
}
