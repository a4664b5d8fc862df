// The fields of the party details forms, for DescribedFields on the phone and on the web.
import {LEGAL_FORMS, VAT_RATES} from '@smetka/domain/enums';
import {IDENTIFIER_LENGTHS_BY_LEGAL_FORM} from '@smetka/domain/partyDetails';

/**
 * @typedef {object} FieldDescription
 * @property {string} name
 * @property {'text' | 'digits' | 'phone' | 'multiline' | 'amount' | 'date' | 'optionalDate' | 'choice' | 'checklist'} type
 * @property {string} label
 * @property {string} [hint]
 * @property {string} [placeholder]
 * @property {{value: unknown, label: string}[]} [options]
 */

/** @returns {FieldDescription} */
export function describeField(name, type, label, properties) {
  return {name, type, label, ...properties};
}

function listIdentifierFields(t, ogrnLabel) {
  return [
    describeField('inn', 'digits', t('documents.party.inn')),
    // A KPP can contain Latin letters.
    describeField('kpp', 'text', t('documents.party.kpp')),
    describeField('ogrn', 'digits', ogrnLabel),
  ];
}

function listPartyFields(t, {nameLabel, addressLabel, identifierFields}) {
  return [
    describeField('legal_name', 'text', nameLabel),
    describeField('legal_address', 'text', addressLabel),
    describeField('signer_name', 'text', t('documents.party.signer'), {
      placeholder: t('documents.party.signerPlaceholder'),
    }),
    ...identifierFields,
    describeField('details', 'multiline', t('documents.party.details'), {
      placeholder: t('documents.party.detailsPlaceholder'),
    }),
  ];
}

export function listClientFields(t) {
  return listPartyFields(t, {
    nameLabel: t('documents.party.clientName'),
    addressLabel: t('documents.party.registeredAddress'),
    identifierFields: listIdentifierFields(t, t('documents.party.anyOgrn')),
  });
}

function listLegalFields(t, legalForm) {
  const isCompany = legalForm === 'company';
  return [
    describeField('legal_form', 'choice', t('documents.business.legalForm'), {
      options: LEGAL_FORMS.map(value => ({
        value,
        label: t(`documents.business.legalForms.${value}`),
      })),
    }),
    ...listPartyFields(t, {
      nameLabel: t(
        isCompany ? 'documents.party.companyName' : 'documents.party.fullName',
      ),
      addressLabel: t(
        isCompany
          ? 'documents.party.legalAddress'
          : 'documents.party.registeredAddress',
      ),
      identifierFields: listIdentifierFields(
        t,
        t(isCompany ? 'documents.party.ogrn' : 'documents.party.ogrnip'),
      ).filter(({name}) => name in IDENTIFIER_LENGTHS_BY_LEGAL_FORM[legalForm]),
    }),
  ];
}

function listBankFields(t) {
  return [
    describeField('bank_name', 'text', t('documents.business.bankName')),
    describeField('bank_bik', 'digits', t('documents.business.bik')),
    describeField('bank_account', 'digits', t('documents.business.account')),
    describeField(
      'bank_correspondent_account',
      'digits',
      t('documents.business.correspondentAccount'),
      {hint: t('documents.business.bankHint')},
    ),
  ];
}

function listTermsFields(t) {
  return [
    describeField('vat_rate', 'choice', t('documents.business.vat'), {
      hint: t('documents.business.vatHint'),
      options: [
        {value: null, label: t('documents.business.noVat')},
        ...VAT_RATES.map(value => ({value, label: `${value}%`})),
      ],
    }),
    describeField(
      'warranty_months',
      'digits',
      t('documents.business.warranty'),
    ),
    describeField(
      'contract_terms',
      'multiline',
      t('documents.business.extraTerms'),
      {hint: t('documents.business.extraTermsHint')},
    ),
  ];
}

export function describeBusinessNameField(t) {
  return describeField('business_name', 'text', t('documents.business.name'), {
    placeholder: t('documents.business.namePlaceholder'),
  });
}

export function listHeaderFields(t) {
  return [
    describeBusinessNameField(t),
    describeField('business_phone', 'phone', t('documents.business.phone')),
  ];
}

/** @returns {{key: string, title: string, fields: FieldDescription[]}[]} */
export function listBusinessSections(t, legalForm) {
  return [
    {
      key: 'legal',
      title: t('documents.business.legalSection'),
      fields: listLegalFields(t, legalForm),
    },
    {
      key: 'bank',
      title: t('documents.business.bankSection'),
      fields: listBankFields(t),
    },
    {
      key: 'terms',
      title: t('documents.business.termsSection'),
      fields: listTermsFields(t),
    },
  ];
}
