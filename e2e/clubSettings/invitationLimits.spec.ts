import { expect } from '@playwright/test';
import { createManagedClub } from '../../server/test/support/clubConsole.ts';
import { START_TIME } from '../../server/test/support/slots.ts';
import { getButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const REASON_BY_CLUB_STATUS = {
  pending: 'You can send invitations once an administrator lists the club.',
  active: 'You can send 100 invitations in 24 hours',
};

for (const [status, reason] of Object.entries(REASON_BY_CLUB_STATUS)) {
  test(`says why a staff member cannot be invited to a club that is ${status}`, async ({
    scenario,
    openApp,
  }) => {
    const { club, manager } = await createManagedClub(scenario, { status });
    const invitations = Array.from({ length: 100 }, () => ({
      actorId: manager.id,
      createdAt: START_TIME,
    }));
    await scenario.db.insertInto('sentInvitations').values(invitations).execute();
    const page = await openApp(`/clubs/${club.id}/console?section=team`, { user: manager });
    await expect(page.getByText(reason)).toBeVisible();
    await expect(getButton(page, 'Invite a colleague')).toBeDisabled();
  });
}
