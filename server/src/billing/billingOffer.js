// The prices of Pro and the operator's details, from the configuration.
import {MONTH_COUNTS_BY_PERIOD} from '@smetka/domain/billing';
import {hasBankDetails} from '@smetka/domain/paymentQr';

const PRICE_SETTINGS_BY_PERIOD = {
  month: 'PRO_MONTH_PRICE_KOPECKS',
  year: 'PRO_YEAR_PRICE_KOPECKS',
};

export function getPriceKopecks(config, period) {
  return config[PRICE_SETTINGS_BY_PERIOD[period]];
}

/** Returns the operator with the field names of an account. */
export function getPayee(config) {
  return {
    legal_name: config.OPERATOR_NAME,
    legal_address: config.OPERATOR_ADDRESS,
    inn: config.OPERATOR_INN,
    kpp: config.OPERATOR_KPP,
    ogrn: config.OPERATOR_OGRN,
    bank_name: config.OPERATOR_BANK_NAME,
    bank_bik: config.OPERATOR_BANK_BIK,
    bank_account: config.OPERATOR_BANK_ACCOUNT,
    bank_correspondent_account: config.OPERATOR_BANK_CORRESPONDENT_ACCOUNT,
  };
}

export function describeOffer(config) {
  return {
    plans: Object.entries(MONTH_COUNTS_BY_PERIOD).map(
      ([period, monthCount]) => ({
        period,
        month_count: monthCount,
        price_kopecks: getPriceKopecks(config, period),
      }),
    ),
    is_purchase_available: hasBankDetails(getPayee(config)),
    support_email: config.OPERATOR_EMAIL,
  };
}
