import {fileURLToPath} from 'node:url';
import {readConfig} from '../src/config.js';

const DEVELOPMENT_SETTINGS = {
  PUBLIC_URL: 'http://localhost:3000',
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  // Required by the configuration, and unused: FakeCodeSender sends no mail.
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@smetka.test',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
  LOG_LEVEL: 'warn',
  OPERATOR_NAME: 'ООО «Сметка»',
  OPERATOR_ADDRESS: 'Санкт-Петербург, ул. Строителей, 1',
  OPERATOR_INN: '7827004526',
  OPERATOR_KPP: '782701001',
  OPERATOR_OGRN: '1027812400868',
  OPERATOR_BANK_NAME: 'АО «Пример Банк»',
  OPERATOR_BANK_BIK: '044030827',
  OPERATOR_BANK_ACCOUNT: '40702810900000002851',
  OPERATOR_BANK_CORRESPONDENT_ACCOUNT: '30101810200000000827',
};

/** Returns a valid configuration for a developer's machine. `settings` must hold DATABASE_URL. */
export function readDevelopmentConfig(settings) {
  return readConfig({...DEVELOPMENT_SETTINGS, ...settings});
}
