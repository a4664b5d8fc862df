// The text of a bank payment QR code, as ГОСТ Р 56042 defines it.

// Format ST, version 0001, encoding 2 (UTF-8).
const PAYLOAD_HEADER = 'ST00012';
const MAX_VALUE_LENGTHS = {Name: 160, BankName: 45, Purpose: 210};

export const getPayeeName = account =>
  account.legal_name || account.business_name;

/** Returns whether `account` has every field that a bank transfer requires. */
export function hasBankDetails(account) {
  return [
    getPayeeName(account),
    account.bank_account,
    account.bank_name,
    account.bank_bik,
    account.bank_correspondent_account,
  ].every(Boolean);
}

function formatPair([key, value]) {
  const text = String(value)
    .replace(/[|\s]+/g, ' ')
    .trim();
  return `${key}=${Array.from(text).slice(0, MAX_VALUE_LENGTHS[key]).join('')}`;
}

/** Returns the payload that pays `account`, or null without bank details or an amount. */
export function buildPaymentPayload(account, {amountKopecks, purpose}) {
  if (!hasBankDetails(account) || amountKopecks <= 0) {
    return null;
  }
  const pairs = Object.entries({
    Name: getPayeeName(account),
    PersonalAcc: account.bank_account,
    BankName: account.bank_name,
    BIC: account.bank_bik,
    CorrespAcc: account.bank_correspondent_account,
    Sum: amountKopecks,
    Purpose: purpose,
    PayeeINN: account.inn,
    KPP: account.kpp,
  }).filter(([, value]) => value);
  return [PAYLOAD_HEADER, ...pairs.map(formatPair)].join('|');
}
