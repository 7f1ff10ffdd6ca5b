import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatIntervals, joinDetails } from '@padel/core/i18n/format.ts';
import { getTranslator } from '../../translator.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { buildPhotoUrl } from '../photos/photoStore.ts';
import type { PreviewReader } from './previewReader.ts';

export const readClubPreview: PreviewReader = async ({ db, clock }, clubId, language) => {
  const club = await getActiveClub(db, clubId);
  return {
    title: club.name,
    description: joinDetails(
      club.address,
      formatIntervals(getOpeningIntervals(club, getBusinessDate(club, clock.getTime()))),
      club.kind === 'managed' && getTranslator(language)('linkPreviews.bookOnline'),
    ),
    imagePath: buildPhotoUrl(club.photoIds[0]),
  };
};
