import {describe, expect, test} from 'vitest';
import {buildPaymentPayload} from '../src/paymentQr.js';
import {buildAccount} from './builders.js';
import {BANK_DETAILS} from './documentSamples.js';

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
