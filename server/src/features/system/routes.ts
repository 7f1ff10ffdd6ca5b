import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { listActiveCities } from '../users/cities.ts';

async function getPublicConfig({ db, clock, config, codeSender, paymentProvider }: Context) {
  const cities = await listActiveCities(db);
  return {
    publicUrl: config.publicUrl,
    mapStyleUrl: config.mapStyleUrl,
    hasPhoneSignIn: codeSender !== undefined,
    telegramBotUsername: config.telegramBotUsername ?? null,
    hasCardPayments: paymentProvider !== undefined,
    operator: config.operator,
    cities: cities.map((city) => ({
      ...city,
      utcOffsetMinutes: getUtcOffsetMinutes(clock.getTime(), city.timeZone),
    })),
  };
}

export const systemRoutes = [
  defineRoute('GET /health', {
    access: 'public',
    handler: async ({ context }) => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' } as const;
    },
  }),
  defineRoute('GET /config', {
    access: 'public',
    handler: ({ context }) => getPublicConfig(context),
  }),
];
