import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { ListRow } from '../ui/layout/List';

/** Opens a venue's contacts, which an organiser needs to book a court at an external club. */
export function ClubInfoRow({ club }: { club: ClubSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={MapPin}
      label={t('courts.aboutClub')}
      description={club.kind === 'external' ? t('courts.externalHint') : undefined}
      onPress={() => navigation.navigate('Club', { clubId: club.id, section: 'info' })}
    />
  );
}
