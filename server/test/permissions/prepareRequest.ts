export const rules = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.rules.ts', { eager: true, import: 'default' })),
);

const CALLER_FACTORIES = {
  anonymous: ({ scenario }) => scenario.anonymous,
  suspended: ({ scenario }) => scenario.createPlayer({ isAdmin: true, suspendedAt: new Date(0) }),
  phoneless: ({ scenario }) => scenario.createPlayer({ phone: null, telegramId: '1001' }),
  otherPlayer: ({ scenario }) => scenario.createPlayer(),
  owner: ({ owner }) => owner,
  manager: ({ manager }) => manager,
  receptionist: ({ scenario, club }) => scenario.createReceptionist(club),
  otherManager: async ({ scenario }) =>
    scenario.createManager(await scenario.createClub({ courtCount: 0 })),
  admin: ({ scenario }) => scenario.createAdmin(),
};

/**
 * Creates a new club, a caller of `callerKind` and the valid input of the route's rule.
 * `createCaller` returns a caller of another kind for the same club.
 */
export async function prepareRequest({ scenario, server }, routeKey, callerKind) {
  const { prepareInput, needsCaller } = rules[routeKey];
  const club = await scenario.createClub();
  const [owner, manager] = await Promise.all([
    scenario.createPlayer(),
    scenario.createManager(club),
  ]);
  const resources = { scenario, server, club, owner, manager };
  const createCaller = (kind) => CALLER_FACTORIES[kind](resources);
  const caller = await createCaller(callerKind);
  const input = (await prepareInput?.(needsCaller ? { ...resources, caller } : resources)) ?? {};
  return { caller, input, createCaller };
}
