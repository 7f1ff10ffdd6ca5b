import { joinDetails } from '@padel/core/i18n/format.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../api/RequestError';
import { useApiMutation } from '../../../api/useApiMutation';
import { pickPhotos } from '../../../platform/files';

/** Uploads the picked photos one at a time. A failed photo does not stop the others. */
export function usePhotoUpload(clubId: string) {
  const { t } = useTranslation();
  const [batch, setBatch] = useState<{ photoIndex: number; photoCount: number }>();
  const [failures, setFailures] = useState<string[]>([]);
  const fileNameRef = useRef('');
  const upload = useApiMutation('POST /clubs/:clubId/photos', {
    isErrorInline: true,
    onError: (error) => {
      const failure = joinDetails(fileNameRef.current, translateError(error));
      setFailures((currentFailures) => [...currentFailures, failure]);
    },
  });

  async function pickAndUploadPhotos(maxCount: number) {
    const { files: photos, excessNames } = await pickPhotos(maxCount);
    const limitText = t('errors.club_photo_limit_reached', { limit: LIMITS.photosPerClub });
    setFailures(excessNames.length > 0 ? [joinDetails(excessNames.join(', '), limitText)] : []);
    for (const [photoIndex, { name, content }] of photos.entries()) {
      fileNameRef.current = name;
      setBatch({ photoIndex, photoCount: photos.length });
      await upload.sendRequest({ params: { clubId }, file: content });
    }
    setBatch(undefined);
  }
  return {
    pickAndUploadPhotos,
    failures,
    progress: batch && {
      photoNumber: batch.photoIndex + 1,
      photoCount: batch.photoCount,
      fraction: (batch.photoIndex + upload.uploadFraction) / batch.photoCount,
    },
  };
}
