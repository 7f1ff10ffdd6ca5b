import { joinDetails } from '@padel/core/i18n/format.ts';
import { getTranslator } from '../../translator.ts';
import { getCoachDetails } from '../coaches/directory/getCoachDetails.ts';
import { buildPhotoUrl } from '../photos/photoStore.ts';
import type { PreviewReader } from './previewReader.ts';

export const readCoachPreview: PreviewReader = async ({ db, clock }, coachId, language) => {
  const t = getTranslator(language);
  const { displayName, photoId, sports, clubs, lessonTypes } = await getCoachDetails(
    db,
    coachId,
    clock.getTime(),
  );
  const prices = lessonTypes.map(({ priceTetri }) => priceTetri);
  return {
    title: joinDetails(displayName, t('linkPreviews.coach')),
    description: joinDetails(
      sports.map((sport) => t(`sports.${sport}`)).join(', '),
      prices.length > 0 && t('coaches.fromPrice', { priceTetri: Math.min(...prices) }),
      clubs.map(({ name }) => name).join(', '),
    ),
    imagePath: buildPhotoUrl(photoId),
  };
};
