// Reads and validates the server's settings. docs/deployment.md describes each one.
import {assertRecordRules} from '@smetka/domain/recordRules';
import {cleanEnv, host, makeValidator, port, str} from 'envalid';
import {getPayee} from './billing/billingOffer.js';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const HTTP_PROTOCOLS = ['https', 'http'];
const OPTIONAL = {default: undefined};
const EMPTY = {default: ''};

// The message leaves out the value, because a URL can hold a password.
function parseUrl(value, protocols) {
  if (
    !URL.canParse(value) ||
    !protocols.some(protocol => value.startsWith(`${protocol}://`))
  ) {
    throw new Error(
      `must be a URL with the protocol ${protocols.join(' or ')}`,
    );
  }
  return new URL(value);
}

const createUrlValidator = protocols =>
  makeValidator(value => parseUrl(value, protocols).href);

const validateHttpUrl = createUrlValidator(HTTP_PROTOCOLS);
const validateSmtpUrl = createUrlValidator(['smtps', 'smtp']);

const validatePublicUrl = makeValidator(value => {
  const {protocol, hostname, pathname, origin} = parseUrl(
    value,
    HTTP_PROTOCOLS,
  );
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(
      `must use https unless the host is loopback, received ${origin}`,
    );
  }
  if (pathname !== '/') {
    throw new Error(`must have no path, received ${pathname}`);
  }
  return origin;
});

// Express would read a hop count such as "1" as the address 0.0.0.1, and trust no proxy.
const validateProxyList = makeValidator(value => {
  if (/^(\d+|true|false)$/.test(value)) {
    throw new Error(
      `must list addresses, subnets or "loopback", received ${value}`,
    );
  }
  return value;
});

const validatePrice = makeValidator(value => {
  if (!/^[1-9]\d{0,9}$/.test(value)) {
    throw new Error(`must be a positive integer, received ${value}`);
  }
  return Number(value);
});

const validateSecret = makeValidator(value => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(
      `must have at least ${MIN_SECRET_LENGTH} characters, received ${value.length}`,
    );
  }
  return value;
});

const SETTINGS = {
  DATABASE_URL: str(),
  PUBLIC_URL: validatePublicUrl(),
  AUTH_SECRET: validateSecret(),
  SMTP_URL: validateSmtpUrl(),
  MAIL_FROM: str(),
  HOST: host({default: '127.0.0.1'}),
  PORT: port({default: 3000}),
  TRUSTED_PROXIES: validateProxyList(OPTIONAL),
  LOG_LEVEL: str({
    default: 'info',
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
  }),
  PRO_MONTH_PRICE_KOPECKS: validatePrice({default: 490_00}),
  PRO_YEAR_PRICE_KOPECKS: validatePrice({default: 3900_00}),
  OPERATOR_NAME: str(EMPTY),
  OPERATOR_ADDRESS: str(EMPTY),
  OPERATOR_EMAIL: str(EMPTY),
  OPERATOR_INN: str(EMPTY),
  OPERATOR_KPP: str(EMPTY),
  OPERATOR_OGRN: str(EMPTY),
  OPERATOR_BANK_NAME: str(EMPTY),
  OPERATOR_BANK_BIK: str(EMPTY),
  OPERATOR_BANK_ACCOUNT: str(EMPTY),
  OPERATOR_BANK_CORRESPONDENT_ACCOUNT: str(EMPTY),
};

const S3_SETTINGS = {
  S3_BUCKET_URL: validateHttpUrl(),
  S3_REGION: str({default: 'us-east-1'}),
  S3_ACCESS_KEY_ID: str(),
  S3_SECRET_ACCESS_KEY: str(),
};

const KANNEL_SETTINGS = {
  KANNEL_URL: validateHttpUrl(),
  KANNEL_USERNAME: str(),
  KANNEL_PASSWORD: str(),
  KANNEL_FROM: str(),
};

function reportErrors({errors}) {
  const lines = Object.entries(errors).map(
    ([name, error]) =>
      `${name}: ${error.name === 'EnvMissingError' ? 'is required' : error.message}`,
  );
  if (lines.length > 0) {
    throw new Error(`Invalid configuration. ${lines.join('; ')}`);
  }
}

// A typing error here would misdirect every payment for Pro.
function assertOperatorChecksums(config) {
  try {
    assertRecordRules('accounts', getPayee(config));
  } catch (cause) {
    throw new Error(
      `Invalid configuration. OPERATOR_${cause.field.toUpperCase()}: must have a valid format and checksum`,
      {cause},
    );
  }
}

/** A line such as `MEDIA_DIRECTORY=` leaves its setting unset. */
export function omitEmptyValues(environment) {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
}

/** @throws {Error} That names every missing or invalid setting of `environment`. */
export function readConfig(environment) {
  const values = omitEmptyValues(environment);
  const settings = {
    ...SETTINGS,
    ...(values.S3_BUCKET_URL ? S3_SETTINGS : {MEDIA_DIRECTORY: str()}),
    ...(values.KANNEL_URL && KANNEL_SETTINGS),
  };
  const config = {...cleanEnv(values, settings, {reporter: reportErrors})};
  assertOperatorChecksums(config);
  return config;
}
