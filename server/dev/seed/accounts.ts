import type { Context } from '../../src/context.ts';
import type { SessionUser } from '../../src/http/defineRoute.ts';
import { insertPlayer, type PlayerOptions } from '../fixtures.ts';

export const DEMO_ROLES = ['player', 'coach', 'manager', 'admin', 'receptionist'] as const;
type DemoRole = (typeof DEMO_ROLES)[number];

/** Fictional people. */
export const PLAYER_NAMES = (
  'Giorgi B., Mariam T., Олександра Коваленко, Ivan P., Dato M., Anna S., ლუკა გოგიბერიძე, Salome D., ' +
  'Nika J., თამარ ალექსიშვილი, Andriy K., Keti V., Irakli C., Дарья Рождественская, Sandro E., Eka N., ' +
  'Maksym H., თეკლა ზურაბიანი, Beka O., Sofia F., Zura I., Natia U., Константин Ярославцев, Lika W.'
).split(', ');

/** This many players have linked Telegram, so they can press Join in the preview's group chat. */
const CHAT_MEMBER_COUNT = 6;

/** The ids are fixed, so `/dev/sessions` finds an account whose name or phone was changed. */
export function getDemoAccountId(role: DemoRole): string {
  return `00000000-0000-4000-8000-00000000000${DEMO_ROLES.indexOf(role) + 1}`;
}

export async function seedAccounts(context: Context) {
  async function insertUser(phoneSuffix: number, options: PlayerOptions): Promise<SessionUser> {
    const user = await insertPlayer(context, {
      phone: `+995555${String(phoneSuffix).padStart(6, '0')}`,
      ...options,
    });
    return { ...user, sessionId: '', clubRole: null };
  }
  const insertAccount = (role: DemoRole, options: PlayerOptions) =>
    insertUser(DEMO_ROLES.indexOf(role) + 1, { id: getDemoAccountId(role), ...options });

  const accounts = {
    player: await insertAccount('player', { displayName: 'Nino K.', ratingMilli: 3000 }),
    coach: await insertAccount('coach', { displayName: 'Levan A.', ratingMilli: 4900 }),
    manager: await insertAccount('manager', { displayName: 'Maia G.', ratingMilli: 2500 }),
    admin: await insertAccount('admin', {
      displayName: 'Otar S.',
      ratingMilli: 3400,
      isAdmin: true,
    }),
    receptionist: await insertAccount('receptionist', {
      displayName: 'Elene T.',
      ratingMilli: 2200,
    }),
  };
  const players: SessionUser[] = [];
  for (const [index, displayName] of PLAYER_NAMES.entries()) {
    const ratingMilli = 2400 + ((index * 7) % 17) * 100;
    const telegramId =
      index >= PLAYER_NAMES.length - CHAT_MEMBER_COUNT ? String(5001 + index) : null;
    players.push(await insertUser(101 + index, { displayName, ratingMilli, telegramId }));
  }
  return { accounts, players };
}
