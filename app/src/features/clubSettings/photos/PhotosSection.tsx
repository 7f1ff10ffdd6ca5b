import { LIMITS } from '@padel/core/limits.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { ProgressBar } from '../../../ui/feedback/ProgressBar';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { Row } from '../../../ui/layout/Layout';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { ClubSettingsScreen } from '../ClubSettingsScreen';
import type { SectionProps } from '../useClubSettings';
import { PhotoCard } from './PhotoCard';
import { usePhotoUpload } from './usePhotoUpload';

export function PhotosSection(props: SectionProps) {
  const { t } = useTranslation();
  const { pickAndUploadPhotos, failures, progress } = usePhotoUpload(props.clubId);
  const limit = LIMITS.photosPerClub;
  const label = progress
    ? t('clubSettings.photos.uploading', progress)
    : t('clubSettings.photos.add');
  return (
    <ClubSettingsScreen
      {...props}
      title={t('courts.photos')}
      renderFooter={({ photoIds }) => (
        <>
          {progress && <ProgressBar label={label} fraction={progress.fraction} />}
          <PrimaryAction
            label={label}
            isPending={progress !== undefined}
            disabledReason={
              photoIds.length >= limit ? t('errors.club_photo_limit_reached', { limit }) : undefined
            }
            onPress={() => pickAndUploadPhotos(limit - photoIds.length)}
          />
        </>
      )}
    >
      {(club) => (
        <>
          {failures.length > 0 && (
            <Notice tone="danger" icon={CircleAlert} message={failures.join('\n')} />
          )}
          {club.photoIds.length === 0 ? (
            <EmptyState
              icon={Images}
              title={t('clubSettings.photos.empty')}
              message={t('clubSettings.photos.emptyHint', {
                maxMegabytes: LIMITS.photoBytes / 2 ** 20,
              })}
            />
          ) : (
            <Text color="textMuted">
              {t('clubSettings.photos.summary', { photoCount: club.photoIds.length, limit })}
            </Text>
          )}
          <Row isWrapping>
            {club.photoIds.map((photoId) => (
              <PhotoCard key={photoId} club={club} photoId={photoId} />
            ))}
          </Row>
        </>
      )}
    </ClubSettingsScreen>
  );
}
