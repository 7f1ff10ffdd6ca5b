import type { Dependencies } from '../context.ts';
import { parseOptionalGroup } from '../environment.ts';
import type { Clock, CodeSender, Mailer, PaymentProvider, PushNotifier } from '../ports.ts';
import { StartupError } from '../StartupError.ts';
import { BANK_ENVIRONMENTS } from './bankOfGeorgia/environments.ts';
import { createBankOfGeorgiaProvider } from './bankOfGeorgia/paymentProvider.ts';
import { createExpoPushNotifier } from './expoPush.ts';
import {
  BankVariables,
  ExpoPushVariables,
  parsePublicKey,
  SmsOfficeVariables,
  SmtpVariables,
  TelegramGatewayVariables,
} from './providerVariables.ts';
import { createSmsOfficeSender } from './smsOffice.ts';
import { createSmtpMailer } from './smtpMailer.ts';
import { createTelegramGatewaySender } from './telegramGateway.ts';
import { createTelegramNotifier } from './telegramNotifier.ts';

type ProviderSetup = { environment: NodeJS.ProcessEnv; timeoutMs: number; clock: Clock };

function createSmsCodeSender({ environment, timeoutMs }: ProviderSetup): CodeSender | undefined {
  const variables = parseOptionalGroup(SmsOfficeVariables, environment);
  if (!variables) return undefined;
  return createSmsOfficeSender({
    apiUrl: variables.SMSOFFICE_API_URL,
    apiKey: variables.SMSOFFICE_API_KEY,
    senderName: variables.SMSOFFICE_SENDER,
    timeoutMs,
  });
}

function createTelegramCodeSender({
  environment,
  timeoutMs,
}: ProviderSetup): CodeSender | undefined {
  const variables = parseOptionalGroup(TelegramGatewayVariables, environment);
  if (!variables) return undefined;
  const { TELEGRAM_GATEWAY_API_URL: apiUrl, TELEGRAM_GATEWAY_TOKEN: token } = variables;
  return createTelegramGatewaySender({ apiUrl, token, timeoutMs });
}

function createPaymentProvider({
  environment,
  ...options
}: ProviderSetup): PaymentProvider | undefined {
  const variables = parseOptionalGroup(BankVariables, environment);
  if (!variables) return undefined;
  const defaults = BANK_ENVIRONMENTS[variables.BOG_ENVIRONMENT];
  return createBankOfGeorgiaProvider({
    ...options,
    clientId: variables.BOG_CLIENT_ID,
    clientSecret: variables.BOG_CLIENT_SECRET,
    authUrl: variables.BOG_AUTH_URL ?? defaults.authUrl,
    apiUrl: variables.BOG_API_URL ?? defaults.apiUrl,
    publicKey: variables.BOG_PUBLIC_KEY ?? parsePublicKey.assert(defaults.publicKey),
  });
}

function createPushNotifier({ environment, timeoutMs }: ProviderSetup): PushNotifier | undefined {
  const variables = parseOptionalGroup(ExpoPushVariables, environment);
  if (!variables) return undefined;
  const { EXPO_PUSH_API_URL: apiUrl, EXPO_PUSH_ACCESS_TOKEN: accessToken } = variables;
  return createExpoPushNotifier({ apiUrl, accessToken, timeoutMs });
}

function createMailer({ environment, timeoutMs }: ProviderSetup): Mailer | undefined {
  const variables = parseOptionalGroup(SmtpVariables, environment);
  if (!variables) return undefined;
  const { SMTP_URL: url, MAIL_FROM: fromAddress, ADMIN_EMAIL: adminAddress } = variables;
  return createSmtpMailer({ url, fromAddress, adminAddress, timeoutMs });
}

/** Returns an adapter for each provider that `environment` configures. */
export function createProviders(
  environment: NodeJS.ProcessEnv,
  { config, clock }: Pick<Dependencies, 'config' | 'clock'>,
) {
  const setup = { environment, clock, timeoutMs: config.providerTimeoutMs };
  const smsCodeSender = createSmsCodeSender(setup);
  const telegramCodeSender = createTelegramCodeSender(setup);
  if (!smsCodeSender && !telegramCodeSender && !config.telegramBotToken) {
    throw new StartupError(
      'No sign-in method is configured. Set SMSOFFICE_API_KEY and SMSOFFICE_SENDER, or ' +
        'TELEGRAM_GATEWAY_TOKEN, or TELEGRAM_BOT_TOKEN and TELEGRAM_BOT_USERNAME.',
    );
  }
  return {
    smsCodeSender,
    telegramCodeSender,
    paymentProvider: createPaymentProvider(setup),
    pushNotifier: createPushNotifier(setup),
    telegramNotifier: createTelegramNotifier(config),
    mailer: createMailer(setup),
  };
}
