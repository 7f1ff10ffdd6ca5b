import type { ClubDetails } from '@padel/core/contract/clubs.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { getActiveClub, listOpenCourts } from './clubSnapshots.ts';

export async function getClubDetails({ db, clock }: Context, clubId: string): Promise<ClubDetails> {
  const club = await getActiveClub(db, clubId);
  const now = clock.getTime();
  const businessDate = getBusinessDate(club, now);
  return {
    ...club,
    phone: club.isPhoneHidden ? null : club.phone,
    utcOffsetMinutes: getUtcOffsetMinutes(now, club.timeZone),
    hoursByDate: Object.fromEntries(
      Object.entries(club.hoursByDate).filter(([date]) => date >= businessDate),
    ),
    courts: listOpenCourts(club),
  };
}
