import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openDirections } from '../platform/links';
import { ListRow } from '../ui/layout/List';

export function DirectionsRow({ club, courtName }: { club: ClubSummary; courtName?: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Navigation}
      label={t('courts.directions')}
      description={joinDetails(club.address, courtName)}
      onPress={() => openDirections(club)}
    />
  );
}
