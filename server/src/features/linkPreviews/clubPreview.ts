import { formatMinuteOfDay } from '@padel/core/domain/dates.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { getTranslator } from '../../translator.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { getPhotoPath, joinDetails, type PreviewReader } from './linkPreview.ts';

export const readClubPreview: PreviewReader = async ({ db, clock }, clubId, language) => {
  const club = await getActiveClub(db, clubId);
  const openingHours = getOpeningIntervals(club, getBusinessDate(club, clock.getTime()))
    .map(({ start, end }) => `${formatMinuteOfDay(start)}–${formatMinuteOfDay(end)}`)
    .join(', ');
  return {
    title: club.name,
    description: joinDetails(
      club.address,
      openingHours,
      club.kind === 'managed' && getTranslator(language)('linkPreviews.bookOnline'),
    ),
    imagePath: getPhotoPath(club.photoIds[0]),
  };
};
