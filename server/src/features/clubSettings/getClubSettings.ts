import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { listMissingSetupSteps, type SetupStep } from '@padel/core/domain/clubSetup.ts';
import { omitPastOverrides } from '@padel/core/domain/openingHours.ts';
import { getWeeklyRules, listPriceDates } from '@padel/core/domain/priceEditing.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { listManagerIds } from '../clubs/staff.ts';

export async function findMissingSteps(db: Database, club: Club, now: Date): Promise<SetupStep[]> {
  const hasManager = (await listManagerIds(db, club.id)).length > 0;
  return listMissingSetupSteps({ ...club, hasManager }, getBusinessDate(club, now));
}

export async function getClubSettings(
  { db, clock }: Context,
  clubId: string,
): Promise<ClubSettings> {
  const club = await getClub(db, clubId);
  const now = clock.getTime();
  const businessDate = getBusinessDate(club, now);
  return {
    ...club,
    businessDate,
    missingSteps: await findMissingSteps(db, club, now),
    hoursByDate: omitPastOverrides(club.hoursByDate, businessDate),
    courts: club.courts.map((court) => ({
      ...court,
      priceLayers: court.priceLayers.filter(
        ({ lastDate }) => !lastDate || lastDate >= businessDate,
      ),
      priceTables: listPriceDates([court], businessDate).map((date) => ({
        effectiveDate: date,
        weeklyRules: getWeeklyRules(court, date),
      })),
    })),
  };
}
