import {describe, expect, test} from 'vitest';
import {assertRecordRules} from '../src/recordRules.js';
import {buildAccount, buildClient} from './builders.js';
import {BANK_DETAILS} from './documentSamples.js';

describe('party details', () => {
  const createAccountCheck = fields => () =>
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
    expect(createAccountCheck({[field]: value})).not.toThrow();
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
    expect(createAccountCheck({[field]: value})).toThrow(
      expect.objectContaining({field, code: `${field}_invalid`}),
    );
  });

  test('checks the ИНН of a client', () => {
    expect(() =>
      assertRecordRules('clients', buildClient({inn: '7827004536'})),
    ).toThrow(expect.objectContaining({code: 'inn_invalid'}));
  });
});
