// Blocks that name the two parties.
import {formatContact} from '../contacts.js';
import {getPayeeName} from '../paymentQr.js';
import {joinParts} from '../text.js';
import {BLANK_VALUE} from './model.js';

const SOLE_PROPRIETOR_PATTERN =
  /^(ИП|индивидуальный предприниматель|IP|IE|sole proprietor)\s/i;

export function getContractorName({account, texts}) {
  const name = getPayeeName(account);
  const needsPrefix =
    account.legal_form === 'sole_proprietor' &&
    account.legal_name !== '' &&
    !SOLE_PROPRIETOR_PATTERN.test(name);
  return needsPrefix ? `${texts.party.soleProprietor} ${name}` : name;
}

export const getClientName = ({client}) => client.legal_name || client.name;

const formatDetail = (label, value) => value && `${label} ${value}`;

function listPartyDetails({party: texts}, party, {address, phone} = {}) {
  return [
    party.legal_form === 'self_employed' && texts.selfEmployed,
    joinParts(
      [formatDetail(texts.inn, party.inn), formatDetail(texts.kpp, party.kpp)],
      ', ',
    ),
    formatDetail(
      party.ogrn.length === 15 ? texts.ogrnip : texts.ogrn,
      party.ogrn,
    ),
    party.legal_address || address,
    formatDetail(texts.phone, phone && formatContact(phone)),
    party.details.trim(),
  ].filter(Boolean);
}

function listBankDetails({account, texts: {payment: texts}}) {
  return [
    formatDetail(texts.account, account.bank_account),
    joinParts(
      [account.bank_name, formatDetail(texts.bik, account.bank_bik)],
      ', ',
    ),
    formatDetail(
      texts.correspondentAccount,
      account.bank_correspondent_account,
    ),
  ].filter(Boolean);
}

/** Returns a `fields` block of the `[label, value]` pairs that have a value, or null when none has. */
export function buildFieldsBlock(pairs) {
  const items = pairs
    .filter(([, value]) => value)
    .map(([label, value]) => ({label, value, details: []}));
  return items.length > 0 ? {type: 'fields', items} : null;
}

function assemblePartiesBlock(context, contractorDetails, clientDetails) {
  const {labels} = context;
  return {
    type: 'fields',
    items: [
      {
        label: labels.contractor,
        value: getContractorName(context) || BLANK_VALUE,
        details: contractorDetails,
      },
      {
        label: labels.client,
        value: getClientName(context),
        details: clientDetails,
      },
    ],
  };
}

/** For a document that a public link serves. It only names the client, whose details can include a passport. */
export function buildPublicPartiesBlock(context) {
  const {account, texts} = context;
  return assemblePartiesBlock(context, listPartyDetails(texts, account), []);
}

/** Returns both parties with their legal details. */
export function buildPartiesBlock(context) {
  const {account, client, texts} = context;
  return assemblePartiesBlock(
    context,
    listPartyDetails(texts, account),
    listPartyDetails(texts, client),
  );
}

/** Like buildPartiesBlock, with the phones, the client's address and the bank. */
export function buildContractPartiesBlock(context) {
  const {account, client, texts} = context;
  return assemblePartiesBlock(
    context,
    [
      ...listPartyDetails(texts, account, {phone: account.business_phone}),
      ...listBankDetails(context),
    ],
    listPartyDetails(texts, client, {
      address: client.address,
      phone: client.phone,
    }),
  );
}

export function buildOrderBlock({order, texts, subjectTexts}) {
  return buildFieldsBlock([
    [texts.order, order.title],
    [subjectTexts.site, order.address],
  ]);
}

export function buildSignaturesBlock(context) {
  const {account, client, labels} = context;
  return {
    type: 'signatures',
    items: [
      {
        label: labels.contractor,
        name: account.signer_name || getContractorName(context),
      },
      {
        label: labels.client,
        name: client.signer_name || getClientName(context),
      },
    ],
  };
}
