// Sample records for tests of documents.

export const BANK_DETAILS = {
  bank_name: 'АО «Невский банк»',
  bank_bik: '044030827',
  bank_account: '40702810900000002851',
  bank_correspondent_account: '30101810200000000827',
};

export const BUSINESS_DETAILS = {
  business_name: 'Ровный дом',
  business_phone: '+79005550142',
  legal_form: 'sole_proprietor',
  legal_name: 'Петров Павел Андреевич',
  signer_name: 'Петров П. А.',
  inn: '123456789047',
  ogrn: '312345678901230',
  ...BANK_DETAILS,
};
