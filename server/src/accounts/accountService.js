import {getDateInTimeZone} from '@smetka/domain/dates';
import {isProActive} from '@smetka/domain/plan';
import {buildRecord} from '@smetka/domain/tables';
import {changeAccountRecords} from '../database/accountTransaction.js';
import {getRecordFields} from '../database/records.js';

// Older than any edit, so the first edit applies whatever the device's clock shows.
const INITIAL_TIMESTAMP = new Date(0).toISOString();

export function getAccountToday(account) {
  return getDateInTimeZone(Date.now(), account.time_zone);
}

export function hasProPlan(account) {
  return isProActive(account, getAccountToday(account));
}

/** Returns the account record of the normalized `contact`, creating it when missing. */
export async function findOrCreateAccount(database, contact) {
  await database('accounts')
    .insert(buildRecord('accounts', {contact, updated_at: INITIAL_TIMESTAMP}))
    .onConflict('contact')
    .ignore();
  return database('accounts')
    .where({contact})
    .first(getRecordFields('accounts'));
}

/** Sets the Pro plan through the date `proUntil`. A past date ends Pro. */
export function grantPro(context, accountId, proUntil) {
  return changeAccountRecords(
    context,
    accountId,
    ({transaction, takeSyncVersion}) =>
      transaction('accounts').where({id: accountId}).update({
        plan: 'pro',
        pro_until: proUntil,
        sync_version: takeSyncVersion(),
      }),
  );
}
