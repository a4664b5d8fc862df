// Delivers sign-in codes by SMTP and through a Kannel SMS gateway.
import {isEmailContact} from '@smetka/domain/contacts';
import nodemailer from 'nodemailer';
import {ApiError} from '../http/errors.js';

const DELIVERY_TIMEOUT_MS = 10_000;

const MESSAGES = {
  ru: {
    subject: 'Код для входа в Сметку',
    warning:
      'Он действует 10 минут. Если вы не запрашивали код, просто удалите это письмо.',
  },
  en: {
    subject: 'Your Smetka sign-in code',
    warning:
      'It is valid for 10 minutes. If you did not ask for a code, delete this message.',
  },
};

// The gateway's own message can quote the contact, so only `reason` is kept.
const createDeliveryError = (channel, reason) =>
  new ApiError(
    503,
    'code_delivery_failed',
    `${channel} delivery failed: ${reason}`,
  );

export function createCodeSender(config) {
  const mailTransport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });

  async function sendEmail(address, code, {subject, warning}) {
    const text = `${subject}: ${code}\n\n${warning}`;
    await mailTransport
      .sendMail({from: config.MAIL_FROM, to: {address}, subject, text})
      .catch(error => {
        if (error.command === 'RCPT TO' && error.responseCode >= 500) {
          throw new ApiError(
            400,
            'email_invalid',
            'The mail server refused the address',
            {field: 'contact'},
          );
        }
        throw createDeliveryError('E-mail', error.code);
      });
  }

  async function sendSms(phone, code, {subject}) {
    if (!config.KANNEL_URL) {
      throw new ApiError(
        400,
        'sms_unavailable',
        'SMS sign-in is not configured on this server',
        {field: 'contact'},
      );
    }
    const url = new URL('/cgi-bin/sendsms', config.KANNEL_URL);
    url.search = new URLSearchParams({
      username: config.KANNEL_USERNAME,
      password: config.KANNEL_PASSWORD,
      from: config.KANNEL_FROM,
      to: phone,
      text: `${subject}: ${code}`,
      // Without these two, Kannel accepts the message and garbles Cyrillic.
      charset: 'UTF-8',
      coding: '2',
    });
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    }).catch(error => {
      throw createDeliveryError('SMS', error.cause?.code ?? error.name);
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw createDeliveryError('SMS', `status ${response.status}`);
    }
  }

  return {
    sendCode: ({contact, code, language}) =>
      (isEmailContact(contact) ? sendEmail : sendSms)(
        contact,
        code,
        MESSAGES[language],
      ),
  };
}
