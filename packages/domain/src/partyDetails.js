// Formats and checksums of Russian tax and bank identifiers.

/** The tax identifiers that each legal form has, with their lengths. */
export const IDENTIFIER_LENGTHS_BY_LEGAL_FORM = {
  individual: {inn: 12},
  self_employed: {inn: 12},
  sole_proprietor: {inn: 12, ogrn: 15},
  company: {inn: 10, kpp: 9, ogrn: 13},
};

const INN_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];
const ACCOUNT_WEIGHTS = [7, 1, 3];

// An all-zero value passes every checksum.
const hasFormat = (value, pattern) => pattern.test(value) && /[^0]/.test(value);

/** Returns the sum of `digits` multiplied by `weights`, which repeat. */
function calculateWeightedSum(digits, weights) {
  return Array.from(digits).reduce(
    (sum, digit, index) => sum + digit * weights[index % weights.length],
    0,
  );
}

export function isValidInn(inn) {
  const isCheckDigitValid = index => {
    const sum = calculateWeightedSum(
      inn.slice(0, index),
      INN_WEIGHTS.slice(-index),
    );
    return (sum % 11) % 10 === Number(inn[index]);
  };
  const checkDigitIndexes = inn.length === 10 ? [9] : [10, 11];
  return (
    hasFormat(inn, /^(\d{10}|\d{12})$/) &&
    checkDigitIndexes.every(isCheckDigitValid)
  );
}

export function isValidKpp(kpp) {
  return hasFormat(kpp, /^\d{4}[\dA-Z]{2}\d{3}$/);
}

/** Accepts a 13-digit ОГРН and a 15-digit ОГРНИП. */
export function isValidOgrn(ogrn) {
  const modulus = ogrn.length === 13 ? 11 : 13;
  return (
    hasFormat(ogrn, /^(\d{13}|\d{15})$/) &&
    (Number(ogrn.slice(0, -1)) % modulus) % 10 === Number(ogrn.slice(-1))
  );
}

export function isValidBik(bik) {
  return hasFormat(bik, /^\d{9}$/);
}

function isValidAccountNumber(accountNumber, bik, prefix) {
  return (
    hasFormat(accountNumber, /^\d{20}$/) &&
    (bik === '' ||
      calculateWeightedSum(prefix + accountNumber, ACCOUNT_WEIGHTS) % 10 === 0)
  );
}

/** With an empty `bik`, only the format is checked. */
export function isValidBankAccount(accountNumber, bik) {
  return isValidAccountNumber(accountNumber, bik, bik.slice(-3));
}

/** With an empty `bik`, only the format is checked. */
export function isValidCorrespondentAccount(accountNumber, bik) {
  return isValidAccountNumber(accountNumber, bik, `0${bik.slice(4, 6)}`);
}
