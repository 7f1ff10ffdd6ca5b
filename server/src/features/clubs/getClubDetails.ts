import type { ClubDetails } from '@padel/core/contract/clubs.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { omitPastOverrides } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { shareReads } from '../../database/shareReads.ts';
import { type Club, getActiveClub } from './clubSnapshots.ts';

const readActiveClub = shareReads(getActiveClub);

export async function getClubDetails({ db, clock }: Context, clubId: string): Promise<ClubDetails> {
  return toClubDetails(await readActiveClub(db, clubId), clock.getTime());
}

function toClubDetails(club: Club, now: Date): ClubDetails {
  const businessDate = getBusinessDate(club, now);
  return {
    ...club,
    phone: club.isPhoneHidden ? null : club.phone,
    utcOffsetMinutes: getUtcOffsetMinutes(now, club.timeZone),
    hoursByDate: omitPastOverrides(club.hoursByDate, businessDate),
    courts: listOpenCourts(club),
  };
}
