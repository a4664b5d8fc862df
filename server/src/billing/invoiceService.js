// Issues invoices for Pro and applies their payments. Both hold the account's row lock.
import {extendProUntil} from '@smetka/domain/billing';
import {formatContact} from '@smetka/domain/contacts';
import {getPayeeName, hasBankDetails} from '@smetka/domain/paymentQr';
import {assertRecordRules} from '@smetka/domain/recordRules';
import {buildRecord} from '@smetka/domain/tables';
import {getAccountToday, grantPro} from '../accounts/accountService.js';
import {changeAccountRecords} from '../database/accountTransaction.js';
import {ApiError} from '../http/errors.js';
import {getPayee, getPriceKopecks} from './billingOffer.js';

const MAX_DAILY_INVOICE_COUNT = 10;

const queryInvoices = (database, accountId) =>
  database('billing_invoices').where({account_id: accountId});

export function listInvoices(database, accountId) {
  return queryInvoices(database, accountId).orderBy('number', 'desc');
}

/** @param {{number: number} | {id: string, account_id: string}} conditions */
export async function requireInvoice(database, conditions) {
  const invoice = await database('billing_invoices').where(conditions).first();
  if (!invoice) {
    throw new ApiError(
      404,
      'not_found',
      `Invoice ${conditions.number ?? conditions.id} does not exist`,
    );
  }
  return invoice;
}

/** A free account cannot store business details, so a request may name the payer. */
function resolvePayer(account, requestedPayer) {
  const {
    name,
    inn = '',
    kpp = '',
  } = requestedPayer ?? {
    ...account,
    name: getPayeeName(account).trim() || formatContact(account.contact),
  };
  const payer = {name: name.trim(), inn, kpp};
  assertRecordRules('clients', buildRecord('clients', payer));
  return payer;
}

/** Returns the pending invoice with the same terms if there is one, so a repeated request is safe. */
export function issueInvoice(context, accountId, {period, payer}) {
  if (!hasBankDetails(getPayee(context.config))) {
    throw new ApiError(
      409,
      'billing_unavailable',
      'OPERATOR_NAME and the OPERATOR_BANK_* settings are not configured',
    );
  }
  return changeAccountRecords(
    context,
    accountId,
    async ({transaction, account}) => {
      const terms = {
        period,
        amount_kopecks: getPriceKopecks(context.config, period),
        language: account.language,
        payer: JSON.stringify(resolvePayer(account, payer)),
      };
      const pendingInvoice = await queryInvoices(transaction, accountId)
        .where({...terms, paid_at: null})
        .first();
      if (pendingInvoice) {
        return pendingInvoice;
      }
      const date = getAccountToday(account);
      const {count} = await queryInvoices(transaction, accountId)
        .where({date})
        .count()
        .first();
      if (count >= MAX_DAILY_INVOICE_COUNT) {
        throw new ApiError(
          429,
          'invoice_limit_reached',
          `An account can request at most ${MAX_DAILY_INVOICE_COUNT} invoices a day`,
        );
      }
      const [invoice] = await transaction('billing_invoices')
        .insert({...terms, account_id: accountId, date})
        .returning('*');
      return invoice;
    },
  );
}

/**
 * Marks the invoice as paid and extends Pro in one transaction. A paid invoice changes nothing.
 * @returns {Promise<{invoice: object, contact: string, wasAlreadyPaid: boolean}>}
 */
export async function confirmInvoice(context, invoiceNumber) {
  const conditions = {number: invoiceNumber};
  const {account_id, period} = await requireInvoice(
    context.database,
    conditions,
  );
  return changeAccountRecords(
    context,
    account_id,
    async ({transaction, account}) => {
      const proUntil = extendProUntil(
        account,
        period,
        getAccountToday(account),
      );
      const updatedRowCount = await transaction('billing_invoices')
        .where({...conditions, paid_at: null})
        .update({paid_at: transaction.fn.now(), pro_until: proUntil});
      const wasAlreadyPaid = updatedRowCount === 0;
      if (!wasAlreadyPaid) {
        await grantPro({database: transaction}, account.id, proUntil);
      }
      return {
        invoice: await requireInvoice(transaction, conditions),
        contact: account.contact,
        wasAlreadyPaid,
      };
    },
  );
}
