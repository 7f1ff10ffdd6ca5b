import { createDeskClient } from './frontDesk.ts';

/** Returns the desk client of a new receptionist named Salome. */
export async function createReceptionDesk(scenario, club) {
  return createDeskClient(club, await scenario.createReceptionist(club, { displayName: 'Salome' }));
}

/** Returns the kind and the amount of each line of a shift, oldest first. */
export const listLines = ({ items }) =>
  items.map(({ kind, amountTetri }) => [kind, amountTetri]).toReversed();
