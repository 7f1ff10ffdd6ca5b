import type { Sport } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useSport } from '../../api/account';
import { useSportChoice } from '../../components/choices';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Tabs } from '../../ui/fields/Tabs';

type ClubTabsProps = { clubName: string; hasBothSports: boolean; isBooking: boolean };

/** A club with both sports has one booking tab for each. */
export function ClubTabs({ clubName, hasBothSports, isBooking }: ClubTabsProps) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'Club'>>();
  const sport = useSport();
  const sportChoice = useSportChoice();
  const bookingTabs = hasBothSports
    ? sportChoice.options
    : [{ value: sport, label: t('courts.sections.book') }];

  function selectTab(tab: Sport | 'info') {
    if (tab !== 'info' && hasBothSports) sportChoice.onChange(tab);
    updateParams({ section: tab === 'info' ? 'info' : 'book' });
  }
  return (
    <Tabs<Sport | 'info'>
      label={clubName}
      options={[...bookingTabs, { value: 'info', label: t('courts.sections.info') }]}
      value={isBooking ? sport : 'info'}
      onChange={selectTab}
    />
  );
}
