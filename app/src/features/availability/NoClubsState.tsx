import type { CourtSearch } from '@padel/core/domain/courtSearch.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityChoice } from '../../components/fields/choices';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { SelectSheet } from '../../ui/fields/Select';

export function NoClubsState({
  search,
  onChange,
}: {
  search: CourtSearch;
  onChange: (change: ScreenProps<'Courts'>) => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cityChoice = useCityChoice();
  const [isCityOpen, setIsCityOpen] = useState(false);
  if (search.isIndoorOnly) {
    return (
      <EmptyState icon={MapPin} title={t('courts.noIndoorCourts')}>
        <Button label={t('courts.showAllCourts')} onPress={() => onChange({ indoor: undefined })} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={MapPin} title={t('courts.noClubs')} message={t('courts.noClubsHint')}>
      {cityChoice.options.length > 1 && (
        <Button label={t('courts.changeCity')} onPress={() => setIsCityOpen(true)} />
      )}
      <Button
        variant="plain"
        label={t('clubSettings.application.title')}
        onPress={() => navigation.navigate('ClubApplication')}
      />
      {isCityOpen && <SelectSheet {...cityChoice} onClose={() => setIsCityOpen(false)} />}
    </EmptyState>
  );
}
