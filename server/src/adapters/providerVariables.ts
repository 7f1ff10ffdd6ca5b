import { createPublicKey } from 'node:crypto';
import { type } from 'arktype';
import { BaseUrl } from '../environment.ts';

export const SmsOfficeVariables = type({
  SMSOFFICE_API_KEY: 'string',
  SMSOFFICE_SENDER: 'string <= 11',
  SMSOFFICE_API_URL: BaseUrl.default('https://smsoffice.ge'),
});

export const TelegramGatewayVariables = type({
  TELEGRAM_GATEWAY_TOKEN: 'string',
  TELEGRAM_GATEWAY_API_URL: BaseUrl.default('https://gatewayapi.telegram.org'),
});

export const parsePublicKey = type.string.pipe((text, context) => {
  const key = Buffer.from(text.replace(/-----[A-Z ]+-----/g, ''), 'base64');
  try {
    return createPublicKey({ key, format: 'der', type: 'spki' });
  } catch {
    return context.error('a public key in PEM or base64 DER');
  }
});

export const BankVariables = type({
  BOG_CLIENT_ID: 'string',
  BOG_CLIENT_SECRET: 'string',
  BOG_ENVIRONMENT: "'production' | 'sandbox' = 'production'",
  'BOG_AUTH_URL?': BaseUrl,
  'BOG_API_URL?': BaseUrl,
  'BOG_PUBLIC_KEY?': parsePublicKey,
});

export const ExpoPushVariables = type({
  EXPO_PUSH_ACCESS_TOKEN: 'string',
  EXPO_PUSH_API_URL: BaseUrl.default('https://exp.host'),
});

export const SmtpVariables = type({
  SMTP_URL: type('string.url').matching(/^smtps?:/, 'must start with smtp:// or smtps://'),
  MAIL_FROM: 'string.email',
  ADMIN_EMAIL: 'string.email',
});
