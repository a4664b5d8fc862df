// Creates and revokes public links. Clients receive the changes through sync.
import {randomBytes, randomUUID} from 'node:crypto';
import {compareValues} from '@smetka/domain/collections';
import {hasProPlan} from '../accounts/accountService.js';
import {changeAccountRecords} from '../database/accountTransaction.js';
import {getRecordFields, queryLiveRows} from '../database/records.js';
import {ApiError, createRecordNotFoundError} from '../http/errors.js';

// 32 hexadecimal characters. Messengers treat the "_" and "-" of base64url as markup or punctuation.
const TOKEN_BYTE_COUNT = 16;
export const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

function normalizeSettings({
  order_id,
  kind,
  variants = [],
  is_approval_requested = false,
}) {
  const isEstimate = kind === 'estimate';
  return {
    order_id,
    kind,
    variants: isEstimate ? variants.toSorted(compareValues) : [],
    is_approval_requested: isEstimate && is_approval_requested,
  };
}

/** Returns the active link with the settings in `fields`, creating it when missing, so a retry adds none. */
export function findOrCreateLink(context, accountId, fields) {
  return changeAccountRecords(
    context,
    accountId,
    async ({transaction, account, takeSyncVersion}) => {
      if (!hasProPlan(account)) {
        throw new ApiError(
          403,
          'pro_required',
          'Creating a link requires the Pro plan',
        );
      }
      const settings = normalizeSettings(fields);
      const order = await queryLiveRows(transaction, 'orders', accountId)
        .where({id: settings.order_id})
        .first('id');
      if (!order) {
        throw createRecordNotFoundError('orders', settings.order_id);
      }
      const activeLink = await queryLiveRows(
        transaction,
        'share_links',
        accountId,
      )
        .where({...settings, revoked: false})
        .first(getRecordFields('share_links'));
      if (activeLink) {
        return activeLink;
      }
      const [link] = await transaction('share_links')
        .insert({
          ...settings,
          account_id: accountId,
          id: randomUUID(),
          token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
          sync_version: takeSyncVersion(),
        })
        .returning(getRecordFields('share_links'));
      return link;
    },
  );
}

/** Updates a link inside changeAccountRecords. */
export async function updateLink(
  {transaction, account, takeSyncVersion},
  linkId,
  fields,
) {
  const rowCount = await queryLiveRows(transaction, 'share_links', account.id)
    .where({id: linkId})
    .update({
      ...fields,
      updated_at: new Date(),
      sync_version: takeSyncVersion(),
    });
  if (rowCount === 0) {
    throw createRecordNotFoundError('share_links', linkId);
  }
}

export function revokeLink(context, accountId, linkId) {
  return changeAccountRecords(context, accountId, scope =>
    updateLink(scope, linkId, {revoked: true}),
  );
}
