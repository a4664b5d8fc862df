// The title, issuer and file name of a document.
import {formatContact} from '../contacts.js';
import {MAX_DATE} from '../limits.js';
import {getInitials, joinParts} from '../text.js';

// File systems allow 255 bytes, and a permitted character takes at most three.
const MAX_FILE_STEM_LENGTH = 80;
const UNSAFE_FILE_NAME_PATTERN = /[^0-9A-Za-zÀ-ɏЀ-ӿ№²³«»(),._-]+/g;

function buildFileName(title, subject) {
  const stem = `${title.replace('/', '-')} ${subject}`
    .replace(UNSAFE_FILE_NAME_PATTERN, ' ')
    .slice(0, MAX_FILE_STEM_LENGTH)
    .replace(/[ ,.]+$/, '');
  return `${stem}.pdf`;
}

/** Returns "Смета № 24". An order has no `number` until its first sync. */
export function formatNumberedName({texts}, name, number) {
  return number === null ? name : `${name} ${texts.numberSign} ${number}`;
}

/** Returns «по счёту № 24/1 от 10 января 2027 г.». */
export function formatDatedName(context, name, number, date) {
  return [
    formatNumberedName(context, name, number),
    context.texts.formatDated(context.formatLongDate(date)),
  ].join(' ');
}

/** Returns «по договору № 24 от …» for a contract dated no later than `latestDate`, otherwise «по заказу № 24». */
export function formatOrderReference(context, latestDate = MAX_DATE) {
  const {order, texts} = context;
  return order.contract_date === null || order.contract_date > latestDate
    ? formatNumberedName(context, texts.underOrder, order.order_number)
    : formatDatedName(
        context,
        texts.underContract,
        order.order_number,
        order.contract_date,
      );
}

export function buildIssuer({account, isPro}) {
  const name = account.business_name || account.legal_name;
  return {
    name,
    phone: formatContact(account.business_phone ?? ''),
    initials: isPro ? getInitials(name) : '',
    logoPath: account.logo_path,
  };
}

/**
 * Adds the header to `blocks`, dropping the falsy ones.
 * @returns {import('./model.js').DocumentModel}
 */
export function assembleDocument(
  context,
  {
    name,
    number = context.order.order_number,
    date = context.today,
    subject = context.order.title,
    reference,
    blocks,
  },
) {
  const {texts, language, formatLongDate} = context;
  const title = formatNumberedName(context, name, number);
  return {
    language,
    title,
    subtitle: joinParts(
      [texts.formatDated(formatLongDate(date)), reference],
      ' · ',
    ),
    fileName: buildFileName(title, subject),
    issuer: buildIssuer(context),
    blocks: blocks.filter(Boolean),
  };
}
