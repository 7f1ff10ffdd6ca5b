import type { Context } from '../../src/context.ts';
import { editClub } from '../../src/features/clubSettings/editClub.ts';
import { inviteStaffMember } from '../../src/features/clubSettings/invitations.ts';
import { insertClub, insertStaffMember, insertPlayer } from '../fixtures.ts';
import type { DemoData } from './demoData.ts';

async function assignMissingManagers(context: Context): Promise<void> {
  const manager = await insertPlayer(context, {
    displayName: 'Rusudan M.',
    phone: '+995555000254',
  });
  const clubs = await context.db
    .selectFrom('clubs')
    .select('id')
    .where('kind', '=', 'managed')
    .except((eb) => eb.selectFrom('clubStaff').select('clubId as id'))
    .execute();
  for (const club of clubs) await insertStaffMember(context, club.id, manager.id);
}

/** Adds an application that is ready for approval, an unfinished one, and an open invitation. */
export async function seedClubSettings(context: Context, demo: DemoData): Promise<void> {
  await assignMissingManagers(context);
  const readyClub = await insertClub(context, {
    status: 'pending',
    name: 'Turtle Lake Padel',
    address: '4 Lake Road, Vake',
    latitude: 41.7005,
    longitude: 44.7545,
    phone: '+995555000251',
    courtCount: 3,
  });
  const unfinishedClub = await insertClub(context, {
    status: 'pending',
    name: 'Airport Road Courts',
    address: '77 Airport Road, Varketili',
    phone: '+995555000252',
    isPinPlaced: false,
    priceRules: [],
  });
  const applicant = await insertPlayer(context, {
    displayName: 'Vakho D.',
    phone: '+995555000250',
  });
  await insertStaffMember(context, readyClub.id, applicant.id);
  await insertStaffMember(context, unfinishedClub.id, applicant.id);

  const user = demo.accounts.manager;
  await editClub(
    { context, user, params: { clubId: demo.referenceClub.id } },
    (transaction, club) =>
      inviteStaffMember(
        transaction,
        club,
        { phone: '+995555000253', role: 'receptionist' },
        user.id,
      ),
  );
}
