// What every document builder needs: the records, the texts and the formats of the account's language.
import {formatDate} from '../dateFormats.js';
import {multiplyAndRound} from '../decimals.js';
import {formatAmount} from '../money.js';
import {PRO_FIELDS, isProActive} from '../plan.js';
import {TABLES} from '../tables.js';
import {getSignatureLabels, isServiceIndustry} from './contractTypes.js';
import {BLANK_VALUE} from './model.js';
import {DOCUMENT_TEXTS} from './texts/index.js';

/**
 * @typedef {object} DocumentInput
 * @property {object} account
 * @property {object} client
 * @property {import('../orderGroup.js').OrderGroup} group
 * @property {string} today
 * @property {Function} spellAmount From createAmountSpeller.
 * @property {object} [options]
 * @property {number[]} [options.variants] Estimate: the variants to print. Default: the selected one.
 * @property {number} [options.number] Selects an invoice, a stage certificate or a signed supplementary agreement.
 * @property {boolean} [isPro] Default: the account's plan. Links pass true, because they outlive a downgrade.
 * @property {boolean} [hasZeroKopecks] Public pages pass false to omit ",00".
 */

const FREE_ACCOUNT_FIELDS = {
  logo_path: null,
  ...Object.fromEntries(
    PRO_FIELDS.accounts.map(field => [field, TABLES.accounts.defaults[field]]),
  ),
};

/** Returns `account` without the details that its plan does not print. */
export function getPrintedAccount(account, isPro) {
  return isPro ? account : {...account, ...FREE_ACCOUNT_FIELDS};
}

/** Returns the part of a context that depends on the account's industry. */
export function getIndustryTexts({industry, language}) {
  const texts = DOCUMENT_TEXTS[language];
  return {
    subjectTexts: isServiceIndustry(industry) ? texts.services : texts.works,
    labels: getSignatureLabels(industry, language),
  };
}

/** @param {DocumentInput} input */
export function createDocumentContext({
  account,
  client,
  group,
  today,
  spellAmount,
  options = {},
  isPro = isProActive(account, today),
  hasZeroKopecks = true,
}) {
  const {language} = account;
  const formatMoney = (kopecks, format) =>
    formatAmount(kopecks, {language, hasZeroKopecks, ...format});
  return {
    account: getPrintedAccount(account, isPro),
    client,
    group,
    order: group?.order,
    today,
    options,
    isPro,
    language,
    texts: DOCUMENT_TEXTS[language],
    ...getIndustryTexts(account),
    formatMoney,
    formatNumber: (kopecks, format) =>
      formatMoney(kopecks, {hasCurrency: false, ...format}),
    formatLongDate: date =>
      date ? formatDate(date, 'dayMonthYear', language) : BLANK_VALUE,
    spellAmount: kopecks => spellAmount(kopecks, language),
  };
}

/** Returns «Без НДС», or the VAT that `kopecks` includes. */
export function formatVatLine({account, texts, formatMoney}, kopecks) {
  const rate = account.vat_rate;
  return rate
    ? texts.formatVat(
        rate,
        formatMoney(multiplyAndRound(kopecks, rate, 100 + rate)),
      )
    : texts.noVat;
}
