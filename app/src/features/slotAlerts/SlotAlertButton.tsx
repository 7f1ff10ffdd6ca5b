import { type CourtSearch, toSearchParams } from '@padel/core/domain/courtSearch.ts';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useCity, useSport } from '../../api/account';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';

type SlotAlertButtonProps = Pick<ScreenProps<'NewSlotAlert'>, 'clubId' | 'sport'> & {
  search: CourtSearch;
};

/** Opens a new alert for `search`: at one club, or at every club of the selected city. */
export function SlotAlertButton({ search, clubId, sport }: SlotAlertButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const city = useCity();
  const selectedSport = useSport();
  return (
    <Button
      variant="subtle"
      icon={Bell}
      label={t(clubId ? 'slotAlerts.notifyMe' : 'slotAlerts.notifyForAnyClub')}
      onPress={() =>
        navigation.navigate('NewSlotAlert', {
          ...(clubId ? { clubId } : { cityId: city?.id }),
          sport: sport ?? selectedSport,
          ...toSearchParams(search),
        })
      }
    />
  );
}
