// Reads and validates the server's settings. docs/deployment.md describes each one.
import {cleanEnv, host, makeValidator, num, port, str, url} from 'envalid';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const OPTIONAL = {default: undefined};
const EMPTY = {default: ''};

const validatePublicUrl = makeValidator(value => {
  const {protocol, hostname, origin} = new URL(value);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(
      `must use https unless the host is loopback, received ${value}`,
    );
  }
  return origin;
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
  SMTP_URL: url(),
  MAIL_FROM: str(),
  HOST: host({default: '127.0.0.1'}),
  PORT: port({default: 3000}),
  TRUSTED_PROXIES: str(OPTIONAL),
  LOG_LEVEL: str({
    default: 'info',
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
  }),
  PRO_MONTH_PRICE_KOPECKS: num({default: 490_00}),
  PRO_YEAR_PRICE_KOPECKS: num({default: 3900_00}),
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
  S3_BUCKET_URL: url(),
  S3_REGION: str({default: 'us-east-1'}),
  S3_ACCESS_KEY_ID: str(),
  S3_SECRET_ACCESS_KEY: str(),
};

const KANNEL_SETTINGS = {
  KANNEL_URL: url(),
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

/** @throws {Error} That names every missing or invalid setting of `environment`. */
export function readConfig(environment) {
  const settings = {
    ...SETTINGS,
    ...(environment.S3_BUCKET_URL ? S3_SETTINGS : {MEDIA_DIRECTORY: str()}),
    ...(environment.KANNEL_URL && KANNEL_SETTINGS),
  };
  return {...cleanEnv(environment, settings, {reporter: reportErrors})};
}
