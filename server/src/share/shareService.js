// What the holder of a link's token may read and do.
import {buildLinkApproval} from '@smetka/domain/agreedEstimate';
import {buildContractDetails} from '@smetka/domain/documents/contractDetails';
import {MAX_LENGTH} from '@smetka/domain/limits';
import {
  changeAccountRecords,
  readAccountRecords,
} from '../database/accountTransaction.js';
import {queryLiveRows} from '../database/records.js';
import {loadDocumentInput} from '../documents/documentInput.js';
import {ApiError} from '../http/errors.js';
import {TOKEN_PATTERN, updateLink} from '../links/linkService.js';
import {getThumbnailKey} from '../media/mediaStorage.js';
import {buildEstimatePage, getSharedVariants} from './estimatePage.js';

function requireAvailable(value) {
  if (!value) {
    throw new ApiError(
      404,
      'record_not_found',
      'The token gives no access to this resource',
    );
  }
  return value;
}

/** Returns the row of the active link with `token`. Deleting an order also deletes its links. */
export async function resolveToken({database}, token) {
  return requireAvailable(
    TOKEN_PATTERN.test(token) &&
      (await database('share_links')
        .where({token, revoked: false, deletion_id: null})
        .first('id', 'account_id', 'order_id', 'kind')),
  );
}

/** Returns the link's DocumentInput, with the `link` record as it is under the account's lock. */
async function loadSharedInput(scope, {id, order_id}) {
  const input = await loadDocumentInput(scope, order_id);
  const link = requireAvailable(
    input.group.shareLinks.find(record => record.id === id && !record.revoked),
  );
  return {
    ...input,
    link,
    isPro: true,
    options: {variants: getSharedVariants(link, input.group)},
  };
}

export function readSharedInput(context, linkRow) {
  return readAccountRecords(context, linkRow.account_id, scope =>
    loadSharedInput(scope, linkRow),
  );
}

export async function readSharedLogo({database, mediaStorage}, linkRow) {
  const [logoPath] = await database('accounts')
    .where({id: linkRow.account_id})
    .pluck('logo_path');
  return requireAvailable(
    logoPath && (await mediaStorage.readObject(logoPath)),
  );
}

export async function readSharedPhoto(
  {database, mediaStorage},
  linkRow,
  {photoId, isThumbnail},
) {
  const [storagePath] = await queryLiveRows(
    database,
    'photos',
    linkRow.account_id,
  )
    .where({id: photoId, order_id: linkRow.order_id, is_client_visible: true})
    .pluck('storage_path');
  requireAvailable(linkRow.kind === 'report' && storagePath);
  return requireAvailable(
    await mediaStorage.readObject(
      isThumbnail ? getThumbnailKey(storagePath) : storagePath,
    ),
  );
}

function findAnswerError(page, {fingerprint, variant, name}) {
  if (!page.isApprovalOpen) {
    return 'approval_closed';
  }
  if (fingerprint !== page.fingerprint) {
    return 'estimate_changed';
  }
  if (!page.variants.some(({number}) => number === variant)) {
    return 'variant_required';
  }
  return /\p{L}/u.test(name) && name.length <= MAX_LENGTH.label
    ? null
    : 'name_invalid';
}

/** Stores the client's `answer` on the link. Returns null, or the code of the reason why it was refused. */
export function approveEstimate(context, linkRow, answer) {
  return changeAccountRecords(context, linkRow.account_id, async scope => {
    const input = await loadSharedInput(scope, linkRow);
    const page = buildEstimatePage(input);
    const isRepeated =
      page.approval?.variant === answer.variant &&
      page.approval.approvedBy === answer.name;
    if (isRepeated) {
      return null;
    }
    const errorCode = findAnswerError(page, answer);
    if (!errorCode) {
      const approval = buildLinkApproval(input.group, {
        approvedAt: new Date().toISOString(),
        date: input.today,
        variant: answer.variant,
        approvedBy: answer.name,
        contractDetails: buildContractDetails(input),
      });
      await updateLink(scope, linkRow.id, {approval});
    }
    return errorCode;
  });
}
