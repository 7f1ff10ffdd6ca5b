import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/Button';
import { Card, Row } from '../../../ui/layout/Layout';
import { Photo } from '../../../ui/Photo';
import { useIsWide } from '../../../ui/theme';

export function PhotoCard({ club, photoId }: { club: ClubSettings; photoId: string }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const indexUpdate = useApiMutation('PUT /clubs/:clubId/photos/:photoId/index');
  const deletion = useApiMutation('DELETE /clubs/:clubId/photos/:photoId');
  const params = { clubId: club.id, photoId };
  const index = club.photoIds.indexOf(photoId);
  const expected = { photoIds: club.photoIds };
  const movePhoto = (newIndex: number) =>
    indexUpdate.sendRequest({ params, body: { index: newIndex, expected } });

  function deletePhoto() {
    return deletion.sendRequest(
      { params },
      {
        title: t('clubSettings.photos.deleteTitle'),
        message: t('clubSettings.photos.deleteMessage'),
        confirmLabel: t('clubSettings.delete'),
        isDestructive: true,
      },
    );
  }
  return (
    <Card
      role="group"
      aria-label={t('clubSettings.photos.photo', { photoNumber: index + 1 })}
      gap={0}
      padding={0}
      style={{ width: isWide ? '32.4%' : '48.5%' }}
    >
      <Photo photoId={photoId} style={styles.photo} />
      {index === 0 && (
        <View style={styles.badge}>
          <Badge label={t('clubSettings.photos.cover')} />
        </View>
      )}
      <Row gap={0} justify="space-between">
        <IconButton
          icon={ArrowLeft}
          label={t('clubSettings.photos.moveEarlier')}
          isDisabled={index === 0}
          onPress={() => movePhoto(index - 1)}
        />
        <IconButton
          icon={Trash2}
          color="danger"
          label={t('clubSettings.delete')}
          onPress={deletePhoto}
        />
        <IconButton
          icon={ArrowRight}
          label={t('clubSettings.photos.moveLater')}
          isDisabled={index === club.photoIds.length - 1}
          onPress={() => movePhoto(index + 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  badge: { position: 'absolute', top: 8, left: 8 },
});
