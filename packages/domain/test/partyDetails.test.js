import {describe, expect, test} from 'vitest';
import {buildPaymentPayload} from '../src/paymentQr.js';
import {assertRecordRules} from '../src/recordRules.js';
import {buildAccount, buildClient} from './builders.js';
import {BANK_DETAILS} from './documentSamples.js';

describe('party details', () => {
  const checkAccount = fields => () =>
    assertRecordRules('accounts', buildAccount({...BANK_DETAILS, ...fields}));

  test.each([
    ['inn', '7827004526'],
    ['inn', '123456789047'],
    ['inn', ''],
    ['kpp', '7827AB001'],
    ['ogrn', '1027812400868'],
    ['ogrn', '312345678901230'],
    ['bank_bik', ''],
    ['bank_account', '40702810900000002851'],
    ['bank_correspondent_account', '30101810200000000827'],
  ])('accepts %s "%s"', (field, value) => {
    expect(checkAccount({[field]: value})).not.toThrow();
  });

  test.each([
    ['inn', '7827004536'],
    ['inn', '123456789048'],
    ['inn', '0000000000'],
    ['inn', '78270045'],
    ['kpp', '000000000'],
    ['ogrn', '1027812400869'],
    ['ogrn', '312345678901231'],
    ['ogrn', '0000000000000'],
    ['bank_bik', '04403082'],
    ['bank_account', '40702810900000002861'],
    ['bank_account', '00000000000000000000'],
    ['bank_correspondent_account', '30101810200000000828'],
  ])('rejects %s "%s"', (field, value) => {
    expect(checkAccount({[field]: value})).toThrow(
      expect.objectContaining({field, code: `${field}_invalid`}),
    );
  });

  test('checks the ИНН of a client', () => {
    expect(() =>
      assertRecordRules('clients', buildClient({inn: '7827004536'})),
    ).toThrow(expect.objectContaining({code: 'inn_invalid'}));
  });
});

describe('payment payload', () => {
  const PAYMENT = {amountKopecks: 35_000_00, purpose: 'Оплата'};
  const buildPayee = fields =>
    buildAccount({legal_name: 'ООО «Вектор»', ...BANK_DETAILS, ...fields});

  test('lists the required fields first and the sum in kopecks', () => {
    expect(buildPaymentPayload(buildPayee({inn: '7827004526'}), PAYMENT)).toBe(
      'ST00012|Name=ООО «Вектор»|PersonalAcc=40702810900000002851|BankName=АО «Невский банк»' +
        '|BIC=044030827|CorrespAcc=30101810200000000827|Sum=3500000|Purpose=Оплата|PayeeINN=7827004526',
    );
  });

  test('removes pipes from values', () => {
    expect(
      buildPaymentPayload(buildPayee({legal_name: 'А|Sum=1'}), PAYMENT),
    ).toContain('|Name=А Sum=1|');
  });

  test('truncates the bank name to 45 characters', () => {
    expect(
      buildPaymentPayload(buildPayee({bank_name: 'Б'.repeat(60)}), PAYMENT),
    ).toMatch(/\|BankName=Б{45}\|/);
  });

  test('is null without a bank account', () => {
    expect(
      buildPaymentPayload(buildPayee({bank_account: ''}), PAYMENT),
    ).toBeNull();
  });
});
