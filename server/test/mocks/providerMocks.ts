import { startBankOfGeorgiaMock } from './bankOfGeorgiaMock.ts';
import { startExpoPushMock } from './expoPushMock.ts';
import { startSmsOfficeMock } from './smsOfficeMock.ts';
import { startSmtpMock } from './smtpMock.ts';
import { startTelegramBotMock } from './telegramBotMock.ts';
import { startTelegramGatewayMock } from './telegramGatewayMock.ts';

/** Starts a mock of each provider. `environment` configures the real adapters to use them. */
export async function startProviderMocks() {
  const mocks = {
    sms: await startSmsOfficeMock(),
    gateway: await startTelegramGatewayMock(),
    bot: await startTelegramBotMock(),
    bank: await startBankOfGeorgiaMock(),
    push: await startExpoPushMock(),
    smtp: await startSmtpMock(),
  };
  return {
    ...mocks,
    environment: Object.assign({}, ...Object.values(mocks).map((mock) => mock.environment)),
    stopMocks: () => Promise.all(Object.values(mocks).map((mock) => mock.stopServer())),
  };
}
