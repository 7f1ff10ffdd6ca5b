import { createDeskClient } from '../support/frontDesk.ts';
import { FRONT_DESK } from './callers.ts';

/** `prepareInput` also receives the manager's `desk`, and its `params` get the club's id. */
export function defineDeskRule(prepareInput?, allowedCallers = FRONT_DESK) {
  return {
    allowedCallers,
    prepareInput: async (resources) => {
      const { club, manager } = resources;
      const input = await prepareInput?.({ ...resources, desk: createDeskClient(club, manager) });
      return { ...input, params: { clubId: club.id, ...input?.params } };
    },
  };
}
